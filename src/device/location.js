import Geolocation from '@react-native-community/geolocation';
import { withTimeLimit } from './withTimeLimit.js';

const FIX_TIMEOUT_MS = 10_000;
const OLDEST_FIX_MS = 120_000;

export function createLocation() {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  return {
    // Wi-Fi and masts are quick and work in a workshop. Satellites work with no network.
    locate: async () =>
      (await findPosition({ enableHighAccuracy: false })) ??
      findPosition({ enableHighAccuracy: true }),
  };
}

async function findPosition(accuracy) {
  const fix = new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(resolve, reject, {
      ...accuracy,
      timeout: FIX_TIMEOUT_MS,
      maximumAge: OLDEST_FIX_MS,
    });
  });
  try {
    // When the permission was just withdrawn, Android calls neither callback.
    const { coords } = await withTimeLimit(fix, FIX_TIMEOUT_MS + 1000);
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
