import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Gradient from '../ui/Gradient.jsx';
import { VERDICT_ICONS } from '../ui/icons.js';
import Text from '../ui/Text.jsx';
import HealthRing from './HealthRing.jsx';

export default function VerdictCard({ sohPct, battery }) {
  const { t } = useTranslation('battery');
  const { tw, colors, textScale, narrow } = useLook();
  // A narrow card has room beside the ring for the verdict alone.
  const [headline, ...nextSteps] = narrow
    ? [null, ...battery.sentences]
    : battery.sentences;
  const Icon = VERDICT_ICONS[battery.verdict];
  return (
    <Gradient tone={battery.tone} style={tw`rounded-2xl p-4`}>
      <View style={tw`flex-row flex-wrap items-center gap-x-4 gap-y-2`}>
        <HealthRing sohPct={sohPct} />
        <View style={[tw`shrink grow`, { flexBasis: 128 * textScale }]}>
          <View style={tw`flex-row items-center gap-1.5`}>
            <Icon size={16} color={colors.white} />
            <Text
              size="xs"
              weight="semibold"
              color="white"
              style={tw`uppercase tracking-[0.6px]`}
            >
              {t('battery')}
            </Text>
          </View>
          <Text
            role="heading"
            aria-level={2}
            size="verdict"
            weight="bold"
            color="white"
          >
            {battery.word}
          </Text>
          {headline && <Text color="white">{headline}</Text>}
        </View>
      </View>
      {nextSteps.length > 0 && (
        <View style={tw`mt-3 border-t border-glass pt-3`}>
          <Text weight="medium" color="white">
            {nextSteps.join(' ')}
          </Text>
        </View>
      )}
    </Gradient>
  );
}
