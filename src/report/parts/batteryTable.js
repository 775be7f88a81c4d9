import { effectiveTime, wasCharged } from '../../../rules/history.js';
import { GOOD_HEALTH_PCT } from '../../../rules/verdicts.js';
import { VERDICT_TONES } from '../../look/tokens.js';
import { css, html } from '../markup.js';
import { verdictMark } from './icons.js';
import { colors } from './palette.js';

const MOST_ROWS_ON_A_PAGE = 40;
const MOST_ROOMY_ROWS = 30;

export const TABLE_STYLES = css`
  table {
    width: 100%;
    margin-top: 2px;
    border-collapse: collapse;
    font-size: 11px;
    white-space: nowrap;
  }
  th,
  td {
    height: 20px;
    padding: 0 5px;
    border-bottom: 1px solid ${colors.line};
    text-align: right;
  }
  .roomy td {
    height: 26px;
  }
  thead th {
    border-color: ${colors.slate};
    color: ${colors.slate};
    font-size: 10px;
  }
  th.words,
  td.words {
    padding-left: 12px;
    text-align: left;
  }
  tr > :first-child {
    width: 30px;
  }
  td .verdict {
    font-weight: 600;
  }
  .weakest {
    background: var(--ground);
    font-weight: 700;
  }
  .meter {
    position: relative;
    float: left;
    width: 90px;
    height: 6px;
    margin-top: 4px;
    background: ${colors.line};
  }
  .meter i {
    display: block;
    height: 6px;
    background: var(--ink);
  }
  .meter::after {
    content: '';
    position: absolute;
    top: -2px;
    left: ${GOOD_HEALTH_PCT}%;
    height: 10px;
    border-left: 1px solid ${colors.ink};
  }
`;

function change({ test, previous }, t) {
  if (test.newBattery) {
    return t('report:table.new');
  }
  if (!previous || !wasCharged(test)) {
    return '';
  }
  const points = test.sohPct - previous.sohPct;
  return `${['−', '', '+'][Math.sign(points) + 1]}${Math.abs(points)}`;
}

// The starting and charging columns appear only where one was tested; otherwise health gets a bar.
function columnsFor(rows, marks, { t, format }) {
  const withSystems = rows.some(
    ({ test }) => test && (test.crankV ?? test.chargeV ?? null) !== null,
  );
  const health = ({ test }) => [
    !withSystems &&
      html`<span class="meter"><i style="width: ${test.sohPct}%"></i></span>`,
    wasCharged(test)
      ? format.percent(test.sohPct)
      : `(${format.percent(test.sohPct)})`,
  ];
  const systems = ['starting', 'charging'].map(system => ({
    heading: t(`battery:${system}`),
    kind: 'words',
    cell: ({ test }) => marks[test[`${system}Verdict`]],
  }));
  return [
    { heading: t('report:table.health'), cell: health },
    rows.some(row => row.test && change(row, t)) && {
      heading: t('report:table.change'),
      cell: row => change(row, t),
    },
    {
      heading: t('report:table.cca'),
      cell: ({ test }) => `${test.measuredCca} / ${test.ratedCca}`,
    },
    {
      heading: t('battery:fields.ocv'),
      cell: ({ test }) => format.volts(test.ocv),
    },
    ...(withSystems ? systems : []),
    {
      heading: t('report:table.tested'),
      cell: ({ test }) => format.date(effectiveTime(test)),
    },
  ].filter(Boolean);
}

function tableRow(row, columns, marks) {
  const verdict = row.test?.batteryVerdict ?? 'not_tested';
  return html`<tr
    class="${VERDICT_TONES[verdict]} ${row.isWeakest && 'weakest'}"
  >
    <th scope="row">${row.position}</th>
    <td class="words">${marks[verdict]}</td>
    ${columns.map(({ kind, cell }) => html`<td class="${kind}">${row.test && cell(row)}</td>`)}
  </tr>`;
}

// One table for each page, because iOS neither repeats a header nor keeps a row whole.
// A row is {position, test, previous, isWeakest}.
export function batteryTables({ title, rows }, context) {
  const { t } = context;
  const marks = Object.fromEntries(
    Object.keys(VERDICT_TONES).map(verdict => [
      verdict,
      verdictMark(t, verdict),
    ]),
  );
  const columns = columnsFor(rows, marks, context);
  const pageCount = Math.ceil(rows.length / MOST_ROWS_ON_A_PAGE);
  const perPage = Math.ceil(rows.length / pageCount);
  return Array.from(
    { length: pageCount },
    (_, page) =>
      html`<section>
        <h2>${title}</h2>
        <table class="${rows.length <= MOST_ROOMY_ROWS && 'roomy'}">
          <thead>
            <tr>
              <th>${t('report:table.position')}</th>
              <th class="words">${t('report:table.verdict')}</th>
              ${columns.map(({ kind, heading }) => html`<th class="${kind}">${heading}</th>`)}
            </tr>
          </thead>
          <tbody>
            ${rows.slice(page * perPage, (page + 1) * perPage).map(row => tableRow(row, columns, marks))}
          </tbody>
        </table>
      </section>`,
  );
}
