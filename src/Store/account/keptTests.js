// Tests that were read before signing in, and wait on this phone for an organization.
// Each is {id, rawCode, datedBy, readMs, keptMs}, with both times by the phone's own clock.
import { createAction, createReducer } from '@reduxjs/toolkit';
import { readTesterCode, sameReading } from '../../../rules/testerCode.js';
import { KEPT_TESTS_KEY } from '../../sync/storage/keys.js';
import { isText, readSoundFields } from '../../sync/storage/soundFields.js';

const keptTestsChanged = createAction('keptTests/changed');

export const keptTestsReducer = createReducer([], builder =>
  builder.addCase(keptTestsChanged, (state, { payload }) => payload),
);

export const selectKeptTests = state => state.keptTests;

export const readingOf = ({ rawCode }) => readTesterCode(rawCode).reading;

const isSound = kept =>
  isText(kept?.rawCode) &&
  readTesterCode(kept.rawCode).ok &&
  Number.isFinite(kept.readMs);

export const restoreKeptTests = () => async (dispatch, getState, services) => {
  const { tests = [] } = await readSoundFields(services, KEPT_TESTS_KEY, {
    tests: Array.isArray,
  });
  dispatch(keptTestsChanged(tests.filter(isSound)));
};

const changeKeptTests =
  change =>
  (dispatch, getState, { disk, inTurn }) =>
    inTurn(async () => {
      const tests = change(selectKeptTests(getState()));
      await (tests.length > 0
        ? disk.write([[KEPT_TESTS_KEY, { tests }]])
        : disk.remove([KEPT_TESTS_KEY]));
      dispatch(keptTestsChanged(tests));
    });

// A code that is kept again takes its earlier scan's place.
export const keepTests = tests =>
  changeKeptTests(earlier => [
    ...earlier.filter(
      kept =>
        !tests.some(test => sameReading(readingOf(test), readingOf(kept))),
    ),
    ...tests,
  ]);

export const dropKeptTests = tests =>
  changeKeptTests(earlier =>
    earlier.filter(kept => !tests.some(({ id }) => id === kept.id)),
  );
