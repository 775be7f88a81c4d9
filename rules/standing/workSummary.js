import { LIST_OF_FINDING, rankOfStatus } from './findings.js';
import { forecastBattery } from '../batteries/forecast.js';
import { DAY_MS, wasCharged } from './history.js';
import { ratingOf } from '../batteries/rating.js';
import { standingsOver } from './standingThen.js';

// The worst type first, and within a type the lowest health that is not provisional.
const rankOf = ({ type, test }) =>
  rankOfStatus(type) * 1000 + (wasCharged(test) ? test.sohPct : 0);

// The part of a standing that tiles and work lists need. It holds at any time and for any interval.
// `replace`, `retest` and `check` are the asset's ranks on the lists that it is on, and `declined` names
// the worst list that it would be on otherwise.
export function summaryOfLists({ findings, stalestTime, archived }) {
  if (archived) {
    return { archived };
  }
  const summary = { stalestTime };
  for (const finding of findings) {
    const list = LIST_OF_FINDING[finding.type];
    if (finding.type === 'untested') {
      summary.untested = true;
    } else if (finding.declined) {
      summary.declined ??= list;
    } else if (list !== 'due') {
      summary[list] = Math.min(summary[list] ?? Infinity, rankOf(finding));
    }
  }
  return summary;
}

// Those on the Replace list, and with a `limitTime` those whose trend leads there.
function batteriesToOrder({ batteries, findings }) {
  const wanted = [];
  batteries.forEach(({ position, test, life }) => {
    const limitTime = forecastBattery(life)?.limitTime;
    if (limitTime) {
      wanted[position] = { position, rating: ratingOf(test), limitTime };
    }
  });
  findings.forEach(({ position, test, list }) => {
    if (list === 'replace') {
      wanted[position] = { position, rating: ratingOf(test) };
    }
  });
  return wanted.filter(Boolean);
}

// The same, with the batteries `toOrder` for Overview.
export function summaryOfStanding(standing) {
  const summary = summaryOfLists(standing);
  const toOrder = batteriesToOrder(standing);
  if (toOrder.length > 0) {
    summary.toOrder = toOrder;
  }
  return summary;
}

const laterSaved = (stamp, { createdAt }) =>
  createdAt > stamp ? createdAt : stamp;

// What is stored of an asset, so that the whole fleet can be counted without reading its tests.
// One tested since `monthStart` also keeps its summary of then as `earlier`, for last month's Overview.
export function workSummaryOf(asset, tests, monthStart = Infinity) {
  const standingAt = standingsOver({ asset, tests, intervalDays: Infinity });
  const summaryAt = to => summaryOfStanding(standingAt({ to, asOf: 0 }));
  const summary = summaryAt(Infinity);
  summary.testCount = tests.length;
  summary.lastSaved = Date.parse(tests.reduce(laterSaved, '')) || 0;
  if (summary.lastSaved >= monthStart) {
    summary.earlier = Object.assign(summaryAt(monthStart), { to: monthStart });
  }
  return summary;
}

// What a stored summary knows of the asset just before this time, if anything.
export function storedSummaryAt(asset, summary, time) {
  if (summary?.earlier?.to === time) {
    return summary.earlier;
  }
  const wasArchivedSince =
    asset.archivedAt && Date.parse(asset.archivedAt) >= time;
  return summary?.lastSaved < time && !wasArchivedSince ? summary : undefined;
}

// When its stalest battery is due. Infinity if none has been tested, or the interval is Never.
export const dueTimeOf = ({ stalestTime }, intervalDays) =>
  intervalDays ? (stalestTime ?? Infinity) + intervalDays * DAY_MS : Infinity;

// The asset is on Due at any time after this.
export const onDueAfter = (summary, intervalDays) =>
  summary.untested && intervalDays
    ? -Infinity
    : dueTimeOf(summary, intervalDays);
