import { and, eq, gt, gte, isNull, sql } from 'drizzle-orm';
import { signedOut } from '../../../rules/accounts/access.js';
import { KINDS } from '../../../rules/records/kinds.js';
import { pullPage } from '../../../rules/sync/pull.js';
import { windowsOf } from '../../../rules/sync/sharing.js';
import { inTransaction, inTurn } from '../../db/connect.js';
import { tests } from '../../db/schema/records.js';
import {
  findOpenConnections,
  findOrganization,
  summarizeOrganization,
} from '../organizationSummary.js';
import { recordRows } from './recordRows.js';

const ONE_SNAPSHOT = {
  isolationLevel: 'repeatable read',
  accessMode: 'read only',
};

async function findIdsWithSharedTests(tx, assetIds, window) {
  const rows = await tx
    .selectDistinct({ id: tests.assetId })
    .from(tests)
    .where(
      and(
        sql`${tests.assetId} = any(${sql.param(assetIds)})`,
        eq(tests.orgId, window.orgId),
        gt(tests.firstVersion, window.acceptedVersion),
        gte(tests.createdAt, new Date(window.acceptedAt)),
        isNull(tests.deletedAt),
      ),
    );
  return rows.map(({ id }) => id);
}

const snapshotOf = tx => ({
  async changes(orgId, after, upTo) {
    const inStretch = sql`org_id = ${orgId} and version > ${after} and version <= ${upTo}`;
    const changes = {};
    for (const kind of KINDS) {
      changes[kind] = await recordRows[kind].where(tx, inStretch);
    }
    return changes;
  },
  idsWithSharedTests: (ids, window) =>
    ids.length ? findIdsWithSharedTests(tx, ids, window) : [],
  withIds: (kind, ids) =>
    recordRows[kind].lookUp(tx, recordRows[kind].table.id, ids),
});

export function pull({ db }, member, { since, limit }) {
  const readPage = async tx => {
    const organization = await findOrganization(tx, member.orgId);
    if (!organization) {
      throw signedOut();
    }
    const open = await findOpenConnections(tx, member.orgId);
    const windows = windowsOf(open);
    return {
      ...(await summarizeOrganization(tx, { member, organization, open })),
      ...(await pullPage(
        { since, limit, organization, windows },
        snapshotOf(tx),
      )),
    };
  };
  // However many pages a member asks for at once, they get one connection.
  return inTurn(db, [member.id], () =>
    inTransaction(db, readPage, ONE_SNAPSHOT),
  );
}
