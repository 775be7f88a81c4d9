import { createSelector } from '@reduxjs/toolkit';
import { issuerOf } from '../report/issuer.js';
import { selectAssetById } from './assets.js';
import {
  selectConnections,
  selectMembers,
  selectOrganization,
} from './session.js';
import { selectTestById, selectTestsOfAsset } from './tests.js';

// Whose name heads a report: ours, or that of the connection `sharedBy`.
export const selectIssuer = createSelector(
  [
    selectOrganization,
    selectMembers,
    selectConnections,
    (state, sharedBy) => sharedBy,
  ],
  (organization, members, connections, sharedBy) =>
    organization &&
    issuerOf({ sharedBy }, { organization, members, connections }),
);

function selectRecords(state, test, assetId) {
  const asset = selectAssetById(state, assetId);
  const record = test ?? asset;
  const issuer = record && selectIssuer(state, record.sharedBy);
  if (!issuer) {
    return null;
  }
  return {
    test,
    asset,
    issuer,
    testsOfAsset: asset && selectTestsOfAsset(state, asset.id),
  };
}

export function selectTestRecords(state, testId) {
  const test = selectTestById(state, testId);
  return test ? selectRecords(state, test, test.assetId) : null;
}

export const selectAssetRecords = (state, assetId) =>
  selectRecords(state, null, assetId);

export function selectVisitRecords(state, testId) {
  const records = selectTestRecords(state, testId);
  return records?.asset ? records : null;
}
