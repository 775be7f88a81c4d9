import { and, eq, exists, gt, gte, isNull, lte, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { pullPage } from '../../../rules/pull.js';
import { windowsOf } from '../../../rules/sharing.js';
import { inTransaction } from '../../db/connect.js';
import { assets, tests } from '../../db/schema/records.js';
import { signedOut } from '../../refusal.js';
import {
  findOpenConnections,
  findOrganization,
  summarizeOrganization,
} from '../organizationSummary.js';
import { isAnyOf, readRecords } from './recordRows.js';

const ONE_SNAPSHOT = {
  isolationLevel: 'repeatable read',
  accessMode: 'read only',
};

async function readChanges(tx, { orgId, at, end }, limit) {
  const isNew = table => and(eq(table.orgId, orgId), gt(table.version, at));
  const nextVersions = table =>
    tx
      .select({ version: table.version })
      .from(table)
      .where(isNew(table))
      .orderBy(table.version)
      .limit(limit);
  const [last] = await unionAll(nextVersions(assets), nextVersions(tests))
    .orderBy(sql`version`)
    .offset(limit - 1)
    .limit(1);
  const upTo = last?.version ?? end;
  const read = table =>
    readRecords(tx, table, and(isNew(table), lte(table.version, upTo)));
  return { assets: await read(assets), tests: await read(tests), upTo };
}

async function findIdsWithSharedTests(tx, assetIds, window) {
  const sharedTests = tx
    .select({ id: tests.id })
    .from(tests)
    .where(
      and(
        eq(tests.assetId, assets.id),
        eq(tests.orgId, window.orgId),
        gt(tests.firstVersion, window.acceptedVersion),
        gte(tests.createdAt, new Date(window.acceptedAt)),
        isNull(tests.deletedAt),
      ),
    );
  const rows = await tx
    .select({ id: assets.id })
    .from(assets)
    .where(and(isAnyOf(assets.id, assetIds), exists(sharedTests)));
  return rows.map(({ id }) => id);
}

const snapshotOf = tx => ({
  changes: (stream, limit) => readChanges(tx, stream, limit),
  idsWithSharedTests: (ids, window) => findIdsWithSharedTests(tx, ids, window),
  assetsWithIds: ids => readRecords(tx, assets, isAnyOf(assets.id, ids)),
});

export function pull({ db }, member, since) {
  const readPage = async tx => {
    const organization = await findOrganization(tx, member.orgId);
    if (!organization) {
      throw signedOut();
    }
    const windows = windowsOf(await findOpenConnections(tx, member.orgId));
    return {
      ...(await summarizeOrganization(tx, member)),
      ...(await pullPage({ since, organization, windows }, snapshotOf(tx))),
    };
  };
  return inTransaction(db, readPage, ONE_SNAPSHOT);
}
