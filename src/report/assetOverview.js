import { positionOf } from '../../rules/history.js';
import { healthBars, MOST_LINES } from '../present/chartGeometry.js';
import {
  batteryRatingText,
  positionsText,
  verdictWord,
} from '../present/wording.js';
import { codeOfAsset, ratingOf } from './batteryProduct.js';
import { labelled } from './mail.js';
import { technicianOf } from './issuer.js';
import { batteryTables } from './parts/batteryTable.js';
import { barChart, chartSize } from './parts/charts.js';
import { assetFacts, facts } from './parts/facts.js';
import { cautionNotice, notices } from './parts/notices.js';
import { tallyCell, verdictCard } from './parts/verdictCard.js';
import { stringTrend } from './stringTrend.js';
import { trendOfEach, trendOfString } from './trends.js';

// The value that every test has, or null where they differ.
function common(tests, valueOf) {
  const values = new Set(tests.map(valueOf));
  return values.size === 1 ? [...values][0] : null;
}

function surveyFacts({ asset, testsOfAsset, survey, issuer }, context) {
  const { t, format } = context;
  const { rows, latestTests, standing } = survey;
  const alike = common(latestTests, ratingOf);
  const batteries = {
    heading: t('battery:batteries'),
    lead: t(asset.sharedBy ? 'report:sharedCount' : 'battery:count', {
      count: rows.length,
    }),
    lines: [
      { text: alike && batteryRatingText(t, latestTests[0]) },
      { label: t('report:code'), text: codeOfAsset(asset, testsOfAsset) },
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
        text: common(latestTests, test => technicianOf(test, issuer)),
      },
      {
        label: t('battery:fields.testerSerial'),
        text: common(latestTests, test => test.testerSerial),
      },
    ],
  };
  return facts([assetFacts(t, asset), batteries, tests], context);
}

const namesOf = (t, rows) =>
  positionsText(
    t,
    rows.map(({ position }) => position),
  );

function cautionNotices({ survey, describe }, { t }) {
  return notices(
    survey.cautions.map(({ key, rows }) => {
      const caution = describe(rows[0].test).cautions.find(
        each => each.key === key,
      );
      const which =
        namesOf(t, rows) ?? t('battery:count', { count: rows.length });
      return cautionNotice({
        ...caution,
        body: labelled(t, which, caution.body),
      });
    }),
  );
}

export function weakestText(t, { standing }) {
  return t('report:weakest', { position: positionOf(standing.weakest) });
}

function weakestCard({ survey, describe }, context) {
  const test = survey.standing.weakest;
  return verdictCard(
    {
      test,
      heading: weakestText(context.t, survey),
      battery: describe(test).battery,
      cells: survey.tally.map(({ verdict, rows }) =>
        tallyCell(context.t, {
          verdict,
          count: rows.length,
          which: namesOf(context.t, rows),
        }),
      ),
    },
    context,
  );
}

function lowestTable({ lowestRows }, context) {
  const title = context.t('report:table.lowest');
  return batteryTables({ title, rows: lowestRows }, context)[0];
}

function charts({ survey }, context) {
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
    return [
      bars(),
      trendOfString(survey, context) ?? lowestTable(survey, context),
    ];
  }
  // A retest on the day of the first round is no trend.
  const hasHistory =
    lives.flatMap(({ tests }) => tests).length > latestTests.length &&
    stringTrend(lives).length > 1;
  return [hasHistory ? trendOfEach(survey, context) : bars()];
}

// The sections that open an asset's report, before the table of its batteries.
export function assetOverview(subject, context) {
  const findings = subject.survey.standing.weakest
    ? [
        cautionNotices(subject, context),
        weakestCard(subject, context),
        ...charts(subject, context),
      ]
    : [];
  return [surveyFacts(subject, context), ...findings];
}
