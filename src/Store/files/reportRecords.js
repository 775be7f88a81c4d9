import { createSelector } from '@reduxjs/toolkit';
import { issuerOf } from '../../report/issuer.js';
import { selectAssetById } from '../assets.js';
import { selectIntervalDays } from '../fleet.js';
import { selectGroupById } from '../groups.js';
import { selectLogoAddress } from '../account/logo.js';
import {
  selectConnections,
  selectMembers,
  selectOrganization,
} from '../account/session.js';
import { selectTestById, selectTestsOfAsset } from '../tests.js';

// Whose name heads a report: ours, or that of the connection `sharedBy`.
export const selectIssuer = createSelector(
  [
    selectOrganization,
    selectMembers,
    selectConnections,
    selectLogoAddress,
    (state, sharedBy) => sharedBy,
  ],
  (organization, members, connections, logo, sharedBy) =>
    organization &&
    issuerOf({ sharedBy }, { organization, members, connections, logo }),
);

// A report is its asset's owner's, also when a connection made the test.
function selectRecords(state, test, assetId) {
  const asset = selectAssetById(state, assetId);
  const record = asset ?? test;
  const issuer = record && selectIssuer(state, record.sharedBy);
  if (!issuer) {
    return null;
  }
  return {
    test,
    asset,
    issuer,
    group: selectGroupById(state, asset?.groupId),
    intervalDays: record.sharedBy ? 0 : selectIntervalDays(state, assetId),
    testsOfAsset: asset && selectTestsOfAsset(state, asset.id),
  };
}

export function selectTestRecords(state, testId) {
  const test = selectTestById(state, testId);
  return test ? selectRecords(state, test, test.assetId) : null;
}

export const selectAssetRecords = (state, assetId) =>
  selectRecords(state, null, assetId);
