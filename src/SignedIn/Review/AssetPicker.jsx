import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { dotted } from '../../../rules/words/dotted.js';
import { kindIcon } from '../../components/ui/icons.js';
import PickerSheet from '../../components/ui/PickerSheet.jsx';
import { vehicleText } from '../../present/wording.js';
import { assetsMatching } from '../../Store/assets.js';
import { selectGroupById } from '../../Store/groups.js';
import { assetsByLikelihood, assetsTaking } from './findAssets.js';

const NEW_ASSET = 'new';

export default function AssetPicker({
  assetId,
  batteryCode,
  onPick,
  onNew,
  onClose,
}) {
  const { t } = useTranslation('review');
  const store = useStore();
  // Read once, so that a sync never moves a row under the user's finger.
  const [state] = useState(store.getState);
  const [takingBattery] = useState(
    () => new Set(assetsTaking(state, batteryCode)),
  );

  function optionOf(asset) {
    const matches = takingBattery.has(asset);
    const facts = [
      matches && t('asset.sameBatteryCode'),
      vehicleText(asset),
      asset.plate ?? asset.vin ?? asset.serial,
      asset.customerName,
      asset.groupId && selectGroupById(state, asset.groupId)?.name,
    ];
    return {
      value: asset.id,
      title: asset.name,
      subtitle: dotted(facts),
      icon: kindIcon(asset.kind),
      tone: matches ? 'good' : 'neutral',
    };
  }

  function optionsFor(query) {
    const add = {
      value: NEW_ASSET,
      title: t('asset.new'),
      subtitle: query,
      icon: Plus,
    };
    return query
      ? [...assetsMatching(state, query), add]
      : [add, ...assetsByLikelihood(state, takingBattery)];
  }

  return (
    <PickerSheet
      visible
      title={t('asset.choose')}
      searchPlaceholder={t('home:searchHint')}
      options={optionsFor}
      optionOf={item => (item.value === NEW_ASSET ? item : optionOf(item))}
      value={assetId}
      onPick={(value, query) =>
        value === NEW_ASSET ? onNew(query) : onPick(value)
      }
      onClose={onClose}
    />
  );
}
