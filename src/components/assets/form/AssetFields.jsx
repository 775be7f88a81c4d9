import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { isStandby } from '../../../../rules/assetKinds.js';
import { readVin } from '../../../../rules/vin.js';
import FormField from '../../ui/FormField.jsx';
import KindChips from '../KindChips.jsx';
import SectionTitle from '../../ui/SectionTitle.jsx';
import Text from '../../ui/Text.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import { selectAssetWithVin } from '../../../Store/assets.js';
import BatteryCountField from './BatteryCountField.jsx';
import ScannedField from '../../scanner/ScannedField.jsx';
import SuggestedField from './SuggestedField.jsx';

function VinField({ form, assetId }) {
  const { t } = useTranslation('fleet');
  const { ok, vin, checkDigitValid } = readVin(form.values.vin);
  const twin = useSelector(state => selectAssetWithVin(state, vin, assetId));
  const warnings = [
    twin && t('form.vinTaken', { name: twin.name }),
    ok && !checkDigitValid && t('form.vinCheckDigit'),
  ];
  return (
    <ScannedField
      {...form.field('vin')}
      kind="vin"
      label={t('battery:vin')}
      autoCapitalize="characters"
      warning={warnings.filter(Boolean).join(' ')}
      onBlur={form.fillFromVin}
      onScanned={scanned => {
        form.set('vin', scanned);
        form.fillFromVin();
      }}
    />
  );
}

export default function AssetFields({ form, asset }) {
  const { t } = useTranslation('fleet');
  const { tw } = useLook();
  const { kind, vin } = form.values;
  return (
    <>
      <FormField
        {...form.field('name')}
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoCorrect={false}
      />
      <View style={tw`gap-1.5`}>
        <Text weight="semibold">{t('form.kind')}</Text>
        <KindChips value={kind} onChange={value => form.set('kind', value)} />
      </View>
      <BatteryCountField form={form} />

      <SectionTitle style={tw`pt-3`}>{t('form.optional')}</SectionTitle>
      {!isStandby(kind) || vin || asset?.vin ? (
        <VinField form={form} assetId={asset?.id} />
      ) : null}
      <SuggestedField form={form} name="make" autoCapitalize="words" />
      <View style={tw`flex-row flex-wrap gap-3`}>
        <SuggestedField
          form={form}
          name="model"
          autoCapitalize="words"
          style={tw`grow-3 basis-36`}
        />
        <SuggestedField
          form={form}
          name="year"
          inputMode="numeric"
          style={tw`grow basis-36`}
        />
      </View>
      <ScannedField
        {...form.field('batteryCode')}
        kind="battery"
        label={t('battery:batteryCode')}
        inputMode="numeric"
        onScanned={code => form.set('batteryCode', code)}
      />
      <FormField
        {...form.field('customerEmail')}
        label={t('form.customerEmail')}
        hint={t('form.customerEmailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        {...form.field('notes')}
        label={t('form.notes')}
        hint={t('form.notesHint')}
        multiline
      />
    </>
  );
}
