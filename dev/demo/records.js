import { randomUUID } from 'node:crypto';
import { isStandby } from '../../rules/assetKinds.js';
import { DAY_MS } from '../../rules/standing/history.js';
import { writeTesterCode } from '../../rules/testerCode.js';
import { seededRandom } from '../../test/records.js';

// A plan is an asset's fields, and:
//   health    for each battery, its percentage at each visit, oldest first.
//             '-' is skipped, and '62>100' is tested, replaced and tested again
//   daysAgo   when the last visit was
//   latest    by position, the readings and notes in which that visit differs from the usual
//   fitted    {monthsAgo, warrantyMonths?} of the first batteries
//   group     its fields. Only work for a group has job numbers and battery serials
//   archived, declined
const DAYS_BETWEEN_VISITS = 88;
const NEW_WARRANTY_MONTHS = 24;
const MINUTE_MS = 60_000;
const RESTING_VOLTS = { flooded: 12.52, agm: 12.66 };
const FLOAT_VOLTS = 13.44;

const random = seededRandom(1);
const volts = value => Number(value.toFixed(2));
const iso = time => new Date(time).toISOString();

function readingOf({ battery, hasEngine, kind }, health) {
  const usual = isStandby(kind)
    ? FLOAT_VOLTS
    : RESTING_VOLTS[battery.batteryType];
  return {
    ...battery,
    measuredCca: Math.round((battery.ratedCca * health) / 100),
    ocv: volts(((usual + random() * 0.16) * battery.nominalV) / 12),
    crankV: hasEngine ? volts(8.8 + health * 0.016 + random() * 0.2) : null,
    chargeV: hasEngine ? volts(13.9 + random() * 0.6) : null,
  };
}

// Today's visits are just past, and the others fall in working hours.
function endOfVisit(daysAgo, name) {
  const time = new Date(Date.now() - daysAgo * DAY_MS);
  const minutes = (daysAgo * 977 + name.length * 53) % 420;
  return daysAgo < 1 ? time.getTime() : time.setHours(9, minutes);
}

// What was entered with a battery's first test.
function identityOf({ fitted, group }, newBattery) {
  if (!fitted && !newBattery) {
    return {};
  }
  const batterySerial = group && `B${Math.floor(1e7 + random() * 9e7)}`;
  if (newBattery) {
    return { batterySerial, warrantyMonths: NEW_WARRANTY_MONTHS };
  }
  const fittedMs = Date.now() - (fitted.monthsAgo * 30.5 + 5) * DAY_MS;
  return {
    batterySerial,
    warrantyMonths: fitted.warrantyMonths,
    fittedOn: iso(fittedMs).slice(0, 10),
  };
}

// Each visit's scans in order, as {position, health, newBattery}.
function scansByVisit({ health }) {
  const histories = health.map(text => text.split(' '));
  return (histories[0] ?? []).map((_, visit) =>
    histories.flatMap((history, slot) =>
      (history[visit].match(/[\d.]+/g) ?? []).map((percent, turn) => ({
        position: slot + 1,
        health: Number(percent),
        newBattery: turn > 0,
      })),
    ),
  );
}

function testsOf(plan, assetId, testerSerial) {
  const visits = scansByVisit(plan);
  return visits.flatMap((scans, visit) => {
    const visitsSince = visits.length - 1 - visit;
    const daysAgo = plan.daysAgo + visitsSince * DAYS_BETWEEN_VISITS;
    const endMs = endOfVisit(daysAgo, plan.name);
    const job = 24_000 - Math.round(daysAgo * 10) + plan.name.length;
    return scans.map(({ position, health, newBattery }, turn) => {
      const { notes, ...changes } =
        (visitsSince === 0 && plan.latest?.[position]) || {};
      const createdAt = iso(endMs - (scans.length - 1 - turn) * MINUTE_MS);
      return {
        id: randomUUID(),
        rawCode: writeTesterCode({
          testerSerial,
          testedAt: `${createdAt.slice(0, 16)}Z`,
          ...readingOf(plan, health),
          ...changes,
        }),
        createdAt,
        updatedAt: createdAt,
        datedBy: 'phone',
        assetId,
        position: plan.health.length > 1 ? position : null,
        newBattery,
        batteryCode: plan.batteryCode,
        jobNumber: plan.group && String(job),
        notes,
        ...((visit === 0 || newBattery) && identityOf(plan, newBattery)),
      };
    });
  });
}

// Turns plans into the records that a phone would have uploaded.
export function recordsOf(plans, testerSerial) {
  const updatedAt = iso(Date.now());
  const groups = [...new Set(plans.flatMap(plan => plan.group ?? []))].map(
    group => ({ ...group, id: randomUUID(), updatedAt }),
  );
  const histories = plans.map(plan => {
    const id = randomUUID();
    const tests = testsOf(plan, id, testerSerial);
    const last = tests.at(-1);
    const asset = {
      ...plan,
      id,
      batteryCount: plan.health.length || 1,
      groupId: groups.find(({ name }) => name === plan.group?.name)?.id,
      archivedAt: plan.archived && iso(Date.parse(last.createdAt) + DAY_MS),
      declinedTestIds: plan.declined && [last.id],
      createdAt: tests[0]?.createdAt ?? updatedAt,
      updatedAt,
    };
    return { asset, tests };
  });
  return {
    groups,
    assets: histories.map(({ asset }) => asset),
    tests: histories.flatMap(({ tests }) => tests),
  };
}
