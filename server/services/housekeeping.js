import { lte } from 'drizzle-orm';
import { addSeconds, MINUTE } from '../clock.js';
import {
  passkeyChallenges,
  sessions,
  signInCodes,
  throttles,
} from '../db/schema/accounts.js';
import { invites } from '../db/schema/organizations.js';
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

export async function keepHouse(context) {
  for (const chore of CHORES) {
    try {
      await chore(context);
    } catch (err) {
      context.log.error({ err, chore: chore.name }, 'housekeeping failed');
    }
  }
}

// Returns a function that stops it and waits for the run in progress.
export function startHousekeeping(context) {
  let running = keepHouse(context);
  const timer = setInterval(() => {
    running = running.then(() => keepHouse(context));
  }, INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return running;
  };
}
