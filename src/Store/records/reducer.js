import { isLive } from '../../sync/rows.js';
import { memberClosed, recordsChanged } from '../actions.js';
import { indexFleet, NO_FLEET } from './fleetIndex.js';
import { editTable, EMPTY_TABLE } from './table.js';
import { indexTests, NO_TESTS } from './testIndex.js';

const NO_RECORDS = { assets: EMPTY_TABLE, tests: NO_TESTS, fleet: NO_FLEET };

function indexAssets(table, rows) {
  const assets = editTable(table);
  rows.forEach(row =>
    isLive(row) ? assets.set(row.id, row) : assets.remove(row.id),
  );
  return assets.done();
}

// A plain reducer: Immer would walk and freeze every test.
export function recordsReducer(state = NO_RECORDS, action) {
  if (memberClosed.match(action)) {
    return NO_RECORDS;
  }
  if (!recordsChanged.match(action)) {
    return state;
  }
  const rows = action.payload;
  const { tests, ...changes } = indexTests(state.tests, rows.tests);
  return {
    assets: indexAssets(state.assets, rows.assets),
    tests,
    fleet: indexFleet(state.fleet, rows.assets, changes),
  };
}
