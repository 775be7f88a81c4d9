import { lte } from 'drizzle-orm';
import { addSeconds, MINUTE } from '../clock.js';
import {
  passkeyChallenges,
  sessions,
  signInCodes,
  throttles,
} from '../db/schema/accounts.js';
import { invites } from '../db/schema/organizations.js';
import { sendDigests } from './digests/sending.js';
import { SESSION_IDLE_SECONDS } from './sessions.js';
import { purgeDeleted } from './sync/purge.js';

const INTERVAL_MS = 10 * MINUTE * 1000;

async function deleteExpired({ db, clock }) {
  const now = clock.now();
  for (const table of [signInCodes, passkeyChallenges, throttles, invites]) {
    await db.delete(table).where(lte(table.expiresAt, now));
  }
  await db
    .delete(sessions)
    .where(lte(sessions.lastUsedAt, addSeconds(now, -SESSION_IDLE_SECONDS)));
}

// Each is safe to run in several server processes at once.
const CHORES = [deleteExpired, purgeDeleted];

async function runChores(context, chores, signal) {
  for (const chore of chores) {
    try {
      await chore(context, signal);
    } catch (err) {
      context.log.error({ err, chore: chore.name }, 'housekeeping failed');
    }
  }
}

export const keepHouse = context => runChores(context, CHORES);

// Returns a function that stops it and waits for the runs in progress.
export function startHousekeeping(context) {
  const stopping = new AbortController();
  // Mail can take long, so it has a lane of its own.
  const lanes = [CHORES, [sendDigests]];
  const run = chores => runChores(context, chores, stopping.signal);
  let running = lanes.map(run);
  const timer = setInterval(() => {
    running = running.map((last, lane) => last.then(() => run(lanes[lane])));
  }, INTERVAL_MS);
  return () => {
    clearInterval(timer);
    stopping.abort();
    return Promise.all(running);
  };
}
