import { effectiveTime, visitsOf } from './history.js';
import { countingTests, isArchived, standingAfter } from '../standing.js';

function visitsBefore(visits, time) {
  const earlier = visits.filter(({ startTime }) => startTime < time);
  if (earlier.at(-1)?.endTime >= time) {
    const { tests } = earlier.pop();
    earlier.push(...visitsOf(tests.filter(test => effectiveTime(test) < time)));
  }
  return earlier;
}

// Gives a function from a span to the asset's standing at its end, which knows of no later test.
export function standingsOver({ asset, tests, intervalDays }) {
  const all = visitsOf(countingTests(asset, tests));
  return ({ to, asOf }) => {
    const visits = visitsBefore(all, to);
    const archived =
      Boolean(asset.archivedAt) &&
      Date.parse(asset.archivedAt) < to &&
      isArchived(
        asset,
        visits.flatMap(visit => visit.tests),
      );
    return standingAfter(visits, { asset, archived, intervalDays, now: asOf });
  };
}
