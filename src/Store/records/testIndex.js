import {
  assetKeyOf,
  idOf,
  isGone,
  isTombstone,
  isWaiting,
  savedDayOf,
  testedDayOf,
} from '../../sync/cache/testLines.js';
import { EMPTY_TABLE, listAt, withItems } from './table.js';

const idKey = id => id.slice(-3);
const idKeyOf = line => idKey(idOf(line));

// Each table lists tests' packed lines. Only `byId` has tombstones.
export const NO_TESTS = {
  byId: EMPTY_TABLE,
  byAsset: EMPTY_TABLE,
  bySavedDay: EMPTY_TABLE,
  byTestedDay: EMPTY_TABLE,
  waiting: EMPTY_TABLE,
};

// The few lines whose ids end like this text.
export const linesNear = (tests, id) => listAt(tests.byId, idKey(id));

export const lineWithId = (tests, id) =>
  linesNear(tests, id).find(line => line.startsWith(id));

// `removed` are the earlier versions of the `added` lines. `newTests` have none.
export function differencesOf(index, { tests, newTests }) {
  const removed = [];
  const added = tests.filter(line => {
    const known = lineWithId(index, idOf(line));
    if (known && known !== line) {
      removed.push(known);
    }
    return known !== line;
  });
  return { removed, added: added.concat(newTests) };
}

export function indexTests(tests, changes) {
  const where = passes => ({
    removed: changes.removed.filter(passes),
    added: changes.added.filter(passes),
  });
  const live = where(line => !isTombstone(line));
  return changes.added.length === 0
    ? tests
    : {
        byId: withItems(
          tests.byId,
          idKeyOf,
          where(line => !isGone(line)),
        ),
        byAsset: withItems(tests.byAsset, assetKeyOf, live),
        bySavedDay: withItems(tests.bySavedDay, savedDayOf, live),
        byTestedDay: withItems(tests.byTestedDay, testedDayOf, live),
        waiting: withItems(tests.waiting, idKeyOf, where(isWaiting)),
      };
}
