import { DAY_MS } from '../history.js';
import { LIMITS } from '../limits.js';
import { keyOfTest, mergeAdditions, readingKey } from './duplicateScans.js';
import { checkAsset, checkDelete, checkTest } from '../records/checks.js';
import { mayChangeTest } from '../accounts/roles.js';

const APPLIED = { status: 'applied' };
const SUPERSEDED = { status: 'superseded' };
const refused = reason => ({ status: 'refused', reason });

// Why a whole push is turned away, as {status, code, message}, or null.
export function pushRefusal(body, member) {
  const { memberId, assets = [], tests = [] } = body ?? {};
  if (!memberId || !Array.isArray(assets) || !Array.isArray(tests)) {
    const message = 'Send a memberId, with assets and tests as lists.';
    return { status: 400, code: 'bad_request', message };
  }
  if (memberId !== member.id) {
    const message = 'The memberId is not yours.';
    return { status: 403, code: 'push_of_another_member', message };
  }
  if (assets.length + tests.length > LIMITS.pushBatch) {
    const message = `Send at most ${LIMITS.pushBatch} records at once.`;
    return { status: 413, code: 'push_too_large', message };
  }
  return null;
}

const checkedWith = checkLive => given => {
  const { record, reason, reading } = (
    given?.deletedAt ? checkDelete : checkLive
  )(given);
  return {
    id: typeof given?.id === 'string' ? given.id : null,
    record,
    reason,
    key: reading && readingKey(reading),
  };
};

// Turns records into offers. It needs nothing that is stored, so it runs before any lock is taken.
export function checkPush({ assets = [], tests = [] }) {
  return {
    assets: assets.map(checkedWith(checkAsset)),
    tests: tests.map(checkedWith(checkTest)),
  };
}

// Later records of a push see what its earlier ones wrote.
function createDraft(storedRecords, orgId) {
  const records = new Map(storedRecords.map(record => [record.id, record]));
  const writes = new Map();
  return {
    get: id => records.get(id),
    put(record) {
      record.orgId = orgId;
      records.set(record.id, record);
      writes.set(record.id, record);
    },
    settle(offers, decide) {
      const outcomeOf = offer => {
        if (offer.reason) {
          return refused(offer.reason);
        }
        const stored = records.get(offer.record.id);
        return stored && stored.orgId !== orgId
          ? refused('record_of_another_organization')
          : decide(offer, stored);
      };
      // Deletes go first, so that a new scan is not merged into a test that the same push deletes.
      const deletes = offers.filter(offer => offer.record?.deletedAt);
      const early = new Map(deletes.map(offer => [offer, outcomeOf(offer)]));
      const results = offers.map(offer => ({
        id: offer.id,
        ...(early.get(offer) ?? outcomeOf(offer)),
      }));
      return { results, writes: [...writes.values()] };
    },
  };
}

// A delete always wins, and otherwise the last update. A merge is no delete: its author may still edit.
function isSuperseded(record, stored) {
  if (stored.deletedAt && !stored.mergedInto) {
    return true;
  }
  return !record.deletedAt && record.updatedAt <= stored.updatedAt;
}

// `storedAssets` holds every asset with an offered id. Gives {results, writes}.
export function planAssets(offers, storedAssets, member) {
  const draft = createDraft(storedAssets, member.orgId);
  return draft.settle(offers, ({ record }, stored) => {
    if (stored && isSuperseded(record, stored)) {
      return SUPERSEDED;
    }
    draft.put({ ...stored, ...record });
    return APPLIED;
  });
}

// Only the author adds coordinates, so nobody's stale copy brings erased ones back.
function editedTest(stored, record, member) {
  const addsPlace = stored.authorId === member.id && record.lat !== null;
  const { lat, lng } = addsPlace ? record : stored;
  const { rawCode, createdAt, authorId } = stored;
  return { ...record, rawCode, createdAt, authorId, lat, lng };
}

// A time saved far ahead would make the test its battery's latest until that day came.
function withCredibleTime(test, now) {
  return Date.parse(test.createdAt) - now > DAY_MS
    ? { ...test, createdAt: now.toISOString() }
    : test;
}

// `storedTests` holds every test with an offered id, and the organization's live and merged tests
// with an offered key, in the order they arrived. Gives {results, writes}.
export function planTests(offers, storedTests, member, now) {
  const draft = createDraft(storedTests, member.orgId);
  const idsByKey = new Map();
  const remember = (key, id) =>
    idsByKey.get(key)?.push(id) ?? idsByKey.set(key, [id]);
  storedTests
    .filter(test => test.orgId === member.orgId && !test.deletedAt)
    .forEach(test => remember(keyOfTest(test), test.id));

  const mergedIds = new Set(
    storedTests
      .filter(test => test.mergedInto && test.rawCode)
      .map(({ id }) => id),
  );

  // The tombstone is dated by the merge, and keeps the scan's content until the purge.
  function markMerged(test, mergedInto) {
    mergedIds.add(test.id);
    draft.put({ ...test, deletedAt: now.toISOString(), mergedInto });
    return { status: 'merged', mergedInto };
  }

  function addOrMerge(test, key) {
    for (const twin of (idsByKey.get(key) ?? []).map(draft.get)) {
      const additions = !twin.deletedAt && mergeAdditions(twin, test);
      if (additions) {
        // The twin keeps its stamp, so an edit that its author has under way still wins.
        if (Object.keys(additions).length > 0) {
          draft.put({ ...twin, ...additions });
        }
        return markMerged(test, twin.id);
      }
    }
    draft.put(test);
    remember(key, test.id);
    return APPLIED;
  }

  // An edit made before a merge knew nothing of it, and has just replaced what the scan added.
  function mergeAgainAfter(edit) {
    [...mergedIds]
      .map(draft.get)
      .filter(
        scan => scan.mergedInto === edit.id && scan.deletedAt > edit.updatedAt,
      )
      .forEach(scan =>
        addOrMerge(
          { ...scan, deletedAt: null, mergedInto: null },
          keyOfTest(scan),
        ),
      );
  }

  return draft.settle(offers, ({ record, key }, stored) => {
    if (stored && isSuperseded(record, stored)) {
      return stored.mergedInto
        ? { status: 'merged', mergedInto: stored.mergedInto }
        : SUPERSEDED;
    }
    if (stored && !mayChangeTest(member, stored)) {
      return refused('test_of_another_member');
    }
    const authorId = stored?.authorId ?? member.id;
    const test = withCredibleTime({ authorId, ...record }, now);
    if (record.deletedAt) {
      draft.put({ ...stored, ...test, mergedInto: null });
      return APPLIED;
    }
    if (!stored) {
      return addOrMerge(test, key);
    }
    if (stored.mergedInto) {
      const twin = draft.get(stored.mergedInto);
      return twin && !twin.deletedAt
        ? addOrMerge(test, key)
        : markMerged(test, stored.mergedInto);
    }
    draft.put(editedTest(stored, record, member));
    mergeAgainAfter(record);
    return APPLIED;
  });
}
