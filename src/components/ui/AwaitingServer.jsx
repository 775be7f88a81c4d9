import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import { useErrorText } from './useErrorText.js';
import Button from './Button.jsx';
import EmptyState from './EmptyState.jsx';
import Screen from './Screen.jsx';

// Stands in for a screen until its useServerData() has loaded. `title` heads a failure.
export default function AwaitingServer({ title, error, onRetry }) {
  const { t } = useTranslation();
  const { tw, colors } = useLook();
  const errorText = useErrorText();
  return (
    <Screen>
      {error ? (
        <EmptyState
          icon={CloudOff}
          tone="warn"
          title={title}
          hint={errorText(error)}
        >
          <Button label={t('retry')} onPress={onRetry} />
        </EmptyState>
      ) : (
        <ActivityIndicator
          aria-label={t('loading')}
          size="large"
          color={colors.link}
          style={tw`grow`}
        />
      )}
    </Screen>
  );
}
