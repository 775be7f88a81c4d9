import { ASSET_FIELDS } from '../../rules/records/checks.js';
import { suggestFromVin } from '../../rules/vinHints.js';
import { withoutTextMark } from './textCells.js';
import { kindOfWord } from './vocabulary.js';

// ="007" is how some programs keep a cell as text. After a space, the parser leaves quotation marks on.
const STILL_QUOTED = /^(?:=|\s+)"((?:[^"]|"")*)"\s*$/;
const CUT_QUOTE = /^\s+"[^"]*$/;
const NO_VALUE = /^(?:[-–—?]+|#?n\/a|null|none|unknown)$/i;
const FORMATTED_NUMBER = /^(\d{1,3}(?:[\s,.'’]\d{3})+|\d+)(?:[.,]0{1,2})?$/;
const SCIENTIFIC = /^\d(?:[.,]|(?=e))(\d*)e\+?(\d+)$/i;
const SHORTENED_UPC = /^\d{10,11}$/;
// What an earlier program put in place of a letter that it could not read.
const LOST_LETTER = '\ufffd';

function textOf(cell) {
  const quoted = STILL_QUOTED.exec(cell);
  return withoutTextMark(quoted ? quoted[1].replace(/""/g, '"') : cell.trim());
}

const orNoValue = read => text => read(NO_VALUE.test(text) ? '' : text);

// These fields hold whole numbers, so 2,021 and 2021.00 and 2.021E+03 all mean 2021.
// An exponent that hides digits, as in 6.14E+11, stays for the field's rule to refuse.
function plainDigits(text) {
  const [, decimals, exponent] = SCIENTIFIC.exec(text) ?? [];
  if (decimals?.length >= Number(exponent)) {
    return String(Number(text.replace(',', '.')));
  }
  return FORMATTED_NUMBER.exec(text)?.[1].replace(/\D/g, '') ?? text;
}

const unformatted = read => text => read(plainDigits(text));

function readBatteryCode(text) {
  const restored =
    SHORTENED_UPC.test(text) &&
    ASSET_FIELDS.batteryCode(text.padStart(12, '0'));
  return restored.ok
    ? { ...restored, zeroRestored: true }
    : ASSET_FIELDS.batteryCode(text);
}

const readKind = text =>
  text ? ASSET_FIELDS.kind(kindOfWord(text)) : { ok: true, value: null };

const READERS = {
  name: ASSET_FIELDS.name,
  kind: orNoValue(readKind),
  vin: orNoValue(ASSET_FIELDS.vin),
  make: ASSET_FIELDS.make,
  model: ASSET_FIELDS.model,
  year: orNoValue(unformatted(ASSET_FIELDS.year)),
  batteryCode: orNoValue(unformatted(readBatteryCode)),
  batteryCount: orNoValue(unformatted(ASSET_FIELDS.batteryCount)),
  customerEmail: orNoValue(ASSET_FIELDS.customerEmail),
  notes: ASSET_FIELDS.notes,
};

export const IMPORTED_FIELDS = Object.keys(READERS);

// Most of a column's cells repeat, so each distinct one is read once.
function columnReader(read) {
  const results = new Map();
  return (cell = '') => {
    let result = results.get(cell);
    if (!result) {
      result = cell.includes(LOST_LETTER)
        ? { ok: false, reason: 'csv_lost_letter' }
        : read(textOf(cell));
      results.set(cell, result);
    }
    return result;
  };
}

// A separator inside a text shifts the cells after it into the wrong columns.
function causeOfShift(cells, width) {
  if (cells.some(cell => cell[0] === ' ' && CUT_QUOTE.test(cell))) {
    return 'csv_space_before_quote';
  }
  return cells.slice(width).some(cell => cell.trim()) && 'csv_extra_cells';
}

// Gives a function from a row's cells to {fields, zeroRestored, causes}. A row with causes cannot be imported.
export function assetRowReader({ headings, columns }) {
  const readers = Object.entries(READERS).map(([field, read]) => ({
    field,
    index: columns[field],
    read: columnReader(read),
  }));
  return cells => {
    const fields = {};
    const causes = [];
    let zeroRestored = false;
    for (const { field, index, read } of readers) {
      const result = read(cells[index]);
      fields[field] = result.value;
      zeroRestored ||= Boolean(result.zeroRestored);
      if (!result.ok) {
        const { reason } = result;
        const value = cells[index]?.trim() ?? '';
        causes.push({ reason, heading: headings[index], value });
      }
    }
    const shift = causeOfShift(cells, headings.length);
    if (shift) {
      return { fields, causes: [{ reason: shift }] };
    }
    fields.kind ??= suggestFromVin(fields.vin ?? '').kind;
    return { fields, zeroRestored, causes };
  };
}
