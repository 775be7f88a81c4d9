import { readAcceptedCode } from '../../../rules/codes/acceptedCode.js';
import { SEARCHED_TEST_FIELDS } from '../../../rules/search.js';
import { judge } from '../../../rules/verdicts.js';

// On disk and in memory a test is one line of text, with tabs between its columns.
// It takes under half of an object's room, and is unpacked only when something shows or counts it.
// Readings and verdicts are left out, so they always follow the rules of the running release.

const LEFT_OUT = new Set([
  ...['id', 'createdAt', 'sharedBy', 'assetId', 'authorId', 'updatedAt'],
  ...['position', 'datedBy', 'rawCode', 'syncState'],
  ...['testerSerial', 'testedAt', 'nominalV', 'batteryType', 'ratedCca'],
  ...['measuredCca', 'ocv', 'crankV', 'chargeV'],
  ...['sohPct', 'batteryVerdict', 'startingVerdict', 'chargingVerdict'],
]);

export function packTest(row) {
  if (row.deletedAt || !row.rawCode) {
    return [row.id, '', row.sharedBy, JSON.stringify(row), ''].join('\t');
  }
  let searched;
  let others = row.movedFrom ? { assetId: row.assetId } : undefined;
  for (const field in row) {
    if (SEARCHED_TEST_FIELDS.includes(field)) {
      (searched ??= {})[field] = row[field];
    } else if (!LEFT_OUT.has(field)) {
      (others ??= {})[field] = row[field];
    }
  }
  return [
    row.id,
    row.createdAt,
    row.sharedBy,
    // A merge moves a test, and undoing the merge brings it back here.
    row.movedFrom ?? row.assetId,
    row.authorId,
    row.updatedAt === row.createdAt ? '' : row.updatedAt,
    row.position,
    row.datedBy,
    row.rawCode,
    others && JSON.stringify(others),
    searched && JSON.stringify(searched),
    row.syncState === 'synced' ? '' : row.syncState,
  ].join('\t');
}

export function unpackTest(line) {
  const cells = line.split('\t');
  if (isTombstone(line)) {
    return JSON.parse(cells[3]);
  }
  const row = {
    id: cells[0],
    createdAt: cells[1],
    sharedBy: cells[2] || undefined,
    assetId: cells[3] || undefined,
    authorId: cells[4] || undefined,
    updatedAt: cells[5] || cells[1],
    position: Number(cells[6]) || undefined,
    datedBy: cells[7] || undefined,
    rawCode: cells[8],
  };
  // A newer release may accept codes that this one cannot read. Those are kept, but not shown.
  const reading = readAcceptedCode(cells[8]);
  return Object.assign(
    row,
    cells[9] ? JSON.parse(cells[9]) : null,
    cells[10] ? JSON.parse(cells[10]) : null,
    reading,
    reading && judge(reading),
    reading && { syncState: cells[11] || 'synced' },
  );
}

// What the indexes need is read straight from the line.
const ID_END = 36;
const TIME_END = ID_END + 25;

export const idOf = line => line.slice(0, ID_END);
export const isTombstone = line => line[ID_END + 1] === '\t';
// Stands for a test that left the phone without being deleted.
export const isGone = line => isTombstone(line) && !unpackTest(line).deletedAt;
export const isWaiting = line => line[line.length - 1] !== '\t';
export const savedAtOf = line => line.slice(ID_END + 1, TIME_END);
export const savedDayOf = line => line.slice(ID_END + 1, ID_END + 11);

export function sharedByOf(line) {
  const start = line.indexOf('\t', ID_END + 1) + 1;
  return line.slice(start, line.indexOf('\t', start));
}

// Another organization's test never counts toward one of our assets, whatever id it names.
export const assetKeyFor = ({ sharedBy, id }) =>
  `${sharedBy ?? ''}\t${id ?? ''}`;
export const assetKeyOf = line =>
  line.slice(
    TIME_END + 1,
    line.indexOf('\t', line.indexOf('\t', TIME_END + 1) + 1),
  );

// The fields that a search looks in, as JSON, or '' when the test has none.
export function searchedOf(line) {
  const end = line.lastIndexOf('\t');
  return line.slice(line.lastIndexOf('\t', end - 1) + 1, end);
}

function inCode(line, key, length) {
  const start = line.indexOf(key, TIME_END) + key.length;
  return line.slice(start, start + length);
}

export const testedDayOf = line => inCode(line, '|t=', 10);

// Equal for two scans of one code, and seldom for any others.
export const scanKeyOf = line =>
  inCode(line, '|t=', 16) + parseFloat(inCode(line, '|mc=', 12));
