import { setMemberValue } from '../preferences.js';
import {
  newRound,
  ROUNDS_KEY,
  selectIsStale,
  selectLatestOf,
  selectOtherRounds,
  selectRound,
  selectRoundToResume,
  selectUntestedFitting,
} from './rounds.js';

// Puts `round` in the place of the asset's, and drops finished ones that nothing can follow up any more.
const storeRound =
  (assetId, round) =>
  (dispatch, getState, { clock }) => {
    const others = selectOtherRounds(getState(), assetId).filter(
      each => !(each.finished && selectIsStale(getState(), each, clock.now())),
    );
    return dispatch(
      setMemberValue(ROUNDS_KEY, round ? [round, ...others] : others),
    );
  };

export const changeRound =
  (round, changes) =>
  (dispatch, getState, { clock }) =>
    dispatch(
      storeRound(round.assetId, {
        ...selectLatestOf(getState(), round),
        ...changes,
        workedAt: clock.now(),
      }),
    );

export const addRoundStep = (round, step) => (dispatch, getState) =>
  dispatch(
    changeRound(round, {
      steps: [...selectLatestOf(getState(), round).steps, step],
    }),
  );

export const startRound =
  (assetId, plan) =>
  (dispatch, getState, { clock }) =>
    dispatch(changeRound(newRound(getState(), assetId, clock.now()), plan));

export const resumeRound = round => changeRound(round, {});

export const dropRound = assetId => storeRound(assetId, null);

// New batteries that it skipped are remembered, so that they are still new when tested from its summary.
export const finishRound = round => (dispatch, getState) =>
  dispatch(
    selectUntestedFitting(getState(), round)
      ? changeRound(round, { finished: true })
      : dropRound(round.assetId),
  );

// Tests some batteries from a summary: within the round if that is unfinished, else without reopening it.
export const followUp =
  (assetId, positions) =>
  (dispatch, getState, { clock }) => {
    const state = getState();
    const unfinished = selectRoundToResume(state, assetId, clock.now());
    const goTo = positions.find(
      position => unfinished?.positions?.includes(position) ?? unfinished,
    );
    if (goTo) {
      return dispatch(addRoundStep(unfinished, { goTo }));
    }
    const last = selectRound(state, assetId);
    const fitting =
      last?.finished && !selectIsStale(state, last, clock.now())
        ? selectUntestedFitting(state, last)
        : null;
    return dispatch(
      startRound(assetId, { positions, fitting, finished: true }),
    );
  };
