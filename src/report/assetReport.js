import { MOST_LINES } from '../present/chartGeometry.js';
import { describeTest, verdictWord } from '../present/wording.js';
import { assetOverview, weakestText } from './assetOverview.js';
import { surveyAsset } from './assetSurvey.js';
import { labelled, mailOf } from './mail.js';
import { pdfName } from './naming.js';
import { sheetOf } from './paper.js';
import { batteryTables } from './parts/batteryTable.js';
import { reportDocument } from './parts/document.js';
import { masthead } from './parts/masthead.js';
import { testReport } from './testReport.js';

function pagesOf(subject, context) {
  const { asset, issuer, survey } = subject;
  const { t, format } = context;
  const { weakest, lastTestedTime } = survey.standing;
  const title = t('report:assetTitle');
  const times = weakest ? [format.timestamp(lastTestedTime)] : [];
  const overview = [
    masthead({ issuer, title, times }, context),
    ...assetOverview(subject, context),
  ];
  const tables = batteryTables(
    { title: t('report:table.heading'), rows: survey.rows },
    context,
  );
  const healthNote = t('report:footnotes.health');
  const footnotes = [healthNote, t('report:footnotes.table')];
  if (survey.rows.length <= MOST_LINES) {
    return [{ sections: [...overview, ...tables], footnotes }];
  }
  // A loose page must still say whose it is, and of which asset.
  const runningHead = masthead(
    { issuer: { name: issuer.name, contactLine: asset.name }, title, times },
    context,
  );
  return [
    { sections: overview, footnotes: [healthNote] },
    ...tables.map(table => ({
      sections: [runningHead, table],
      footnotes,
    })),
  ];
}

function summary({ survey, describe }, { t, format }) {
  const { tally, standing } = survey;
  const battery = standing.weakest && describe(standing.weakest).battery;
  return [
    [t('report:mail.assetAttached')],
    tally.map(
      ({ verdict, rows }) =>
        rows.length > 0 &&
        labelled(t, verdictWord(t, verdict), format.integer(rows.length)),
    ),
    battery
      ? [`${weakestText(t, survey)} (${battery.word})`, battery.advice]
      : [],
  ];
}

// Records are {asset, testsOfAsset, issuer}, and the settings are as for a test's report.
export function assetReport(records, settings) {
  const { asset, testsOfAsset, issuer } = records;
  const { t, format, paper } = settings;
  const context = { ...settings, sheet: sheetOf(paper) };
  const survey = surveyAsset(asset, testsOfAsset);
  const { weakest, lastTestedTime } = survey.standing;
  // With one battery, the latest test's report already says everything.
  if (weakest && asset.batteryCount === 1) {
    return testReport({ ...records, test: weakest }, settings);
  }
  const describe = test =>
    describeTest(test, {
      t,
      format,
      testIntervalDays: issuer.testIntervalDays,
      assetKind: asset.kind,
    });
  const subject = { ...records, survey, describe };
  const kind = t('report:assetTitle');
  const title = labelled(t, kind, asset.name);
  return {
    paper,
    html: reportDocument({ title, pages: pagesOf(subject, context) }, context),
    name: pdfName([kind, asset.name, weakest && format.date(lastTestedTime)]),
    mail: mailOf({
      asset,
      issuer,
      subject: title,
      paragraphs: summary(subject, context),
    }),
  };
}
