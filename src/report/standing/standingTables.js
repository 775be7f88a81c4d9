import { isStandby } from '../../../rules/assetKinds.js';
import { batteryIdentity } from '../../../rules/batteries/batteryIdentity.js';
import { batteryStatusOf } from '../../../rules/standing/findings.js';
import { dotted } from '../../../rules/words/dotted.js';
import { warrantyText } from '../../present/batteryFacts.js';
import { gaugesOf } from '../../present/gauges.js';
import { verdictWord } from '../../present/wording.js';
import { paragraphs } from '../parts/paragraphs.js';
import { table } from '../parts/table.js';
import { batteryResultText, SYSTEMS_SHOWN, VOLTS_OF } from '../resultText.js';
import { rangesText } from '../runs.js';
import { originText } from './findingRows.js';

export const RESULT_WIDTH = 138;

export const batteryColumn = (t, asset) => ({
  heading: t('battery:battery'),
  kind: 'name',
  width: asset.batteryLabels?.some(Boolean) ? 112 : 76,
});

// "2 · Starter", or "31, 32".
export const positionsCell = (positions, { batteryLabels }) =>
  dotted([
    rangesText(positions),
    positions.length === 1 && batteryLabels?.[positions[0] - 1],
  ]);

export function findingsTable({ rows, asset }, context) {
  const { t } = context;
  const cellsOf = ({ type, word, positions, reading, note, advice }, index) => [
    positionsCell(positions, asset) || '–',
    { sign: type, text: word },
    { text: reading, note },
    advice === rows[index - 1]?.advice
      ? t('visitReport:findings.asAbove')
      : advice,
  ];
  return table(
    {
      heading: t('visitReport:findings.heading'),
      columns: [
        batteryColumn(t, asset),
        { heading: t('visitReport:findings.finding'), width: RESULT_WIDTH },
        { heading: t('visitReport:findings.reading'), share: 2 },
        { heading: t('visitReport:findings.advice'), share: 3 },
      ],
      rows: rows.map((row, index) => ({ cells: cellsOf(row, index) })),
    },
    context,
  );
}

export function replacementsTable(subject, context) {
  const { asset, standing, replacements, time } = subject;
  const { t } = context;
  const result = (test, ...notes) => ({
    sign: batteryStatusOf(test),
    text: batteryResultText(test, context),
    note: dotted([originText(test, subject, context), ...notes]),
  });
  function cellsOf({ position, before, after }) {
    const { life } = standing.batteries[position - 1];
    const { serial } = batteryIdentity(life);
    return [
      positionsCell([position], asset),
      before ? result(before) : t('visitReport:replaced.noneBefore'),
      result(
        after,
        serial && `${t('report:serial')} ${serial}`,
        warrantyText(life, time, context),
      ),
    ];
  }
  return table(
    {
      heading: t('visitReport:replaced.heading', {
        count: replacements.length,
      }),
      columns: [
        batteryColumn(t, asset),
        { heading: t('visitReport:replaced.before'), share: 1 },
        { heading: t('visitReport:replaced.after'), share: 1 },
      ],
      rows: replacements.map(each => ({ cells: cellsOf(each) })),
    },
    context,
  );
}

function systemCells(system, subject, context) {
  const { t } = context;
  const test = subject.standing.systems[system];
  const verdict = test?.[`${system}Verdict`] ?? 'not_tested';
  const gauge =
    test && gaugesOf(test, context).find(({ key }) => key === VOLTS_OF[system]);
  return [
    t(`battery:${system}`),
    { sign: verdict, text: verdictWord(t, verdict) },
    test && { text: gauge.value, note: originText(test, subject, context) },
    gauge?.limit,
  ];
}

// A standby string has no engine, so its report mentions only what was measured.
export function systemsTable(subject, context) {
  const { asset, standing } = subject;
  const { t } = context;
  const hasEngine = !isStandby(asset.kind);
  const heading = t('visitReport:systems.heading');
  if (!SYSTEMS_SHOWN.some(system => standing.systems[system])) {
    const texts = hasEngine ? [t('visitReport:systems.neither')] : [];
    return paragraphs({ heading, texts }, context);
  }
  return table(
    {
      heading,
      columns: [
        {
          ...batteryColumn(t, asset),
          heading: t('visitReport:systems.system'),
        },
        { heading: t('visitReport:result'), width: RESULT_WIDTH },
        { heading: t('visitReport:findings.reading'), share: 2 },
        { heading: t('visitReport:systems.normal'), share: 3 },
      ],
      rows: SYSTEMS_SHOWN.filter(
        system => hasEngine || standing.systems[system],
      ).map(system => ({
        cells: systemCells(system, subject, context),
      })),
      keepWhole: true,
    },
    context,
  );
}
