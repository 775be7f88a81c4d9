import { noonOn } from '../../../rules/support/dates.js';
import { periodAround, timesOf } from '../../../rules/overview/periods.js';
import { workSummaryOf } from '../../../rules/standing/workSummary.js';
import { assetKeyOf, isTombstone } from '../../sync/cache/testLines.js';
import {
  homeOf,
  homeOfKey,
  isOurs,
  oursIn,
  ownRows,
  partsOf,
} from './assetIndex.js';
import { savedDays } from './newestTests.js';
import { EMPTY_TABLE, lookUp, NONE, withChanges } from './table.js';
import { passingScanOf, testsOfAsset } from './testReader.js';

// `table` has each of our assets' work summary, except for the ids in `missing`.
export const NO_SUMMARIES = { table: EMPTY_TABLE, missing: NONE };

// How many tests are summed up in one go. An asset itself costs as much as a few.
const TESTS_AT_ONCE = 2000;
const TESTS_PER_ASSET = 4;

// Stored summaries are a table's buckets. One that lacks an asset is of no use.
export function openSummaries(assets, stored) {
  const isWhole = assets.every(
    (bucket, number) => oursIn(bucket).length === stored?.[number]?.size,
  );
  return isWhole
    ? { table: stored, missing: NONE }
    : { table: EMPTY_TABLE, missing: ownRows(assets).map(({ id }) => id) };
}

// Undefined while it is missing.
export const summaryOf = ({ summaries }, { id }) => lookUp(summaries.table, id);

// A reducer has no clock, so the newest test says which month it is.
function monthStartOf({ tests }) {
  const [day] = savedDays(tests)[0] ?? [];
  return day && timesOf(periodAround(noonOn(day), 'month')).from;
}

// Works out as many of the missing summaries as can be done without holding up the screen.
export function sumUpSome(index, { table, missing }) {
  const monthStart = monthStartOf(index);
  const changes = new Map();
  for (let work = 0; changes.size < missing.length && work < TESTS_AT_ONCE;) {
    const asset = lookUp(index.assets, missing[changes.size]);
    const tests = testsOfAsset(index, asset, passingScanOf);
    work += tests.length + TESTS_PER_ASSET;
    changes.set(asset.id, workSummaryOf(asset, tests, monthStart));
  }
  return {
    table: withChanges(table, changes),
    missing: missing.slice(changes.size),
  };
}

// The ids of the assets whose standing a change may have touched, by what they were and what they are.
export function touchedIds(before, after, assetIds, { removed, added }) {
  const ids = new Set(assetIds);
  const tables = [before.assets, after.assets];
  const rows = tables.flatMap(assets =>
    assetIds.flatMap(id =>
      partsOf(assets, id).concat(lookUp(assets, id) ?? []),
    ),
  );
  for (const assets of tables) {
    rows.forEach(row => ids.add(homeOf(assets, row.id, row.sharedBy)?.id));
  }
  removed
    .concat(added)
    .filter(line => !isTombstone(line))
    .forEach(line => ids.add(homeOfKey(after.assets, assetKeyOf(line))?.id));
  ids.delete(undefined);
  return [...ids];
}

export function withoutSummaries({ table, missing }, ids, before, after) {
  const isOursIn =
    ({ assets }) =>
    id =>
      isOurs(lookUp(assets, id));
  const [wasOurs, isStillOurs] = [before, after].map(isOursIn);
  const wasMissing = id => wasOurs(id) && !lookUp(table, id);
  const known = ids.filter(id => lookUp(table, id));
  const hasLeft = id => wasMissing(id) && !isStillOurs(id);
  return {
    table: withChanges(table, new Map(known.map(id => [id, undefined]))),
    missing: (ids.some(hasLeft) ? missing.filter(isStillOurs) : missing).concat(
      ids.filter(id => !wasMissing(id) && isStillOurs(id)),
    ),
  };
}
