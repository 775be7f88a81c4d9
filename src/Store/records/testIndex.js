import { weakMapMemoize } from '@reduxjs/toolkit';
import { isLive } from '../../sync/rows.js';
import { compareText, countLeading, updateSorted } from './sortedList.js';
import { editTable, EMPTY_TABLE, lookUp } from './table.js';

const NONE = [];

// `findOpened` finds a test as it was when the records were opened, and `changed` has its later versions.
// `byMonth` has each month's live tests in the order in which they were saved.
export const NO_TESTS = {
  findOpened: () => undefined,
  changed: EMPTY_TABLE,
  byMonth: {},
};

// Finds tombstones too.
export const rowOf = (index, id) =>
  lookUp(index.changed, id) ?? index.findOpened(id);

export function inSavedOrder(first, second) {
  if (first.createdAt > second.createdAt) {
    return 1;
  }
  return first.createdAt < second.createdAt
    ? -1
    : compareText(first.id, second.id);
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

// This and `indexTests` return the new index, and the live tests that left it and joined it.
export function openTests(rows, findOpened) {
  const added = rows.filter(isLive);
  const byMonth = Object.fromEntries(groupByMonth(added));
  return { tests: { ...NO_TESTS, findOpened, byMonth }, removed: NONE, added };
}

export function indexTests(index, rows) {
  if (rows.length === 0) {
    return { tests: index, removed: NONE, added: NONE };
  }
  const removed = rows.map(({ id }) => rowOf(index, id)).filter(isLive);
  const added = rows.filter(isLive);

  const changed = editTable(index.changed);
  rows.forEach(row => changed.bucketFor(row.id).set(row.id, row));

  const byMonth = { ...index.byMonth };
  groupByMonth(removed).forEach((tests, month) => {
    byMonth[month] = updateSorted(byMonth[month], tests, NONE, inSavedOrder);
  });
  groupByMonth(added).forEach((tests, month) => {
    byMonth[month] = byMonth[month]
      ? updateSorted(byMonth[month], NONE, tests, inSavedOrder)
      : tests;
  });

  return {
    tests: { ...index, changed: changed.done(), byMonth },
    removed,
    added,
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

// A month's list is replaced when it changes, so each is gone through once.
export const distinctValues = weakMapMemoize(
  (tests, field) => new Set(tests.map(test => test[field])),
);

// Newest saved first. A tester's clock can be wrong, so any month may hold its time.
export const testsTestedAt = (index, testedAt) =>
  Object.values(index.byMonth)
    .filter(tests => distinctValues(tests, 'testedAt').has(testedAt))
    .flatMap(tests => tests.filter(test => test.testedAt === testedAt))
    .sort(inSavedOrder)
    .reverse();
