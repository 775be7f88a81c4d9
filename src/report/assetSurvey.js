import { advise } from '../../rules/advice.js';
import { forecastAsset } from '../../rules/forecast.js';
import {
  assetStanding,
  batteryLives,
  wasCharged,
} from '../../rules/history.js';

const LOWEST_LISTED = 5;
const VERDICTS = ['good', 'charge_retest', 'replace', 'bad_cell'];

function tallyOf(rows, { sharedBy }) {
  const tallied = sharedBy ? VERDICTS : [...VERDICTS, 'not_tested'];
  return tallied.map(verdict => ({
    verdict,
    rows: rows.filter(
      ({ test }) => (test?.batteryVerdict ?? 'not_tested') === verdict,
    ),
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
  const { batteryCount } = asset;
  const lives = batteryLives(testsOfAsset).filter(
    ({ position }) => position <= batteryCount,
  );
  const fitted = new Map(lives.map(({ position, tests }) => [position, tests]));
  const standing = assetStanding(
    asset,
    [...fitted.values()].map(tests => tests.at(-1)),
  );
  const everyRow = standing.latest.map((test, index) => ({
    position: index + 1,
    test,
    previous: fitted
      .get(index + 1)
      ?.findLast(each => each !== test && wasCharged(each)),
    isWeakest: test !== null && test === standing.weakest,
  }));
  const testedRows = everyRow.filter(({ test }) => test);
  // Another organization's battery may have tests that were not shared, so it is never called untested.
  const rows = asset.sharedBy ? testedRows : everyRow;
  return {
    standing,
    lives,
    rows,
    latestTests: testedRows.map(({ test }) => test),
    lowestRows: [...testedRows]
      .sort((first, second) => first.test.sohPct - second.test.sohPct)
      .slice(0, LOWEST_LISTED),
    tally: tallyOf(rows, asset),
    forecast: forecastAsset(asset, testsOfAsset)[0],
    cautions: cautionsOf(testedRows, asset.kind),
  };
}
