import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '../../../../rules/limits.js';
import { ASSET_FIELDS } from '../../../../rules/records/checks.js';
import FormField from '../../ui/FormField.jsx';
import IconButton from '../../ui/IconButton.jsx';
import { useLook } from '../../../context/LookContext.jsx';

export default function BatteryCountField({ form }) {
  const { t } = useTranslation('assetForm');
  const { tw } = useLook();
  const count = ASSET_FIELDS.batteryCount(form.values.batteryCount).value ?? 1;

  function stepButton(icon, word, next) {
    const disabled = next < 1 || next > LIMITS.batteryCount;
    return (
      <IconButton
        icon={icon}
        color={disabled ? 'edge' : 'link'}
        label={t(word)}
        disabled={disabled}
        onPress={() => form.choose('batteryCount', String(next))}
      />
    );
  }

  return (
    <FormField
      {...form.field('batteryCount')}
      label={t('batteryCount')}
      inputMode="numeric"
      selectTextOnFocus
      trailing={
        <View style={tw`flex-row`}>
          {stepButton(Minus, 'fewer', count - 1)}
          {stepButton(Plus, 'more', count + 1)}
        </View>
      }
    />
  );
}
