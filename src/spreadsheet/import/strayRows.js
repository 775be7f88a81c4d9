import { memoizeIn } from '../../../rules/support/memoize.js';
import { DESCRIBING_FIELDS } from './cellReaders.js';
import { exactFieldsOf } from './headings.js';
import { kindInText } from './kindWords.js';

const TOTAL =
  /^(?:(?:grand |sub-?|sous-)?tota(?:ls?|les|ux)|sum|suma|somme|count|average)(?:\s*[:=].*| (?:for|pour|por|-) .*|(?: [^\d\s]+){0,3}(?:[:=] ?\d+)?)$|\s(?:sub)?totals?:?$/i;
const FOOTER =
  /^[*\s]*(?:(?:page|p[áa]g(?:ina)?\.?):? \d+(?: ?(?:of|de|sur|\/) ?\d+)?$|(?:printed|generated|exported|report generated|end of|impreso|generado|imprimé|généré)\s|\(?\d+ (?:rows?|records?|vehicles|units|assets|filas|registros|lignes)\b)/i;
const SECTION = /^(?:dept\.?|d[ée]part[ae]?mento?|divisi[oó]n)(?:$| ?:)/i;
const EXAMPLE = /^\(?(?:example|e\.g\.|ejemplo|exemple)(?:\)?$| ?:)/i;
const LONGEST_LABEL = 200;

const shapeOf = name => name.toLowerCase().replace(/\d+/g, '0');
const isDescribed = ({ given }) =>
  DESCRIBING_FIELDS.some(field => field in given);

// Gives a function that tells whether a row's cells are the headings of a table.
export function headingsFinder() {
  const fieldOf = memoizeIn(
    new Map(),
    cell => Object.keys(exactFieldsOf(cell) ?? {})[0] ?? null,
  );
  return cells => {
    if (cells.some(cell => /\d\d|^\d/.test(cell))) {
      return false;
    }
    const filled = cells.filter(Boolean);
    const { size } = new Set(filled.map(fieldOf).filter(Boolean));
    return size >= 3 || (size === 2 && filled.length <= 4);
  };
}

function marginReason({ cells, given }) {
  const filled = cells.filter(cell => cell && cell.length < LONGEST_LABEL);
  const words = filled.filter(cell => /[a-z]{2}/i.test(cell));
  if (words.length <= 2 && words.slice(0, 1).some(cell => TOTAL.test(cell))) {
    return 'import_total';
  }
  const isFooter =
    filled.length <= 4 &&
    [...filled, filled.join(' ')].some(
      cell => cell !== given.notes && FOOTER.test(cell),
    );
  const isFormLine = filled[0]?.endsWith(':') && filled.length <= 4;
  const isSection = filled.length <= 2 && SECTION.test(filled[0]);
  return isFooter || isFormLine || isSection ? 'import_label' : null;
}

// Gives a function that names the reason why one of these entries is no asset, or gives null.
export function strayFinder(entries) {
  const described = entries.filter(isDescribed);
  const mostAreDescribed = described.length >= entries.length / 3;
  // Where every vehicle has both, a row with no details is more likely its holder's.
  const isRegister = described.every(({ given }) => given.vin && given.plate);
  // Where a plate is the only detail, a row without one lacks little.
  const hasOnlyPlates = described.every(({ given }) =>
    DESCRIBING_FIELDS.every(field => field === 'plate' || !(field in given)),
  );
  const lastFilled = [...described]
    .reverse()
    .find(entry => !marginReason(entry));
  let shapes;

  // "Truck 15" with nothing beside it is an asset where there is a "Truck 14", and so is "Forklift".
  function isNamedLikeAnAsset({ name }) {
    shapes ??= new Set(
      described
        .filter(({ cells }) => cells.filter(Boolean).length > 1)
        .map(({ inferred }) => shapeOf(inferred.name ?? '')),
    );
    return (
      (/\d/.test(name) && (shapes.has(shapeOf(name)) || !/\s/.test(name))) ||
      (kindInText(name).sure && /^\S*[^s:\s](?: \d+)?$/i.test(name))
    );
  }

  function mayBeAnAsset({ name }) {
    const { kind, sure } = kindInText(name);
    return isRegister
      ? sure && kind !== 'car'
      : hasOnlyPlates || kind || /\d/.test(name);
  }

  return entry => {
    const { cells, given, inferred } = entry;
    if (!given.assetId && EXAMPLE.test(cells.find(Boolean))) {
      return 'import_label';
    }
    if (given.assetId || given.vin) {
      return inferred.name ? null : 'import_no_name';
    }
    const margin = marginReason(entry);
    const isAlone = new Set(cells.filter(Boolean)).size === 1;
    if (margin || !inferred.name) {
      return margin ?? (isAlone ? 'import_label' : 'import_no_name');
    }
    // A form's lines are numbered before they are filled.
    const isAtFoot = entry.row > lastFilled?.row;
    if (isAlone && isAtFoot && entries[given.name - 1] === entry) {
      return 'import_no_details';
    }
    const isBare = isAlone
      ? !/\d/.test(given.plate ?? '')
      : !isDescribed(entry) && !mayBeAnAsset(inferred);
    if (!mostAreDescribed || !isBare || isNamedLikeAnAsset(inferred)) {
      return null;
    }
    if (isAlone) {
      return 'import_label';
    }
    return entry.problems.length > 0 ? null : 'import_no_details';
  };
}

// A name such as "Van" identifies nothing, so then any cell tells two rows apart.
function marksOf({ cells, given, inferred }) {
  const { name, vin, plate, serial, group, make } = given;
  if (vin) {
    return [vin];
  }
  const isIdentified =
    plate || serial || (name && (/\d/.test(name) || !kindInText(name).kind));
  return isIdentified ? [inferred.name, plate, serial, group, make] : cells;
}

// Gives a function that finds the earlier row of the same asset. An exported id tells namesakes apart.
export function repeatFinder() {
  const firstRows = new Map();
  return entry => {
    const { row, given } = entry;
    const identity = [given.assetId, ...marksOf(entry)]
      .join('\n')
      .toLowerCase();
    const first = firstRows.get(identity);
    firstRows.set(identity, first ?? row);
    return first;
  };
}
