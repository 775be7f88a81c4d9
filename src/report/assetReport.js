import { forecastOf } from '../../rules/batteries/forecast.js';
import { replacementsOf } from '../../rules/batteries/replacements.js';
import { standingOf } from '../../rules/standing.js';
import { onPaper } from './paper.js';
import { describeStanding, standingReport } from './standing/standingReport.js';
import { testReport } from './testReport.js';

// For an asset with one battery: its latest test, if that test's report covers the whole standing.
function testThatSaysAll(standing) {
  const [{ test, inLastVisit }, ...others] = standing.batteries;
  const shows = finding =>
    finding.test === test && finding.type !== 'overdue' && !finding.declined;
  const saysAll =
    others.length === 0 &&
    inLastVisit &&
    standing.findings.every(shows) &&
    !replacementsOf(standing).some(({ before }) => before);
  return saysAll ? test : null;
}

// An asset's standing now. Records are as for a test's report, less the test, and so are the settings.
export function assetReport(records, settings) {
  const { asset, testsOfAsset: tests, intervalDays } = records;
  const { now } = settings;
  const standing = standingOf({ asset, tests, intervalDays, now });
  const test = testThatSaysAll(standing);
  if (test) {
    return testReport({ ...records, test }, settings);
  }
  const context = onPaper(settings);
  const forecast = forecastOf(standing, now);
  return standingReport(
    describeStanding(
      { ...records, standing, forecast, time: now, ofVisit: false },
      context,
    ),
    context,
  );
}
