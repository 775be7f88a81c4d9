import { createBuilders, seededRandom } from '../../test/records.js';

const HOUR_MS = 3_600_000;
const START = Date.parse('2025-12-20T00:00:00Z');
export const NOW = Date.parse('2027-01-19T15:00:00Z');

export const PERIODS = [
  ...[31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31].map((days, index) => {
    const month = `2026-${String(index + 1).padStart(2, '0')}`;
    return { first: `${month}-01`, last: `${month}-${days}` };
  }),
  { first: '2027-01-01', last: '2027-01-31' },
  { first: '2026-10-01', last: '2026-12-31' },
  { first: '2026-01-01', last: '2026-12-31' },
  // Los Angeles changes its clocks on the first of these days, and Auckland on the last.
  { first: '2026-03-08', last: '2026-04-05' },
];

// A year of visits at every hour of the day. `facts` says in plain terms what each test found.
export function seededYear() {
  const { buildAsset, buildGroup, buildId, buildTest } = createBuilders(15);
  const random = seededRandom(15);
  const below = limit => Math.floor(random() * limit);
  const oneOf = values => values[below(values.length)];
  const someTime = () => START + below(NOW - START);
  const iso = time => new Date(time).toISOString();
  const members = [buildId(), buildId(), buildId()].map(id => ({ id }));
  const groups = [buildGroup({ testIntervalDays: 20 }), buildGroup()];
  const assets = Array.from({ length: 60 }, (_, index) =>
    buildAsset({
      updatedAt: iso(index % 3 ? START : someTime()),
      batteryCount: oneOf([1, 1, 2, 4]),
      groupId: oneOf([...groups, null])?.id,
      testIntervalDays: oneOf([null, null, null, 0, 30]),
      archivedAt: index % 9 === 1 ? iso(someTime()) : null,
    }),
  );

  function factsOf(asset, index) {
    const facts = [];
    const end =
      asset.archivedAt && index % 2 ? Date.parse(asset.archivedAt) : NOW;
    const gap = () => (1 + below(index % 5 ? 1100 : 3500)) * HOUR_MS;
    for (
      let time = Date.parse(asset.updatedAt) + gap();
      time < end - 4 * HOUR_MS;
      time += 4 * HOUR_MS + gap()
    ) {
      const authorId = oneOf(members).id;
      for (let position = 1; position <= asset.batteryCount; position += 1) {
        facts.push({
          assetId: below(40) ? asset.id : null,
          position,
          authorId,
          time: time + position * HOUR_MS,
          result: oneOf([
            'good',
            'good',
            'good',
            'good',
            'worn',
            'dead',
            'flat',
          ]),
          ratedCca: 600 + 200 * (index % 3),
          isNew: below(8) === 0,
          isSample: below(30) === 0,
          // From the gallery, some days later.
          savedLate:
            below(20) === 0 && !asset.archivedAt && time < NOW - 200 * HOUR_MS,
        });
      }
    }
    return facts;
  }

  const facts = assets.flatMap(factsOf);
  const tests = facts.map(
    ({ assetId, position, authorId, ratedCca, ...fact }) =>
      buildTest({
        assetId,
        position,
        authorId,
        newBattery: fact.isNew,
        createdAt: iso(fact.time + (fact.savedLate ? 150 * HOUR_MS : 0)),
        datedBy: fact.savedLate ? 'tester' : 'phone',
        reading: {
          testerSerial: fact.isSample ? 'SAMPLE01' : `T${below(1e6)}`,
          testedAt: iso(fact.time),
          ratedCca,
          measuredCca: (ratedCca / 10) * (fact.result === 'good' ? 9 : 5),
          ocv: { dead: 9.4, flat: 12.1 }[fact.result] ?? 12.7,
        },
      }),
  );
  return { groups, assets, tests, members, facts };
}
