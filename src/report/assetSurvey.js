import { advise } from '../../rules/advice.js';
import {
  assetStanding,
  batteryLives,
  wasCharged,
} from '../../rules/history.js';

const TALLIED = ['good', 'charge_retest', 'replace', 'bad_cell', 'not_tested'];

function tallyOf(rows) {
  return TALLIED.map(verdict => ({
    verdict,
    count: rows.filter(
      ({ test }) => (test?.batteryVerdict ?? 'not_tested') === verdict,
    ).length,
  }));
}

// Each caution once, with the rows that it applies to.
function cautionsOf(testedRows, assetKind) {
  const rowsByCaution = new Map();
  for (const row of testedRows) {
    for (const key of advise(row.test, assetKind).cautions) {
      if (!rowsByCaution.has(key)) {
        rowsByCaution.set(key, []);
      }
      rowsByCaution.get(key).push(row);
    }
  }
  return [...rowsByCaution].map(([key, rows]) => ({ key, rows }));
}

// The figures of an asset's report, with no words yet.
export function surveyAsset(asset, testsOfAsset) {
  const allLives = batteryLives(testsOfAsset);
  // A shared asset comes without its number of batteries.
  const batteryCount = asset.sharedBy
    ? (allLives.at(-1)?.position ?? 1)
    : asset.batteryCount;
  const lives = allLives.filter(({ position }) => position <= batteryCount);
  const fitted = new Map(lives.map(({ position, tests }) => [position, tests]));
  const standing = assetStanding(
    { batteryCount },
    [...fitted.values()].map(tests => tests.at(-1)),
  );
  const rows = standing.latest.map((test, index) => ({
    position: index + 1,
    test,
    previous: fitted
      .get(index + 1)
      ?.findLast(each => each !== test && wasCharged(each)),
    isWeakest: batteryCount > 1 && test !== null && test === standing.weakest,
  }));
  const testedRows = rows.filter(({ test }) => test);
  return {
    standing,
    lives,
    rows,
    latestTests: testedRows.map(({ test }) => test),
    tally: tallyOf(rows),
    cautions: cautionsOf(testedRows, asset.kind),
  };
}
