import {
  batteryStatusOf,
  hasFailed,
  rankOfStatus,
} from '../standing/findings.js';
import { positionOf, visitsOf } from '../standing/history.js';
import { isSample } from '../samples.js';

const rankOf = test => rankOfStatus(batteryStatusOf(test));

const wouldHideFailure = (later, earlier) =>
  hasFailed(earlier) &&
  (rankOf(later) - rankOf(earlier) || later.sohPct - earlier.sohPct) > 0;

// The tests of the visit that this one joins, itself included, oldest first.
export function visitAround(test, others) {
  const real = isSample(test) ? [] : others.filter(other => !isSample(other));
  return visitsOf([...real, test]).find(({ tests }) => tests.includes(test))
    .tests;
}

// A second test of one position in a visit may be of the same battery, a new one or a neighbour.
// Gives null where there is no reason to doubt, else {other, isEarlier, mustAsk}: the test that it
// would share the position with, whether that came first, and whether Save must wait for an answer.
export function batteryDoubt(test, others, { kind, batteryCount }) {
  const visit = visitAround(test, others);
  const here = visit.filter(each => positionOf(each) === positionOf(test));
  const before = here[here.indexOf(test) - 1];
  const after = here[here.indexOf(test) + 1];
  if (before && wouldHideFailure(test, before)) {
    return { other: before, isEarlier: true, mustAsk: true };
  }
  if (after && !after.newBattery && wouldHideFailure(after, test)) {
    return { other: after, isEarlier: false, mustAsk: true };
  }
  // One battery is only the default: nobody has said which this is, and most trucks and boats have more.
  const other = before ?? after;
  const mayHaveMore =
    other &&
    batteryCount === 1 &&
    (kind !== 'car' || rankOf(other) !== rankOf(test));
  // At its first visit, a guess would settle the count and lose a battery.
  const mustAsk =
    kind !== 'car' &&
    others.every(each => isSample(each) || visit.includes(each));
  return mayHaveMore ? { other, isEarlier: other === before, mustAsk } : null;
}
