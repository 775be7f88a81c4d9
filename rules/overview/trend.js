import { summaryOfLists } from '../standing/workSummary.js';
import { onTimePercent, wasInFleet, wasLate } from './condition.js';
import { looseWorkIn, savedSince, workIn } from './work.js';

export const TREND_MONTHS = 6;

const countFailed = work => work.filter(({ failed }) => failed).length;

// One asset's part in each of these months: [{onTime, late, failed}]. `standingAt` is its standingsOver.
export function monthsOfAsset(history, months, standingAt) {
  const { asset, intervalDays } = history;
  const recent = savedSince(history.tests, months[0].from);
  let summary;
  return months.map(month => {
    const work = workIn(recent, month);
    // Only a test or archiving changes a summary.
    if (!summary || work.length > 0 || asset.archivedAt) {
      summary = summaryOfLists(standingAt(month));
    }
    const then = { asset, intervalDays, summary };
    const counts = intervalDays > 0 && wasInFleet(then, month);
    const late = counts && wasLate(then, month);
    return {
      onTime: counts && !late ? 1 : 0,
      late: late ? 1 : 0,
      failed: countFailed(work),
    };
  });
}

// [{time, onTimePct, failed}] for each month, from every asset's monthsOfAsset.
export const trendOf = (assetsMonths, looseTests, months) =>
  months.map((month, index) => {
    const total = name =>
      assetsMonths.reduce((sum, each) => sum + each[index][name], 0);
    return {
      time: (month.from + month.asOf) / 2,
      onTimePct: onTimePercent(total('onTime'), total('late')),
      failed: total('failed') + countFailed(looseWorkIn(looseTests, month)),
    };
  });
