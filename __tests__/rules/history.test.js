import {
  batteryLives,
  DAY_MS,
  effectiveTime,
  trendUpTo,
} from '../../rules/standing/history.js';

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
