import { sameReading } from '../../../rules/testerCode.js';
import { dropKeptTests, readingOf } from './keptTests.js';
import { selectIsHistoryRead } from '../readiness.js';
import { selectSyncStatus } from '../syncStatus.js';
import { saveTest, timeOfSaving } from '../edits/testEdits.js';
import { selectTestsWithSameStamp } from '../tests.js';

const ONE_SITTING_MS = 60 * 60_000;

// Later than this, whoever signs in may have forgotten the test, or be someone else.
export const isJustKept = ({ keptMs }, nowMs) =>
  Math.abs(nowMs - keptMs) <= ONE_SITTING_MS;

// Until then, the phone can't tell whether the organization has the test already.
export const selectKnowsEveryTest = state =>
  selectSyncStatus(state).downloaded && selectIsHistoryRead(state);

// Gives whether the test was new to the organization.
export const saveKeptTest =
  kept =>
  async (dispatch, getState, { clock }) => {
    const { id, rawCode, datedBy, readMs } = kept;
    const reading = readingOf(kept);
    const isNew = !selectTestsWithSameStamp(getState(), reading).some(
      test => !test.sharedBy && sameReading(test, reading),
    );
    if (isNew) {
      // Counted back from the server's time, since the phone's clock may be out.
      const ageMs = Math.max(0, clock.now() - readMs);
      const readAt = new Date(
        Date.parse(dispatch(timeOfSaving())) - ageMs,
      ).toISOString();
      await dispatch(saveTest({ id, rawCode, datedBy, readAt }));
    }
    await dispatch(dropKeptTests([kept]));
    return isNew;
  };
