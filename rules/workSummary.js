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

// The asset's rank on Due, or undefined: the latest first, and then those with a battery never tested.
export function dueRankOf({ stalestTime, untested }, intervalDays, now) {
  if (!intervalDays) {
    return undefined;
  }
  const dueTime = (stalestTime ?? Infinity) + intervalDays * DAY_MS;
  return dueTime < now || untested ? Math.min(dueTime, now) : undefined;
}
