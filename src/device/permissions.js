import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;

const SYSTEM_PERMISSIONS = Platform.select({
  ios: { camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE] },
  android: {
    camera: [ANDROID.CAMERA],
    // Android asks for both at once, and the user may grant only the approximate one.
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  },
});

const BEST_FIRST = ['granted', 'denied', 'blocked'];

// On Android only request() can tell that a permission is blocked.
export const permissions = {
  check: name => bestStatus(checkMultiple(SYSTEM_PERMISSIONS[name])),
  request: name => bestStatus(requestMultiple(SYSTEM_PERMISSIONS[name])),
  openSettings: () => openSettings('application').catch(() => {}),
};

async function bestStatus(answer) {
  try {
    const statuses = Object.values(await answer);
    return BEST_FIRST.find(best => statuses.includes(best)) ?? 'unavailable';
  } catch {
    // The system could not ask just now, so asking again may work.
    return 'denied';
  }
}
