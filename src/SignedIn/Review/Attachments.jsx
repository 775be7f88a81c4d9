import Barcode from 'lucide-react-native/icons/barcode';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Truck from 'lucide-react-native/icons/truck';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionTile from '../../components/ui/ActionTile.jsx';
import BarcodeScan from '../../components/scanner/BarcodeScan.jsx';
import Card from '../../components/ui/Card.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import MenuRow from '../../components/ui/MenuRow.jsx';
import { useLook } from '../../context/LookContext.jsx';
import AssetPicker from './AssetPicker.jsx';
import AttachedAsset from './AttachedAsset.jsx';
import { draftAsset } from './testForm.js';

// A battery code is part of the record as tested, so only Review passes `takesBatteryCode`.
export default function Attachments({
  form,
  takesBatteryCode = false,
  onLayout,
}) {
  const { t } = useTranslation('capture');
  const { tw } = useLook();
  const [open, setOpen] = useState(null);
  const { assetId, newAsset, batteryCode } = form.values;
  const close = () => setOpen(null);
  const setBatteryCode = code => form.setValue('batteryCode', code);
  return (
    <View onLayout={onLayout} style={tw`gap-3`}>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <ActionTile
          icon={ScanBarcode}
          label={t('barcode.vin.title')}
          onPress={() => setOpen('vin')}
        />
        {takesBatteryCode && (
          <ActionTile
            icon={Barcode}
            label={t('barcode.battery.title')}
            onPress={() => setOpen('battery')}
          />
        )}
        <ActionTile
          icon={Truck}
          label={t('attach.choose')}
          onPress={() => setOpen('assets')}
        />
      </View>
      {(newAsset || form.asset) && <AttachedAsset form={form} />}
      {takesBatteryCode && batteryCode !== null && (
        <Card flush>
          <MenuRow
            icon={Barcode}
            title={batteryCode}
            subtitle={t('battery:batteryCode')}
            trailing={
              <IconButton
                icon={X}
                color="muted"
                label={t('attach.removeCode')}
                onPress={() => setBatteryCode(null)}
                style={tw`-mr-3`}
              />
            }
          />
        </Card>
      )}
      <BarcodeScan
        kind="vin"
        visible={open === 'vin'}
        onValue={form.attachVin}
        onClose={close}
      />
      <BarcodeScan
        kind="battery"
        visible={open === 'battery'}
        onValue={setBatteryCode}
        onClose={close}
      />
      {open === 'assets' && (
        <AssetPicker
          assetId={assetId}
          batteryCode={batteryCode}
          onPick={id => form.attach({ assetId: id })}
          onNew={name => form.attach({ newAsset: draftAsset({ name }) })}
          onClose={close}
        />
      )}
    </View>
  );
}
