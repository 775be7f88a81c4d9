import { isSample } from './samples.js';

export const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_AHEAD_MS = DAY_MS;
const CLOCK_BEHIND_MS = 30 * DAY_MS;

const SEVERITY = { good: 0, charge_retest: 1, replace: 2, bad_cell: 3 };

function inDoubt(testedMs, savedMs) {
  return (
    testedMs - savedMs > CLOCK_AHEAD_MS || savedMs - testedMs > CLOCK_BEHIND_MS
  );
}

export function clockInDoubt({ testedAt, createdAt }) {
  return inDoubt(Date.parse(testedAt), Date.parse(createdAt));
}

// When a test happened, in milliseconds: the tester's time, unless its clock is in doubt.
export function effectiveTime({ testedAt, createdAt }) {
  const testedMs = Date.parse(testedAt);
  // Most tests are saved on the day, and parsing is slow.
  if (createdAt.startsWith(testedAt.slice(0, 10))) {
    return testedMs;
  }
  const savedMs = Date.parse(createdAt);
  return inDoubt(testedMs, savedMs) ? savedMs : testedMs;
}

// A test with no position is of the first battery, so history holds when an asset gains batteries.
export function positionOf(test) {
  return test.position ?? 1;
}

// A flat or shorted battery's health figure is provisional.
export function wasCharged({ batteryVerdict }) {
  return batteryVerdict === 'good' || batteryVerdict === 'replace';
}

// The tester's times have no seconds, so the time saved breaks a tie.
function compareTimed(first, second) {
  return (
    first.time - second.time ||
    Date.parse(first.test.createdAt) - Date.parse(second.test.createdAt)
  );
}

const timed = test => ({ test, time: effectiveTime(test) });

export function oldestFirst(tests) {
  return tests
    .map(timed)
    .sort(compareTimed)
    .map(({ test }) => test);
}

// One entry for each battery that a position has held, by position and then age: [{position, tests}].
export function batteryLives(tests) {
  const lives = [];
  const current = new Map();
  for (const test of oldestFirst(tests.filter(each => !isSample(each)))) {
    const position = positionOf(test);
    if (test.newBattery || !current.has(position)) {
      current.set(position, { position, tests: [] });
      lives.push(current.get(position));
    }
    current.get(position).tests.push(test);
  }
  return lives.sort((first, second) => first.position - second.position);
}

// The tests of this test's battery, oldest first, ending with the test itself.
export function trendUpTo(test, testsOfAsset) {
  const isThisTest = each => each.id === test.id;
  const life = batteryLives(
    testsOfAsset.filter(each => positionOf(each) === positionOf(test)),
  ).find(({ tests }) => tests.some(isThisTest));
  return life
    ? life.tests.slice(0, life.tests.findIndex(isThisTest) + 1)
    : [test];
}

function isWeaker(test, other) {
  const worseBy =
    SEVERITY[test.batteryVerdict] - SEVERITY[other.batteryVerdict];
  return worseBy > 0 || (worseBy === 0 && test.sohPct < other.sohPct);
}

// Comparing the times as text settles most of a long history without parsing any.
function isAfter(test, other) {
  const floor =
    other.testedAt < other.createdAt ? other.testedAt : other.createdAt;
  return (
    (test.testedAt >= floor || test.createdAt >= floor) &&
    compareTimed(timed(test), timed(other)) > 0
  );
}

// Each position's latest test, or null.
export function latestTests(asset, tests) {
  const latest = new Array(asset.batteryCount ?? 1).fill(null);
  // The latest are usually at the end.
  for (let index = tests.length - 1; index >= 0; index -= 1) {
    const test = tests[index];
    const slot = positionOf(test) - 1;
    if (
      slot < latest.length &&
      (!latest[slot] || isAfter(test, latest[slot])) &&
      !isSample(test)
    ) {
      latest[slot] = test;
    }
  }
  return latest;
}

const weakerOf = (worst, test) =>
  test && (!worst || isWeaker(test, worst)) ? test : worst;
const earlierOf = (time, test) => Math.min(time, effectiveTime(test));
const laterOf = (time, test) =>
  test ? Math.max(time, effectiveTime(test)) : time;

// The time of the oldest of the latest tests, and null while any battery is untested.
export const stalestTimeOf = latest =>
  latest.includes(null) ? null : latest.reduce(earlierOf, Infinity);

// Where an asset stands now.
export function assetStanding(asset, testsOfAsset) {
  const latest = latestTests(asset, testsOfAsset);
  const weakest = latest.reduce(weakerOf, null);
  return {
    latest,
    weakest,
    verdict: weakest && weakest.batteryVerdict,
    lastTestedTime: weakest && latest.reduce(laterOf, -Infinity),
    stalestTime: stalestTimeOf(latest),
  };
}

const hasFailed = test =>
  test && SEVERITY[test.batteryVerdict] >= SEVERITY.replace;
const isFlat = test => test?.batteryVerdict === 'charge_retest';

export const needsReplacing = latest => latest.some(hasFailed);
export const needsRetest = latest => latest.some(isFlat);

// A battery last tested before this time is due.
export const dueBefore = (testIntervalDays, nowMs) =>
  nowMs - testIntervalDays * DAY_MS;

// Which work lists an asset belongs on. One with several batteries can be on all three.
export function workNeeded(standing, testIntervalDays, nowMs) {
  return {
    replace: needsReplacing(standing.latest),
    retest: needsRetest(standing.latest),
    due:
      standing.stalestTime === null ||
      standing.stalestTime < dueBefore(testIntervalDays, nowMs),
  };
}
