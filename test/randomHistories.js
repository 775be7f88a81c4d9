import { ASSET_KINDS } from '../rules/assetKinds.js';
import { DAY_MS } from '../rules/standing/history.js';
import { createBuilders, seededRandom } from './records.js';

const MINUTE_MS = 60_000;
export const HISTORY_MS = 500 * DAY_MS;

// Some gaps are just under and just over that between two visits.
const VISITS_DAYS_AGO = [400, 200, 95, 60, 20, 2.5, 1.7, 1, 0.1];
const CLOCK_ERRORS_MS = [-5 * MINUTE_MS, -3 * DAY_MS, -900 * DAY_MS, DAY_MS];
const ODD_READINGS = [
  { measuredCca: 440 },
  { measuredCca: 720 },
  { measuredCca: 350, ocv: 12.1 },
  { ocv: 9.4 },
  { ocv: 6.3 },
  { nominalV: 6 },
  { ocv: 12.42 },
  { ocv: 14.9 },
  { ratedCca: 1100 },
  { chargeV: 16.4 },
  { chargeV: 12.2 },
  { crankV: 8.4 },
  { testerSerial: 'SAMPLE01' },
];

const iso = time => new Date(time).toISOString();

// Assets with all that can happen to one in the HISTORY_MS before `now`.
// Gives `ours`, a `teammate`'s second scans of some codes, and `theirs`: a connection's, linked to our assets.
export function randomHistories(seed, assetCount, now) {
  const { buildAsset, buildGroup, buildId, buildTest } = createBuilders(seed);
  const random = seededRandom(seed + 1000);
  const chance = share => random() < share;
  const pick = list => list[Math.floor(random() * list.length)];
  const sometimes = (share, list) => (chance(share) ? pick(list) : undefined);
  const updatedAt = iso(now - HISTORY_MS);

  function testOf(asset, position, time, oddness) {
    const isOnFloat = asset.kind === 'ups';
    return buildTest({
      assetId: asset.id,
      position,
      createdAt: iso(time),
      datedBy: chance(0.8) ? 'phone' : sometimes(0.5, ['tester']),
      newBattery: chance(0.06),
      reading: {
        testedAt: iso(time + (sometimes(0.2, CLOCK_ERRORS_MS) ?? 0)),
        ratedCca: 1000,
        measuredCca: pick([880, 900, 930, 950, 990]),
        ocv: isOnFloat ? 13.5 : 12.76,
        crankV: sometimes(0.3, [10.2]) ?? null,
        chargeV: sometimes(0.3, [14.2]) ?? null,
        ...sometimes(oddness, ODD_READINGS),
        ...sometimes(oddness / 2, ODD_READINGS),
      },
    });
  }

  function visitTo(asset, startTime, oddness) {
    const all = Array.from({ length: asset.batteryCount }, (_, at) => at + 1);
    const positions = [
      ...all.filter(() => !chance(oddness)),
      sometimes(0.3, all),
      sometimes(0.1, [asset.batteryCount + 1]),
    ];
    return positions
      .filter(Boolean)
      .map((position, index) =>
        testOf(asset, position, startTime + 2 * index * MINUTE_MS, oddness),
      );
  }

  function testsOf(asset, share, offsetMs) {
    const oddness = pick([0, 0.1, 0.3]);
    return VISITS_DAYS_AGO.filter(() => chance(share)).flatMap(days =>
      visitTo(asset, now - Math.round(days * DAY_MS) + offsetMs, oddness),
    );
  }

  function scannedAgain(test) {
    const createdAt = iso(Date.parse(test.createdAt) + MINUTE_MS / 2);
    const place = chance(0.5) && { assetId: null, position: null };
    return {
      ...test,
      ...place,
      id: buildId(),
      createdAt,
      updatedAt: createdAt,
    };
  }

  const groups = [null, 0, 30].map(testIntervalDays =>
    buildGroup({ testIntervalDays, updatedAt }),
  );
  const ours = { groups, assets: [], tests: [] };
  const theirs = { assets: [], tests: [] };
  const teammate = { tests: [] };
  for (let number = 1; number <= assetCount; number += 1) {
    const asset = buildAsset({
      name: `Unit ${String(number).padStart(3, '0')}`,
      kind: pick(ASSET_KINDS),
      batteryCount: pick([1, 1, 1, 2, 4, 4, 8]),
      groupId: sometimes(0.5, groups)?.id,
      testIntervalDays: sometimes(0.2, [0, 14, 365]),
      archivedAt: sometimes(0.15, [
        iso(now - 30 * DAY_MS),
        iso(now - MINUTE_MS),
      ]),
      updatedAt,
    });
    const tests = testsOf(asset, 0.3, 0);
    const declined = chance(0.25) ? tests.slice(-6) : [];
    const linked = chance(0.3) && {
      ...buildAsset({ name: `Their unit ${number}`, updatedAt }),
      batteryCount: pick([asset.batteryCount, 1, 3]),
    };
    ours.assets.push({
      ...asset,
      declinedTestIds: declined.map(({ id }) => id),
      linkedAssetIds: linked ? [linked.id] : null,
    });
    ours.tests.push(...tests);
    teammate.tests.push(...tests.filter(() => chance(0.1)).map(scannedAgain));
    if (linked) {
      theirs.assets.push(linked);
      theirs.tests.push(...testsOf(linked, 0.2, 41 * MINUTE_MS));
    }
  }
  return { ours, teammate, theirs };
}
