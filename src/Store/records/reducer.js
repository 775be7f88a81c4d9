import { idOf, isWaiting, packTest } from '../../sync/testLines.js';
import { memberClosed, recordsChanged } from '../actions.js';
import { indexAssets } from './assetIndex.js';
import {
  NO_SUMMARIES,
  sumUpSome,
  touchedIds,
  withoutSummaries,
} from './summaries.js';
import { EMPTY_TABLE, lookUp } from './table.js';
import {
  differencesOf,
  indexTests,
  lineWithId,
  NO_TESTS,
} from './testIndex.js';

const NO_RECORDS = {
  index: { groups: EMPTY_TABLE, assets: EMPTY_TABLE, tests: NO_TESTS },
  summaries: NO_SUMMARIES,
  justSavedTestId: null,
  justAddedAssetId: null,
};

function withRows(state, rows) {
  const before = state.index;
  const { groups, assets, changedIds } = indexAssets(before, rows);
  const lines = differencesOf(before.tests, rows.tests.map(packTest));
  const index = { groups, assets, tests: indexTests(before.tests, lines) };
  const touched = touchedIds(before, index, changedIds, lines);
  const saved = lines.added.findLast(
    line => isWaiting(line) && !lineWithId(before.tests, idOf(line)),
  );
  const added = rows.assets.findLast(
    ({ id, syncState }) => syncState === 'local' && !lookUp(before.assets, id),
  );
  return {
    index,
    summaries: sumUpSome(
      index,
      withoutSummaries(index, state.summaries, touched),
    ),
    justSavedTestId: saved ? idOf(saved) : state.justSavedTestId,
    justAddedAssetId: added?.id ?? state.justAddedAssetId,
  };
}

// A plain reducer: Immer would walk and freeze every test.
export function recordsReducer(state = NO_RECORDS, action) {
  if (memberClosed.match(action)) {
    return NO_RECORDS;
  }
  return recordsChanged.match(action) ? withRows(state, action.payload) : state;
}
