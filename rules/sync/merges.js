// A merged record is a tombstone with `mergedInto`. It keeps its own content, and in `replaced`
// what the survivor had where it filled something in, so that a restore can undo the merge.
import {
  DECLARATIONS,
  FIELDS,
  isBlank,
  isSameValue,
} from '../records/kinds.js';
import { alignItems, combine } from '../records/lists.js';
import { winningFields, withChange } from './changes.js';
import { itemStampOf, stampedKeys, withoutItemStamps } from './itemStamps.js';
import { firstStamp } from './stamps.js';

const ageOf = record => firstStamp(record) + record.id;

export const olderFirst = (first, second) =>
  ageOf(first) < ageOf(second) ? -1 : 1;

function filled({ inMerge }, [kept, other]) {
  if (isBlank(kept)) {
    return other;
  }
  return inMerge && !isBlank(other) ? inMerge(kept, other) : kept;
}

// What a merged record adds to the survivor. These take no stamps, so an edit that someone has
// under way still wins. Nor do they replace a value entered after the merge.
export function additionsOf(kind, survivor, merged) {
  const additions = {};
  for (const field of FIELDS[kind]) {
    const { name } = field;
    const value = combine(field, [survivor[name], merged[name]], (pair, key) =>
      itemStampOf(survivor, field, key) > merged.deletedAt
        ? pair[0]
        : filled(field, pair),
    );
    if (!isSameValue(value, survivor[name])) {
      additions[name] = value;
    }
  }
  return additions;
}

// Sets the values, and `movedFrom` too if they include the parent's id.
const withValues = (kind, record, values, movedFrom) => ({
  ...record,
  ...values,
  ...(DECLARATIONS[kind].parent?.field in values && { movedFrom }),
});

export function completeMerge(draft, kind, merged, survivor) {
  const additions = additionsOf(kind, survivor, merged);
  const names = Object.keys(additions);
  // Even with nothing to add: a connection that linked the merged asset must get this one again.
  const after = withValues(kind, survivor, additions, merged.movedFrom);
  draft.put(kind, after);
  draft.steps[kind].push({ before: survivor, after });
  draft.put(kind, {
    ...merged,
    mergedInto: survivor.id,
    replaced: names.map(name => ({
      name,
      value: survivor[name],
      stamp: survivor.stamps?.[name],
    })),
  });
  draft.unsettledParents[kind].add(merged.id);
}

// The survivor gives back what it was given, unless that has been changed since.
export async function undoMerge(draft, kind, merged) {
  const last = await draft.loadSurvivor(kind, merged.mergedInto);
  draft.put(kind, { ...last });
  draft.unsettledParents[kind].add(last.id);
  const survivor = draft.get(kind, merged.mergedInto);
  function given({ name, value }) {
    const field = DECLARATIONS[kind].fields[name];
    return combine(field, [value, merged[name]], pair => filled(field, pair));
  }
  const givenBack = (merged.replaced ?? [])
    .filter(each => isSameValue(survivor[each.name], given(each)))
    .filter(({ name, stamp }) => survivor.stamps?.[name] === stamp)
    .map(({ name, value = null }) => [name, value]);
  if (givenBack.length > 0) {
    const after = withValues(
      kind,
      survivor,
      Object.fromEntries(givenBack),
      null,
    );
    draft.put(kind, after);
    draft.steps[kind].push({ before: survivor, after, givesBack: true });
  }
}

const unseenClearings = (field, records) =>
  alignItems(
    field,
    records.map(record => record[field.name]),
  )
    .filter(([, [entered, seen, kept]]) => !entered && seen !== kept)
    .map(([key]) => key);

// An edit made without knowing of the merge is meant for the survivor. It clears only a value
// that its maker could see.
export async function forwardEdit(draft, kind, merged, change) {
  const survivor = await draft.loadSurvivor(kind, merged.mergedInto);
  const edit = { updatedAt: change.updatedAt, stamps: change.stamps };
  for (const field of winningFields(kind, merged, change)) {
    const { name, inMerge } = field;
    if (stampedKeys(change.stamps, field).length > 0) {
      edit[name] = change[name];
      edit.stamps = withoutItemStamps(
        edit.stamps,
        field,
        unseenClearings(field, [change, merged, survivor]),
      );
    } else if (!isBlank(change[name])) {
      // A value that loses to the survivor's must not lend it a later stamp.
      const loses =
        inMerge && inMerge(survivor[name], change[name]) !== change[name];
      edit[name] = loses ? undefined : change[name];
    } else if (isSameValue(survivor[name], merged[name])) {
      edit[name] = change[name];
    }
  }
  const after = withChange(kind, survivor, edit);
  return { before: survivor, after, forwarded: true };
}

// Points records at what their parent was merged into. `movedFrom` keeps the parent that someone
// chose, to which they return if the merge is undone.
export async function followMergedParents(draft, kind) {
  const { kind: parentKind, field } = DECLARATIONS[kind].parent;
  const unsettled = [...draft.unsettledParents[parentKind]];
  const stored = unsettled.length
    ? await draft.source.childrenOf(kind, unsettled)
    : [];
  const chosenBy = record => record.movedFrom ?? record[field];
  const records = [
    ...new Set([...draft.written(kind), ...draft.remember(kind, stored)]),
  ].filter(chosenBy);

  await draft.loadMerges(parentKind, records.map(chosenBy));
  for (const record of records) {
    const chosen = chosenBy(record);
    const parentId = draft.survivorOf(parentKind, chosen);
    if (parentId !== record[field]) {
      const movedFrom = parentId === chosen ? null : chosen;
      draft.put(kind, { ...record, [field]: parentId, movedFrom });
    }
  }
}
