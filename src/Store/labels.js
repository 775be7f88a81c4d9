import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectAssetById, selectIsAssetDeleted } from './assets.js';
import { selectGroupById } from './groups.js';
import { selectIssuer } from './files/reportRecords.js';
import { selectMember } from './account/session.js';

// What a scanned label stands for: {asset}, or {problem}.
export function selectLabelled(state, assetId) {
  if (!selectMember(state)) {
    return { problem: 'signedOut' };
  }
  const asset = selectAssetById(state, assetId);
  if (!asset) {
    return {
      problem: selectIsAssetDeleted(state, assetId) ? 'deleted' : 'foreign',
    };
  }
  return asset.sharedBy ? { problem: 'shared' } : { asset };
}

const selectLabels = createSelector(
  [state => state.records, (state, assetIds) => assetIds],
  (records, assetIds) =>
    [...new Set(assetIds.map(id => selectAssetById({ records }, id)))]
      .filter(asset => asset && !asset.sharedBy)
      .map(({ id, name, groupId }) => ({
        id,
        name,
        groupName: selectGroupById({ records }, groupId)?.name,
      })),
  { memoize: lruMemoize },
);

export function selectLabelRecords(state, assetIds) {
  const labels = selectLabels(state, assetIds);
  const issuer = selectIssuer(state);
  return issuer && labels.length > 0 ? { labels, issuer } : null;
}
