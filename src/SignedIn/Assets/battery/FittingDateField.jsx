import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FormField from '../../../components/ui/FormField.jsx';
import Text from '../../../components/ui/Text.jsx';
import { useAnnouncement } from '../../../components/ui/useAnnouncement.js';
import { useLook } from '../../../context/LookContext.jsx';
import { DATE_PARTS } from './fittingDate.js';

export default function FittingDateField({ control, error }) {
  const { t } = useTranslation('history');
  const { tw } = useLook();
  useAnnouncement(error);
  return (
    <View role="group" aria-label={t('form.fittedOn')} style={tw`gap-1.5`}>
      <Text weight="semibold">{t('form.fittedOn')}</Text>
      <View
        style={tw`flex-row gap-2 rounded-2xl border p-3 ${error ? 'border-alert bg-alert-wash' : 'border-line bg-card'}`}
      >
        {DATE_PARTS.map(part => (
          <FormField
            key={part}
            control={control}
            name={part}
            label={t(`form.${part}`)}
            inputMode="numeric"
            maxLength={part === 'year' ? 4 : 2}
            style={tw`flex-1`}
          />
        ))}
      </View>
      {error ? (
        <Text role="alert" weight="medium" color="alert">
          {error}
        </Text>
      ) : (
        <Text size="xs" color="muted">
          {t('form.dateHint')}
        </Text>
      )}
    </View>
  );
}
