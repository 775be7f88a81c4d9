import { meansGone } from '../../../rules/accounts/access.js';
import {
  LOGO_KEY,
  memberKeys,
  PROFILE_KEY,
  SIGN_IN_KEY,
} from '../../sync/storage/keys.js';
import {
  addressTag,
  eraseUnkeptCaches,
  readUnsent,
} from '../../sync/storage/leftBehind.js';
import { memberClosed } from '../actions.js';
import { selectAssetById } from '../assets.js';
import { signedOut } from './sessionSlice.js';

export const closeEngine =
  () =>
  async (dispatch, getState, { live }) => {
    const { engine } = live;
    live.engine = null;
    await engine?.close();
  };

// Labels the keys of the profile's member. An export of their unsent tests needs those tests'
// assets once the cache is gone.
export const leaveBehind =
  ({ account, member, organization, members }, { keepCache }) =>
  async (dispatch, getState, services) => {
    if (!member) {
      return;
    }
    const keys = memberKeys(account.id, member.id);
    const { tests } = await readUnsent(services, keys);
    const label = {
      address: addressTag(account.email),
      organization: { id: organization.id, name: organization.name },
      team: keepCache ? members : undefined,
      assets: [...new Set(tests.map(({ assetId }) => assetId))]
        .flatMap(id => selectAssetById(getState(), id) ?? [])
        .map(({ id, name, kind, vin }) => ({ id, name, kind, vin })),
    };
    await services.disk.write([[keys.label, label]]);
  };

// `reason` is a 401's, or null for a sign-out. The outbox always stays. So do the profile and the
// cache, unless the member is known to be gone: after a restore, they may be the last copy.
export const clearSession = reason => async (dispatch, getState, services) => {
  const { device, api, disk } = services;
  const { session } = getState();
  const signIn = reason
    ? { reason, address: session.account && addressTag(session.account.email) }
    : {};
  const erasing = [
    () => dispatch(leaveBehind(session, { keepCache: false })),
    () => disk.remove([PROFILE_KEY, LOGO_KEY]),
    () => eraseUnkeptCaches(services),
  ];
  const steps = [
    ...(!reason || meansGone(reason) ? erasing : []),
    () => device.keychain.clear(),
    () => reason && disk.write([[SIGN_IN_KEY, signIn]]),
    () => device.files.clear(),
  ];
  api.setToken(null);
  await dispatch(closeEngine());
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      device.crashes.record('sign_out_incomplete', error);
    }
  }
  dispatch(signedOut(signIn));
  dispatch(memberClosed());
};

export const endSession =
  reason =>
  (dispatch, getState, { api, inTurn }) => {
    // At once, so that answers still on their way are dropped.
    api.setToken(null);
    return inTurn(() => dispatch(clearSession(reason)));
  };
