import { useEffect, useState } from 'react';
import { useDevice } from '../../context/DeviceContext.jsx';

// Asks once, and looks again when the user comes back from the device's settings.
export function useCameraPermission() {
  const { permissions, lifecycle } = useDevice();
  const [status, setStatus] = useState('asking');

  useEffect(() => {
    permissions.request('camera').then(setStatus);
    return lifecycle.subscribe(async inForeground => {
      if (inForeground && (await permissions.check('camera')) === 'granted') {
        setStatus('granted');
      }
    });
  }, [permissions, lifecycle]);

  return status;
}
