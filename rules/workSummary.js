import { rankOfStatus } from './findings.js';
import { DAY_MS, wasCharged } from './history.js';
import { standingOf } from './standing.js';

// The worst type first, and within a type the lowest health that is not provisional.
const rankOf = ({ type, test }) =>
  rankOfStatus(type) * 1000 + (wasCharged(test) ? test.sohPct : 0);

// The little of a standing that tiles and work lists need. It holds at any time and for any interval,
// so it can be stored. `replace`, `retest` and `check` are the asset's ranks on the lists that it is on.
export function workSummaryOf(asset, tests) {
  const { findings, stalestTime, archived } = standingOf({
    asset,
    tests,
    intervalDays: Infinity,
    now: 0,
  });
  if (archived) {
    return { archived, testCount: tests.length };
  }
  const summary = { stalestTime, testCount: tests.length };
  for (const finding of findings) {
    if (finding.type === 'untested') {
      summary.untested = true;
    } else if (finding.list) {
      const rank = summary[finding.list] ?? Infinity;
      summary[finding.list] = Math.min(rank, rankOf(finding));
    }
  }
  return summary;
}

// When its stalest battery is due. Infinity if none has been tested, or the interval is Never.
export const dueTimeOf = ({ stalestTime }, intervalDays) =>
  intervalDays ? (stalestTime ?? Infinity) + intervalDays * DAY_MS : Infinity;

// The asset is on Due at any time after this.
export const onDueAfter = (summary, intervalDays) =>
  summary.untested && intervalDays
    ? -Infinity
    : dueTimeOf(summary, intervalDays);
