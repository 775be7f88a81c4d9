import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { signedOut } from '../../../rules/accounts/access.js';
import { pullPage } from '../../../rules/sync/pull.js';
import { inTransaction, inTurn } from '../../db/connect.js';
import { ledgerEntries } from '../../db/schema/ledger.js';
import {
  findOrganization,
  findPulledConnections,
  summarizeOrganization,
} from '../organizationSummary.js';
import { findMergedLinks } from './mergedLinks.js';
import { recordRows, recordsWhere } from './recordRows.js';

const ONE_SNAPSHOT = {
  isolationLevel: 'repeatable read',
  accessMode: 'read only',
};

const isEntryAfter = ({ connectionId, orgId }, place) =>
  and(
    eq(ledgerEntries.connectionId, connectionId),
    eq(ledgerEntries.orgId, orgId),
    gt(ledgerEntries.place, place),
  );

const snapshotOf = (tx, ownId) => ({
  mergedLinks: () => findMergedLinks(tx, ownId),
  changes: (orgId, after, upTo) =>
    recordsWhere(
      tx,
      sql`org_id = ${orgId} and version > ${after} and version <= ${upTo}`,
    ),
  async placeAfter(stream, after, count) {
    const [entry] = await tx
      .select({ place: ledgerEntries.place })
      .from(ledgerEntries)
      .where(isEntryAfter(stream, after))
      .orderBy(ledgerEntries.place)
      .offset(count - 1)
      .limit(1);
    return entry?.place;
  },
  ledger: (kind, stream, after, upTo) =>
    recordRows[kind].inLedger(
      tx,
      and(isEntryAfter(stream, after), lte(ledgerEntries.place, upTo)),
    ),
});

export function pull({ db }, member, { since, limit }) {
  const readPage = async tx => {
    const organization = await findOrganization(tx, member.orgId);
    if (!organization) {
      throw signedOut();
    }
    const connections = await findPulledConnections(tx, member.orgId);
    return {
      ...(await summarizeOrganization(tx, {
        member,
        organization,
        connections,
      })),
      ...(await pullPage(
        { since, limit, organization, connections },
        snapshotOf(tx, member.orgId),
      )),
    };
  };
  // However many pages a member asks for at once, they get one connection.
  return inTurn(db, [member.id], () =>
    inTransaction(db, readPage, ONE_SNAPSHOT),
  );
}
