import {
  assetStanding,
  positionOf,
  workNeeded,
} from '../../../rules/history.js';
import { isSample } from '../../../rules/samples.js';
import { compareText, updateSorted } from './sortedList.js';
import { editTable, EMPTY_TABLE, lookUp } from './table.js';
import { testsOf } from './testIndex.js';

// Each of our assets with its standing: by id, and in the work lists' orders.
export const NO_FLEET = {
  byId: EMPTY_TABLE,
  replace: [],
  retest: [],
  stalestFirst: [],
};

const weakestFirst = (first, second) =>
  first.health - second.health || compareText(first.id, second.id);

const stalestFirst = (first, second) =>
  first.testedBy - second.testedBy || compareText(first.id, second.id);

// Leaves out most of a long history without parsing its times. A test cannot be its battery's
// latest when both its times are before both of another's, whichever of the two counts.
function possiblyLatest(tests) {
  const floors = [];
  const kept = [];
  for (let index = tests.length - 1; index >= 0; index -= 1) {
    const test = tests[index];
    const { testedAt, createdAt } = test;
    const position = positionOf(test);
    const floor = floors[position] ?? '';
    if ((testedAt >= floor || createdAt >= floor) && !isSample(test)) {
      floors[position] ??= testedAt < createdAt ? testedAt : createdAt;
      kept.push(test);
    }
  }
  return kept;
}

function assess(asset, tests) {
  const standing = assetStanding(asset, possiblyLatest(testsOf(tests, asset)));
  // Only `due` depends on the interval and the time.
  const { replace, retest } = workNeeded(standing, 0, 0);
  return {
    id: asset.id,
    asset,
    standing,
    replace,
    retest,
    health: standing.weakest?.sohPct,
    testedBy: standing.stalestTime ?? 0,
  };
}

// Assesses only the assets that changed, so a save costs the same in a fleet of any size.
export function indexFleet(fleet, changedIds, { assets, tests }) {
  const entries = editTable(fleet.byId);
  const removed = [];
  const added = [];
  for (const id of changedIds) {
    const earlier = lookUp(fleet.byId, id);
    const asset = lookUp(assets, id);
    if (earlier) {
      removed.push(earlier);
      entries.remove(id);
    }
    if (asset && !asset.sharedBy) {
      const entry = assess(asset, tests);
      added.push(entry);
      entries.set(id, entry);
    }
  }
  if (removed.length + added.length === 0) {
    return fleet;
  }
  const updateList = name => {
    const belongs = entry => entry[name];
    return updateSorted(
      fleet[name],
      removed.filter(belongs),
      added.filter(belongs),
      weakestFirst,
    );
  };
  return {
    byId: entries.done(),
    replace: updateList('replace'),
    retest: updateList('retest'),
    stalestFirst: updateSorted(
      fleet.stalestFirst,
      removed,
      added,
      stalestFirst,
    ),
  };
}
