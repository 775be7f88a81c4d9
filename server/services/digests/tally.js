import { WORK_LISTS } from '../../../rules/standing/findings.js';
import { inTimeOrder, positionOf } from '../../../rules/standing/history.js';
import { workIn } from '../../../rules/overview/work.js';
import { intervalDaysOf, standingOf } from '../../../rules/standing.js';
import { summaryOfLists } from '../../../rules/standing/workSummary.js';
import { historiesOf } from './histories.js';
import { looseFailuresOf } from './looseFailures.js';

const ROWS_LISTED = 10;

const byName = new Intl.Collator('en', { numeric: true }).compare;

const emptyList = () => ({ count: 0, rows: [] });

// Counts every row, and keeps those of lowest rank.
function addRow(list, row) {
  list.count += 1;
  list.rows = [...list.rows, row]
    .sort(
      (one, other) =>
        one.rank - other.rank || byName(one.asset?.name, other.asset?.name),
    )
    .slice(0, ROWS_LISTED);
}

// What a mail says of a standing, without the history behind it.
const briefOf = ({ findings, batteries, dueTime }) => ({
  findings,
  dueTime,
  batteries: batteries.map(({ previous, change, peers }) => ({
    previous,
    change,
    peers,
  })),
});

function wasReplaced(test, standing) {
  const first = standing?.batteries[positionOf(test) - 1]?.life[0];
  return (
    Boolean(first?.newBattery) && !test.addsOnly && inTimeOrder(first, test) > 0
  );
}

function addFailures(period, { asset, group, tests }, standing) {
  for (const { id, time } of workIn(tests, period).filter(
    each => each.failed,
  )) {
    const test = tests.find(each => each.id === id);
    const replaced = wasReplaced(test, standing);
    addRow(period.failed, { rank: -time, asset, group, test, replaced });
  }
}

// Reads an organization once, and gives each span its lists: the four work lists, the batteries
// that `failed` in it, and the assets that fall due `soon`. A list is {count, rows}.
export async function tallyFleet(db, organization, { spans, now, signal }) {
  const open = Object.fromEntries(WORK_LISTS.map(name => [name, emptyList()]));
  const periods = spans.map(span => ({
    ...span,
    failed: emptyList(),
    soon: emptyList(),
  }));

  for await (const history of historiesOf(db, organization.id)) {
    signal?.throwIfAborted();
    const { asset, group, tests } = history;
    const intervalDays = intervalDaysOf(asset, group, organization);
    const standing = standingOf({ asset, tests, intervalDays, now });
    const ranks = {
      ...summaryOfLists(standing),
      due: standing.dueTime ?? Infinity,
    };
    const rowOn = list => ({
      rank: ranks[list],
      asset,
      group,
      standing: briefOf(standing),
    });
    standing.lists.forEach(list => addRow(open[list], rowOn(list)));
    const mayFallDue = !standing.archived && !standing.lists.includes('due');
    for (const period of periods) {
      addFailures(period, history, standing);
      if (mayFallDue && ranks.due < period.until) {
        addRow(period.soon, rowOn('due'));
      }
    }
  }

  const from = Math.min(...spans.map(span => span.from));
  for await (const test of looseFailuresOf(db, organization, from)) {
    signal?.throwIfAborted();
    periods.forEach(period => addFailures(period, { tests: [test] }));
  }
  return periods.map(period => ({ ...period, ...open }));
}
