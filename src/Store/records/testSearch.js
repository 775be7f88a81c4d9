import { weakMapMemoize } from '@reduxjs/toolkit';
import { memoizeIn } from '../../../rules/memoize.js';
import {
  assetMatcher,
  batteryCodeMatcher,
  describeAsset,
  descriptionMatcher,
} from '../../../rules/search.js';
import { assetOf, testsOf } from './fleetIndex.js';
import { distinctValues, inSavedOrder, newestTests } from './testIndex.js';

// With more matching tests than this, walking back from the newest soon finds enough.
const FEW_MATCHES = 1000;

const descriptionsIn = weakMapMemoize(bucket =>
  [...bucket.values()]
    .map(({ asset }) => asset)
    .filter(Boolean)
    .map(describeAsset),
);

// The matching assets' tests, or null as soon as they prove to be many.
function fewTestsOfAssets(fleet, query) {
  const matches = descriptionMatcher(query);
  const lists = [];
  let count = 0;
  for (const bucket of fleet.entries) {
    for (const { asset } of descriptionsIn(bucket).filter(matches)) {
      const tests = testsOf(fleet, asset);
      count += tests.length;
      if (count > FEW_MATCHES) {
        return null;
      }
      lists.push(tests);
    }
  }
  return lists.flat();
}

function matchingCodes(index, query) {
  const matches = batteryCodeMatcher(query);
  return new Set(
    matches &&
      Object.values(index.byMonth).flatMap(tests =>
        [...distinctValues(tests, 'batteryCode')].filter(matches),
      ),
  );
}

function assetIdMatcher(fleet, query) {
  const matches = assetMatcher(query);
  return memoizeIn(new Map(), id => {
    const asset = assetOf(fleet, id);
    return Boolean(asset) && matches(asset);
  });
}

// The tests that match by their asset or by their own battery code, newest saved first.
export function searchTests(records, { query, passes, limit }) {
  const codes = matchingCodes(records.tests, query);
  const few = codes.size === 0 && fewTestsOfAssets(records.fleet, query);
  if (few) {
    return few.filter(passes).sort(inSavedOrder).reverse().slice(0, limit);
  }
  const matchesAsset = assetIdMatcher(records.fleet, query);
  return newestTests(
    records.tests,
    test =>
      passes(test) &&
      (codes.has(test.batteryCode) || matchesAsset(test.assetId)),
    limit,
  );
}
