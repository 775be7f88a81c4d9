import { DAY_MS } from '../standing/history.js';
import { median } from '../support/median.js';
import { standingsOver } from '../standing/standingThen.js';
import { summaryOfStanding } from '../standing/workSummary.js';
import {
  conditionOf,
  CONDITIONS,
  onTimePercent,
  wasInFleet,
  wasLate,
} from './condition.js';
import {
  byAuthor,
  countVisits,
  livesEndedBy,
  looseWorkIn,
  workIn,
} from './work.js';

// docs/overview.md defines each figure.

const SIX_MONTHS_MS = 183 * DAY_MS;

// One asset's part in a span, from its {asset, tests, intervalDays}. It keeps no test.
// A caller that has the asset's summary at the span's end may hand it in.
export function reviewAsset(
  history,
  span,
  summary = summaryOfStanding(standingsOver(history)(span)),
) {
  const { asset, tests, intervalDays } = history;
  const work = tests.length > 0 ? workIn(tests, span) : [];
  const lives = work.length > 0 ? livesEndedBy(work, tests) : [];
  return { asset, intervalDays, summary, work, lives };
}

function assetsByCondition(reviews, span) {
  const assets = Object.fromEntries(
    [...CONDITIONS, 'onTime', 'late'].map(name => [name, []]),
  );
  reviews.forEach(review => {
    const isLate = wasLate(review, span);
    assets[conditionOf(review, isLate)].push(review.asset);
    if (review.intervalDays) {
      assets[isLate ? 'late' : 'onTime'].push(review.asset);
    }
  });
  return assets;
}

// [{rating, now, soon}], most needed first. A battery is {asset, position, limitTime?}.
function ordersOf(reviews, { asOf }) {
  const orders = new Map();
  reviews.forEach(({ asset, summary }) =>
    summary.toOrder?.forEach(({ rating, position, limitTime }) => {
      if (limitTime > asOf + SIX_MONTHS_MS) {
        return;
      }
      if (!orders.has(rating)) {
        orders.set(rating, { rating, now: [], soon: [] });
      }
      const when = limitTime ? 'soon' : 'now';
      orders.get(rating)[when].push({ asset, position, limitTime });
    }),
  );
  return [...orders.values()].sort(
    (one, other) =>
      other.now.length - one.now.length ||
      other.soon.length - one.soon.length ||
      (one.rating < other.rating ? -1 : 1),
  );
}

// Overview's figures, each with the records behind it. `looseTests` are those of no asset.
export function overviewOf(reviews, looseTests, span) {
  const inFleet = reviews.filter(review => wasInFleet(review, span));
  const assets = assetsByCondition(inFleet, span);
  const worked = reviews.filter(({ work }) => work.length > 0);
  const tests = worked
    .flatMap(({ work }) => work)
    .concat(looseWorkIn(looseTests, span));
  const lives = worked.flatMap(review => review.lives);
  const medianLife = median(lives.map(({ months }) => months));
  return {
    span,
    assetCount: inFleet.length,
    assets,
    onTimePct: onTimePercent(assets.onTime.length, assets.late.length),
    work: {
      tests,
      failed: tests.filter(({ failed }) => failed),
      replaced: tests.filter(({ replaced }) => replaced),
    },
    visitCount: worked.reduce((sum, { work }) => sum + countVisits(work), 0),
    lives,
    medianLife: medianLife && Math.round(medianLife),
    orders: ordersOf(inFleet, span),
    authors: byAuthor(tests),
  };
}
