// Records as a pull gives them. A part that is not listed here never leaves the server.
import { byKind, FIELDS, isBlank, isWhole } from '../records/kinds.js';

const OWN_TOMBSTONE = ['id', 'updatedAt', 'deletedAt', 'mergedInto', 'purgeAt'];

const namesOf = fields => fields.map(({ name }) => name);

const CONTENT = byKind(kind => [
  ...namesOf(FIELDS[kind]),
  'authorId',
  'stamps',
  'restoredAt',
  'movedFrom',
]);
const OWN = byKind(kind => ['id', 'updatedAt', ...CONTENT[kind]]);
export const SHARED_PARTS = byKind(kind => [
  'id',
  'updatedAt',
  ...namesOf(FIELDS[kind].filter(field => field.shared)),
]);

// Blank parts are left out.
function pick(record, names) {
  const view = {};
  for (const name of names) {
    if (!isBlank(record[name])) {
      view[name] = record[name];
    }
  }
  return view;
}

// Release 1.0 merged a second scan into the first. Nobody deleted it, so nobody restores it.
export const isMergedScan = (kind, record) =>
  kind === 'tests' && Boolean(record?.mergedInto);

// For the record's own organization. A tombstone holds what can be restored under `was`.
export function ownView(kind, record) {
  if (!record.deletedAt) {
    return pick(record, OWN[kind]);
  }
  const view = pick(record, OWN_TOMBSTONE);
  if (isWhole(kind, record) && !isMergedScan(kind, record)) {
    view.was = pick(record, CONTENT[kind]);
  }
  return view;
}

export const fromOwnView = view =>
  view?.was ? { ...view.was, ...view } : view;

// For a connection. A tombstone doesn't say whether the record was deleted or left the scope.
export function sharedView(kind, record, sharedBy) {
  const { id, withdrawnAt } = record;
  const view = withdrawnAt
    ? { id, updatedAt: withdrawnAt, deletedAt: withdrawnAt }
    : pick(record, SHARED_PARTS[kind]);
  view.sharedBy = sharedBy;
  return view;
}
