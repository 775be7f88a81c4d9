import { LIST_OF_FINDING, isFailure } from './findings.js';
import { DAY_MS, wasCharged } from './history.js';

const SHORTEST_STRING = 8;

// The last visit's batteries by result. One that it left out is `untested`, whatever it read before.
function countLastVisit(batteries) {
  const counts = { good: 0, watch: 0, retest: 0, replace: 0, untested: 0 };
  for (const { status, inLastVisit } of batteries) {
    const list = LIST_OF_FINDING[status];
    const result = { replace: list, retest: list, check: 'watch' }[list];
    counts[inLastVisit ? (result ?? 'good') : 'untested'] += 1;
  }
  return counts;
}

const leastOf = values => (values.length > 0 ? Math.min(...values) : null);

// A standing's counts, lowest health and dates.
export function figuresOf(
  { batteries, findings },
  intervalDays,
  overdueBefore,
) {
  const tested = batteries.filter(({ test }) => test);
  const added = findings.filter(
    ({ position, test }) => position && test?.addsOnly,
  );
  const stalestTime = leastOf(tested.map(({ time }) => time));
  const failed = batteries.filter(({ status }) => isFailure(status));
  // A battery with no test is due already, so no later date is given.
  const hasDueTime =
    intervalDays &&
    stalestTime !== null &&
    (tested.length === batteries.length || stalestTime < overdueBefore);
  return {
    counts: countLastVisit(batteries),
    lowestPct: leastOf(
      tested
        .concat(added)
        .flatMap(({ test }) => (wasCharged(test) ? test.sohPct : [])),
    ),
    stalestTime,
    dueTime: hasDueTime ? stalestTime + intervalDays * DAY_MS : null,
    stringHasFailed:
      batteries.length >= SHORTEST_STRING &&
      4 * failed.length >= batteries.length,
  };
}
