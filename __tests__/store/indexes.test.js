import fc from 'fast-check';
import { WORK_LISTS } from '../../rules/standing/findings.js';
import { positionOf } from '../../rules/standing/history.js';
import { intervalDaysOf, standingOf } from '../../rules/standing.js';
import { recordsChanged } from '../../src/Store/actions.js';
import { selectAssetList } from '../../src/Store/assets.js';
import {
  selectStanding,
  selectWorkCounts,
  selectWorkList,
} from '../../src/Store/fleet.js';
import { recordsReducer } from '../../src/Store/records/reducer.js';
import {
  selectRecentTests,
  selectTestsOfAsset,
} from '../../src/Store/tests.js';
import { toRow } from '../../src/sync/rows.js';
import { packTest } from '../../src/sync/cache/testLines.js';
import {
  buildFleet,
  buildGroup,
  buildId,
  deleted,
} from '../../test/records.js';

const FLEET = buildFleet({ testCount: 50, assetCount: 9 });
const GROUPS = [buildGroup(), buildGroup()];
const [OURS, THEIRS] = [FLEET.assets.slice(0, 6), FLEET.assets.slice(6)];
const SECOND_SCANS = FLEET.tests.slice(25).map((test, at) => ({
  ...test,
  id: buildId(),
  createdAt: new Date(Date.parse(test.createdAt) + at + 1).toISOString(),
}));
const now = Date.parse(FLEET.tests.at(-1).createdAt);
const organization = { testIntervalDays: 300 };

const idsOf = records => records.map(({ id }) => id).sort();
const maybe = values => fc.constantFrom(undefined, ...values);

const versionsOf = (records, changes, tombstone = fc.constant({})) =>
  fc.uniqueArray(
    fc
      .tuple(fc.constantFrom(...records), fc.option(changes), tombstone)
      .map(([record, changed, ending]) =>
        changed ? { ...record, ...changed } : { ...deleted(record), ...ending },
      ),
    { selector: ({ id }) => id, maxLength: records.length, size: 'max' },
  );

const batteryCount = fc.constantFrom(1, 2);
const batch = fc.record({
  groups: versionsOf(GROUPS, fc.record({ testIntervalDays: maybe([0, 30]) })),
  ours: versionsOf(
    OURS,
    fc.record({
      batteryCount,
      groupId: maybe(idsOf(GROUPS)),
      archivedAt: maybe([undefined, FLEET.tests[45].createdAt]),
      declinedTestIds: maybe([idsOf(FLEET.tests.slice(40))]),
    }),
    fc.record({ mergedInto: maybe([OURS[0].id]) }),
  ),
  theirs: versionsOf(
    THEIRS,
    fc.record({
      batteryCount,
      sharedBy: fc.constant('them'),
      vin: maybe([OURS[0].vin, OURS[1].vin]),
    }),
  ),
  tests: versionsOf(
    [...FLEET.tests, ...SECOND_SCANS],
    fc
      .tuple(fc.constantFrom(...FLEET.assets), fc.constantFrom(1, 2))
      .map(([asset, position]) => ({
        assetId: asset.id,
        position,
        sharedBy: THEIRS.includes(asset) ? 'them' : undefined,
      })),
  ),
});

const actionOf = ({ groups, ours, theirs, tests }) =>
  recordsChanged({
    groups: groups.map(group => toRow('groups', group, 'synced')),
    assets: [...ours, ...theirs].map(asset => toRow('assets', asset, 'synced')),
    tests: tests.map(packTest),
    newTests: [],
  });

// Each of our assets with its group, tests and standing, worked out with no index.
function workOutAfresh(batches) {
  const latest = part => [
    ...new Map(
      batches.flatMap(each => each[part]).map(row => [row.id, row]),
    ).values(),
  ];
  const live = part => latest(part).filter(row => !row.deletedAt);
  return live('ours').map(asset => {
    const parts = [
      asset,
      ...latest('ours').filter(({ mergedInto }) => mergedInto === asset.id),
      ...live('theirs').filter(({ vin }) => vin && vin === asset.vin),
    ];
    const scans = parts.flatMap(part =>
      live('tests')
        .filter(({ assetId }) => assetId === part.id)
        .map(test => ({
          ...toRow('tests', test, 'synced'),
          addsOnly: part.sharedBy && part.batteryCount !== asset.batteryCount,
        })),
    );
    const rankOf = scan => `${Boolean(scan.sharedBy)} ${scan.createdAt}`;
    const tests = scans.filter(
      scan =>
        !scans.some(
          other =>
            other.rawCode === scan.rawCode &&
            positionOf(other) === positionOf(scan) &&
            rankOf(other) < rankOf(scan),
        ),
    );
    const group = live('groups').find(({ id }) => id === asset.groupId);
    const intervalDays = intervalDaysOf(asset, group, organization);
    return {
      id: asset.id,
      group,
      tests,
      ...standingOf({ asset, tests, intervalDays, now }),
    };
  });
}

function expectListsOf(state, groupId, expected) {
  const idsIn = (selector, filter) =>
    idsOf(selector(state, { groupId, now, ...filter }));
  for (const archived of [true, false]) {
    expect(idsIn(selectAssetList, { archived })).toEqual(
      idsOf(expected.filter(asset => asset.archived === archived)),
    );
  }
  for (const list of WORK_LISTS) {
    const listed = idsOf(expected.filter(({ lists }) => lists.includes(list)));
    expect(idsIn(selectWorkList, { list })).toEqual(listed);
    expect(selectWorkCounts(state, { groupId, now })[list]).toBe(listed.length);
  }
  const recent = selectRecentTests(state, { groupId });
  for (const { id, tests } of expected) {
    expect(idsOf(recent.filter(test => test.assetId === id))).toEqual(
      idsOf(tests),
    );
  }
}

test('after any edits, deletes, merges, joins and second scans, the indexes give what working it all out afresh gives', () => {
  const property = fc.property(
    fc.array(batch, { minLength: 3, maxLength: 6 }),
    batches => {
      let records;
      batches.forEach((each, at) => {
        records = recordsReducer(records, actionOf(each));
        const state = { records, session: { organization } };
        const expected = workOutAfresh(batches.slice(0, at + 1));

        for (const { id, tests, status, lists } of expected) {
          expect(idsOf(selectTestsOfAsset(state, id))).toEqual(idsOf(tests));
          expect(selectStanding(state, id, now)).toMatchObject({
            status,
            lists,
          });
        }
        const [{ id: groupId }] = GROUPS;
        expectListsOf(state, null, expected);
        expectListsOf(
          state,
          groupId,
          expected.filter(({ group }) => group?.id === groupId),
        );
      });
    },
  );

  fc.assert(property, { seed: 7, numRuns: 40 });
});
