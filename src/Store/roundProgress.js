// The first battery after `position` that is neither tested nor skipped, going round to the start.
function nextOpen(batteries, position) {
  const isOpen = ({ test, skipped }) => !test && !skipped;
  const next =
    batteries.find(each => each.position > position && isOpen(each)) ??
    batteries.find(isOpen);
  return next?.position ?? null;
}

// A round is the list of its steps: {scan: position, testId}, {skip: position} or {goTo: position}.
// A scan counts only while its test exists, so a failed save or a delete opens that battery again.
// `position` is the battery to test now, and null when none is left.
export function roundProgress(batteryCount, steps, testOf) {
  const batteries = Array.from({ length: batteryCount }, (_, index) => ({
    position: index + 1,
    test: null,
    skipped: false,
  }));
  const scans = [];
  let lastStep = {};
  for (const step of steps) {
    const battery = batteries[(step.scan ?? step.skip ?? step.goTo) - 1];
    const test = step.scan && testOf(step.testId);
    if (!battery || (step.scan && !test)) {
      continue;
    }
    lastStep = step;
    battery.skipped ||= Boolean(step.skip);
    if (test) {
      battery.test = test;
      scans.push({ position: step.scan, test });
    }
  }
  return {
    batteries,
    scans,
    testedCount: batteries.filter(({ test }) => test).length,
    position:
      lastStep.goTo ?? nextOpen(batteries, lastStep.scan ?? lastStep.skip ?? 0),
  };
}
