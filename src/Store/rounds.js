import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { v4 as newId } from 'uuid';
import { sameReading } from '../../rules/testerCode.js';
import { selectAssetById } from './assets.js';
import { selectMemberValue, setMemberValue } from './preferences.js';
import { roundProgress } from './roundProgress.js';
import { saveTest } from './testEdits.js';
import { selectTestById, selectTestsWithSameStamp } from './tests.js';

// Stored for each member: [{assetId, steps}], the round last worked on first.
const ROUNDS_KEY = 'rounds';
const NONE = [];

const selectRounds = state => selectMemberValue(state, ROUNDS_KEY) ?? NONE;

export const selectRoundSteps = (state, assetId) =>
  selectRounds(state).find(round => round.assetId === assetId)?.steps ?? NONE;

// Of the asset's open round, or of the `steps` of one that has ended.
export const selectRoundProgress = createSelector(
  [
    state => state.records,
    (state, assetId) => assetId,
    (state, assetId, steps) => steps ?? selectRoundSteps(state, assetId),
  ],
  (records, assetId, steps) =>
    roundProgress(
      selectAssetById({ records }, assetId)?.batteryCount ?? 0,
      steps,
      testId => {
        const test = selectTestById({ records }, testId);
        return test?.assetId === assetId && test;
      },
    ),
  { memoize: lruMemoize, memoizeOptions: { maxSize: 8 } },
);

export const selectHasOpenRound = (state, assetId) =>
  selectRoundSteps(state, assetId).length > 0 &&
  selectRoundProgress(state, assetId).testedCount > 0;

export const selectLastOpenRoundAssetId = state =>
  selectRounds(state).find(({ assetId }) => selectHasOpenRound(state, assetId))
    ?.assetId;

export const setRoundSteps = (assetId, steps) => (dispatch, getState) => {
  const others = selectRounds(getState()).filter(
    round => round.assetId !== assetId,
  );
  const rounds = steps.length ? [{ assetId, steps }, ...others] : others;
  return dispatch(setMemberValue(ROUNDS_KEY, rounds));
};

export const endRound = assetId => setRoundSteps(assetId, NONE);

export const addRoundStep = (assetId, step) => (dispatch, getState) =>
  dispatch(
    setRoundSteps(assetId, [...selectRoundSteps(getState(), assetId), step]),
  );

// The step is written before its test, so no restart can leave a saved test out of the round.
export const saveRoundScan =
  (assetId, rawCode) => async (dispatch, getState) => {
    const { position } = selectRoundProgress(getState(), assetId);
    if (position === null) {
      return null;
    }
    const id = newId();
    await dispatch(addRoundStep(assetId, { testId: id }));
    return dispatch(saveTest({ id, rawCode, assetId, position }));
  };

// The newest saved test with these very readings, and whether the asset's open round saved it.
export function selectRepeatOf(state, assetId, reading) {
  const isSame = test => sameReading(test, reading);
  const inRound = selectRoundProgress(state, assetId).scans.findLast(isSame);
  const test = inRound ?? selectTestsWithSameStamp(state, reading).find(isSame);
  return test && { test, inRound: Boolean(inRound) };
}
