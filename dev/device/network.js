import { AxiosError, getAdapter } from 'axios';
import { world } from '../world.js';

const sendFromBrowser = getAdapter('xhr');

export async function sendOverRadio(config) {
  if (world.read().airplaneMode) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  return sendFromBrowser(config);
}

export const network = {
  subscribe(listener) {
    let reported;
    function report() {
      const online = navigator.onLine && !world.read().airplaneMode;
      if (online !== reported) {
        reported = online;
        listener(online);
      }
    }
    const stopWatchingWorld = world.subscribe(report);
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    report();
    return () => {
      stopWatchingWorld();
      window.removeEventListener('online', report);
      window.removeEventListener('offline', report);
    };
  },
};
