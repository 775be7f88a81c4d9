import { isDue, keyOfFinding } from '../standing/findings.js';
import { standingOf } from '../standing.js';

// What an asset would stop saying with fewer batteries, as [{finding, asset, standing}].
// A battery that is only due is no loss.
export function findingsHiddenBy(batteryCount, asset, tests) {
  const standing = standingOf({ asset, tests });
  const after = standingOf({ asset: { ...asset, batteryCount }, tests });
  const kept = new Set(after.findings.map(keyOfFinding));
  return standing.findings
    .filter(finding => !isDue(finding) && !kept.has(keyOfFinding(finding)))
    .map(finding => ({ finding, asset, standing }));
}
