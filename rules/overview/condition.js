import { firstStamp } from '../sync/stamps.js';
import { onDueAfter } from '../standing/workSummary.js';

// An asset has the first of these that fits it.
export const CONDITIONS = ['failed', 'check', 'due', 'untested', 'good'];

// Each function here takes an asset's {asset, intervalDays, summary} at a span's end.

// A test from before an asset was entered shows that it was there.
export const wasInFleet = ({ asset, summary }, { to }) =>
  !summary.archived &&
  (summary.stalestTime !== null || Date.parse(firstStamp(asset)) < to);

export const wasLate = ({ summary, intervalDays }, { asOf }) =>
  onDueAfter(summary, intervalDays) < asOf;

// Declined work is on no list, but the asset is no better for it.
export function conditionOf({ summary }, isLate) {
  const { replace, retest, check, declined, untested } = summary;
  if (replace !== undefined || declined === 'replace') {
    return 'failed';
  }
  if ((retest ?? check ?? declined) !== undefined) {
    return 'check';
  }
  return (isLate && 'due') || (untested ? 'untested' : 'good');
}

// Rounded, but never to 100 while one is late, nor to 0 while one is not. Null for no assets.
export function onTimePercent(onTime, late) {
  if (onTime + late === 0) {
    return null;
  }
  const percent = Math.round((100 * onTime) / (onTime + late));
  return Math.min(late > 0 ? 99 : 100, Math.max(onTime > 0 ? 1 : 0, percent));
}
