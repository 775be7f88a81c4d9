import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { DAY_MS } from '../../../rules/history.js';
import { kindIcon } from '../../components/ui/icons.js';
import Pill from '../../components/ui/Pill.jsx';
import RecordRow from '../../components/ui/RecordRow.jsx';
import Text from '../../components/ui/Text.jsx';
import VerdictPill from '../../components/results/VerdictPill.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { selectOrganization } from '../../Store/session.js';

const EXAMPLE_HEALTH_PCT = 87;

// A test saved today, under the chosen theme and test interval.
export default function LivePreview() {
  const { t } = useTranslation('account');
  const { tw } = useLook();
  const format = useFormat();
  const { testIntervalDays } = useSelector(selectOrganization);
  const date = format.date(Date.now() + testIntervalDays * DAY_MS);
  return (
    <View
      role="group"
      aria-label={t('preview.title')}
      style={tw`gap-2 rounded-xl border border-dashed border-edge bg-page p-2`}
    >
      <Text size="xs" weight="medium" color="muted" style={tw`px-1`}>
        {t('preview.title')}
      </Text>
      <RecordRow
        icon={kindIcon('car')}
        tone="good"
        title={t('preview.asset')}
        detail={t('battery:healthFigure', {
          percent: format.percent(EXAMPLE_HEALTH_PCT),
        })}
        pill={<VerdictPill verdict="good" />}
      >
        <Pill icon={CalendarClock} label={t('preview.due', { date })} />
      </RecordRow>
    </View>
  );
}
