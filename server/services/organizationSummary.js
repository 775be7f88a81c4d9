import { and, eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';
import { OPEN_STATUSES } from '../../rules/accounts/connections.js';
import { describeSummary } from '../../rules/accounts/views.js';
import { prepared } from '../db/connect.js';
import { users } from '../db/schema/accounts.js';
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
export const findConnections = (db, orgId, condition) =>
  db
    .select({ connection: connections, other: organizations })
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

const openConnections = prepared('open connections', db =>
  findConnections(db, ORG_ID, inArray(connections.status, OPEN_STATUSES)),
);

export const findOpenConnections = (db, orgId) =>
  openConnections(db, { orgId });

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
