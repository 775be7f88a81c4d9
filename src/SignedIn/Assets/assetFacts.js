import { vehicleText } from '../../present/wording.js';

// ["2020 Peterbilt 579", "4 batteries"]. The kind stands in for an unknown make, and one battery goes unsaid.
export function assetFacts(t, asset) {
  const make =
    asset.make ?? (asset.model ? null : t(`battery:kinds.${asset.kind}`));
  return [
    vehicleText({ ...asset, make }),
    asset.batteryCount > 1 &&
      t('fleet:batteries', { count: asset.batteryCount }),
  ].filter(Boolean);
}
