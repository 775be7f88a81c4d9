import { LIMITS } from '../limits.js';
import { Refusal } from '../support/refusal.js';
import { meantShare, shareFields, sideOf } from './shares.js';

export const OPEN_STATUSES = ['pending', 'accepted'];

export const isOpen = ({ status }) => OPEN_STATUSES.includes(status);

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

// The fields of a new request. `ours` and `theirs` are each side's open {connection, other},
// and `groupIds` are those of our live groups.
export function planRequest(call) {
  const { orgId, other, ours, theirs, share, groupIds, now } = call;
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
    ...shareFields('from', meantShare(share, groupIds)),
  };
}

function checkStatus({ status }, allowed) {
  if (!allowed.includes(status)) {
    const message = `The connection is ${status}.`;
    throw new Refusal(409, 'connection_changed', message);
  }
}

function checkSide({ connection, orgId }, side) {
  if (sideOf(connection, orgId) !== side) {
    const message = 'This is for the other organization to do.';
    throw new Refusal(403, 'not_your_request', message);
  }
}

// A repeat, as after a lost answer, must not move the sharing window.
function moveTo(status, from, { connection, now }, changes) {
  checkStatus(connection, [status, ...from]);
  return connection.status === status
    ? { status }
    : { status, updatedAt: now, ...changes };
}

const chosenFields = ({ connection, orgId, share, groupIds }) =>
  shareFields(sideOf(connection, orgId), meantShare(share, groupIds));

function accept(call) {
  const { connection, share, now, versionOf } = call;
  checkSide(call, 'to');
  return {
    ...moveTo('accepted', ['pending'], call, {
      acceptedAt: now,
      fromVersion: versionOf(connection.fromOrgId),
      toVersion: versionOf(connection.toOrgId),
    }),
    ...((share || connection.status === 'pending') && chosenFields(call)),
  };
}

function decline(call) {
  checkSide(call, 'to');
  return moveTo('declined', ['pending'], call);
}

// Revoking a pending request withdraws it.
const revoke = call =>
  moveTo('revoked', OPEN_STATUSES, call, { revokedAt: call.now });

function dismiss(call) {
  checkSide(call, 'from');
  checkStatus(call.connection, ['declined']);
  return { dismissedAt: call.now };
}

// Whoever was asked chooses as they accept.
function changeShare(call) {
  const { connection, orgId } = call;
  const isSender = sideOf(connection, orgId) === 'from';
  checkStatus(connection, isSender ? OPEN_STATUSES : ['accepted']);
  return chosenFields(call);
}

// The calls that change a connection, and whether a `share` is 'optional' or 'required' in each.
// `plan` gives the fields to set. It takes {connection, orgId, share, groupIds, now, versionOf},
// where `versionOf(orgId)` is that side's version counter.
export const CONNECTION_CALLS = [
  { method: 'post', path: '/accept', plan: accept, share: 'optional' },
  { method: 'post', path: '/decline', plan: decline },
  { method: 'post', path: '/revoke', plan: revoke },
  { method: 'post', path: '/dismiss', plan: dismiss },
  { method: 'patch', path: '', plan: changeShare, share: 'required' },
];
