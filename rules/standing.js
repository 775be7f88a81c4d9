import { DEFAULT_TEST_INTERVAL_DAYS } from './accounts/fields.js';
import {
  batteryStatusOf,
  faultsOf,
  isDue,
  keyOfFinding,
  LIST_OF_FINDING,
  measured,
  systemFaultOf,
  SYSTEMS,
  WORK_LISTS,
  worstFirst,
} from './standing/findings.js';
import {
  chargedBefore,
  DAY_MS,
  effectiveTime,
  inTimeOrder,
  positionOf,
  trendUpTo,
  visitsOf,
  visitWith,
  wasCharged,
} from './standing/history.js';
import { isSample } from './samples.js';
import { figuresOf } from './standing/standingFigures.js';
import { comparePeers, reasonsToWatch } from './standing/watch.js';

// 0 means never.
export const intervalDaysOf = (asset, group, organization) =>
  asset?.testIntervalDays ??
  group?.testIntervalDays ??
  organization?.testIntervalDays ??
  DEFAULT_TEST_INTERVAL_DAYS;

// `addsOnly` marks the test of a connection that counts this asset's batteries differently.
// Its position may not be ours, so it can add a finding but never clear one.
const isOfBatteryIn = asset => test =>
  test.addsOnly || positionOf(test) <= (asset.batteryCount ?? 1);

export const countingTests = (asset, tests) =>
  tests.filter(isOfBatteryIn(asset)).filter(test => !isSample(test));

// An archived asset comes back when it is tested.
export const isArchived = (asset, tests) =>
  Boolean(asset.archivedAt) &&
  countingTests(asset, tests).every(
    test => Date.parse(test.createdAt) <= Date.parse(asset.archivedAt),
  );

// Each position's battery, and the `added` tests that are of none.
function batteriesOf(asset, visits, lastVisit) {
  const added = [];
  const slots = Array.from({ length: asset.batteryCount ?? 1 }, () => ({
    life: [],
    visit: null,
  }));
  visits.forEach(visit =>
    visit.tests.forEach(test => {
      if (test.addsOnly) {
        added.push(test);
      } else {
        const slot = slots[positionOf(test) - 1];
        slot.life = test.newBattery ? [] : slot.life;
        slot.life.push(test);
        slot.visit = visit;
      }
    }),
  );
  const batteries = slots.map(({ life, visit }, index) => {
    const test = life.at(-1) ?? null;
    const previous = test && chargedBefore(visit, life);
    return {
      position: index + 1,
      test,
      time: test && effectiveTime(test),
      life,
      previous,
      change:
        previous && wasCharged(test) ? test.sohPct - previous.sohPct : null,
      inLastVisit: visit === lastVisit,
      peers: null,
      status: 'good',
    };
  });
  const peersOf = comparePeers(batteries, asset.kind);
  batteries.forEach(battery => (battery.peers = peersOf(battery)));
  return { batteries, added };
}

function batteryFindings(battery, overdueBefore) {
  const { position, test, time } = battery;
  if (!test) {
    return [{ type: 'untested', position }];
  }
  const type = batteryStatusOf(test);
  const reasons = type === 'good' ? reasonsToWatch(battery) : [];
  return [
    type !== 'good' && { type, position, test },
    reasons.length > 0 && { type: 'watch', position, test, reasons },
    time < overdueBefore && { type: 'overdue', position, test },
  ].filter(Boolean);
}

// Each position's last measurement in the latest visit that measured the system, oldest first.
function lastMeasurements(system, visits) {
  const counts = test => !test.addsOnly && measured(system, test);
  const visit = visits.findLast(({ tests }) => tests.some(counts));
  const tests = visit?.tests.filter(counts) ?? [];
  const last = new Map(tests.map(test => [positionOf(test), test]));
  return tests.filter(test => last.get(positionOf(test)) === test);
}

function gravityOf({ type, test: { chargeV, crankV, nominalV } }) {
  const volts = type === 'starting_low' ? crankV : chargeV;
  return (type === 'charging_high' ? volts : -volts) / nominalV;
}

// The gravest reading comes last, so that a milder one never stands for the fault.
const systemFindings = (system, tests) =>
  tests
    .map(test => ({ type: systemFaultOf(system, test), test }))
    .filter(({ type }) => type)
    .sort((first, second) => gravityOf(first) - gravityOf(second));

// What an `addsOnly` test found, less what a test of ours has looked at since.
function addedFindings(test, batteries, measurements) {
  const isNews = ours => !ours || inTimeOrder(test, ours) > 0;
  const position = positionOf(test);
  const type = batteryStatusOf(test);
  // A battery that we don't count could be any of ours.
  const candidates = batteries[position - 1]
    ? [batteries[position - 1]]
    : batteries;
  return [
    ...(type !== 'good' && candidates.some(battery => isNews(battery.test))
      ? [{ type, position, test }]
      : []),
    ...SYSTEMS.filter(system => isNews(measurements[system].at(-1))).flatMap(
      system => systemFindings(system, [test]),
    ),
  ];
}

// Of two findings of one type and position, the one listed later stays.
const eachOnce = findings => [
  ...new Map(
    findings.map(finding => [keyOfFinding(finding), finding]),
  ).values(),
];

function listed(finding, { asset, archived, intervalDays }) {
  const list = LIST_OF_FINDING[finding.type];
  const declined =
    list !== 'due' && Boolean(asset.declinedTestIds?.includes(finding.test.id));
  const isOff = archived || declined || (list === 'due' && !intervalDays);
  return Object.assign(finding, { declined, list: isOff ? null : list });
}

// A visit of `addsOnly` tests alone can't be said to have tested, or skipped, any battery of ours.
const lastVisitOf = visits =>
  visits.findLast(({ tests }) => tests.some(test => !test.addsOnly)) ??
  visits.at(-1);

export function standingAfter(
  visits,
  { asset, archived, intervalDays, now, lastVisit = lastVisitOf(visits) },
) {
  const { batteries, added } = batteriesOf(asset, visits, lastVisit);
  const measurements = {
    charging: lastMeasurements('charging', visits),
    starting: lastMeasurements('starting', visits),
  };
  const overdueBefore = intervalDays ? now - intervalDays * DAY_MS : -Infinity;
  const findings = eachOnce([
    ...batteries.flatMap(battery => batteryFindings(battery, overdueBefore)),
    ...SYSTEMS.flatMap(system => systemFindings(system, measurements[system])),
    ...added.flatMap(test => addedFindings(test, batteries, measurements)),
  ])
    .sort(worstFirst)
    .map(finding => listed(finding, { asset, archived, intervalDays }));
  for (const { type, position } of findings) {
    if (batteries[position - 1]?.status === 'good') {
      batteries[position - 1].status = type;
    }
  }
  const resultOf = system =>
    findings.find(({ type }) => type.startsWith(system))?.test ??
    measurements[system].at(-1) ??
    null;
  return {
    status: findings[0]?.type ?? 'good',
    findings,
    lists: WORK_LISTS.filter(name =>
      findings.some(({ list }) => list === name),
    ),
    batteries,
    systems: { charging: resultOf('charging'), starting: resultOf('starting') },
    visits,
    lastVisit,
    archived,
    intervalDays,
    ...figuresOf({ batteries, findings }, intervalDays, overdueBefore),
  };
}

// What all of an asset's tests say now. docs/standing.md describes the result.
export const standingOf = ({ asset, tests, intervalDays, now }) =>
  standingAfter(visitsOf(countingTests(asset, tests)), {
    asset,
    archived: isArchived(asset, tests),
    intervalDays,
    now,
  });

// The standing as the visit with this test ended, or null if the test is of no battery of the asset.
// A visit of samples stands alone, so that trying a round shows something and changes nothing.
export function standingAtVisit({ asset, tests, intervalDays }, testId) {
  const ofSamples = tests.some(test => test.id === testId && isSample(test));
  const visits = visitsOf(
    tests
      .filter(isOfBatteryIn(asset))
      .filter(test => isSample(test) === ofSamples),
  );
  const visit = visitWith(testId, visits);
  if (!visit) {
    return null;
  }
  const upTo = ofSamples ? [visit] : visits.slice(0, visits.indexOf(visit) + 1);
  const then = {
    asset,
    archived: false,
    intervalDays,
    now: visit.endTime,
    lastVisit: visit,
  };
  return { ...standingAfter(upTo, then), visit, ofSamples };
}

// Each visit that standingAtVisit would find, with only those tests whose battery is known.
export function visitsToShow(asset, tests) {
  const fitted = tests.filter(isOfBatteryIn(asset));
  return [fitted.filter(test => !isSample(test)), fitted.filter(isSample)]
    .flatMap(visitsOf)
    .map(visit => ({
      ...visit,
      tests: visit.tests.filter(test => !test.addsOnly),
    }))
    .filter(visit => visit.tests.length > 0);
}

export const watchFindingOf = (test, standing) =>
  standing?.findings.find(
    finding => finding.type === 'watch' && finding.test.id === test.id,
  );

// The findings of one test as they stood at its visit, worst first. It needs no asset.
export function findingsOfTest(test, { asset, tests = [] } = {}) {
  const position = positionOf(test);
  const own = faultsOf(test).map(type =>
    type === batteryStatusOf(test) ? { type, position, test } : { type, test },
  );
  const standing = asset && standingAtVisit({ asset, tests }, test.id);
  return own.concat(watchFindingOf(test, standing) ?? []);
}

// What is wrong with the asset today that this test doesn't show, so that no test passes for an all-clear.
export function findingsBeside(test, { asset, tests }) {
  if (!asset || isSample(test)) {
    return [];
  }
  const open = standingOf({ asset, tests }).findings.filter(
    finding => !isDue(finding),
  );
  const shown = open.length > 0 ? findingsOfTest(test, { asset, tests }) : [];
  const keys = shown.map(keyOfFinding);
  return open.filter(finding => !keys.includes(keyOfFinding(finding)));
}

// The test that this one's change in health is measured from, or null.
export function previousTest(test, { asset, tests }) {
  const counting = asset ? countingTests(asset, tests) : [];
  const visit = visitWith(test.id, visitsOf(counting));
  return visit ? chargedBefore(visit, trendUpTo(test, counting)) : null;
}

// What Declined stores in `declinedTestIds`: the tests behind the findings in view.
export const declinableTestIds = ({ findings }) => [
  ...new Set(
    findings.filter(finding => !isDue(finding)).map(({ test }) => test.id),
  ),
];
