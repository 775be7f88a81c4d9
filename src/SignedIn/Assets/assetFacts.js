import { vehicleText } from '../../present/wording.js';

// ["2020 Peterbilt 579", "4 batteries"]. The kind stands in for an unknown make, and one battery goes unsaid.
export function assetFacts(t, asset) {
  const { batteryCount: count } = asset;
  const make =
    asset.make ?? (asset.model ? null : t(`battery:kinds.${asset.kind}`));
  return [
    vehicleText({ ...asset, make }),
    count > 1 && t('battery:count', { count }),
  ].filter(Boolean);
}
