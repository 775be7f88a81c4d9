import { positionOf } from '../../rules/history.js';
import { healthBars, MOST_LINES } from '../present/chartGeometry.js';
import {
  batteryRatingText,
  describeTest,
  verdictWord,
} from '../present/wording.js';
import { surveyAsset } from './assetSurvey.js';
import { labelled, mailOf } from './mail.js';
import { technicianOf } from './maker.js';
import { pdfName } from './naming.js';
import { sheetOf } from './paper.js';
import { batteryTables } from './parts/batteryTable.js';
import { barChart, chartSize } from './parts/charts.js';
import { reportDocument } from './parts/document.js';
import { assetFacts, facts } from './parts/facts.js';
import { masthead } from './parts/masthead.js';
import { cautionNotice, notices } from './parts/notices.js';
import { readings } from './parts/readings.js';
import { tallyCell, verdictCard } from './parts/verdictCard.js';
import { trendOfEach, trendOfString } from './trends.js';

const MOST_POSITIONS_NAMED = 6;

// The value that every test has, or null where they differ.
function common(tests, valueOf) {
  const values = new Set(tests.map(valueOf));
  return values.size === 1 ? [...values][0] : null;
}

function surveyFacts({ asset, survey, maker }, context) {
  const { t, format } = context;
  const { rows, latestTests, standing } = survey;
  const alike = common(
    latestTests,
    test => `${test.nominalV} ${test.batteryType} ${test.ratedCca}`,
  );
  const batteries = {
    heading: t('report:batteries'),
    lead: t('report:batteryCount', { count: rows.length }),
    lines: [
      { text: alike && batteryRatingText(t, latestTests[0]) },
      { label: t('report:code'), text: asset.batteryCode },
    ],
  };
  const tests = {
    heading: t('report:lastTested'),
    lead: standing.weakest
      ? format.longDate(standing.lastTestedTime)
      : verdictWord(t, 'not_tested'),
    lines: [
      {
        label: t('report:technician'),
        text: common(latestTests, test => technicianOf(test, maker)),
      },
      {
        label: t('battery:fields.testerSerial'),
        text: common(latestTests, test => test.testerSerial),
      },
    ],
  };
  return facts([assetFacts(t, asset), batteries, tests], context);
}

function cautionNotices({ survey, describe }, { t }) {
  return notices(
    survey.cautions.map(({ key, rows }) => {
      const caution = describe(rows[0].test).cautions.find(
        each => each.key === key,
      );
      const which = t(
        rows.length > MOST_POSITIONS_NAMED
          ? 'report:batteryCount'
          : 'report:positions',
        {
          count: rows.length,
          positions: rows.map(({ position }) => position).join(', '),
        },
      );
      const body =
        survey.rows.length > 1
          ? labelled(t, which, caution.body)
          : caution.body;
      return cautionNotice({ ...caution, body });
    }),
  );
}

function weakestText(t, { rows, standing }) {
  return rows.length > 1
    ? t('report:weakest', { position: positionOf(standing.weakest) })
    : t('battery:battery');
}

function weakestCard({ survey, describe }, context) {
  const test = survey.standing.weakest;
  return verdictCard(
    {
      test,
      heading: weakestText(context.t, survey),
      battery: describe(test).battery,
      cells: survey.tally.map(each => tallyCell(each, context)),
    },
    context,
  );
}

function charts({ survey, describe }, context) {
  const { t } = context;
  const { standing, lives, rows, latestTests } = survey;
  const bars = () =>
    barChart(
      {
        chart: healthBars(standing, chartSize(context)),
        heading: t('report:healthOfEach'),
        caption: weakestText(t, survey),
      },
      context,
    );
  if (rows.length > MOST_LINES) {
    return [bars(), trendOfString(lives, context)];
  }
  if (lives.flatMap(({ tests }) => tests).length > latestTests.length) {
    return [trendOfEach(lives, context)];
  }
  const test = standing.weakest;
  return [
    rows.length > 1
      ? bars()
      : readings({ test, charge: describe(test).charge }, context),
  ];
}

function pagesOf(subject, context) {
  const { asset, maker, survey } = subject;
  const { t, format } = context;
  const { weakest, lastTestedTime } = survey.standing;
  const title = t('report:assetTitle');
  const subtitle = weakest && format.timestamp(lastTestedTime);
  const overview = [
    masthead({ maker, title, subtitle }, context),
    surveyFacts(subject, context),
    ...(weakest
      ? [
          cautionNotices(subject, context),
          weakestCard(subject, context),
          ...charts(subject, context),
        ]
      : []),
  ];
  const tables = batteryTables(survey.rows, context);
  const healthNote = t('report:footnotes.health');
  const footnotes = [healthNote, t('report:footnotes.table')];
  if (survey.rows.length <= MOST_LINES) {
    return [{ sections: [...overview, ...tables], footnotes }];
  }
  // A loose page must still say whose it is, and of which asset.
  const runningHead = masthead(
    { maker: { name: maker.name, contactLine: asset.name }, title, subtitle },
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
      ({ verdict, count }) =>
        count > 0 &&
        labelled(t, verdictWord(t, verdict), format.integer(count)),
    ),
    battery
      ? [`${weakestText(t, survey)} (${battery.word})`, battery.advice]
      : [],
  ];
}

// Records are {asset, testsOfAsset, maker}, and the settings are as for a test's report.
export function assetReport(records, settings) {
  const { asset, testsOfAsset, maker } = records;
  const { t, format, paper } = settings;
  const context = { ...settings, sheet: sheetOf(paper) };
  const survey = surveyAsset(asset, testsOfAsset);
  const describe = test =>
    describeTest(test, {
      t,
      format,
      testIntervalDays: maker.testIntervalDays,
      assetKind: asset.kind,
    });
  const subject = { ...records, survey, describe };
  const { weakest, lastTestedTime } = survey.standing;
  const kind = t('report:assetTitle');
  const title = labelled(t, kind, asset.name);
  return {
    paper,
    html: reportDocument({ title, pages: pagesOf(subject, context) }, context),
    name: pdfName([kind, asset.name, weakest && format.date(lastTestedTime)]),
    mail: mailOf({
      asset,
      maker,
      subject: title,
      paragraphs: summary(subject, context),
    }),
  };
}
