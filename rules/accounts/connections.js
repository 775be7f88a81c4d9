import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';

export const OPEN_STATUSES = ['pending', 'accepted'];

export const isOpen = ({ status }) => OPEN_STATUSES.includes(status);

// Revoking a pending request withdraws it.
const STEPS = {
  accept: {
    status: 'accepted',
    from: ['pending'],
    receiverOnly: true,
    changes: ({ connection, now, versionOf }) => ({
      acceptedAt: now,
      fromVersion: versionOf(connection.fromOrgId),
      toVersion: versionOf(connection.toOrgId),
    }),
  },
  decline: { status: 'declined', from: ['pending'], receiverOnly: true },
  revoke: {
    status: 'revoked',
    from: OPEN_STATUSES,
    changes: ({ now }) => ({ revokedAt: now }),
  },
};

export const CONNECTION_STEPS = Object.keys(STEPS);

export const connectionNotFound = () =>
  new Refusal(404, 'connection_not_found', 'There is no such connection.');

// `other` is the organization that has the code, if any.
export function checkCodeOwner(other, orgId) {
  if (!other) {
    const message = 'No organization has this code.';
    throw new Refusal(404, 'connection_code_not_found', message);
  }
  if (other.id === orgId) {
    throw new Refusal(400, 'own_connection_code', 'This is your own code.');
  }
}

function alreadyOpen({ connection, other }) {
  if (connection.status === 'accepted') {
    return new Refusal(409, 'already_connected', 'You are already connected.');
  }
  return connection.toOrgId === other.id
    ? new Refusal(
        409,
        'request_already_sent',
        'Your request is waiting for their answer.',
      )
    : new Refusal(
        409,
        'request_already_received',
        'Their request is waiting for your answer.',
      );
}

// The fields of a new request. `ours` and `theirs` are each side's open {connection, other}.
export function planRequest({ orgId, other, ours, theirs, now }) {
  const existing = ours.find(row => row.other.id === other.id);
  if (existing) {
    throw alreadyOpen(existing);
  }
  if (Math.max(ours.length, theirs.length) >= LIMITS.connections) {
    const message = `An organization can have ${LIMITS.connections} open connections.`;
    throw new Refusal(409, 'too_many_connections', message);
  }
  return {
    fromOrgId: orgId,
    toOrgId: other.id,
    status: 'pending',
    acceptedAt: null,
    updatedAt: now,
  };
}

// The fields that one of CONNECTION_STEPS sets. `versionOf(orgId)` is that side's version counter.
export function planStep(name, { connection, orgId, now, versionOf }) {
  const { status, from, receiverOnly, changes } = STEPS[name];
  if (receiverOnly && connection.toOrgId !== orgId) {
    const message = 'Only the organization that was asked can answer.';
    throw new Refusal(403, 'not_your_request', message);
  }
  // A repeat, as after a lost answer, must not move the sharing window.
  if (connection.status === status) {
    return { status };
  }
  if (!from.includes(connection.status)) {
    const message = `The connection is already ${connection.status}.`;
    throw new Refusal(409, 'connection_changed', message);
  }
  return {
    status,
    updatedAt: now,
    ...changes?.({ connection, now, versionOf }),
  };
}
