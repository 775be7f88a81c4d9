import { vehicleText } from '../../present/wording.js';

// "37 of 40 never tested", or null unless only some of the batteries have a test.
export function untestedText(t, { latest }) {
  const some = latest.filter(test => !test).length;
  const all = latest.length;
  return some > 0 && some < all
    ? t('fleet:work.untested', { some, all })
    : null;
}

// One battery goes unsaid, and so does a connected organization's count, which is not shared.
function batteriesText(t, { batteryCount, sharedBy }, standing) {
  if (batteryCount === 1 || sharedBy) {
    return null;
  }
  return (
    (standing && untestedText(t, standing)) ??
    t('battery:count', { count: batteryCount })
  );
}

// ["2020 Peterbilt 579", "4 batteries"]. The kind stands in for an unknown make.
// Beside a verdict, give its `standing`, so that "Good" never covers untested batteries.
export function assetFacts(t, asset, standing) {
  const make =
    asset.make ?? (asset.model ? null : t(`battery:kinds.${asset.kind}`));
  return [
    vehicleText({ ...asset, make }),
    batteriesText(t, asset, standing),
  ].filter(Boolean);
}
