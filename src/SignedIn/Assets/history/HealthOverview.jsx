import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { forecastAsset } from '../../../../rules/forecast.js';
import { batteryLives, positionOf } from '../../../../rules/history.js';
import BarsCard from '../../../components/charts/BarsCard.jsx';
import { MOST_LINES } from '../../../present/chartGeometry.js';
import Forecast from './Forecast.jsx';
import TrendCard from './TrendCard.jsx';

// The charts and the soonest estimate, for an asset whose `standing` has a test.
// A long string shows bars, and the trend of the one battery chosen among them.
export default function HealthOverview({ asset, tests, standing }) {
  const { t } = useTranslation('fleet');
  const [tapped, setTapped] = useState(null);
  const isString = asset.batteryCount > MOST_LINES;
  const position = (isString && tapped) || positionOf(standing.weakest);
  const [forecast] = useMemo(() => forecastAsset(asset, tests), [asset, tests]);
  const lives = useMemo(() => {
    const isDrawn = test =>
      isString
        ? positionOf(test) === position
        : positionOf(test) <= asset.batteryCount;
    return batteryLives(tests.filter(isDrawn));
  }, [tests, isString, position, asset.batteryCount]);

  return (
    <>
      {isString && (
        <BarsCard standing={standing} chosen={position} onChoose={setTapped} />
      )}
      {standing.latest[position - 1] ? (
        <TrendCard
          title={t(isString ? 'chart.trendOf' : 'battery:stateOfHealth', {
            position,
          })}
          asset={asset}
          lives={lives}
          firstChoice={standing.latest[position - 1]}
        />
      ) : null}
      {forecast && (
        <Forecast forecast={forecast} named={asset.batteryCount > 1} />
      )}
    </>
  );
}
