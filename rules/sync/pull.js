import { LIMITS } from '../limits.js';
import { byKind, KINDS } from '../records/kinds.js';
import { isInWindow, sharedRecords } from './sharing.js';
import { ownView } from './views.js';

const OWN = 'own';
const PLACE = /^(\w+)-(\d{1,15})$/;

// A pull follows one stream of versions for the organization, and one for each connection.
function streamsOf(organization, windows) {
  return [
    { name: OWN, orgId: organization.id, start: 0, end: organization.version },
    ...windows.map(window => ({
      name: window.connectionId.slice(-12),
      orgId: window.orgId,
      start: window.acceptedVersion,
      end: window.version,
      window,
    })),
  ];
}

// Places count from a stream's start, so they say nothing of the time before a connection.
function writeCursor(epoch, streams) {
  const places = streams.map(({ name, start, at }) => `${name}-${at - start}`);
  return [epoch, ...places].join('.');
}

// A cursor from the start that keeps its epoch, so that a restore is still noticed.
export const rewind = cursor => cursor.split('.')[0];

// The streams with the place that the cursor holds in each, or null if this database never gave it.
function resume(streams, cursor, epoch) {
  const [cursorEpoch, ...parts] = cursor.split('.');
  const matches = parts.map(part => PLACE.exec(part));
  if (cursorEpoch !== epoch || matches.includes(null)) {
    return null;
  }
  const places = new Map(matches.map(([, name, at]) => [name, Number(at)]));
  const resumed = streams.map(stream => ({
    ...stream,
    at: stream.start + (places.get(stream.name) ?? 0),
  }));
  return resumed.every(({ at, end }) => at <= end) ? resumed : null;
}

// An asset travels with each of its shared tests, since it may be older than the connection.
async function sharedChanges(changes, window, source) {
  const tests = changes.tests.filter(test => isInWindow(test, window));
  const changedIds = changes.assets.map(asset => asset.id);
  const assetIds = new Set([
    ...tests.filter(test => !test.deletedAt).map(test => test.assetId),
    ...(await source.idsWithSharedTests(changedIds, window)),
  ]);
  const assets = await source.withIds('assets', [...assetIds].filter(Boolean));
  return sharedRecords({ assets, tests }, window);
}

const eachOnce = records => [
  ...new Map(records.map(record => [record.id, record])).values(),
];

function progressOf(streams) {
  const total = field => streams.reduce((sum, each) => sum + each[field], 0);
  const length = total('end') - total('start');
  return length ? (total('at') - total('start')) / length : 1;
}

// A phone on a slow link asks for smaller pages.
const pageSizeOf = limit =>
  limit >= 1 ? Math.min(Math.floor(limit), LIMITS.pullPage) : LIMITS.pullPage;

// One page of changes. `source` reads one snapshot of the stored records:
//   changes(orgId, after, upTo) -> each kind's records with those versions, in order
//   idsWithSharedTests(assetIds, window) -> those that a live test in the window names
//   withIds(kind, ids) -> those records, whoever owns them
export async function pullPage(
  { since, limit, organization, windows },
  source,
) {
  const { epoch } = organization;
  const known = streamsOf(organization, windows);
  const resumed = resume(known, since || epoch, epoch);
  const streams = resumed ?? resume(known, epoch, epoch);
  const parts = [];
  const pageSize = pageSizeOf(Number(limit));
  let room = pageSize;
  for (const stream of streams) {
    // Edits leave gaps among the versions, so a stretch of them may fill only part of the page.
    while (room > pageSize / 4 && stream.at < stream.end) {
      const after = stream.at;
      stream.at = Math.min(after + room, stream.end);
      const changes = await source.changes(stream.orgId, after, stream.at);
      room -= KINDS.reduce((count, kind) => count + changes[kind].length, 0);
      parts.push(
        stream.window
          ? await sharedChanges(changes, stream.window, source)
          : byKind(kind => changes[kind].map(each => ownView(kind, each))),
      );
    }
  }
  const records = byKind(kind => parts.flatMap(part => part[kind] ?? []));
  return {
    ...records,
    assets: eachOnce(records.assets),
    cursor: writeCursor(epoch, streams),
    more: streams.some(({ at, end }) => at < end),
    progress: progressOf(streams),
    ...(!resumed && { reset: true }),
  };
}
