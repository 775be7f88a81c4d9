import { wasInFleet } from '../../../rules/overview/condition.js';
import { overviewOf, reviewAsset } from '../../../rules/overview/figures.js';
import {
  monthsOfAsset,
  TREND_MONTHS,
  trendOf,
} from '../../../rules/overview/trend.js';
import { monthsUpTo, spanOf } from '../../../rules/overview/periods.js';
import { standingsOver } from '../../../rules/standing/standingThen.js';
import { summaryOfStanding } from '../../../rules/standing/workSummary.js';
import { codeOfBattery } from '../batteryProduct.js';
import { visitPages } from '../visitReport.js';
import { assetRow } from './assetsTable.js';
import { MOST_ROWS_ON_A_PAGE, refusePastLimit } from './contents.js';
import { needsOf } from './needs.js';
import { openWorkRows } from './openWork.js';

const testsOf = ({ visits }) => visits.flatMap(({ tests }) => tests);

// The code of each battery to order, by its position.
function codesToOrder({ asset, standing }, { toOrder = [] }) {
  const records = toOrder.length > 0 && {
    asset,
    testsOfAsset: testsOf(standing),
  };
  return Object.fromEntries(
    toOrder.map(({ position }) => [
      position,
      codeOfBattery(standing.batteries[position - 1]?.life ?? [], records),
    ]),
  );
}

function pagesOfVisits({ standing, issuer, ...records }, { from }, context) {
  const ofAsset = {
    ...records,
    // Each first page would hold its own copy of the logo.
    issuer: { ...issuer, logo: null },
    testsOfAsset: testsOf(standing),
  };
  return standing.visits
    .filter(({ endTime }) => endTime >= from)
    .flatMap(({ tests }) =>
      visitPages({ ...ofAsset, test: tests[0] }, context),
    );
}

// Walks the fleet once, in slices, and keeps what its report needs. It stops as soon as that is too long.
export async function surveyFleet(records, context) {
  const { fleet, issuer, period, now, contents } = records;
  const { signal, onProgress } = context;
  const span = spanOf(period, now);
  const months = monthsUpTo(span, TREND_MONTHS);
  const assetsMonths = [];
  const kept = {
    codes: new Map(),
    needs: [],
    workRows: [],
    assetRows: [],
    visitPages: [],
  };

  function describe(subject, review) {
    if (wasInFleet(review, span)) {
      kept.codes.set(subject.asset, codesToOrder(subject, review.summary));
      kept.needs.push(...needsOf(subject.asset, subject.standing.findings));
      if (contents !== 'summary') {
        kept.workRows.push(...openWorkRows(subject, context));
        kept.assetRows.push(assetRow(subject, context));
      }
    }
    if (contents === 'visits') {
      kept.visitPages.push(...pagesOfVisits(subject, span, context));
    }
    const rowCount = kept.workRows.length + kept.assetRows.length;
    refusePastLimit(
      kept.visitPages.length + rowCount / MOST_ROWS_ON_A_PAGE,
      'fleet_report_too_long',
    );
  }

  const reviews = await fleet.mapAssets(
    history => {
      const { asset, intervalDays } = history;
      const standingAt = standingsOver(history);
      const standing = standingAt(span);
      const review = reviewAsset(history, span, summaryOfStanding(standing));
      assetsMonths.push(monthsOfAsset(history, months, standingAt));
      describe(
        {
          asset,
          intervalDays,
          standing,
          issuer,
          group: fleet.groupOf(asset),
          namesGroup: !records.group,
          time: span.asOf,
        },
        review,
      );
      return review;
    },
    { signal, onProgress },
  );
  const looseTests = fleet.looseTests(Math.min(span.from, months[0].from));
  return {
    ...kept,
    overview: overviewOf(reviews, looseTests, span),
    trend: trendOf(assetsMonths, looseTests, months),
  };
}
