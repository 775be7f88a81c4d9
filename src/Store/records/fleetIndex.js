import { isLive } from '../../sync/rows.js';
import { editTable, EMPTY_TABLE, lookUp } from './table.js';
import { editTally, NO_TALLY } from './workTally.js';

// An entry has an asset while it is live, and the live tests that name it.
export const NO_FLEET = { entries: EMPTY_TABLE, tally: NO_TALLY };
const NONE = [];

// Another organization's test never counts toward one of our assets, whatever id it names.
const keyOf = (assetId, sharedBy) =>
  sharedBy ? `${sharedBy}/${assetId}` : assetId;

export const assetOf = (fleet, id) =>
  id ? lookUp(fleet.entries, id)?.asset : undefined;

export const testsOf = (fleet, { id, sharedBy }) =>
  lookUp(fleet.entries, keyOf(id, sharedBy))?.tests ?? NONE;

// Counts again only the assets that changed, so a save costs the same in a fleet of any size.
export function indexFleet(fleet, assetRows, { removed, added }) {
  const entries = editTable(fleet.entries);
  const tally = editTally(fleet.tally);
  const drafts = [];
  const gone = new Set(removed);
  const isKept = test => !gone.has(test);

  // Copies an entry once, however many of its records changed.
  function draftOf(key) {
    const bucket = entries.bucketFor(key);
    const entry = bucket.get(key);
    if (entry?.isDraft) {
      return entry;
    }
    const draft = { asset: undefined, tests: NONE, isDraft: true };
    if (entry) {
      tally.remove(entry);
      draft.asset = entry.asset;
      draft.tests = entry.tests.filter(isKept);
    }
    bucket.set(key, draft);
    drafts.push(draft);
    return draft;
  }

  const draftFor = ({ assetId, sharedBy }) =>
    assetId ? draftOf(keyOf(assetId, sharedBy)) : null;

  removed.forEach(draftFor);
  added.forEach(test => {
    const draft = draftFor(test);
    if (draft?.tests === NONE) {
      // Many assets have one test, and a push would reserve room for more.
      draft.tests = [test];
    } else {
      draft?.tests.push(test);
    }
  });
  assetRows.forEach(row => {
    draftOf(row.id).asset = isLive(row) ? row : undefined;
  });
  drafts.forEach(draft => {
    draft.isDraft = false;
    tally.add(draft);
  });
  return drafts.length
    ? { entries: entries.done(), tally: tally.done() }
    : fleet;
}
