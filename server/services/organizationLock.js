import { eq, sql } from 'drizzle-orm';
import {
  checkIsAdmin,
  checkIsMember,
  signedOut,
} from '../../rules/accounts/access.js';
import { isActive } from '../../rules/accounts/roles.js';
import { inLockingTransaction, prepared } from '../db/connect.js';
import { members, organizations } from '../db/schema/organizations.js';

const lockRows = prepared('lock organizations', db =>
  db
    .select()
    .from(organizations)
    .where(sql`${organizations.id} = any(${sql.placeholder('ids')})`)
    .orderBy(organizations.id)
    .for('no key update'),
);

const raiseVersion = prepared('raise version', db =>
  db
    .update(organizations)
    .set({
      version: sql`${organizations.version} + ${sql.placeholder('count')}`,
    })
    .where(eq(organizations.id, sql.placeholder('orgId')))
    .returning({ version: organizations.version }),
);

const memberById = prepared('member by id', db =>
  db
    .select()
    .from(members)
    .where(eq(members.id, sql.placeholder('id'))),
);

// Every writer holds its organization's row until it commits, so versions become visible in order.
// Locking in id order keeps two writers from waiting on each other. Do no other I/O under the lock.
export const lockOrganizations = (tx, ids) => lockRows(tx, { ids });

// Returns the first of `count` new versions in a row.
export async function takeVersions(tx, orgId, count) {
  const [{ version }] = await raiseVersion(tx, { orgId, count });
  return version - count + 1;
}

// Runs work(tx, {member, organization, locked}) under the lock. The member is read again,
// because they may have been removed or demoted while waiting for it.
export const asMember = (db, { id, orgId }, work, alsoLock = []) =>
  inLockingTransaction(db, [orgId, ...alsoLock], async tx => {
    const locked = await lockOrganizations(tx, [orgId, ...alsoLock]);
    const [member] = await memberById(tx, { id });
    checkIsMember(member);
    if (!isActive(member)) {
      throw signedOut(member.userId ? 'member_removed' : 'account_deleted');
    }
    const organization = locked.find(row => row.id === orgId);
    return work(tx, { member, organization, locked });
  });

export const asAdmin = (db, caller, work, alsoLock) =>
  asMember(
    db,
    caller,
    (tx, held) => {
      checkIsAdmin(held.member);
      return work(tx, held);
    },
    alsoLock,
  );
