import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { DEFAULT_TEST_INTERVAL_DAYS } from '../../rules/accounts.js';
import { workNeeded } from '../../rules/history.js';
import { countLeading } from './records/sortedList.js';

const selectStalestFirst = state => state.records.fleet.stalestFirst;

export const selectAssetCount = state => selectStalestFirst(state).length;

export const selectAssetStandings = createSelector(
  [selectStalestFirst],
  entries =>
    new Map(entries.map(({ asset, standing }) => [asset.id, standing])),
);

function selectDueCount(state, nowMs) {
  const days =
    state.session.organization?.testIntervalDays ?? DEFAULT_TEST_INTERVAL_DAYS;
  return countLeading(
    selectStalestFirst(state),
    ({ standing }) => workNeeded(standing, days, nowMs).due,
  );
}

const assetsOf = entries => entries.map(({ asset }) => asset);
// The default would remember every value of `nowMs`.
const LAST_CALL = { argsMemoize: lruMemoize };

export const selectWorkCounts = createSelector(
  [
    state => state.records.fleet.replace.length,
    state => state.records.fleet.retest.length,
    selectDueCount,
  ],
  (replace, retest, due) => ({ replace, retest, due }),
  LAST_CALL,
);

// Replace and Retest list the weakest first, and Due the longest untested.
export const selectWorkList = createSelector(
  [
    createSelector([state => state.records.fleet.replace], assetsOf),
    createSelector([state => state.records.fleet.retest], assetsOf),
    createSelector(
      [selectStalestFirst, selectDueCount],
      (entries, count) => assetsOf(entries.slice(0, count)),
      LAST_CALL,
    ),
  ],
  (replace, retest, due) => ({ replace, retest, due }),
  LAST_CALL,
);
