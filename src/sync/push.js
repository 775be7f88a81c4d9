import { AppError } from '../../rules/appError.js';
import { LIMITS } from '../../rules/limits.js';
import { chunksOf } from './chunks.js';
import { hasFailed, MAX_TRIES } from './outbox.js';
import { byKind, KINDS } from './rows.js';

// These say nothing about the records that were sent.
const NOT_TRIES = [
  'offline',
  'signed_out',
  'member_removed',
  'no_organization',
];

const isLiveTest = ({ kind, record }) => kind === 'tests' && !record.deletedAt;
const isTestDelete = ({ kind, record }) =>
  kind === 'tests' && Boolean(record.deletedAt);

// Assets, then deletes, then tests. A deleted test's code may have been scanned again, and a new
// test that overtook the delete would be merged into the old one and go with it.
export function entriesToSend({ replica, accepted, held }) {
  const unsent = replica.outbox
    .all()
    .filter(entry => !accepted.has(entry) && !entry.refused);
  const due = unsent.filter(entry => !hasFailed(entry));
  const assets = due.filter(({ kind }) => kind === 'assets');
  if (held.size > 0 || assets.length === due.length) {
    return assets;
  }
  const tests = due
    .filter(isLiveTest)
    .sort((first, second) =>
      first.record.createdAt < second.record.createdAt ? -1 : 1,
    );
  return [...assets, ...unsent.filter(isTestDelete), ...tests];
}

async function send({ api, memberId }, batch) {
  const answer = await api.post('/sync', {
    memberId,
    ...byKind(kind =>
      batch.filter(entry => entry.kind === kind).map(({ record }) => record),
    ),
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
        accepted.add(entry);
      } else if (outbox.holds(entry)) {
        refused.push({ ...entry, refused: true, failure: reason });
      }
    });
    // What was only offered again after a restore is nobody's unsaved work.
    await outbox.remove(refused.filter(entry => entry.offeredAgain));
    await outbox.put(refused.filter(entry => !entry.offeredAgain));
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

// An entry stays in the outbox when the server accepts it: only a pull clears it.
export async function push(sync) {
  const entries = entriesToSend(sync);
  const tries = Math.min(entries[0]?.tries ?? 0, MAX_TRIES);
  // Each try halves the batch, so that a slow link still gets one through in time.
  const batches = chunksOf(entries, LIMITS.pushBatch >> tries);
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

// Gives failed entries their tries back.
export function renewTries({ replica }, { includeRefused }) {
  const { outbox } = replica;
  return replica.change(() =>
    outbox.put(
      outbox
        .all()
        .filter(entry => hasFailed(entry) && (includeRefused || !entry.refused))
        .map(({ kind, record, offeredAgain }) => ({
          kind,
          record,
          tries: 0,
          offeredAgain,
        })),
    ),
  );
}
