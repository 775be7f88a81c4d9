import { eq } from 'drizzle-orm';
import {
  checkCodeOwner,
  connectionNotFound,
  planRequest,
  planStep,
} from '../../rules/accounts/connections.js';
import { HOUR } from '../clock.js';
import { connections, organizations } from '../db/schema/organizations.js';
import { guessJoinCode } from './joinCodeGuesses.js';
import { asAdmin } from './organizationLock.js';
import { findConnections, findOpenConnections } from './organizationSummary.js';
import { spend } from './throttle.js';

const REQUESTS_FROM_AN_ORGANIZATION = {
  name: 'connection requests',
  limit: 60,
  seconds: HOUR,
};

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
  const { orgId } = admin;
  checkCodeOwner(other, orgId);
  await spend(context, REQUESTS_FROM_AN_ORGANIZATION, orgId);

  const send = async (tx, { locked }) => {
    checkCodeOwner(
      locked.find(row => row.id === other.id),
      orgId,
    );
    const ours = await findOpenConnections(tx, orgId);
    const theirs = await findOpenConnections(tx, other.id);
    const [connection] = await tx
      .insert(connections)
      .values(planRequest({ orgId, other, ours, theirs, now: clock.now() }))
      .returning();
    return { connection, other };
  };
  return asAdmin(db, admin, send, [other.id]);
}

async function findConnection(db, orgId, id) {
  const [found] = await findConnections(db, orgId, eq(connections.id, id));
  if (!found) {
    throw connectionNotFound();
  }
  return found;
}

// `step` is one of CONNECTION_STEPS.
export async function stepConnection({ db, clock }, admin, id, step) {
  const { orgId } = admin;
  const { other } = await findConnection(db, orgId, id);

  const change = async (tx, { locked }) => {
    const { connection } = await findConnection(tx, orgId, id);
    const versionOf = side => locked.find(row => row.id === side).version;
    const [updated] = await tx
      .update(connections)
      .set(planStep(step, { connection, orgId, now: clock.now(), versionOf }))
      .where(eq(connections.id, id))
      .returning();
    return { connection: updated, other };
  };
  return asAdmin(db, admin, change, [other.id]);
}
