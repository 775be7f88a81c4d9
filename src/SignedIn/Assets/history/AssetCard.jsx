import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/Card.jsx';
import CopyButton from '../../../components/CopyButton.jsx';
import IconBadge from '../../../components/IconBadge.jsx';
import { kindIcon } from '../../../components/icons.js';
import Text from '../../../components/Text.jsx';
import VerdictPill from '../../../components/VerdictPill.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import { assetFacts } from '../assetFacts.js';

export default function AssetCard({ asset, verdict }) {
  const { t } = useTranslation('fleet');
  const { tw } = useLook();
  const [description, batteries] = assetFacts(t, asset);
  const details = [
    [t('battery:vin'), asset.vin],
    [t('battery:batteryCode'), asset.batteryCode],
    [t('form.customerEmail'), asset.customerEmail],
    [t('form.notes'), asset.notes],
  ].filter(([, value]) => value);
  return (
    <Card flush>
      <View style={tw`flex-row items-center gap-3 px-4 py-2`}>
        <IconBadge icon={kindIcon(asset.kind)} shape="menu" />
        <View
          style={tw`flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1`}
        >
          <View style={tw`shrink grow basis-22`}>
            <Text size="md" weight="semibold">
              {description}
            </Text>
            {batteries ? (
              <Text size="xs" color="muted">
                {batteries}
              </Text>
            ) : null}
          </View>
          <VerdictPill verdict={verdict ?? 'not_tested'} />
        </View>
      </View>
      {details.length > 0 && (
        <View style={tw`-mb-1 mt-1 flex-row border-t border-line pl-4 pr-1`}>
          <View style={tw`flex-1 justify-center gap-1 py-2.5 pr-1`}>
            {details.map(([label, value]) => (
              <View key={label} style={tw`flex-row flex-wrap gap-x-2`}>
                <Text
                  size="xs"
                  color="muted"
                  style={details.length > 1 && tw`min-w-24`}
                >
                  {label}
                </Text>
                <Text
                  selectable
                  size="xs"
                  weight="medium"
                  style={tw`shrink grow basis-38`}
                >
                  {value}
                </Text>
              </View>
            ))}
          </View>
          {asset.vin ? (
            <CopyButton text={asset.vin} what={t('battery:vin')} />
          ) : null}
        </View>
      )}
    </Card>
  );
}
