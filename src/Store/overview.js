import { createSelector } from '@reduxjs/toolkit';
import { overviewOf, reviewAsset } from '../../rules/overview/figures.js';
import { mapInSlices } from '../../rules/support/slices.js';
import { toStamp } from '../../rules/sync/stamps.js';
import { storedSummaryAt } from '../../rules/standing/workSummary.js';
import { savedAtOf, sharedByOf } from '../sync/cache/testLines.js';
import { intervalOf } from './fleet.js';
import { assetsInGroup } from './records/assetIndex.js';
import { summaryOf } from './records/summaries.js';
import { NONE } from './records/table.js';
import {
  linesWithNoAsset,
  passingScanOf,
  standsForTest,
  testOf,
  testsOfAsset,
} from './records/testReader.js';
import { selectOrganization } from './account/session.js';

// The part of the state that work over the whole fleet reads. It keeps its reference while the rest changes.
export const selectFleetState = createSelector(
  [state => state.records, selectOrganization],
  (records, organization) => ({ records, session: { organization } }),
);

// Our tests of no asset that were saved from this time on. They belong to no group.
export function selectLooseTests({ records: { index } }, groupId, from) {
  const savedFrom = toStamp(from);
  return (groupId ? NONE : linesWithNoAsset(index))
    .filter(line => savedAtOf(line) >= savedFrom && !sharedByOf(line))
    .filter(line => standsForTest(index, line))
    .flatMap(line => testOf(index, line, passingScanOf) ?? []);
}

// Where an asset's stored summary knows the span's end, only the span's tests are unpacked,
// unless a replaced battery's age needs the older ones.
function reviewerOf({ records, session }, span) {
  const { index } = records;
  const savedFrom = toStamp(span.from);
  const read = (asset, from) => testsOfAsset(index, asset, passingScanOf, from);

  return asset => {
    const intervalDays = intervalOf(asset, index.groups, session.organization);
    const stored = summaryOf(records, asset);
    const summary = storedSummaryAt(asset, stored, span.to);
    if (!summary) {
      return reviewAsset({ asset, intervalDays, tests: read(asset) }, span);
    }
    const recent = stored.lastSaved < span.from ? NONE : read(asset, savedFrom);
    const tests = recent.some(test => test.newBattery) ? read(asset) : recent;
    return reviewAsset({ asset, intervalDays, tests }, span, summary);
  };
}

// The records behind a figure, and the way back from them, need the same answer again.
const lastOverviews = new WeakMap();

// Resolves to overviewOf for one group, or with null for everything. `slices` is for mapInSlices.
export async function loadOverview(fleetState, { groupId, span }, slices) {
  const key = JSON.stringify([groupId, span]);
  const last = lastOverviews.get(fleetState);
  if (last?.key === key) {
    return last.overview;
  }
  const reviews = await mapInSlices(
    assetsInGroup(fleetState.records.index.assets, groupId),
    reviewerOf(fleetState, span),
    slices,
  );
  const loose = selectLooseTests(fleetState, groupId, span.from);
  const overview = overviewOf(reviews, loose, span);
  lastOverviews.set(fleetState, { key, overview });
  return overview;
}
