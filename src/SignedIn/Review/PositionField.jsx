import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chips from '../../components/ui/Chips.jsx';
import Field from '../../components/ui/Field.jsx';
import Text from '../../components/ui/Text.jsx';
import { useLook } from '../../context/LookContext.jsx';

const MOST_CHIPS = 10;

// There is no default, because a guess would put the test in another battery's history.
export default function PositionField({ control, batteryCount }) {
  const { t } = useTranslation('capture');
  const { tw } = useLook();
  const label = t('attach.position');
  const range = t('attach.positionRange', { last: batteryCount });
  const { field, fieldState } = useController({
    control,
    name: 'position',
    rules: {
      validate: position =>
        (position >= 1 && position <= batteryCount) || range,
    },
  });

  if (batteryCount > MOST_CHIPS) {
    return (
      <Field
        ref={field.ref}
        label={label}
        hint={range}
        error={fieldState.error?.message}
        inputMode="numeric"
        value={String(field.value ?? '')}
        onChangeText={text => field.onChange(parseInt(text, 10) || null)}
        style={tw`px-4 pb-3 pt-1`}
      />
    );
  }
  const options = Array.from({ length: batteryCount }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
  }));
  return (
    <View style={tw`gap-1.5 px-4 pb-3 pt-1`}>
      <Text weight="semibold">{label}</Text>
      <Chips
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      {fieldState.error && (
        <Text role="alert" weight="medium" color="alert">
          {fieldState.error.message}
        </Text>
      )}
    </View>
  );
}
