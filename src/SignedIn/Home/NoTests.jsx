import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { selectSyncStatus } from '../../Store/syncStatus.js';

function selectFirstSyncRunning(state) {
  const { syncing, online, lastBackedUpAt } = selectSyncStatus(state);
  return syncing && online !== false && !lastBackedUpAt;
}

export default function NoTests({ query, onClear }) {
  const { t } = useTranslation('home');
  const { tw, colors } = useLook();
  const navigation = useNavigation();
  const loading = useSelector(selectFirstSyncRunning);
  if (query) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('noMatch.title')}
        hint={t('noMatch.hint')}
      >
        <Button
          variant="secondary"
          label={t('noMatch.showAll')}
          onPress={onClear}
        />
      </EmptyState>
    );
  }
  if (loading) {
    return (
      <ActivityIndicator
        size="large"
        aria-label={t('common:loading')}
        color={colors.link}
        style={tw`grow`}
      />
    );
  }
  return (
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
  );
}
