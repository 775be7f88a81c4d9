import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';
import { DAY_MS } from '../../../../rules/history.js';
import { GOOD_HEALTH_PCT } from '../../../../rules/verdicts.js';
import Notice from '../../../components/ui/Notice.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useNow } from '../../../hooks/useNow.js';

const SOON_MS = 180 * DAY_MS;

// `named` is for an asset with several batteries.
export default function Forecast({ forecast, named }) {
  const { t } = useTranslation('fleet');
  const format = useFormat();
  const now = useNow();
  const { position, limitTime, pointsPerYear, testCount } = forecast;
  const when = limitTime > now ? 'around' : 'byNow';
  return (
    <Notice
      icon={TrendingDown}
      tone={limitTime - now < SOON_MS ? 'warn' : 'info'}
      title={t(`forecast.${named ? 'named' : 'only'}.${when}`, {
        position,
        limit: format.percent(GOOD_HEALTH_PCT),
        month: format.shortMonthAndYear(limitTime),
      })}
      body={t('forecast.basis', { tests: testCount, count: pointsPerYear })}
    />
  );
}
