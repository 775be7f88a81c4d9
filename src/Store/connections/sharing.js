import { createSelector } from '@reduxjs/toolkit';
import { isAdmin } from '../../../rules/accounts/roles.js';
import { groupIdsOf } from '../../../rules/accounts/shares.js';
import { assetKeyFor } from '../../sync/cache/testLines.js';
import { selectAssets, selectSharedAssets } from '../assets.js';
import { selectOpenConnections } from './connections.js';
import { createListSelector } from '../listSelector.js';
import {
  homeOf,
  homeOfKey,
  isOurs,
  survivorOf,
} from '../records/assetIndex.js';
import { sortedByName } from '../records/byName.js';
import { gather } from '../records/table.js';
import { standsForTest } from '../records/testReader.js';
import { matchingAssetIds } from '../records/testSearch.js';
import { selectMember } from '../account/session.js';

const selectIndex = state => state.records.index;

// The groups that are shared, if this member is no admin: they may not rename or delete one, or
// move an existing asset into it.
export const selectClosedGroupIds = createSelector(
  [selectMember, selectOpenConnections],
  (member, connections) =>
    isAdmin(member)
      ? []
      : connections.flatMap(({ share }) => groupIdsOf(share)),
);

// The live groups that a share names, by name.
export const selectGroupsInShare = createListSelector(
  [state => selectIndex(state).groups, (state, share) => share],
  (groups, share) =>
    sortedByName([
      ...new Set(groupIdsOf(share).flatMap(id => survivorOf(groups, id) ?? [])),
    ]),
);

// Our assets that a share covers, archived ones too, by name. A `query` searches among them.
export const selectAssetsInShare = createListSelector(
  [
    state => selectAssets(state),
    (state, share) => share === 'all',
    (state, share) => selectGroupsInShare(state, share),
    (state, share, query) => (query?.trim() ? selectIndex(state) : null),
    (state, share, query) => query?.trim(),
  ],
  (assets, sharesAll, groups, index, query) => {
    const groupIds = new Set(groups.map(({ id }) => id));
    const matching = query && matchingAssetIds(index, query);
    return assets.filter(
      ({ id, groupId }) =>
        (sharesAll || groupIds.has(groupId)) && (!matching || matching.has(id)),
    );
  },
);

// A connection's assets by name, as {id, theirs, ours}. `ours` is the one that it has joined, if any.
export const selectTheirAssets = createSelector(
  [selectSharedAssets, state => selectIndex(state).assets, (state, id) => id],
  (shared, assets, connectionId) =>
    shared
      .filter(({ sharedBy }) => sharedBy === connectionId)
      .map(theirs => {
        const home = homeOf(assets, theirs.id, connectionId);
        return { id: theirs.id, theirs, ours: isOurs(home) ? home : undefined };
      }),
);

// How many tests a connection shares with us, and how many of those count for our own assets.
export function countTheirTests(state, connectionId) {
  const index = selectIndex(state);
  const prefix = assetKeyFor({ sharedBy: connectionId });
  const counts = { total: 0, ofOurs: 0 };
  for (const [key, lines] of gather(index.tests.byAsset, lists => [...lists])) {
    if (key.startsWith(prefix)) {
      const { length } = lines.filter(line => standsForTest(index, line));
      counts.total += length;
      counts.ofOurs += isOurs(homeOfKey(index.assets, key)) ? length : 0;
    }
  }
  return counts;
}
