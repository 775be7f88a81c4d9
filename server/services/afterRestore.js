import { inArray, sql } from 'drizzle-orm';
import { OPEN_STATUSES } from '../../rules/accounts/connections.js';
import { NOTHING_CHOSEN } from '../../rules/accounts/shares.js';
import { inTransaction } from '../db/connect.js';
import { passkeyChallenges, signInCodes } from '../db/schema/accounts.js';
import { digests } from '../db/schema/digests.js';
import { ledgerEntries } from '../db/schema/ledger.js';
import {
  connections,
  invites,
  organizations,
} from '../db/schema/organizations.js';

const revokeConnections = (tx, now) =>
  tx
    .update(connections)
    .set({ status: 'revoked', revokedAt: now, updatedAt: now })
    .where(inArray(connections.status, OPEN_STATUSES));

// A backup can't tell which connections were revoked since, or which codes were used, so all of
// them end. The new epochs make phones upload what the backup lacks. Gives how many of each.
export const prepareRestoredDatabase = ({ db, clock }, { keepConnections }) =>
  inTransaction(db, async tx => {
    const renewed = await tx
      .update(organizations)
      .set({ epoch: sql`gen_random_uuid()` });
    const revoked = keepConnections
      ? { rowCount: 0 }
      : await revokeConnections(tx, clock.now());
    await tx.update(connections).set(NOTHING_CHOSEN);
    await tx.execute(sql`truncate ${ledgerEntries}`);
    // Nor can it tell who has unsubscribed or left since, or which summaries went out.
    const paused = await tx.update(digests).set({ dueAt: null });
    const cancelled = await tx.delete(invites);
    await tx.delete(signInCodes);
    await tx.delete(passkeyChallenges);
    return {
      organizations: renewed.rowCount,
      connections: revoked.rowCount,
      invites: cancelled.rowCount,
      digests: paused.rowCount,
    };
  });
