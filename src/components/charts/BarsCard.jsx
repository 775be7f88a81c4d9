import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { positionOf } from '../../../rules/history.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useAnnouncement } from '../ui/useAnnouncement.js';
import Card from '../ui/Card.jsx';
import { verdictWord } from '../../present/wording.js';
import IconButton from '../ui/IconButton.jsx';
import SectionTitle from '../ui/SectionTitle.jsx';
import ChosenTest from './ChosenTest.jsx';
import HealthBars from './HealthBars.jsx';

// A long string's bars, above the battery at position `chosen`, which by default is the weakest.
export default function BarsCard({ standing, chosen, onChoose }) {
  const { t } = useTranslation('fleet');
  const { tw } = useLook();
  const format = useFormat();
  const [stepped, setStepped] = useState(false);
  const weakest = positionOf(standing.weakest);
  const position = chosen ?? weakest;
  const titleKey = position === weakest ? 'chart.weakest' : 'battery:position';
  const title = t(titleKey, { position });
  const test = standing.latest[position - 1];
  const count = standing.latest.length;
  const result = test
    ? `${verdictWord(t, test.batteryVerdict)}, ${format.percent(test.sohPct)}`
    : verdictWord(t, 'not_tested');
  // The step buttons keep the focus, so what they change is spoken.
  useAnnouncement(stepped && `${title}: ${result}`);
  // A bar can be far narrower than a finger.
  const stepButton = (icon, word, to) => (
    <IconButton
      icon={icon}
      color="link"
      label={t(`chart.${word}`)}
      onPress={() => {
        setStepped(true);
        onChoose(to);
      }}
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
      <ChosenTest test={test} title={title} />
    </Card>
  );
}
