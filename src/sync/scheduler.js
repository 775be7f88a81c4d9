const POLL_MS = 15_000;
const BACKOFF_MS = [2000, 4000, 8000, 15_000, 30_000];

// Runs one sync at a time: when asked, and again by itself while the app is in front.
// `run` never rejects, and resolves to whether it went well.
export function createScheduler(clock, run) {
  let running = null;
  let queued = null;
  let cancelWait = () => {};
  let failures = 0;
  let inForeground = true;
  let stopped = false;

  async function runOnce() {
    cancelWait();
    failures = (await run()) ? 0 : failures + 1;
    running = null;
    if (inForeground && !stopped) {
      const delayMs = failures
        ? BACKOFF_MS[Math.min(failures, BACKOFF_MS.length) - 1]
        : POLL_MS;
      cancelWait = clock.after(delayMs, request);
    }
  }

  // Resolves after a sync that began no earlier than this call.
  function request() {
    if (stopped) {
      return Promise.resolve();
    }
    if (running) {
      queued ??= running.then(() => {
        queued = null;
        return request();
      });
      return queued;
    }
    running = Promise.resolve().then(runOnce);
    return running;
  }

  return {
    request,
    setForeground(value) {
      inForeground = value;
      cancelWait();
    },
    stop() {
      stopped = true;
      cancelWait();
    },
  };
}
