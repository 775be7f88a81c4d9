import { createSelector } from '@reduxjs/toolkit';
import { mapInSlices } from '../../rules/support/slices.js';
import { assetKeyOf, sharedByOf } from '../sync/cache/testLines.js';
import { selectAssets } from './assets.js';
import { selectIntervalDays } from './fleet.js';
import { homeOfKey, isOurs, ownRows } from './records/assetIndex.js';
import {
  newestFirst,
  newestLinesFirst,
  savedDays,
} from './records/newestTests.js';
import { summaryOf } from './records/summaries.js';
import {
  linesOfAsset,
  linesWithNoAsset,
  passingScanOf,
  standsForTest,
  testOf,
  testsOfAsset,
} from './records/testReader.js';

// Work over every record, in slices. The walks take mapInSlices' `onProgress` and `signal`.
// Tests are unpacked for `work` and then let go: keep what you need of them, not the tests.

const BATCH = 50;

// withWholeHistory keeps screens from asking too early. A file made from part of a history would look whole.
function wholeIndexOf({ records }) {
  if (records.unread) {
    throw new Error('The older tests have not been read yet');
  }
  return records.index;
}

// Resolves to work({asset, tests, intervalDays}) for each of our assets, or one group's, by name.
// A list of `assets` takes their place.
export const mapAssets = (state, work, { groupId, assets, ...options } = {}) =>
  mapInSlices(
    assets ?? selectAssets(state, groupId),
    asset =>
      work({
        asset,
        tests: testsOfAsset(wholeIndexOf(state), asset, passingScanOf),
        intervalDays: selectIntervalDays(state, asset.id),
      }),
    options,
  );

// Those of the assets that may have a test from this time (in ms) or later.
export const testedSince = ({ records }, assets, time) =>
  assets.filter(asset => !(summaryOf(records, asset)?.lastSaved < time));

const isOfFleet = ({ assets }, line) =>
  !sharedByOf(line) || isOurs(homeOfKey(assets, assetKeyOf(line)));

const testsOfDay = (index, lines) =>
  lines
    .filter(line => isOfFleet(index, line) && standsForTest(index, line))
    .flatMap(line => testOf(index, line, passingScanOf) ?? [])
    .sort(newestFirst);

function daysFrom(index, savedFrom = 0) {
  const firstDay = new Date(savedFrom).toISOString().slice(0, 10);
  return savedDays(index.tests).filter(([day]) => day >= firstDay);
}

// Resolves to work(tests) for each batch of one day's tests, newest saved first.
// They are our own tests, and connections' tests of our assets.
// No test happened after it was saved, so `savedFrom` (a time in ms) passes over the days before a period.
export function mapTestBatches(state, work, { savedFrom, ...options } = {}) {
  const index = wholeIndexOf(state);
  const batches = daysFrom(index, savedFrom).flatMap(([, lines]) =>
    Array.from({ length: Math.ceil(lines.length / BATCH) }, (_, number) => ({
      lines,
      start: number * BATCH,
    })),
  );
  const testsOf = ({ lines, start }) =>
    testsOfDay(index, newestLinesFirst(lines).slice(start, start + BATCH));
  return mapInSlices(batches, batch => work(testsOf(batch)), options);
}

// How many tests mapTestBatches goes through.
export const selectTestCount = createSelector(
  [state => state.records],
  records => {
    const { index } = records;
    const withNoAsset = linesWithNoAsset(index).filter(
      line => !sharedByOf(line) && standsForTest(index, line),
    );
    return ownRows(index.assets).reduce(
      (count, asset) =>
        count +
        (summaryOf(records, asset)?.testCount ??
          linesOfAsset(index, asset).length),
      withNoAsset.length,
    );
  },
);
