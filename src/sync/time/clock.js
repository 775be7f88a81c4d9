import { CLOCK_TOLERANCE_MS, toStamp } from '../../../rules/sync/stamps.js';

export const systemClock = {
  now: () => Date.now(),
  // Returns a function that cancels the wait.
  after(delayMs, action) {
    const timer = setTimeout(action, delayMs);
    return () => clearTimeout(timer);
  },
};

// The phone's clock corrected by the server's, so that "last update wins" is fair between phones.
// `known` is {offsetMs, checkedMs}: the correction, and the server's time when it was last checked.
export function createServerClock(clock, { offsetMs = 0, checkedMs = 0 } = {}) {
  let known = { offsetMs, checkedMs };
  let floorMs = checkedMs - 1;
  const now = () => clock.now() + known.offsetMs;

  return {
    now,
    known: () => known,
    nextStamp: () => toStamp(Math.max(now(), floorMs + 1)),

    // Stamps never go back, so work keeps its order whatever the clock does. `liftMs` says by
    // how much a clock that was clearly behind has been overruled.
    stamp() {
      const nowMs = now();
      floorMs = Math.max(nowMs, floorMs + 1);
      const liftMs = floorMs - nowMs;
      return {
        stamp: toStamp(floorMs),
        liftMs: liftMs > CLOCK_TOLERANCE_MS ? liftMs : undefined,
      };
    },

    // The server read its clock between `sentMs` and now. An offset that agrees with that stays.
    measure(serverTime, sentMs) {
      const serverMs = Date.parse(serverTime);
      const least = serverMs - clock.now();
      // A longer or a negative wait means that the clock was set meanwhile.
      const waitMs = clock.now() - sentMs;
      const most =
        least + (waitMs > 0 && waitMs < CLOCK_TOLERANCE_MS ? waitMs : 0);
      const agrees = known.offsetMs >= least && known.offsetMs <= most;
      return {
        offsetMs: agrees ? known.offsetMs : Math.round((least + most) / 2),
        checkedMs: serverMs,
      };
    },

    // `latestMs` is the latest stamp that is waiting in the outbox.
    adopt(measured, latestMs) {
      known = measured;
      const isCredible = floorMs - now() <= CLOCK_TOLERANCE_MS;
      floorMs = Math.max(
        isCredible ? floorMs : 0,
        known.checkedMs - 1,
        latestMs,
      );
    },
  };
}
