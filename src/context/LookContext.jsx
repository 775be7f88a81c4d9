import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { LOOKS } from '../look/themes.js';
import { selectPreferences } from '../Store/preferences.js';
import { requireContext } from './requireContext.js';

const LookContext = createContext(null);

export default function LookProvider({ children }) {
  const chosen = useSelector(state => selectPreferences(state).theme);
  const system = useColorScheme();
  const look = LOOKS[chosen] ?? LOOKS[system] ?? LOOKS.light;
  return <LookContext value={look}>{children}</LookContext>;
}

export function useLook() {
  return requireContext(useContext(LookContext), 'useLook');
}
