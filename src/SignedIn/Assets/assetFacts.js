import { vehicleText } from '../../present/wording.js';

// ["2020 Peterbilt 579", "4 batteries"]. The kind stands in for an unknown make, and one battery goes unsaid.
export function assetFacts(t, asset) {
  return [
    vehicleText(asset) || t(`battery:kinds.${asset.kind}`),
    asset.batteryCount > 1 &&
      t('fleet:batteries', { count: asset.batteryCount }),
  ].filter(Boolean);
}
