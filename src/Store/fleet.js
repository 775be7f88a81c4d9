import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { DEFAULT_TEST_INTERVAL_DAYS } from '../../rules/accounts/fields.js';
import {
  assetStanding,
  dueBefore,
  needsReplacing,
  needsRetest,
  workNeeded,
} from '../../rules/history.js';
import { memoizeIn } from '../../rules/memoize.js';
import { countLeading } from './records/sortedList.js';
import { createSortedView } from './records/sortedView.js';
import { lookUp } from './records/table.js';
import { countTestedSince, isOurs } from './records/workTally.js';

const selectEntries = state => state.records.fleet.entries;
const selectTally = state => state.records.fleet.tally;

export const selectAssetCount = state => selectTally(state).assets;

// Home needs only the tally, so an asset's standing is worked out when a screen asks for it.
const standingOf = memoizeIn(new WeakMap(), ({ asset, tests }) =>
  isOurs(asset) ? assetStanding(asset, tests) : undefined,
);

// Read like a Map from our assets' ids, which every save would have to build again.
export const selectAssetStandings = createSelector(
  [selectEntries, selectAssetCount],
  (entries, size) => ({
    size,
    get: id => {
      const entry = lookUp(entries, id);
      return entry && standingOf(entry);
    },
  }),
);

const selectIntervalDays = state =>
  state.session.organization?.testIntervalDays ?? DEFAULT_TEST_INTERVAL_DAYS;

function selectDueCount(state, nowMs) {
  const since = dueBefore(selectIntervalDays(state), nowMs);
  const tally = selectTally(state);
  return tally.assets - countTestedSince(tally, since);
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

// Selects the assets whose latest tests belong, lowest rank first.
function rankedAssets(belongs, rankOf) {
  const view = createSortedView({
    pick: entry =>
      standingOf(entry) && belongs(standingOf(entry).latest) && entry,
    recordOf: ({ asset }) => asset,
    rankOf: entry => rankOf(standingOf(entry)),
  });
  return state => view(selectEntries(state));
}

const healthOf = ({ weakest }) => weakest.sohPct;
const selectStalestFirst = rankedAssets(
  () => true,
  ({ stalestTime }) => stalestTime ?? -Infinity,
);

const selectDue = createSelector(
  [
    selectStalestFirst,
    (state, nowMs) =>
      countLeading(selectStalestFirst(state), ({ id }) => {
        const standing = selectAssetStandings(state).get(id);
        return workNeeded(standing, selectIntervalDays(state), nowMs).due;
      }),
  ],
  (assets, count) => assets.slice(0, count),
  LAST_CALL,
);

// Replace and Retest list the weakest first, and Due the longest untested.
export const selectWorkList = createSelector(
  [
    rankedAssets(needsReplacing, healthOf),
    rankedAssets(needsRetest, healthOf),
    selectDue,
  ],
  (replace, retest, due) => ({ replace, retest, due }),
  LAST_CALL,
);
