import { DAY_MS, effectiveTime } from '../../rules/history.js';

// A string's average and lowest health after each day of testing: [{time, average, lowest}].
// A battery left out of a round keeps its last figure, so that one retest cannot swing the average.
export function stringTrend(lives) {
  const readings = lives
    .flatMap(({ position, tests }) =>
      tests.map(test => ({
        position,
        time: effectiveTime(test),
        pct: test.sohPct,
      })),
    )
    .sort((first, second) => first.time - second.time);
  const healthByPosition = new Map();
  const rounds = [];
  let roundStart = readings[0].time;
  readings.forEach(({ position, time, pct }, index) => {
    healthByPosition.set(position, pct);
    const nextTime = readings[index + 1]?.time ?? Infinity;
    if (nextTime - roundStart >= DAY_MS) {
      const figures = [...healthByPosition.values()];
      const total = figures.reduce((sum, figure) => sum + figure);
      rounds.push({
        time,
        average: Math.round(total / figures.length),
        lowest: Math.min(...figures),
      });
      roundStart = nextTime;
    }
  });
  return rounds;
}
