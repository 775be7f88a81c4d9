import { selectMemberValue, setMemberValue } from '../preferences.js';
import { beginSession, selectMember } from './session.js';

const OFFER_ENDED = 'passkeyOfferEnded';

export const selectPasskeyOfferEnded = state =>
  Boolean(selectMemberValue(state, OFFER_ENDED));

export const endPasskeyOffer = () => setMemberValue(OFFER_ENDED, true);

// Gives the server's answer, or null when the user closes the system's prompt.
async function answerChallenge(api, path, prompt) {
  const { challengeId, options } = await api.post(`${path}/options`);
  const response = await prompt(options);
  return response && api.post(path, { challengeId, response });
}

export const signInWithPasskey =
  () =>
  async (dispatch, getState, { api, device }) => {
    const answer = await answerChallenge(
      api,
      '/auth/passkey',
      device.passkeys.get,
    );
    if (!answer) {
      return;
    }
    await dispatch(beginSession(answer.token));
    if (selectMember(getState())) {
      await dispatch(endPasskeyOffer());
    }
  };

export const addPasskey =
  () =>
  async (dispatch, getState, { api, device }) => {
    const answer = await answerChallenge(
      api,
      '/me/passkeys',
      device.passkeys.create,
    );
    if (answer) {
      await dispatch(endPasskeyOffer());
    }
    return answer?.passkey;
  };

export const loadPasskeys =
  () =>
  async (dispatch, getState, { api }) =>
    (await api.get('/me/passkeys')).passkeys;

export const removePasskey =
  id =>
  (dispatch, getState, { api }) =>
    api.delete(`/me/passkeys/${id}`);
