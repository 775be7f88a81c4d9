import { weakMapMemoize } from '@reduxjs/toolkit';
import { describeAsset } from '../../../rules/search.js';
import { isLive } from '../../sync/rows.js';
import { lookUp } from './table.js';

const descriptionsIn = weakMapMemoize((bucket, groups) =>
  [...bucket.values()].filter(isLive).map(asset => {
    const group = asset.groupId && lookUp(groups, asset.groupId);
    const description = describeAsset(asset, group?.name);
    description.asset = asset;
    return description;
  }),
);

// The assets in one bucket of the table that have every word.
export const matchesIn = (bucket, groups, matchers) =>
  matchers
    .reduce(
      (descriptions, { isIn }) => descriptions.filter(isIn),
      descriptionsIn(bucket, groups),
    )
    .map(({ asset }) => asset);

export const descriptionOf = weakMapMemoize((asset, groups) =>
  describeAsset(asset, asset.groupId && lookUp(groups, asset.groupId).name),
);
