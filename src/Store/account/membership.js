import { leavingOutcome } from '../../../rules/accounts/roles.js';
import { scansOf } from '../../../rules/standing/scans.js';
import {
  accountPrefix,
  knownAddressKey,
  memberKeys,
  SIGN_IN_KEY,
} from '../../sync/storage/keys.js';
import {
  addressTag,
  eraseKeysUnder,
  findLeftBy,
  readUnsent,
  releaseCaches,
} from '../../sync/storage/leftBehind.js';
import { hasName } from '../../sync/storage/regain.js';
import { endSession } from './sessionEnd.js';
import { signInChanged } from './sessionSlice.js';
import { changeMembership, checkMembership } from './sessionSteps.js';
import { syncNow } from '../syncStatus.js';
import { selectTestById } from '../tests.js';

export const selectLeavingOutcome = ({ session }) =>
  leavingOutcome(session.member, session.members);

const MAY_HAVE_WORKED = [
  'offline',
  'timeout',
  'server_error',
  'bad_answer',
  // After an earlier try whose answer was lost.
  'already_in_organization',
  'invite_not_found',
  'no_organization',
];

const askToMove =
  (path, body) =>
  async (dispatch, getState, { api }) => {
    const memberId = () => getState().session.member?.id;
    const before = memberId();
    try {
      await dispatch(changeMembership((await api.post(path, body)) ?? {}));
    } catch (error) {
      if (MAY_HAVE_WORKED.includes(error.code)) {
        await dispatch(checkMembership());
      }
      if (memberId() === before || !getState().session.account) {
        throw error;
      }
    }
  };

export const createOrganization =
  (name, displayName) => async (dispatch, getState, services) => {
    const { email } = getState().session.account;
    const left = await findLeftBy(services, addressTag(email));
    const madeAgain = left.some(
      ({ label }) => label.team && hasName(label.organization, name),
    );
    await dispatch(askToMove('/org', { name, displayName, madeAgain }));
  };

export const joinOrganization = (code, displayName) =>
  askToMove('/org/join', { code, displayName });

// Waiting work is uploaded first, while it still has somewhere to go.
const depart = move => async (dispatch, getState, services) => {
  const { id } = getState().session.member;
  await dispatch(syncNow());
  // A refusal means that the team has changed since.
  await dispatch(move).finally(() => {
    dispatch(syncNow());
  });
  await services.inTurn(() =>
    releaseCaches(services, ({ memberId }) => memberId === id),
  );
};

export const leaveOrganization = () => depart(askToMove('/org/leave'));

// For someone who has an organization. `move` is one of WAYS_TO_MOVE. Resolves to the team.
export const moveToTeam =
  (code, move) =>
  async (dispatch, getState, { disk }) => {
    const { account, member } = getState().session;
    await dispatch(depart(askToMove('/org/join', { code, move })));
    if (move === 'erase') {
      await eraseKeysUnder(disk, memberKeys(account.id, member.id).prefix);
    }
    return getState().session.organization;
  };

// A second scan of a test that the server has adds none.
function countNewTests(state, scans) {
  const ids = new Set(scans.map(({ id }) => id));
  const tests = new Set(
    scans.map(scan => selectTestById(state, scan.id) ?? scan),
  );
  return [...tests].filter(test =>
    scansOf(test).every(({ id, sharedBy }) => sharedBy || ids.has(id)),
  ).length;
}

// The organization's {tests, assets}: the server's count, since this phone may not have them all,
// and the new ones that wait here.
export const loadTotals = () => async (dispatch, getState, services) => {
  const { account, member } = getState().session;
  if (!member) {
    return null;
  }
  const totals = await services.api.get('/org/totals');
  const unsent = await readUnsent(services, memberKeys(account.id, member.id));
  return {
    tests: totals.tests + countNewTests(getState(), unsent.tests),
    assets: totals.assets + unsent.assets.length,
  };
};

// With `keepOrganization`, the server refuses if the organization would go too.
export const deleteAccount =
  ({ keepOrganization } = {}) =>
  async (dispatch, getState, services) => {
    const { api, disk } = services;
    const { id, email } = getState().session.account;
    const address = addressTag(email);
    await api.delete(keepOrganization ? '/me?keepOrganization=true' : '/me');
    // A sync may have met the 401 first, and someone else may have signed in since.
    if ([id, undefined].includes(getState().session.account?.id)) {
      await dispatch(endSession(null));
      dispatch(signInChanged({ reason: undefined, address: undefined }));
    }
    for (const { keys } of await findLeftBy(services, address)) {
      await eraseKeysUnder(disk, keys.prefix);
    }
    await eraseKeysUnder(disk, accountPrefix(id));
    await disk.remove([knownAddressKey(address), SIGN_IN_KEY]);
  };
