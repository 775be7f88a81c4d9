import { SIGN_IN_CODE_MINUTES } from '../../../rules/accounts/fields.js';
import { required } from '../../api/client.js';
import { knownAddressKey, SIGN_IN_KEY } from '../../sync/storage/keys.js';
import { addressTag } from '../../sync/storage/leftBehind.js';
import { isText, readSoundFields } from '../../sync/storage/soundFields.js';
import { signInChanged } from './sessionSlice.js';

const CODE_LIFE_MS = SIGN_IN_CODE_MINUTES * 60_000;

// {email, requestId, sentAt} while a mailed code is awaited.
export const selectCodeRequest = state => state.session.signIn.codeRequest;

// People leave the app to read their mail, and the system may close it meanwhile.
export const restoreSignIn = () => async (dispatch, getState, services) => {
  const { codeRequest, ...ended } = await readSoundFields(
    services,
    SIGN_IN_KEY,
    {
      reason: isText,
      codeRequest: request => isText(request?.email),
    },
  );
  const isAlive = services.clock.now() - codeRequest?.sentAt < CODE_LIFE_MS;
  dispatch(signInChanged({ ...ended, ...(isAlive && { codeRequest }) }));
};

// Signing in must work on a phone whose storage is full, so a failed write is only noted.
const changeSignIn =
  changes =>
  async (dispatch, getState, { device, disk }) => {
    dispatch(signInChanged(changes));
    await disk
      .write([[SIGN_IN_KEY, getState().session.signIn]])
      .catch(error => device.crashes.record('sign_in_not_stored', error));
  };

export const readPhoneKey = email => async (dispatch, getState, services) => {
  const key = knownAddressKey(addressTag(email));
  const stored = await readSoundFields(services, key, {
    phoneKey: isText,
  }).catch(() => null);
  return stored?.phoneKey;
};

// It outlasts a sign-out. With it, a stranger can't use up this phone's allowance of codes.
export const keepPhoneKey =
  ({ account, phoneKey }) =>
  (dispatch, getState, { disk }) =>
    disk.write([[knownAddressKey(addressTag(account.email)), { phoneKey }]]);

export const requestCode =
  (email, language) =>
  async (dispatch, getState, { api, clock }) => {
    const phoneKey = await dispatch(readPhoneKey(email));
    const answer = await api.post('/auth/code', { email, language, phoneKey });
    const requestId = required(answer?.requestId);
    await dispatch(
      changeSignIn({ codeRequest: { email, requestId, sentAt: clock.now() } }),
    );
    return requestId;
  };

export const forgetCodeRequest = () => changeSignIn({ codeRequest: undefined });
