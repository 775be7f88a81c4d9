import { isAdmin } from '../../../rules/accounts/roles.js';
import { PROFILE_KEY } from '../../sync/storage/keys.js';
import { NO_PROFILE, profileChanged } from './sessionSlice.js';

export const profileIn = source =>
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

const NOTHING_TO_REPEAT = ['last_admin', 'admin_only'];

async function repeatChange(api, teammate) {
  const { id, role, status, accountDeleted, changedAt } = teammate;
  try {
    await api.post(`/org/members/${id}/repeat`, {
      role,
      status,
      accountDeleted,
      changedAt,
    });
  } catch (error) {
    if (!NOTHING_TO_REPEAT.includes(error.code)) {
      throw error;
    }
  }
}

// Takes in what a pull says of the organization. A restore from backup undoes later removals,
// role changes and account deletions, so an admin's phone first repeats those that it knows of.
export const takeSummary =
  ({ member, organization, members, connections, declined }) =>
  async (dispatch, getState, { api }) => {
    const onServer = new Map(members.map(each => [each.id, each]));
    const { session } = getState();
    const undone = session.members.filter(
      known => known.changedAt > onServer.get(known.id)?.changedAt,
    );
    for (const teammate of isAdmin(member) ? undone : []) {
      await repeatChange(api, teammate);
    }
    const withOwnAddress = members.map(each =>
      isAdmin(member) && each.id === member.id
        ? { ...each, email: session.account?.email }
        : each,
    );
    await dispatch(
      updateProfile({
        member,
        organization,
        members: withOwnAddress,
        connections,
        declined,
      }),
    );
  };
