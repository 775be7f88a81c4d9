import { DAY_MS } from '../../../rules/standing/history.js';
import { KINDS } from '../../../rules/records/kinds.js';
import { createServerClock } from './clock.js';
import { readSoundFields } from '../storage/soundFields.js';

const CENTURY_MS = 100 * 365 * DAY_MS;

const isSpan = ms => Number.isInteger(ms) && Math.abs(ms) < 10 * CENTURY_MS;

const CHECKS = {
  offsetMs: isSpan,
  checkedMs: isSpan,
  lastBackedUpAt: time =>
    time === null || (typeof time === 'string' && Date.parse(time) > 0),
};

const toMinute = time => `${time.slice(0, 16)}:00.000Z`;

// What a phone remembers of the server's time, and of when it last had nothing waiting.
export async function openStoredClock({ disk, device, clock }, key) {
  let stored = await readSoundFields({ disk, device }, key, CHECKS);
  const lastBackedUpAt = () => stored.lastBackedUpAt ?? null;
  const serverClock = createServerClock(clock, {
    checkedMs: Date.parse(lastBackedUpAt()) || 0,
    ...stored,
  });

  async function store(backedUpAt = lastBackedUpAt()) {
    const next = { ...serverClock.known(), lastBackedUpAt: backedUpAt };
    await disk.write([[key, next]]);
    stored = next;
  }

  // To the minute, so that most idle syncs change nothing on disk or on screen.
  async function noteSync(lastPage, allSent) {
    const backedUpAt = allSent
      ? toMinute(lastPage.serverTime)
      : lastBackedUpAt();
    if (
      backedUpAt !== lastBackedUpAt() ||
      serverClock.known().offsetMs !== stored.offsetMs ||
      KINDS.some(kind => lastPage[kind].length > 0)
    ) {
      await store(backedUpAt);
    }
  }

  return { serverClock, lastBackedUpAt, store, noteSync };
}
