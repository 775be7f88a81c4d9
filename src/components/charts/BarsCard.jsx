import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { positionOf } from '../../../rules/history.js';
import { useLook } from '../../context/LookContext.jsx';
import Card from '../Card.jsx';
import IconButton from '../IconButton.jsx';
import SectionTitle from '../SectionTitle.jsx';
import ChosenTest from './ChosenTest.jsx';
import HealthBars from './HealthBars.jsx';

// A long string's bars, above the battery at position `chosen`, which by default is the weakest.
export default function BarsCard({ standing, chosen, onChoose }) {
  const { t } = useTranslation('fleet');
  const { tw } = useLook();
  const weakest = positionOf(standing.weakest);
  const position = chosen ?? weakest;
  const titleKey = position === weakest ? 'chart.weakest' : 'battery:position';
  const count = standing.latest.length;
  // A bar can be far narrower than a finger.
  const stepButton = (icon, word, to) => (
    <IconButton
      icon={icon}
      color="link"
      label={t(`chart.${word}`)}
      onPress={() => onChoose(to)}
    />
  );
  return (
    <Card>
      <View style={tw`-my-3 -mr-3 min-h-12 flex-row items-center`}>
        <SectionTitle style={tw`flex-1`}>{t('chart.latest')}</SectionTitle>
        {stepButton(ChevronLeft, 'previous', position - 1 || count)}
        {stepButton(ChevronRight, 'next', (position % count) + 1)}
      </View>
      <HealthBars standing={standing} chosen={position} onChoose={onChoose} />
      <ChosenTest
        test={standing.latest[position - 1]}
        title={t(titleKey, { position })}
      />
    </Card>
  );
}
