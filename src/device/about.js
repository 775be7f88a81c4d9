import { getVersion } from 'react-native-device-info';

// No timeZone, so that formatters use the phone's own: Hermes refuses some of the names that it reports.
export function readAbout() {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return { version: getVersion(), locale };
}
