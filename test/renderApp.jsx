import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../App.jsx';
import {
  beginSession,
  startApp,
  stopApp,
} from '../src/Store/account/session.js';
import { createAppStore } from '../src/Store/store.js';
import { syncNow } from '../src/Store/syncStatus.js';
import { networkError } from './network.js';
import { createStandInDevice } from './standInDevice.jsx';
import { createStandInServer } from './standInServer/index.js';
import { uploadRecords } from './uploadRecords.js';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const runningStores = [];

// The default of one second is too short for a whole screen on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// These run end to end on real timers: lists, tabs and the sync engine update outside any act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() =>
  Promise.all(runningStores.splice(0).map(store => store.dispatch(stopApp()))),
);

function storeOn(device, server) {
  const adapter = config =>
    device.world.online
      ? server.adapter(config)
      : Promise.reject(networkError());
  const store = createAppStore({ device, server: { ...server, adapter } });
  runningStores.push(store);
  return store;
}

// The real App on an in-memory device and server. By default it opens on Home, for the admin of
// a new organization that holds `assets` and `tests`. With `signedInAs: null` it opens on Sign in.
export async function renderApp({
  device = createStandInDevice(),
  server = createStandInServer(),
  signedInAs = server.createAdmin(),
  ...records
} = {}) {
  const me = await signedInAs;

  async function launch(prepare) {
    const store = storeOn(device, server);
    await store.dispatch(startApp());
    await prepare?.(store);
    render(
      <SafeAreaProvider initialMetrics={METRICS}>
        <App device={device} store={store} />
      </SafeAreaProvider>,
    );
    await act(() => store.dispatch(startApp()));
    return store;
  }

  async function signIn(store) {
    await uploadRecords(me, records);
    await store.dispatch(beginSession(me.token));
    await store.dispatch(syncNow());
  }

  const app = {
    device,
    server,
    me,
    user: userEvent.setup(),
    store: await launch(me && signIn),

    press: async (name, role = 'button') =>
      app.user.press(await screen.findByRole(role, { name })),
    // The last match is the one on top: a dialog's button, and not the row that opened it.
    pressText: async text =>
      app.user.press((await screen.findAllByText(text)).at(-1)),
    async type(label, text) {
      const field = await screen.findByLabelText(label);
      await act(async () => fireEvent.changeText(field, text));
    },
    async pickDate(label, date) {
      await app.press(new RegExp(`^${label}:`));
      const { onChange, onClose } = screen.getByTestId('date-picker').props;
      await act(async () => {
        onChange(date);
        onClose();
      });
    },

    sync: () => act(() => app.store.dispatch(syncNow())),
    setOnline: online => act(async () => device.world.setOnline(online)),

    // Waits for the camera, and then holds the code in view for a few frames.
    async showCode(text, { symbology = 'qr', frames = 3 } = {}) {
      await screen.findByTestId('viewfinder');
      for (let frame = 0; frame < frames; frame += 1) {
        await act(async () => device.world.emitFrame([{ text, symbology }]));
      }
    },

    // Only storage and the keychain carry over.
    async restart() {
      screen.unmount();
      await app.store.dispatch(stopApp());
      app.store = await launch();
    },
  };
  return app;
}
