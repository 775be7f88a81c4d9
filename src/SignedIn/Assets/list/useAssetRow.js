import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { kindIcon } from '../../../components/ui/icons.js';
import { ownerText } from '../../../present/rowSummaries.js';
import { selectStanding } from '../../../Store/fleet.js';
import { selectGroupById } from '../../../Store/groups.js';
import { assetFacts } from '../assetFacts.js';

// The standing and the props that an asset's row has in every list.
export function useAssetRow({ asset, now, namesGroup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const standing = useSelector(state => selectStanding(state, asset.id, now));
  const group = useSelector(state =>
    namesGroup ? selectGroupById(state, asset.groupId) : null,
  );
  const row = {
    icon: kindIcon(asset.kind),
    title: asset.name,
    detail: assetFacts(t, asset).join(' · '),
    owner: ownerText(asset, group),
    onPress: () => navigation.navigate('AssetHistory', { assetId: asset.id }),
  };
  return { standing, row };
}
