import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { textRoom } from '../look/textScale.js';
import { LOOKS } from '../look/themes.js';
import { selectPreferences } from '../Store/preferences.js';
import { requireContext } from './requireContext.js';

const LookContext = createContext(null);

export default function LookProvider({ children }) {
  const chosen = useSelector(state => selectPreferences(state).theme);
  const system = useColorScheme();
  const theme = LOOKS[chosen] ?? LOOKS[system] ?? LOOKS.light;
  const { textScale, narrow, cramped } = textRoom(useWindowDimensions());
  const look = useMemo(
    () => ({ ...theme, textScale, narrow, cramped }),
    [theme, textScale, narrow, cramped],
  );
  return <LookContext value={look}>{children}</LookContext>;
}

export function useLook() {
  return requireContext(useContext(LookContext), 'useLook');
}
