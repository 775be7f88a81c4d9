import { weakMapMemoize } from '@reduxjs/toolkit';
import { searchTextOfAsset } from '../../../rules/search.js';
import { isLive } from '../../sync/rows.js';
import { lookUp } from './table.js';

function describe(asset, groups) {
  const group = asset.groupId && lookUp(groups, asset.groupId);
  const description = searchTextOfAsset(asset, group?.name);
  description.asset = asset;
  return description;
}

export const descriptionOf = weakMapMemoize(describe);

const descriptionsIn = weakMapMemoize((bucket, groups) =>
  [...bucket.values()].filter(isLive).map(asset => describe(asset, groups)),
);

// The assets in one bucket of the table that have every word.
export const matchesIn = (bucket, groups, matchers) =>
  matchers
    .reduce(
      (descriptions, { isIn }) => descriptions.filter(isIn),
      descriptionsIn(bucket, groups),
    )
    .map(({ asset }) => asset);
