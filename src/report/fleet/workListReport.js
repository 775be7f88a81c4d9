import { AppError } from '../../../rules/support/appError.js';
import { ratingOf } from '../../../rules/batteries/rating.js';
import { standingOf } from '../../../rules/standing.js';
import { statusWord } from '../../present/findings.js';
import { ratingText } from '../../present/overviewWords.js';
import { workReason } from '../../present/workReason.js';
import { batteriesText } from '../batteriesText.js';
import { joined, labelled } from '../labelled.js';
import { mailOf, textOf } from '../mail.js';
import { pdfName } from '../naming.js';
import { flowPages } from '../pageFlow.js';
import { onPaper } from '../paper.js';
import { reportDocument } from '../parts/document.js';
import { paragraphs } from '../parts/paragraphs.js';
import { table } from '../parts/table.js';
import { alike } from '../runs.js';
import { assetCell } from './assetsTable.js';
import { MOST_ROWS_ON_A_PAGE, refusePastLimit } from './contents.js';
import { groupHeads } from './groupHeads.js';
import { needLines, needParagraphs, needsOf } from './needs.js';

const TOO_LONG = 'work_list_too_long';

// "2 × 12 V AGM, 700 CCA": what to take along.
const partsText = (t, findings) =>
  alike(
    findings.map(({ test }) => ratingOf(test)),
    rating => rating,
  )
    .map(same => `${same.length} × ${ratingText(t, same[0])}`)
    .join(' · ');

// On paper there is no row to tap, so every battery is named.
function detailOf(findings, { detail }, { asset }, t) {
  const worst = findings.filter(({ type }) => type === findings[0].type);
  const positions = worst.flatMap(({ position }) => position ?? []);
  return findings[0].list !== 'due' && positions.length > 1
    ? batteriesText(t, positions, asset)
    : detail;
}

function entryOf(subject, { list, now }, { t, format }) {
  const findings = subject.standing.findings.filter(each => each.list === list);
  const reason = workReason(list, subject, { t, format, now });
  const status = reason.status ?? 'untested';
  return {
    needs: needsOf(subject.asset, findings),
    cells: [
      { sign: 'box', text: '' },
      assetCell(subject),
      {
        sign: status,
        text: reason.label ?? statusWord(t, status),
        note: reason.more.map(({ label }) => label).join(' · '),
      },
      {
        text: detailOf(findings, reason, subject, t) ?? '',
        note: list === 'replace' && partsText(t, findings),
      },
    ],
  };
}

function listPages(records, { entries, kind, when, name }, context) {
  const { issuer, group, list, query } = records;
  const { t } = context;
  const { nameBlock, ...heads } = groupHeads(
    { issuer, group, title: kind, when },
    context,
  );
  const rows = table(
    {
      heading: name,
      caption: t('fleetReport:workList.count', { count: entries.length }),
      columns: [
        { heading: t('common:done'), width: 48 },
        { heading: t('fleetReport:columns.asset'), kind: 'name', share: 4 },
        { heading: t('visitReport:findings.finding'), share: 3 },
        { heading: t('fleetReport:columns.detail'), share: 5 },
      ],
      rows: entries,
    },
    context,
  );
  const nothing = { heading: name, texts: [t(`work:${list}.emptyTitle`)] };
  return flowPages(
    {
      ...heads,
      blocks: [nameBlock, rows || paragraphs(nothing, context)],
      footnotes: query
        ? [t('fleetReport:workList.searched', { replace: { query } })]
        : [],
    },
    context,
  );
}

// A work list as the screen shows it, with a box to tick. Its records are those of selectWorkListRecords.
export async function workListReport(records, settings) {
  const { fleet, assets, issuer, group, list, now } = records;
  const context = onPaper(settings);
  const { t, format, paper, signal, onProgress } = context;
  if (!records.isReady) {
    throw new AppError('work_list_not_ready');
  }
  refusePastLimit(assets.length / MOST_ROWS_ON_A_PAGE, TOO_LONG);
  const entries = await fleet.mapAssets(
    history => {
      const { asset } = history;
      const subject = {
        asset,
        standing: standingOf({ ...history, now }),
        group: fleet.groupOf(asset),
        namesGroup: !group,
      };
      return entryOf(subject, records, context);
    },
    { assets, signal, onProgress },
  );
  const [kind, name] = [t('work:title'), t(`standing:lists.${list}`)];
  const when = format.date(now);
  const pages = listPages(records, { entries, kind, when, name }, context);
  refusePastLimit(pages.length, TOO_LONG);
  const title = labelled(t, kind, joined([name, group?.name, when], ', '));
  const needs = entries.flatMap(entry => entry.needs);
  return {
    paper,
    html: reportDocument({ title, pages }, context),
    name: pdfName([kind, name, group?.name, when]),
    mail: mailOf({
      group,
      issuer,
      subject: title,
      paragraphs: [
        [t('fleetReport:workList.attached')],
        ...needParagraphs(t, needs),
      ],
    }),
    text: textOf({ issuer, lines: [title, ...needLines(t, needs)] }),
  };
}
