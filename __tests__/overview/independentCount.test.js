// Counts the seeded year again, from its plain facts and with none of the app's rules.
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { NOW, PERIODS, seededYear } from './seededYear.js';

const { groups, assets, facts: allFacts } = seededYear();
const facts = allFacts.filter(({ isSample }) => !isSample);
const isFailure = fact => ['worn', 'dead'].includes(fact?.result);

function countIn(timeZone) {
  const calendar = new Intl.DateTimeFormat('sv-SE', { timeZone });
  const dayAt = time => calendar.format(new Date(time));
  const days = new Map(facts.map(fact => [fact, dayAt(fact.time)]));
  const earlierAtPosition = new Map(
    facts.map(fact => [
      fact,
      facts.filter(
        ({ assetId, position, time }) =>
          assetId &&
          assetId === fact.assetId &&
          position === fact.position &&
          time < fact.time,
      ),
    ]),
  );

  function endOf(day) {
    let time = Date.parse(day) - 86_400_000;
    while (dayAt(time) <= day) {
      time += 3_600_000;
    }
    return Math.min(NOW, time - 1);
  }

  function wholeMonths(...ends) {
    const [from, to] = ends.map(fact => days.get(fact).split('-'));
    return (
      12 * (to[0] - from[0]) +
      (to[1] - from[1]) -
      (to[2] < from[2] &&
      +to[2] < new Date(Date.UTC(to[0], to[1], 0)).getUTCDate()
        ? 1
        : 0)
    );
  }

  function assetsAt(end, chosen) {
    return chosen.flatMap(asset => {
      const own = facts.filter(
        ({ assetId, time }) => assetId === asset.id && time <= end,
      );
      const archived = Date.parse(asset.archivedAt);
      if (
        Date.parse(asset.updatedAt) > end ||
        (archived <= end && own.every(({ time }) => time <= archived))
      ) {
        return [];
      }
      const latest = Array.from({ length: asset.batteryCount }, (_, index) =>
        own.findLast(({ position }) => position === index + 1),
      );
      const interval =
        asset.testIntervalDays ?? (asset.groupId === groups[0].id ? 20 : 90);
      const isFresh = fact => end - fact?.time <= interval * 86_400_000;
      return {
        failures: latest.filter(isFailure),
        onTime: interval ? latest.every(isFresh) : null,
      };
    });
  }

  return (groupId, { first, last }) => {
    const chosen = assets.filter(
      asset => !groupId || asset.groupId === groupId,
    );
    const isWithin = fact => days.get(fact) >= first && days.get(fact) <= last;
    const tests = facts
      .filter(isWithin)
      .filter(
        ({ assetId }) => !groupId || chosen.some(({ id }) => id === assetId),
      );
    const failed = tests.filter(isFailure).filter(fact => {
      const all = [...earlierAtPosition.get(fact), fact];
      const ofBattery = all.slice(
        Math.max(
          0,
          all.findLastIndex(each => each.isNew),
        ),
      );
      return ofBattery.filter(isWithin).find(isFailure) === fact;
    });
    const replaced = tests.filter(({ isNew }) => isNew);
    const fleet = assetsAt(endOf(last), chosen);
    const toOrder = {};
    for (const { ratedCca } of fleet.flatMap(({ failures }) => failures)) {
      toOrder[`12 agm ${ratedCca}`] = (toOrder[`12 agm ${ratedCca}`] ?? 0) + 1;
    }
    const shareOf = id => {
      const theirs = list => list.filter(({ authorId }) => authorId === id);
      return {
        tests: theirs(tests).length,
        failed: theirs(failed).length,
        replaced: theirs(replaced).length,
        assets: new Set(theirs(tests).flatMap(({ assetId }) => assetId ?? []))
          .size,
      };
    };
    return {
      assets: fleet.length,
      withFailure: fleet.filter(({ failures }) => failures.length > 0).length,
      onTime: fleet.filter(({ onTime }) => onTime).length,
      late: fleet.filter(({ onTime }) => onTime === false).length,
      tests: tests.length,
      failed: failed.length,
      replaced: replaced.length,
      lives: replaced
        .flatMap(fact => {
          const fitted = earlierAtPosition
            .get(fact)
            .findLast(({ isNew }) => isNew);
          return fitted ? wholeMonths(fitted, fact) : [];
        })
        .sort(),
      toOrder,
      authors: Object.fromEntries(
        [...new Set(tests.map(({ authorId }) => authorId))].map(id => [
          id,
          shareOf(id),
        ]),
      ),
    };
  };
}

const ZONES = ['America/Los_Angeles', 'Pacific/Auckland'];
const COUNTS = Object.fromEntries(ZONES.map(zone => [zone, countIn(zone)]));

test.each(ZONES)('a year’s figures in %s equal an independent count', zone => {
  const program = fileURLToPath(new URL('printFigures.js', import.meta.url));
  const results = JSON.parse(
    execFileSync(process.execPath, [program], {
      env: { ...process.env, TZ: zone },
    }),
  );
  const count = COUNTS[zone];

  expect(results).toHaveLength(2 * PERIODS.length);
  for (const { groupId, period, onScreen, inReport } of results) {
    const expected = count(groupId, period);
    expect({ period, onScreen, inReport }).toEqual({
      period,
      onScreen: expected,
      inReport: expected,
    });
  }
  expect(results[11].trend).toMatchObject(
    PERIODS.slice(6, 12).map(month => {
      const { onTime, late, failed } = count(null, month);
      return {
        onTimePct: Math.round((100 * onTime) / (onTime + late)),
        failed,
      };
    }),
  );
});

test('the year has tests that the two zones put in different months', () => {
  const [west, east] = ZONES.map(zone =>
    PERIODS.slice(0, 12).map(month => COUNTS[zone](null, month).tests),
  );
  expect(west).not.toEqual(east);
});
