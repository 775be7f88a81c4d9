import { isOpen } from './connections.js';
import { isAdmin } from './roles.js';
import { scopeOf, shareOf, sideOf } from './shares.js';

export const describeMember = ({ id, role, displayName }) => ({
  id,
  role,
  displayName,
});

export const describeOrganization = organization => ({
  id: organization.id,
  name: organization.name,
  contactLine: organization.contactLine,
  logoVersion: organization.logoVersion ?? null,
  testIntervalDays: organization.testIntervalDays,
  connectionCode: organization.connectionCode,
});

export function describeMembership({ organization, member }) {
  if (!organization) {
    return { organization: null, member: null };
  }
  return {
    organization: describeOrganization(organization),
    member: describeMember(member),
    ...(member.broughtFrom && { broughtFrom: member.broughtFrom }),
  };
}

export const describeInvite = ({ id, code, expiresAt }) => ({
  id,
  code,
  expiresAt,
});

// `other` is the organization at the connection's far end. Its group ids are left out.
export function describeConnection({ connection, other }) {
  const theirSide = sideOf(connection, other.id);
  const isIncoming = theirSide === 'from';
  return {
    id: connection.id,
    status: connection.status,
    direction: isIncoming ? 'incoming' : 'outgoing',
    organizationName: other.name,
    acceptedAt: connection.acceptedAt,
    updatedAt: connection.updatedAt,
    share: shareOf(connection, isIncoming ? 'to' : 'from'),
    theirScope: scopeOf(shareOf(connection, theirSide)),
  };
}

// For the Team screen, which only admins have.
export const describeForAdmin = teammate => ({
  ...describeMember(teammate),
  email: teammate.email,
  joinedAt: teammate.joinedAt,
});

const describeTeammate = (teammate, viewer) => ({
  ...describeMember(teammate),
  status: teammate.status,
  ...(isAdmin(viewer) && {
    // Where nothing else names them. The phone knows its own member's address.
    email:
      teammate.displayName || teammate.id === viewer.id ? null : teammate.email,
    // With these, an admin's phone can repeat what a restore from backup undid.
    changedAt: teammate.changedAt ?? teammate.joinedAt,
    accountDeleted: !teammate.email,
  }),
});

// What a pull tells `member` about their organization. `team` includes former members.
export const describeSummary = ({
  organization,
  member,
  team,
  connections,
}) => ({
  organization: describeOrganization(organization),
  member: describeMember(member),
  members: team.map(teammate => describeTeammate(teammate, member)),
  connections: connections
    .filter(row => isOpen(row.connection))
    .map(describeConnection),
  declined: connections
    .filter(row => !isOpen(row.connection))
    .map(describeConnection),
});
