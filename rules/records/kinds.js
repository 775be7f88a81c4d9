import { assets } from './assets.js';
import { groups } from './groups.js';
import { tests } from './tests.js';

// Each kind of record is declared once. Checks, merging, push, pull and storage follow from it.
//
//   fields         by name, each with:
//     check          cleans a value or refuses it. A field whose check refuses no value is required
//     shared         connected organizations see it
//     fixed          it never changes once it is saved
//     writer         'admin' or 'author', if not everyone who may change the record
//     stampedWith    another field, with which it wins or loses as one
//     byClock        a reading of the phone's clock, which is corrected as stamps are
//     items          tells a list's items apart (lists.js), so that each is merged by itself
//     inMerge        picks from two records' values, in place of "the older one's, unless blank"
//   parent         the kind and field of the record that it belongs to
//   unique         a field that two records must not share, compared after `fold`
//   hasAuthor      only its author or an admin may change it
//   isConsistent   a check across the fields of one change
//
// Parents come first, and are uploaded first.
export const DECLARATIONS = { groups, assets, tests };

export const KINDS = Object.keys(DECLARATIONS);

export const byKind = valueFor =>
  Object.fromEntries(KINDS.map(kind => [kind, valueFor(kind)]));

// Each kind's fields as a list. `stamp` names the stamp that covers the field.
export const FIELDS = byKind(kind =>
  Object.entries(DECLARATIONS[kind].fields).map(([name, field]) => {
    const { ok, value = null } = field.check(undefined);
    const stamp = field.stampedWith ?? name;
    return { ...field, name, stamp, required: !ok, whenEmpty: value };
  }),
);

const REQUIRED = byKind(kind => FIELDS[kind].filter(field => field.required));

export const missingField = (kind, record) =>
  REQUIRED[kind].find(({ name }) => !record[name]);

// False for an edit on its own, and for a tombstone whose content is gone.
export const isWhole = (kind, record) =>
  Boolean(record) && !missingField(kind, record);

// Equal for two records that are one thing, and null if nothing says so.
export function uniqueKey(kind, record) {
  const { field, fold } = DECLARATIONS[kind].unique ?? {};
  const value = record?.[field] ?? null;
  return value && fold ? fold(value) : value;
}

export const isBlank = value => (value ?? false) === false;

export const isSameValue = (first, second) =>
  isBlank(first)
    ? isBlank(second)
    : first === second || JSON.stringify(first) === JSON.stringify(second);
