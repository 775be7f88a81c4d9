import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { effectiveTime, wasCharged } from '../../../rules/history.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { VERDICT_TONES } from '../../look/tokens.js';
import { verdictWord } from '../../present/wording.js';
import Text from '../ui/Text.jsx';
import Touchable from '../ui/Touchable.jsx';

// The foot of a chart's card: the test that was tapped, or none for an untested battery.
export default function ChosenTest({ test, title }) {
  const { t } = useTranslation('fleet');
  const { tw, colors, cramped } = useLook();
  const format = useFormat();
  const navigation = useNavigation();
  const facts = test
    ? [
        format.date(effectiveTime(test)),
        verdictWord(t, test.batteryVerdict),
        !wasCharged(test) && t('chart.provisional'),
      ]
    : [verdictWord(t, 'not_tested')];
  const [heading, ...rest] = [title, ...facts].filter(Boolean);
  return (
    <Touchable
      disabled={!test}
      onPress={() => navigation.navigate('TestDetail', { testId: test.id })}
      style={tw`-mx-4 -mb-4 min-h-14 flex-row flex-wrap items-center justify-between gap-x-2 border-t border-line py-2 pl-4 pr-3`}
    >
      <View style={cramped ? tw`w-full` : tw`flex-1`}>
        <Text weight="semibold">{heading}</Text>
        <Text size="xs" color="muted">
          {rest.join(' · ')}
        </Text>
      </View>
      {test && (
        <>
          <Text
            size="xl"
            weight="bold"
            tone={VERDICT_TONES[test.batteryVerdict]}
          >
            {format.percent(test.sohPct)}
          </Text>
          <ChevronRight size={20} color={colors.muted} />
        </>
      )}
    </Touchable>
  );
}
