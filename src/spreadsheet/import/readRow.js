import { refused } from '../../../rules/checkResult.js';
import { memoizeIn } from '../../../rules/memoize.js';
import { suggestFromVin } from '../../../rules/vinHints.js';
import { CELL_READERS, isPlaceholder } from './cellReaders.js';
import { kindInText } from './kindWords.js';

// What an earlier program put in place of a letter that it could not read.
const LOST_LETTER = '\ufffd';
const VIN_END = 6;
const DESCRIPTION = /desc|d[ée]signation|libell/i;

// Most of a column's cells repeat, so each different one is read once.
const columnReader = field =>
  memoizeIn(new Map(), cell => ({
    isBlank: isPlaceholder(cell),
    result: cell.includes(LOST_LETTER)
      ? refused('import_lost_letter')
      : CELL_READERS[field](cell),
  }));

function keepAsSerial(given, problems) {
  const problem = problems.find(({ reason }) => reason.startsWith('vin_'));
  const serial =
    /\d/.test(problem?.value ?? '') && CELL_READERS.serial(problem.value).value;
  if (serial && !given.serial) {
    given.serial = serial;
    problem.reason = 'import_kept_as_serial';
  }
}

// What the row implies. It fills blanks, and never replaces a value.
function inferFrom(given, thisYear) {
  const fromVin = given.vin ? suggestFromVin(given.vin, thisYear) : {};
  const { make = fromVin.make, year = fromVin.year, vin, serial } = given;
  const end = vin?.slice(-VIN_END) ?? serial;
  const described =
    !given.name && end && [year, make, end].filter(Boolean).join(' ');
  return {
    kind: fromVin.kind ?? null,
    make: make ?? null,
    year: year ?? null,
    name:
      given.name ??
      given.plate ??
      (described ? (CELL_READERS.name(described).value ?? end) : null),
  };
}

// "Toyota Corolla", in a list with no make, is the Corolla of the VIN's Toyota.
function dropMakeFromModel(given, { make }) {
  const start = `${make} `.toLowerCase();
  if (make && !given.make && given.model?.toLowerCase().startsWith(start)) {
    given.model = given.model.slice(start.length);
  }
}

// Gives a function from a row to {row, cells, given, inferred, captions, problems, zeroRestored}.
// `given` has a value for each cell that holds one, and `problems` an item for each that could not be used.
// `captions` are further texts that may say what it is: its description, and a heading such as "Boat name".
export function rowReader(headings, fields, thisYear) {
  const columns = fields.flatMap((field, index) =>
    field ? { field, index, read: columnReader(field) } : [],
  );
  const idIndex = fields.indexOf('assetId');
  const descriptionIndex = headings.findIndex(
    (heading, index) => fields[index] === 'notes' && DESCRIPTION.test(heading),
  );
  const nameHeading = headings[fields.indexOf('name')] ?? '';
  const subject = kindInText(nameHeading).sure ? nameHeading : null;
  return ({ row, cells }) => {
    // In our own export, even "n/a" is what someone typed.
    const isExported = Boolean(cells[idIndex]);
    const given = {};
    const problems = [];
    let zeroRestored = false;
    for (const { field, index, read } of columns) {
      const value = cells[index];
      const { isBlank, result } = value ? read(value) : {};
      if (!result || (isBlank && !(isExported && result.ok))) {
        continue;
      }
      if (!result.ok) {
        const { reason } = result;
        problems.push({ field, heading: headings[index], value, reason });
      } else if (result.value !== null) {
        given[field] = result.value;
        zeroRestored ||= Boolean(result.zeroRestored);
      }
    }
    keepAsSerial(given, problems);
    const inferred = inferFrom(given, thisYear);
    if (isExported) {
      Object.assign(inferred, { make: null, year: null });
    }
    dropMakeFromModel(given, inferred);
    const captions = [cells[descriptionIndex], subject];
    return { row, cells, given, inferred, captions, problems, zeroRestored };
  };
}
