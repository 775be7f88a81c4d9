import { isOpen } from '../../rules/accounts/connections.js';
import {
  describeMembership,
  describeSummary,
} from '../../rules/accounts/views.js';

export const teamOf = (data, orgId) =>
  data.members.filter(member => member.orgId === orgId);

export const organizationOf = (data, orgId) =>
  data.organizations.find(({ id }) => id === orgId);

// Each is {connection, other}.
export const connectionsOf = (data, orgId) =>
  data.connections.flatMap(connection => {
    const sides = [connection.fromOrgId, connection.toOrgId];
    const otherId = sides.find(id => id !== orgId);
    return sides.includes(orgId)
      ? { connection, other: organizationOf(data, otherId) }
      : [];
  });

export const openConnectionsOf = (data, orgId) =>
  connectionsOf(data, orgId).filter(({ connection }) => isOpen(connection));

export const membershipView = (data, member) =>
  describeMembership({
    organization: organizationOf(data, member?.orgId),
    member,
  });

export const summaryView = (data, member) =>
  describeSummary({
    organization: organizationOf(data, member.orgId),
    member,
    team: teamOf(data, member.orgId),
    open: openConnectionsOf(data, member.orgId),
  });
