import { batteryStatusOf } from './findings.js';
import {
  chargedBefore,
  effectiveTime,
  positionOf,
  visitsOf,
} from './history.js';
import { countingTests } from '../standing.js';
import { comparePeers, reasonsToWatch } from './watch.js';

// The ids of all of an asset's tests for which findingsOfTest gives a Watch.
// It takes one pass over the history, where asking test by test would take one for each.
export function watchedTestIds({ asset, tests }) {
  const ids = [];
  const batteries = new Map();
  for (const visit of visitsOf(countingTests(asset, tests))) {
    const tested = new Map();
    for (const test of visit.tests.filter(each => !each.addsOnly)) {
      const position = positionOf(test);
      const life = test.newBattery ? [] : (batteries.get(position)?.life ?? []);
      const previous = chargedBefore(visit, life);
      const battery = {
        test,
        time: effectiveTime(test),
        life,
        previous,
        peers: null,
      };
      life.push(test);
      batteries.set(position, battery);
      tested.set(position, battery);
    }
    const peersOf = comparePeers([...batteries.values()], asset.kind);
    for (const battery of tested.values()) {
      battery.peers = peersOf(battery);
      if (
        batteryStatusOf(battery.test) === 'good' &&
        reasonsToWatch(battery).length > 0
      ) {
        ids.push(battery.test.id);
      }
    }
  }
  return ids;
}
