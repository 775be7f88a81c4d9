import {
  forecastBattery,
  forecastOf,
  forecastsOf,
} from '../../rules/batteries/forecast.js';
import { DAY_MS } from '../../rules/standing/history.js';
import { standingOf } from '../../rules/standing.js';
import { judge } from '../../rules/verdicts.js';

const START = Date.UTC(2025, 0, 1);
const dayOf = ({ limitTime }) => Math.round((limitTime - START) / DAY_MS);

function tested(day, sohPct, changes = {}) {
  const testedAt = new Date(START + day * DAY_MS).toISOString();
  const test = {
    testerSerial: 'T1',
    testedAt,
    createdAt: testedAt,
    nominalV: 12,
    ratedCca: 1000,
    measuredCca: sohPct * 10,
    ocv: 12.6,
    ...changes,
  };
  return { ...test, ...judge(test) };
}

const series = (everyDays, healths, changes) =>
  healths.map((sohPct, index) => tested(index * everyDays, sohPct, changes));

describe('one battery', () => {
  test('a steady fall is carried on to 70%', () => {
    const forecast = forecastBattery(series(60, [94, 90, 86]));
    expect(dayOf(forecast)).toBe(360);
    expect(forecast).toMatchObject({ pointsPerYear: 24, testCount: 3 });
  });

  test('it takes 90 days of tests', () => {
    const upTo = day => [tested(0, 90), tested(45, 86), tested(day, 82)];
    expect(forecastBattery(upTo(89))).toBeNull();
    expect(dayOf(forecastBattery(upTo(90)))).toBe(225);
  });

  test.each([
    ['no tests', []],
    ['two tests', series(200, [95, 80])],
    ['level health', series(60, [88, 88, 88])],
    ['rising health', series(60, [80, 84, 88])],
    ['a fall as small as the noise', series(60, [76, 75, 74])],
    ['a zigzag', series(60, [92, 78, 91, 77, 86])],
    ['a limit over a year away', series(60, [99, 96, 93])],
    [
      'a battery that has since gone flat',
      [...series(60, [94, 90, 86]), tested(130, 60, { ocv: 12.1 })],
    ],
    ['a battery already under 70%', series(60, [80, 74, 68])],
    [
      'a battery that has since lost a cell',
      [...series(60, [94, 90, 86]), tested(130, 20, { ocv: 9.5 })],
    ],
  ])('there is no estimate for %s', (_, tests) => {
    expect(forecastBattery(tests)).toBeNull();
  });

  test('tests of a flat battery are left out', () => {
    const flat = tested(90, 55, { ocv: 12.1 });
    const [first, second, third] = series(60, [94, 90, 86]);
    expect(dayOf(forecastBattery([first, second, flat, third]))).toBe(360);
    expect(forecastBattery([first, flat, third])).toBeNull();
  });

  test('years of full health do not hide a recent fall', () => {
    const tests = series(90, [100, 100, 100, 100, 100, 100, 95, 90, 85, 80]);
    expect(dayOf(forecastBattery(tests))).toBe(990);
  });

  test('yearly tests are enough', () => {
    expect(dayOf(forecastBattery(series(400, [95, 85, 75])))).toBe(1000);
  });

  test('the estimate is never before a test that passed', () => {
    expect(dayOf(forecastBattery(series(60, [92, 77, 70])))).toBe(120);
  });

  test('it never names a time that has passed', () => {
    const at = day =>
      forecastBattery(series(60, [94, 90, 86]), START + day * DAY_MS);
    expect([dayOf(at(359)), at(359).reached]).toEqual([360, false]);
    expect([dayOf(at(420)), at(420).reached]).toEqual([420, true]);
    expect(at(500)).toBeNull();
  });

  test('a wrong tester clock gives way to the time saved', () => {
    const tests = series(60, [94, 90, 86], {
      testedAt: '2001-01-01T00:00:00.000Z',
    });
    expect(dayOf(forecastBattery(tests))).toBe(360);
  });
});

describe('an asset', () => {
  const slow = series(60, [94, 90, 86], { position: 1 });
  const fast = series(60, [94, 88, 82], { position: 2 });
  const now = START + 180 * DAY_MS;
  const standingWith = (batteryCount, tests) =>
    standingOf({ asset: { batteryCount }, tests, intervalDays: 90, now });
  const positions = (batteryCount, tests) =>
    forecastsOf(standingWith(batteryCount, tests), now).map(
      ({ position }) => position,
    );

  test('its estimate yields to a finding, even another battery’s', () => {
    expect(forecastOf(standingWith(2, [...slow, ...fast]), now).position).toBe(
      2,
    );
    const failed = tested(121, 50, { position: 2 });
    expect(forecastOf(standingWith(2, [...slow, failed]), now)).toBeNull();
  });

  test('each battery has its own estimate, soonest first', () => {
    expect(positions(2, [...slow, ...fast])).toEqual([2, 1]);
  });

  test('a new battery starts afresh', () => {
    const fitted = tested(180, 76, { position: 2, newBattery: true });
    expect(positions(2, [...slow, ...fast, fitted])).toEqual([1]);
  });

  test('a position that the asset no longer has is left out', () => {
    expect(positions(1, [...slow, ...fast])).toEqual([1]);
  });

  test('samples do not count', () => {
    const samples = series(60, [94, 90, 86], { testerSerial: 'SAMPLE01' });
    expect(positions(1, samples)).toEqual([]);
  });
});
