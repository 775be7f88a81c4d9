export const LIMITS = {
  // Characters.
  notes: 500,
  assetName: 80,
  groupName: 60,
  plate: 20,
  serial: 60,
  customerName: 80,
  phone: 40,
  jobNumber: 40,
  batteryLabel: 30,
  make: 40,
  model: 40,
  contactLine: 120,
  displayName: 60,
  organizationName: 80,
  email: 254,

  batteryCount: 240,
  warrantyMonths: 240,
  // For one asset.
  declinedTests: 1000,
  // For how long a deleted record can be restored.
  restoreDays: 30,
  firstYear: 1900,
  lastYear: 2100,
  // Pending and accepted together. A pull's cursor holds a place for each.
  connections: 200,
  // Chosen for one connection.
  sharedGroups: 500,

  // Records, of all kinds together.
  pushBatch: 250,
  pullPage: 1000,
  pushBytes: 1024 * 1024,
  // For each member.
  pushesPerMinute: 1200,
  pullsPerMinute: 3000,
};
