import {
  isTombstone,
  sharedByOf,
  unpackTest,
} from '../sync/cache/testLines.js';
import { createListSelector } from './listSelector.js';
import { survivorOf } from './records/assetIndex.js';
import { newestFirst, newestTests } from './records/newestTests.js';
import { listAt, NONE } from './records/table.js';
import {
  fewLinesOfGroup,
  filtersFor,
  narrowed,
  showsInGroup,
} from './records/testFilters.js';
import { lineWithId } from './records/testIndex.js';
import {
  eachOnce,
  passingScanOf,
  rememberedTestsOf,
  scanOf,
  testOf,
} from './records/testReader.js';

const selectIndex = state => state.records.index;

// The last test saved on this phone since the app opened.
export const selectJustSavedTestId = state => state.records.justSavedTestId;

// The id of any of a test's scans finds the test.
export function selectTestById(state, id) {
  const index = selectIndex(state);
  const line = id ? lineWithId(index.tests, id) : undefined;
  return line && isTombstone(line)
    ? selectTestById(state, unpackTest(line).mergedInto)
    : line && testOf(index, line);
}

// In no order. They include those of assets merged into it, and of connections' assets joined to it.
// `savedFrom`, a month such as '2027-01', leaves out those saved before it.
export function selectTestsOfAsset(state, assetId, savedFrom) {
  const index = selectIndex(state);
  const asset = survivorOf(index.assets, assetId);
  return asset ? rememberedTestsOf(index, asset, savedFrom) : NONE;
}

function newestOfAny(index, filters, limit = Infinity) {
  // Without a limit, remembering each test would keep the whole history unpacked.
  const read = limit === Infinity ? passingScanOf : scanOf;
  const tests = filters.flatMap(each => newestTests(index, each, limit, read));
  return [...new Map(tests.map(test => [test.id, test])).values()]
    .sort(newestFirst)
    .slice(0, limit);
}

// Newest saved first. With `outside`, the tests that the group hides instead of those that it shows.
export const selectRecentTests = createListSelector(
  [
    selectIndex,
    state => state.records.unread?.newest ?? '',
    selectJustSavedTestId,
    (state, { query }) => query?.trim() ?? '',
    (state, { groupId }) => groupId ?? null,
    (state, { outside }) => Boolean(outside),
    (state, { sharedBy }) => sharedBy,
    (state, { limit }) => limit,
  ],
  (
    index,
    newestUnread,
    justSavedId,
    query,
    groupId,
    outside,
    sharedBy,
    limit,
  ) => {
    const shows = groupId && showsInGroup(index, groupId, justSavedId);
    const isWanted = line =>
      (shows ? shows(line) : true) !== outside &&
      (!sharedBy || sharedByOf(line) === sharedBy);
    const isListing = groupId && !outside && !query;
    const few = isListing ? fewLinesOfGroup(index, groupId, justSavedId) : null;
    const filters = query
      ? filtersFor(index, query).map(each => narrowed(each, isWanted))
      : [{ passes: isWanted, few }];
    // While older tests are being read, the list ends where it could have a gap.
    return newestOfAny(index, filters, limit).filter(
      test => test.createdAt > newestUnread,
    );
  },
);

// Tests with this reading's tester and time: ours and then shared ones, each newest first.
export const selectTestsWithSameStamp = createListSelector(
  [
    selectIndex,
    (state, reading) => reading.testedAt,
    (state, reading) => reading.testerSerial,
  ],
  (index, testedAt, testerSerial) =>
    eachOnce(
      listAt(index.tests.byTestedDay, testedAt.slice(0, 10))
        .filter(line => line.includes(`|t=${testedAt.slice(0, 16)}`))
        .map(line => testOf(index, line)),
    )
      .filter(
        test =>
          test.testedAt === testedAt && test.testerSerial === testerSerial,
      )
      .sort(
        (first, second) =>
          Boolean(first.sharedBy) - Boolean(second.sharedBy) ||
          newestFirst(first, second),
      ),
);
