import { CACHE, disk, native } from './support/nativeModules.js';
import './support/nativeCamera.js';
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState, Vibration } from 'react-native';
// Compiling the app takes long on a first run, so it loads outside any test's time limit.
import '../../App.jsx';
import { createDevice } from '../../src/device/createDevice.js';
import { createStandInDevice } from '../../test/standInDevice.jsx';

const newDevice = () => createDevice('https://api.example.com');

beforeEach(() =>
  native.RNCNetInfo.getCurrentState.mockResolvedValue({
    type: 'none',
    isConnected: false,
  }),
);

test('index.js opens a new install on Sign in, through the real adapters', async () => {
  native.RNAsyncStorage.getKeys.mockResolvedValue([]);
  native.RNAsyncStorage.getValues.mockImplementation(async (_database, keys) =>
    keys.map(key => ({ key, value: null })),
  );
  native.RNKeychainManager.getGenericPasswordForOptions.mockResolvedValue(
    false,
  );
  disk.set(`${CACHE}/outgoing/1/Yesterday.pdf`, Buffer.of(1));
  const register = jest.spyOn(AppRegistry, 'registerComponent');

  require('../../index.js');
  const [name, provideApp] = register.mock.lastCall;
  const PhoneApp = provideApp();
  render(<PhoneApp />);
  await act(async () =>
    screen.root.props.onInsetsChange({
      nativeEvent: {
        frame: { x: 0, y: 0, width: 390, height: 844 },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
  );

  expect(name).toBe('Voltmark');
  expect(
    await screen.findByRole('button', { name: 'Send code' }),
  ).toBeOnTheScreen();
  expect(disk.size).toBe(0);
});

test('the stand-in device has the methods of the real one', () => {
  const methodsOf = device =>
    Object.entries(device)
      .flatMap(([adapter, members]) =>
        Object.keys(members)
          .filter(member => typeof members[member] === 'function')
          .map(member => `${adapter}.${member}`),
      )
      .sort();
  expect(methodsOf({ ...createStandInDevice(), world: {} })).toEqual(
    methodsOf(newDevice()),
  );
});

test('version, clipboard and vibration reach their libraries', () => {
  const { about, clipboard, haptics } = newDevice();
  clipboard.copy('ABCD2345');
  haptics.confirm();
  expect(about.version).toBe('1.0.0');
  expect(native.RNCClipboard.setString).toHaveBeenCalledWith('ABCD2345');
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test('a system prompt over the app is not the background', () => {
  const listener = jest.fn();
  const unsubscribe = newDevice().lifecycle.subscribe(listener);
  const { lastCall, results } = AppState.addEventListener.mock;
  ['inactive', 'background', 'active'].forEach(state => lastCall[1](state));
  unsubscribe();
  expect(listener.mock.calls).toEqual([[false], [true]]);
  expect(results.at(-1).value.remove).toHaveBeenCalled();
});
