import { withFormerIds } from '../standing/joins.js';
import { LIMITS } from '../limits.js';
import { byKind, KINDS } from '../records/kinds.js';
import { SHARED_KINDS } from './sharing.js';
import { ownView, sharedView } from './views.js';

const OWN = 'own';
const PLACE = /^(\w+)-(\d{1,15})$/;

// A pull follows the organization's own versions, and the places in each connection's ledger.
const streamsOf = (organization, connections) => [
  { name: OWN, orgId: organization.id, end: organization.version },
  ...connections
    .filter(({ connection }) => connection.status === 'accepted')
    .map(({ connection, other, lastPlace }) => ({
      name: `s${connection.id.slice(-11)}`,
      connectionId: connection.id,
      orgId: other.id,
      end: lastPlace ?? 0,
    })),
];

function writeCursor(epoch, streams) {
  const begun = streams.filter(stream => stream.begun);
  return [epoch, ...begun.map(({ name, at }) => `${name}-${at}`)].join('.');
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
    at: places.get(stream.name) ?? 0,
    begun: places.has(stream.name),
  }));
  return resumed.every(({ at, end }) => at <= end) ? resumed : null;
}

// Each reader gives at most `room` records by kind, and the place that it has reached.
async function readOwn({ orgId, at, end }, room, source) {
  const reached = Math.min(at + room, end);
  const changes = await source.changes(orgId, at, reached);
  return {
    reached,
    records: byKind(kind => changes[kind].map(each => ownView(kind, each))),
  };
}

async function readShared(stream, room, source) {
  const { connectionId, at, end } = stream;
  const reached =
    (end - at > room && (await source.placeAfter(stream, at, room))) || end;
  const records = byKind(() => []);
  for (const kind of SHARED_KINDS) {
    const entries = await source.ledger(kind, stream, at, reached);
    records[kind] = entries.map(each => sharedView(kind, each, connectionId));
  }
  if (records.assets.length > 0) {
    records.assets = withFormerIds(records.assets, await source.mergedLinks());
  }
  return { reached, records };
}

function progressOf(streams) {
  const total = field => streams.reduce((sum, each) => sum + each[field], 0);
  return total('end') ? total('at') / total('end') : 1;
}

// A phone on a slow link asks for smaller pages.
const pageSizeOf = limit =>
  limit >= 1 ? Math.min(Math.floor(limit), LIMITS.pullPage) : LIMITS.pullPage;

// The cursor that the next page is likely to give: this one met no gaps, and over two pages are left.
function cursorAhead(epoch, streams, pageSize) {
  const current = streams.find(({ at, end }) => at < end);
  const { from, at, end } = current ?? {};
  if (at - from === pageSize && end - at > 2 * pageSize) {
    const later = { ...current, at: at + pageSize };
    return writeCursor(
      epoch,
      streams.map(stream => (stream === current ? later : stream)),
    );
  }
}

// One page of changes. `connections` are {connection, other, lastPlace}, the last being that of
// the other side's ledger. `source` reads one snapshot of what is stored:
//   changes(orgId, after, upTo) -> each kind's records with those versions, in order
//   placeAfter(stream, after, count) -> the place so many entries on, if the ledger has that many
//   ledger(kind, stream, after, upTo) -> the records at those places, with their entries laid over them
//   mergedLinks() -> as withFormerIds takes them
export async function pullPage(
  { since, limit, organization, connections },
  source,
) {
  const { epoch } = organization;
  const known = streamsOf(organization, connections);
  const resumed = resume(known, since || epoch, epoch);
  const streams = resumed ?? resume(known, epoch, epoch);
  const parts = [];
  const restarted = [];
  const pageSize = pageSizeOf(Number(limit));
  let room = pageSize;
  const hasRoom = () => room > pageSize / 4;
  for (const stream of streams) {
    stream.from = stream.at;
    if (hasRoom() && !stream.begun) {
      stream.begun = true;
      restarted.push(stream.connectionId);
    }
    // Edits leave gaps among the versions, so a stretch of them may fill only part of the page.
    while (hasRoom() && stream.at < stream.end) {
      const read = stream.connectionId ? readShared : readOwn;
      const { reached, records } = await read(stream, room, source);
      stream.at = reached;
      room -= KINDS.reduce((count, kind) => count + records[kind].length, 0);
      parts.push(records);
    }
  }
  return {
    ...byKind(kind => [].concat(...parts.map(part => part[kind]))),
    restarted: restarted.filter(Boolean),
    cursor: writeCursor(epoch, streams),
    ahead: cursorAhead(epoch, streams, pageSize),
    more: streams.some(({ at, end, begun }) => at < end || !begun),
    progress: progressOf(streams),
    ...(!resumed && { reset: true }),
  };
}
