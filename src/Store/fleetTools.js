import { selectAssetCount } from './fleet.js';
import { selectGroups } from './groups.js';

const SMALLEST_FLEET = 3;

// Whether to offer groups, changes to many assets and the like. Someone with a car or two meets none of them.
export const selectNeedsFleetTools = state =>
  selectAssetCount(state) >= SMALLEST_FLEET || selectGroups(state).length > 0;
