import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readVin } from '../../../rules/vin.js';
import { dotted } from '../../../rules/words/dotted.js';
import AssetFields from '../../components/assets/form/AssetFields.jsx';
import AssetGroupField from '../../components/assets/form/AssetGroupField.jsx';
import BatteryCountField from '../../components/assets/form/BatteryCountField.jsx';
import KindField from '../../components/assets/form/KindField.jsx';
import YearChoice from '../../components/assets/form/YearChoice.jsx';
import CopyButton from '../../components/ui/CopyButton.jsx';
import { kindIcon } from '../../components/ui/icons.js';
import MenuRow from '../../components/ui/MenuRow.jsx';
import Notice from '../../components/ui/Notice.jsx';
import Rows from '../../components/ui/Rows.jsx';
import Text from '../../components/ui/Text.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { CODE_GROWTH } from '../../look/textScale.js';
import { vehicleText } from '../../present/wording.js';
import RowActions from './RowActions.jsx';

function VinLine({ vin }) {
  const { t } = useTranslation('review');
  const { tw } = useLook();
  return (
    <>
      <View style={tw`-mt-2 flex-row items-center pl-4 pr-1`}>
        <View
          accessible
          style={tw`flex-1 flex-row flex-wrap items-baseline gap-x-1 py-2`}
        >
          <Text color="muted">{t('battery:vin')}</Text>
          <Text weight="medium" maxFontSizeMultiplier={CODE_GROWTH}>
            {vin}
          </Text>
        </View>
        <CopyButton text={vin} what={t('battery:vin')} />
      </View>
      {!readVin(vin).checkDigitValid && (
        <View style={tw`px-4 pb-3`}>
          <Notice
            role="alert"
            title={t('vin.checkDigit.title')}
            body={t('vin.checkDigit.body')}
          />
        </View>
      )}
    </>
  );
}

function AssetRow({ attachment }) {
  const { t } = useTranslation('review');
  const { narrow } = useLook();
  const { asset, isNew, isDraft, editing } = attachment;
  const facts = [
    vehicleText(asset) || (asset.kind && t(`battery:kinds.${asset.kind}`)),
    attachment.saved?.plate,
  ];
  return (
    <MenuRow
      icon={!narrow && kindIcon(asset.kind)}
      title={asset.name || t('asset.new')}
      subtitle={isNew ? t('asset.addedOnSave') : dotted(facts)}
      trailing={
        <RowActions
          edit={
            isDraft &&
            !editing && { label: t('asset.edit'), onPress: attachment.edit }
          }
          remove={{ label: t('asset.remove'), onPress: attachment.remove }}
        />
      }
    />
  );
}

export default function AttachedAsset({ attachment }) {
  const { tw } = useLook();
  const { asset, saved, form, isNew, isDraft } = attachment;
  const row = <AssetRow attachment={attachment} />;
  if (attachment.editing) {
    return <AssetFields brief form={form} assetId={saved?.id} heading={row} />;
  }
  // Only a car can be taken to have one battery.
  const showsCount = isDraft && Boolean(asset.kind) && asset.kind !== 'car';
  const showsGroup =
    isNew && Boolean(form.startValues.groupId ?? asset.groupId);
  return (
    <Rows>
      <View>
        {row}
        {asset.vin ? <VinLine vin={asset.vin} /> : null}
        {(isDraft || form.changed.includes('vin')) && (
          <YearChoice form={form} style={tw`px-4 pb-4`} />
        )}
      </View>
      {(form.asksKind || showsCount || showsGroup) && (
        <View style={tw`gap-3 p-4`}>
          {form.asksKind && <KindField form={form} />}
          {showsCount && <BatteryCountField form={form} />}
          {showsGroup && <AssetGroupField form={form} />}
        </View>
      )}
    </Rows>
  );
}
