import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import ScannedField from '../../components/scanner/ScannedField.jsx';
import Fold from '../../components/ui/Fold.jsx';
import FormField from '../../components/ui/FormField.jsx';
import { BATTERY_FIELDS } from './testForm.js';

export default function BatteryFold({ form }) {
  const { t } = useTranslation('review');
  const { batterySerial, fittedOn, warrantyMonths } =
    form.cleaned(BATTERY_FIELDS);
  const entered = [
    batterySerial,
    fittedOn,
    warrantyMonths && t('identity.months', { count: warrantyMonths }),
  ];
  return (
    <Fold
      icon={ShieldCheck}
      title={t('identity.title')}
      subtitle={t('identity.hint')}
      summary={entered.filter(Boolean).join(' · ')}
      mustOpen={form.hasError(BATTERY_FIELDS)}
    >
      <ScannedField
        {...form.field('batterySerial')}
        kind="serial"
        label={t('identity.serial')}
        autoCapitalize="characters"
        onScanned={serial => form.set('batterySerial', serial)}
      />
      <FormField
        {...form.field('fittedOn')}
        label={t('identity.fittedOn')}
        placeholder={t('identity.datePattern')}
        hint={t(
          form.place.newBattery ? 'identity.fittedNow' : 'identity.dateHint',
        )}
        inputMode="numeric"
        onBlur={() => fittedOn && form.set('fittedOn', fittedOn)}
      />
      <FormField
        {...form.field('warrantyMonths')}
        label={t('identity.warranty')}
        inputMode="numeric"
      />
    </Fold>
  );
}
