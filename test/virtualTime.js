// Lets every promise that waits for no timer run to its end.
export const settle = () => new Promise(resolve => setImmediate(resolve));

// A clock for the store and the stand-in server, which moves only when told to.
export function createVirtualTime(start = '2026-12-01T09:00:00Z') {
  let nowMs = Date.parse(start);
  const timers = new Set();

  const nextDueBy = limit =>
    [...timers]
      .filter(({ at }) => at <= limit)
      .sort((first, second) => first.at - second.at)[0];

  function after(delayMs, action) {
    const timer = { at: nowMs + delayMs, action };
    timers.add(timer);
    return () => timers.delete(timer);
  }

  async function advance(ms) {
    const endMs = nowMs + ms;
    await settle();
    for (let timer = nextDueBy(endMs); timer; timer = nextDueBy(endMs)) {
      timers.delete(timer);
      nowMs = timer.at;
      timer.action();
      await settle();
    }
    nowMs = endMs;
  }

  return {
    now: () => nowMs,
    after,
    advance,
    sleep: ms => new Promise(resolve => after(ms, resolve)),
  };
}
