import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { effectiveTime } from '../../../rules/history.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { positionText } from '../../present/wording.js';
import TestRow from './TestRow.jsx';

const ICONS = {
  good: BatteryFull,
  charge_retest: BatteryCharging,
  replace: BatteryLow,
  bad_cell: BatteryWarning,
};

// A test on a screen that already names its asset and its day.
function BatteryTestRow({ test, asset }) {
  const { t } = useTranslation('battery');
  const format = useFormat();
  return (
    <TestRow
      test={test}
      icon={ICONS[test.batteryVerdict]}
      title={positionText(t, test, asset) ?? format.time(effectiveTime(test))}
      detail={`${t('cca', { cca: test.measuredCca })} · ${format.volts(test.ocv)}`}
    />
  );
}

export default memo(BatteryTestRow);
