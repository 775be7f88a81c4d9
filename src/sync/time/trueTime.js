// Work is stamped with the time that the phone believes. Once the server has told the true time,
// this corrects what is still waiting.
import { AppError } from '../../../rules/support/appError.js';
import {
  CLOCK_TOLERANCE_MS,
  clockTimesOf,
  later,
  latestCredibleStamp,
  stampAbove,
  toStamp,
  withClockTimes,
} from '../../../rules/sync/stamps.js';

// An entry whose stamp overruled the clock, or that lies in the future.
function isDoubtfulAt(nowMs) {
  const latest = toStamp(nowMs + CLOCK_TOLERANCE_MS);
  return ({ lifts, isCopy, record }) =>
    Boolean(lifts) || (!isCopy && record.updatedAt > latest);
}

export const hasDoubtfulTimes = ({ replica, serverClock }) =>
  replica.outbox.all().some(isDoubtfulAt(serverClock.now()));

// Maps each stamp made since the last check to its likeliest true time. The clock changed at an
// unknown moment, so either correction may be the right one. Of those that fall between the check
// and the next stamp the later is taken, and if neither does, the last possible moment:
// a test filed too early could hide behind an older one.
function trueTimes(entries, known, measured, nowMs) {
  const lifts = Object.assign(
    {},
    ...entries.map(entry => entry.lifts).filter(Boolean),
  );
  const checkedAt = toStamp(Math.min(known.checkedMs, nowMs));
  const stamps = entries
    .flatMap(({ kind, record }) => clockTimesOf(kind, record))
    .filter(stamp => stamp >= checkedAt || stamp in lifts);

  const times = new Map();
  let latestMs = nowMs;
  for (const stamp of [...new Set(stamps)].sort().reverse()) {
    const readingMs = Date.parse(stamp) - (lifts[stamp] ?? 0) - known.offsetMs;
    const upToMs = latestMs;
    const possible = [known, measured]
      .map(({ offsetMs }) => readingMs + offsetMs)
      .filter(ms => ms >= known.checkedMs - CLOCK_TOLERANCE_MS)
      .filter(ms => ms <= upToMs + CLOCK_TOLERANCE_MS);
    const trueMs = Math.min(
      upToMs,
      possible.length ? Math.max(...possible) : upToMs,
    );
    times.set(stamp, trueMs);
    latestMs = trueMs - 1;
  }
  // All of it happened after the check, and in this order.
  let earliestMs = Math.min(known.checkedMs, nowMs);
  for (const [stamp, trueMs] of [...times].reverse()) {
    earliestMs = Math.max(trueMs, earliestMs + 1);
    times.set(stamp, toStamp(earliestMs));
  }
  return times;
}

// A stamp that could be true stays: the server may have it already, and a later one would replace
// what a teammate has entered since. A test's time saved is corrected in any case.
function correctedEntry({ lifts, ...entry }, { times, nowMs, cache }) {
  const { kind, record } = entry;
  const edited = cache.get(kind, record.id);
  const latest = toStamp(nowMs + CLOCK_TOLERANCE_MS);
  const corrected = new Map();
  let previous;
  for (const stamp of [...new Set(clockTimesOf(kind, record))].sort()) {
    const isWrong = stamp > latest || lifts?.[stamp] !== undefined;
    const earlier = [
      previous,
      isWrong && edited?.updatedAt < latestCredibleStamp(nowMs) ? edited : null,
    ];
    previous = {
      updatedAt: earlier.reduce(
        stampAbove,
        (isWrong && times.get(stamp)) || stamp,
      ),
    };
    corrected.set(stamp, previous.updatedAt);
  }
  const createdAt = times.get(record.createdAt);
  return {
    ...entry,
    record: {
      ...withClockTimes(kind, record, stamp => corrected.get(stamp)),
      ...(createdAt && { createdAt }),
    },
  };
}

export const latestWaitingMs = outbox =>
  Date.parse(
    outbox
      .all()
      .reduce(
        (latest, { record }) => later(latest, record.updatedAt),
        toStamp(0),
      ),
  );

// `measured` is from serverClock.measure. Call it inside replica.change, so that no save is
// stamped halfway through.
export async function adoptTime(sync, measured) {
  const { serverClock, clock } = sync;
  const { outbox, cache } = sync.replica;
  const known = serverClock.known();
  const nowMs = clock.now() + measured.offsetMs;
  // The clock was set again since this was measured.
  if (Math.abs(nowMs - measured.checkedMs) > CLOCK_TOLERANCE_MS) {
    return;
  }
  const wasWrong =
    Math.abs(measured.offsetMs - known.offsetMs) > CLOCK_TOLERANCE_MS;
  const entries = outbox.all();
  if (wasWrong || entries.some(isDoubtfulAt(nowMs))) {
    const times = trueTimes(entries, known, measured, nowMs);
    await outbox.put(
      entries
        .filter(entry => !entry.isCopy)
        .map(entry => correctedEntry(entry, { times, nowMs, cache })),
    );
  }
  serverClock.adopt(measured, latestWaitingMs(outbox));
  if (wasWrong) {
    await sync.storeClock();
  }
}

// An empty push is the cheapest way to ask.
export async function askTime(sync) {
  const { api, clock, memberId, serverClock, replica } = sync;
  const sentMs = clock.now();
  const { serverTime } = await api.post('/sync', { memberId });
  if (!(Date.parse(serverTime) > 0)) {
    throw new AppError('bad_answer');
  }
  const measured = serverClock.measure(serverTime, sentMs);
  await replica.change(() => adoptTime(sync, measured));
}
