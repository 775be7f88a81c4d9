import { giveWay } from '../../rules/support/slices.js';
import { recordsChanged, summingWentOn } from './actions.js';
import { ownRows } from './records/assetIndex.js';

// A large fleet opens with its newest tests, reads the others in slices, and sums up its assets in slices.
// These two give how far that has come, from 0 to 1, or null when it is done.

export const selectReadingProgress = ({ records }) =>
  records.unread?.progress ?? null;

export function selectSummingProgress({ records }) {
  const { length } = records.summaries.missing;
  return length > 0 ? 1 - length / ownRows(records.index.assets).length : null;
}

export const selectIsHistoryRead = state => !state.records.unread;

// Each page of a long pull would undo the work.
const selectCanSumUp = state =>
  selectSummingProgress(state) !== null &&
  selectIsHistoryRead(state) &&
  state.syncStatus.progress === null;

const selectWholeSummaries = state =>
  selectSummingProgress(state) === null ? state.records.summaries.table : null;

// Works out the summaries that are missing, and stores them.
export const sumUp =
  () =>
  (dispatch, getState, { live, summingInTurn }) =>
    summingInTurn(async () => {
      while (selectCanSumUp(getState())) {
        await giveWay();
        dispatch(summingWentOn());
      }
      await live.engine?.storeSummaries(() => selectWholeSummaries(getState()));
    });

export const receiveRecords = changes => dispatch => {
  dispatch(recordsChanged(changes));
  dispatch(sumUp());
};
