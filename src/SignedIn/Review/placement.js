import {
  firstDatedBy,
  rivalForLatest,
  timesAreApart,
} from '../../../rules/review/dating.js';
import {
  effectiveTime,
  inTimeOrder,
  positionOf,
} from '../../../rules/standing/history.js';
import { LIMITS } from '../../../rules/limits.js';
import { isSample } from '../../../rules/samples.js';
import {
  batteryDoubt,
  visitAround,
} from '../../../rules/review/whichBattery.js';

// As a position or an answer: a battery that the asset doesn't count yet.
export const ANOTHER = 'another';

const savedDatedBy = test =>
  test.datedBy ??
  (effectiveTime(test) === Date.parse(test.createdAt) ? 'phone' : 'tester');

// `datedBy` is null while the user has to choose.
function dating({ test, others, chosen, isOpen }) {
  const start = test.id ? savedDatedBy(test) : firstDatedBy(test, test.source);
  const source = test.source ?? (start === 'phone' ? 'live' : 'gallery');
  const rival = isOpen ? rivalForLatest(test, others, source) : null;
  return {
    rival,
    showsDates: Boolean(rival) || timesAreApart(test),
    datedBy: chosen ?? (rival ? null : start),
    isRedated: chosen !== null && chosen !== start,
  };
}

// This visit's latest test of each position, apart from the test itself.
function resultsInVisit(test, others, batteryCount) {
  const results = new Array(batteryCount).fill(null);
  for (const other of visitAround(test, others)) {
    if (other !== test && positionOf(other) <= batteryCount) {
      results[positionOf(other) - 1] = other;
    }
  }
  return results;
}

function pickedPosition(chosen, batteryCount) {
  if (batteryCount === 1) {
    return 1;
  }
  if (chosen === ANOTHER) {
    return batteryCount + 1;
  }
  return chosen <= batteryCount ? chosen : null;
}

// An answer holds only for the test that it was asked about.
function answerTo(doubt, given) {
  if (doubt && given?.about === doubt.other.id) {
    return given.value;
  }
  return doubt && !doubt.mustAsk ? 'same' : null;
}

const hasEarlierTests = (test, others) =>
  others.some(
    other =>
      positionOf(other) === test.position &&
      !isSample(other) &&
      inTimeOrder(other, test) < 0,
  );

// Where a test goes in its asset's history, given the form's `values`, and what is still to be asked.
// A saved test that stays where it is raises no questions.
export function placeTest({ test, values, asset, others, keepsAsset }) {
  const { batteryCount } = asset;
  const picked = pickedPosition(values.position, batteryCount);
  const isMoved = !keepsAsset || picked !== positionOf(test);
  const date = dating({
    test: { ...test, position: picked },
    others,
    chosen: values.datedBy,
    isOpen: isMoved && picked !== null,
  });
  const placed = { ...test, position: picked, datedBy: date.datedBy };
  const doubt =
    picked && date.datedBy && (isMoved || date.isRedated)
      ? batteryDoubt(placed, others, asset)
      : null;
  const answer = answerTo(doubt, values.answer);
  const position = answer === ANOTHER ? batteryCount + 1 : picked;
  const results = resultsInVisit(placed, others, batteryCount);
  const offersNewBattery =
    !doubt &&
    (hasEarlierTests(placed, others) || Boolean(keepsAsset && test.newBattery));
  return {
    ...date,
    doubt,
    answer,
    results,
    position,
    offersNewBattery,
    isMoved: isMoved || position !== picked,
    mayAddBattery: results.every(Boolean) && batteryCount < LIMITS.batteryCount,
    batteryCount: Math.max(batteryCount, position),
    newBattery: offersNewBattery ? values.newBattery : answer === 'new',
    needsBattery: picked === null || Boolean(doubt && !answer),
  };
}
