import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/LocaleContext.jsx';
import { batteriesAsFound } from '../../present/batteryFacts.js';
import { healthText, statusWord } from '../../present/findings.js';
import { batteryName } from '../../present/wording.js';
import BatteryGrid from './BatteryGrid.jsx';
import BatteryTiles from './BatteryTiles.jsx';

const MOST_TILES = 6;

// A standing's batteries, as tiles or, for a long string, as a grid. `onPress` gets a position.
// With `ofVisit`, a battery that the last visit left out shows as untested, whatever it read before.
export default function Batteries({ asset, standing, ofVisit, now, onPress }) {
  const { t } = useTranslation('standing');
  const format = useFormat();
  const batteries = batteriesAsFound(standing).map(battery => {
    const { status, test } =
      ofVisit && !battery.inLastVisit
        ? { status: 'untested', test: null }
        : battery;
    const result = t('ofBattery', {
      battery: batteryName(t, battery, asset),
      word: statusWord(t, status),
    });
    const spoken = test
      ? `${result}, ${healthText(test, { t, format })}`
      : result;
    const label = asset.batteryLabels?.[battery.position - 1];
    return { ...battery, status, test, spoken, label };
  });
  const Layout = batteries.length > MOST_TILES ? BatteryGrid : BatteryTiles;
  return <Layout batteries={batteries} now={now} onPress={onPress} />;
}
