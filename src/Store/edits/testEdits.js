import { v4 as newId } from 'uuid';
import { mayChangeTest } from '../../../rules/accounts/roles.js';
import { AppError } from '../../../rules/support/appError.js';
import { isSameTest, scanFor, scansOf } from '../../../rules/standing/scans.js';
import { isLive, survivingRow } from '../../sync/rows.js';
import { deletedTests } from '../deleted.js';
import { selectStampLocation } from '../preferences.js';
import { selectMember } from '../account/session.js';
import { selectTestById } from '../tests.js';
import {
  creation,
  creationOrEdit,
  deletion,
  edit,
  restoration,
  write,
} from './writing.js';

// The scans of a test that the member's change goes to, their own first. If they may change none,
// that is one scan, and the write is refused.
function scansToChange(state, id) {
  const test = selectTestById(state, id);
  const member = selectMember(state);
  const others = test
    ? scansOf(test).filter(scan => mayChangeTest(member, scan))
    : [];
  return test ? [...new Set([scanFor(member, test), ...others])] : [];
}

// The changes to a test's asset, and the test's fields with a new asset's id.
function withAsset(save, { newAsset, assetChanges, ...fields }, assetId) {
  if (newAsset) {
    const id = newAsset.id ?? newId();
    const assets = creationOrEdit(save, 'assets', { ...newAsset, id });
    return { assets, fields: { ...fields, assetId: id } };
  }
  // A test is never refused over its asset, which a teammate may just have deleted.
  const id = fields.assetId === undefined ? assetId : fields.assetId;
  const hasAsset = id && isLive(survivingRow(save.rowOf, 'assets', id));
  const assets =
    assetChanges && hasAsset
      ? edit(save, 'assets', { ...assetChanges, id })
      : [];
  return { assets, fields };
}

// A phone that is pocketed after Save goes on looking when it wakes, wherever it is by then.
const LATEST_FIX_MS = 60_000;

const stampLocation =
  id =>
  async (dispatch, getState, { device, clock }) => {
    const askedAt = clock.now();
    const place = await device.location.locate();
    // By now the test may be deleted, or someone else may have signed in.
    const isOwnScan = scan =>
      scan.id === id && scan.authorId === selectMember(getState())?.id;
    if (
      place &&
      clock.now() - askedAt <= LATEST_FIX_MS &&
      scansToChange(getState(), id).some(isOwnScan)
    ) {
      await dispatch(
        write(save => ({ tests: edit(save, 'tests', { ...place, id }) })),
      );
    }
  };

// The time that a test would get if it were saved now. The phone's own clock may be out.
export const timeOfSaving =
  () =>
  (dispatch, getState, { live, clock }) =>
    live.engine?.nextStamp() ?? new Date(clock.now()).toISOString();

// `newAsset` or `assetChanges` among the fields reaches the disk with the test, or neither does.
// A test with a `readAt` was read earlier, and maybe elsewhere, so it gets that time and no location.
export const saveTest =
  ({ readAt, ...given }) =>
  async (dispatch, getState, { device }) => {
    const id = given.id ?? newId();
    await dispatch(
      write((save, state) => {
        const { assets, fields } = withAsset(save, given);
        const [test] = creation(save, 'tests', {
          ...fields,
          id,
          createdAt: readAt ?? true,
        });
        return {
          assets,
          tests: [{ ...test, authorId: selectMember(state)?.id }],
        };
      }),
    );
    if (!readAt && selectStampLocation(getState())) {
      dispatch(stampLocation(id)).catch(error =>
        device.crashes.record('location_stamp_failed', error),
      );
    }
    return selectTestById(getState(), id);
  };

// A field that is left out keeps its value, and null clears it. Notes are each scanner's own.
export const editTest = (id, changes) => async (dispatch, getState) => {
  let editedId;
  await dispatch(
    write((save, state) => {
      const [own, ...others] = scansToChange(state, id);
      if (!own) {
        throw new AppError('test_deleted');
      }
      editedId = own.id;
      const { assets, fields } = withAsset(save, changes, own.assetId);
      const { notes, lat, lng, ...common } = fields;
      const edits = [
        { ...fields, id: own.id },
        ...others.map(scan => ({ ...common, id: scan.id })),
      ];
      return {
        assets,
        tests: edits.flatMap(each => edit(save, 'tests', each)),
      };
    }),
  );
  return selectTestById(getState(), editedId);
};

export const deleteTest = id =>
  write((save, state) => ({
    tests: scansToChange(state, id).flatMap(scan =>
      deletion(save, 'tests', scan.id),
    ),
  }));

// Brings back what deleteTest(id) took.
export const restoreTest = id => async (dispatch, getState) => {
  const shown = selectTestById(getState(), id);
  const deleted = (await dispatch(deletedTests())).find(test =>
    shown
      ? isSameTest(test, shown)
      : scansOf(test).some(scan => scan.id === id),
  );
  const ids = deleted ? scansOf(deleted).map(scan => scan.id) : [id];
  await dispatch(
    write(save => ({
      tests: ids.flatMap(scanId => restoration(save, 'tests', scanId)),
    })),
  );
};
