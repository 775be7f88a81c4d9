import {
  DAY_MS,
  effectiveTime,
  oldestFirst,
  positionOf,
} from '../../rules/history.js';

// A string's average and lowest health after each day of testing: [{time, average, lowest}].
// A battery left out of a round keeps its last figure, so that one retest cannot swing the average.
export function stringTrend(tests) {
  const ordered = oldestFirst(tests);
  const times = ordered.map(effectiveTime);
  const healthByPosition = new Map();
  const rounds = [];
  let roundStart = times[0];
  ordered.forEach((test, index) => {
    healthByPosition.set(positionOf(test), test.sohPct);
    const nextTime = times[index + 1] ?? Infinity;
    if (nextTime - roundStart >= DAY_MS) {
      const figures = [...healthByPosition.values()];
      rounds.push({
        time: times[index],
        average: Math.round(
          figures.reduce((sum, pct) => sum + pct) / figures.length,
        ),
        lowest: Math.min(...figures),
      });
      roundStart = nextTime;
    }
  });
  return rounds;
}
