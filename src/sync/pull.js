import { AppError } from '../../rules/support/appError.js';
import { LIMITS } from '../../rules/limits.js';
import { KINDS } from '../../rules/records/kinds.js';
import { giveWay } from '../../rules/support/slices.js';
import { applyChange } from '../../rules/sync/changes.js';
import { fromOwnView } from '../../rules/sync/views.js';
import { withNewTries } from './outbox/outbox.js';
import { outrankedEdits } from './outbox/outboxUpgrade.js';
import { offerCacheAgain } from './recovery.js';
import { keepingTestedBatteries } from './outbox/testedBatteries.js';
import { adoptTime } from './time/trueTime.js';

const SMALLEST_PAGE = 10;
// A page of twice the size would still arrive well within a request's time.
const QUICK_PAGE_MS = 2500;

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

// Gives the page, and the time as measured by it. A page that doesn't arrive in time makes the
// next one smaller, and that is asked for at once where the page is known to be a full one.
async function fetchPage(sync, cursor, isFull) {
  const { api, clock, serverClock, memberId } = sync;
  const size = sync.pageSize ?? LIMITS.pullPage;
  const limit = size < LIMITS.pullPage ? `&limit=${size}` : '';
  const sentMs = clock.now();
  let page;
  try {
    page = await api.get(`/sync?since=${encodeURIComponent(cursor)}${limit}`);
  } catch (error) {
    if (error.code === 'timeout' && size > SMALLEST_PAGE) {
      sync.pageSize = Math.max(SMALLEST_PAGE, Math.floor(size / 5));
      if (isFull) {
        return fetchPage(sync, cursor, isFull);
      }
    }
    throw error;
  }
  if (!isPage(page)) {
    throw new AppError('bad_answer');
  }
  // The account has moved to another organization since this phone last asked.
  if (page.member.id !== memberId) {
    throw new AppError('no_organization');
  }
  const wasQuick = clock.now() - sentMs < QUICK_PAGE_MS;
  if (wasQuick) {
    sync.pageSize = Math.min(LIMITS.pullPage, size * 2);
  }
  return {
    page,
    time: serverClock.measure(page.serverTime, sentMs),
    hasRoomForTwo: wasQuick && size === LIMITS.pullPage,
  };
}

// Gives a function from a page that has arrived to the next one. On a good link it also asks for
// the page after that, from the cursor that the server expects.
function createPageFetcher(sync) {
  let guess = null;

  // A guessed page may have been read a moment before the one that it follows, so it never ends a pull.
  async function guessedOrFetched(cursor) {
    const guessed = guess?.cursor === cursor && (await guess.arriving);
    return guessed?.page?.more ? guessed : fetchPage(sync, cursor, true);
  }

  return function fetchNext({ page: { cursor, ahead }, hasRoomForTwo }) {
    const next = guessedOrFetched(cursor);
    guess =
      ahead && hasRoomForTwo
        ? { cursor: ahead, arriving: fetchPage(sync, ahead).catch(() => null) }
        : null;
    return next;
  };
}

// True once the cache shows the entry applied or superseded. Where the server found nothing new in
// it, the end of the pull shows all that there is to see.
function isSettled(entry, { replica, accepted }, page) {
  const cached = fromOwnView(replica.cache.get(entry.kind, entry.record.id));
  if (!cached || cached.sharedBy) {
    return false;
  }
  const status = accepted.get(entry) ?? 'applied';
  return (
    applyChange(entry.kind, cached, entry.record) === cached ||
    (!page.more && status !== 'applied')
  );
}

async function storePage(sync, { page, time }) {
  const { replica } = sync;
  const { cache, outbox, stranded } = replica;
  const isCached = ({ kind, record }) => cache.get(kind, record.id);
  await adoptTime(sync, time);
  // Only the last page has every entry looked at, or a long pull would do so again and again.
  const entries = () =>
    page.more
      ? KINDS.flatMap(kind =>
          page[kind].map(({ id }) => outbox.get(kind, id)).filter(Boolean),
        )
      : outbox.all();
  // An edit is refused while the server lacks its record, which another phone may bring back.
  const orphans = entries().filter(entry => entry.refused && !isCached(entry));
  await keepingTestedBatteries(replica, () => cache.addPage(page));
  await outbox.put(orphans.filter(isCached).map(withNewTries));

  const settled = entries().filter(entry => isSettled(entry, sync, page));
  await stranded.noteAmong(settled, replica);
  await outbox.put(settled.flatMap(entry => outrankedEdits(entry, cache)));
  await outbox.remove(settled.filter(outbox.holds));
}

async function startOver(sync, { page, time }) {
  await adoptTime(sync, time);
  await offerCacheAgain(sync, page.member);
}

async function pullPages(sync, onPage) {
  const { replica } = sync;
  const cursor = replica.cache.cursor() ?? '';
  if (!cursor) {
    // With no cursor, a restore since the push would go unnoticed. So only what the pull shows counts.
    sync.accepted.forEach((status, entry) =>
      sync.accepted.set(entry, 'applied'),
    );
  }
  const fetchNext = createPageFetcher(sync);
  let arriving = fetchPage(sync, cursor, !cursor);
  for (;;) {
    const arrived = await arriving;
    const { page } = arrived;
    if (page.reset) {
      await replica.change(() => startOver(sync, arrived));
      return page;
    }
    if (page.more) {
      // The next page travels while this one is stored. If it fails, that is met in its turn.
      arriving = fetchNext(arrived);
      arriving.catch(() => {});
      // A request leaves only once the thread is free.
      await giveWay();
    }
    await replica.change(() => storePage(sync, arrived));
    await onPage(page);
    if (!page.more) {
      return page;
    }
  }
}

// Resolves to the last page. If that says `reset`, the sync has to start again.
export async function pull(sync, onPage) {
  const lastPage = await pullPages(sync, onPage);
  // Whatever the server accepted and this pull did not show is sent again.
  sync.accepted.clear();
  return lastPage;
}
