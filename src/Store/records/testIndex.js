import { isLive } from '../../sync/rows.js';
import {
  compareText,
  countLeading,
  replaceItems,
  updateSorted,
} from './sortedList.js';
import { editTable, EMPTY_TABLE, lookUp } from './table.js';

const NONE = [];

// `byId` keeps tombstones too. `byMonth` has each month's tests in the order in which they were saved.
export const NO_TESTS = {
  byId: EMPTY_TABLE,
  byAsset: EMPTY_TABLE,
  byMonth: {},
};

export function inSavedOrder(first, second) {
  if (first.createdAt > second.createdAt) {
    return 1;
  }
  return first.createdAt < second.createdAt
    ? -1
    : compareText(first.id, second.id);
}

// Another organization's test never counts toward one of our assets, whatever id it names.
const assetKey = (assetId, sharedBy) =>
  sharedBy ? `${sharedBy}/${assetId}` : assetId;

export function testsOf(index, asset) {
  return lookUp(index.byAsset, assetKey(asset.id, asset.sharedBy)) ?? NONE;
}

function groupByAsset(tests) {
  const groups = new Map();
  tests.forEach(test => {
    if (test.assetId) {
      const key = assetKey(test.assetId, test.sharedBy);
      const group = groups.get(key);
      if (group) {
        group.push(test);
      } else {
        groups.set(key, [test]);
      }
    }
  });
  return groups;
}

// Tests arrive nearly in order, so sorting and cutting is quicker than looking at each one's month.
function groupByMonth(tests) {
  const sorted = [...tests].sort(inSavedOrder);
  const groups = new Map();
  while (sorted.length > 0) {
    const month = sorted[sorted.length - 1].createdAt.slice(0, 7);
    groups.set(
      month,
      sorted.splice(countLeading(sorted, test => test.createdAt < month)),
    );
  }
  return groups;
}

function groupChanges(removed, added, group) {
  const [gone, come] = [group(removed), group(added)];
  return [...new Set([...gone.keys(), ...come.keys()])].map(key => ({
    key,
    removed: gone.get(key) ?? NONE,
    added: come.get(key) ?? NONE,
  }));
}

// Returns the new index, and the ids of the assets whose tests changed.
export function indexTests(index, rows) {
  if (rows.length === 0) {
    return { tests: index, assetIds: NONE };
  }
  const replaced =
    index === NO_TESTS
      ? NONE
      : rows.map(({ id }) => lookUp(index.byId, id)).filter(isLive);
  const live = rows.filter(isLive);

  const byId = editTable(index.byId);
  rows.forEach(row => byId.set(row.id, row));

  const byAsset = editTable(index.byAsset);
  const ofAssets = groupChanges(replaced, live, groupByAsset);
  for (const { key, removed, added } of ofAssets) {
    byAsset.set(
      key,
      replaceItems(lookUp(index.byAsset, key) ?? NONE, removed, added),
    );
  }

  const byMonth = { ...index.byMonth };
  for (const { key, removed, added } of groupChanges(
    replaced,
    live,
    groupByMonth,
  )) {
    byMonth[key] = byMonth[key]
      ? updateSorted(byMonth[key], removed, added, inSavedOrder)
      : added;
  }

  return {
    tests: { byId: byId.done(), byAsset: byAsset.done(), byMonth },
    assetIds: ofAssets.map(({ key }) => key),
  };
}

// The live tests that pass, newest saved first, stopping at the limit.
export function newestTests(index, passes, limit = Infinity) {
  const found = [];
  for (const month of Object.keys(index.byMonth).sort().reverse()) {
    const tests = index.byMonth[month];
    for (let at = tests.length - 1; at >= 0 && found.length < limit; at -= 1) {
      if (passes(tests[at])) {
        found.push(tests[at]);
      }
    }
  }
  return found;
}
