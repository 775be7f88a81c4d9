import { ASSET_KINDS } from '../../rules/assetKinds.js';
import { DAY_MS } from '../../rules/standing/history.js';
import { DECLARATIONS, FIELDS } from '../../rules/records/kinds.js';
import { selectAssets } from '../../src/Store/assets.js';
import { selectGroups } from '../../src/Store/groups.js';

// Few, so that phones often enter the same one.
const VINS = ['1HGCM82633A004352', '1M8GDM9AXKP042788', '11111111111111111'];
const GROUP_NAMES = ['North depot', 'north Depot', 'East marina'];
const BATTERY_CODES = ['036000291452', '4006381333931'];

const LISTED_IDS = [1, 2, 3].map(
  number => `00000000-0000-4000-a000-00000000000${number}`,
);

export const isItem = part => part.includes('.');

// The values, with each list as its three possible items, named like `batteryLabels.2`.
export function partsOf(kind, values) {
  const parts = { ...values };
  for (const { name, items } of FIELDS[kind]) {
    if (items && name in values) {
      delete parts[name];
      const held = items.keyed(values[name] ?? []);
      for (const key of items.keyed(LISTED_IDS).keys()) {
        parts[`${name}.${key}`] = held.get(key);
      }
    }
  }
  return parts;
}

export const SELECT_ALL = { groups: selectGroups, assets: selectAssets };

// One value of each shape. A field's own check picks those that suit it, so a newly declared
// field is edited too.
function shapesOf(dice) {
  const number = dice.next();
  const time = new Date(number * DAY_MS).toISOString();
  const chosen = [0, 1].map(() => dice.pick(LISTED_IDS));
  return [
    `Label ${number + 100}`,
    `desk${number}@example.com`,
    1 + (number % 89),
    1900 + (number % 200),
    time,
    time.slice(0, 10),
    LISTED_IDS.map(id => (chosen.includes(id) ? `Bank ${number}` : '')),
    chosen,
    true,
    ...[VINS, BATTERY_CODES, ASSET_KINDS, ['phone', 'tester']].map(dice.pick),
  ];
}

function valueFor(phone, dice, kind, field) {
  const { parent } = DECLARATIONS[kind];
  if (field.name === parent?.field) {
    return dice.pick(phone.select(SELECT_ALL[parent.kind]))?.id ?? null;
  }
  if (kind === 'groups' && field.name === 'name' && dice.chance(0.7)) {
    return dice.pick(GROUP_NAMES);
  }
  const suitable = shapesOf(dice).flatMap(shape => {
    const { value } = field.check(shape);
    return value ? [value] : [];
  });
  if (suitable.length === 0) {
    throw new Error(`shapesOf has no value for ${field.name}`);
  }
  return dice.pick(suitable);
}

// New values for about `share` of the fields, some of them cleared. `writers` holds 'admin' or
// 'author' if the user is one.
export function someValues(phone, dice, kind, { share, writers, isNew }) {
  const values = {};
  for (const lead of FIELDS[kind].filter(({ name, stamp }) => name === stamp)) {
    const isChosen = (isNew && lead.required) || dice.chance(share);
    if (
      isChosen &&
      !lead.fixed &&
      [undefined, ...writers].includes(lead.writer)
    ) {
      const clears = !lead.required && dice.chance(0.25);
      for (const field of FIELDS[kind].filter(
        ({ stamp }) => stamp === lead.name,
      )) {
        values[field.name] = clears
          ? field.whenEmpty
          : valueFor(phone, dice, kind, field);
      }
    }
  }
  return values;
}
