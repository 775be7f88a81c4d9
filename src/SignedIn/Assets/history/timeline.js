import { positionOf, visitsOf } from '../../../../rules/standing/history.js';
import { visitsToShow } from '../../../../rules/standing.js';

// The tests behind a standing's batteries, or behind one position, oldest first.
export const testsAt = ({ visits }, position) =>
  visits
    .flatMap(({ tests }) => tests)
    .filter(
      test => !test.addsOnly && (!position || positionOf(test) === position),
    );

// Rows for an asset's page, newest first: [{id, tests, endTime}], where `id` is the last test's.
// Several batteries make one row a visit. A test that no visit's summary would show has a row of its own.
export function timelineOf(asset, tests) {
  const visits = asset.batteryCount > 1 ? visitsToShow(asset, tests) : [];
  const summed = new Set(visits.flatMap(visit => visit.tests));
  return [
    ...visits,
    ...tests
      .filter(test => !summed.has(test))
      .flatMap(test => visitsOf([test])),
  ]
    .map(visit => ({ ...visit, id: visit.tests.at(-1).id }))
    .sort((first, second) => second.endTime - first.endTime);
}
