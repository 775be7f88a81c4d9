import {
  DAY_MS,
  effectiveTime,
  visitsOf,
} from '../../rules/standing/history.js';
import {
  declinableTestIds,
  findingsOfTest,
  intervalDaysOf,
  previousTest,
  standingAtVisit,
  standingOf,
  visitsToShow,
} from '../../rules/standing.js';
import { judge } from '../../rules/verdicts.js';

const NOW = Date.parse('2027-01-08T18:00:00Z');
const HOUR = 1 / 24;
const MINUTE = HOUR / 60;
const timeAgo = days => NOW - Math.round(days * DAY_MS);
const ago = days => new Date(timeAgo(days)).toISOString();

let count = 0;
function tested(daysAgo, { pct = 90, ...fields } = {}) {
  const reading = {
    testerSerial: 'T1',
    testedAt: ago(daysAgo),
    nominalV: 12,
    batteryType: 'agm',
    ratedCca: 800,
    measuredCca: ((fields.ratedCca ?? 800) * pct) / 100,
    ocv: 12.7,
    ...fields,
  };
  count += 1;
  return {
    id: `test-${count}`,
    createdAt: ago(daysAgo),
    ...reading,
    ...judge(reading),
  };
}

// One test for each position, two minutes apart.
const round = (daysAgo, batteries) =>
  batteries.flatMap((fields, index) =>
    fields
      ? tested(daysAgo - 2 * index * MINUTE, { position: index + 1, ...fields })
      : [],
  );
const atVolts = (...volts) => volts.map(ocv => ({ ocv }));
const atHealth = (...percents) => percents.map(pct => ({ pct }));

const CAR = { kind: 'car', batteryCount: 1 };
const TRUCK = { kind: 'heavy_duty', batteryCount: 4 };
const BOAT = { kind: 'marine', batteryCount: 3 };
const UPS = { kind: 'ups', batteryCount: 5 };

const standing = (asset, tests, intervalDays = 90) =>
  standingOf({ asset, tests, intervalDays, now: NOW });
const named = findings =>
  findings
    .map(({ type, position }) => (position ? `${type}@${position}` : type))
    .join(' ');

// Each row is a story, its asset, its tests, its findings and its work lists.
// prettier-ignore
const STORIES = [
  ['a good battery', CAR, [tested(HOUR, { crankV: 10.2, chargeV: 14.2 })], '', ''],
  ['an ageing battery', CAR, [tested(80, { pct: 78 }), tested(HOUR, { pct: 74 })], '', ''],
  ['both systems at fault', CAR, [tested(HOUR, { crankV: 8.4, chargeV: 16.4 })], 'charging_high starting_low', 'check'],
  ['a later test that measured no system', CAR, [tested(20, { chargeV: 15.9 }), tested(HOUR)], 'charging_high', 'check'],
  ['a later visit that measured another position', TRUCK, [...round(20, [{ chargeV: 12.4 }, {}, {}, {}]), ...round(HOUR, [{}, {}, {}, { chargeV: 14.1 }])], '', ''],
  ['a good reading from another position of the same visit', TRUCK, round(HOUR, [{ chargeV: 12.4 }, {}, {}, { chargeV: 14.1 }]), 'charging_low', 'check'],
  ['a system mended within the visit', CAR, [tested(3 * HOUR, { chargeV: 12.4 }), tested(HOUR, { chargeV: 14.1 })], '', ''],
  ['one fault read at every position', TRUCK, round(HOUR, Array(4).fill({ crankV: 8 })), 'starting_low', 'check'],
  ['a retest on a tester five minutes behind', CAR, [tested(HOUR), tested(58 * MINUTE, { pct: 55, testedAt: ago(63 * MINUTE) })], 'replace@1', 'replace'],
  ['a new battery on a tester an hour behind', CAR, [tested(HOUR, { pct: 50 }), tested(40 * MINUTE, { newBattery: true, testedAt: ago(100 * MINUTE) })], '', ''],
  ['a picture from before the replacement', CAR, [tested(2 * HOUR, { newBattery: true, datedBy: 'phone' }), tested(HOUR, { pct: 52, testedAt: ago(3 * HOUR), datedBy: 'tester' })], '', ''],
  ['a battery skipped since 400 days ago', TRUCK, [...round(400, [{}, {}, {}, {}]), ...round(HOUR, [{}, {}, null, {}])], 'overdue@3', 'due'],
  ['the last day of the interval', CAR, [tested(90)], '', ''],
  ['a pack that is mostly untested', TRUCK, round(HOUR, [{}]), 'untested@2 untested@3 untested@4', 'due'],
  ['12 V on the 6 V setting', CAR, [tested(HOUR, { nominalV: 6, ocv: 12.6, chargeV: 14.2 })], 'check_setting@1', 'retest'],
  ['6 V on the 12 V setting', CAR, [tested(HOUR, { ocv: 6.31 })], 'check_setting@1', 'retest'],
  ['a wrong setting after a charging fault', CAR, [tested(9, { chargeV: 16 }), tested(HOUR, { ocv: 6.3, chargeV: 14 })], 'check_setting@1 charging_high', 'retest check'],
  ['blocks that float apart', UPS, round(HOUR, atVolts(13.52, 12.62, 13.52, 14.9, 13.52)), 'watch@2 watch@4', 'check'],
  ['blocks exactly 0.5 V apart on float', UPS, round(HOUR, atVolts(13.52, 13.02, 13.52, 14.02, 13.52)), '', ''],
  ['exactly 0.3 V under the others', BOAT, round(HOUR, atVolts(12.71, 12.41, 12.71)), '', ''],
  ['0.31 V under the others', BOAT, round(HOUR, atVolts(12.72, 12.41, 12.72)), 'watch@2', 'check'],
  ['0.16 V under other 6 V batteries', BOAT, round(HOUR, [6.38, 6.22, 6.38].map(ocv => ({ nominalV: 6, ocv }))), 'watch@2', 'check'],
  ['down 27 points in a quarter', CAR, [tested(85, { pct: 99 }), tested(HOUR, { pct: 72 })], 'watch@1', 'check'],
  ['a fall, tested twice in one visit', CAR, [tested(85, { pct: 99 }), tested(2 * HOUR, { pct: 73 }), tested(HOUR, { pct: 72 })], 'watch@1', 'check'],
  ['a fall across a flat test', CAR, [tested(85, { pct: 99 }), tested(9, { pct: 30, ocv: 12 }), tested(HOUR, { pct: 84 })], 'watch@1', 'check'],
  ['down 20 points in two years', CAR, [tested(730, { pct: 100 }), tested(HOUR, { pct: 80 })], '', ''],
  ['lower at another rating', CAR, [tested(85, { pct: 99 }), tested(HOUR, { pct: 72, ratedCca: 1000 })], '', ''],
  ['lower than the battery that it replaced', CAR, [tested(85, { pct: 99 }), tested(HOUR, { pct: 80, newBattery: true })], '', ''],
  ['one weak battery in a pack', TRUCK, round(HOUR, atHealth(96, 78, 95, 94)), 'watch@2', 'check'],
  ['weaker than batteries tested 31 days earlier', BOAT, [...round(32, atHealth(96, 95)), tested(1, { position: 3, pct: 75 })], '', ''],
  ['house and starter batteries', BOAT, round(HOUR, [{ nominalV: 6, ocv: 6.35, pct: 98 }, { nominalV: 6, ocv: 6.35, pct: 97 }, { pct: 75 }]), '', ''],
  ['one flat and one failed', TRUCK, round(HOUR, [{}, { pct: 20, ocv: 11.9 }, {}, { pct: 69 }]), 'replace@4 charge_retest@2', 'replace retest'],
  ['a sample after a failure', CAR, [tested(1, { pct: 55 }), tested(HOUR, { testerSerial: 'SAMPLE01' })], 'replace@1', 'replace'],
  ['a position that the asset lacks', CAR, [tested(HOUR), tested(HOUR, { position: 2, pct: 40, chargeV: 16 })], '', ''],
  ['an archived asset', { ...CAR, archivedAt: ago(1) }, [tested(200, { pct: 50 })], 'replace@1 overdue@1', ''],
  ['a sample on an archived asset', { ...CAR, archivedAt: ago(1) }, [tested(HOUR, { testerSerial: 'SAMPLE01' })], 'untested@1', ''],
  ['an archived asset tested again', { ...CAR, archivedAt: ago(1) }, [tested(HOUR, { pct: 50 })], 'replace@1', 'replace'],
  ['their failure at a position that we lack', CAR, [tested(9), tested(1, { addsOnly: true, position: 3, ocv: 9.4 })], 'bad_cell@3', 'replace'],
  ['their pass, when the counts differ', TRUCK, [...round(100, [{ pct: 50, chargeV: 16 }]), tested(1, { addsOnly: true, chargeV: 14 })], 'replace@1 charging_high untested@2 untested@3 untested@4 overdue@1', 'replace check due'],
  ['their failure and then their pass', CAR, [tested(9), tested(2 * HOUR, { addsOnly: true, pct: 44 }), tested(HOUR, { addsOnly: true })], 'replace@1', 'replace'],
  ['their failure and then our pass', CAR, [tested(9, { addsOnly: true, pct: 44, crankV: 8 }), tested(1, { crankV: 10 })], '', ''],
];

test.each(STORIES)('%s', (_, asset, tests, findings, lists) => {
  for (const inAnyOrder of [tests, [...tests].reverse()]) {
    const result = standing(asset, inAnyOrder);
    expect(named(result.findings)).toBe(findings);
    expect(result.lists.join(' ')).toBe(lists);
    expect(result.status).toBe(findings.split(/[@ ]/)[0] || 'good');
  }
});

test.each([
  ['phone', 5, 0],
  ['tester', 400, 400],
  ['tester', -2, 0],
  [undefined, 0.9, 0],
  [undefined, 1, 1],
  [undefined, 30, 30],
  [undefined, 31, 0],
  [undefined, -3, 0],
])(
  'dated by %s, a test read %d days before its save is %d days old',
  (datedBy, testerDaysAgo, daysOld) => {
    expect(
      effectiveTime(tested(0, { datedBy, testedAt: ago(testerDaysAgo) })),
    ).toBe(timeAgo(daysOld));
  },
);

test('a visit ends at a gap of over 18 hours, however long it has run', () => {
  const tests = [55, 37, 19, 0].map(hours => tested(hours * HOUR));
  expect(visitsOf(tests).map(visit => visit.tests.length)).toEqual([3, 1]);
});

test('the interval is the asset’s, else its group’s, else the organization’s, and Never is one', () => {
  const every = testIntervalDays => ({ testIntervalDays });
  expect(intervalDaysOf(every(0), every(30), every(60))).toBe(0);
  expect(intervalDaysOf(every(null), every(30), every(60))).toBe(30);
  expect(intervalDaysOf({}, undefined, every(60))).toBe(60);

  const never = standing(BOAT, round(500, [{}, {}]), 0);
  expect([named(never.findings), never.lists]).toEqual(['untested@3', []]);
});

test('Declined keeps findings in view, and covers neither what is due nor a later test', () => {
  const tests = round(100, [{ pct: 50, chargeV: 16 }]);
  const declinedTestIds = declinableTestIds(standing(CAR, tests));
  const declined = standing({ ...CAR, declinedTestIds }, tests);
  expect(declined.findings.map(each => [each.type, each.declined])).toEqual([
    ['replace', true],
    ['charging_high', true],
    ['overdue', false],
  ]);
  expect(declined.lists).toEqual(['due']);
  expect(
    standing({ ...CAR, declinedTestIds }, [...tests, tested(1, { pct: 45 })])
      .lists,
  ).toEqual(['replace']);
});

test('a provisional figure is neither the lowest nor a change', () => {
  const tests = [
    ...round(50, atHealth(95, 95, 95)),
    ...round(HOUR, [{ pct: 88 }, { pct: 35, ocv: 12 }, {}]),
  ];
  const { lowestPct, batteries } = standing(BOAT, tests);
  expect(lowestPct).toBe(88);
  expect(batteries.map(({ change }) => change)).toEqual([-7, null, -5]);
});

test('a retest’s change is since the earlier visit, not since the test before it', () => {
  const tests = [
    tested(60, { pct: 95 }),
    tested(30, { pct: 71, addsOnly: true }),
    tested(2 * HOUR, { pct: 80 }),
    tested(HOUR, { pct: 85 }),
  ];
  expect(previousTest(tests.at(-1), { asset: CAR, tests })).toBe(tests[0]);
  expect(standing(CAR, tests).batteries[0].change).toBe(-10);
});

test('a test of a battery that the asset no longer counts joins no two visits', () => {
  const tests = [
    tested(30 * HOUR, { pct: 95 }),
    tested(15 * HOUR, { position: 2 }),
    tested(HOUR, { pct: 85 }),
  ];
  expect(previousTest(tests[2], { asset: CAR, tests })).toBe(tests[0]);
  expect(standing(CAR, tests).batteries[0].previous).toBe(tests[0]);
});

test('a connection that counts other batteries skips none of ours, and its failure is the lowest', () => {
  const tests = [
    ...round(20, atHealth(95, 94, 93)),
    tested(HOUR, { pct: 44, addsOnly: true }),
  ];
  expect(standing(BOAT, tests)).toMatchObject({
    lowestPct: 44,
    counts: { good: 2, replace: 1, untested: 0 },
  });
});

test('rows part visits where their summaries do', () => {
  const tests = [
    tested(30 * HOUR, { position: 1 }),
    tested(15 * HOUR, { addsOnly: true }),
    tested(HOUR, { position: 2 }),
  ];
  const { visit } = standingAtVisit({ asset: BOAT, tests }, tests[0].id);
  expect(visitsToShow(BOAT, tests)).toEqual([
    { ...visit, tests: [tests[0], tests[2]] },
  ]);
});

test('a system’s fault gives the gravest reading of its visit', () => {
  const tests = round(HOUR, [
    { chargeV: 16.4, crankV: 9.5 },
    { chargeV: 14.9, crankV: 7.9 },
    { chargeV: 15, crankV: 9.4 },
  ]);
  expect(standing(BOAT, tests).findings).toMatchObject([
    { type: 'charging_high', test: { chargeV: 16.4 } },
    { type: 'starting_low', test: { crankV: 7.9 } },
  ]);
});

test.each([
  [8, 2, true],
  [9, 2, false],
  [7, 7, false],
])(
  'a string of %d with %d failed has failed as a whole: %s',
  (batteryCount, failed, expected) => {
    const tests = round(HOUR, Array(failed).fill({ pct: 50 }));
    expect(standing({ ...UPS, batteryCount }, tests).stringHasFailed).toBe(
      expected,
    );
  },
);

describe('a visit’s standing', () => {
  const first = round(150, atHealth(99, 98, 97, 96));
  const second = round(70, [{ pct: 72 }, { pct: 60 }, null, { pct: 95 }]);
  const third = round(HOUR, Array(4).fill({ newBattery: true }));
  const samples = round(0.5 * HOUR, [{ testerSerial: 'SAMPLE03', pct: 50 }]);
  const records = {
    asset: TRUCK,
    tests: [...first, ...second, ...third, ...samples],
    intervalDays: 90,
  };

  test('is as things stood then, and never counts a skipped battery as good', () => {
    const then = standingAtVisit(records, second[0].id);
    expect(named(then.findings)).toBe('replace@2 watch@1');
    expect(then.counts).toEqual({
      good: 1,
      watch: 1,
      retest: 0,
      replace: 1,
      untested: 1,
    });
    expect(named(findingsOfTest(second[0], records))).toBe('watch@1');
  });

  test('of samples stands alone', () => {
    const tried = standingAtVisit(records, samples[0].id);
    expect([tried.ofSamples, tried.status]).toEqual([true, 'replace']);
    expect(standingAtVisit(records, third[0].id).status).toBe('good');
  });
});
