import { vehicleText } from '../present/wording.js';

// Whom the report is for, and where. Nothing, if neither is known.
export function customerFacts(t, { asset, group }) {
  const site = t('report:site');
  if (asset?.customerName) {
    return {
      heading: t('report:customer'),
      lead: asset.customerName,
      lines: [{ label: site, text: group?.name }],
    };
  }
  return group && { heading: site, lead: group.name, lines: [] };
}

export function assetFacts(t, { asset }) {
  const heading = t('report:asset');
  if (!asset) {
    return { heading, lead: t('battery:noAsset'), lines: [] };
  }
  return {
    heading,
    lead: asset.name,
    lines: [
      { text: vehicleText(asset) || t(`battery:kinds.${asset.kind}`) },
      { label: t('battery:vin'), text: asset.vin },
      { label: t('report:plate'), text: asset.plate },
      { label: t('report:serial'), text: asset.serial },
    ],
  };
}
