import { DAY_MS } from '../rules/standing/history.js';
import { writeTesterCode } from '../rules/testerCode.js';
import { readVin } from '../rules/vin.js';

const MINUTE_MS = 60 * 1000;
const FIRST_TIME = Date.parse('2026-03-02T08:00:00Z');
const FLEET_END = '2026-12-01T08:00:00.000Z';
const FLEET_SPAN_MS = 730 * DAY_MS;
const TESTS_PER_ASSET = 25;

const FLEET_MODELS = [
  ['Van', 'car', 1, 'Ford', 'Transit', '1FTBW3XM'],
  ['Truck', 'heavy_duty', 4, 'Freightliner', 'Cascadia', '3AKJHHDR'],
  ['Coupé', 'car', 1, 'Honda', 'Accord', '1HGCM826'],
  ['Tractor', 'heavy_duty', 3, 'Kenworth', 'T680', '1XKYD49X'],
  ['Boat', 'marine', 2],
  ['Forklift', 'equipment', 1],
  ['UPS', 'ups', 8],
];
const BATTERY_CODES = [null, '036000291452', null, '4006381333931'];
const NOTES = [
  'Terminals cleaned and tightened.',
  'Slow to crank on cold mornings.',
  'Hold-down bracket is loose. Check it at the next service.',
];

// A xorshift generator: the same seed gives the same numbers from 0 up to 1.
export function seededRandom(seed) {
  let state = Math.imul(seed + 1, 0x9e3779b9) || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}

const iso = ms => new Date(ms).toISOString();

function vinOf(start, number) {
  const end = `MA${String(number).padStart(6, '0')}`;
  return [...'0123456789X']
    .map(digit => start + digit + end)
    .find(vin => readVin(vin).checkDigitValid);
}

// Every record gets a new id and a later time. Builders with one seed repeat each other.
export function createBuilders(seed) {
  const random = seededRandom(seed);
  const below = limit => Math.floor(random() * limit);
  const hex = digits =>
    below(16 ** digits)
      .toString(16)
      .padStart(digits, '0');
  let minutes = 0;
  const nextTime = () => iso(FIRST_TIME + (minutes += 1) * MINUTE_MS);

  const buildId = () =>
    `${hex(8)}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(4)}${hex(8)}`;

  // A good 12 V battery at 87% health, unless `reading` says otherwise.
  const buildCode = reading =>
    writeTesterCode({
      testerSerial: 'T0042187',
      testedAt: nextTime(),
      nominalV: 12,
      batteryType: 'agm',
      ratedCca: 700,
      measuredCca: 612,
      ocv: 12.68,
      crankV: 10.1,
      chargeV: 14.3,
      ...reading,
    });

  function buildTest({ reading, ...fields } = {}) {
    const createdAt =
      fields.createdAt ?? iso(Date.parse(reading?.testedAt ?? nextTime()));
    return {
      id: buildId(),
      rawCode: buildCode({ testedAt: createdAt, ...reading }),
      createdAt,
      updatedAt: createdAt,
      ...fields,
    };
  }

  const buildAsset = fields => ({
    id: buildId(),
    updatedAt: nextTime(),
    name: `Van ${minutes}`,
    kind: 'car',
    batteryCount: 1,
    ...fields,
  });

  const buildGroup = fields => ({
    id: buildId(),
    updatedAt: nextTime(),
    name: `Depot ${minutes}`,
    ...fields,
  });

  function fleetAsset(index) {
    const [label, kind, batteryCount, make, model, vinStart] =
      FLEET_MODELS[index % FLEET_MODELS.length];
    return buildAsset({
      name: `${label} ${index + 1}`,
      kind,
      batteryCount,
      batteryCode: BATTERY_CODES[index % BATTERY_CODES.length],
      ...(make && { make, model, year: 2021, vin: vinOf(vinStart, index) }),
    });
  }

  function fleetTest(asset, testedMs, fields) {
    const ratedCca = 550 + 50 * below(9);
    const inVehicle = Boolean(asset.vin);
    return buildTest({
      reading: {
        testerSerial: `T004218${below(8)}`,
        testedAt: iso(testedMs),
        batteryType: below(2) ? 'agm' : 'flooded',
        ratedCca,
        measuredCca: Math.round(ratedCca * (0.62 + 0.4 * random())),
        ocv: below(50) ? (1233 + below(55)) / 100 : 9.4,
        crankV: inVehicle ? (94 + below(16)) / 10 : null,
        chargeV: inVehicle ? (131 + below(19)) / 10 : null,
      },
      createdAt: iso(testedMs + below(MINUTE_MS)),
      assetId: asset.id,
      ...(asset.batteryCount > 1 && {
        position: 1 + below(asset.batteryCount),
      }),
      ...(below(8) === 0 && { notes: NOTES[below(NOTES.length)] }),
      ...fields,
    });
  }

  // Two years of varied tests up to `endsAt`, oldest first. Other fields go on every test.
  function buildFleet({
    testCount,
    assetCount = Math.ceil(testCount / TESTS_PER_ASSET),
    endsAt = FLEET_END,
    ...fields
  }) {
    const assets = Array.from({ length: assetCount }, (_, index) =>
      fleetAsset(index),
    );
    const startMs = Date.parse(endsAt) - FLEET_SPAN_MS;
    const tests = Array.from({ length: testCount }, (_, index) => {
      const ms = startMs + (index * FLEET_SPAN_MS) / testCount;
      const asset = assets[below(assetCount)];
      return fleetTest(asset, ms - (ms % MINUTE_MS), fields);
    });
    return { assets, tests };
  }

  return { buildId, buildCode, buildTest, buildAsset, buildGroup, buildFleet };
}

export const {
  buildId,
  buildCode,
  buildTest,
  buildAsset,
  buildGroup,
  buildFleet,
} = createBuilders(0);

export function edited(record, changes) {
  const updatedAt = iso(Date.parse(record.updatedAt) + 1000);
  return { ...record, updatedAt, ...changes };
}

export function deleted(record) {
  const { id, updatedAt } = edited(record);
  return { id, deletedAt: updatedAt, updatedAt };
}

// An edit that carries only `fields`, made some seconds after the record.
export const changeTo = ({ id, updatedAt }, seconds, fields) => ({
  id,
  updatedAt: iso(Date.parse(updatedAt) + seconds * 1000),
  ...fields,
});

// Later than deleted(record).
export function restored(record) {
  const { id, updatedAt } = changeTo(record, 2);
  return { id, restoredAt: updatedAt, updatedAt };
}
