import { effectiveTime, wasCharged } from '../../rules/standing/history.js';

// "Down 11 points since 6 Oct 2026". Null with no earlier charged test, or when this figure is provisional.
export function healthChangeText(test, earlier, { t, format }) {
  if (!earlier || !wasCharged(test)) {
    return null;
  }
  const points = test.sohPct - earlier.sohPct;
  const direction = ['down', 'level', 'up'][Math.sign(points) + 1];
  return t(`report:trend.${direction}`, {
    count: Math.abs(points),
    date: format.date(effectiveTime(earlier)),
  });
}
