import { isLive } from '../../sync/rows.js';
import { compareText, updateSorted } from './sortedList.js';
import { editTable, EMPTY_TABLE, lookUp } from './table.js';

const NONE = [];

// `byId` keeps tombstones too. `byMonth` has each month's tests in the order in which they were saved.
export const NO_TESTS = {
  byId: EMPTY_TABLE,
  byAsset: EMPTY_TABLE,
  byMonth: {},
};

const inSavedOrder = (first, second) =>
  compareText(first.createdAt, second.createdAt) ||
  compareText(first.id, second.id);

// Another organization's test never counts toward one of our assets, whatever id it names.
const assetKey = (assetId, sharedBy) =>
  sharedBy ? `${sharedBy}/${assetId}` : assetId;

export function testsOf(index, asset) {
  return lookUp(index.byAsset, assetKey(asset.id, asset.sharedBy)) ?? NONE;
}

function groupChanges(removed, added, keyOf) {
  const groups = new Map();
  const into = side => test => {
    const key = keyOf(test);
    if (!key) {
      return;
    }
    let group = groups.get(key);
    if (!group) {
      group = { removed: [], added: [] };
      groups.set(key, group);
    }
    group[side].push(test);
  };
  removed.forEach(into('removed'));
  added.forEach(into('added'));
  return groups;
}

// Returns the new index, and the ids of the assets whose tests changed.
export function indexTests(index, rows) {
  if (rows.length === 0) {
    return { tests: index, assetIds: NONE };
  }
  const removed =
    index === NO_TESTS
      ? NONE
      : rows.map(({ id }) => lookUp(index.byId, id)).filter(isLive);
  const added = rows.filter(isLive);

  const byId = editTable(index.byId);
  rows.forEach(row => byId.set(row.id, row));

  const byAsset = editTable(index.byAsset);
  const ofAssets = groupChanges(
    removed,
    added,
    test => test.assetId && assetKey(test.assetId, test.sharedBy),
  );
  ofAssets.forEach((group, key) => {
    const gone = new Set(group.removed);
    const kept = (lookUp(index.byAsset, key) ?? NONE).filter(
      test => !gone.has(test),
    );
    byAsset.set(key, kept.concat(group.added));
  });

  const byMonth = { ...index.byMonth };
  groupChanges(removed, added, test => test.createdAt.slice(0, 7)).forEach(
    (group, month) => {
      byMonth[month] = updateSorted(
        byMonth[month] ?? NONE,
        group.removed,
        group.added,
        inSavedOrder,
      );
    },
  );

  return {
    tests: { byId: byId.done(), byAsset: byAsset.done(), byMonth },
    assetIds: [...ofAssets.keys()],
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
