import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { failAs } from './failAs.js';

const ENTRY = { service: 'com.voltmark.app.session' };

export const keychain = {
  read: () => failAs('keychain_failed', read),
  write: token => failAs('keychain_failed', () => write(token)),
  clear: () => failAs('keychain_failed', clear),
};

async function read() {
  const entry = await getGenericPassword(ENTRY);
  return entry ? entry.password : null;
}

async function write(token) {
  const stored = await setGenericPassword('session', token, {
    ...ENTRY,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!stored) {
    throw new Error('The keychain refused the entry');
  }
}

async function clear() {
  await resetGenericPassword(ENTRY);
}
