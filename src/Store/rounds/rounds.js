import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { v4 as newId } from 'uuid';
import {
  positionOf,
  VISIT_GAP_MS,
  visitsOf,
} from '../../../rules/standing/history.js';
import { isSample } from '../../../rules/samples.js';
import { selectAssetById } from '../assets.js';
import { selectMemberValue } from '../preferences.js';
import { NONE } from '../records/table.js';
import { roundProgress } from './roundProgress.js';
import { selectTestById, selectTestsOfAsset } from '../tests.js';

// Stored for each member, the round last worked on first: [{id, assetId, steps, workedAt, ...plan}].
// Rounds stored by 1.0.0 have only `assetId` and `steps`. A plan can hold:
//   positions  the batteries to test, if not all
//   jobNumber  given to each test
//   fitting    {warrantyMonths, batteryCode, serials}, where `serials` has an entry for each new battery's position
//   finished   it is over, or only adds to one that is, so it is never offered for resuming
export const ROUNDS_KEY = 'rounds';

const selectRounds = state => selectMemberValue(state, ROUNDS_KEY) ?? NONE;

// A merged asset is found as the one that remains, and so is its round.
const isOfAsset = (state, assetId) => round =>
  selectAssetById(state, round.assetId)?.id ===
  selectAssetById(state, assetId)?.id;

export const selectRound = (state, assetId) =>
  selectRounds(state).find(isOfAsset(state, assetId));

export const selectOtherRounds = (state, assetId) =>
  selectRounds(state).filter(round => !isOfAsset(state, assetId)(round));

// A round is stored at its first step, so that only opening the camera disturbs no other.
export function selectLatestOf(state, round) {
  const stored = selectRound(state, round.assetId);
  return stored && stored.id === round.id ? stored : round;
}

export const selectRoundProgress = createSelector(
  [state => state.records, (state, round) => round],
  (records, round) => {
    const asset = selectAssetById({ records }, round.assetId);
    return roundProgress(round, asset?.batteryCount ?? 0, testId => {
      const test = selectTestById({ records }, testId);
      return isOfAsset({ records }, test?.assetId)(round) && test;
    });
  },
  { memoize: lruMemoize, memoizeOptions: { maxSize: 8 } },
);

// The round's fitting, less the batteries that it has marked as new: a retest is not yet another battery.
// Null once there are none left.
export function selectUntestedFitting(state, round) {
  const marked = selectRoundProgress(state, round)
    .scans.filter(test => test.newBattery && !isSample(test))
    .map(positionOf);
  const left = Object.entries(round.fitting?.serials ?? {}).filter(
    ([position]) => !marked.includes(Number(position)),
  );
  return left.length > 0
    ? { ...round.fitting, serials: Object.fromEntries(left) }
    : null;
}

export const selectWorkedAt = (state, round) =>
  round.workedAt ??
  Date.parse(selectRoundProgress(state, round).scans.at(-1)?.createdAt);

// After this long, the next scan belongs to another visit.
export const selectIsStale = (state, round, now) =>
  Math.abs(now - selectWorkedAt(state, round)) > VISIT_GAP_MS;

// Whether leaving it unfinished leaves work behind: tests, or serials that were entered for them.
const holdsWork = (state, round) =>
  !round.finished &&
  Boolean(selectAssetById(state, round.assetId)) &&
  (selectRoundProgress(state, round).testedCount > 0 ||
    Object.values(round.fitting?.serials ?? {}).some(Boolean));

// The asset's, or without `assetId` the one last worked on.
export const selectUnfinishedRound = (state, assetId) =>
  selectRounds(state).find(
    round =>
      (!assetId || isOfAsset(state, assetId)(round)) && holdsWork(state, round),
  );

// The round that testing this asset carries on with, if any.
export function selectRoundToResume(state, assetId, now) {
  const round = selectUnfinishedRound(state, assetId);
  return round && !selectIsStale(state, round, now) ? round : undefined;
}

// It starts with the job number of a visit that is still going on.
export function newRound(state, assetId, now) {
  const visit = visitsOf(selectTestsOfAsset(state, assetId)).at(-1);
  const tests =
    visit && Math.abs(now - visit.endTime) <= VISIT_GAP_MS ? visit.tests : [];
  const jobNumber = tests.findLast(test => test.jobNumber)?.jobNumber ?? null;
  return { id: newId(), assetId, steps: NONE, workedAt: now, jobNumber };
}
