import {
  LIST_OF_FINDING,
  rankOfStatus,
} from '../../../rules/standing/findings.js';
import { statusWord } from '../../present/findings.js';
import { ownerText } from '../../present/rowSummaries.js';
import { table } from '../parts/table.js';

const NO_VALUE = '–';

// The cell that says which asset a row is about.
export const assetCell = ({ asset, group, namesGroup }) => ({
  text: asset.name,
  note: ownerText(asset, namesGroup ? group : null),
});

export function assetRow(subject, { t, format }) {
  const { status, findings, batteries, visits, lowestPct, dueTime } =
    subject.standing;
  const [, ...lesser] = new Set(findings.map(({ type }) => type));
  const dateOf = time => (time ? format.date(time) : NO_VALUE);
  const isDueAlready = findings.some(
    ({ type, list }) => type === 'untested' && list,
  );
  return {
    rank: rankOfStatus(status),
    // Among equals, the longest overdue or the lowest in health comes first.
    order: (LIST_OF_FINDING[status] === 'due' ? dueTime : lowestPct) ?? 0,
    cells: [
      assetCell(subject),
      {
        sign: status,
        text: statusWord(t, status),
        note: lesser.map(type => statusWord(t, type)).join(' · '),
      },
      String(batteries.length),
      lowestPct === null ? NO_VALUE : format.percent(lowestPct),
      dateOf(visits.at(-1)?.endTime),
      isDueAlready ? t('fleetReport:columns.now') : dateOf(dueTime),
    ],
  };
}

export function assetsTable(rows, context) {
  const heading = key => context.t(`fleetReport:columns.${key}`);
  return table(
    {
      heading: context.t('fleetReport:everyAsset'),
      caption: context.t('fleetReport:worstFirst'),
      dense: true,
      columns: [
        { heading: heading('asset'), kind: 'name', share: 3 },
        { heading: heading('standing'), share: 2 },
        { heading: heading('batteries'), width: 62 },
        { heading: heading('lowest'), width: 90 },
        { heading: heading('tested'), width: 94 },
        { heading: heading('due'), width: 94 },
      ],
      rows: [...rows].sort(
        (one, other) => one.rank - other.rank || one.order - other.order,
      ),
    },
    context,
  );
}
