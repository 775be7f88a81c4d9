import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import BarcodeScan from './BarcodeScan.jsx';
import FormField from '../ui/FormField.jsx';
import IconButton from '../ui/IconButton.jsx';

// A field for a barcode of `kind` 'vin', 'battery' or 'serial', with a button that scans it.
export default function ScannedField({ kind, onScanned, ...props }) {
  const { t } = useTranslation('capture');
  const [scanning, setScanning] = useState(false);
  return (
    <>
      <FormField
        placeholder={t(`barcode.${kind}.placeholder`)}
        autoCorrect={false}
        autoComplete="off"
        trailing={
          <IconButton
            icon={ScanBarcode}
            color="link"
            label={t(`barcode.${kind}.title`)}
            onPress={() => {
              Keyboard.dismiss();
              setScanning(true);
            }}
          />
        }
        {...props}
      />
      <BarcodeScan
        visible={scanning}
        kind={kind}
        onValue={onScanned}
        onClose={() => setScanning(false)}
      />
    </>
  );
}
