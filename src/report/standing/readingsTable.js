import { wasCharged } from '../../../rules/standing/history.js';
import { dotted } from '../../../rules/words/dotted.js';
import { batteriesAsFound } from '../../present/batteryFacts.js';
import { statusWord } from '../../present/findings.js';
import { testedByText } from '../issuer.js';
import { labelled } from '../labelled.js';
import { table } from '../parts/table.js';
import { batteryResultText, dateOf } from '../resultText.js';
import { noTestText } from './findingRows.js';
import {
  batteryColumn,
  positionsCell,
  RESULT_WIDTH,
} from './standingTables.js';

const FIGURE_WIDTHS = {
  health: 68,
  previous: 54,
  change: 54,
  cca: 94,
  volts: 60,
  tested: 104,
};
const COMPARISONS = ['previous', 'change'];
const MOST_ROOMY_ROWS = 24;

function changeText({ position, change }, { replacements }, t) {
  if (change !== null) {
    return `${['−', '', '+'][Math.sign(change) + 1]}${Math.abs(change)}`;
  }
  return (
    replacements.some(each => each.position === position) &&
    t('visitReport:readings.new')
  );
}

function skippedCells({ test }, { asset, issuer, keys }, context) {
  const { t } = context;
  const last = () =>
    t('visitReport:resultOn', {
      result: batteryResultText(test, context),
      date: dateOf(test, context),
    });
  return [
    { sign: 'untested', text: statusWord(t, 'untested') },
    {
      text: test
        ? labelled(t, t('visitReport:readings.lastResult'), last())
        : noTestText(t, asset),
      note: test && testedByText(t, test, issuer),
      span: keys.length,
    },
  ];
}

function testedCells(battery, subject, context) {
  const { test, previous, status, inLastVisit } = battery;
  const { t, format } = context;
  const marks = [
    !inLastVisit && t('visitReport:readings.older'),
    testedByText(t, test, subject.issuer),
  ];
  const figures = {
    health: {
      text: format.percent(test.sohPct),
      note: !wasCharged(test) && t('visitReport:readings.provisional'),
    },
    previous: previous && format.percent(previous.sohPct),
    change: changeText(battery, subject, t),
    cca: `${format.integer(test.measuredCca)} / ${format.integer(test.ratedCca)}`,
    volts: format.volts(test.ocv),
    tested: { text: dateOf(test, context), note: dotted(marks) },
  };
  return [
    { sign: status, text: statusWord(t, status) },
    ...subject.keys.map(key => figures[key]),
  ];
}

// A row for each battery. One that the last visit left out is Not tested in that visit's report,
// and keeps its older result, marked, in the asset's.
export function readingsTable(subject, context) {
  const { asset, standing, ofVisit } = subject;
  const { t } = context;
  const compares =
    subject.replacements.length > 0 ||
    standing.batteries.some(({ previous }) => previous);
  const keys = Object.keys(FIGURE_WIDTHS).filter(
    key => compares || !COMPARISONS.includes(key),
  );
  const shown = { ...subject, keys };
  function rowOf(battery) {
    const hasResult = ofVisit ? battery.inLastVisit : battery.test;
    const cells = (hasResult ? testedCells : skippedCells)(
      battery,
      shown,
      context,
    );
    return {
      cells: [positionsCell([battery.position], asset), ...cells],
      quiet: !battery.inLastVisit,
    };
  }
  const figures = key => ({
    heading: t(`visitReport:readings.${key}`),
    kind: 'figures',
    width: FIGURE_WIDTHS[key],
    share: 1,
  });
  return table(
    {
      heading: t(
        ofVisit
          ? 'visitReport:readings.ofVisit'
          : 'visitReport:readings.ofAsset',
      ),
      columns: [
        batteryColumn(t, asset),
        { heading: t('visitReport:result'), width: RESULT_WIDTH },
        ...keys.map(figures),
      ],
      rows: batteriesAsFound(standing).map(rowOf),
      dense: standing.batteries.length > MOST_ROOMY_ROWS,
      keepWhole: true,
    },
    context,
  );
}
