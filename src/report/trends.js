import { forecastBattery } from '../../rules/forecast.js';
import { wasCharged } from '../../rules/history.js';
import { GOOD_HEALTH_PCT } from '../../rules/verdicts.js';
import { healthChart, lineChart } from '../present/chartGeometry.js';
import { healthChangeText } from '../present/healthChange.js';
import { chartSize, legend, trendChart } from './parts/charts.js';
import { colors, seriesColors } from './parts/palette.js';
import { stringTrend } from './stringTrend.js';

function remarksOn({ lines }, forecast, { t, format }) {
  const estimate =
    forecast &&
    t(forecast.position ? 'report:trend.forecastOf' : 'report:trend.forecast', {
      position: forecast.position,
      limit: format.percent(GOOD_HEALTH_PCT),
      month: format.monthAndYear(forecast.limitTime),
    });
  const anyHollow = lines.some(({ dots }) => dots.some(dot => dot.provisional));
  return [estimate, anyHollow && t('report:trend.hollowDot')]
    .filter(Boolean)
    .join(' ');
}

// One battery's tests, oldest first.
export function trendOfBattery(tests, context) {
  const { t } = context;
  const first = tests.slice(0, -1).find(wasCharged);
  const chart = healthChart([{ tests }], chartSize(context));
  return trendChart(
    {
      chart,
      penOf: () => ({ color: colors.brand, index: 0 }),
      heading: t('report:trend.ofBattery'),
      caption: healthChangeText(tests.at(-1), first, context),
      remark: remarksOn(chart, forecastBattery(tests), context),
    },
    context,
  );
}

export function trendOfEach({ lives, rows, forecast }, context) {
  const { t } = context;
  const chart = healthChart(lives, chartSize(context));
  const pens = rows.flatMap(({ position, test }, index) => {
    const label = t('battery:position', { position });
    return test ? [{ position, index, color: seriesColors[index], label }] : [];
  });
  return trendChart(
    {
      chart,
      penOf: line => pens.find(({ position }) => position === line.position),
      heading: t('report:trend.ofAsset'),
      caption: legend(pens),
      remark: remarksOn(chart, forecast, context),
    },
    context,
  );
}

// Too many batteries for a line each: their average and their lowest. Nothing after a single round.
export function trendOfString({ lives, forecast }, context) {
  const { t } = context;
  const rounds = stringTrend(lives);
  if (rounds.length < 2) {
    return null;
  }
  const series = ['average', 'lowest'].map((figure, index) => ({
    index,
    color: [colors.brand, colors.ink][index],
    label: t(`report:trend.${figure}`),
    points: rounds.map(round => ({ time: round.time, pct: round[figure] })),
  }));
  const chart = lineChart(series, chartSize(context));
  return trendChart(
    {
      chart,
      penOf: line => line,
      heading: t('report:trend.ofAsset'),
      caption: legend(series),
      remark: remarksOn(chart, forecast, context),
    },
    context,
  );
}
