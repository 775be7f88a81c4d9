import { AppError } from '../../rules/support/appError.js';
import { LIMITS } from '../../rules/limits.js';
import { listsBy } from '../../rules/support/listsBy.js';
import { byKind, KINDS } from '../../rules/records/kinds.js';
import { toStamp } from '../../rules/sync/stamps.js';
import { forEachChunk } from './chunks.js';
import {
  hasFailed,
  isLiveTest,
  MAX_TRIES,
  withNewTries,
} from './outbox/outbox.js';
import { askTime, hasDoubtfulTimes } from './time/trueTime.js';

// A character takes up to three bytes.
const BATCH_CHARACTERS = LIMITS.pushBytes / 4;
const MEASURED_AT_ONCE = 10_000;

// These say nothing about the records that were sent.
const NOT_TRIES = [
  'offline',
  'clock_wrong',
  'server_restored',
  'signed_out',
  'member_removed',
  'no_organization',
];

// Parents go before their children, and a merge after the record that it names. Tests come last,
// oldest first, so that an admin's delete never takes a later scan of the same code.
const rankOf = entry =>
  KINDS.indexOf(entry.kind) * 2 +
  (entry.record.mergedInto || isLiveTest(entry) ? 1 : 0);

const isToSend =
  ({ accepted }) =>
  entry =>
    !accepted.has(entry) && !hasFailed(entry);

export const hasEntriesToSend = sync =>
  sync.replica.outbox.all().some(isToSend(sync));

// Sorting plain text needs no call back into JavaScript.
function entriesToSend(sync) {
  const byPlace = listsBy(
    sync.replica.outbox.all().filter(isToSend(sync)),
    entry => rankOf(entry) + (entry.record.createdAt ?? ''),
  );
  return [...byPlace.keys()].sort().flatMap(place => byPlace.get(place));
}

async function batchesOf(entries, size) {
  const batches = [];
  let room = 0;
  function add(entry) {
    const { length } = JSON.stringify(entry.record);
    if (length > room || batches.at(-1).length >= size) {
      batches.push([]);
      room = BATCH_CHARACTERS;
    }
    batches.at(-1).push(entry);
    room -= length;
  }
  await forEachChunk(entries, MEASURED_AT_ONCE, some => some.forEach(add));
  return batches;
}

const changeOf = ({ record, offeredAgain }) =>
  offeredAgain ? { ...record, offeredAgain } : record;

async function send({ api, memberId, serverClock, replica }, batch) {
  const answer = await api.post('/sync', {
    memberId,
    // The server turns the batch away if these show a restore, or that its stamps are wrong.
    since: replica.cache.cursor(),
    sentAt: toStamp(serverClock.now()),
    ...byKind(kind => batch.filter(entry => entry.kind === kind).map(changeOf)),
  });
  if (!KINDS.every(kind => Array.isArray(answer?.[kind]))) {
    throw new AppError('bad_answer');
  }
  const byId = byKind(
    kind => new Map(answer[kind].map(result => [result.id, result])),
  );
  const results = batch.map(({ kind, record }) => byId[kind].get(record.id));
  if (!results.every(Boolean)) {
    throw new AppError('bad_answer');
  }
  return results;
}

function countTry({ replica }, batch, failure) {
  const { outbox } = replica;
  return replica.change(() =>
    outbox.put(
      batch
        .filter(outbox.holds)
        .map(entry => ({ ...entry, tries: entry.tries + 1, failure })),
    ),
  );
}

function noteResults({ replica, accepted }, batch, results) {
  const { outbox } = replica;
  return replica.change(async () => {
    const refused = [];
    batch.forEach((entry, index) => {
      const { status, reason } = results[index];
      if (status !== 'refused') {
        accepted.set(entry, status);
      } else if (outbox.holds(entry)) {
        refused.push({ ...entry, refused: true, failure: reason });
      }
    });
    // What was only offered again after a restore is nobody's unsaved work.
    await outbox.remove(refused.filter(entry => entry.isCopy));
    await outbox.put(refused.filter(entry => !entry.isCopy));
  });
}

// Takes batches from the queue until it is empty. A failure empties it, which stops every lane.
async function runLane(sync, queue) {
  while (queue.length > 0) {
    const batch = queue.shift();
    const results = await send(sync, batch).catch(async error => {
      queue.length = 0;
      if (!NOT_TRIES.includes(error.code) && !sync.isOffline()) {
        await countTry(sync, batch, error.code);
      }
      throw error;
    });
    await noteResults(sync, batch, results);
  }
}

async function sendWaiting(sync) {
  const entries = entriesToSend(sync);
  const tries = Math.min(entries[0]?.tries ?? 0, MAX_TRIES);
  // Each try halves the batch, so that a slow link still gets one through in time.
  const batches = await batchesOf(entries, LIMITS.pushBatch >> tries);
  // Live tests come last and may arrive in any order, so one batch travels while another is stored.
  const mayOverlap = ([first]) => tries === 0 && isLiveTest(first);
  await runLane(
    sync,
    batches.filter(batch => !mayOverlap(batch)),
  );
  const rest = batches.filter(mayOverlap);
  const lanes = [runLane(sync, rest), runLane(sync, rest)];
  await Promise.allSettled(lanes);
  await Promise.all(lanes);
}

// An entry stays in the outbox when the server accepts it: only a pull clears it.
export async function push(sync) {
  if (hasDoubtfulTimes(sync)) {
    await askTime(sync);
  }
  try {
    await sendWaiting(sync);
  } catch (error) {
    if (error.code !== 'clock_wrong') {
      throw error;
    }
    await askTime(sync);
    await sendWaiting(sync);
  }
}

// Gives failed entries their tries back.
export function renewTries({ replica }, { includeRefused }) {
  const { outbox } = replica;
  return replica.change(() =>
    outbox.put(
      outbox
        .all()
        .filter(entry => hasFailed(entry) && (includeRefused || !entry.refused))
        .map(withNewTries),
    ),
  );
}
