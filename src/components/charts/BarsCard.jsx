import { useTranslation } from 'react-i18next';
import { positionOf } from '../../../rules/history.js';
import Card from '../Card.jsx';
import SectionTitle from '../SectionTitle.jsx';
import ChosenTest from './ChosenTest.jsx';
import HealthBars from './HealthBars.jsx';

// A long string's bars, above the battery at position `chosen`, which by default is the weakest.
export default function BarsCard({ standing, chosen, onChoose }) {
  const { t } = useTranslation('fleet');
  const weakest = positionOf(standing.weakest);
  const position = chosen ?? weakest;
  const titleKey = position === weakest ? 'chart.weakest' : 'battery:position';
  return (
    <Card>
      <SectionTitle>{t('chart.latest')}</SectionTitle>
      <HealthBars standing={standing} chosen={position} onChoose={onChoose} />
      <ChosenTest
        test={standing.latest[position - 1]}
        title={t(titleKey, { position })}
      />
    </Card>
  );
}
