import { native, nativeError, refusal } from './support/nativeModules.js';
import { keychain } from '../../src/device/keychain.js';
import { storage } from '../../src/device/storage.js';

describe('storage', () => {
  const { getKeys, getValues, removeValues, setValues } = native.RNAsyncStorage;

  test('reads many keys, with null for a missing one', async () => {
    getValues.mockResolvedValue([
      { key: 'a', value: '1' },
      { key: 'b', value: null },
    ]);
    expect(await storage.getMany(['a', 'b'])).toEqual({ a: '1', b: null });
  });

  test('writes many keys in one call, to the database that users already have', async () => {
    await storage.setMany({ a: '1', b: '2' });
    expect(setValues.mock.calls).toEqual([
      [
        'voltmark',
        [
          { key: 'a', value: '1' },
          { key: 'b', value: '2' },
        ],
      ],
    ]);
  });

  test('lists and removes keys', async () => {
    getKeys.mockResolvedValue(['a']);
    await storage.removeMany(await storage.getAllKeys());
    expect(removeValues).toHaveBeenCalledWith('voltmark', ['a']);
  });

  test.each([
    ['getMany', getValues, ['a']],
    ['setMany', setValues, { a: '1' }],
    ['removeMany', removeValues, ['a']],
    ['getAllKeys', getKeys, undefined],
  ])('%s reports a database failure', async (action, method, argument) => {
    method.mockRejectedValue(nativeError('AsyncStorageError', 'disk is full'));
    await expect(storage[action](argument)).rejects.toMatchObject(
      refusal('storage_failed'),
    );
  });
});

describe('keychain', () => {
  const {
    getGenericPasswordForOptions: get,
    setGenericPasswordForOptions: set,
    resetGenericPasswordForOptions: reset,
  } = native.RNKeychainManager;
  const service = 'com.voltmark.app.session';

  test('keeps the token on this phone only, with no prompt', async () => {
    set.mockResolvedValue({ service, storage: 'keychain' });
    await keychain.write('token');
    const [options, , secret] = set.mock.lastCall;
    expect(secret).toBe('token');
    expect(options).toMatchObject({
      service,
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
    expect(options.accessControl).toBeUndefined();
  });

  test('reads and clears the same entry', async () => {
    get.mockResolvedValue({ service, username: 'session', password: 'token' });
    expect(await keychain.read()).toBe('token');
    await keychain.clear();
    expect([get, reset].map(call => call.mock.lastCall[0].service)).toEqual([
      service,
      service,
    ]);
  });

  test('reads null when there is no entry', async () => {
    get.mockResolvedValue(false);
    expect(await keychain.read()).toBeNull();
  });

  test('does not mistake a failed read for being signed out', async () => {
    get.mockRejectedValue(nativeError('E_STORAGE_ACCESS_ERROR'));
    await expect(keychain.read()).rejects.toMatchObject(
      refusal('keychain_failed'),
    );
  });

  test('reports a write that resolves false', async () => {
    set.mockResolvedValue(false);
    await expect(keychain.write('token')).rejects.toMatchObject(
      refusal('keychain_failed'),
    );
  });
});
