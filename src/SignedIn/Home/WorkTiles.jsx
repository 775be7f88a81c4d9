import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { WORK_LISTS } from '../../../rules/standing/findings.js';
import UntilReady from '../../components/backup/UntilReady.jsx';
import { LIST_ICONS } from '../../components/ui/icons.js';
import StatTile from '../../components/ui/StatTile.jsx';
import StatTiles from '../../components/ui/StatTiles.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { LIST_TONES } from '../../look/tokens.js';
import { selectWorkCounts } from '../../Store/fleet.js';
import { selectIsHistoryRead } from '../../Store/readiness.js';

export default function WorkTiles({ groupId, now }) {
  const { t } = useTranslation('standing');
  const format = useFormat();
  const navigation = useNavigation();
  const isRead = useSelector(selectIsHistoryRead);
  const counts = useSelector(state =>
    selectWorkCounts(state, { groupId, now }),
  );
  if (!counts) {
    return isRead && <UntilReady after="summing" />;
  }
  return (
    <StatTiles>
      {WORK_LISTS.map(list => (
        <StatTile
          key={list}
          tone={LIST_TONES[list]}
          icon={LIST_ICONS[list]}
          figure={format.integer(counts[list])}
          label={t(`lists.${list}`)}
          onPress={() => navigation.navigate('WorkList', { list })}
        />
      ))}
    </StatTiles>
  );
}
