import { isLive } from '../sync/rows.js';
import { selectAssetById } from './assets.js';
import { createListSelector } from './listSelector.js';
import { testsOf } from './records/fleetIndex.js';
import { newestTests, rowOf, testsTestedAt } from './records/testIndex.js';
import { searchTests } from './records/testSearch.js';

const NONE = [];

const selectIndex = state => state.records.tests;

// A test that was merged into another is found as that one.
export function selectTestById(state, id) {
  const index = selectIndex(state);
  const row = id ? rowOf(index, id) : undefined;
  const test = row?.mergedInto ? rowOf(index, row.mergedInto) : row;
  return isLive(test) ? test : undefined;
}

export function selectTestsOfAsset(state, assetId) {
  const asset = selectAssetById(state, assetId);
  return asset ? testsOf(state.records.fleet, asset) : NONE;
}

export const selectRecentTests = createListSelector(
  [
    state => state.records,
    (state, { query }) => query?.trim() ?? '',
    (state, { sharedBy }) => sharedBy,
    (state, { limit }) => limit,
  ],
  (records, query, sharedBy, limit) => {
    const passes = test => !sharedBy || test.sharedBy === sharedBy;
    return query
      ? searchTests(records, { query, passes, limit })
      : newestTests(records.tests, passes, limit);
  },
);

export const selectTestsWithSameStamp = createListSelector(
  [
    selectIndex,
    (state, reading) => reading.testedAt,
    (state, reading) => reading.testerSerial,
  ],
  (index, testedAt, testerSerial) =>
    testsTestedAt(index, testedAt).filter(
      test => test.testerSerial === testerSerial && !test.sharedBy,
    ),
);

export const selectOwnTests = createListSelector([selectIndex], index =>
  newestTests(index, test => !test.sharedBy),
);
