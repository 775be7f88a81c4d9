export const systemClock = {
  now: () => Date.now(),
  // Returns a function that cancels the wait.
  after(delayMs, action) {
    const timer = setTimeout(action, delayMs);
    return () => clearTimeout(timer);
  },
};

const JITTER_MS = 1000;

const toIso = time => new Date(time).toISOString();

// The phone's clock corrected by the server's, so that "last update wins" is fair between phones.
export function createServerClock(clock, storedOffsetMs) {
  let offsetMs = storedOffsetMs;
  let lastStamp = 0;

  // The server read its clock between `sentAt` and now. An offset that agrees with that stays.
  function correct(serverTime, sentAt) {
    const most = Date.parse(serverTime) - sentAt;
    const least = Date.parse(serverTime) - clock.now();
    if (offsetMs < least || offsetMs > most) {
      offsetMs = Math.round((least + most) / 2);
    }
  }

  // Saves in quick succession keep their order, but a clock that was set back is believed.
  function stamp() {
    const now = clock.now() + offsetMs;
    const justBehind = now <= lastStamp && lastStamp - now < JITTER_MS;
    lastStamp = justBehind ? lastStamp + 1 : now;
    return toIso(lastStamp);
  }

  return { correct, stamp, offsetMs: () => offsetMs };
}

// An edit must win over the version that it was made on, whatever the clocks say.
export function stampAbove(stamp, edited) {
  return edited?.updatedAt >= stamp
    ? toIso(Date.parse(edited.updatedAt) + 1)
    : stamp;
}
