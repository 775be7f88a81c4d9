import { effectiveTime, oldestFirst } from '../../../../rules/history.js';

// Rows for a list, newest first: {id, day} for each day's heading, then {id, test} for its tests.
export function timelineOf(tests) {
  const rows = [];
  let lastDay = null;
  for (const test of oldestFirst(tests).reverse()) {
    const time = effectiveTime(test);
    const day = new Date(time).toDateString();
    if (day !== lastDay) {
      rows.push({ id: day, day: time });
      lastDay = day;
    }
    rows.push({ id: test.id, test });
  }
  return rows;
}
