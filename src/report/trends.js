import { batteryLives } from '../../rules/standing/history.js';
import { GOOD_HEALTH_PCT } from '../../rules/verdicts.js';
import { healthChart } from '../present/chartGeometry.js';
import { healthChangeText } from '../present/healthChange.js';
import { positionText } from '../present/wording.js';
import { joined } from './labelled.js';
import { chartSize } from './parts/chartFrame.js';
import { colors, seriesColors } from './parts/palette.js';
import { legend, trendChart } from './parts/trendChart.js';

// Leave the position out of the forecast where the report is of one battery.
export function estimateText(forecast, { t, format }) {
  const { position, limitTime, reached } = forecast;
  return t(position ? 'report:trend.forecastOf' : 'report:trend.forecast', {
    context: reached ? 'reached' : undefined,
    position,
    limit: format.percent(GOOD_HEALTH_PCT),
    month: format.monthAndYear(limitTime),
  });
}

function remarksOn({ lines }, forecast, context) {
  const anyHollow = lines.some(({ dots }) => dots.some(dot => dot.provisional));
  return joined([
    forecast && estimateText(forecast, context),
    anyHollow && context.t('report:trend.hollowDot'),
  ]);
}

// `life` is one battery's tests, oldest first, and `previous` what the last one's change is measured from.
export function trendOfBattery({ life, previous, forecast }, context) {
  const chart = healthChart([{ tests: life }], chartSize(context));
  return trendChart(
    {
      chart,
      penOf: () => ({ color: colors.brand, index: 0 }),
      heading: context.t('report:trend.ofBattery'),
      caption: healthChangeText(life.at(-1), previous, context),
      remark: remarksOn(
        chart,
        forecast && { ...forecast, position: null },
        context,
      ),
    },
    context,
  );
}

export function trendOfEach({ asset, standing }, context) {
  const { batteries, visits } = standing;
  const { t } = context;
  const lives = batteryLives(
    visits.flatMap(({ tests }) => tests).filter(test => !test.addsOnly),
  );
  const chart = healthChart(lives, chartSize(context));
  const pens = batteries.flatMap(({ position, test }, index) => {
    const label = positionText(t, { position }, asset);
    return test ? [{ position, index, color: seriesColors[index], label }] : [];
  });
  return trendChart(
    {
      chart,
      penOf: line => pens.find(({ position }) => position === line.position),
      heading: t('report:trend.ofAsset'),
      legend: legend(pens, context),
      remark: remarksOn(chart, null, context),
    },
    context,
  );
}
