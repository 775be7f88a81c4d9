import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { forecastOf } from '../../../../rules/batteries/forecast.js';
import { GOOD_HEALTH_PCT } from '../../../../rules/verdicts.js';
import Notice from '../../../components/ui/Notice.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { positionText } from '../../../present/wording.js';

export default function Forecast({ asset, standing, now }) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const forecast = useMemo(() => forecastOf(standing, now), [standing, now]);
  if (!forecast) {
    return null;
  }
  const { limitTime, reached, pointsPerYear, testCount } = forecast;
  const battery = positionText(t, forecast, asset);
  return (
    <Notice
      icon={TrendingDown}
      tone="info"
      title={t(
        `forecast.${battery ? 'named' : 'only'}.${reached ? 'byNow' : 'around'}`,
        {
          battery,
          limit: format.percent(GOOD_HEALTH_PCT),
          month: format.shortMonthAndYear(limitTime),
        },
      )}
      body={t('forecast.basis', { tests: testCount, count: pointsPerYear })}
    />
  );
}
