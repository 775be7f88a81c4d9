import { sharedView } from './views.js';

// An accepted connection opens a window on the organization at its other end.
export function windowsOf(connections) {
  return connections
    .filter(({ connection }) => connection.status === 'accepted')
    .map(({ connection, other }) => ({
      connectionId: connection.id,
      orgId: other.id,
      version: other.version,
      acceptedAt: new Date(connection.acceptedAt).toISOString(),
      acceptedVersion:
        connection.fromOrgId === other.id
          ? connection.fromVersion
          : connection.toVersion,
    }));
}

// Both saved and first received after the acceptance. The tester's own clock plays no part.
export function isInWindow(test, window) {
  return (
    test.orgId === window.orgId &&
    !test.mergedInto &&
    test.firstVersion > window.acceptedVersion &&
    (test.createdAt ?? '') >= window.acceptedAt
  );
}

// What the other organization receives. `assets` holds those that its tests name: one of a third
// organization is left out, and so is its id.
export function sharedRecords({ assets, tests }, window) {
  const sharedBy = window.connectionId;
  const foreignIds = new Set(
    assets.filter(({ orgId }) => orgId !== window.orgId).map(({ id }) => id),
  );
  return {
    assets: assets
      .filter(asset => !foreignIds.has(asset.id))
      .map(asset => ({ ...sharedView('assets', asset), sharedBy })),
    tests: tests
      .map(test =>
        foreignIds.has(test.assetId) ? { ...test, assetId: null } : test,
      )
      .map(test => ({ ...sharedView('tests', test), sharedBy })),
  };
}
