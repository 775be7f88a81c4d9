import { isStandby } from '../assetKinds.js';
import { DAY_MS, effectiveTime, wasCharged } from './history.js';
import { listsBy } from '../support/listsBy.js';
import { median } from '../support/median.js';
import { ratingOf } from '../batteries/rating.js';
import { scaleVolts, settingInDoubt } from '../verdicts.js';

const WATCH_POINTS = 15;
const FALL_WITHIN_MS = 200 * DAY_MS;
const PEERS_WITHIN_MS = 30 * DAY_MS;
const FEWEST_FOR_MEDIAN = 3;
const FLOAT_ABOVE_V = 13;
const UNDER_PEERS_V = 0.3;
export const FLOAT_BAND_V = 0.5;

const medianOf = values =>
  values.length < FEWEST_FOR_MEDIAN ? null : median(values);

// In whole numbers, so that exactly 0.3 V apart is never "over 0.3 V".
const millivolts = volts => Math.round(volts * 1000);

function summarize(tests, assetKind) {
  const middle = medianOf(tests.map(({ ocv }) => millivolts(ocv)));
  const medianV = middle === null ? null : middle / 1000;
  return {
    medianV,
    medianPct: medianOf(tests.filter(wasCharged).map(test => test.sohPct)),
    onFloat:
      isStandby(assetKind) &&
      medianV > scaleVolts(FLOAT_ABOVE_V, tests[0].nominalV),
  };
}

const NO_PEERS = { medianV: null, medianPct: null, onFloat: false };

const byRating = batteries =>
  listsBy(
    batteries.filter(({ test }) => test && !settingInDoubt(test)),
    ({ test }) => ratingOf(test),
  ).values();

// Gives a function from one of these [{test, time}] to its peers' {medianV, medianPct, onFloat}.
export function comparePeers(batteries, assetKind) {
  if (batteries.length < FEWEST_FOR_MEDIAN) {
    return () => NO_PEERS;
  }
  const summaries = new Map();
  for (const alike of byRating(batteries)) {
    alike.sort((first, second) => first.time - second.time);
    let [from, to, summary] = [0, 0, null];
    // Batteries tested together have the same peers, which are summed up once.
    for (const battery of alike) {
      for (; battery.time - alike[from].time > PEERS_WITHIN_MS; from += 1) {
        summary = null;
      }
      for (; alike[to]?.time - battery.time <= PEERS_WITHIN_MS; to += 1) {
        summary = null;
      }
      summary ??= summarize(
        alike.slice(from, to).map(({ test }) => test),
        assetKind,
      );
      summaries.set(battery, summary);
    }
  }
  return battery => summaries.get(battery) ?? NO_PEERS;
}

const isFalling = ({ test, time, previous }) =>
  previous !== null &&
  previous.sohPct - test.sohPct >= WATCH_POINTS &&
  previous.ratedCca === test.ratedCca &&
  time - effectiveTime(previous) <= FALL_WITHIN_MS;

const isWeak = ({ test, peers }) =>
  peers.medianPct !== null && peers.medianPct - test.sohPct >= WATCH_POINTS;

export function standsApart({ test, peers }) {
  if (peers.medianV === null) {
    return false;
  }
  const under = millivolts(peers.medianV) - millivolts(test.ocv);
  const limit = volts => millivolts(scaleVolts(volts, test.nominalV));
  return peers.onFloat
    ? Math.abs(under) > limit(FLOAT_BAND_V)
    : under > limit(UNDER_PEERS_V);
}

// Why a good battery needs watching.
export const reasonsToWatch = battery =>
  [
    isFalling(battery) && 'falling',
    isWeak(battery) && 'weak',
    standsApart(battery) && 'voltage',
  ].filter(Boolean);
