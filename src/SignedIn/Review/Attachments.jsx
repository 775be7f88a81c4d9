import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BarcodeScan from '../../components/scanner/BarcodeScan.jsx';
import ActionTile from '../../components/ui/ActionTile.jsx';
import MenuRow from '../../components/ui/MenuRow.jsx';
import Notice from '../../components/ui/Notice.jsx';
import Rows from '../../components/ui/Rows.jsx';
import { useLook } from '../../context/LookContext.jsx';
import AssetPicker from './AssetPicker.jsx';
import AttachedAsset from './AttachedAsset.jsx';
import BatteryCodeRow from './BatteryCodeRow.jsx';
import BatteryFold from './BatteryFold.jsx';
import BatteryQuestion from './BatteryQuestion.jsx';
import DateQuestion from './DateQuestion.jsx';
import JobFold from './JobFold.jsx';
import PositionQuestion from './PositionQuestion.jsx';
import VinQuestion from './VinQuestion.jsx';

function FindAsset({ attachment, batteryCode }) {
  const { t } = useTranslation('review');
  const { tw } = useLook();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  return (
    <>
      <View style={tw`flex-row gap-2`}>
        <ActionTile
          icon={ScanBarcode}
          label={t('capture:barcode.vin.title')}
          onPress={() => setOpen('vin')}
          style={tw`basis-0`}
        />
        <ActionTile
          icon={Truck}
          label={t('asset.choose')}
          onPress={() => setOpen('assets')}
          style={tw`basis-0`}
        />
      </View>
      <BarcodeScan
        kind="vin"
        visible={open === 'vin'}
        onValue={attachment.scanVin}
        onClose={close}
      />
      {open === 'assets' && (
        <AssetPicker
          assetId={attachment.assetId}
          batteryCode={batteryCode}
          onPick={attachment.pick}
          onNew={attachment.edit}
          onClose={close}
        />
      )}
    </>
  );
}

// All that a user says about a test. `onLayout` reports the part that Save may wait for.
export default function Attachments({ form, onLayout }) {
  const { t } = useTranslation('review');
  const { tw } = useLook();
  const { attachment, place, values } = form;
  const { offeredVin, leftBehind } = attachment;
  return (
    <>
      <View onLayout={onLayout} style={tw`gap-3`}>
        <FindAsset attachment={attachment} batteryCode={values.batteryCode} />
        {attachment.hasRow && <AttachedAsset attachment={attachment} />}
        {leftBehind && (
          <Notice
            tone="info"
            title={t('asset.leftBehind', { name: leftBehind.name })}
            body={t('asset.leftBehindBody')}
          />
        )}
        {offeredVin ? (
          <VinQuestion attachment={attachment} />
        ) : (
          <>
            {place.results.length > 1 && <PositionQuestion form={form} />}
            {place.showsDates && <DateQuestion form={form} />}
            {place.doubt && <BatteryQuestion form={form} />}
          </>
        )}
      </View>
      <Rows>
        <JobFold form={form} />
        <BatteryCodeRow form={form} />
        {place.offersNewBattery && (
          <MenuRow
            icon={Sparkles}
            tone="neutral"
            title={t('battery:newBattery')}
            subtitle={t('which.newDetail')}
            value={values.newBattery}
            onToggle={isNew => form.set('newBattery', isNew)}
          />
        )}
        <BatteryFold form={form} />
      </Rows>
    </>
  );
}
