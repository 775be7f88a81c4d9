import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ASSET_FIELDS } from '../../../rules/records/checks.js';
import FormField from '../../components/ui/FormField.jsx';
import KindChips from '../../components/assets/KindChips.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { draftName } from './testForm.js';

export default function NewAssetFields({
  form: { control, values, setValue },
}) {
  const { t } = useTranslation('fleet');
  const { tw } = useLook();
  const draft = values.newAsset;
  const field = name => ({
    control,
    name: `newAsset.${name}`,
    rule: ASSET_FIELDS[name],
    label: t(`form.${name}`),
    style: tw`shrink grow basis-[40%]`,
  });
  return (
    <View style={tw`gap-3 px-4 pb-3 pt-1`}>
      <FormField
        {...field('name')}
        rule={name => ASSET_FIELDS.name(draftName({ ...draft, name }))}
        placeholder={draftName({ ...draft, name: '' })}
        style={undefined}
      />
      <KindChips
        scroll
        value={draft.kind}
        onChange={kind => setValue('newAsset.kind', kind)}
      />
      <View style={tw`flex-row flex-wrap gap-3`}>
        <FormField {...field('make')} autoCapitalize="words" />
        <FormField {...field('model')} autoCapitalize="words" />
        <FormField {...field('year')} inputMode="numeric" />
        <FormField
          {...field('batteryCount')}
          label={t('battery:batteries')}
          inputMode="numeric"
        />
      </View>
    </View>
  );
}
