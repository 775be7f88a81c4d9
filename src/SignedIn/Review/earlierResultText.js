import { effectiveTime } from '../../../rules/standing/history.js';
import { resultText } from '../../present/findings.js';

const MINUTE_MS = 60 * 1000;

// "Truck 22 read Replace, 44%, 2 minutes ago"
export function earlierResultText(name, test, { t, format }) {
  const time = effectiveTime(test);
  const count = Math.max(1, Math.round((Date.now() - time) / MINUTE_MS));
  const values = { name, result: resultText(test, { t, format }) };
  return count < 60
    ? t('review:readMinutesAgo', { ...values, count })
    : t('review:readOn', { ...values, date: format.dateAndTime(time) });
}
