import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { prepared } from '../db/connect.js';
import {
  connections,
  members,
  organizations,
} from '../db/schema/organizations.js';

const ORG_ID = sql.placeholder('orgId');

export const describeMember = ({ id, role, displayName }) => ({
  id,
  role,
  displayName,
});

export const describeOrganization = organization => ({
  id: organization.id,
  name: organization.name,
  contactLine: organization.contactLine,
  testIntervalDays: organization.testIntervalDays,
  connectionCode: organization.connectionCode,
});

export const describeConnection = ({ connection, other }) => ({
  id: connection.id,
  status: connection.status,
  direction: connection.fromOrgId === other.id ? 'incoming' : 'outgoing',
  organizationName: other.name,
  acceptedAt: connection.acceptedAt,
  updatedAt: connection.updatedAt,
});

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
  findConnections(
    db,
    ORG_ID,
    inArray(connections.status, ['pending', 'accepted']),
  ),
);

export const findOpenConnections = (db, orgId) =>
  openConnections(db, { orgId });

const everyMember = prepared('every member', db =>
  db
    .select()
    .from(members)
    .where(eq(members.orgId, ORG_ID))
    .orderBy(members.joinedAt, members.id),
);

// What every member may know about their organization. It holds no e-mail address.
export async function summarizeOrganization(
  db,
  { member, organization, open },
) {
  const team = await everyMember(db, { orgId: organization.id });
  return {
    organization: describeOrganization(organization),
    member: describeMember(member),
    members: team.map(row => ({ ...describeMember(row), status: row.status })),
    connections: open.map(describeConnection),
  };
}
