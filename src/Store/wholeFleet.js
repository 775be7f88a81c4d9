import { mapInSlices } from '../../rules/slices.js';
import { selectAssets } from './assets.js';
import { selectIntervalDays } from './fleet.js';
import { newestLinesFirst, savedDays } from './records/newestTests.js';
import { passingScanOf, testOf, testsOfAsset } from './records/testReader.js';

// Work over every record, in slices. Both walks take mapInSlices' `onProgress` and `signal`.
// Tests are unpacked for `work` and then let go: keep what you need of them, not the tests.

// Resolves to work({asset, tests, intervalDays}) for each of our assets, or one group's, by name.
export const mapAssets = (state, work, { groupId, ...options } = {}) =>
  mapInSlices(
    selectAssets(state, groupId),
    asset =>
      work({
        asset,
        tests: testsOfAsset(state.records.index, asset, passingScanOf),
        intervalDays: selectIntervalDays(state, asset.id),
      }),
    options,
  );

// A test of several scans is listed once, with the scan that stands for it.
const testsOfDay = (index, lines) =>
  newestLinesFirst([...lines]).flatMap(line => {
    const test = testOf(index, line, passingScanOf);
    return test && line.startsWith(test.id) ? test : [];
  });

// Resolves to work(tests) for each day on which tests were saved, newest first. Shared tests are included.
// No test happened after it was saved, so `savedFrom` (a time in ms) passes over the days before a period.
export function mapDays(state, work, { savedFrom = 0, ...options } = {}) {
  const { index } = state.records;
  const firstDay = new Date(savedFrom).toISOString().slice(0, 10);
  return mapInSlices(
    savedDays(index.tests).filter(([day]) => day >= firstDay),
    ([, lines]) => work(testsOfDay(index, lines)),
    options,
  );
}
