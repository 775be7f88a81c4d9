// How a change alters a record. The server, the outbox and the screens' rows all use this.
import { DECLARATIONS, FIELDS, isWhole } from '../records/kinds.js';
import { combine } from '../records/lists.js';
import { itemStampOf, mergedListStamps, stampedKeys } from './itemStamps.js';
import { firstStamp, later, stampOf } from './stamps.js';

export const LIVE = { deletedAt: null, mergedInto: null, purgeAt: null };

const isLater = (change, record, field, key) =>
  itemStampOf(change, field, key) > itemStampOf(record, field, key);

// The fields for which the change has a later stamp than the record.
export const winningFields = (kind, record, change) =>
  FIELDS[kind].filter(
    field =>
      change[field.name] !== undefined &&
      !field.fixed &&
      (isLater(change, record, field) ||
        stampedKeys(change.stamps, field).some(key =>
          isLater(change, record, field, key),
        )),
  );

function restamped(record, stamp, parts) {
  return {
    ...record,
    ...parts,
    stamps: { ...record.stamps, ...parts.stamps, first: firstStamp(record) },
    updatedAt: later(record.updatedAt, stamp),
  };
}

function withEdits(kind, record, change) {
  const fields = winningFields(kind, record, change);
  const parts = { stamps: {} };
  for (const field of fields) {
    parts[field.name] = combine(
      field,
      [change[field.name], record[field.name]],
      ([entered, kept], key) =>
        isLater(change, record, field, key) ? entered : kept,
    );
    Object.assign(
      parts.stamps,
      field.items
        ? mergedListStamps(field, record, change)
        : { [field.stamp]: stampOf(change, field) },
    );
  }
  if (record.movedFrom && DECLARATIONS[kind].parent.field in parts) {
    parts.movedFrom = null;
  }
  return fields.length
    ? restamped(record, Object.values(parts.stamps).reduce(later), parts)
    : record;
}

function withRestore(record, { restoredAt }) {
  if (!restoredAt || restoredAt <= record.restoredAt) {
    return record;
  }
  return restamped(record, restoredAt, {
    restoredAt,
    ...(restoredAt > record.deletedAt && LIVE),
  });
}

// Edits play no part here: only a later restore outranks a delete.
function withDelete(record, { deletedAt, mergedInto }) {
  if (!deletedAt || deletedAt <= (record.deletedAt ?? record.restoredAt)) {
    return record;
  }
  return restamped(record, deletedAt, {
    deletedAt,
    mergedInto: record.mergedInto ?? mergedInto,
  });
}

// Lays a change over a record, or over an earlier change. Each field keeps its latest value with
// that value's stamp. If nothing in the change is new, the record itself is returned.
export const withChange = (kind, record, change) =>
  withDelete(withRestore(withEdits(kind, record, change), change), change);

// The same where the record may be unknown, or a delete may have overtaken it.
export function applyChange(kind, record, change) {
  if (!record) {
    return change;
  }
  return isWhole(kind, change) && !isWhole(kind, record)
    ? withChange(kind, change, record)
    : withChange(kind, record, change);
}
