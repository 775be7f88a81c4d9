import {
  assetStanding,
  batteryLives,
  DAY_MS,
  effectiveTime,
  trendUpTo,
  workNeeded,
} from '../../rules/history.js';

const START = Date.UTC(2026, 0, 1);
const onDay = day => new Date(START + day * DAY_MS).toISOString();
const tested = (id, day, fields) => ({
  id,
  testerSerial: 'T1',
  testedAt: onDay(day),
  createdAt: onDay(day),
  sohPct: 90,
  batteryVerdict: 'good',
  ...fields,
});
const idsOf = tests => tests.map(each => each?.id ?? null);

test('a doubtful tester clock gives way to the time saved', () => {
  expect(effectiveTime(tested('a', 100, { testedAt: onDay(95) }))).toBe(
    START + 95 * DAY_MS,
  );
  expect(effectiveTime(tested('a', 100, { testedAt: onDay(1) }))).toBe(
    START + 100 * DAY_MS,
  );
  expect(effectiveTime(tested('a', 100, { testedAt: onDay(400) }))).toBe(
    START + 100 * DAY_MS,
  );
});

describe('a battery’s life', () => {
  const tests = [
    tested('after', 90, { position: 1 }),
    tested('old', 0),
    tested('fitted', 60, { position: 1, newBattery: true }),
    tested('sample', 70, { position: 1, testerSerial: 'SAMPLE01' }),
    tested('second', 10, { position: 2 }),
    tested('later', 120, { position: 1 }),
  ];

  test('is one position’s tests, broken at a new battery, without samples', () => {
    expect(
      batteryLives(tests).map(life => [life.position, idsOf(life.tests)]),
    ).toEqual([
      [1, ['old']],
      [1, ['fitted', 'after', 'later']],
      [2, ['second']],
    ]);
  });

  test('gives a test the trend that led to it', () => {
    expect(idsOf(trendUpTo(tests[0], tests))).toEqual(['fitted', 'after']);
    expect(idsOf(trendUpTo(tests[3], tests))).toEqual(['sample']);
  });
});

describe('an asset’s standing', () => {
  test('is the worst of each battery’s latest test', () => {
    const standing = assetStanding({ batteryCount: 3 }, [
      tested('mended', 20, { position: 1 }),
      tested('failed', 10, { position: 1, batteryVerdict: 'bad_cell' }),
      tested('flat', 10, { position: 2, batteryVerdict: 'charge_retest' }),
      tested('sample', 30, {
        position: 2,
        batteryVerdict: 'replace',
        testerSerial: 'SAMPLE03',
      }),
      tested('removed', 30, { position: 4, batteryVerdict: 'replace' }),
    ]);
    expect(idsOf(standing.latest)).toEqual(['mended', 'flat', null]);
    expect(standing.verdict).toBe('charge_retest');
  });

  test('takes the later save of two tests in one minute', () => {
    const tests = [
      tested('retest', 5, { createdAt: onDay(5.0005) }),
      tested('first', 5),
    ];
    expect(assetStanding({ batteryCount: 1 }, tests).weakest.id).toBe('retest');
  });

  test.each([
    ['never tested', 1, [], 0, true],
    ['on the interval’s last day', 1, [tested('a', 0)], 90, false],
    ['past the interval', 1, [tested('a', 0)], 91, true],
    ['with one battery untested', 2, [tested('a', 0)], 1, true],
  ])('decides whether it is due: %s', (_, batteryCount, tests, day, due) => {
    expect(
      workNeeded(
        assetStanding({ batteryCount }, tests),
        90,
        START + day * DAY_MS,
      ),
    ).toEqual({ replace: false, retest: false, due });
  });

  test('puts an asset on every list that one of its batteries calls for', () => {
    const standing = assetStanding({ batteryCount: 2 }, [
      tested('a', 0, { position: 1, batteryVerdict: 'bad_cell' }),
      tested('b', 0, { position: 2, batteryVerdict: 'charge_retest' }),
    ]);
    expect(workNeeded(standing, 90, START)).toEqual({
      replace: true,
      retest: true,
      due: false,
    });
  });
});
