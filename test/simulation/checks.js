import assert from 'node:assert/strict';
import { selectAssets } from '../../src/Store/assets.js';

const isLive = record => Boolean(record) && !record.deletedAt;

const summary = records =>
  records
    .map(({ id, updatedAt, notes, assetId, authorId }) =>
      [id, updatedAt, notes, assetId, authorId].join(' '),
    )
    .sort()
    .join('\n');

export function checkConverged(phone, server) {
  const held = { assets: phone.select(selectAssets), tests: phone.tests() };
  assert.equal(phone.status().waitingCount, 0, 'A record is still waiting');
  for (const [kind, rows] of Object.entries(held)) {
    assert.equal(summary(rows), summary(server[kind].filter(isLive)));
    assert.ok(rows.every(({ syncState }) => syncState === 'synced'));
  }
}

function checkNothingLost(ledger, find) {
  const mayBeDeleted = id =>
    ledger.deleteTried.some(each => each.id === id && !each.undone);
  const survivorOf = ({ id }) => find(find(id)?.mergedInto ?? id);

  for (const { test, deletedBefore } of ledger.saves) {
    const kept = survivorOf(test);
    assert.ok(kept, 'A saved test never arrived');
    assert.ok(
      !deletedBefore.includes(kept.id),
      'A new scan went with a test deleted before it',
    );
    assert.ok(
      isLive(kept) || mayBeDeleted(kept.id),
      'A test went that nobody deleted',
    );
    // Only an edit made after the merge may replace what the scan added.
    const editedSince =
      ledger.editTried.has(test.id) ||
      (ledger.editTried.has(kept.id) &&
        kept.updatedAt >= find(test.id).deletedAt);
    if (isLive(kept) && !editedSince) {
      assert.equal(kept.notes, test.notes ?? kept.notes, 'A merge lost notes');
      assert.equal(
        kept.assetId,
        test.assetId ?? kept.assetId,
        'A merge lost an asset',
      );
    }
  }
  for (const { before, after } of ledger.versions) {
    const kept = find(after.id);
    assert.ok(
      isLive(kept) || kept?.mergedInto || mayBeDeleted(after.id),
      'An edited record went',
    );
    if (isLive(kept) || kept?.mergedInto) {
      assert.ok(
        kept.updatedAt >= after.updatedAt,
        'An edit lost to an older one',
      );
      assert.ok(
        !before?.notes || kept.notes !== before.notes,
        'An edit lost to what it replaced',
      );
    }
  }
}

function checkNothingDoubled(ledger, tests) {
  for (const rawCode of new Set(ledger.scans)) {
    const copies = tests.filter(test => test.rawCode === rawCode);
    const scans = ledger.scans.filter(each => each === rawCode);
    assert.ok(copies.length <= scans.length, 'There are more tests than scans');
  }
}

export function checkOutcome(ledger, { assets, tests }) {
  const byId = new Map(
    [...assets, ...tests].map(record => [record.id, record]),
  );
  checkNothingLost(ledger, id => byId.get(id));
  checkNothingDoubled(ledger, tests);
  assert.ok(
    !ledger.deleted.some(({ id }) => isLive(byId.get(id))),
    'A deleted record came back',
  );
}
