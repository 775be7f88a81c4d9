import { AppError } from '../../rules/appError.js';
import { mayChangeTest } from '../../rules/accounts/roles.js';
import { selectStampLocation } from './preferences.js';
import { selectMember } from './session.js';
import { selectTestById } from './tests.js';
import { checkedAsset, checkedTest, engineOf } from './writing.js';

export { UNDO_MS } from '../sync/edits.js';

const EDITABLE_FIELDS = ['assetId', 'position', 'newBattery', 'notes'];

function changeableTest(state, id) {
  const test = selectTestById(state, id);
  if (!test) {
    throw new AppError('test_deleted');
  }
  if (!mayChangeTest(selectMember(state), test)) {
    throw new AppError(
      test.sharedBy
        ? 'record_of_another_organization'
        : 'test_of_another_member',
    );
  }
  return test;
}

// A new asset and its test reach the disk together or not at all.
const writeTest =
  (fieldsAt, newAsset) => async (dispatch, getState, services) => {
    const { tests } = await engineOf(services).save(now => {
      const assets = newAsset ? [checkedAsset(newAsset, now)] : [];
      const { authorId, assetId, ...fields } = fieldsAt(now);
      const test = checkedTest(
        { ...fields, assetId: assets[0]?.id ?? assetId },
        now,
      );
      return { assets, tests: [{ ...test, authorId }] };
    });
    return selectTestById(getState(), tests[0].id);
  };

// A phone that is pocketed after Save goes on looking when it wakes, wherever it is by then.
const LATEST_FIX_MS = 60_000;

const stampLocation =
  id =>
  async (dispatch, getState, { device, clock }) => {
    const askedAt = clock.now();
    const place = await device.location.locate();
    // By now the test may be deleted or merged, or someone else may have signed in.
    const test = selectTestById(getState(), id);
    if (
      place &&
      clock.now() - askedAt <= LATEST_FIX_MS &&
      test?.id === id &&
      test.authorId === selectMember(getState())?.id
    ) {
      await dispatch(
        writeTest(() => ({ ...changeableTest(getState(), id), ...place })),
      );
    }
  };

export const saveTest =
  ({ newAsset, ...fields }) =>
  async (dispatch, getState, { device }) => {
    const authorId = selectMember(getState())?.id;
    const test = await dispatch(
      writeTest(now => ({ ...fields, authorId, createdAt: now }), newAsset),
    );
    if (selectStampLocation(getState())) {
      dispatch(stampLocation(test?.id)).catch(error =>
        device.crashes.record('location_stamp_failed', error),
      );
    }
    return test;
  };

// A field that is left out keeps its value, and null clears it.
export const editTest = (id, changes) => (dispatch, getState) => {
  const given = EDITABLE_FIELDS.filter(field => changes[field] !== undefined);
  const edits = Object.fromEntries(given.map(field => [field, changes[field]]));
  return dispatch(
    writeTest(
      () => ({ ...changeableTest(getState(), id), ...edits }),
      changes.newAsset,
    ),
  );
};

export const deleteTest = id => async (dispatch, getState, services) => {
  if (selectTestById(getState(), id)) {
    await engineOf(services).deleteTest(changeableTest(getState(), id).id);
  }
};

export const undoDelete = id => async (dispatch, getState, services) => {
  await engineOf(services).undoDelete(id);
};
