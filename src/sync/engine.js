import { AppError } from '../../rules/support/appError.js';
import { openStoredClock } from './time/storedClock.js';
import { createEdits } from './outbox/edits.js';
import { pull } from './pull.js';
import { hasEntriesToSend, push, renewTries } from './push.js';
import { openReplica } from './replica.js';
import { createScheduler } from './scheduler.js';
import { latestWaitingMs } from './time/trueTime.js';

// Keeps one member's records in step with the server. The listener has
// onRecords({groups, assets, tests, counts}), onStatus(changes), onPage(page), onSyncEnded() and onMembershipLost().
export async function openEngine({
  device,
  api,
  disk,
  clock,
  keys,
  memberId,
  formerMemberIds = [],
  listener,
}) {
  const { crashes } = device;
  const storedClock = await openStoredClock(
    { disk, device, clock },
    keys.clock,
  );
  const { serverClock } = storedClock;
  const replica = await openReplica(
    { disk, keys, crashes, release: device.about.version },
    listener.onRecords,
    storedClock.lastBackedUpAt(),
  );
  serverClock.adopt(serverClock.known(), latestWaitingMs(replica.outbox));
  const sync = {
    api,
    clock,
    memberId,
    formerMemberIds,
    replica,
    serverClock,
    storeClock: storedClock.store,
    // Entries that the server has taken and that wait for a pull, each with its result's status.
    accepted: new Map(),
    isOffline: () => networkOnline === false,
  };
  const scheduler = createScheduler(clock, run);
  let subscriptions = [];
  let networkOnline = null;
  let wasCutOff = false;
  let retryDue = true;
  let closed = false;

  function report(changes) {
    if (!closed) {
      listener.onStatus(changes);
    }
  }

  async function noteBackup(lastPage) {
    const allSent = replica.outbox.size() === 0;
    await replica.change(() => storedClock.noteSync(lastPage, allSent));
    report({ lastBackedUpAt: storedClock.lastBackedUpAt() });
  }

  async function onPage(page) {
    report({
      online: true,
      ...(page.more && { syncing: true, progress: page.progress }),
    });
    await listener.onPage(page);
  }

  async function pushThenPull() {
    if (retryDue) {
      await renewTries(sync, { includeRefused: false });
      retryDue = false;
    }
    if (hasEntriesToSend(sync) || !replica.cache.cursor()) {
      report({ syncing: true });
    }
    // A push that keeps failing must not hide the team's new tests.
    const pushError = await push(sync).catch(error => error);
    if (closed) {
      return;
    }
    const lastPage = await pull(sync, onPage).catch(error => {
      wasCutOff = true;
      throw error;
    });
    // A server that was away, or was restored, is offered everything again.
    if (wasCutOff || lastPage.reset) {
      wasCutOff = false;
      retryDue = true;
      return pushThenPull();
    }
    // After an upgrade, the cache asks for everything again.
    if (replica.cache.cursor() !== lastPage.cursor) {
      return pushThenPull();
    }
    await noteBackup(lastPage);
    if (pushError) {
      throw pushError;
    }
  }

  async function run() {
    const error = closed ? null : await pushThenPull().catch(thrown => thrown);
    if (
      error &&
      (!(error instanceof AppError) || error.code === 'storage_failed')
    ) {
      crashes.record('sync_failed', error);
    }
    report({
      downloaded: Boolean(replica.cache.cursor()),
      syncing: false,
      progress: null,
      syncFailure: error ? (error.code ?? 'unexpected') : null,
      ...(error?.code === 'offline' && { online: false }),
    });
    if (error?.code === 'no_organization' && !closed) {
      listener.onMembershipLost();
    }
    await listener.onSyncEnded();
    return !error;
  }

  // Also gives another chance to records that failed for a passing reason.
  function syncAfresh() {
    retryDue = true;
    return scheduler.request();
  }

  function onNetwork(online) {
    const changed = online !== networkOnline;
    networkOnline = online;
    if (changed && online !== null) {
      report({ online });
    }
    if (changed && online) {
      syncAfresh();
    }
  }

  function onLifecycle(inForeground) {
    scheduler.setForeground(inForeground);
    if (inForeground) {
      syncAfresh();
    }
  }

  function start() {
    replica.start();
    report({
      lastBackedUpAt: storedClock.lastBackedUpAt(),
      downloaded: Boolean(replica.cache.cursor()),
      syncing: !replica.cache.cursor(),
    });
    scheduler.request();
    subscriptions = [
      device.network.subscribe(onNetwork),
      device.lifecycle.subscribe(onLifecycle),
    ];
  }

  async function retryFailed() {
    await renewTries(sync, { includeRefused: true });
    await scheduler.request();
  }

  function close() {
    closed = true;
    scheduler.stop();
    subscriptions.forEach(unsubscribe => unsubscribe());
    return replica.close();
  }

  return {
    ...createEdits(sync, scheduler.request),
    nextStamp: serverClock.nextStamp,
    start,
    syncNow: syncAfresh,
    retryFailed,
    storeSummaries: replica.storeSummaries,
    close,
  };
}
