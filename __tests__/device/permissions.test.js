import {
  answerPermissions,
  native,
  nativeError,
  onAndroid,
} from './support/nativeModules.js';
import { permissions } from '../../src/device/permissions.js';

describe.each(['check', 'request'])('%s', call => {
  test.each(['granted', 'denied', 'blocked', 'unavailable'])(
    'passes on "%s" for the camera',
    async status => {
      const camera = `${onAndroid ? 'android' : 'ios'}.permission.CAMERA`;
      answerPermissions(name => (name === camera ? status : 'unasked'));
      expect(await permissions[call]('camera')).toBe(status);
    },
  );

  test('accepts an approximate location', async () => {
    answerPermissions(name => (name.includes('FINE') ? 'blocked' : 'granted'));
    expect(await permissions[call]('location')).toBe('granted');
  });

  test('leaves the question open when the system cannot ask', async () => {
    answerPermissions(() => {
      throw nativeError('E_INVALID_ACTIVITY');
    });
    expect(await permissions[call]('camera')).toBe('denied');
  });
});

test('openSettings opens the app’s own page and never rejects', async () => {
  native.RNPermissions.openSettings.mockRejectedValue(
    nativeError('cannot_open_settings'),
  );
  await permissions.openSettings();
  expect(native.RNPermissions.openSettings).toHaveBeenCalledWith('application');
});
