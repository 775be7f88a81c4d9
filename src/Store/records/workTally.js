import {
  DAY_MS,
  latestTests,
  needsReplacing,
  needsRetest,
  stalestTimeOf,
} from '../../../rules/history.js';

// What Home's tiles need, with nothing sorted. `byWeek` has the assets' stalest times.
export const NO_TALLY = { assets: 0, replace: 0, retest: 0, byWeek: new Map() };

export const isOurs = asset => asset !== undefined && !asset.sharedBy;

const weekOf = time => Math.floor(time / (7 * DAY_MS));

export function editTally(tally) {
  const edited = { ...tally, byWeek: new Map(tally.byWeek) };

  function ownWeek(time) {
    const week = weekOf(time);
    let times = edited.byWeek.get(week);
    if (times === tally.byWeek.get(week)) {
      times = [...(times ?? [])];
      edited.byWeek.set(week, times);
    }
    return times;
  }

  const counter =
    (step, changeTimes) =>
    ({ asset, tests }) => {
      if (!isOurs(asset)) {
        return;
      }
      edited.assets += step;
      if (tests.length === 0) {
        return;
      }
      const latest = latestTests(asset, tests);
      const time = stalestTimeOf(latest);
      edited.replace += needsReplacing(latest) ? step : 0;
      edited.retest += needsRetest(latest) ? step : 0;
      if (time !== null) {
        changeTimes(ownWeek(time), time);
      }
    };

  return {
    add: counter(1, (times, time) => times.push(time)),
    remove: counter(-1, (times, time) => times.splice(times.indexOf(time), 1)),
    done: () => edited,
  };
}

// How many assets have had every battery tested at this time or later.
export function countTestedSince(tally, since) {
  const firstWeek = weekOf(since);
  let count = 0;
  tally.byWeek.forEach((times, week) => {
    if (week > firstWeek) {
      count += times.length;
    } else if (week === firstWeek) {
      count += times.filter(time => time >= since).length;
    }
  });
  return count;
}
