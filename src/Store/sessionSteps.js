import { AppError } from '../../rules/appError.js';
import { openEngine } from '../sync/engine.js';
import {
  ACCOUNTS_PREFIX,
  FORMAT_KEY,
  FORMAT_VERSION,
  isCacheKey,
  memberKeys,
  PREFERENCES_KEY,
  PROFILE_KEY,
} from '../sync/keys.js';
import { memberClosed, recordsChanged } from './actions.js';
import { memberValuesChanged, preferencesChanged } from './preferences.js';
import {
  NO_PROFILE,
  profileChanged,
  signedIn,
  signedOut,
  storageFailed,
} from './sessionSlice.js';
import { statusChanged } from './syncStatus.js';

// A phone is signed in while it has both a token in the keychain and a profile in storage.
// Whatever changes either runs `inTurn`, so that a sign-in never overlaps a sign-out.

const profileIn = source =>
  Object.fromEntries(
    Object.entries(NO_PROFILE).map(([part, none]) => [
      part,
      source[part] ?? none,
    ]),
  );

// Parts that are equal keep their references, so an idle sync redraws nothing.
export const updateProfile =
  parts =>
  (dispatch, getState, { disk, inTurn }) => {
    const memberId = (parts.member ?? getState().session.member)?.id;
    return inTurn(async () => {
      const { session } = getState();
      const changed = Object.entries(parts).filter(
        ([part, value]) =>
          JSON.stringify(value) !== JSON.stringify(session[part]),
      );
      if (changed.length > 0 && memberId && session.member?.id === memberId) {
        const changes = Object.fromEntries(changed);
        await disk.write([
          [PROFILE_KEY, profileIn({ ...session, ...changes })],
        ]);
        dispatch(profileChanged(changes));
      }
    });
  };

export const closeEngine =
  () =>
  async (dispatch, getState, { live }) => {
    const { engine } = live;
    live.engine = null;
    await engine?.close();
  };

const engineListener = dispatch => ({
  onRecords: changes => dispatch(recordsChanged(changes)),
  onStatus: changes => dispatch(statusChanged(changes)),
  onPage: ({ member, organization, members, connections }) =>
    dispatch(updateProfile({ member, organization, members, connections })),
  onMembershipLost: () => dispatch(checkMembership()),
});

const openProfile = profile => async (dispatch, getState, services) => {
  await dispatch(closeEngine());
  if (!profile.member) {
    dispatch(signedIn(profile));
    dispatch(memberClosed());
    return;
  }
  const memberId = profile.member.id;
  const keys = memberKeys(profile.account.id, memberId);
  const [values] = await services.disk.read([keys.values]);
  const engine = await openEngine({
    ...services,
    keys,
    memberId,
    listener: engineListener(dispatch),
  });
  services.live.engine = engine;
  dispatch(memberClosed());
  dispatch(memberValuesChanged(values));
  engine.start();
  dispatch(signedIn(profile));
};

async function eraseCaches(disk) {
  await disk.remove((await disk.keysUnder(ACCOUNTS_PREFIX)).filter(isCacheKey));
}

// A read error is never taken for empty storage: the app stops, and offers to try again.
export const orStorageFailed =
  step =>
  (dispatch, getState, { device }) =>
    dispatch(step).catch(error => {
      device.crashes.record('storage_unreadable', error);
      dispatch(storageFailed());
      dispatch(memberClosed());
    });

export const restoreSession =
  () =>
  async (dispatch, getState, { device, api, disk }) => {
    const [format, preferences, profile] = await disk.read([
      FORMAT_KEY,
      PREFERENCES_KEY,
      PROFILE_KEY,
    ]);
    if (format === null) {
      await disk.write([[FORMAT_KEY, FORMAT_VERSION]]);
    } else if (format !== FORMAT_VERSION) {
      throw new Error(`Unknown storage format ${format}`);
    }
    dispatch(preferencesChanged(preferences));

    if (!profile) {
      // The iOS keychain outlives the app, and a sign-out may have been interrupted.
      await dispatch(clearSession(null));
      return;
    }
    // A keychain can stay unreadable for good, and signing in again mends it.
    const token = await device.keychain.read().catch(error => {
      device.crashes.record('keychain_unreadable', error);
    });
    if (token) {
      api.setToken(token);
      await dispatch(openProfile(profile));
    } else {
      dispatch(signedOut(null));
    }
  };

// Keeps the member's outbox, which uploads when they sign in again.
const clearSession =
  reason =>
  async (dispatch, getState, { device, api, disk }) => {
    api.setToken(null);
    await dispatch(closeEngine());
    const steps = await Promise.allSettled([
      disk.remove([PROFILE_KEY]),
      device.keychain.clear(),
      eraseCaches(disk),
      device.files.clear(),
    ]);
    steps
      .filter(({ status }) => status === 'rejected')
      .forEach(step =>
        device.crashes.record('sign_out_incomplete', step.reason),
      );
    dispatch(signedOut(reason));
    dispatch(memberClosed());
  };

export const endSession =
  reason =>
  (dispatch, getState, { api, inTurn }) => {
    // At once, so that answers still on their way are dropped.
    api.setToken(null);
    return inTurn(() => dispatch(clearSession(reason)));
  };

export const storeSession =
  (token, answer) =>
  (dispatch, getState, { device, api, disk, inTurn }) =>
    inTurn(async () => {
      if (getState().session.account) {
        await dispatch(clearSession(null));
      }
      const profile = profileIn(answer);
      // Interrupted at any point, this never pairs one account's token with another's profile.
      await disk.remove([PROFILE_KEY]);
      await eraseCaches(disk);
      await device.keychain.write(token);
      await disk.write([[PROFILE_KEY, profile]]);
      api.setToken(token);
      await dispatch(orStorageFailed(openProfile(profile)));
    });

const moveTo =
  profile =>
  async (dispatch, getState, { disk }) => {
    await dispatch(closeEngine());
    await eraseCaches(disk);
    await disk.write([[PROFILE_KEY, profile]]);
    await dispatch(openProfile(profile));
  };

export const changeMembership =
  ({ member, organization }) =>
  (dispatch, getState, { disk, inTurn }) =>
    inTurn(async () => {
      const { session } = getState();
      if (session.account && session.member?.id !== member?.id) {
        const profile = profileIn({
          account: session.account,
          member,
          organization,
        });
        await dispatch(orStorageFailed(moveTo(profile)));
      }
    });

// Membership can change on another phone, or by a request whose answer was lost.
export const checkMembership =
  () =>
  async (dispatch, getState, { device, api }) => {
    try {
      const { stage } = getState().session;
      const answer = await api.get('/me');
      // A slow answer is out of date once the user has created or joined an organization.
      if (answer?.account && getState().session.stage === stage) {
        await dispatch(changeMembership(answer));
      }
    } catch (error) {
      if (!(error instanceof AppError)) {
        device.crashes.record('membership_check_failed', error);
      }
    }
  };
