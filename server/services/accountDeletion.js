import { eq } from 'drizzle-orm';
import { endsWithout } from '../../rules/accounts/team.js';
import { signInCodes, users } from '../db/schema/accounts.js';
import { asUser } from './membership.js';
import { eraseOrganization } from './organizations.js';
import { findTeam } from './organizationSummary.js';
import { endSessions } from './sessions.js';
import { endMembership, erasePersonalData } from './team.js';

// The app sets keepOrganization when its dialog promised that the organization would stay.
export function deleteAccount({ db, clock }, user, { keepOrganization }) {
  async function erase(tx, { member, memberships }) {
    const now = clock.now();
    if (member) {
      const team = await findTeam(tx, member.orgId);
      await (endsWithout(member, team, { mustStay: keepOrganization })
        ? eraseOrganization(tx, member.orgId)
        : endMembership(tx, member, now));
    }
    for (const each of memberships) {
      await erasePersonalData(tx, each, now);
    }
    await endSessions(tx, user.id, 'account_deleted');
    await tx.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await tx.delete(users).where(eq(users.id, user.id));
  }
  // Organizations that this user has left still hold their name and coordinates.
  return asUser(db, user, erase, all => all.map(({ orgId }) => orgId));
}
