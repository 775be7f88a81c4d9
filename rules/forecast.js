import { batteryLives, DAY_MS, effectiveTime, wasCharged } from './history.js';
import { GOOD_HEALTH_PCT } from './verdicts.js';

const YEAR_MS = 365 * DAY_MS;
const FEWEST_TESTS = 3;
const SHORTEST_SPAN_MS = 90 * DAY_MS;
// Two readings of one battery differ by a point or two.
const SMALLEST_FALL_POINTS = 3;
const STEADY_FROM_R_SQUARED = 0.8;
const FURTHEST_AHEAD_MS = 3 * YEAR_MS;

const sumOf = (points, valueOf) =>
  points.reduce((sum, point) => sum + valueOf(point), 0);

// A battery fades faster as it ages, so older tests count only where the last year has too few.
function recentPoints(points) {
  const lastTime = points.at(-1).time;
  const latestStart = points.findLastIndex(
    ({ time }, index) =>
      points.length - index >= FEWEST_TESTS &&
      lastTime - time >= SHORTEST_SPAN_MS,
  );
  if (latestStart < 0) {
    return null;
  }
  const yearStart = points.findIndex(({ time }) => lastTime - time <= YEAR_MS);
  return points.slice(Math.min(latestStart, yearStart));
}

function leastSquares(points) {
  const meanTime = sumOf(points, ({ time }) => time) / points.length;
  const meanPct = sumOf(points, ({ pct }) => pct) / points.length;
  const timeSpread = sumOf(points, ({ time }) => (time - meanTime) ** 2);
  const pctSpread = sumOf(points, ({ pct }) => (pct - meanPct) ** 2);
  const together = sumOf(
    points,
    ({ time, pct }) => (time - meanTime) * (pct - meanPct),
  );
  return {
    meanTime,
    meanPct,
    fallPerMs: -together / timeSpread,
    rSquared: together ** 2 / (timeSpread * pctSpread),
  };
}

// Roughly when one battery, given its tests oldest first, will reach the health limit.
// Null unless it is still good and its charged tests show a steady fall.
export function forecastBattery(tests) {
  const charged = tests.filter(wasCharged);
  if (
    charged.at(-1)?.batteryVerdict !== 'good' ||
    tests.at(-1).batteryVerdict === 'bad_cell'
  ) {
    return null;
  }
  const points = recentPoints(
    charged.map(test => ({ time: effectiveTime(test), pct: test.sohPct })),
  );
  if (!points) {
    return null;
  }
  const { meanTime, meanPct, fallPerMs, rSquared } = leastSquares(points);
  const lastTime = points.at(-1).time;
  const limitTime = meanTime + (meanPct - GOOD_HEALTH_PCT) / fallPerMs;
  const isSteadyFall =
    fallPerMs * (lastTime - points[0].time) >= SMALLEST_FALL_POINTS &&
    rSquared >= STEADY_FROM_R_SQUARED;
  if (!isSteadyFall || limitTime - lastTime > FURTHEST_AHEAD_MS) {
    return null;
  }
  return {
    limitTime: Math.round(Math.max(limitTime, lastTime)),
    pointsPerYear: Math.round(fallPerMs * YEAR_MS),
    testCount: points.length,
  };
}

// The forecasts for the batteries that an asset holds now, soonest first, each with its position.
export function forecastAsset(asset, testsOfAsset) {
  const fitted = new Map(
    batteryLives(testsOfAsset).map(({ position, tests }) => [position, tests]),
  );
  return [...fitted]
    .filter(([position]) => position <= (asset.batteryCount ?? 1))
    .flatMap(([position, tests]) => {
      const forecast = forecastBattery(tests);
      return forecast ? [{ position, ...forecast }] : [];
    })
    .sort((first, second) => first.limitTime - second.limitTime);
}
