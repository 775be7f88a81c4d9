const TOMBSTONE = ['id', 'deletedAt', 'updatedAt'];
const SHARED_TEST = [
  'id',
  'rawCode',
  'createdAt',
  'updatedAt',
  'assetId',
  'position',
  'newBattery',
  'batteryCode',
];
const SHARED_ASSET = [
  'id',
  'updatedAt',
  'name',
  'kind',
  'vin',
  'make',
  'model',
  'year',
  'batteryCode',
];
const OWN_TEST = [...SHARED_TEST, 'authorId', 'notes', 'lat', 'lng'];
const OWN_ASSET = [...SHARED_ASSET, 'batteryCount', 'notes', 'customerEmail'];

// A field that is not listed never leaves the server. Empty ones are left out.
const viewOf = (liveFields, deletedFields) => record => {
  const view = {};
  for (const field of record.deletedAt ? deletedFields : liveFields) {
    if ((record[field] ?? false) !== false) {
      view[field] = record[field];
    }
  }
  return view;
};

export const ownTest = viewOf(OWN_TEST, [...TOMBSTONE, 'mergedInto']);
export const ownAsset = viewOf(OWN_ASSET, TOMBSTONE);
const sharedTest = viewOf(SHARED_TEST, TOMBSTONE);
const sharedAsset = viewOf(SHARED_ASSET, TOMBSTONE);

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
export function sharedView({ assets, tests }, window) {
  const sharedBy = window.connectionId;
  const foreignIds = new Set(
    assets.filter(({ orgId }) => orgId !== window.orgId).map(({ id }) => id),
  );
  return {
    assets: assets
      .filter(asset => !foreignIds.has(asset.id))
      .map(asset => ({ ...sharedAsset(asset), sharedBy })),
    tests: tests
      .map(test =>
        foreignIds.has(test.assetId) ? { ...test, assetId: null } : test,
      )
      .map(test => ({ ...sharedTest(test), sharedBy })),
  };
}
