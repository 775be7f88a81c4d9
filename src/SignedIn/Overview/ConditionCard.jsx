import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/ui/Card.jsx';
import { LIST_ICONS, STATUS_ICONS } from '../../components/ui/icons.js';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { SHARE_FILLS } from '../../look/tokens.js';

const PARTS = [
  { figure: 'good', tone: 'good', icon: STATUS_ICONS.good },
  { figure: 'check', tone: 'warn', icon: LIST_ICONS.check },
  { figure: 'failed', tone: 'bad', icon: LIST_ICONS.replace },
  { figure: 'due', tone: 'info', icon: LIST_ICONS.due },
  { figure: 'untested', tone: 'neutral', icon: STATUS_ICONS.untested },
];

function OnTime({ percent, onPress }) {
  const { t } = useTranslation('overview');
  const { tw, colors } = useLook();
  const figure = useFormat().percent(percent);
  return (
    <Touchable
      aria-label={`${figure} ${t('onTime')}`}
      onPress={onPress}
      style={tw`min-h-12 flex-row items-center py-2`}
    >
      <View style={tw`flex-1 flex-row flex-wrap items-baseline gap-x-1.5`}>
        <Text size="verdict" weight="bold">
          {figure}
        </Text>
        <Text color="muted" style={tw`shrink`}>
          {t('onTime')}
        </Text>
      </View>
      <ChevronRight size={20} color={colors.muted} />
    </Touchable>
  );
}

function Shares({ assets, onOpen }) {
  const { t } = useTranslation('overview');
  const { tw, tones } = useLook();
  const parts = PARTS.map(part => ({
    ...part,
    count: assets[part.figure].length,
  })).filter(({ count }) => count > 0);
  return (
    <>
      <View
        aria-hidden
        style={tw`h-3 flex-row gap-0.5 overflow-hidden rounded-full`}
      >
        {parts.map(({ figure, tone, count }) => (
          <View
            key={figure}
            style={[
              tw`min-w-1.5`,
              { flex: count, backgroundColor: SHARE_FILLS[tone] },
            ]}
          />
        ))}
      </View>
      <View style={tw`flex-row flex-wrap gap-x-3`}>
        {parts.map(({ figure, tone, icon: Icon, count }) => (
          <Touchable
            key={figure}
            onPress={() => onOpen({ kind: 'assets', figure })}
            style={tw`min-h-12 min-w-12 flex-row items-center gap-1`}
          >
            <Icon size={14} color={tones[tone].ink} />
            <Text size="xs" weight="medium">
              {t(`shares.${figure}`, { count })}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

// The assets as they stood when the period ended.
export default function ConditionCard({ overview, now, onOpen }) {
  const { t } = useTranslation('overview');
  const { tw } = useLook();
  const format = useFormat();
  const { assets, assetCount, onTimePct, span } = overview;
  return (
    <Card style={tw`gap-0 pb-0`}>
      <SectionTitle>
        {t(span.asOf === now ? 'assetsToday' : 'assetsOn', {
          count: assetCount,
          date: format.date(span.asOf),
        })}
      </SectionTitle>
      {onTimePct === null ? (
        <Text color="muted" style={tw`pb-4 pt-2`}>
          {t(assetCount > 0 ? 'noIntervals' : 'noAssets')}
        </Text>
      ) : (
        <OnTime
          percent={onTimePct}
          onPress={() => onOpen({ kind: 'onTime' })}
        />
      )}
      {assetCount > 0 && <Shares assets={assets} onOpen={onOpen} />}
    </Card>
  );
}
