import { AppError } from '../../rules/appError.js';
import { mayChangeTest } from '../../rules/roles.js';
import { newEntry } from './outbox.js';
import { isDeleted, KINDS, toRecord } from './rows.js';

function isPage(answer) {
  return (
    [...KINDS, 'members', 'connections'].every(list =>
      Array.isArray(answer?.[list]),
    ) &&
    typeof answer.cursor === 'string' &&
    Boolean(answer.member && answer.organization) &&
    Date.parse(answer.serverTime) > 0
  );
}

async function fetchPage({ api, clock, serverClock, memberId }, cursor) {
  const sentAt = clock.now();
  const page = await api.get(`/sync?since=${encodeURIComponent(cursor)}`);
  if (!isPage(page)) {
    throw new AppError('bad_answer');
  }
  // The account has moved to another organization since this phone last asked.
  if (page.member.id !== memberId) {
    throw new AppError('no_organization');
  }
  serverClock.correct(page.serverTime, sentAt);
  return page;
}

// True once the cache shows the entry applied or superseded.
function isSettled({ kind, record }, cache) {
  const row = cache.get(kind, record.id);
  return (
    isDeleted(row) || (!record.deletedAt && row?.updatedAt >= record.updatedAt)
  );
}

// The server was restored from a backup, so this phone may hold records that it has lost.
async function offerCacheAgain({ outbox, cache }, member) {
  const mayWrite = (kind, row) =>
    !row.sharedBy &&
    !row.mergedInto &&
    (kind === 'assets' || row.deletedAt || mayChangeTest(member, row));
  await outbox.put(
    KINDS.flatMap(kind =>
      cache
        .all(kind)
        .filter(row => mayWrite(kind, row) && !outbox.get(kind, row.id))
        .map(row => ({
          ...newEntry(kind, toRecord(kind, row)),
          offeredAgain: true,
        })),
    ),
  );
  await cache.clear();
}

async function storePage({ cache, outbox }, page) {
  await cache.addPage(page);
  await outbox.remove(outbox.all().filter(entry => isSettled(entry, cache)));
}

// Resolves to the last page. If that says `reset`, the sync has to start again.
export async function pull(sync, onPage) {
  const { replica, accepted } = sync;
  let arriving = fetchPage(sync, replica.cache.cursor() ?? '');
  let page;
  while (arriving) {
    page = await arriving;
    if (page.reset) {
      await replica.change(() => offerCacheAgain(replica, page.member));
      break;
    }
    // The next page travels while this one is stored. If it fails, that is met in its turn.
    arriving = page.more ? fetchPage(sync, page.cursor) : null;
    arriving?.catch(() => {});
    await replica.change(() => storePage(replica, page));
    await onPage(page);
  }
  // Whatever the server accepted and this pull did not show is sent again.
  accepted.clear();
  return page;
}
