import {
  DAY_MS,
  effectiveTime,
  positionOf,
} from '../../rules/standing/history.js';
import { memoizeIn } from '../../rules/support/memoize.js';
import { reportNumber, reportNumberIn } from '../../rules/codes/reportCode.js';
import { visitsToShow } from '../../rules/standing.js';
import { selectAssetById } from './assets.js';
import { selectRecentTests, selectTestsOfAsset } from './tests.js';

const isOfSeveralBatteries = ({ tests }) =>
  tests.some(test => positionOf(test) !== positionOf(tests[0]));

// From each test's id to its visit, for visits to several batteries. Samples make visits of their own.
function indexVisits(tests, batteryCount) {
  const visits = visitsToShow({ batteryCount }, tests).filter(
    isOfSeveralBatteries,
  );
  return new Map(
    visits.flatMap(visit => visit.tests.map(({ id }) => [id, visit])),
  );
}

const visitIndexOf = memoizeIn(new WeakMap(), tests =>
  memoizeIn(new Map(), batteryCount => indexVisits(tests, batteryCount)),
);

// The month in which a test's visit began, allowing it a week. Tests saved before that need not be unpacked.
const monthOfVisit = memoizeIn(new WeakMap(), test =>
  new Date(effectiveTime(test) - 7 * DAY_MS).toISOString().slice(0, 7),
);

function visitOf(state, test) {
  const asset = selectAssetById(state, test.assetId);
  if (asset?.batteryCount > 1) {
    const tests = selectTestsOfAsset(state, asset.id, monthOfVisit(test));
    return visitIndexOf(tests)(asset.batteryCount).get(test.id);
  }
}

// A row keeps its reference for as long as its test does.
const rowMaker = isVisit =>
  memoizeIn(new WeakMap(), test => ({ id: test.id, test, isVisit }));
const [testRow, visitRow] = [rowMaker(false), rowMaker(true)];

// A search that finds one test of a visit, as by its battery's serial, leads to that test.
// A visit's report has its first test's number, so that number leads to the visit.
function rowsOf(state, tests, query) {
  const number = query && reportNumberIn(query);
  const rows = new Map();
  for (const test of tests) {
    const visit = visitOf(state, test);
    const first = rows.get(visit)?.test;
    const isVisit =
      visit && (first || !query || reportNumber(visit.tests[0]) === number);
    rows.set(visit ?? test, (isVisit ? visitRow : testRow)(first ?? test));
  }
  return [...rows.values()];
}

// The first `limit` rows of selectRecentTests, as {id, test, isVisit}. A visit to several batteries is one row,
// held by its newest test, so no page ends in the middle of one.
export function selectRecentRows(state, { limit, ...filter }) {
  for (let most = 4 * limit; ; most *= 4) {
    const tests = selectRecentTests(state, { ...filter, limit: most });
    const rows = rowsOf(state, tests, filter.query);
    if (rows.length > limit || tests.length < most) {
      return rows.slice(0, limit);
    }
  }
}
