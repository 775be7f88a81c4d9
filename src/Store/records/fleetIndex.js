import { assetStanding } from '../../../rules/history.js';
import { isLive } from '../../sync/rows.js';
import { editTable, EMPTY_TABLE, lookUp } from './table.js';
import { editTally, NO_TALLY } from './workTally.js';

// `entries` has the live tests that name each asset. Only our own, live assets have `asset` and `standing`.
export const NO_FLEET = { entries: EMPTY_TABLE, tally: NO_TALLY };
const NO_ENTRY = { asset: null, tests: [], standing: null };

// Another organization's test never counts toward one of our assets, whatever id it names.
const keyOf = (assetId, sharedBy) =>
  sharedBy ? `${sharedBy}/${assetId}` : assetId;

export const testsOf = (fleet, { id, sharedBy }) =>
  (lookUp(fleet.entries, keyOf(id, sharedBy)) ?? NO_ENTRY).tests;

// An entry that the change in progress made, and has yet to assess.
const isDraft = entry => entry.standing === undefined;

// Assesses only the assets that changed, so a save costs the same in a fleet of any size.
export function indexFleet(fleet, assetRows, { removed, added }) {
  const entries = editTable(fleet.entries);
  const tally = editTally(fleet.tally);
  const drafts = [];
  const gone = new Set(removed);
  const isKept = test => !gone.has(test);

  function draftOf(key, testsChange) {
    const entry = entries.get(key) ?? NO_ENTRY;
    if (isDraft(entry)) {
      return entry;
    }
    if (entry.standing) {
      tally.remove(entry.standing);
    }
    const tests = testsChange ? entry.tests.filter(isKept) : entry.tests;
    const draft = { asset: entry.asset, tests, standing: undefined };
    entries.set(key, draft);
    drafts.push(draft);
    return draft;
  }

  // Tests go first, so that an asset keeps its list when only the asset changed.
  const listOf = ({ assetId, sharedBy }) =>
    assetId ? draftOf(keyOf(assetId, sharedBy), true).tests : null;
  removed.forEach(listOf);
  added.forEach(test => listOf(test)?.push(test));
  assetRows.forEach(row => {
    draftOf(row.id, false).asset = isLive(row) && !row.sharedBy ? row : null;
  });

  drafts.forEach(draft => {
    draft.standing = draft.asset && assetStanding(draft.asset, draft.tests);
    if (draft.standing) {
      tally.add(draft.standing);
    }
  });
  return drafts.length
    ? { entries: entries.done(), tally: tally.done() }
    : fleet;
}
