import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { VERDICT_ICONS } from '../../components/ui/icons.js';
import StatTile from '../../components/ui/StatTile.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { selectWorkCounts } from '../../Store/fleet.js';

const TILES = [
  { list: 'replace', tone: 'bad', icon: VERDICT_ICONS.replace },
  { list: 'retest', tone: 'warn', icon: VERDICT_ICONS.charge_retest },
  { list: 'due', tone: 'info', icon: CalendarClock },
];

export default function WorkTiles({ now }) {
  const { t } = useTranslation('home');
  const { tw } = useLook();
  const format = useFormat();
  const navigation = useNavigation();
  const counts = useSelector(state => selectWorkCounts(state, now));
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {TILES.map(({ list, tone, icon }) => (
        <StatTile
          key={list}
          tone={tone}
          icon={icon}
          figure={format.integer(counts[list])}
          label={t(`tiles.${list}`)}
          onPress={() => navigation.navigate('WorkList', { list })}
        />
      ))}
    </View>
  );
}
