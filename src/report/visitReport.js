import { standingAtVisit } from '../../rules/standing.js';
import { onPaper } from './paper.js';
import {
  describeStanding,
  standingPages,
  standingReport,
} from './standing/standingReport.js';
import { testReport } from './testReport.js';

// Null for a test that is of no battery of an asset, and so of no visit.
function describeVisit(records, context) {
  const { test, asset, testsOfAsset: tests, intervalDays } = records;
  const standing =
    asset && standingAtVisit({ asset, tests, intervalDays }, test.id);
  return standing
    ? describeStanding(
        { ...records, standing, time: standing.visit.endTime, ofVisit: true },
        context,
      )
    : null;
}

// A visit's pages alone, to go behind another report's in one document.
export function visitPages(records, context) {
  const subject = describeVisit(records, context);
  return subject ? standingPages(subject, context) : [];
}

// The visit that includes `test`, as things stood when it ended. Records and settings are as for a test's report.
export function visitReport(records, settings) {
  const context = onPaper(settings);
  const subject = describeVisit(records, context);
  return subject
    ? standingReport(subject, context)
    : testReport(records, settings);
}
