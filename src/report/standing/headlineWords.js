import { isStandby } from '../../../rules/assetKinds.js';
import { wasCharged } from '../../../rules/standing/history.js';
import { statusWord } from '../../present/findings.js';
import { joined } from '../labelled.js';
import { alike } from '../runs.js';
import { estimateText } from '../trends.js';

const ACTION_OF_FINDING = {
  bad_cell: 'replace',
  replace: 'replace',
  check_setting: 'retest',
  charge_retest: 'charge',
  charging_high: 'checkCharging',
  charging_low: 'checkCharging',
  starting_low: 'checkStarting',
  watch: 'watch',
  untested: 'test',
  overdue: 'test',
};

const capitalized = text => text[0].toUpperCase() + text.slice(1);

// What to do, most urgent first: "replace battery 2", "watch 3 batteries".
function actionsOf({ rows, asset }, t) {
  return alike(rows, ({ type }) => ACTION_OF_FINDING[type]).map(same => {
    const positions = [...new Set(same.flatMap(row => row.positions))];
    const form = positions.length > 1 ? 'several' : 'numbered';
    const isOnly = asset.batteryCount === 1 && positions.join() === '1';
    const which = t(`visitReport:which.${isOnly ? 'only' : form}`, {
      total: positions.length,
      position: positions[0],
    });
    const key = ACTION_OF_FINDING[same[0].type];
    return { key, text: t(`visitReport:actions.${key}`, { which }) };
  });
}

function remarksOn({ standing, asset, visit, ofVisit }, { t, format }) {
  const { counts, batteries, stringHasFailed } = standing;
  const isString = isStandby(asset.kind) && batteries.length > 1;
  return [
    stringHasFailed
      ? t('battery:advice.wholeString')
      : isString && counts.replace > 0 && t('customer:weakestInString'),
    !ofVisit &&
      visit &&
      t('visitReport:figuresOf', { date: format.date(visit.endTime) }),
    visit &&
      counts.untested > 0 &&
      t(ofVisit ? 'visitReport:skipped' : 'visitReport:leftOut', {
        count: counts.untested,
      }),
  ];
}

function readingFigures(test, { t, format }) {
  const volts = key =>
    test[key] !== null && {
      label: t(`battery:fields.${key}`),
      value: format.volts(test[key]),
    };
  return [
    {
      label: t(
        wasCharged(test) ? 'battery:stateOfHealth' : 'report:provisionalHealth',
      ),
      value: format.percent(test.sohPct),
    },
    {
      label: t('battery:fields.measuredCca'),
      value: t('battery:cca', { cca: test.measuredCca }),
    },
    ...['ocv', 'crankV', 'chargeV'].map(volts),
  ].filter(Boolean);
}

// The last visit's batteries by result: [{label, value, tone, none}].
function countFigures({ counts }, { t, format }) {
  return [
    ['good', statusWord(t, 'good'), 'good'],
    ['watch', t('report:goodButWatch'), 'warn'],
    ['retest', t('standing:lists.retest'), 'warn'],
    ['replace', t('standing:lists.replace'), 'bad'],
    ['untested', statusWord(t, 'untested'), 'neutral'],
  ].map(([key, label, tone]) => ({
    label,
    tone,
    value: format.integer(counts[key]),
    none: counts[key] === 0,
  }));
}

function figuresOf({ standing, visit }, context) {
  const [first, ...others] = standing.batteries;
  if (others.length === 0) {
    // Our own reading must not stand under what a connection found since.
    const isDisputed = standing.findings.some(
      ({ position, test }) => position && test?.addsOnly,
    );
    return first.inLastVisit && !isDisputed
      ? readingFigures(first.test, context)
      : [];
  }
  return visit ? countFigures(standing, context) : [];
}

// The two most urgent things to do make the title, and the rest follow it.
export function headlineWords(subject, context) {
  const { t } = context;
  const { rows, standing, forecast, ofVisit } = subject;
  const [first, second, ...rest] = actionsOf(subject, t);
  const count = standing.batteries.length;
  const title = second
    ? t('visitReport:both', { first: first.text, second: second.text })
    : first?.text;
  // A visit's remarks speak of the batteries that it skipped.
  const others = rest.filter(({ key }) => !(ofVisit && key === 'test'));
  return {
    sign: rows[0]?.type ?? 'good',
    title: title ? capitalized(title) : t('visitReport:allGood', { count }),
    text: joined([
      !title && t('visitReport:nothingToDo', { count }),
      ...others.map(({ text }) => `${capitalized(text)}.`),
      ...remarksOn(subject, context),
      forecast &&
        estimateText(
          count > 1 ? forecast : { ...forecast, position: null },
          context,
        ),
    ]),
    figures: figuresOf(subject, context),
  };
}
