import { readConnectionCode } from '../../rules/accounts/joinCodes.js';
import { refuse, valueOf } from './refusal.js';
import {
  connectionsOf,
  connectionView,
  isOpen,
  organizationOf,
  otherSideOf,
} from './views.js';

function request({ data, member: { orgId }, body, now, newId }) {
  const code = valueOf(readConnectionCode(body.code));
  const other =
    data.organizations.find(each => each.connectionCode === code) ??
    refuse(404, 'connection_code_not_found');
  if (other.id === orgId) {
    refuse(400, 'own_connection_code');
  }
  const open = connectionsOf(data, orgId).find(
    each => isOpen(each) && otherSideOf(data, each, orgId) === other,
  );
  if (open?.status === 'accepted') {
    refuse(409, 'already_connected');
  }
  if (open) {
    const how = open.fromOrgId === orgId ? 'sent' : 'received';
    refuse(409, `request_already_${how}`);
  }
  const connection = {
    id: newId(),
    fromOrgId: orgId,
    toOrgId: other.id,
    status: 'pending',
    acceptedAt: null,
    updatedAt: now.toISOString(),
  };
  data.connections.push(connection);
  return { connection: connectionView(data, connection, orgId) };
}

const moveTo =
  status =>
  ({ data, member: { orgId }, id, now }) => {
    const connection =
      connectionsOf(data, orgId).find(each => each.id === id) ??
      refuse(404, 'connection_not_found');
    const isAnswer = status !== 'revoked';
    if (isAnswer && connection.toOrgId !== orgId) {
      refuse(403, 'not_your_request');
    }
    if (connection.status !== status) {
      if (isAnswer ? connection.status !== 'pending' : !isOpen(connection)) {
        refuse(409, 'connection_changed');
      }
      Object.assign(
        connection,
        { status, updatedAt: now.toISOString() },
        status === 'accepted' && {
          acceptedAt: now.toISOString(),
          fromVersion: organizationOf(data, connection.fromOrgId).version,
          toVersion: organizationOf(data, connection.toOrgId).version,
        },
      );
    }
    return { connection: connectionView(data, connection, orgId) };
  };

export const CONNECTION_ROUTES = [
  ['POST /connections', 'admin', request],
  ['POST /connections/:id/accept', 'admin', moveTo('accepted')],
  ['POST /connections/:id/decline', 'admin', moveTo('declined')],
  ['POST /connections/:id/revoke', 'admin', moveTo('revoked')],
];
