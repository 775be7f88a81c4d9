import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { WORK_LISTS } from '../../rules/findings.js';
import { assetStanding } from '../../rules/history.js';
import { memoizeIn } from '../../rules/memoize.js';
import {
  intervalDaysOf,
  standingAtVisit,
  standingOf,
} from '../../rules/standing.js';
import { dueRankOf } from '../../rules/workSummary.js';
import { selectAssetById, selectAssetList } from './assets.js';
import { createListSelector } from './listSelector.js';
import { oursIn, ownRows, survivorOf } from './records/assetIndex.js';
import { summaryOf } from './records/summaries.js';
import { selectTestById, selectTestsOfAsset } from './tests.js';

const selectRecords = state => state.records;
const selectOrganization = state => state.session.organization;

// Archived assets too.
export const selectAssetCount = state =>
  ownRows(state.records.index.assets).length;

// When a connection's asset is next tested is the connection's business.
const intervalOf = (asset, groups, organization) =>
  asset?.sharedBy
    ? 0
    : intervalDaysOf(asset, survivorOf(groups, asset?.groupId), organization);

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

// An asset's place on a work list, lowest first, or undefined when it is not on it.
const rankOn = (list, asset, summary, { groups, organization, now }) =>
  list === 'due'
    ? dueRankOf(summary, intervalOf(asset, groups, organization), now)
    : summary[list];

// A save changes one bucket of each table, so only that one is counted again.
const countBucket = weakMapMemoize(
  (bucket, summaries, groups, organization, groupId, now) => {
    const setting = { groups, organization, now };
    const counts = WORK_LISTS.map(() => 0);
    for (const asset of oursIn(bucket)) {
      if (!groupId || asset.groupId === groupId) {
        const summary = summaries.get(asset.id);
        for (let at = 0; at < counts.length; at += 1) {
          const rank = rankOn(WORK_LISTS[at], asset, summary, setting);
          counts[at] += rank === undefined ? 0 : 1;
        }
      }
    }
    return counts;
  },
);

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
      countBucket(assets[number], bucket, groups, organization, groupId, now),
    );
    return Object.fromEntries(
      WORK_LISTS.map((list, at) => [
        list,
        counts.reduce((sum, each) => sum + each[at], 0),
      ]),
    );
  },
  {
    memoize: lruMemoize,
    memoizeOptions: { maxSize: 4, resultEqualityCheck: shallowEqual },
    argsMemoize: lruMemoize,
  },
);

// The assets on one list, worst first. Equals go by name. Empty while assets are being summed up.
export const selectWorkList = createListSelector(
  [
    selectRecords,
    selectOrganization,
    (state, { groupId, query }) => selectAssetList(state, { groupId, query }),
    (state, { list }) => list,
    (state, { now }) => now,
  ],
  (records, organization, assets, list, now) => {
    const setting = { groups: records.index.groups, organization, now };
    return (records.summaries.missing.length > 0 ? [] : assets)
      .map((asset, place) => ({
        asset,
        place,
        rank: rankOn(list, asset, summaryOf(records, asset), setting),
      }))
      .filter(({ rank }) => rank !== undefined)
      .sort(
        (first, second) =>
          first.rank - second.rank || first.place - second.place,
      )
      .map(({ asset }) => asset);
  },
);

export const selectAssetStandings = createSelector(
  [selectRecords],
  records => ({
    size: selectAssetCount({ records }),
    get: memoizeIn(new Map(), id => {
      const asset = selectAssetById({ records }, id);
      return asset && !asset.sharedBy
        ? assetStanding(asset, selectTestsOfAsset({ records }, id))
        : undefined;
    }),
  }),
);
