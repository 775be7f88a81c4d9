import { eq } from 'drizzle-orm';
import { LIMITS } from '../../rules/limits.js';
import { HOUR } from '../clock.js';
import { connections, organizations } from '../db/schema/organizations.js';
import { Refusal } from '../refusal.js';
import { guessJoinCode } from './joinCodeGuesses.js';
import { asAdmin } from './organizationLock.js';
import { findConnections, findOpenConnections } from './organizationSummary.js';
import { spend } from './throttle.js';

const REQUESTS_FROM_AN_ORGANIZATION = {
  name: 'connection requests',
  limit: 60,
  seconds: HOUR,
};

const codeNotFound = () =>
  new Refusal(
    404,
    'connection_code_not_found',
    'No organization has this code.',
  );

const connectionNotFound = () =>
  new Refusal(404, 'connection_not_found', 'There is no such connection.');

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

export async function requestConnection(context, admin, { code, network }) {
  const { db, clock } = context;
  const other = await guessJoinCode(
    context,
    { userId: admin.userId, network },
    db
      .select()
      .from(organizations)
      .where(eq(organizations.connectionCode, code)),
  );
  if (!other) {
    throw codeNotFound();
  }
  if (other.id === admin.orgId) {
    throw new Refusal(400, 'own_connection_code', 'This is your own code.');
  }
  await spend(context, REQUESTS_FROM_AN_ORGANIZATION, admin.orgId);

  const send = async (tx, { locked }) => {
    if (!locked.some(row => row.id === other.id)) {
      throw codeNotFound();
    }
    const open = await findOpenConnections(tx, admin.orgId);
    const existing = open.find(row => row.other.id === other.id);
    if (existing) {
      throw alreadyOpen(existing);
    }
    const theirs = await findOpenConnections(tx, other.id);
    if (Math.max(open.length, theirs.length) >= LIMITS.connections) {
      const message = `An organization can have ${LIMITS.connections} open connections.`;
      throw new Refusal(409, 'too_many_connections', message);
    }
    const [connection] = await tx
      .insert(connections)
      .values({
        fromOrgId: admin.orgId,
        toOrgId: other.id,
        updatedAt: clock.now(),
      })
      .returning();
    return { connection, other };
  };
  return asAdmin(db, admin, send, [other.id]);
}

// How a connection reaches each status. Revoking a pending request withdraws it.
const STEPS = {
  accepted: {
    from: ['pending'],
    receiverOnly: true,
    changes: ({ connection, now, versionOf }) => ({
      acceptedAt: now,
      fromVersion: versionOf(connection.fromOrgId),
      toVersion: versionOf(connection.toOrgId),
    }),
  },
  declined: { from: ['pending'], receiverOnly: true, changes: () => ({}) },
  revoked: {
    from: ['pending', 'accepted'],
    changes: ({ now }) => ({ revokedAt: now }),
  },
};

async function findConnection(db, orgId, id) {
  const [found] = await findConnections(db, orgId, eq(connections.id, id));
  if (!found) {
    throw connectionNotFound();
  }
  return found;
}

export async function setConnectionStatus({ db, clock }, admin, id, status) {
  const step = STEPS[status];
  const { other } = await findConnection(db, admin.orgId, id);

  const change = async (tx, { locked }) => {
    const { connection } = await findConnection(tx, admin.orgId, id);
    if (step.receiverOnly && connection.toOrgId !== admin.orgId) {
      const message = 'Only the organization that was asked can answer.';
      throw new Refusal(403, 'not_your_request', message);
    }
    // A repeat, as after a lost answer, must not move the sharing window.
    if (connection.status === status) {
      return { connection, other };
    }
    if (!step.from.includes(connection.status)) {
      const message = `The connection is already ${connection.status}.`;
      throw new Refusal(409, 'connection_changed', message);
    }
    const now = clock.now();
    const versionOf = orgId => locked.find(row => row.id === orgId).version;
    const [updated] = await tx
      .update(connections)
      .set({
        status,
        updatedAt: now,
        ...step.changes({ connection, now, versionOf }),
      })
      .where(eq(connections.id, id))
      .returning();
    return { connection: updated, other };
  };
  return asAdmin(db, admin, change, [other.id]);
}
