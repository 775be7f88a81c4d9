import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../rules/history.js';
import { writeTesterCode } from '../../rules/testerCode.js';
import { seededRandom } from '../../test/records.js';

const DAYS_BETWEEN_VISITS = 88;
const MINUTE_MS = 60_000;
const RESTING_VOLTS = { flooded: 12.52, agm: 12.66 };

const random = seededRandom(1);
const volts = value => Number(value.toFixed(2));

function readingOf({ battery, hasEngine }, health) {
  const resting = RESTING_VOLTS[battery.batteryType] + random() * 0.16;
  return {
    ...battery,
    measuredCca: Math.round((battery.ratedCca * health) / 100),
    ocv: volts((resting * battery.nominalV) / 12),
    crankV: hasEngine ? volts(8.2 + health * 0.022 + random() * 0.2) : null,
    chargeV: hasEngine ? volts(13.9 + random() * 0.6) : null,
  };
}

// Today's visits are just past, and the others fall in working hours.
function endOfVisit(daysAgo) {
  const time = new Date(Date.now() - daysAgo * DAY_MS);
  return daysAgo < 1 ? time.getTime() : time.setHours(9, (daysAgo * 977) % 420);
}

function testsOfBattery(plan, asset, position, testerSerial) {
  const healths = plan.health[position - 1].split(' ').map(Number);
  const { position: changed = 1, notes, ...changes } = plan.latest ?? {};

  return healths.map((health, visit) => {
    const visitsSince = healths.length - 1 - visit;
    const isChanged = visitsSince === 0 && position === changed;
    const savedMs =
      endOfVisit(plan.daysAgo + visitsSince * DAYS_BETWEEN_VISITS) -
      (asset.batteryCount - position) * MINUTE_MS;
    const createdAt = new Date(savedMs).toISOString();
    return {
      id: randomUUID(),
      rawCode: writeTesterCode({
        testerSerial,
        testedAt: `${createdAt.slice(0, 16)}Z`,
        ...readingOf(plan, health),
        ...(isChanged && changes),
      }),
      createdAt,
      updatedAt: createdAt,
      assetId: asset.id,
      position: asset.batteryCount > 1 ? position : null,
      newBattery: health > healths[visit - 1],
      batteryCode: asset.batteryCode,
      notes: isChanged ? notes : null,
    };
  });
}

// Turns plans from fleets.js into the records that a phone would have uploaded.
export function recordsOf(plans, testerSerial) {
  const assets = plans.map(plan => ({
    ...plan,
    id: randomUUID(),
    batteryCount: plan.health.length || 1,
    updatedAt: new Date().toISOString(),
  }));
  const tests = plans.flatMap((plan, index) =>
    plan.health.flatMap((_, slot) =>
      testsOfBattery(plan, assets[index], slot + 1, testerSerial),
    ),
  );
  return { assets, tests };
}
