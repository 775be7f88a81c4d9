import { useNavigation } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import UntilFirstSync from '../../components/backup/UntilFirstSync.jsx';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import { selectAssetList } from '../../Store/assets.js';

// What was asked for may be an asset that has no test yet.
function NoMatch({ search: { query, groupId, setTyped } }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const count = useSelector(
    state => selectAssetList(state, { query, groupId }).length,
  );
  const showAssets = () =>
    navigation.navigate('AssetsTab', {
      screen: 'Assets',
      params: { query },
      pop: true,
    });
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('noMatch.title')}
      hint={t('noMatch.hint')}
    >
      {count > 0 && (
        <Button
          label={t('noMatch.showAssets', { count })}
          variant="secondary"
          onPress={showAssets}
        />
      )}
      <Button
        variant={count > 0 ? 'quiet' : 'secondary'}
        label={t('noMatch.showAll')}
        onPress={() => setTyped('')}
      />
    </EmptyState>
  );
}

export default function NoTests({ search }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  if (search.query) {
    return <NoMatch search={search} />;
  }
  if (search.groupId) {
    return (
      <EmptyState
        icon={Folder}
        title={t('emptyGroup.title')}
        hint={t('emptyGroup.hint')}
      />
    );
  }
  return (
    <UntilFirstSync>
      <EmptyState
        icon={ScanQrCode}
        title={t('empty.title')}
        hint={t('empty.hint')}
      >
        <Button
          variant="secondary"
          icon={QrCode}
          label={t('capture:samples.title')}
          onPress={() => navigation.navigate('SampleCodes')}
        />
      </EmptyState>
    </UntilFirstSync>
  );
}
