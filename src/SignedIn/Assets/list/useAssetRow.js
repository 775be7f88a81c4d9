import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { kindIcon } from '../../../components/ui/icons.js';
import { selectStanding } from '../../../Store/fleet.js';
import { selectGroupById } from '../../../Store/groups.js';

// What every list's row of an asset has. `rowWith(facts)` gives its props, with whose it is after those facts.
export function useAssetRow({ asset, now, namesGroup }) {
  const navigation = useNavigation();
  const standing = useSelector(state => selectStanding(state, asset.id, now));
  const groupName = useSelector(
    state => namesGroup && selectGroupById(state, asset.groupId)?.name,
  );
  const rowWith = facts => ({
    icon: kindIcon(asset.kind),
    title: asset.name,
    detail: [...facts, asset.plate, asset.customerName, groupName]
      .filter(part => part && !asset.name.includes(part))
      .join(' · '),
    onPress: () => navigation.navigate('AssetHistory', { assetId: asset.id }),
  });
  return { standing, rowWith };
}
