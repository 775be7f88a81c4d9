import { native } from './support/nativeModules.js';
import { createLocation } from '../../src/device/location.js';

const { getCurrentPosition, setConfiguration } = native.RNCGeolocation;
const FIX = {
  coords: { latitude: 47.6, longitude: -122.3, accuracy: 30 },
  timestamp: 1,
};
const found = (_options, succeed) => succeed(FIX);
const failed = code => (_options, _succeed, fail) =>
  fail({ code, message: 'No fix' });

test('never asks for a permission or runs in the background', () => {
  createLocation();
  expect(setConfiguration.mock.lastCall[0]).toMatchObject({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
});

test('returns a recent position, without satellites when it can', async () => {
  getCurrentPosition.mockImplementation(found);
  expect(await createLocation().locate()).toEqual({ lat: 47.6, lng: -122.3 });
  expect(getCurrentPosition.mock.calls.map(([options]) => options)).toEqual([
    { enableHighAccuracy: false, timeout: 10_000, maximumAge: 120_000 },
  ]);
});

test('turns to satellites when the network has no position', async () => {
  getCurrentPosition
    .mockImplementationOnce(failed(3))
    .mockImplementation(found);
  expect(await createLocation().locate()).toEqual({ lat: 47.6, lng: -122.3 });
  expect(getCurrentPosition.mock.lastCall[0].enableHighAccuracy).toBe(true);
});

test.each([
  ['denied', 1],
  ['unavailable', 2],
  ['timed out', 3],
])('is null when %s', async (_cause, code) => {
  getCurrentPosition.mockImplementation(failed(code));
  expect(await createLocation().locate()).toBeNull();
});

test('is null when the library calls neither callback', async () => {
  jest.useFakeTimers();
  const position = createLocation().locate();
  await jest.advanceTimersByTimeAsync(22_000);
  expect(await position).toBeNull();
});
