import { FIELDS, isSameValue, uniqueKey } from '../../rules/records/kinds.js';
import { isItem, partsOf } from './values.js';

// What users entered and when, by the true time. It knows nothing of stamps.
// Whether a record is deleted counts as one more field, `deleted`, and so does each item of a list.
export function createLedger(time) {
  // {kind, id, field, value, replaced, phone, at, number, isEdit, confirmed}
  const entries = [];
  // [id, key]. Records that share a key may have been merged, or are scans of one code.
  const ties = [];

  // `shown` is the row that the user saw, and is absent for a new record.
  function enter(phone, kind, id, values, shown) {
    const blanks = FIELDS[kind].map(({ name, whenEmpty }) => [name, whenEmpty]);
    const entered = shown
      ? values
      : { ...Object.fromEntries(blanks), deleted: false, ...values };
    const key = uniqueKey(kind, values) ?? values.rawCode;
    if (key) {
      ties.push([id, key]);
    }
    const seen = shown && partsOf(kind, shown);
    const made = Object.entries(partsOf(kind, entered))
      .filter(([field]) => field !== 'createdAt')
      .filter(
        ([field, value]) => !(seen && isItem(field) && value === seen[field]),
      )
      .map(([field, value]) => ({
        ...{ kind, id, field, value, phone },
        replaced: seen?.[field],
        isEdit: Boolean(shown),
        at: time.now(),
        number: entries.length,
      }));
    entries.push(...made);
    return made;
  }

  // Only what the phone says is saved has to last. Entering what is already shown changes nothing.
  async function confirm(made, saving) {
    await saving;
    for (const entry of made) {
      entry.confirmed =
        !entry.isEdit || !isSameValue(entry.value, entry.replaced);
    }
  }

  // The record's id, with those of all that are tied to it.
  function familyOf(id) {
    const found = new Set([id]);
    for (const known of found) {
      ties
        .filter(tie => tie.includes(known))
        .forEach(tie => tie.forEach(each => found.add(each)));
    }
    return found;
  }

  return { entries, ties, enter, confirm, familyOf };
}
