import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../components/Text.jsx';
import Touchable from '../../components/Touchable.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { GAUGE_ZONES, VERDICT_TONES } from '../../look/tokens.js';
import { batteryInRound } from './batteryInRound.js';

const MOST_WITH_GAPS = 60;

// One segment for each battery, in its verdict's colour. It opens the list of batteries.
function RoundProgress({ progress, onPress }) {
  const { t } = useTranslation('fleet');
  const { tw, colors } = useLook();
  const format = useFormat();
  const { batteries, scans, testedCount } = progress;
  const last = scans.length > 0 && batteryInRound(t, format, scans.at(-1));

  function colorOf({ position, test }) {
    if (position === progress.position) {
      return colors.white;
    }
    return test
      ? GAUGE_ZONES[VERDICT_TONES[test.batteryVerdict]]
      : colors.glass;
  }

  return (
    <Touchable
      accessibilityHint={t('round.choose')}
      onPress={onPress}
      style={tw`min-h-13 justify-center gap-1.5 rounded-xl bg-slate px-3 py-2`}
    >
      <View style={tw`flex-row items-center gap-1`}>
        <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2`}>
          <Text weight="semibold" color="white" style={tw`shrink grow`}>
            {t('round.progress', {
              tested: testedCount,
              all: batteries.length,
            })}
          </Text>
          {last && (
            <Text size="xs" color="white" style={tw`shrink`}>
              {`${last.title} · ${last.subtitle}`}
            </Text>
          )}
        </View>
        <ChevronRight size={16} color={colors.white} />
      </View>
      <View
        style={[
          tw`h-2 flex-row overflow-hidden rounded-full`,
          batteries.length <= MOST_WITH_GAPS && tw`gap-0.5`,
        ]}
      >
        {batteries.map(battery => (
          <View
            key={battery.position}
            style={[tw`flex-1`, { backgroundColor: colorOf(battery) }]}
          />
        ))}
      </View>
    </Touchable>
  );
}

// The screen renders for every frame with a code in it.
export default memo(RoundProgress);
