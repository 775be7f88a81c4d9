import { positionText } from '../present/wording.js';
import { rangesText } from './runs.js';

// "Battery 2 (Starter)" or "Batteries 3, 7–9". Null for no battery, and for an asset's only one.
export function batteriesText(t, positions, asset) {
  const count = new Set(positions).size;
  if (count > 1) {
    return t('battery:positions', { count, positions: rangesText(positions) });
  }
  return count === 1
    ? positionText(t, { position: positions[0] }, asset)
    : null;
}
