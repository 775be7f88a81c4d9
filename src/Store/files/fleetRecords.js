import { weakMapMemoize } from '@reduxjs/toolkit';
import { selectWorkList } from '../fleet.js';
import { selectGroupById } from '../groups.js';
import { selectFleetState, selectLooseTests } from '../overview.js';
import { selectSummingProgress } from '../readiness.js';
import { selectIssuer } from './reportRecords.js';
import { mapAssets } from '../wholeFleet.js';

// A fleet is too large to hand over, so its reports get the means to walk it.
const fleetOf = weakMapMemoize((state, groupId) => ({
  mapAssets: (work, options) => mapAssets(state, work, { groupId, ...options }),
  looseTests: from => selectLooseTests(state, groupId, from),
  groupOf: asset => selectGroupById(state, asset.groupId),
}));

// A report on a group that was deleted must not turn into one on everything.
export function selectFleetRecords(state, { groupId, ...subject }) {
  const issuer = selectIssuer(state);
  const group = selectGroupById(state, groupId);
  if (!issuer || (groupId && !group)) {
    return null;
  }
  const fleet = fleetOf(selectFleetState(state), group?.id ?? null);
  return { ...subject, issuer, group, fleet };
}

export function selectWorkListRecords(state, filter) {
  const records = selectFleetRecords(state, filter);
  return (
    records && {
      ...records,
      isReady: selectSummingProgress(state) === null,
      assets: selectWorkList(state, { ...filter, groupId: records.group?.id }),
    }
  );
}
