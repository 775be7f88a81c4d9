import { periodText } from '../../present/periodText.js';
import { joined, labelled } from '../labelled.js';
import { pdfName } from '../naming.js';
import { flowPages } from '../pageFlow.js';
import { onPaper } from '../paper.js';
import { reportDocument } from '../parts/document.js';
import { headline } from '../parts/headline.js';
import { monthBars } from '../parts/monthBars.js';
import { assetsTable } from './assetsTable.js';
import { refusePastLimit } from './contents.js';
import { fleetHeadline } from './fleetHeadline.js';
import { fleetMessages } from './fleetMessages.js';
import { authorsTable, ordersTable } from './fleetTables.js';
import { groupHeads } from './groupHeads.js';
import { openWorkTable } from './openWork.js';
import { surveyFleet } from './survey.js';

// More open work than this would push the trend off the first page, so it follows the figures.
const MOST_WORK_IN_FRONT = 14;

function trendCharts({ trend }, context) {
  const { t, format } = context;
  const barsOf = (name, textOf) =>
    trend.map(month => ({
      month: format.month(month.time),
      value: month[name],
      text: month[name] === null ? '–' : textOf(month[name]),
    }));
  return monthBars(
    [
      {
        heading: t('fleetReport:trend.onTime'),
        color: 'brand',
        top: 100,
        bars: barsOf('onTimePct', format.percent),
      },
      {
        heading: t('fleetReport:trend.failed'),
        color: 'danger',
        top: Math.max(1, ...trend.map(({ failed }) => failed)),
        bars: barsOf('failed', format.integer),
      },
    ],
    context,
  );
}

function fleetPages(subject, context) {
  const { overview, issuer, group, kind, when } = subject;
  const { t } = context;
  const openWork = openWorkTable(subject.workRows, context);
  const figures = [
    trendCharts(subject, context),
    ordersTable(subject, context),
    authorsTable(subject, context),
  ];
  const { nameBlock, ...heads } = groupHeads(
    { issuer, group, title: kind, when },
    context,
  );
  return flowPages(
    {
      ...heads,
      blocks: [
        nameBlock,
        headline(subject.headline, context),
        ...(subject.workRows.length > MOST_WORK_IN_FRONT
          ? [...figures, openWork]
          : [openWork, ...figures]),
        assetsTable(subject.assetRows, context),
      ],
      footnotes: [
        t('fleetReport:footnotes.onTime'),
        overview.lives.length > 0 &&
          t('fleetReport:footnotes.life', { count: overview.lives.length }),
        subject.visitPages.length > 0 && t('fleetReport:footnotes.visits'),
      ].filter(Boolean),
    },
    context,
  );
}

// Overview as a PDF. Its records are those of selectFleetRecords.
export async function fleetReport(records, settings) {
  const context = onPaper(settings);
  const { t, paper } = context;
  const survey = await surveyFleet(records, context);
  const kind = t('fleetReport:title');
  const when = periodText(records.period, context);
  const subject = {
    ...records,
    ...survey,
    kind,
    when,
    headline: fleetHeadline(survey.overview, context),
  };
  const pages = [...fleetPages(subject, context), ...survey.visitPages];
  refusePastLimit(pages.length, 'fleet_report_too_long');
  const title = labelled(t, kind, joined([records.group?.name, when], ', '));
  return {
    paper,
    html: reportDocument({ title, pages }, context),
    name: pdfName([kind, records.group?.name, when]),
    ...fleetMessages(subject, title, context),
  };
}
