// What a connection sees. The server has the same in SQL, which is tested against this.
import { coversGroup, shareOf, sideOf } from '../accounts/shares.js';

// Assets first, so that a test doesn't arrive before its asset.
export const SHARED_KINDS = ['assets', 'tests'];

// Each accepted connection opens a window on this organization's records.
export const windowsOn = (orgId, connections) =>
  connections
    .filter(({ status }) => status === 'accepted')
    .map(connection => {
      const side = sideOf(connection, orgId);
      return {
        connectionId: connection.id,
        share: shareOf(connection, side),
        acceptedAt: new Date(connection.acceptedAt).toISOString(),
        acceptedVersion: connection[`${side}Version`],
      };
    });

const live = records => records.filter(record => !record.deletedAt);

const idsOf = records => new Set(records.map(({ id }) => id));

// Both saved and first received after the acceptance. The tester's own clock plays no part.
const isSinceAcceptance = (test, window) =>
  test.firstVersion > window.acceptedVersion &&
  test.createdAt >= window.acceptedAt;

// Of all an organization's records, those that show through one window on it.
export function recordsInScope({ groups, assets, tests }, window) {
  const groupIds = idsOf(live(groups));
  const covered = live(assets).filter(({ groupId }) =>
    coversGroup(window.share, groupIds.has(groupId) ? groupId : null),
  );
  const coveredIds = idsOf(covered);
  const shared = live(tests)
    .filter(test => isSinceAcceptance(test, window))
    .map(test =>
      coveredIds.has(test.assetId) ? test : { ...test, assetId: null },
    )
    .filter(test => test.assetId || window.share === 'all');
  const testedIds = new Set(shared.map(test => test.assetId));
  return {
    assets: covered.filter(({ id }) => testedIds.has(id)),
    tests: shared,
  };
}
