import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readVin } from '../../../rules/vin.js';
import Card from '../../components/ui/Card.jsx';
import CopyButton from '../../components/ui/CopyButton.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import { kindIcon } from '../../components/ui/icons.js';
import MenuRow from '../../components/ui/MenuRow.jsx';
import Notice from '../../components/ui/Notice.jsx';
import Text from '../../components/ui/Text.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { vehicleText } from '../../present/wording.js';
import NewAssetFields from './NewAssetFields.jsx';
import PositionField from './PositionField.jsx';
import { draftName } from './testForm.js';

// Any larger, and 17 characters break across lines on a small phone.
const VIN_GROWTH = 1.3;

function VinLine({ vin }) {
  const { t } = useTranslation('capture');
  const { tw } = useLook();
  return (
    <>
      <View style={tw`-mt-2 flex-row items-center pl-4 pr-1`}>
        <View accessible style={tw`flex-1 flex-row flex-wrap gap-x-1 py-2`}>
          <Text color="muted">{t('battery:vin')}</Text>
          <Text weight="medium" maxFontSizeMultiplier={VIN_GROWTH}>
            {vin}
          </Text>
        </View>
        <CopyButton text={vin} what={t('battery:vin')} />
      </View>
      {!readVin(vin).checkDigitValid && (
        <View style={tw`px-4 pb-3`}>
          <Notice
            role="alert"
            title={t('attach.checkDigit.title')}
            body={t('attach.checkDigit.body')}
          />
        </View>
      )}
    </>
  );
}

export default function AttachedAsset({ form }) {
  const { t } = useTranslation('capture');
  const { tw } = useLook();
  const [opened, setOpened] = useState(false);
  const draft = form.values.newAsset;
  const asset = draft ?? form.asset;
  // With a VIN there is nothing that has to be filled in.
  const editing = draft && (opened || !draft.vin);
  return (
    <Card flush>
      <MenuRow
        icon={kindIcon(asset.kind)}
        title={draft ? draftName(draft) || t('attach.newAsset') : asset.name}
        subtitle={
          draft
            ? t('attach.addedOnSave')
            : vehicleText(asset) || t(`battery:kinds.${asset.kind}`)
        }
        trailing={
          <View style={tw`-mx-3 flex-row`}>
            {draft && !editing && (
              <IconButton
                icon={Pencil}
                color="link"
                label={t('attach.edit')}
                onPress={() => setOpened(true)}
              />
            )}
            <IconButton
              icon={X}
              color="muted"
              label={t('attach.remove')}
              onPress={() => form.attach({})}
            />
          </View>
        }
      />
      {asset.vin ? <VinLine vin={asset.vin} /> : null}
      {editing && <NewAssetFields form={form} />}
      {form.asksPosition && (
        <PositionField
          control={form.control}
          batteryCount={form.batteryCount}
        />
      )}
      {form.offersNewBattery && (
        <MenuRow
          icon={Sparkles}
          tone="neutral"
          title={t('battery:newBattery')}
          subtitle={t('attach.newBatteryHint')}
          value={form.values.newBattery}
          onToggle={isNew => form.setValue('newBattery', isNew)}
        />
      )}
    </Card>
  );
}
