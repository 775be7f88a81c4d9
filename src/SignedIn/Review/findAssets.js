import {
  barcodeContent,
  withoutSeparators,
} from '../../../rules/codes/barcodeText.js';
import {
  assetsMatching,
  selectAssetById,
  selectAssetList,
} from '../../Store/assets.js';
import { selectChosenGroupId } from '../../Store/groups.js';
import { selectRecentTests } from '../../Store/tests.js';

const RECENT_TESTS = 100;
const SHORTEST_PLATE = 3;

const lastTested = (state, query) =>
  selectRecentTests(state, { query, limit: RECENT_TESTS })
    .map(test => selectAssetById(state, test.assetId))
    .filter(asset => asset && !asset.sharedBy);

export const assetsTaking = (state, batteryCode) =>
  batteryCode
    ? [...lastTested(state, batteryCode), ...assetsMatching(state, batteryCode)]
    : [];

// After the `likeliest` come the last tested, then the chosen group's, then the rest.
export function assetsByLikelihood(state, likeliest) {
  const groupId = selectChosenGroupId(state);
  return [
    ...new Set([
      ...likeliest,
      ...lastTested(state).filter(asset => !asset.archivedAt),
      ...(groupId ? selectAssetList(state, { groupId }) : []),
      ...selectAssetList(state, {}),
    ]),
  ];
}

const bare = plate => withoutSeparators(barcodeContent(plate));

export function assetWithPlate(state, typed) {
  const plate = bare(typed);
  return plate.length >= SHORTEST_PLATE
    ? assetsMatching(state, plate).find(asset => bare(asset.plate) === plate)
    : undefined;
}
