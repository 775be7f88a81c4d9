import { weakMapMemoize } from '@reduxjs/toolkit';
import { assetMatcher, batteryCodeMatcher } from '../../../rules/search.js';
import { inSavedOrder, newestTests, testsOf } from './testIndex.js';

// With more matches than this, walking back from the newest test soon finds enough.
const FEW_MATCHES = 500;

const batteryCodesIn = weakMapMemoize(tests => [
  ...new Set(tests.map(test => test.batteryCode)),
]);

// The tests that match by their asset or by their own battery code, newest saved first.
export function searchTests(index, assets, { query, passes, limit }) {
  const matchingAssets = assets.filter(assetMatcher(query));
  const matchesCode = batteryCodeMatcher(query);
  const codes = new Set(
    matchesCode &&
      Object.values(index.byMonth).flatMap(tests =>
        batteryCodesIn(tests).filter(matchesCode),
      ),
  );

  if (codes.size === 0 && matchingAssets.length <= FEW_MATCHES) {
    const found = [].concat(
      ...matchingAssets.map(asset => testsOf(index, asset)),
    );
    if (found.length <= FEW_MATCHES) {
      return found.filter(passes).sort(inSavedOrder).reverse().slice(0, limit);
    }
  }
  const assetIds = new Set(matchingAssets.map(({ id }) => id));
  return newestTests(
    index,
    test =>
      (assetIds.has(test.assetId) || codes.has(test.batteryCode)) &&
      passes(test),
    limit,
  );
}
