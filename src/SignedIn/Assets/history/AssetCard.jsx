import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/ui/Card.jsx';
import CopyButton from '../../../components/ui/CopyButton.jsx';
import IconBadge from '../../../components/ui/IconBadge.jsx';
import { kindIcon } from '../../../components/ui/icons.js';
import Text from '../../../components/ui/Text.jsx';
import VerdictPill from '../../../components/results/VerdictPill.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import { assetFacts } from '../assetFacts.js';

function Details({ asset }) {
  const { t } = useTranslation('fleet');
  const { tw, cramped } = useLook();
  const rows = [
    [t('battery:vin'), asset.vin],
    [t('battery:batteryCode'), asset.batteryCode],
    [t('form.customerEmail'), asset.customerEmail],
    [t('form.notes'), asset.notes],
  ].filter(([, value]) => value);

  return (
    rows.length > 0 && (
      <View style={tw`mt-1 gap-1.5 border-t border-line px-4 pb-3 pt-4`}>
        {rows.map(([label, value], index) => (
          <View
            key={label}
            style={[
              tw`flex-row flex-wrap gap-x-2`,
              cramped
                ? tw`flex-col flex-nowrap`
                : asset.vin && index === 0 && tw`pr-7`,
            ]}
          >
            <Text size="xs" color="muted">
              {label}
            </Text>
            <Text selectable size="xs" weight="medium" style={tw`shrink`}>
              {value}
            </Text>
          </View>
        ))}
        {asset.vin ? (
          <CopyButton
            text={asset.vin}
            what={t('battery:vin')}
            style={tw`absolute right-0.5 top-0`}
          />
        ) : null}
      </View>
    )
  );
}

export default function AssetCard({ asset, standing }) {
  const { t } = useTranslation();
  const { tw, cramped } = useLook();
  const [description, batteries] = assetFacts(t, asset, standing);
  return (
    <Card flush>
      <View style={tw`flex-row items-center gap-3 px-4 py-2`}>
        {!cramped && <IconBadge icon={kindIcon(asset.kind)} shape="menu" />}
        <View
          style={tw`flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1`}
        >
          <View style={tw`shrink grow`}>
            <Text size="md" weight="semibold">
              {description}
            </Text>
            {batteries ? (
              <Text size="xs" color="muted">
                {batteries}
              </Text>
            ) : null}
          </View>
          <VerdictPill verdict={standing.verdict ?? 'not_tested'} />
        </View>
      </View>
      <Details asset={asset} />
    </Card>
  );
}
