import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { isStandby } from '../../../../rules/assetKinds.js';
import { readVin } from '../../../../rules/vin.js';
import { useLook } from '../../../context/LookContext.jsx';
import { vehicleText } from '../../../present/wording.js';
import { selectAssetWithVin } from '../../../Store/assets.js';
import ScannedField from '../../scanner/ScannedField.jsx';
import Fold from '../../ui/Fold.jsx';
import { VEHICLE_FIELDS } from './assetValues.js';
import SuggestedField from './SuggestedField.jsx';
import YearChoice from './YearChoice.jsx';

// Seventeen capitals and the scan button, in ordinary letters.
const VIN_ROOM = 28;

function VinField({ form, assetId }) {
  const { t } = useTranslation('assetForm');
  const { ok, vin, checkDigitValid } = readVin(form.values.vin);
  const twin = useSelector(state => selectAssetWithVin(state, vin, assetId));
  const warnings = [
    twin && t('vinTaken', { name: twin.name }),
    ok && !checkDigitValid && t('vinCheckDigit'),
  ];
  return (
    <ScannedField
      {...form.field('vin')}
      kind="vin"
      fitsLetters={VIN_ROOM}
      label={t('battery:vin')}
      autoCapitalize="characters"
      warning={warnings.filter(Boolean).join(' ')}
      onChangeText={form.setVin}
      onScanned={form.setVin}
    />
  );
}

export default function VehicleFold({ form, assetId, startsOpen }) {
  const { t } = useTranslation('assetForm');
  const { tw, textScale } = useLook();
  const half = { flexBasis: 144 * textScale };
  const { values, startValues } = form;
  const hasVin = !isStandby(values.kind) || values.vin || startValues.vin;
  return (
    <Fold
      icon={ScanBarcode}
      title={t(hasVin ? 'vehicle' : 'product')}
      subtitle={t('optional')}
      summary={vehicleText(values)}
      startsOpen={startsOpen}
      mustOpen={form.hasError(VEHICLE_FIELDS)}
    >
      {hasVin ? <VinField form={form} assetId={assetId} /> : null}
      <SuggestedField form={form} name="make" autoCapitalize="words" />
      <View style={tw`flex-row flex-wrap gap-3`}>
        <SuggestedField
          form={form}
          name="model"
          autoCapitalize="words"
          style={[tw`shrink grow-3`, half]}
        />
        <SuggestedField
          form={form}
          name="year"
          inputMode="numeric"
          style={[tw`shrink grow`, half]}
        />
      </View>
      <YearChoice form={form} />
      <ScannedField
        {...form.field('batteryCode')}
        kind="battery"
        label={t('battery:batteryCode')}
        inputMode="numeric"
        onScanned={code => form.set('batteryCode', code)}
      />
    </Fold>
  );
}
