import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wasCharged } from '../../../rules/standing/history.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { batteriesAsFound } from '../../present/batteryFacts.js';
import { healthText, statusWord } from '../../present/findings.js';
import { positionText } from '../../present/wording.js';
import { useAnnouncement } from '../ui/useAnnouncement.js';
import Card from '../ui/Card.jsx';
import IconButton from '../ui/IconButton.jsx';
import SectionTitle from '../ui/SectionTitle.jsx';
import ChosenTest from './ChosenTest.jsx';
import HealthBars from './HealthBars.jsx';

// A long string's bars, above the battery at position `chosen`.
export default function BarsCard({ asset, standing, chosen, onChoose }) {
  const { t } = useTranslation('history');
  const { tw } = useLook();
  const format = useFormat();
  const [stepped, setStepped] = useState(false);
  const { lowestPct } = standing;
  const batteries = batteriesAsFound(standing);
  const count = batteries.length;
  const weakest = batteries.find(
    each => each.test?.sohPct === lowestPct && wasCharged(each.test),
  );
  const { test, status } = batteries[chosen - 1];
  const battery = positionText(t, { position: chosen }, asset);
  const title =
    chosen === weakest?.position ? t('chart.weakest', { battery }) : battery;
  const result = [
    statusWord(t, status),
    test && healthText(test, { t, format }),
  ]
    .filter(Boolean)
    .join(', ');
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
        {stepButton(ChevronLeft, 'previous', chosen - 1 || count)}
        {stepButton(ChevronRight, 'next', (chosen % count) + 1)}
      </View>
      <HealthBars
        batteries={batteries}
        weakest={weakest}
        chosen={chosen}
        onChoose={onChoose}
      />
      <ChosenTest asset={asset} test={test} title={title} />
    </Card>
  );
}
