import {
  firstDatedBy,
  rivalForLatest,
  timesAreApart,
} from '../../rules/review/dating.js';
import { findingsHiddenBy } from '../../rules/review/fewerBatteries.js';
import { readTesterCode } from '../../rules/testerCode.js';
import { judge } from '../../rules/verdicts.js';
import { batteryDoubt } from '../../rules/review/whichBattery.js';
import { buildCode, buildId } from '../../test/records.js';

const NOW = Date.parse('2026-06-10T12:00:00Z');
const HOUR = 60;
const DAY = 24 * HOUR;
const ago = minutes => new Date(NOW - minutes * 60_000).toISOString();

// Times are in minutes before now.
function reads(
  percent,
  { saved = 0, tester = saved, reading, ...fields } = {},
) {
  const code = readTesterCode(
    buildCode({
      testedAt: ago(tester),
      ratedCca: 1000,
      measuredCca: 10 * percent,
      ...reading,
    }),
  );
  return {
    id: buildId(),
    createdAt: ago(saved),
    datedBy: 'phone',
    ...code.reading,
    ...judge(code.reading),
    ...fields,
  };
}

describe('the date of a new test', () => {
  test.each([
    ['live', 5, 'phone', false],
    ['live', 3 * DAY, 'phone', true],
    ['live', -2 * DAY, 'phone', true],
    ['gallery', DAY, 'tester', false],
    ['gallery', 30 * DAY, 'tester', true],
    ['gallery', 30 * DAY + 1, 'phone', true],
    ['report', 400 * DAY, 'tester', true],
  ])(
    'a %s code %i minutes old starts on the %s’s clock',
    (source, tester, datedBy, showsBoth) => {
      const test = reads(90, { tester });
      expect(firstDatedBy(test, source)).toBe(datedBy);
      expect(timesAreApart(test)).toBe(showsBoth);
    },
  );

  const failed = reads(50, { saved: HOUR });

  test.each([
    [
      'a picture from before a different result',
      'gallery',
      2 * HOUR,
      failed,
      true,
    ],
    ['a report from before it', 'report', 90 * DAY, failed, true],
    ['a live read with a clock days behind', 'live', 2 * DAY, failed, true],
    [
      'a picture from before a charging fault',
      'gallery',
      2 * HOUR,
      reads(90, { saved: HOUR, reading: { chargeV: 16 } }),
      true,
    ],
    ['a live read within a day', 'live', 2 * HOUR, failed, false],
    ['a picture from after it', 'gallery', 30, failed, false],
    [
      'a picture from before the same verdict',
      'gallery',
      2 * HOUR,
      reads(80, { saved: HOUR }),
      false,
    ],
    [
      'a picture from before another battery’s result',
      'gallery',
      2 * HOUR,
      { ...failed, position: 2 },
      false,
    ],
  ])('whether Save waits for %s', (_, source, tester, other, waits) => {
    expect(rivalForLatest(reads(90, { tester }), [other], source)).toBe(
      waits ? other : null,
    );
  });
});

describe('a second test of one position', () => {
  const CAR = { kind: 'car', batteryCount: 1 };
  const earlier = (percent, more) => reads(percent, { saved: 2, ...more });

  test.each([
    ['good after failed', earlier(44), reads(94), true],
    ['less worn after failed', earlier(44), reads(60), true],
    [
      'flat after failed',
      earlier(44),
      reads(30, { reading: { ocv: 12.1 } }),
      true,
    ],
    [
      'failed, filed before a good one',
      earlier(94),
      reads(44, { saved: 5 }),
      true,
    ],
    ['failed after good', earlier(95), reads(44), false],
    [
      'good after a wrong 6/12 V setting',
      earlier(40, { reading: { ocv: 6.3 } }),
      reads(94),
      false,
    ],
    ['good after good', earlier(95), reads(94), undefined],
    ['worse after failed', earlier(44), reads(40), undefined],
    [
      'good after another visit’s failure',
      earlier(44, { saved: DAY }),
      reads(94),
      undefined,
    ],
    [
      'a sample after failed',
      earlier(44),
      reads(94, { reading: { testerSerial: 'SAMPLE01' } }),
      undefined,
    ],
  ])('whether Save waits for %s', (_, other, test, mustAsk) => {
    expect(batteryDoubt(test, [other], CAR)?.mustAsk).toBe(mustAsk);
  });

  test('a truck that counts one battery is offered another whatever they read, and asked at its first visit', () => {
    const truck = { ...CAR, kind: 'heavy_duty' };
    const mustAsk = others => batteryDoubt(reads(94), others, truck).mustAsk;
    expect(mustAsk([earlier(95)])).toBe(true);
    expect(mustAsk([earlier(95), reads(96, { saved: 90 * DAY })])).toBe(false);
  });
});

test('fewer batteries hide the findings of those that go, system faults included', () => {
  const truck = { kind: 'heavy_duty', batteryCount: 4 };
  const tests = [
    reads(90, { position: 1 }),
    reads(90, { position: 2, reading: { chargeV: 16.2 } }),
    reads(44, { position: 3 }),
  ];
  const hiddenBy = count =>
    findingsHiddenBy(count, truck, tests).map(({ finding }) => finding.type);
  expect([3, 2, 1].map(hiddenBy)).toEqual([
    [],
    ['replace'],
    ['replace', 'charging_high'],
  ]);
});
