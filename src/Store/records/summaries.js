import { workSummaryOf } from '../../../rules/workSummary.js';
import { assetKeyOf, isTombstone } from '../../sync/testLines.js';
import { homeOf, homeOfKey, isOurs, partsOf } from './assetIndex.js';
import { EMPTY_TABLE, lookUp, NONE, withChanges } from './table.js';
import { linesOfAsset, passingScanOf, testsOfAsset } from './testReader.js';

// `table` has each of our assets' work summary, except for the ids in `missing`.
export const NO_SUMMARIES = { table: EMPTY_TABLE, missing: NONE };

// How many tests are summed up in one go. An asset itself costs as much as a few.
const TESTS_AT_ONCE = 3000;
const TESTS_PER_ASSET = 4;

const workOut = (index, asset) =>
  workSummaryOf(asset, testsOfAsset(index, asset, passingScanOf));

export const summaryOf = ({ index, summaries }, asset) =>
  lookUp(summaries.table, asset.id) ?? workOut(index, asset);

// Works out as many of the missing summaries as can be done without holding up the screen.
export function sumUpSome(index, { table, missing }) {
  const changes = new Map();
  for (let work = 0; changes.size < missing.length && work < TESTS_AT_ONCE;) {
    const asset = lookUp(index.assets, missing[changes.size]);
    work += linesOfAsset(index, asset).length + TESTS_PER_ASSET;
    changes.set(asset.id, workOut(index, asset));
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

export function withoutSummaries(index, { table, missing }, ids) {
  const known = ids.filter(id => lookUp(table, id));
  const next = new Set(missing);
  ids.forEach(id =>
    isOurs(lookUp(index.assets, id)) ? next.add(id) : next.delete(id),
  );
  return {
    table: withChanges(table, new Map(known.map(id => [id, undefined]))),
    missing: [...next],
  };
}
