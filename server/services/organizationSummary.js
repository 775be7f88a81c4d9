import { and, eq, inArray, or, sql } from 'drizzle-orm';
import {
  connections,
  members,
  organizations,
} from '../db/schema/organizations.js';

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

export async function findOrganization(db, orgId) {
  const [organization] = await db
    .select()
    .from(organizations)
    .where(eq(organizations.id, orgId));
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

export const findOpenConnections = (db, orgId) =>
  findConnections(
    db,
    orgId,
    inArray(connections.status, ['pending', 'accepted']),
  );

// What every member may know about their organization. It holds no e-mail address.
export async function summarizeOrganization(db, member) {
  const team = await db
    .select()
    .from(members)
    .where(eq(members.orgId, member.orgId))
    .orderBy(members.joinedAt, members.id);
  const open = await findOpenConnections(db, member.orgId);
  return {
    organization: describeOrganization(
      await findOrganization(db, member.orgId),
    ),
    member: describeMember(member),
    members: team.map(row => ({ ...describeMember(row), status: row.status })),
    connections: open.map(describeConnection),
  };
}
