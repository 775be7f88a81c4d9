import Barcode from 'lucide-react-native/icons/barcode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BarcodeScan from '../../components/scanner/BarcodeScan.jsx';
import MenuRow from '../../components/ui/MenuRow.jsx';
import { useLook } from '../../context/LookContext.jsx';
import RowActions from './RowActions.jsx';

export default function BatteryCodeRow({ form }) {
  const { t } = useTranslation('review');
  const { narrow, cramped } = useLook();
  const [scanning, setScanning] = useState(false);
  const { batteryCode } = form.values;
  const scan = () => setScanning(true);
  const set = code => form.set('batteryCode', code);
  const name = t('battery:batteryCode');
  const scanLabel = t('capture:barcode.battery.title');
  return (
    <>
      {batteryCode ? (
        <MenuRow
          icon={!narrow && Barcode}
          title={cramped ? name : batteryCode}
          subtitle={cramped ? batteryCode : name}
          trailing={
            <RowActions
              edit={{ label: t('code.change'), onPress: scan }}
              remove={{ label: t('code.remove'), onPress: () => set('') }}
            />
          }
        />
      ) : (
        <MenuRow
          icon={Barcode}
          tone="neutral"
          title={scanLabel}
          aria-label={scanLabel}
          subtitle={t('code.hint')}
          onPress={scan}
        />
      )}
      <BarcodeScan
        kind="battery"
        visible={scanning}
        onValue={set}
        onClose={() => setScanning(false)}
      />
    </>
  );
}
