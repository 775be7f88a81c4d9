import { byKind, FIELDS } from '../../../rules/records/kinds.js';
import { rewind } from '../../../rules/sync/pull.js';
import { toRow } from '../rows.js';
import {
  idOf,
  isTombstone,
  packTest,
  savedAtOf,
  sharedByOf,
  unpackTest,
} from './testLines.js';

// How the cache holds each kind: tests as packed lines, and the others as rows.
export const FORMS = {
  ...byKind(kind => ({
    pack: record => toRow(kind, record, 'synced'),
    unpack: row => row,
    idOf: row => row.id,
    sharedByOf: row => row.sharedBy,
    isTombstone: row => Boolean(row.deletedAt),
  })),
  tests: { pack: packTest, unpack: unpackTest, idOf, sharedByOf, isTombstone },
};

// Format 1 stored tests as rows.
export const asLine = test =>
  typeof test === 'string' ? test : packTest(test);

// The cache's version is the list of fields that it was pulled with, so it needs no raising by hand.
const VERSION = JSON.stringify(
  byKind(kind =>
    FIELDS[kind].map(({ name, shared }) => (shared ? `${name}*` : name)).join(),
  ),
);

// `newestIn` has the time of the last saved test in each segment of tests.
export const EMPTY_INDEX = {
  version: VERSION,
  cursor: null,
  connectionIds: [],
  segmentCounts: byKind(() => 0),
  newestIn: [],
};

export const connectionIdsOf = page =>
  page.connections
    .filter(({ status }) => status === 'accepted')
    .map(({ id }) => id);

export const newestOf = lines =>
  lines
    .filter(line => !isTombstone(line))
    .map(savedAtOf)
    .reduce((newest, time) => (time > newest ? time : newest), '');

// A cache of another version first catches up, which shows whether the server was restored meanwhile.
// Then it is pulled again from the start, over the rows that it has.
export function indexAfter(index, page, plans, drafts) {
  const startsOver = index.version !== VERSION && !page.more;
  const newestIn = [...index.newestIn];
  drafts
    .filter(({ kind }) => kind === 'tests')
    .forEach(({ number, newest }) => (newestIn[number] = newest));
  return {
    version: startsOver ? VERSION : index.version,
    cursor: startsOver ? rewind(page.cursor) : page.cursor,
    connectionIds: connectionIdsOf(page),
    segmentCounts: byKind(kind => plans[kind].count),
    newestIn,
  };
}
