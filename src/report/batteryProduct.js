import { ratingOf } from '../../rules/batteries/rating.js';
import { isSample } from '../../rules/samples.js';

// An asset's code names one product, so it says nothing once a battery was replaced, or where they differ.
export function codeOfAsset(asset, testsOfAsset = []) {
  const tests = testsOfAsset.filter(test => !isSample(test));
  const fits = test =>
    ratingOf(test) === ratingOf(tests[0]) &&
    (test.batteryCode
      ? test.batteryCode === asset.batteryCode
      : !test.newBattery);
  return asset?.batteryCode && tests.every(fits) ? asset.batteryCode : null;
}

// `trend` is the tests of one battery, oldest first.
export function codeOfBattery(trend, { asset, testsOfAsset }) {
  return (
    trend.findLast(test => test.batteryCode)?.batteryCode ??
    codeOfAsset(asset, testsOfAsset)
  );
}
