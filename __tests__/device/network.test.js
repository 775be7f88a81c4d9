import { native, onAndroid } from './support/nativeModules.js';
import { DeviceEventEmitter } from 'react-native';
import { createNetwork } from '../../src/device/network.js';

// Only Android adds the system's own opinion.
const connection = isConnected => ({
  type: isConnected ? 'wifi' : 'none',
  isConnected,
  ...(onAndroid && { isInternetReachable: isConnected }),
});

let listener;
let unsubscribe;
const online = () => listener.mock.lastCall[0];

async function subscribe() {
  unsubscribe = createNetwork('https://api.example.com').subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
}

async function connect(isConnected) {
  DeviceEventEmitter.emit(
    'netInfo.networkStatusDidChange',
    connection(isConnected),
  );
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  listener = jest.fn();
  global.fetch = jest.fn(async () => ({ status: 204 }));
  native.RNCNetInfo.getCurrentState.mockResolvedValue(connection(true));
});
afterEach(() => unsubscribe());

test('is online when our API answers, and asks nobody else', async () => {
  await subscribe();
  expect(online()).toBe(true);
  const asked = fetch.mock.calls.map(([url, { method }]) => `${method} ${url}`);
  expect(new Set(asked)).toEqual(
    new Set(['HEAD https://api.example.com/ping']),
  );
});

test('follows airplane mode', async () => {
  await subscribe();
  await connect(false);
  expect(online()).toBe(false);
  await connect(true);
  expect(online()).toBe(true);
});

test('is offline behind a sign-in portal, and notices within 5 s when it lets go', async () => {
  fetch.mockResolvedValue({ status: 200 });
  await subscribe();
  expect(online()).toBe(false);
  fetch.mockResolvedValue({ status: 204 });
  await jest.advanceTimersByTimeAsync(5000);
  expect(online()).toBe(true);
});

test('stays online on a site network that reaches our API and not the internet', async () => {
  await subscribe();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    ...connection(true),
    ...(onAndroid && { isInternetReachable: false }),
  });
  await jest.advanceTimersByTimeAsync(0);
  expect(online()).toBe(true);
});

test('is offline after 10 s without an answer', async () => {
  fetch.mockReturnValue(new Promise(() => {}));
  await subscribe();
  expect(online()).toBeNull();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(online()).toBe(false);
});

test('says nothing after unsubscribing', async () => {
  await subscribe();
  unsubscribe();
  await connect(false);
  expect(online()).toBe(true);
});
