import { ASSET_FIELDS, TEST_FIELDS } from '../../rules/records/checks.js';
import { readTesterCode } from '../../rules/testerCode.js';
import { judge } from '../../rules/verdicts.js';

// In the order in which they are uploaded.
export const KINDS = ['assets', 'tests'];

export const byKind = valueFor => ({
  assets: valueFor('assets'),
  tests: valueFor('tests'),
});

const COMMON_FIELDS = ['id', 'updatedAt', 'deletedAt'];
const RECORD_FIELDS = {
  assets: [...COMMON_FIELDS, ...Object.keys(ASSET_FIELDS)],
  tests: [...COMMON_FIELDS, 'rawCode', 'authorId', ...Object.keys(TEST_FIELDS)],
};

// A row is a record as screens show it. The cache stores rows, because decoding
// every test again would take several times as long as the rest of a cold start.
export function toRow(kind, record, syncState) {
  if (record.deletedAt) {
    return record;
  }
  if (kind === 'assets') {
    return Object.assign({}, record, { syncState });
  }
  const { reading } = readTesterCode(record.rawCode);
  // A newer release may accept codes that this one cannot read. Those are kept, but not shown.
  return reading
    ? Object.assign({}, record, reading, judge(reading), { syncState })
    : record;
}

export function toRecord(kind, row) {
  const record = {};
  for (const field of RECORD_FIELDS[kind]) {
    if ((row[field] ?? null) !== null) {
      record[field] = row[field];
    }
  }
  return record;
}

// Tells screens of a row that left the phone without being deleted.
export const goneRow = id => ({ id });

// Only a row that screens can show has a state.
export const isLive = row => row?.syncState !== undefined;

// A merged test also leaves a tombstone, but a later edit can bring that one back.
export const isDeleted = row => Boolean(row?.deletedAt) && !row.mergedInto;
