import { reportNumber } from '../../rules/codes/reportCode.js';
import { selectRecentRows } from '../../src/Store/recentRows.js';
import { buildAsset } from '../../test/records.js';
import { stateWith, testAt } from '../overview/fleetState.js';

test('a visit report’s number finds the visit, and a later battery’s finds its test', () => {
  const truck = buildAsset({ batteryCount: 2 });
  const tests = [
    testAt('2026-12-01T10:00', truck, 97, { position: 1 }),
    testAt('2026-12-01T10:01', truck, 58, { position: 2 }),
  ];
  const state = stateWith({ assets: [truck], tests });
  expect(
    tests.flatMap(each =>
      selectRecentRows(state, { query: reportNumber(each), limit: 5 }),
    ),
  ).toMatchObject([{ isVisit: true }, { isVisit: false }]);
});
