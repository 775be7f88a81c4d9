import fc from 'fast-check';
import { batteryLives, DAY_MS } from '../../rules/standing/history.js';
import { standingOf } from '../../rules/standing.js';
import {
  healthBars,
  healthChart,
  lineChart,
  lineEnds,
  nearestBar,
  nearestPoint,
} from '../../src/present/chartGeometry.js';
import {
  daysBefore,
  judged,
  quarterly,
  settingsFor,
  upsString,
} from './subjects.js';

const SIZE = { width: 320, height: 180 };
const chartOf = tests => healthChart(batteryLives(tests), SIZE);
const testedDaysAgo = (days, fields) =>
  judged({ testedAt: daysBefore(days) }, fields);
const { format } = settingsFor();
const labelsOf = ({ timeTicks }) =>
  timeTicks.map(({ style, time }) => format[style](time));

describe('the health chart', () => {
  test('spaces tests by their time', () => {
    const [first, second, third] = chartOf(
      [100, 90, 0].map(days => testedDaysAgo(days)),
    ).lines[0].points;

    expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(0.1);
  });

  test('puts 70% on the limit line, and always shows that line', () => {
    const { lines, limitY } = chartOf(quarterly([71, 70, 0]));
    const healthy = chartOf(quarterly([100, 99]));

    expect(lines[0].points.map(({ y }) => Math.sign(y - limitY))).toEqual([
      -1, 0, 1,
    ]);
    expect(healthy.limitY).toBeLessThan(healthy.plot.bottom);
  });

  test('has a line for each battery, broken at a new one', () => {
    const { lines } = chartOf([
      ...quarterly([80, 60], { position: 1 }),
      testedDaysAgo(-1, { position: 1, newBattery: true }),
      ...quarterly([95, 90, 85], { position: 2 }),
    ]);

    expect(
      lines.map(({ position, points }) => [position, points.length]),
    ).toEqual([
      [1, 2],
      [1, 1],
      [2, 3],
    ]);
  });

  test('draws no line through a flat battery’s provisional figure', () => {
    const flat = judged({
      testedAt: daysBefore(50),
      measuredCca: 245,
      ocv: 12,
    });
    const { path, dots } = chartOf([testedDaysAgo(100), flat, testedDaysAgo(0)])
      .lines[0];
    const [first, hollow, last] = dots;

    expect(hollow).toMatchObject({ test: flat, provisional: true });
    expect(path).toBe(`M${first.x} ${first.y}L${last.x} ${last.y}`);
  });

  test.each([90, 0])(
    'keeps the numbers of lines that end at %i apart, inside the plot',
    pct => {
      const chart = chartOf(
        [1, 2, 3].flatMap(position => quarterly([pct], { position })),
      );
      const [first, second, third] = lineEnds(chart).map(({ y }) => y);

      expect(second - first).toBeCloseTo(12);
      expect(third - second).toBeCloseTo(12);
      expect(third).toBeLessThanOrEqual(chart.plot.bottom);
    },
  );

  test('centres one test, or one round, over its date', () => {
    const round = [testedDaysAgo(0), testedDaysAgo(1 / 24, { position: 2 })];
    for (const chart of [chartOf([round[0]]), chartOf(round)]) {
      const middle = (chart.plot.left + chart.plot.right) / 2;

      expect(chart.lines.every(({ points }) => points[0].x === middle)).toBe(
        true,
      );
      expect(labelsOf(chart)).toEqual(['Jan 7, 2027']);
    }
  });

  test('keeps 500 tests tappable, with a dot only on the last', () => {
    const chart = chartOf(
      Array.from({ length: 500 }, (_, days) => testedDaysAgo(days)),
    );
    const { points, dots } = chart.lines[0];

    expect(dots).toEqual([points[499]]);
    expect(nearestPoint(chart, points[123].x, points[123].y + 9)).toBe(
      points[123],
    );
  });

  test.each([
    [20, ['Dec 18', 'Dec 25', 'Jan 1']],
    [364, ['May 2026', 'Sep', 'Jan 2027']],
    [2000, ['2023', '2025', '2027']],
  ])('labels %i days as %j', (days, labels) => {
    expect(labelsOf(chartOf([testedDaysAgo(days), testedDaysAgo(0)]))).toEqual(
      labels,
    );
  });

  test('keeps points in the plot and labels apart, over any span and width', () => {
    const spans = fc.oneof(
      ...[3, 200, 20_000].map(days => fc.integer({ min: 1, max: days * 24 })),
    );
    const cases = fc.record({
      startDay: fc.integer({ min: 18_000, max: 22_000 }),
      hours: spans,
      pct: fc.nat(100),
      width: fc.integer({ min: 240, max: 800 }),
    });
    fc.assert(
      fc.property(cases, ({ startDay, hours, pct, width }) => {
        const points = [0, hours / 24].map(days => ({
          time: (startDay + days) * DAY_MS,
          pct,
        }));
        const { plot, lines, timeTicks } = lineChart([{ points }], {
          width,
          height: 180,
        });
        const gaps = timeTicks
          .slice(1)
          .map(({ labelX }, index) => labelX - timeTicks[index].labelX);

        expect(gaps.length).toBeGreaterThan(0);
        expect(Math.min(...gaps)).toBeGreaterThanOrEqual(50);
        for (const { x, y } of lines[0].points) {
          expect(
            Math.min(
              x - plot.left,
              plot.right - x,
              y - plot.top,
              plot.bottom - y,
            ),
          ).toBeGreaterThanOrEqual(0);
        }
      }),
      { seed: 70, numRuns: 500 },
    );
  });
});

test.each([7, 40, 240])('%i bars stand apart, from zero', count => {
  const { asset, testsOfAsset, weakPosition } = upsString(count, 1);
  const { batteries } = standingOf({ asset, tests: testsOfAsset.slice(1) });
  const chart = healthBars(batteries, SIZE);
  const { bars, plot } = chart;
  const weakest = bars[weakPosition - 1];

  expect(weakest.height / (plot.bottom - plot.top)).toBeCloseTo(0.52);
  expect(bars[0]).toMatchObject({ test: null, height: 0 });
  expect(
    bars.every(
      ({ x, width }, index) => x + width <= (bars[index + 1]?.x ?? plot.right),
    ),
  ).toBe(true);
  expect(nearestBar(chart, weakest.centre)).toBe(weakest);
});
