import {
  and,
  eq,
  getTableColumns,
  inArray,
  isNull,
  or,
  sql,
} from 'drizzle-orm';
import { OPEN_STATUSES } from '../../rules/accounts/connections.js';
import { describeSummary } from '../../rules/accounts/views.js';
import { prepared } from '../db/connect.js';
import { users } from '../db/schema/accounts.js';
import { ledgerEntries } from '../db/schema/ledger.js';
import {
  connections,
  members,
  organizations,
} from '../db/schema/organizations.js';

const ORG_ID = sql.placeholder('orgId');

const organizationById = prepared('organization by id', db =>
  db.select().from(organizations).where(eq(organizations.id, ORG_ID)),
);

export async function findOrganization(db, orgId) {
  const [organization] = await organizationById(db, { orgId });
  return organization;
}

// Each row is {connection, other}: the connection, and the organization at its far end.
export const findConnections = (db, orgId, condition, more) =>
  db
    .select({
      connection: connections,
      other: { id: organizations.id, name: organizations.name },
      ...more,
    })
    .from(connections)
    .innerJoin(
      organizations,
      eq(
        organizations.id,
        sql`case when ${connections.fromOrgId} = ${orgId} then ${connections.toOrgId} else ${connections.fromOrgId} end`,
      ),
    )
    .where(
      and(
        or(eq(connections.fromOrgId, orgId), eq(connections.toOrgId, orgId)),
        condition,
      ),
    )
    .orderBy(organizations.name, connections.id);

const IS_OPEN = inArray(connections.status, OPEN_STATUSES);

const openConnections = prepared('open connections', db =>
  findConnections(db, ORG_ID, IS_OPEN),
);

export const findOpenConnections = (db, orgId) =>
  openConnections(db, { orgId });

const IS_DECLINED_FOR_US = and(
  eq(connections.status, 'declined'),
  eq(connections.fromOrgId, ORG_ID),
  isNull(connections.dismissedAt),
);

const LAST_PLACE = sql`(
  select max(${ledgerEntries.place}) from ${ledgerEntries}
  where ${ledgerEntries.connectionId} = ${connections.id} and ${ledgerEntries.orgId} = ${organizations.id}
)`.mapWith(Number);

const pulledConnections = prepared('pulled connections', db =>
  findConnections(db, ORG_ID, or(IS_OPEN, IS_DECLINED_FOR_US), {
    lastPlace: LAST_PLACE,
  }),
);

// Those that a pull tells of, each with the last place in the other side's ledger.
export const findPulledConnections = (db, orgId) =>
  pulledConnections(db, { orgId });

const everyMember = prepared('every member', db =>
  db
    .select({ ...getTableColumns(members), email: users.email })
    .from(members)
    .leftJoin(users, eq(users.id, members.userId))
    .where(eq(members.orgId, ORG_ID))
    .orderBy(members.joinedAt, members.id),
);

// Former members included, each with their address unless the account was deleted.
export const findTeam = (db, orgId) => everyMember(db, { orgId });

export const summarizeOrganization = async (db, parts) =>
  describeSummary({
    ...parts,
    team: await findTeam(db, parts.organization.id),
  });
