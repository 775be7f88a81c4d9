import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { DEFAULT_TEST_INTERVAL_DAYS } from '../../rules/accounts.js';
import { dueBefore, needsReplacing, needsRetest } from '../../rules/history.js';
import { createSortedView } from './records/sortedView.js';
import { lookUp } from './records/table.js';
import { countTestedSince } from './records/workTally.js';

const selectEntries = state => state.records.fleet.entries;
const selectTally = state => state.records.fleet.tally;

export const selectAssetCount = state => selectTally(state).assets;

// Read like a Map from our assets' ids, which every save would have to build again.
export const selectAssetStandings = createSelector(
  [selectEntries, selectAssetCount],
  (entries, size) => ({
    size,
    get: id => lookUp(entries, id)?.standing ?? undefined,
  }),
);

function selectDueCount(state, nowMs) {
  const days =
    state.session.organization?.testIntervalDays ?? DEFAULT_TEST_INTERVAL_DAYS;
  const tally = selectTally(state);
  return tally.assets - countTestedSince(tally, dueBefore(days, nowMs));
}

// The default would remember every value of `nowMs`.
const LAST_CALL = { argsMemoize: lruMemoize };

export const selectWorkCounts = createSelector(
  [
    state => selectTally(state).replace,
    state => selectTally(state).retest,
    selectDueCount,
  ],
  (replace, retest, due) => ({ replace, retest, due }),
  LAST_CALL,
);

// Selects the assets whose standing belongs, lowest rank first.
function rankedAssets(belongs, rankOf) {
  const view = createSortedView({
    keeps: ({ standing }) => standing && belongs(standing),
    recordOf: ({ asset }) => asset,
    rankOf: ({ standing }) => rankOf(standing),
  });
  return state => view(selectEntries(state));
}

const healthOf = ({ weakest }) => weakest.sohPct;
const selectStalestFirst = rankedAssets(
  () => true,
  ({ stalestTime }) => stalestTime ?? -Infinity,
);

// Replace and Retest list the weakest first, and Due the longest untested.
export const selectWorkList = createSelector(
  [
    rankedAssets(needsReplacing, healthOf),
    rankedAssets(needsRetest, healthOf),
    createSelector(
      [selectStalestFirst, selectDueCount],
      (assets, count) => assets.slice(0, count),
      LAST_CALL,
    ),
  ],
  (replace, retest, due) => ({ replace, retest, due }),
  LAST_CALL,
);
