import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import { AppError } from '../../rules/support/appError.js';

function cancelledOrFailed(error) {
  if (error.name === 'NotAllowedError' || error.name === 'AbortError') {
    return null;
  }
  const exists = error.code === 'ERROR_AUTHENTICATOR_PREVIOUSLY_REGISTERED';
  throw new AppError(exists ? 'passkey_exists' : 'passkey_failed');
}

export const passkeys = {
  isSupported: browserSupportsWebAuthn,
  create: optionsJSON =>
    startRegistration({ optionsJSON }).catch(cancelledOrFailed),
  get: optionsJSON =>
    startAuthentication({ optionsJSON }).catch(cancelledOrFailed),
};
