import { useEffect, useState } from 'react';
import { useDevice } from '../context/DeviceContext.jsx';

export function useInForeground() {
  const { lifecycle } = useDevice();
  const [inForeground, setInForeground] = useState(true);
  useEffect(() => lifecycle.subscribe(setInForeground), [lifecycle]);
  return inForeground;
}
