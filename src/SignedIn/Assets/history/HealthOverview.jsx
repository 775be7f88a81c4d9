import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { rankOfStatus } from '../../../../rules/standing/findings.js';
import {
  batteryLives,
  positionOf,
} from '../../../../rules/standing/history.js';
import BarsCard from '../../../components/charts/BarsCard.jsx';
import TrendCard from '../../../components/charts/TrendCard.jsx';
import { MOST_LINES } from '../../../present/chartGeometry.js';
import { positionText } from '../../../present/wording.js';
import { testsAt } from './timeline.js';

const worstOf = ({ batteries }) =>
  batteries
    .filter(({ test }) => test)
    .sort(
      (first, second) =>
        rankOfStatus(first.status) - rankOfStatus(second.status) ||
        first.test.sohPct - second.test.sohPct,
    )[0];

// The charts, for a `standing` with a tested battery. They start at the worst one.
// A long string shows bars, and the trend of the one battery chosen among them.
export default function HealthOverview({ asset, standing }) {
  const { t } = useTranslation('history');
  const [tapped, setTapped] = useState({});
  const worst = worstOf(standing);
  const battery = standing.batteries[tapped.position - 1] ?? worst;
  const isLongString = standing.batteries.length > MOST_LINES;
  const onlyDrawn = isLongString ? battery.position : undefined;
  const tests = useMemo(
    () => testsAt(standing, onlyDrawn),
    [standing, onlyDrawn],
  );
  const lives = useMemo(() => batteryLives(tests), [tests]);

  return (
    <>
      {isLongString && (
        <BarsCard
          asset={asset}
          standing={standing}
          chosen={battery.position}
          onChoose={position => setTapped({ position })}
        />
      )}
      {(!isLongString || tests.length > 1) && (
        <TrendCard
          title={t(isLongString ? 'chart.trendOf' : 'battery:stateOfHealth', {
            battery: positionText(t, battery, asset),
          })}
          asset={asset}
          standing={standing}
          lives={lives}
          chosen={
            tests.find(({ id }) => id === tapped.testId) ??
            battery.test ??
            worst.test
          }
          onChoose={test =>
            setTapped({ position: positionOf(test), testId: test.id })
          }
        />
      )}
    </>
  );
}
