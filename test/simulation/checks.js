import assert from 'node:assert/strict';
import {
  DECLARATIONS,
  FIELDS,
  isBlank,
  isSameValue,
  KINDS,
  uniqueKey,
} from '../../rules/records/kinds.js';
import { scansOf } from '../../rules/standing/scans.js';
import { fromOwnView } from '../../rules/sync/views.js';
import { partsOf, SELECT_ALL } from './values.js';

// Entries closer than this on two phones may end in either order.
const SAME_MOMENT_MS = 40;

const isLive = record => !record.deletedAt;

// A row's parent is left out: screens show none where it is deleted.
const summaryOf = (kind, records) =>
  records
    .map(record =>
      ['id', 'updatedAt', 'authorId', ...FIELDS[kind].map(({ name }) => name)]
        .filter(name => name !== DECLARATIONS[kind].parent?.field)
        .map(name => record[name] || null)
        .join(' '),
    )
    .sort();

export function checkConverged(phone, server) {
  assert.equal(phone.status().waitingCount, 0, 'A change is still waiting');
  for (const kind of KINDS) {
    const rows =
      kind === 'tests'
        ? phone.tests().flatMap(scansOf)
        : phone.select(SELECT_ALL[kind]);
    assert.deepEqual(
      summaryOf(kind, rows),
      summaryOf(kind, server[kind].filter(isLive)),
    );
    assert.ok(rows.every(({ syncState }) => syncState === 'synced'));
  }
  const places = phone
    .tests()
    .map(test => [test.rawCode, test.assetId, test.position].join());
  assert.equal(new Set(places).size, places.length, 'One test shows twice');
}

// Across phones, only clocks that were never reset can tell which entry came later.
const isKnownLater = (entry, other) =>
  entry.phone === other.phone
    ? entry.number > other.number
    : !entry.phone.clockWasReset &&
      !other.phone.clockWasReset &&
      entry.at > other.at + SAME_MOMENT_MS;

// `later` was made by someone who saw this entry, or is known to have been made after it.
function isReplaced(entry, later, entries) {
  const hasValue = other => isSameValue(other.value, entry.value);
  const wasSeen =
    !entry.isEdit ||
    (typeof entry.value === 'string' &&
      entry.field !== DECLARATIONS[entry.kind].parent?.field &&
      later.replaced === entry.value &&
      entries.filter(hasValue).length === 1);
  return (
    (later !== entry && later.isEdit && wasSeen) || isKnownLater(later, entry)
  );
}

// The entries for one field, any of which may rightly be in place in the record.
function lastEntries(entries, id) {
  const own = entries.filter(entry => entry.id === id);
  const saved = own.filter(entry => entry.confirmed);
  const last = entries.filter(entry =>
    saved.every(later =>
      entry.id === id
        ? !isReplaced(entry, later, entries)
        : !isKnownLater(later, entry),
    ),
  );
  // A merge fills blanks, and takes the larger number of batteries.
  const mayBeFilled = ({ field, value }) =>
    field === 'batteryCount' || (field !== 'deleted' && isBlank(value));
  return last.some(mayBeFilled)
    ? [...last, ...entries.filter(entry => entry.id !== id)]
    : last;
}

function valueIn(kind, record, field) {
  if (field === DECLARATIONS[kind].parent?.field) {
    return record.movedFrom ?? record[field];
  }
  return field === 'deleted' ? !isLive(record) : record[field];
}

// Of a test, only an admin's delete or restore reaches the other scans.
const mayReachOthers = ({ kind, field, isEdit, phone }) =>
  field === 'deleted'
    ? kind === 'tests' && isEdit && phone.isAdmin
    : kind !== 'tests';

const isRestore = ({ field, value, isEdit }) =>
  field === 'deleted' && isEdit && !value;

function checkLastEntries(ledger, kind, record) {
  const family = ledger.familyOf(record.id);
  const entries = ledger.entries.filter(
    entry =>
      entry.id === record.id ||
      (entry.kind === kind && family.has(entry.id) && mayReachOthers(entry)),
  );
  for (const field of new Set(entries.map(entry => entry.field))) {
    const value = valueIn(kind, record, field);
    const ofField = entries.filter(entry => entry.field === field);
    // An undone merge leaves the batteries that have been tested.
    const mayBeRaised =
      field === 'batteryCount' &&
      ledger.entries.some(entry => isRestore(entry) && family.has(entry.id)) &&
      ledger.entries.some(
        entry => entry.field === 'position' && entry.value === value,
      );
    assert.ok(
      (field === 'deleted' && family.has(record.mergedInto)) ||
        lastEntries(ofField, record.id).some(
          entry =>
            isSameValue(entry.value, value) ||
            (mayBeRaised && entry.value < value),
        ),
      `${kind} ${record.id}: ${field} is ${value}, which is not its last entry`,
    );
  }
}

function checkMerges(ledger, kind, server) {
  const { parent } = DECLARATIONS[kind];
  const survivorOf = id => {
    const { mergedInto } =
      server[parent.kind].find(each => each.id === id) ?? {};
    return mergedInto ? survivorOf(mergedInto) : id;
  };
  for (const record of parent ? server[kind].map(fromOwnView) : []) {
    const chosen = valueIn(kind, record, parent.field);
    assert.equal(
      record[parent.field],
      survivorOf(chosen),
      'A merge left a record behind',
    );
  }

  // Twins stay apart only where someone restored a record.
  const restored = ledger.entries.filter(isRestore);
  const keys = server[kind]
    .filter(
      record => !restored.some(({ id }) => ledger.familyOf(record.id).has(id)),
    )
    .flatMap(record => uniqueKey(kind, record) ?? []);
  assert.equal(new Set(keys).size, keys.length, `Two ${kind} were not merged`);
}

export function checkOutcome(ledger, server) {
  const ids = new Set(KINDS.flatMap(kind => server[kind].map(({ id }) => id)));
  assert.ok(
    ledger.entries.every(({ id, confirmed }) => !confirmed || ids.has(id)),
    'A saved record never arrived',
  );
  for (const kind of KINDS) {
    server[kind].forEach(record =>
      checkLastEntries(ledger, kind, partsOf(kind, fromOwnView(record))),
    );
    checkMerges(ledger, kind, server);
  }
}
