import { getVersion } from 'react-native-device-info';

export function readAbout() {
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return { version: getVersion(), locale, timeZone };
}
