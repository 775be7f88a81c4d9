import { memberClosed, recordsChanged } from '../actions.js';
import { indexFleet, NO_FLEET } from './fleetIndex.js';
import { indexTests, NO_TESTS, openTests } from './testIndex.js';

const NO_RECORDS = { tests: NO_TESTS, fleet: NO_FLEET };

// A plain reducer: Immer would walk and freeze every test.
export function recordsReducer(state = NO_RECORDS, action) {
  if (memberClosed.match(action)) {
    return NO_RECORDS;
  }
  if (!recordsChanged.match(action)) {
    return state;
  }
  const rows = action.payload;
  // Only the snapshot with which a member's records open has this.
  if (rows.findTest) {
    const { tests, ...changes } = openTests(rows.tests, rows.findTest);
    return { tests, fleet: indexFleet(NO_FLEET, rows.assets, changes) };
  }
  const { tests, ...changes } = indexTests(state.tests, rows.tests);
  return { tests, fleet: indexFleet(state.fleet, rows.assets, changes) };
}
