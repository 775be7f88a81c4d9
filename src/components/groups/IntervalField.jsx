import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Chips from '../ui/Chips.jsx';
import FormField from '../ui/FormField.jsx';
import Text from '../ui/Text.jsx';

const USUAL_DAYS = [30, 90, 180, 0];
const OTHER = 'other';

// Like FormField, it keeps text in the form: days, '0' for never, or '' to follow `inheritedDays`.
// The organization's own interval has no `inheritedDays`.
export default function IntervalField({
  control,
  name,
  inheritedDays,
  label,
  ...props
}) {
  const { t } = useTranslation('groups');
  const { tw } = useLook();
  const { field } = useController({ control, name });
  const wordFor = count =>
    count ? t('interval.days', { count }) : t('interval.never');
  const options = [
    inheritedDays !== undefined && {
      value: '',
      label: t('interval.inherit', { interval: wordFor(inheritedDays) }),
    },
    ...USUAL_DAYS.map(days => ({ value: String(days), label: wordFor(days) })),
  ].filter(Boolean);
  const text = String(field.value ?? '');
  const [typing, setTyping] = useState(false);
  const isOther = typing || !options.some(({ value }) => value === text);

  function choose(value) {
    setTyping(value === OTHER);
    if (value !== OTHER) {
      field.onChange(value);
    }
  }

  return (
    <View style={tw`gap-2`}>
      {label !== null && (
        <Text weight="semibold">{label ?? t('interval.title')}</Text>
      )}
      <Chips
        label={t('interval.title')}
        options={[...options, { value: OTHER, label: t('interval.other') }]}
        value={isOther ? OTHER : text}
        onChange={choose}
      />
      {isOther && (
        <FormField
          control={control}
          name={name}
          label={t('interval.label')}
          inputMode="numeric"
          autoFocus={typing}
          selectTextOnFocus
          // Keeps the box open when "300" passes through "30".
          onChange={() => setTyping(true)}
          {...props}
        />
      )}
    </View>
  );
}
