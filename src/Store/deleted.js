// Deleted records are few and seldom wanted, so they are read from the replica and not indexed.
import { mayChangeTest } from '../../rules/accounts/roles.js';
import { listsBy } from '../../rules/support/listsBy.js';
import { asOneTest, groupScans } from '../../rules/standing/scans.js';
import { toRow } from '../sync/rows.js';
import { selectMember } from './account/session.js';
import { engineOf } from './edits/writing.js';

const newestFirst = (first, second) =>
  first.deletedAt + first.id < second.deletedAt + second.id ? 1 : -1;

// Each as the row that it was, with the tombstone's deletedAt, daysLeft and mergedInto.
const deletedRows = kind => async (dispatch, getState, services) =>
  (await engineOf(services).deletedRows(kind))
    .map(({ was, ...tombstone }) => ({
      ...toRow(kind, was, 'synced'),
      ...tombstone,
    }))
    .sort(newestFirst);

export const deletedAssets = () => deletedRows('assets');

// Those that the member may restore. Scans that went in one delete are one test.
export const deletedTests = () => async (dispatch, getState) => {
  const restorable = (await dispatch(deletedRows('tests'))).filter(
    scan => scan.testedAt && mayChangeTest(selectMember(getState()), scan),
  );
  return [...listsBy(restorable, scan => scan.deletedAt).values()]
    .flatMap(scans => groupScans(scans))
    .map(scans => asOneTest(...scans));
};

export const recentlyDeleted = () => async dispatch => ({
  assets: await dispatch(deletedAssets()),
  tests: await dispatch(deletedTests()),
  groups: await dispatch(deletedRows('groups')),
});

// Assets that a teammate deleted while this phone's test or edit was on its way to them.
export const selectStrandedAssetIds = state =>
  state.syncStatus.strandedAssetIds;

export const forgetStranded = assetId => (dispatch, getState, services) =>
  engineOf(services).forgetStranded(assetId);
