import { withReadings } from '../../rules/codes/acceptedCode.js';
import { DAY_MS } from '../../rules/standing/history.js';
import { createTranslator } from '../../src/locales/index.js';
import { createFormat } from '../../rules/words/format.js';
import { paperFor } from '../../src/report/paper.js';
import {
  buildAsset,
  buildId,
  buildTest,
  seededRandom,
} from '../../test/records.js';

const TESTED_MS = Date.parse('2027-01-07T14:40:00Z');
const AUTHOR = { id: buildId(), displayName: 'Bay 2' };

export const ISSUER = {
  name: 'Harbor Fleet Service',
  contactLine: '12 Dock Road · 555-0142 · service@example.com',
  members: [AUTHOR],
  connections: [{ id: 'provider', organizationName: 'Quayside Batteries' }],
};

export const TRUCK = buildAsset({
  name: 'Truck 14',
  kind: 'heavy_duty',
  vin: '1XPBD49X3LD900505',
  year: 2020,
  make: 'Peterbilt',
  model: '579',
  batteryCode: '614141900312',
  batteryCount: 2,
});

export const daysBefore = days =>
  new Date(TESTED_MS - days * DAY_MS).toISOString();

export function settingsFor(
  locale = 'en-US',
  {
    timeZone = 'America/Chicago',
    paper = paperFor(locale),
    now = TESTED_MS + DAY_MS / 4,
  } = {},
) {
  const { t } = createTranslator(locale);
  return { t, format: createFormat({ locale, timeZone }, t), paper, now };
}

// A test as the store's selectors give it.
export function judged(reading, fields) {
  const test = buildTest({
    reading: { testedAt: daysBefore(0), ...reading },
    authorId: AUTHOR.id,
    ...fields,
  });
  return withReadings(test);
}

// One battery's tests, a quarter apart, with these health figures.
export function quarterly(figures, { reading, ...fields } = {}) {
  return figures.map((pct, index) =>
    judged(
      {
        testedAt: daysBefore(91 * (figures.length - 1 - index)),
        batteryType: 'flooded',
        ratedCca: 950,
        measuredCca: Math.round(9.5 * pct),
        ocv: 12.52,
        ...reading,
      },
      fields,
    ),
  );
}

export function aloneOn(asset, test) {
  return {
    test,
    asset,
    testsOfAsset: asset && [test],
    issuer: ISSUER,
    intervalDays: 90,
  };
}

// The records of an asset with these tests, and of the last of them.
export const historyOf = (asset, tests) => ({
  ...aloneOn(asset, tests.at(-1)),
  testsOfAsset: tests,
});

// One visit's tests. Each entry is a position's health, its readings and fields, or null to skip it.
export const visitOn = (daysAgo, entries, usual) =>
  entries.flatMap((entry, index) => {
    if (entry === null) {
      return [];
    }
    const {
      pct = 95,
      fields,
      ...reading
    } = typeof entry === 'number' ? { pct: entry } : entry;
    return judged(
      {
        testedAt: daysBefore(daysAgo - index / 1440),
        measuredCca: 7 * pct,
        crankV: null,
        chargeV: null,
        ...usual,
        ...reading,
      },
      { position: index + 1, ...fields },
    );
  });

export const FOUR_BATTERY_TRUCK = { ...TRUCK, batteryCount: 4 };

// Block 28 has failed, 23 is falling, 7 and 15 float apart, and 31 and 32 were skipped.
export function troubledString() {
  const blocks = differences =>
    Array.from({ length: 40 }, (_, index) =>
      index + 1 in differences
        ? differences[index + 1]
        : { pct: 93 + (index % 5), ocv: (1350 + 2 * (index % 3)) / 100 },
    );
  const fields = { jobNumber: '20417', notes: 'Rack 4 was locked.' };
  const today = {
    1: { fields },
    7: { ocv: 12.62 },
    15: { ocv: 14.9 },
    23: 72,
    28: 64,
    31: null,
    32: null,
  };
  return {
    ...historyOf(
      buildAsset({ name: 'String A', kind: 'ups', batteryCount: 40 }),
      [
        ...visitOn(80, blocks({ 23: 99, 28: 78 }), { ocv: 13.52 }),
        ...visitOn(0, blocks(today), { ocv: 13.52 }),
      ],
    ),
    group: { name: 'Elm St exchange', email: 'site@example.com' },
  };
}

export function wornTruck() {
  const worn = quarterly([94, 88, 80, 69, 58], {
    position: 2,
    reading: { crankV: 9.2, chargeV: 14.1 },
    notes: 'Terminals cleaned. Tested with the parallel cable off.',
  });
  const sound = quarterly([97, 95, 91, 88, 84], { position: 1 });
  return {
    test: worn.at(-1),
    asset: TRUCK,
    testsOfAsset: [...worn, ...sound],
    issuer: ISSUER,
    intervalDays: 90,
  };
}

// A standby string in which the battery in the middle has worn out.
export function upsString(batteryCount, rounds = 4) {
  const random = seededRandom(batteryCount);
  const weakPosition = Math.ceil(batteryCount / 2);
  const testsOfAsset = Array.from({ length: batteryCount }, (_, index) => {
    const position = index + 1;
    const lastPct =
      position === weakPosition ? 52 : 78 + Math.floor(random() * 18);
    const figures = Array.from(
      { length: rounds },
      (__, round) => 100 - ((100 - lastPct) * (round + 1)) / rounds,
    );
    return quarterly(figures, {
      position,
      reading: { batteryType: 'agm', ocv: 12.84, crankV: null, chargeV: null },
    });
  }).flat();
  const asset = buildAsset({
    name: 'Server room UPS',
    kind: 'ups',
    batteryCount,
  });
  return { ...historyOf(asset, testsOfAsset), weakPosition };
}
