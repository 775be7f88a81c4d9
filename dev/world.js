import { useSyncExternalStore } from 'react';

const STORAGE_KEY = 'voltmark.world';

const DEFAULTS = {
  airplaneMode: false,
  lens: 'autofocus',
  cameraPermission: 'granted',
  locationPermission: 'denied',
  phoneSize: 'regular',
  textSize: 'usual',
  // null, {kind: 'webcam'} or {kind: 'tester' | 'vin' | 'battery' | 'asset', text, symbology, caption?}
  inView: null,
};

export function createObservable(initial) {
  const listeners = new Set();
  let state = initial;
  return {
    read: () => state,
    change(changes) {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

// The phone's switches and surroundings. Like the real ones, they outlast a restart of the app.
export const world = createObservable({
  ...DEFAULTS,
  ...JSON.parse(sessionStorage.getItem(STORAGE_KEY)),
});

world.subscribe(state =>
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(state)),
);

export function useWorld() {
  return useSyncExternalStore(world.subscribe, world.read);
}
