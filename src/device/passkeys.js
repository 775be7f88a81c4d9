import { Passkey } from 'react-native-passkey';
import { AppError } from '../../rules/support/appError.js';

const PASSKEY_ERRORS = {
  NoCredentials: 'passkey_none',
  CredentialAlreadyExists: 'passkey_exists',
  NoCreateOption: 'passkey_unsupported',
  NotSupported: 'passkey_unsupported',
};

export const passkeys = {
  isSupported: () => Passkey.isSupported(),
  create: options => credentialFrom(Passkey.create(options)),
  get: options => credentialFrom(Passkey.get(options)),
};

async function credentialFrom(prompt) {
  try {
    // WebAuthn requires this field, and iOS leaves it out when it is empty.
    return { clientExtensionResults: {}, ...(await prompt) };
  } catch ({ error }) {
    if (error === 'UserCancelled') {
      return null;
    }
    throw new AppError(PASSKEY_ERRORS[error] ?? 'passkey_failed');
  }
}
