export const LIMITS = {
  // Characters.
  notes: 500,
  assetName: 80,
  make: 40,
  model: 40,
  contactLine: 120,
  displayName: 60,
  organizationName: 80,
  email: 254,

  batteryCount: 240,
  firstYear: 1900,
  lastYear: 2100,
  // Pending and accepted together. A pull's cursor holds a place for each.
  connections: 200,

  // Records, assets and tests together.
  pushBatch: 250,
  pullPage: 1000,
  // Holds a full batch with every field at its longest.
  pushBytes: 1024 * 1024,
  // For each member.
  pushesPerMinute: 1200,
  pullsPerMinute: 3000,
};
