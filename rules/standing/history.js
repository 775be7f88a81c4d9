import { isSample } from '../samples.js';
import { settingInDoubt } from '../verdicts.js';

const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;
export const VISIT_GAP_MS = 18 * HOUR_MS;
export const CLOCK_BEHIND_MS = 30 * DAY_MS;

export function clockInDoubt({ testedAt, createdAt }) {
  const behindMs = Date.parse(createdAt) - Date.parse(testedAt);
  return behindMs < -DAY_MS || behindMs > CLOCK_BEHIND_MS;
}

// When a test happened, in milliseconds. Testers' clocks are often wrong, so theirs is the exception.
export function effectiveTime({ datedBy, testedAt, createdAt }) {
  const savedMs = Date.parse(createdAt);
  if (datedBy === 'phone') {
    return savedMs;
  }
  const testedMs = Date.parse(testedAt);
  if (datedBy === 'tester') {
    return Math.min(testedMs, savedMs);
  }
  const behindMs = savedMs - testedMs;
  return behindMs >= DAY_MS && behindMs <= CLOCK_BEHIND_MS ? testedMs : savedMs;
}

// Whether a test is too old to be part of a visit that is going on at `now`.
export const predatesVisit = (test, now) =>
  now - effectiveTime(test) > VISIT_GAP_MS;

// A test with no position is of the first battery, so history holds when an asset gains batteries.
export function positionOf(test) {
  return test.position ?? 1;
}

// The health figure of any other test is provisional: flat, shorted, or read on the wrong setting.
export function wasCharged(test) {
  const { batteryVerdict } = test;
  return (
    (batteryVerdict === 'good' || batteryVerdict === 'replace') &&
    !settingInDoubt(test)
  );
}

// The id breaks a last tie, so that every phone finds the same order.
function compareTimed(first, second) {
  return (
    first.time - second.time ||
    Date.parse(first.test.createdAt) - Date.parse(second.test.createdAt) ||
    (first.test.id > second.test.id) - (first.test.id < second.test.id)
  );
}

const timed = test => ({ test, time: effectiveTime(test) });

// [{test, time}], oldest first.
export const timeline = tests => tests.map(timed).sort(compareTimed);

export const inTimeOrder = (first, second) =>
  compareTimed(timed(first), timed(second));

export const oldestFirst = tests => timeline(tests).map(({ test }) => test);

// One asset's tests in runs with no long gap: [{tests, startTime, endTime}], all oldest first.
export function visitsOf(tests) {
  const visits = [];
  let visit = null;
  for (const { test, time } of timeline(tests)) {
    if (!visit || time - visit.endTime > VISIT_GAP_MS) {
      visit = { tests: [], startTime: time, endTime: time };
      visits.push(visit);
    }
    visit.tests.push(test);
    visit.endTime = time;
  }
  return visits;
}

// One entry for each battery that a position has held, by position and then age: [{position, tests}].
export function batteryLives(tests) {
  const lives = [];
  const current = new Map();
  const isOfKnownBattery = test => !isSample(test) && !test.addsOnly;
  for (const test of oldestFirst(tests.filter(isOfKnownBattery))) {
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

// The baseline for a change in health: the battery's latest test before this visit that found it charged.
// `life` is that battery's tests, oldest first.
export const chargedBefore = (visit, life) =>
  life.findLast(
    test => wasCharged(test) && effectiveTime(test) < visit.startTime,
  ) ?? null;

export const visitWith = (testId, visits) =>
  visits.findLast(({ tests }) => tests.some(({ id }) => id === testId));
