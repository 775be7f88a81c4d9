import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Button from './Button.jsx';
import EmptyState from './EmptyState.jsx';
import { TONE_ICONS } from './icons.js';

// Fills the screen when the app cannot go on. `cause` is 'crash' or 'storage'.
export default function FatalError({ cause, onRetry }) {
  const { t } = useTranslation();
  const { tw } = useLook();
  return (
    <ScrollView style={tw`bg-page`} contentContainerStyle={tw`grow px-4 py-12`}>
      <EmptyState
        icon={TONE_ICONS.bad}
        tone="bad"
        title={t(`fatalError.${cause}.title`)}
        hint={t(`fatalError.${cause}.hint`)}
      >
        <Button label={t('retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}
