import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { dayOf, noonOn } from '../../../rules/support/dates.js';
import { dotted } from '../../../rules/words/dotted.js';
import DateField from '../../components/dates/DateField.jsx';
import ScannedField from '../../components/scanner/ScannedField.jsx';
import Fold from '../../components/ui/Fold.jsx';
import FormField from '../../components/ui/FormField.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { BATTERY_FIELDS } from './testForm.js';

export default function BatteryFold({ form }) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const { batterySerial, fittedOn, warrantyMonths } =
    form.cleaned(BATTERY_FIELDS);
  const entered = [
    batterySerial,
    fittedOn && format.date(noonOn(fittedOn)),
    warrantyMonths && t('identity.months', { count: warrantyMonths }),
  ];
  return (
    <Fold
      icon={ShieldCheck}
      title={t('identity.title')}
      subtitle={t('identity.hint')}
      summary={dotted(entered)}
      mustOpen={form.hasError(BATTERY_FIELDS)}
    >
      <ScannedField
        {...form.field('batterySerial')}
        kind="serial"
        label={t('identity.serial')}
        autoCapitalize="characters"
        onScanned={serial => form.set('batterySerial', serial)}
      />
      <DateField
        optional
        label={t('identity.fittedOn')}
        hint={form.place.newBattery ? t('identity.fittedNow') : undefined}
        value={fittedOn}
        latest={dayOf(new Date(form.test.createdAt))}
        onChange={day => form.set('fittedOn', day)}
      />
      <FormField
        {...form.field('warrantyMonths')}
        label={t('identity.warranty')}
        inputMode="numeric"
      />
    </Fold>
  );
}
