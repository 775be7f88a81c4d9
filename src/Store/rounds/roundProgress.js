import { positionOf } from '../../../rules/standing/history.js';

// The first battery after `position` that is neither tested nor skipped, going round to the start.
function nextOpen(batteries, position) {
  const isOpen = ({ test, skipped }) => !test && !skipped;
  const next =
    batteries.find(each => each.position > position && isOpen(each)) ??
    batteries.find(isOpen);
  return next?.position ?? null;
}

export const positionsUpTo = batteryCount =>
  Array.from({ length: batteryCount }, (_, index) => index + 1);

// A round's steps are {testId, isOld?}, {skip: position} and {goTo: position}.
// A scan counts where its test is now, so a failed save, a delete or a move opens that battery again.
// An old one goes into its battery's history, and leaves that battery skipped at this visit.
// `position` is the battery to test next, and null when none is left.
export function roundProgress({ steps, positions }, batteryCount, testOf) {
  const batteries = positionsUpTo(batteryCount)
    .filter(position => !positions || positions.includes(position))
    .map(position => ({ position, test: null, skipped: false }));
  const batteryAt = new Map(batteries.map(each => [each.position, each]));
  const scans = [];
  let last = { position: 0 };
  for (const { testId, isOld, skip, goTo } of steps) {
    const test = testId && testOf(testId);
    const position = test ? positionOf(test) : (skip ?? goTo);
    const battery = batteryAt.get(position);
    if (!battery) {
      continue;
    }
    last = { position, goTo };
    battery.skipped ||= Boolean(skip || isOld);
    if (test) {
      battery.test = isOld ? battery.test : test;
      scans.push(test);
    }
  }
  return {
    batteries,
    scans,
    testedCount: batteries.filter(({ test }) => test).length,
    position: last.goTo ?? nextOpen(batteries, last.position),
  };
}
