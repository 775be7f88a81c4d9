import { replacementsOf } from '../../../rules/batteries/replacements.js';
import { dotted } from '../../../rules/words/dotted.js';
import { MOST_LINES } from '../../present/chartGeometry.js';
import { labelled } from '../labelled.js';
import { pdfName } from '../naming.js';
import { flowPages, spare } from '../pageFlow.js';
import { reportDocument } from '../parts/document.js';
import { floatChart } from '../parts/floatChart.js';
import { headline } from '../parts/headline.js';
import { healthBars } from '../parts/healthBars.js';
import { pageHeads } from '../parts/masthead.js';
import { notices, sampleNotice } from '../parts/notices.js';
import { trendOfBattery, trendOfEach } from '../trends.js';
import { findingRows } from './findingRows.js';
import { headlineWords } from './headlineWords.js';
import { readingsTable } from './readingsTable.js';
import { standingFacts } from './standingFacts.js';
import { standingMessages } from './standingMessages.js';
import {
  findingsTable,
  replacementsTable,
  systemsTable,
} from './standingTables.js';
import { visitNotes } from './visitNotes.js';

// A visit's report and an asset's are both of a standing: the one as the visit ended, or the one at `time`.
// This adds what their pages and messages share to {asset, group?, issuer, standing, time, ofVisit, forecast?}.
export function describeStanding(records, context) {
  const { standing, ofVisit } = records;
  const seen = {
    ...records,
    kind: context.t(ofVisit ? 'report:visitTitle' : 'report:assetTitle'),
    visit: standing.lastVisit,
    replacements: replacementsOf(standing),
  };
  const found = { ...seen, rows: findingRows(seen, context) };
  return { ...found, headline: headlineWords(found, context) };
}

// A visit sets each battery against its last. An asset's report shows the whole history, where lines can.
function healthChart(subject, context) {
  const { standing, ofVisit } = subject;
  const { batteries } = standing;
  const hasHistory = batteries.some(({ previous }) => previous);
  if (batteries.length === 1) {
    return hasHistory && trendOfBattery(batteries[0], context);
  }
  if (batteries.length > MOST_LINES) {
    return healthBars(subject, context);
  }
  // For a few batteries, the table says all that bars do.
  return hasHistory && !ofVisit
    ? trendOfEach(subject, context)
    : spare(healthBars(subject, context));
}

export function standingPages(subject, context) {
  const { asset, group, issuer, standing, visit, kind, time } = subject;
  const { t, format } = context;
  const heading = {
    issuer,
    title: kind,
    lines: [
      format.longDate(time),
      standing.ofSamples && t('report:sample.title'),
    ],
    about: dotted([asset.name, group?.name]),
  };
  const opening = [
    standingFacts(subject, context),
    standing.ofSamples && notices([sampleNotice(t)], context),
    headline(subject.headline, context),
    findingsTable(subject, context),
  ];
  const results = visit && [
    replacementsTable(subject, context),
    systemsTable(subject, context),
    healthChart(subject, context),
    floatChart(standing, context),
    visitNotes(subject, context),
    readingsTable(subject, context),
  ];
  return flowPages(
    {
      ...pageHeads(heading, context),
      blocks: [...opening, ...(results ?? [])],
      footnotes: [t('report:footnotes.health'), t('report:footnotes.change')],
    },
    context,
  );
}

export function standingReport(subject, context) {
  const { asset, standing, time } = subject;
  const { t, format, paper } = context;
  const kind = standing.ofSamples ? t('report:sample.title') : subject.kind;
  const title = labelled(t, kind, asset.name);
  const pages = standingPages(subject, context);
  return {
    paper,
    html: reportDocument({ title, pages }, context),
    name: pdfName([kind, asset.name, format.date(time)]),
    ...standingMessages(subject, title, context),
  };
}
