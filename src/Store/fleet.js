import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { WORK_LISTS } from '../../rules/standing/findings.js';
import {
  intervalDaysOf,
  standingAtVisit,
  standingOf,
} from '../../rules/standing.js';
import { dueTimeOf, onDueAfter } from '../../rules/standing/workSummary.js';
import { selectAssetById } from './assets.js';
import { createListSelector } from './listSelector.js';
import { oursIn, ownRows } from './records/assetIndex.js';
import { inOrder, merged, namedIn } from './records/byName.js';
import { lookUp, NONE } from './records/table.js';
import { matchingAssetIds } from './records/testSearch.js';
import { selectOrganization } from './account/session.js';
import { selectTestById, selectTestsOfAsset } from './tests.js';

const selectRecords = state => state.records;

// Archived assets too.
export const selectAssetCount = state =>
  ownRows(state.records.index.assets).length;

// A connection's asset is never due.
export const intervalOf = (asset, groups, organization) =>
  asset?.sharedBy
    ? 0
    : intervalDaysOf(
        asset,
        asset?.groupId && lookUp(groups, asset.groupId),
        organization,
      );

// 0 means never. With no asset, it is the organization's.
export const selectIntervalDays = (state, assetId) =>
  intervalOf(
    selectAssetById(state, assetId),
    state.records.index.groups,
    selectOrganization(state),
  );

const standingOnce = weakMapMemoize((asset, tests, intervalDays, now) =>
  standingOf({ asset, tests, intervalDays, now }),
);
const visitStandingOnce = weakMapMemoize((asset, tests, intervalDays, testId) =>
  standingAtVisit({ asset, tests, intervalDays }, testId),
);

function fromHistory(state, assetId, work, argument) {
  const asset = selectAssetById(state, assetId);
  return asset && !state.records.unread
    ? work(
        asset,
        selectTestsOfAsset(state, assetId),
        selectIntervalDays(state, assetId),
        argument,
      )
    : null;
}

// These two unpack the asset's whole history: ask for the rows on screen, never for a whole list.
// They give null where there is no such asset, and while older tests are being read.
export const selectStanding = (state, assetId, now) =>
  fromHistory(state, assetId, standingOnce, now);

export function selectVisitStanding(state, testId) {
  const test = selectTestById(state, testId);
  return fromHistory(state, test?.assetId, visitStandingOnce, test?.id);
}

// A save changes one bucket of each table, so only that one is counted again.
const dueTimesIn = weakMapMemoize((bucket, summaries, groups, organization) =>
  oursIn(bucket).map(asset => {
    const summary = summaries.get(asset.id);
    const days = intervalOf(asset, groups, organization);
    return {
      groupId: asset.groupId,
      summary,
      dueAfter: onDueAfter(summary, days),
    };
  }),
);

const countWork = weakMapMemoize((entries, groupId, now) => {
  const counts = { replace: 0, retest: 0, check: 0, due: 0 };
  entries.forEach(entry => {
    if (!groupId || entry.groupId === groupId) {
      const { replace, retest, check } = entry.summary;
      counts.replace += replace === undefined ? 0 : 1;
      counts.retest += retest === undefined ? 0 : 1;
      counts.check += check === undefined ? 0 : 1;
      counts.due += entry.dueAfter < now ? 1 : 0;
    }
  });
  return counts;
});

// {replace, retest, check, due}: how many assets each work list has. Null while assets are being summed up.
export const selectWorkCounts = createSelector(
  [
    selectRecords,
    selectOrganization,
    (state, { groupId }) => groupId ?? null,
    (state, { now }) => now,
  ],
  ({ index: { assets, groups }, summaries }, organization, groupId, now) => {
    if (summaries.missing.length > 0) {
      return null;
    }
    const counts = summaries.table.map((bucket, number) =>
      countWork(
        dueTimesIn(assets[number], bucket, groups, organization),
        groupId,
        now,
      ),
    );
    return Object.fromEntries(
      WORK_LISTS.map(list => [
        list,
        counts.reduce((sum, each) => sum + each[list], 0),
      ]),
    );
  },
  {
    memoize: lruMemoize,
    memoizeOptions: { maxSize: 4, resultEqualityCheck: shallowEqual },
    argsMemoize: lruMemoize,
  },
);

// One bucket's entries for a work list, in its order. Each is on the list at any time after its `from`.
const rankedIn = weakMapMemoize(
  (named, summaries, groups, organization, list) =>
    named
      .map(({ row, key }) => {
        const summary = summaries.get(row.id);
        if (list !== 'due') {
          return { row, rank: summary[list], key, from: -Infinity };
        }
        const days = intervalOf(row, groups, organization);
        const rank = dueTimeOf(summary, days);
        return { row, rank, key, from: onDueAfter(summary, days) };
      })
      .filter(({ rank }) => rank !== undefined)
      .sort(inOrder),
);

// The assets on one list, worst first. Equals go by name. Empty while assets are being summed up.
export const selectWorkList = createListSelector(
  [
    selectRecords,
    selectOrganization,
    (state, { groupId }) => groupId ?? null,
    (state, { query }) => query?.trim() ?? '',
    (state, { list }) => list,
    (state, { now }) => now,
  ],
  ({ index, summaries }, organization, groupId, query, list, now) => {
    if (summaries.missing.length > 0) {
      return NONE;
    }
    const { assets, groups } = index;
    const matching = query ? matchingAssetIds(index, query) : null;
    const lists = summaries.table.map((bucket, number) => {
      const named = namedIn(assets[number], groupId);
      return rankedIn(named, bucket, groups, organization, list);
    });
    return merged(lists)
      .filter(
        ({ row, from }) => from < now && (!matching || matching.has(row.id)),
      )
      .map(({ row }) => row);
  },
);
