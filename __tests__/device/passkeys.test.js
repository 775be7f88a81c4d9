import {
  native,
  nativeError,
  onAndroid,
  refusal,
} from './support/nativeModules.js';
import { Platform } from 'react-native';
import { passkeys } from '../../src/device/passkeys.js';

const CREDENTIAL = {
  id: 'aWQ',
  rawId: 'aWQ',
  type: 'public-key',
  response: { clientDataJSON: 'e30' },
};
const OPTIONS = {
  create: { challenge: 'Y2g', rp: { id: 'example.com' }, user: { id: 'dQ' } },
  get: { challenge: 'Y2g', rpId: 'example.com' },
};

const runSystem = ({ android, ios }) =>
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(onAndroid ? android : ios);

beforeEach(() => runSystem({ android: 28, ios: '15.1' }));

describe.each(['create', 'get'])('%s', action => {
  const prompt = native.Passkey[action];
  const ask = () => passkeys[action](OPTIONS[action]);

  test('passes the options on and returns whole WebAuthn JSON', async () => {
    const whole = { ...CREDENTIAL, clientExtensionResults: {} };
    prompt.mockResolvedValue(onAndroid ? JSON.stringify(whole) : CREDENTIAL);
    expect(await ask()).toEqual(whole);
    expect(JSON.parse(prompt.mock.lastCall[0])).toEqual(OPTIONS[action]);
  });

  test('is null when cancelled', async () => {
    prompt.mockRejectedValue(nativeError('UserCancelled'));
    expect(await ask()).toBeNull();
  });

  test.each([
    ['NoCredentials', 'passkey_none'],
    ['CredentialAlreadyExists', 'passkey_exists'],
    ['NoCreateOption', 'passkey_unsupported'],
    ['BadConfiguration', 'passkey_failed'],
    ['RequestFailed', 'passkey_failed'],
    [undefined, 'passkey_failed'],
  ])('reports %s as %s', async (nativeCode, code) => {
    prompt.mockRejectedValue(nativeError(nativeCode));
    await expect(ask()).rejects.toMatchObject(refusal(code));
  });

  test('is refused on an older system', async () => {
    expect(passkeys.isSupported()).toBe(true);
    runSystem({ android: 27, ios: '14.8' });
    expect(passkeys.isSupported()).toBe(false);
    await expect(ask()).rejects.toMatchObject(refusal('passkey_unsupported'));
  });
});
