import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { GAUGE_ZONES, STATUS_TONES } from '../../look/tokens.js';
import { findingsOfScan } from './describeScan.js';

const MOST_WITH_GAPS = 60;

// One segment for each battery, in its worst finding's colour. It opens the list of batteries.
function RoundProgress({ progress, standing, onPress }) {
  const { t } = useTranslation('rounds');
  const { tw, colors } = useLook();
  const { batteries, testedCount } = progress;

  function colorOf({ position, test }) {
    if (position === progress.position) {
      return colors.white;
    }
    return test
      ? GAUGE_ZONES[
          STATUS_TONES[findingsOfScan(test, standing)[0]?.type ?? 'good']
        ]
      : colors.glass;
  }

  return (
    <Touchable
      accessibilityHint={t('choose')}
      onPress={onPress}
      style={tw`min-h-12 flex-1 justify-center gap-1 rounded-xl bg-slate px-3 pb-2.5 pt-1.5`}
    >
      <View style={tw`flex-row items-center gap-1`}>
        <Text weight="semibold" color="white" style={tw`flex-1`}>
          {t('progress', { tested: testedCount, all: batteries.length })}
        </Text>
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
