// What the thunks that change records share. Each builder takes the `{now, rowOf}` of a save, and
// gives a list of changes, which is empty if there is nothing to do.
import { AppError } from '../../../rules/support/appError.js';
import { checkChange, checkRecord } from '../../../rules/records/checks.js';
import { FIELDS, isSameValue } from '../../../rules/records/kinds.js';
import { LIVE } from '../../../rules/sync/changes.js';
import { stampsOfListEdit } from '../../../rules/sync/itemStamps.js';
import { writeRefusal } from '../../../rules/sync/permissions.js';
import { fromOwnView } from '../../../rules/sync/views.js';
import { forEachChunk } from '../../sync/chunks.js';
import { isLive, survivingRow } from '../../sync/rows.js';
import { selectMember } from '../account/session.js';
import { selectOpenConnections } from '../connections/connections.js';

// With a new group for each, these are still one transaction.
const BATCH = 250;

const DELETED = {
  groups: 'group_deleted',
  assets: 'asset_deleted',
  tests: 'test_deleted',
};

export function engineOf({ live }) {
  if (!live.engine) {
    throw new AppError('signed_out');
  }
  return live.engine;
}

// The server's own checks and vetoes, so that nothing is saved here that it would refuse later.
function recordIn({ ok, record, reason, field }) {
  if (!ok) {
    throw new AppError(reason, { field });
  }
  return record;
}

function assertAllowed(kind, change, row, writer) {
  const before = fromOwnView(row);
  const reason = row.sharedBy
    ? 'record_of_another_organization'
    : writeRefusal(
        kind,
        {
          before,
          after: { ...before, ...change, ...(change.restoredAt && LIVE) },
        },
        writer,
      );
  if (reason) {
    throw new AppError(reason);
  }
}

// `build(save, state)` gives changes by kind. They reach the disk together, or not at all.
export const write = (build, options) => async (dispatch, getState, services) =>
  engineOf(services).save(save => {
    const changes = build(save, getState());
    const writer = {
      member: selectMember(getState()),
      sharing: {
        connections: selectOpenConnections(getState()),
        survivorOf: (kind, id) =>
          fromOwnView(survivingRow(save.rowOf, kind, id)),
      },
    };
    for (const [kind, list] of Object.entries(changes)) {
      list.forEach(change =>
        assertAllowed(kind, change, save.rowOf(kind, change.id), writer),
      );
    }
    return changes;
  }, options);

// For more records than one write may hold up the screen for. It is quickest `inTableOrder`.
// `work(batch, save, progress)` stores a batch by giving `save` a builder, as `write` takes it.
export const writeInBatches = (items, work) => dispatch =>
  forEachChunk(items, BATCH, (batch, progress) => {
    const more = batch.at(-1) !== items.at(-1);
    return work(batch, build => dispatch(write(build, { more })), progress);
  });

// For a field that holds a time, `true` stands for now.
function declaredPart(kind, fields, now) {
  const part = { id: fields.id, updatedAt: now };
  for (const { name, byClock } of FIELDS[kind]) {
    part[name] = byClock && fields[name] === true ? now : fields[name];
  }
  return part;
}

export function creation({ now }, kind, fields) {
  const record = recordIn(checkRecord(kind, declaredPart(kind, fields, now)));
  return [
    Object.fromEntries(
      Object.entries(record).filter(([, value]) => value !== null),
    ),
  ];
}

// Only what differs is sent, with any field that shares its stamp.
export function edit({ now, rowOf }, kind, fields) {
  const row = survivingRow(rowOf, kind, fields.id);
  if (!isLive(row)) {
    throw new AppError(DELETED[kind]);
  }
  const given = recordIn(checkChange(kind, declaredPart(kind, fields, now)));
  const stamps = FIELDS[kind]
    .filter(
      ({ name, fixed }) =>
        !fixed && name in given && !isSameValue(given[name], row[name]),
    )
    .map(({ stamp }) => stamp);
  const change = { id: row.id };
  for (const field of FIELDS[kind].filter(({ stamp }) =>
    stamps.includes(stamp),
  )) {
    const { name } = field;
    change[name] = (name in given ? given : row)[name] ?? null;
    if (field.items) {
      change.stamps = {
        ...change.stamps,
        ...stampsOfListEdit(field, [row[name], change[name]], now),
      };
    }
  }
  return stamps.length ? [change] : [];
}

// A new record, unless the phone knows its id.
export function creationOrEdit(save, kind, fields) {
  const row = save.rowOf(kind, fields.id);
  return (isLive(row) || row.deletedAt ? edit : creation)(save, kind, fields);
}

export const deletion = ({ now, rowOf }, kind, id) =>
  isLive(rowOf(kind, id)) ? [{ id, deletedAt: now }] : [];

export function restoration({ now, rowOf }, kind, id) {
  const row = rowOf(kind, id);
  if (!isLive(row) && !row.was) {
    throw new AppError('restore_expired');
  }
  return row.was ? [{ id, restoredAt: now }] : [];
}
