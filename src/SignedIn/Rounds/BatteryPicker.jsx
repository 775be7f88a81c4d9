import { useTranslation } from 'react-i18next';
import PickerSheet from '../../components/ui/PickerSheet.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { batteryInRound } from './batteryInRound.js';

export default function BatteryPicker({ batteries, ...props }) {
  const { t } = useTranslation('fleet');
  const format = useFormat();
  return (
    <PickerSheet
      visible
      title={t('round.choose')}
      options={batteries.map(battery => ({
        value: battery.position,
        ...batteryInRound(t, format, battery),
      }))}
      {...props}
    />
  );
}
