import { byKind, KINDS } from '../../rules/records/kinds.js';
import { giveWay } from '../../rules/slices.js';
import { asLine, EMPTY_INDEX, FORMS, newestOf } from './cacheFormat.js';
import { createSegments } from './segments.js';

const SEGMENTS_AT_ONCE = 20;

// `unread` has the numbers of the segments of tests that are still only on disk, newest first.
export const emptyContents = () => ({
  index: EMPTY_INDEX,
  rows: byKind(kind => createSegments(FORMS[kind].idOf)),
  unread: [],
});

const numbersBelow = count => Array.from({ length: count }, (_, at) => at);

async function readSegments({ disk, keys }, kind, numbers) {
  const segments = await disk.read(
    numbers.map(number => keys.cacheSegment(kind, number)),
  );
  if (!segments.every(Array.isArray)) {
    throw new Error('A cache segment is missing');
  }
  return segments;
}

// Gives the lines that it has added to the contents.
export async function readMoreTests(storage, { rows, unread }) {
  const numbers = unread.slice(0, SEGMENTS_AT_ONCE);
  const stored = await readSegments(storage, 'tests', numbers);
  const segments = stored.map(segment => segment.map(asLine));
  segments.forEach((lines, at) => rows.tests.put(numbers[at], lines));
  unread.splice(0, numbers.length);
  return [].concat(...segments);
}

// Reads everything but the older tests, so that opening takes no longer as the years go by.
export async function readContents(storage) {
  const contents = emptyContents();
  const [index] = await storage.disk.read([storage.keys.cacheIndex]);
  if (!index) {
    return contents;
  }
  for (const kind of KINDS.filter(each => each !== 'tests')) {
    const numbers = numbersBelow(index.segmentCounts[kind] ?? 0);
    const segments = await readSegments(storage, kind, numbers);
    segments.forEach((rows, number) => contents.rows[kind].put(number, rows));
  }

  const { newestIn } = index;
  contents.index = index;
  contents.unread = numbersBelow(index.segmentCounts.tests);
  if (newestIn) {
    contents.unread.sort((first, second) =>
      newestIn[first] < newestIn[second] ? 1 : -1,
    );
    await readMoreTests(storage, contents);
    return contents;
  }
  // Format 1 does not say which tests are the newest, and its outbox is upgraded against all of them.
  await readMoreTests(storage, contents);
  while (contents.unread.length > 0) {
    await giveWay();
    await readMoreTests(storage, contents);
  }
  index.newestIn = contents.rows.tests.map(newestOf);
  return contents;
}
