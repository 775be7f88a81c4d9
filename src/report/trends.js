import { forecastBattery } from '../../rules/forecast.js';
import { effectiveTime, wasCharged } from '../../rules/history.js';
import { GOOD_HEALTH_PCT } from '../../rules/verdicts.js';
import { healthChart, lineChart } from '../present/chartGeometry.js';
import { chartSize, legend, trendChart } from './parts/charts.js';
import { colors, seriesColors } from './parts/palette.js';
import { stringTrend } from './stringTrend.js';

function changeText(tests, { t, format }) {
  const charged = tests.filter(wasCharged);
  if (charged.length < 2 || !wasCharged(tests.at(-1))) {
    return null;
  }
  const points = charged.at(-1).sohPct - charged[0].sohPct;
  const direction = ['down', 'level', 'up'][Math.sign(points) + 1];
  return t(`report:trend.${direction}`, {
    count: Math.abs(points),
    date: format.date(effectiveTime(charged[0])),
  });
}

function forecastText(tests, { t, format }) {
  const forecast = forecastBattery(tests);
  return (
    forecast &&
    t('report:trend.forecast', {
      limit: format.percent(GOOD_HEALTH_PCT),
      month: format.monthAndYear(forecast.limitTime),
    })
  );
}

function hollowDotText({ lines }, t) {
  const any = lines.some(({ dots }) => dots.some(dot => dot.provisional));
  return any && t('report:trend.hollowDot');
}

// One battery's tests, oldest first.
export function trendOfBattery(tests, context) {
  const { t } = context;
  const chart = healthChart([{ tests }], chartSize(context));
  const remarks = [forecastText(tests, context), hollowDotText(chart, t)];
  return trendChart(
    {
      chart,
      penOf: () => ({ color: colors.brand, index: 0 }),
      heading: t('report:trend.ofBattery'),
      caption: changeText(tests, context),
      remark: remarks.filter(Boolean).join(' '),
    },
    context,
  );
}

export function trendOfEach(lives, context) {
  const { t } = context;
  const chart = healthChart(lives, chartSize(context));
  const pens = new Map(
    lives.map(({ position }) => [
      position,
      {
        index: position - 1,
        color: seriesColors[position - 1],
        label: t('battery:position', { position }),
      },
    ]),
  );
  return trendChart(
    {
      chart,
      penOf: ({ position }) => pens.get(position),
      heading: t('report:trend.ofAsset'),
      caption: pens.size > 1 && legend([...pens.values()]),
      remark: hollowDotText(chart, t),
    },
    context,
  );
}

// Too many batteries for a line each: their average and their lowest. Nothing after a single round.
export function trendOfString(lives, context) {
  const { t } = context;
  const rounds = stringTrend(lives.flatMap(({ tests }) => tests));
  if (rounds.length < 2) {
    return null;
  }
  const series = ['average', 'lowest'].map((figure, index) => ({
    index,
    color: [colors.brand, colors.ink][index],
    label: t(`report:trend.${figure}`),
    points: rounds.map(round => ({ time: round.time, pct: round[figure] })),
  }));
  return trendChart(
    {
      chart: lineChart(series, chartSize(context)),
      penOf: line => line,
      heading: t('report:trend.ofAsset'),
      caption: legend(series),
    },
    context,
  );
}
