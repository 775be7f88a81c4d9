import fc from 'fast-check';
import { assetStanding, workNeeded } from '../../rules/history.js';
import { recordsChanged } from '../../src/Store/actions.js';
import {
  selectAssetStandings,
  selectWorkCounts,
  selectWorkList,
} from '../../src/Store/fleet.js';
import { recordsReducer } from '../../src/Store/records/reducer.js';
import {
  selectRecentTests,
  selectTestsOfAsset,
} from '../../src/Store/tests.js';
import { toRow } from '../../src/sync/rows.js';
import { buildFleet, deleted } from '../../test/records.js';

const FLEET = buildFleet({ testCount: 120, assetCount: 45 });
const NOW = Date.parse(FLEET.tests.at(-1).createdAt);

const versionsOf = (kind, changes) =>
  fc.uniqueArray(
    fc
      .tuple(fc.constantFrom(...FLEET[kind]), fc.option(fc.record(changes)))
      .map(([record, changed]) =>
        toRow(
          kind,
          changed ? { ...record, ...changed } : deleted(record),
          'synced',
        ),
      ),
    { selector: ({ id }) => id, maxLength: 40, size: 'max' },
  );

const batch = fc.record({
  assets: versionsOf('assets', {
    batteryCount: fc.integer({ min: 1, max: 3 }),
  }),
  tests: versionsOf('tests', {
    assetId: fc.option(fc.constantFrom(...FLEET.assets.map(({ id }) => id))),
    sharedBy: fc.constantFrom(undefined, undefined, undefined, 'connection'),
  }),
});

const idsOf = records => records.map(({ id }) => id).sort();

function liveRows(batches, kind) {
  const latest = new Map(
    batches.flatMap(each => each[kind]).map(row => [row.id, row]),
  );
  return [...latest.values()].filter(row => !row.deletedAt);
}

test('after any changes, the indexes give what working it all out afresh gives', () => {
  const property = fc.property(
    fc.array(batch, { minLength: 1, maxLength: 8 }),
    batches => {
      const state = {
        records: batches
          .map(each => recordsChanged(each))
          .reduce(recordsReducer, undefined),
        session: { organization: { testIntervalDays: 300 } },
      };
      const [assets, tests] = ['assets', 'tests'].map(kind =>
        liveRows(batches, kind),
      );
      const testsOf = ({ id }) =>
        tests.filter(test => test.assetId === id && !test.sharedBy);
      const standingOf = asset => assetStanding(asset, testsOf(asset));

      expect(selectRecentTests(state, {})).toEqual(
        tests.sort((first, second) =>
          second.createdAt.localeCompare(first.createdAt),
        ),
      );
      expect(selectAssetStandings(state).size).toBe(assets.length);
      for (const asset of assets) {
        expect(idsOf(selectTestsOfAsset(state, asset.id))).toEqual(
          idsOf(testsOf(asset)),
        );
        expect(selectAssetStandings(state).get(asset.id)).toEqual(
          standingOf(asset),
        );
      }
      for (const [list, listed] of Object.entries(selectWorkList(state, NOW))) {
        expect(selectWorkCounts(state, NOW)[list]).toBe(listed.length);
        expect(idsOf(listed)).toEqual(
          idsOf(
            assets.filter(
              asset => workNeeded(standingOf(asset), 300, NOW)[list],
            ),
          ),
        );
      }
    },
  );

  fc.assert(property, { seed: 7, numRuns: 40 });
});
