import { and, eq, inArray, isNull } from 'drizzle-orm';
import {
  checkCodeOwner,
  connectionNotFound,
  planRequest,
} from '../../rules/accounts/connections.js';
import { windowsOn } from '../../rules/sync/sharing.js';
import { HOUR } from '../clock.js';
import { isLiveIn } from '../db/conditions.js';
import { ledgerEntries } from '../db/schema/ledger.js';
import { connections, organizations } from '../db/schema/organizations.js';
import { groups } from '../db/schema/records.js';
import { guessJoinCode } from './joinCodeGuesses.js';
import { asAdmin } from './organizationLock.js';
import { findConnections, findOpenConnections } from './organizationSummary.js';
import { reviseLedger } from './sync/ledger.js';
import { spend } from './throttle.js';

const REQUESTS_FROM_AN_ORGANIZATION = {
  name: 'connection requests',
  limit: 60,
  seconds: HOUR,
};

async function findGroupIds(tx, orgId) {
  const rows = await tx
    .select({ id: groups.id })
    .from(groups)
    .where(isLiveIn(groups, orgId));
  return rows.map(({ id }) => id);
}

const dismissDeclined = (tx, pair, now) =>
  tx
    .update(connections)
    .set({ dismissedAt: now })
    .where(
      and(
        inArray(connections.fromOrgId, pair),
        inArray(connections.toOrgId, pair),
        eq(connections.status, 'declined'),
        isNull(connections.dismissedAt),
      ),
    );

export async function requestConnection(context, admin, request) {
  const { code, share, network } = request;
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
    const groupIds = await findGroupIds(tx, orgId);
    const now = clock.now();
    const [connection] = await tx
      .insert(connections)
      .values(planRequest({ orgId, other, ours, theirs, share, groupIds, now }))
      .returning();
    await dismissDeclined(tx, [orgId, other.id], now);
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

// `plan` is that of one of CONNECTION_CALLS.
export async function changeConnection({ db, clock }, admin, call) {
  const { id, plan, share } = call;
  const { orgId } = admin;
  const { other } = await findConnection(db, orgId, id);

  const change = async (tx, { locked }) => {
    const { connection } = await findConnection(tx, orgId, id);
    const versionOf = side => locked.find(row => row.id === side).version;
    const groupIds = await findGroupIds(tx, orgId);
    const now = clock.now();
    const [updated] = await tx
      .update(connections)
      .set(plan({ connection, orgId, share, groupIds, now, versionOf }))
      .where(eq(connections.id, id))
      .returning();
    const [window] = windowsOn(orgId, [updated]);
    if (window) {
      await reviseLedger(tx, { orgId, window, now });
    } else {
      await tx.delete(ledgerEntries).where(eq(ledgerEntries.connectionId, id));
    }
    return { connection: updated, other };
  };
  return asAdmin(db, admin, change, [other.id]);
}
