import {
  batteryStatusOf,
  measured,
  systemFaultOf,
  SYSTEMS,
} from '../standing/findings.js';
import {
  CLOCK_BEHIND_MS,
  DAY_MS,
  inTimeOrder,
  oldestFirst,
  positionOf,
} from '../standing/history.js';
import { isSample } from '../samples.js';

const codeAgeMs = ({ testedAt, createdAt }) =>
  Date.parse(createdAt) - Date.parse(testedAt);

// The clock that a new test starts on. `source` is 'live', 'gallery' or 'report'.
export function firstDatedBy(test, source) {
  const isRecentPicture =
    source === 'gallery' && codeAgeMs(test) <= CLOCK_BEHIND_MS;
  return source === 'report' || isRecentPicture ? 'tester' : 'phone';
}

export const timesAreApart = test =>
  !isSample(test) && Math.abs(codeAgeMs(test)) > DAY_MS;

const verdictsDiffer = (test, other) =>
  batteryStatusOf(test) !== batteryStatusOf(other) ||
  SYSTEMS.some(
    system =>
      measured(system, test) &&
      measured(system, other) &&
      systemFaultOf(system, test) !== systemFaultOf(system, other),
  );

// The position's latest test, if it says something else and only the choice of clock puts it before
// or after this one. Else null. `others` are the asset's other tests.
export function rivalForLatest(test, others, source) {
  if (isSample(test) || (source === 'live' && !timesAreApart(test))) {
    return null;
  }
  const latest = oldestFirst(
    others.filter(
      other => positionOf(other) === positionOf(test) && !isSample(other),
    ),
  ).at(-1);
  const isLaterBy = datedBy => inTimeOrder({ ...test, datedBy }, latest) > 0;
  return latest &&
    isLaterBy('phone') !== isLaterBy('tester') &&
    verdictsDiffer(test, latest)
    ? latest
    : null;
}
