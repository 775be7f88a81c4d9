import { batteryStatusOf } from '../standing/findings.js';
import { DAY_MS, effectiveTime, wasCharged } from '../standing/history.js';
import { GOOD_HEALTH_PCT } from '../verdicts.js';

const YEAR_MS = 365 * DAY_MS;
const FEWEST_TESTS = 3;
const SHORTEST_SPAN_MS = 90 * DAY_MS;
// Two readings of one battery differ by a point or two.
const SMALLEST_FALL_POINTS = 3;
const STEADY_FROM_R_SQUARED = 0.8;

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
// Null unless its latest test is good, and its charged tests fall steadily to the limit within a year.
// `limitTime` is never before `now`: `reached` says that the trend is there already.
export function forecastBattery(tests, now = -Infinity) {
  if (tests.length < FEWEST_TESTS || batteryStatusOf(tests.at(-1)) !== 'good') {
    return null;
  }
  const charged = tests.filter(wasCharged);
  const points = recentPoints(
    charged.map(test => ({ time: effectiveTime(test), pct: test.sohPct })),
  );
  if (!points) {
    return null;
  }
  const { meanTime, meanPct, fallPerMs, rSquared } = leastSquares(points);
  const lastTime = points.at(-1).time;
  const crossingTime = meanTime + (meanPct - GOOD_HEALTH_PCT) / fallPerMs;
  const limitTime = Math.round(Math.max(crossingTime, lastTime, now));
  const isSteadyFall =
    fallPerMs * (lastTime - points[0].time) >= SMALLEST_FALL_POINTS &&
    rSquared >= STEADY_FROM_R_SQUARED;
  if (!isSteadyFall || limitTime - lastTime > YEAR_MS) {
    return null;
  }
  return {
    limitTime,
    reached: crossingTime <= now,
    pointsPerYear: Math.round(fallPerMs * YEAR_MS),
    testCount: points.length,
  };
}

// The estimates for a standing's batteries that have no finding, soonest first, each with its position.
export const forecastsOf = ({ batteries }, now) =>
  batteries
    .flatMap(({ position, status, life }) => {
      const forecast = status === 'good' && forecastBattery(life, now);
      return forecast ? [{ position, ...forecast }] : [];
    })
    .sort((first, second) => first.limitTime - second.limitTime);

// The one estimate to show for an asset. It yields to any finding, which is a fact.
export const forecastOf = (standing, now) =>
  standing.status === 'good' ? (forecastsOf(standing, now)[0] ?? null) : null;
