import { AppError } from '../../../rules/support/appError.js';
import { openEngine } from '../../sync/engine.js';
import {
  FORMAT_KEY,
  FORMAT_VERSION,
  memberKeys,
  PROFILE_KEY,
  SIGN_IN_KEY,
} from '../../sync/storage/keys.js';
import {
  addressTag,
  readFormerMemberIds,
  releaseCaches,
} from '../../sync/storage/leftBehind.js';
import { regainKeys } from '../../sync/storage/regain.js';
import { memberClosed } from '../actions.js';
import { restoreKeptTests } from './keptTests.js';
import { readStoredLogo, refreshLogo } from './logo.js';
import {
  memberValuesChanged,
  readMemberValues,
  restorePreferences,
} from '../preferences.js';
import { profileIn, takeSummary } from './profile.js';
import { receiveRecords, sumUp } from '../readiness.js';
import { clearSession, closeEngine, leaveBehind } from './sessionEnd.js';
import { signedIn, signedOut, storageFailed } from './sessionSlice.js';
import { keepPhoneKey, restoreSignIn } from './signIn.js';
import { statusChanged } from '../syncStatus.js';

// A phone is signed in while it has both a token in the keychain and a profile in storage.
// Whatever changes either runs `inTurn`, so that a sign-in never overlaps a sign-out.

const engineListener = dispatch => ({
  onRecords: changes => dispatch(receiveRecords(changes)),
  onSyncEnded: () => dispatch(sumUp()),
  onStatus: changes => dispatch(statusChanged(changes)),
  async onPage(page) {
    await dispatch(takeSummary(page));
    // Not awaited, so that records never wait for a picture.
    dispatch(refreshLogo());
  },
  onMembershipLost: () => dispatch(checkMembership()),
});

const openProfile = profile => async (dispatch, getState, services) => {
  await dispatch(closeEngine());
  const logo = await readStoredLogo(services, profile.organization);
  if (!profile.member) {
    dispatch(signedIn(profile));
    dispatch(memberClosed());
    return;
  }
  const memberId = profile.member.id;
  const keys = memberKeys(profile.account.id, memberId);
  const values = await readMemberValues(services, keys);
  const engine = await openEngine({
    ...services,
    keys,
    memberId,
    formerMemberIds: await readFormerMemberIds(services, keys),
    listener: engineListener(dispatch),
  });
  services.live.engine = engine;
  dispatch(memberClosed());
  dispatch(memberValuesChanged(values));
  engine.start();
  dispatch(signedIn({ ...profile, logo }));
};

// If storage can't be read, the app stops and offers Retry. Going on as if it were empty would overwrite it.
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
    const [format, profile] = await disk.read([FORMAT_KEY, PROFILE_KEY]);
    // A member's keys in format 1 are upgraded when they are opened.
    if (format === null || format === 1) {
      await disk.write([[FORMAT_KEY, FORMAT_VERSION]]);
    } else if (format !== FORMAT_VERSION) {
      throw new Error(`Unknown storage format ${format}`);
    }
    await dispatch(restorePreferences());
    await dispatch(restoreSignIn());
    await dispatch(restoreKeptTests());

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
      dispatch(signedOut());
    }
  };

// Replaces the stored profile with the one in `answer`, which `token` was given.
// Interrupted at any point, this never pairs one account's token with another's profile.
const replaceProfile =
  (token, answer) => async (dispatch, getState, services) => {
    const { device, disk } = services;
    const [earlier] = await disk.read([PROFILE_KEY]);
    await dispatch(leaveBehind(earlier ?? {}, { keepCache: true }));
    if (earlier?.account.id !== answer.account.id) {
      await disk.remove([PROFILE_KEY]);
    }
    const address = addressTag(answer.account.email);
    await releaseCaches(
      services,
      ({ label, memberId }) =>
        label.address !== address || memberId === answer.broughtFrom,
    );
    const members = await regainKeys(services, token, answer);
    const profile = profileIn({ ...answer, members });
    await device.keychain.write(token);
    await disk.write([[PROFILE_KEY, profile]]);
    await disk.remove([
      SIGN_IN_KEY,
      memberKeys(answer.account.id, answer.member?.id).label,
    ]);
    return profile;
  };

const moveTo = (token, answer) => async dispatch => {
  await dispatch(closeEngine());
  await dispatch(openProfile(await dispatch(replaceProfile(token, answer))));
};

export const storeSession =
  (token, answer) =>
  (dispatch, getState, { api, inTurn }) =>
    inTurn(async () => {
      const { account } = getState().session;
      // A repeated sign-in keeps the cache, which may be the last copy.
      if (account?.id === answer.account.id) {
        await dispatch(keepPhoneKey(answer));
        api.setToken(token);
        await dispatch(orStorageFailed(moveTo(token, answer)));
        return;
      }
      if (account) {
        await dispatch(clearSession(null));
      }
      await dispatch(keepPhoneKey(answer));
      const profile = await dispatch(replaceProfile(token, answer));
      api.setToken(token);
      await dispatch(orStorageFailed(openProfile(profile)));
    });

export const changeMembership =
  membership =>
  (dispatch, getState, { api, inTurn }) =>
    inTurn(async () => {
      const { account, member } = getState().session;
      if (account && api.token() && member?.id !== membership.member?.id) {
        const answer = { ...membership, account };
        await dispatch(orStorageFailed(moveTo(api.token(), answer)));
      }
    });

// Membership can change on another phone, or by a request whose answer was lost.
export const checkMembership =
  () =>
  async (dispatch, getState, { device, api }) => {
    const memberId = () => getState().session.member?.id;
    try {
      const asked = memberId();
      const answer = await api.get('/me');
      // A slow answer is out of date once the user has created or joined an organization.
      if (answer?.account && memberId() === asked) {
        await dispatch(keepPhoneKey(answer));
        await dispatch(changeMembership(answer));
      }
    } catch (error) {
      if (!(error instanceof AppError)) {
        device.crashes.record('membership_check_failed', error);
      }
    }
  };
