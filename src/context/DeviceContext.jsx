import { createContext, useContext } from 'react';
import { requireContext } from './requireContext.js';

const DeviceContext = createContext(null);

export default function DeviceProvider({ device, children }) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice() {
  return requireContext(useContext(DeviceContext), 'useDevice');
}
