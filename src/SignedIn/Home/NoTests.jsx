import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import UntilFirstSync from '../../components/backup/UntilFirstSync.jsx';

export default function NoTests({ query, onClear }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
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
