import { assetStanding, workNeeded } from '../../../rules/history.js';
import { compareText, updateSorted } from './sortedList.js';
import { editTable, EMPTY_TABLE, lookUp } from './table.js';
import { testsOf } from './testIndex.js';

// Each of our assets as {asset, standing, replace, retest}: by id, and in the work lists' orders.
export const NO_FLEET = {
  byId: EMPTY_TABLE,
  replace: [],
  retest: [],
  stalestFirst: [],
};

const byId = (first, second) => compareText(first.asset.id, second.asset.id);

const weakestFirst = (first, second) =>
  first.standing.weakest.sohPct - second.standing.weakest.sohPct ||
  byId(first, second);

const stalestFirst = (first, second) =>
  (first.standing.stalestTime ?? 0) - (second.standing.stalestTime ?? 0) ||
  byId(first, second);

function assess(asset, tests) {
  const standing = assetStanding(asset, testsOf(tests, asset));
  // Only `due` depends on the interval and the time.
  const { replace, retest } = workNeeded(standing, 0, 0);
  return { asset, standing, replace, retest };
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
