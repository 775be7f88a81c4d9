import { presentSheet } from '../phone/systemSheets.js';
import { world } from '../world.js';

async function check(name) {
  const state = world.read();
  return name === 'camera' && state.lens === 'none'
    ? 'unavailable'
    : state[`${name}Permission`];
}

export const permissions = {
  check,
  // As on iOS, the phone asks once, and after a refusal only its settings can help.
  async request(name) {
    if ((await check(name)) === 'denied') {
      const allowed = await presentSheet('permission', { name });
      world.change({ [`${name}Permission`]: allowed ? 'granted' : 'blocked' });
    }
    return check(name);
  },
  async openSettings() {
    // Coming back from the phone's settings puts the app in the foreground again.
    presentSheet('settings').then(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
  },
};
