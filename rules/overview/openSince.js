import {
  LIST_OF_FINDING,
  batteryStatusOf,
  measured,
  systemFaultOf,
  systemOf,
} from '../standing/findings.js';
import { effectiveTime } from '../standing/history.js';

// The first of the items that end a list and all pass.
const firstOfLastRun = (items, passes) =>
  items[items.findLastIndex(item => !passes(item)) + 1];

function firstWithFault(type, system, visits) {
  const shows = test => systemFaultOf(system, test) === type;
  const measurements = visits
    .map(({ tests }) => tests.filter(test => measured(system, test)))
    .filter(tests => tests.length > 0);
  return firstOfLastRun(measurements, tests => tests.some(shows))?.find(shows);
}

// When a finding began: the time of the first test in its latest unbroken run.
export function openSince({ type, position, test }, { batteries, visits }) {
  const system = systemOf(type);
  const battery = batteries[position - 1];
  const first = system
    ? firstWithFault(type, system, visits)
    : battery?.test === test &&
      firstOfLastRun(
        battery.life,
        each =>
          LIST_OF_FINDING[batteryStatusOf(each)] === LIST_OF_FINDING[type],
      );
  return effectiveTime(first || test);
}
