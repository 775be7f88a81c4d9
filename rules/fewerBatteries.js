import { LIST_OF_FINDING } from './findings.js';
import { standingOf } from './standing.js';

const keyOf = ({ type, position }) => `${type} ${position}`;

// What an asset would stop saying with fewer batteries, as [{finding, asset, standing}].
// A battery that is only due is no loss.
export function findingsHiddenBy(batteryCount, asset, tests) {
  const standing = standingOf({ asset, tests });
  const after = standingOf({ asset: { ...asset, batteryCount }, tests });
  const kept = new Set(after.findings.map(keyOf));
  return standing.findings
    .filter(({ type }) => LIST_OF_FINDING[type] !== 'due')
    .filter(finding => !kept.has(keyOf(finding)))
    .map(finding => ({ finding, asset, standing }));
}
