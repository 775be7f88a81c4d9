import { positionOf } from '../standing/history.js';

// The batteries fitted at a standing's last visit: [{position, before, after}].
// `before` is the old battery's last test, or null. `after` is the new one's last, which may be a retest.
export function replacementsOf({ batteries, visits, lastVisit }) {
  const lastAt = new Map();
  const replaced = new Map();
  for (const visit of visits) {
    for (const test of visit.tests.filter(({ addsOnly }) => !addsOnly)) {
      const position = positionOf(test);
      if (test.newBattery && visit === lastVisit && !replaced.has(position)) {
        replaced.set(position, lastAt.get(position) ?? null);
      }
      lastAt.set(position, test);
    }
  }
  return batteries
    .filter(({ position }) => replaced.has(position))
    .map(({ position, test }) => ({
      position,
      before: replaced.get(position),
      after: test,
    }));
}
