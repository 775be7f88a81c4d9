import {
  effectiveTime,
  trendUpTo,
  wasCharged,
} from '../../../rules/history.js';

// "Down 11 points since 6 Oct 2026", or null when there is no sound earlier figure.
export function trendText(test, testsOfAsset, { t, format }) {
  const previous = trendUpTo(test, testsOfAsset)
    .slice(0, -1)
    .filter(wasCharged)
    .pop();
  if (!previous || !wasCharged(test)) {
    return null;
  }
  const change = test.sohPct - previous.sohPct;
  const direction = ['down', 'level', 'up'][Math.sign(change) + 1];
  return t(`capture:detail.trend.${direction}`, {
    count: Math.abs(change),
    date: format.date(effectiveTime(previous)),
  });
}
