import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { forecastAsset } from '../../../../rules/forecast.js';
import { batteryLives, positionOf } from '../../../../rules/history.js';
import BarsCard from '../../../components/charts/BarsCard.jsx';
import { MOST_LINES } from '../../../present/chartGeometry.js';
import Forecast from './Forecast.jsx';
import TrendCard from './TrendCard.jsx';

// The charts and an estimate, for an asset whose `standing` has a test. They start at the weakest battery.
// A long string shows bars, and the trend of the one battery chosen among them.
export default function HealthOverview({ asset, tests, standing }) {
  const { t } = useTranslation('fleet');
  const [tapped, setTapped] = useState({});
  const position = tapped.position ?? positionOf(standing.weakest);
  const latest = standing.latest[position - 1];
  const isLongString = asset.batteryCount > MOST_LINES;
  const onlyDrawn = isLongString && position;

  const lives = useMemo(() => {
    const isDrawn = test =>
      onlyDrawn
        ? positionOf(test) === onlyDrawn
        : positionOf(test) <= asset.batteryCount;
    return batteryLives(tests.filter(isDrawn));
  }, [tests, onlyDrawn, asset.batteryCount]);

  const forecasts = useMemo(() => forecastAsset(asset, tests), [asset, tests]);
  const forecast =
    forecasts.find(each => each.position === tapped.position) ?? forecasts[0];

  return (
    <>
      {isLongString && (
        <BarsCard
          standing={standing}
          chosen={position}
          onChoose={chosen => setTapped({ position: chosen })}
        />
      )}
      {!isLongString ||
      (latest && lives.flatMap(life => life.tests).length > 1) ? (
        <TrendCard
          title={t(isLongString ? 'chart.trendOf' : 'battery:stateOfHealth', {
            position,
          })}
          asset={asset}
          lives={lives}
          chosen={
            tests.find(({ id }) => id === tapped.testId) ??
            latest ??
            standing.weakest
          }
          onChoose={test =>
            setTapped({ position: positionOf(test), testId: test.id })
          }
        />
      ) : null}
      {forecast && (
        <Forecast forecast={forecast} named={asset.batteryCount > 1} />
      )}
    </>
  );
}
