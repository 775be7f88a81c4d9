import { AppError } from '../../rules/appError.js';
import { mayChangeTest } from '../../rules/accounts/roles.js';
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
  // The uploader becomes a lost test's author, so its maker could no longer erase its coordinates.
  const offered = row =>
    row.authorId === member.id ? row : { ...row, lat: null, lng: null };
  await outbox.put(
    KINDS.flatMap(kind =>
      cache
        .all(kind)
        .filter(row => mayWrite(kind, row) && !outbox.get(kind, row.id))
        .map(row => ({
          ...newEntry(kind, toRecord(kind, offered(row))),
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

// Storing a page holds the thread, and a request leaves only once the thread is free.
const letRequestLeave = () => new Promise(resolve => setTimeout(resolve, 0));

async function pullPages(sync, onPage) {
  const { replica } = sync;
  let arriving = fetchPage(sync, replica.cache.cursor() ?? '');
  for (let number = 1; ; number += 1) {
    const page = await arriving;
    if (page.reset) {
      await replica.change(() => offerCacheAgain(replica, page.member));
      return page;
    }
    if (page.more) {
      // The next page travels while this one is stored. If it fails, that is met in its turn.
      arriving = fetchPage(sync, page.cursor);
      arriving.catch(() => {});
      await letRequestLeave();
    }
    // Screens hear of pages 1, 2, 4, 8 and so on, since a full page reworks most of their indexes.
    const quiet = page.more && !Number.isInteger(Math.log2(number));
    await replica.change(() => storePage(replica, page), { quiet });
    await onPage(page);
    if (!page.more) {
      return page;
    }
  }
}

// Resolves to the last page. If that says `reset`, the sync has to start again.
export async function pull(sync, onPage) {
  const lastPage = await pullPages(sync, onPage).finally(sync.replica.announce);
  // Whatever the server accepted and this pull did not show is sent again.
  sync.accepted.clear();
  return lastPage;
}
