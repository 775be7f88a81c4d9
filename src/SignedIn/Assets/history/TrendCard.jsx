import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/ui/Card.jsx';
import ChosenTest from '../../../components/charts/ChosenTest.jsx';
import HealthLines from '../../../components/charts/HealthLines.jsx';
import SectionTitle from '../../../components/ui/SectionTitle.jsx';
import Text from '../../../components/ui/Text.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import { positionText } from '../../../present/wording.js';

function Legend({ positions, colorOf }) {
  const { t } = useTranslation('battery');
  const { tw } = useLook();
  return (
    <View style={tw`shrink flex-row flex-wrap gap-x-3 gap-y-1`}>
      {positions.map(position => (
        <View key={position} style={tw`flex-row items-center gap-1`}>
          <View
            style={[
              tw`h-2 w-2 rounded-full`,
              { backgroundColor: colorOf(position) },
            ]}
          />
          <Text size="xs" color="muted">
            {t('position', { position })}
          </Text>
        </View>
      ))}
    </View>
  );
}

// The lines of `lives`, above the `chosen` test.
export default function TrendCard({ title, asset, lives, chosen, onChoose }) {
  const { t } = useTranslation('fleet');
  const { tw, series } = useLook();
  const positions = [...new Set(lives.map(({ position }) => position))];
  const colorOf = position => series[positions.indexOf(position)];
  return (
    <Card>
      <View
        style={tw`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2`}
      >
        <SectionTitle style={tw`shrink`}>{title}</SectionTitle>
        {lives.length === 1 && lives[0].tests.length === 1 && (
          <Text size="xs" color="muted" style={tw`shrink`}>
            {t('chart.firstTest')}
          </Text>
        )}
        {positions.length > 1 && (
          <Legend positions={positions} colorOf={colorOf} />
        )}
      </View>
      <HealthLines
        lives={lives}
        colorOf={colorOf}
        chosenId={chosen.id}
        onChoose={onChoose}
      />
      <ChosenTest test={chosen} title={positionText(t, chosen, asset)} />
    </Card>
  );
}
