import { visitsOf, wasCharged } from './history.js';
import { countingTests, standingAtVisit } from './standing.js';

// The ids of all of an asset's tests for which findingsOfTest gives a Watch, in one pass over its history.
// A Watch looks back only to each battery's latest test and its last charged one, so only those are carried on.
export function watchedTestIds({ asset, tests }) {
  const ids = [];
  let carried = [];
  for (const visit of visitsOf(countingTests(asset, tests))) {
    const { findings, batteries } = standingAtVisit(
      { asset, tests: [...carried, ...visit.tests] },
      visit.tests[0].id,
    );
    for (const { type, test } of findings) {
      if (type === 'watch' && visit.tests.includes(test)) {
        ids.push(test.id);
      }
    }
    carried = batteries.flatMap(({ test, life }) =>
      [...new Set([life.findLast(wasCharged), test])].filter(Boolean),
    );
  }
  return ids;
}
