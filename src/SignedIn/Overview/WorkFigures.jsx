import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Rows from '../../components/ui/Rows.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import StatTile from '../../components/ui/StatTile.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { periodText } from '../../present/periodText.js';
import FigureRow from './FigureRow.jsx';

// What was done in the period.
export default function WorkFigures({ overview, period, onOpen }) {
  const { t } = useTranslation('overview');
  const { tw, cramped } = useLook();
  const format = useFormat();
  const { work, lives, medianLife } = overview;
  return (
    <>
      <SectionTitle>{periodText(period, { t, format })}</SectionTitle>
      <View style={tw`gap-2 ${cramped ? '' : 'flex-row'}`}>
        {Object.keys(work).map(figure => (
          <View key={figure} style={!cramped && tw`flex-1`}>
            <StatTile
              wide
              figure={format.integer(work[figure].length)}
              label={t(`work.${figure}`)}
              onPress={() => onOpen({ kind: 'work', figure })}
            />
          </View>
        ))}
      </View>
      {medianLife !== null && (
        <Rows>
          <FigureRow
            icon={Hourglass}
            title={t('life.title')}
            detail={t('life.of', { count: lives.length })}
            figure={medianLife}
            unit={t('life.unit', { count: medianLife })}
            onPress={() => onOpen({ kind: 'lives' })}
          />
        </Rows>
      )}
    </>
  );
}
