import { byKind, KINDS } from '../../../rules/records/kinds.js';
import { giveWay } from '../../../rules/support/slices.js';
import { asLine, EMPTY_INDEX, FORMS, newestOf } from './cacheFormat.js';
import { chunksOf } from '../chunks.js';
import { createSegments } from './segments.js';

const SEGMENTS_BEFORE_HOME = 20;
const SEGMENTS_AT_ONCE = 10;

// `unread` has the numbers of the segments of tests that are still only on disk, newest first.
export const emptyContents = () => ({
  index: EMPTY_INDEX,
  rows: byKind(kind => createSegments(FORMS[kind].idOf)),
  unread: [],
});

async function readSegments({ disk, keys }, kind, numbers) {
  const segments = [];
  for (const some of chunksOf(numbers, SEGMENTS_BEFORE_HOME)) {
    if (segments.length > 0) {
      await giveWay();
    }
    const stored = await disk.read(
      some.map(number => keys.cacheSegment(kind, number)),
    );
    if (!stored.every(Array.isArray)) {
      throw new Error('A cache segment is missing');
    }
    segments.push(
      ...stored.map(rows => (kind === 'tests' ? rows.map(asLine) : rows)),
    );
  }
  return segments;
}

// Gives the lines that it has added to the contents.
export async function readMoreTests(
  storage,
  { rows, unread },
  count = SEGMENTS_AT_ONCE,
) {
  const numbers = unread.slice(0, count);
  const segments = await readSegments(storage, 'tests', numbers);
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
  const numbersOf = kind =>
    Array.from({ length: index.segmentCounts[kind] ?? 0 }, (_, at) => at);
  async function readWhole(kind) {
    const segments = await readSegments(storage, kind, numbersOf(kind));
    segments.forEach((rows, number) => contents.rows[kind].put(number, rows));
    return segments;
  }
  for (const kind of KINDS.filter(each => each !== 'tests')) {
    await readWhole(kind);
  }

  const { newestIn } = index;
  if (!newestIn) {
    // Format 1 does not say which tests are the newest, and its outbox is upgraded against all of them.
    const segments = await readWhole('tests');
    return {
      ...contents,
      index: { ...index, newestIn: segments.map(newestOf) },
    };
  }
  contents.unread = numbersOf('tests').sort((first, second) =>
    newestIn[first] < newestIn[second] ? 1 : -1,
  );
  await readMoreTests(storage, contents, SEGMENTS_BEFORE_HOME);
  if (contents.unread.length > 0) {
    await giveWay();
  }
  return { ...contents, index };
}
