import { withReadings } from '../../rules/codes/acceptedCode.js';

// A row is a record as screens show it: with its sync state, and a test's readings and verdicts.
export function toRow(kind, record, syncState) {
  if (record.deletedAt) {
    return record;
  }
  if (kind !== 'tests') {
    return Object.assign({}, record, { syncState });
  }
  // A newer release may accept codes that this one cannot read. Those are kept, but not shown.
  return withReadings(record, { syncState }) ?? record;
}

// Tells screens of a row that left the phone without being deleted.
export const goneRow = id => ({ id });

// Only a row that screens can show has a state.
export const isLive = row => row?.syncState !== undefined;

// The row, or the one that it was merged into in the end. The server lets no merges form a ring,
// but one that is still waiting on this phone might.
export function survivingRow(rowOf, kind, id, path = []) {
  const row = rowOf(kind, id);
  return row.mergedInto && !path.includes(id)
    ? survivingRow(rowOf, kind, row.mergedInto, [...path, id])
    : row;
}
