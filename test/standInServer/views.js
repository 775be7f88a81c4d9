import { isOpen } from '../../rules/accounts/connections.js';
import {
  describeMembership,
  describeSummary,
} from '../../rules/accounts/views.js';
import { ledgerOf } from './ledger.js';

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

// A pull tells the sender of a declined request, until they dismiss it or ask again.
const isDeclinedFor = (connection, orgId) =>
  connection.status === 'declined' &&
  connection.fromOrgId === orgId &&
  !connection.dismissedAt;

export const pulledConnectionsOf = (data, orgId) =>
  connectionsOf(data, orgId)
    .filter(
      ({ connection }) =>
        isOpen(connection) || isDeclinedFor(connection, orgId),
    )
    .map(({ connection, other }) => {
      const theirs = { connectionId: connection.id, orgId: other.id };
      return {
        connection,
        other,
        lastPlace: ledgerOf(data, theirs).at(-1)?.place,
      };
    });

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
    connections: pulledConnectionsOf(data, member.orgId),
  });
