import { idOf, isWaiting } from '../../sync/cache/testLines.js';
import { memberClosed, recordsChanged, summingWentOn } from '../actions.js';
import { indexAssets } from './assetIndex.js';
import {
  NO_SUMMARIES,
  openSummaries,
  sumUpSome,
  touchedIds,
  withoutSummaries,
} from './summaries.js';
import { EMPTY_TABLE, lookUp, NONE } from './table.js';
import {
  differencesOf,
  indexTests,
  lineWithId,
  NO_TESTS,
} from './testIndex.js';

// `unread` is null once the index has every test. Until then it is {progress, newest}.
const NO_RECORDS = {
  index: { groups: EMPTY_TABLE, assets: EMPTY_TABLE, tests: NO_TESTS },
  unread: null,
  summaries: NO_SUMMARIES,
  justSavedTestId: null,
  justAddedAssetId: null,
};

// With more summaries missing than this, a pull or an import is under way and may undo the work.
const FEW_ASSETS = 300;

function opened(rows) {
  const { groups, assets } = indexAssets(NO_RECORDS.index, rows);
  const tests = indexTests(NO_TESTS, { removed: NONE, added: rows.tests });
  return {
    ...NO_RECORDS,
    index: { groups, assets, tests },
    unread: rows.unread,
    summaries: openSummaries(assets, rows.summaries),
  };
}

// They were on disk all along, so no summary changes.
function withOlderTests({ index, ...state }, rows) {
  const tests = indexTests(index.tests, differencesOf(index.tests, rows));
  return { ...state, index: { ...index, tests }, unread: rows.unread };
}

function withChanges(state, rows) {
  const before = state.index;
  const { groups, assets, changedIds } = indexAssets(before, rows);
  const lines = differencesOf(before.tests, rows);
  const index = { groups, assets, tests: indexTests(before.tests, lines) };
  const touched = touchedIds(before, index, changedIds, lines);
  const saved = lines.added.findLast(
    line => isWaiting(line) && !lineWithId(before.tests, idOf(line)),
  );
  const added = rows.assets.findLast(
    ({ id, syncState }) => syncState === 'local' && !lookUp(before.assets, id),
  );
  return {
    ...state,
    index,
    summaries: withoutSummaries(state.summaries, touched, before, index),
    justSavedTestId: saved ? idOf(saved) : state.justSavedTestId,
    justAddedAssetId: added?.id ?? state.justAddedAssetId,
  };
}

function withRows(state, rows) {
  if (rows.opens) {
    return opened(rows);
  }
  return (rows.areOlder ? withOlderTests : withChanges)(state, rows);
}

const summedUp = state =>
  state.unread || state.summaries.missing.length === 0
    ? state
    : { ...state, summaries: sumUpSome(state.index, state.summaries) };

// A plain reducer: Immer would walk and freeze every record.
export function recordsReducer(state = NO_RECORDS, action) {
  if (recordsChanged.match(action)) {
    const next = withRows(state, action.payload);
    return next.summaries.missing.length > FEW_ASSETS ? next : summedUp(next);
  }
  if (summingWentOn.match(action)) {
    return summedUp(state);
  }
  return memberClosed.match(action) ? NO_RECORDS : state;
}
