import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button.jsx';
import EmptyState from '../../../components/ui/EmptyState.jsx';

export default function NoMatchingAsset({ clearLabel, onClear }) {
  const { t } = useTranslation('assetList');
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('noMatchTitle')}
      hint={t('noMatchHint')}
    >
      <Button
        variant="secondary"
        label={clearLabel ?? t('showAll')}
        onPress={onClear}
      />
    </EmptyState>
  );
}
