import { refused } from '../../../rules/support/checkResult.js';
import { memoizeIn } from '../../../rules/support/memoize.js';
import { suggestFromVin } from '../../../rules/vinHints.js';
import { CELL_READERS, isPlaceholder, NAMING_FIELDS } from './cellReaders.js';
import { fieldsOfHeading } from './headings.js';
import { kindInText } from './kindWords.js';
import { splitYearMakeModel } from './yearMakeModel.js';

// What an earlier program put in place of a letter that it could not read.
const LOST_LETTER = '\ufffd';
const DITTO = /^(?:["”〃]|''|ditto|[ií]dem)$/i;
const VIN_END = 6;
const DESCRIPTION = /desc|d[ée]signation|libell/i;
const YEAR_HEADING = /\b(?:year|yr|año|ann[ée]e)/i;
const WORD = /[a-z]/i;

// Most of a column's cells repeat, so each different one is read once.
const columnReader = field =>
  memoizeIn(new Map(), cell => ({
    isBlank: isPlaceholder(cell, field),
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

// The year and make that begin a model, description or name, as in "2019 Ford F-150". The model keeps the rest.
// A number alone is a year only under a heading that says so: a 2008 is also a Peugeot.
function takeYearAndMake(given, description, { split, modelHasYear }) {
  const inModel = split(given.model ?? '');
  if (!given.make && (inModel.make || modelHasYear)) {
    given.model &&= inModel.model || given.model;
    return inModel;
  }
  const inMake = split(given.make ?? '');
  if (inMake.year) {
    given.make = given.make.replace(/^\d+\W+/, '');
    return inMake;
  }
  const inName = /^\d{4} /.test(given.name) && split(given.name);
  const others = [split(description ?? ''), inName];
  return others.find(parts => parts?.make) ?? {};
}

// "2019 Ford 900202", or with no number at all, "2010 Volvo Loader".
function madeUpName(given, { make, year }, description, isTypeAName) {
  const end = given.vin?.slice(-VIN_END) ?? given.serial;
  const what = given.model ?? given.kind ?? description;
  const parts = end
    ? [year, make, end]
    : [given.year, given.make ?? (given.model && make), what];
  const words = parts.filter(Boolean);
  const isKnown = make || year || (isTypeAName && given.kind);
  const isEnough = end || (isKnown && WORD.test(words.join('')));
  return isEnough ? (CELL_READERS.name(words.join(' ')).value ?? end) : null;
}

// What the row implies. It fills blanks, and never replaces a value.
function inferFrom(given, written, thisYear) {
  const fromVin = given.vin ? suggestFromVin(given.vin, thisYear) : {};
  const year = written.year <= thisYear + 1 ? written.year : fromVin.year;
  return {
    kind: fromVin.kind ?? null,
    make: given.make ?? written.make ?? fromVin.make ?? null,
    year: given.year ?? year ?? null,
  };
}

// Gives a function from a row to {row, cells, given, inferred, captions, problems, zeroRestored}.
// `given` has a value for each cell that holds one, and `problems` an item for each that could not be used.
// `captions` are further texts that may say what it is: its description, its make and a heading such as "Boat name".
export function rowReader(headings, fields, thisYear) {
  const columns = fields.flatMap((field, index) =>
    field ? { field, index, read: columnReader(field) } : [],
  );
  const idIndex = fields.indexOf('assetId');
  const descriptionIndex = headings.findIndex(
    (heading, index) => fields[index] === 'notes' && DESCRIPTION.test(heading),
  );
  const headingOf = field => headings[fields.indexOf(field)] ?? '';
  const nameHeading = headingOf('name');
  const subject = kindInText(nameHeading).sure ? nameHeading : null;
  // Types under a heading such as "Machine" are what their owner calls the assets.
  const isTypeAName = !fieldsOfHeading(headingOf('kind')).kind;
  const splitting = {
    split: memoizeIn(new Map(), splitYearMakeModel),
    modelHasYear: YEAR_HEADING.test(headingOf('model')),
  };
  const above = [];
  return ({ row, cells }) => {
    // In our own export, even "n/a" is what someone typed.
    const isExported = Boolean(cells[idIndex]);
    const given = {};
    const problems = [];
    let zeroRestored = false;
    for (const { field, index, read } of columns) {
      const isDitto = !isExported && DITTO.test(cells[index]);
      const value = isDitto ? above[index] : cells[index];
      above[index] = NAMING_FIELDS.includes(field) ? null : value;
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
    const description = cells[descriptionIndex];
    const written = isExported
      ? {}
      : takeYearAndMake(given, description, splitting);
    const inferred = inferFrom(given, written, thisYear);
    inferred.name =
      given.name ??
      given.plate ??
      madeUpName(given, inferred, description, isTypeAName);
    if (isExported) {
      Object.assign(inferred, { make: null, year: null });
    }
    const captions = [description, subject, written.make];
    return { row, cells, given, inferred, captions, problems, zeroRestored };
  };
}
