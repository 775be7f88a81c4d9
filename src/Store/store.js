import { configureStore } from '@reduxjs/toolkit';
import { createApi } from '../api/client.js';
import { systemClock } from '../sync/time/clock.js';
import { createDisk } from '../sync/storage/disk.js';
import { createQueue } from '../sync/queue.js';
import { recordsChanged } from './actions.js';
import { bulkChangeMade, bulkChangeReducer } from './edits/bulkEdits.js';
import { keptTestsReducer } from './account/keptTests.js';
import { preferencesSlice } from './preferences.js';
import { recordsReducer } from './records/reducer.js';
import { endSession } from './account/sessionEnd.js';
import { sessionSlice } from './account/sessionSlice.js';
import { syncStatusSlice } from './syncStatus.js';

// The development checks would walk every test on every action. The rest of the state is small,
// so a slow check means only a busy machine.
const DEVELOPMENT_CHECKS = {
  ignoredPaths: ['records', 'bulkChange'],
  warnAfter: 1000,
};

export function createAppStore({ device, server, clock = systemClock }) {
  const services = {
    device,
    clock,
    api: createApi({
      server,
      clock,
      isConnected: () => store.getState().syncStatus.connected,
      onSignedOut: reason => store.dispatch(endSession(reason)),
    }),
    disk: createDisk(device.storage),
    inTurn: createQueue(),
    summingInTurn: createQueue(),
    // What a sign-in holds that is not state: its sync engine, and a token on its way to the keychain.
    live: { engine: null, verified: null },
  };
  const store = configureStore({
    reducer: {
      session: sessionSlice.reducer,
      preferences: preferencesSlice.reducer,
      syncStatus: syncStatusSlice.reducer,
      records: recordsReducer,
      bulkChange: bulkChangeReducer,
      keptTests: keptTestsReducer,
    },
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: DEVELOPMENT_CHECKS,
        serializableCheck: {
          ...DEVELOPMENT_CHECKS,
          ignoredActions: [recordsChanged.type, bulkChangeMade.type],
        },
      }),
  });
  return store;
}
