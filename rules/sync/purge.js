// The last two tell whether a connected organization had the test, and so needs its tombstone.
const KEPT = [
  'id',
  'orgId',
  'updatedAt',
  'stamps',
  'deletedAt',
  'mergedInto',
  'firstVersion',
  'createdAt',
];

// What is left of a deleted record once it can't be restored any more.
export const bareTombstone = record =>
  Object.fromEntries(KEPT.map(name => [name, record[name]]));
