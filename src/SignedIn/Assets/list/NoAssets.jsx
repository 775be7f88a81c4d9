import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Folder from 'lucide-react-native/icons/folder';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import UntilFirstSync from '../../../components/backup/UntilFirstSync.jsx';
import Button from '../../../components/ui/Button.jsx';
import EmptyState from '../../../components/ui/EmptyState.jsx';
import NoMatchingAsset from './NoMatchingAsset.jsx';
import { ARCHIVED } from './useAssetFilter.js';

// Why a useAssetFilter leaves nothing. Children are the first step for someone with no asset at all.
export default function NoAssets({ filter, children }) {
  const { t } = useTranslation('assetList');
  const navigation = useNavigation();
  const words = why => ({ title: t(`${why}.title`), hint: t(`${why}.hint`) });
  if (filter.search.query) {
    return <NoMatchingAsset onClear={filter.reset} />;
  }
  if (filter.chips.includes(ARCHIVED)) {
    return (
      <EmptyState icon={Archive} tone="neutral" {...words('allArchived')} />
    );
  }
  if (filter.search.groupId) {
    return <EmptyState icon={Folder} {...words('emptyGroup')} />;
  }
  return (
    <UntilFirstSync>
      <EmptyState icon={Truck} {...words('empty')}>
        {children}
        <Button
          variant="quiet"
          label={t('csv:import.title')}
          onPress={() => navigation.navigate('ImportAssets')}
        />
      </EmptyState>
    </UntilFirstSync>
  );
}
