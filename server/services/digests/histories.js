import { and, count, eq, inArray, isNull, sql } from 'drizzle-orm';
import { withReadings } from '../../../rules/codes/acceptedCode.js';
import {
  countsDiffer,
  joinsOf,
  withFormerIds,
} from '../../../rules/standing/joins.js';
import { listsBy } from '../../../rules/support/listsBy.js';
import { asOneTest, groupScans } from '../../../rules/standing/scans.js';
import { sharedView } from '../../../rules/sync/views.js';
import { isLiveIn } from '../../db/conditions.js';
import { ledgerEntries } from '../../db/schema/ledger.js';
import { assets, groups, tests } from '../../db/schema/records.js';
import { findOpenConnections } from '../organizationSummary.js';
import { findMergedLinks } from '../sync/mergedLinks.js';
import { recordRows } from '../sync/recordRows.js';

// A fleet is read a little at a time, by short queries in no transaction, so that its size
// decides neither the memory used nor how long other calls wait.
const ASSETS_AT_ONCE = 250;
const TESTS_AT_ONCE = 2000;
// Over 80 visits to the longest string. Of an asset with more, the latest count.
const TESTS_OF_ONE_ASSET = 20_000;

// A newer release may have accepted codes that this one cannot read.
export const readable = records =>
  records.flatMap(each => withReadings(each) ?? []);

const idsOf = records => records.map(({ id }) => id);

// As an array, so that PostgreSQL looks each id up.
const isAmong = (column, query) => sql`${column} = any(array(${query}))`;

const latestTestIds = condition => sql`
  select id from ${tests} where ${condition} and deleted_at is null
  order by first_version desc limit ${TESTS_OF_ONE_ASSET}`;

const latestTestIdsOf = assetIds => sql`
  select latest.id from unnest((select ${sql.param(assetIds)}::uuid[])) as wanted,
    lateral (${latestTestIds(sql`asset_id = wanted`)}) as latest`;

async function* assetPages(db, orgId) {
  let isNext = sql`true`;
  for (;;) {
    const page = await recordRows.assets.where(
      db,
      isAmong(
        assets.id,
        sql`select id from ${assets} where ${isLiveIn(assets, orgId)} and ${isNext} order by id limit ${ASSETS_AT_ONCE}`,
      ),
    );
    if (page.length === 0) {
      return;
    }
    yield page;
    isNext = sql`id > ${idsOf(page).sort().at(-1)}`;
  }
}

// Of the records with these ids, what a pull would get from this connection.
async function readShared(db, { connection, other }, kind, ids) {
  const records = await recordRows[kind].inLedger(
    db,
    and(
      isAmong(ledgerEntries.recordId, ids),
      eq(ledgerEntries.connectionId, connection.id),
      eq(ledgerEntries.orgId, other.id),
      isNull(ledgerEntries.withdrawnAt),
    ),
  );
  return records.map(record => sharedView(kind, record, connection.id));
}

// The connections' assets that are joined to these, each with the `ourId`.
async function findJoined({ db, sources, linkers, mergedLinks }, page) {
  const vins = page.flatMap(({ vin }) => vin ?? []);
  const linkedIds = page
    .flatMap(({ linkedAssetIds }) => linkedAssetIds ?? [])
    .concat(mergedLinks.map(({ mergedInto }) => mergedInto));
  const ids = sql`
    select id from ${assets} where vin = any(${sql.param(vins)}::text[])
    union select unnest(${sql.param(linkedIds)}::uuid[])`;
  const shared = [];
  for (const source of sources) {
    shared.push(...(await readShared(db, source, 'assets', ids)));
  }
  const joins = joinsOf(
    [...page, ...linkers],
    withFormerIds(shared, mergedLinks),
  );
  return shared.map(asset => ({ ...asset, ourId: joins.get(asset.id) }));
}

// Cuts [{asset, joined}] into runs with about TESTS_AT_ONCE tests.
async function inBatches(db, entries) {
  const partsOf = ({ asset, joined }) => idsOf([asset, ...joined]);
  const rows = await db
    .select({ id: tests.assetId, size: count() })
    .from(tests)
    .where(inArray(tests.assetId, entries.flatMap(partsOf)))
    .groupBy(tests.assetId);
  const sizes = new Map(rows.map(({ id, size }) => [id, size]));
  const batches = [];
  let room = 0;
  for (const entry of entries) {
    if (room <= 0) {
      batches.push([]);
      room = TESTS_AT_ONCE;
    }
    batches.at(-1).push(entry);
    partsOf(entry).forEach(id => (room -= sizes.get(id) ?? 0));
  }
  return batches;
}

// Our scans and the joined ones, by the id of the asset that they name.
async function readScans({ db, orgId, sources }, batch) {
  const ids = latestTestIdsOf(batch.map(({ asset }) => asset.id));
  const named = await recordRows.tests.where(db, isAmong(tests.id, ids));
  const found = [named.filter(test => test.orgId === orgId)];
  const joined = listsBy(
    batch.flatMap(entry => entry.joined),
    ({ sharedBy }) => sharedBy,
  );
  for (const source of sources) {
    const theirs = joined.get(source.connection.id);
    if (theirs) {
      found.push(
        await readShared(db, source, 'tests', latestTestIdsOf(idsOf(theirs))),
      );
    }
  }
  return listsBy(readable(found.flat()), ({ assetId }) => assetId);
}

// A second scan that is on no asset can still say that the battery is new.
async function findLooseFittings(db, orgId) {
  const ids = latestTestIds(
    sql`org_id = ${orgId} and asset_id is null and new_battery`,
  );
  const scans = readable(
    await recordRows.tests.where(db, isAmong(tests.id, ids)),
  );
  return listsBy(scans, ({ testedAt }) => testedAt);
}

function testsOf({ asset, joined }, scans, looseFittings) {
  const scansOn = ({ id }) => scans.get(id) ?? [];
  const attached = scansOn(asset).concat(
    joined.flatMap(theirs =>
      scansOn(theirs).map(scan => ({
        ...scan,
        assetId: asset.id,
        addsOnly: countsDiffer(theirs, asset),
      })),
    ),
  );
  const loose = attached.flatMap(
    ({ testedAt }) => looseFittings.get(testedAt) ?? [],
  );
  return groupScans(attached.concat(loose))
    .map(group => asOneTest(...group))
    .filter(({ assetId }) => assetId);
}

// Each of an organization's assets as {asset, group, tests}, with the tests that a phone counts for it.
export async function* historiesOf(db, orgId) {
  const open = await findOpenConnections(db, orgId);
  const reader = {
    db,
    orgId,
    sources: open.filter(({ connection }) => connection.status === 'accepted'),
    mergedLinks: await findMergedLinks(db, orgId),
    linkers: await db
      .select({ id: assets.id, linkedAssetIds: assets.linkedAssetIds })
      .from(assets)
      .where(
        and(
          isLiveIn(assets, orgId),
          sql`cardinality(${assets.linkedAssetIds}) > 0`,
        ),
      ),
  };
  const looseFittings = await findLooseFittings(db, orgId);

  for await (const page of assetPages(db, orgId)) {
    const groupIds = [...new Set(page.flatMap(({ groupId }) => groupId ?? []))];
    const itsGroups = await recordRows.groups.lookUp(
      db,
      groups.id,
      groupIds,
      isLiveIn(groups, orgId),
    );
    const joined = listsBy(
      await findJoined(reader, page),
      ({ ourId }) => ourId,
    );
    const entries = page.map(asset => ({
      asset,
      joined: joined.get(asset.id) ?? [],
    }));
    for (const batch of await inBatches(db, entries)) {
      const scans = await readScans(reader, batch);
      yield* batch.map(entry => ({
        asset: entry.asset,
        group: itsGroups.find(({ id }) => id === entry.asset.groupId),
        tests: testsOf(entry, scans, looseFittings),
      }));
    }
  }
}
