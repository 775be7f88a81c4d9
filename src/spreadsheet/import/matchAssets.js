import { compact } from '../../../rules/search.js';
import { giveWay, mapInSlices } from '../../../rules/support/slices.js';
import { readVin } from '../../../rules/vin.js';
import { vinLikeIn } from './assetFields.js';

// What a row and an asset may have in common, surest first.
// A loose key pairs them only where no other row or asset has it.
const KEYS = [
  { parts: ['id'] },
  { parts: ['vin'] },
  { parts: ['name', 'vin', 'plate', 'serial', 'group'] },
  { parts: ['serial', 'name'], loose: true },
  { parts: ['plate', 'name'], loose: true },
  { parts: ['serial'], loose: true },
  { parts: ['plate'], loose: true },
  { parts: ['name', 'group'], loose: true },
  { parts: ['name'], loose: true },
  { parts: ['vinEnd'], loose: true },
  { parts: ['vinStart'], loose: true },
];
const MARKS = ['vin', 'serial', 'plate', 'group'];
const MOST_SLIPS = 3;
const NORTH_AMERICAN = /^[1-5]/;

const marksOf = ({ id, name, vin, plate, serial, group }) => ({
  id,
  vin,
  name: name.toLowerCase(),
  plate: compact(plate),
  serial: compact(serial),
  group: group?.toLowerCase(),
});

// A row with no name has only its VIN to find the asset that a slip in it made. One end or the other is whole.
const endsOf = vin =>
  vin && { vinStart: vin.slice(0, 11), vinEnd: vin.slice(-6) };

const slipIn = ({ vin, serial }) =>
  vin ? !readVin(vin).checkDigitValid && vin : vinLikeIn(serial);

async function listsByKey(items, { parts }, slicing) {
  const lists = new Map();
  function add(item) {
    const key = parts.map(part => item.marks[part] ?? '').join('\n');
    lists.set(key, lists.get(key) ?? []);
    lists.get(key).push(item);
  }
  const free = items.filter(item => !item.paired && item.marks[parts[0]]);
  await mapInSlices(free, add, slicing);
  return lists;
}

// With a VIN that differs: null when it is plainly a correction, or else the doubt.
function vinDoubt(row, asset, key) {
  const slips = [...row.vin].filter((char, at) => char !== asset.vin[at]);
  const isClose = slips.length <= MOST_SLIPS;
  // Elsewhere a VIN need not have a check digit, so a wrong one shows a slip only if the new one is right.
  const wasMistyped =
    !readVin(asset.vin).checkDigitValid &&
    (NORTH_AMERICAN.test(asset.vin) ||
      (isClose && readVin(row.vin).checkDigitValid));
  const isAnother = !isClose && key !== 'id';
  return wasMistyped
    ? null
    : { field: 'vin', suggestion: isAnother ? 'another' : null };
}

// {doubt} for a pair that is or may be one asset, and null for two assets.
function compare(row, asset, { parts: [key] }) {
  const differing = MARKS.filter(
    mark => row[mark] && asset[mark] && row[mark] !== asset[mark],
  );
  if (key === 'name' && differing.length > 1) {
    return null;
  }
  if (differing.includes('vin')) {
    return { doubt: vinDoubt(row, asset, key) };
  }
  // Short serials repeat from one site to the next.
  const isWeak =
    key === 'name' || (key === 'serial' && row.name !== asset.name);
  const [field] = differing;
  return { doubt: isWeak && field ? { field, suggestion: 'another' } : null };
}

// Resolves to a Map from each entry that is one of `assets` to {asset, doubt}. No asset is matched twice.
// A doubt is {field, suggestion}: the two differ in that field, and only the user knows if they are one.
export async function matchAssets(entries, assets, { signal } = {}) {
  const matches = new Map();
  if (assets.length === 0) {
    return matches;
  }
  const rows = await mapInSlices(
    entries,
    entry => {
      const { given, inferred } = entry;
      const marks = marksOf({ ...given, id: given.assetId, ...inferred });
      const isNamed = given.name ?? given.plate;
      Object.assign(marks, !isNamed && endsOf(given.vin));
      return { entry, marks, paired: false };
    },
    { signal },
  );
  const owned = await mapInSlices(
    assets,
    asset => ({
      asset,
      marks: { ...marksOf(asset), ...endsOf(slipIn(asset)) },
      paired: false,
    }),
    { signal },
  );

  for (const key of KEYS) {
    await giveWay(signal);
    const rowLists = await listsByKey(rows, key, { signal });
    const ownLists = await listsByKey(rowLists.size ? owned : [], key, {
      signal,
    });
    const pairUp = ([text, alike]) => {
      const others = ownLists.get(text) ?? [];
      const isAmbiguous = key.loose && alike.length + others.length > 2;
      alike.slice(0, isAmbiguous ? 0 : others.length).forEach((row, at) => {
        const own = others[at];
        const match = compare(row.marks, own.marks, key);
        if (match) {
          matches.set(row.entry, { asset: own.asset, ...match });
          row.paired = own.paired = true;
        }
      });
    };
    await mapInSlices([...rowLists], pairUp, { signal });
  }
  return matches;
}
