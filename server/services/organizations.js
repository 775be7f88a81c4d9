import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { checkIsNewcomer } from '../../rules/accounts/access.js';
import {
  CONNECTION_CODE_LENGTH,
  JOIN_CODE_ALPHABET,
} from '../../rules/accounts/joinCodes.js';
import { admitted } from '../../rules/accounts/team.js';
import { isLiveIn } from '../db/conditions.js';
import { inTurn } from '../db/connect.js';
import { members, organizations } from '../db/schema/organizations.js';
import { assets, tests } from '../db/schema/records.js';
import { asUser } from './membership.js';
import { asAdmin } from './organizationLock.js';
import { randomCode } from './secrets.js';

const wasRestored = async tx =>
  (await tx.$count(
    organizations,
    sql`${organizations.epoch} is distinct from ${organizations.firstEpoch}`,
  )) > 0;

// One that is `madeAgain` after a restore lost it counts as restored, so its tests keep their authors.
export const createOrganization = (
  { db, clock },
  user,
  { name, displayName, madeAgain },
) =>
  asUser(db, user, async (tx, held) => {
    checkIsNewcomer(held.member);
    const epoch = randomUUID();
    const [organization] = await tx
      .insert(organizations)
      .values({
        name,
        epoch,
        firstEpoch: madeAgain && (await wasRestored(tx)) ? null : epoch,
        connectionCode: randomCode(JOIN_CODE_ALPHABET, CONNECTION_CODE_LENGTH),
        createdAt: clock.now(),
      })
      .returning();
    const [member] = await tx
      .insert(members)
      .values({
        orgId: organization.id,
        userId: user.id,
        ...admitted('admin', clock.now(), { displayName }),
      })
      .returning();
    return { organization, member };
  });

export const updateOrganization = ({ db }, admin, changes) =>
  asAdmin(db, admin, async (tx, { organization }) => {
    const [updated] = await tx
      .update(organizations)
      // Drizzle refuses an update that sets nothing.
      .set({ name: organization.name, ...changes })
      .where(eq(organizations.id, organization.id))
      .returning();
    return updated;
  });

// Its members, invites, connections and records go with it.
export const eraseOrganization = (tx, orgId) =>
  tx.delete(organizations).where(eq(organizations.id, orgId));

// As phones count them: the scans of one code are one test, unless they are on different batteries.
async function countTests(db, orgId) {
  const { rows } = await db.execute(sql`
    select coalesce(sum(greatest(batteries, 1)), 0)::int as count from (
      select count(distinct (asset_id, coalesce(position, 1))) filter (where asset_id is not null) as batteries
      from ${tests} where org_id = ${orgId} and deleted_at is null
      group by raw_code collate "C"
    ) as codes`);
  return rows[0].count;
}

export const countRecords = ({ db }, { id, orgId }) =>
  inTurn(db, [id], async () => ({
    assets: await db.$count(assets, isLiveIn(assets, orgId)),
    tests: await countTests(db, orgId),
  }));
