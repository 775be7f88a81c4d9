import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { assetMatcher } from '../../../rules/search.js';
import { kindIcon } from '../../components/ui/icons.js';
import PickerSheet from '../../components/ui/PickerSheet.jsx';
import { vehicleText } from '../../present/wording.js';
import { selectAssets } from '../../Store/assets.js';
import { selectAssetStandings } from '../../Store/fleet.js';

const NEW_ASSET = 'new';

// Assets that take this battery come first, then the most recently tested or edited.
function rank(assets, standings, batteryCode) {
  const hasCode = record =>
    batteryCode !== null && record?.batteryCode === batteryCode;
  return assets
    .map(asset => {
      const { latest, lastTestedTime } = standings.get(asset.id);
      return {
        asset,
        matches: hasCode(asset) || latest.some(hasCode),
        usedAt: lastTestedTime ?? Date.parse(asset.updatedAt),
      };
    })
    .sort(
      (first, second) =>
        second.matches - first.matches || second.usedAt - first.usedAt,
    );
}

export default function AssetPicker({
  assetId,
  batteryCode,
  onPick,
  onNew,
  onClose,
}) {
  const { t } = useTranslation('capture');
  const assets = useSelector(selectAssets);
  const standings = useSelector(selectAssetStandings);
  const rows = useMemo(() => {
    const sameCode = t('attach.sameBatteryCode');
    return rank(assets, standings, batteryCode).map(({ asset, matches }) => ({
      asset,
      option: {
        value: asset.id,
        title: asset.name,
        subtitle: [matches && sameCode, vehicleText(asset), asset.vin]
          .filter(Boolean)
          .join(' · '),
        icon: kindIcon(asset.kind),
        tone: matches ? 'good' : 'neutral',
      },
    }));
  }, [assets, standings, batteryCode, t]);

  function optionsFor(query) {
    const matchesQuery = assetMatcher(query);
    const found = rows
      .filter(({ asset }) => matchesQuery(asset))
      .map(({ option }) => option);
    const add = {
      value: NEW_ASSET,
      title: t('attach.newAsset'),
      subtitle: query,
      icon: Plus,
    };
    return query ? [...found, add] : [add, ...found];
  }

  return (
    <PickerSheet
      visible
      title={t('attach.choose')}
      searchPlaceholder={t('home:searchHint')}
      options={optionsFor}
      value={assetId}
      onPick={(value, query) =>
        value === NEW_ASSET ? onNew(query) : onPick(value)
      }
      onClose={onClose}
    />
  );
}
