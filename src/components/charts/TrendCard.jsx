import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { positionOf, wasCharged } from '../../../rules/standing/history.js';
import { useLook } from '../../context/LookContext.jsx';
import { STATUS_TONES } from '../../look/tokens.js';
import { batteriesAsFound } from '../../present/batteryFacts.js';
import { positionText } from '../../present/wording.js';
import Card from '../ui/Card.jsx';
import SectionTitle from '../ui/SectionTitle.jsx';
import Text from '../ui/Text.jsx';
import ChosenTest from './ChosenTest.jsx';
import HealthLines from './HealthLines.jsx';

// The lines of `lives`, above the `chosen` test. A battery with a finding has that finding's colour,
// and one that was replaced is faint.
export default function TrendCard({
  title,
  asset,
  standing,
  lives,
  chosen,
  onChoose,
}) {
  const { t } = useTranslation('history');
  const { tw, colors, tones } = useLook();
  const tests = lives.flatMap(life => life.tests);
  const positions = [...new Set(lives.map(({ position }) => position))];
  const batteries = batteriesAsFound(standing);
  const numbered = positions.length > 1;
  const labelOf = position => asset.batteryLabels?.[position - 1];
  const legend = [
    ...(numbered ? positions.filter(labelOf) : []).map(
      position => `${position} ${labelOf(position)}`,
    ),
    !tests.every(wasCharged) && t('chart.hollowDot'),
  ].filter(Boolean);

  function colorOf(lastTest) {
    const { test, status, life } = batteries[positionOf(lastTest) - 1];
    const isFitted = life.includes(lastTest);
    const tone = test === lastTest && STATUS_TONES[status];
    if (tone === 'bad' || tone === 'warn') {
      return tones[tone].ink;
    }
    const isChosen = lives.some(
      each => each.tests.at(-1) === lastTest && each.tests.includes(chosen),
    );
    return (isChosen && colors.link) || (isFitted ? colors.muted : colors.edge);
  }

  return (
    <Card>
      <View
        style={tw`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2`}
      >
        <SectionTitle style={tw`shrink`}>{title}</SectionTitle>
        {tests.length === 1 && (
          <Text size="xs" color="muted" style={tw`shrink`}>
            {t('chart.firstTest')}
          </Text>
        )}
      </View>
      <HealthLines
        asset={asset}
        lives={lives}
        numbered={numbered}
        colorOf={colorOf}
        chosenId={chosen.id}
        onChoose={onChoose}
      />
      {legend.length > 0 && (
        <View style={tw`-mt-1 flex-row flex-wrap gap-x-4`}>
          {legend.map(entry => (
            <Text key={entry} size="xs" color="muted" style={tw`shrink`}>
              {entry}
            </Text>
          ))}
        </View>
      )}
      <ChosenTest
        asset={asset}
        test={chosen}
        title={positionText(t, chosen, asset)}
      />
    </Card>
  );
}
