import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { counter, moment } from './columns.js';
import { owningOrganization } from './organizations.js';

// A table has these, and a column for each field that rules/records declares.
// Those are all nullable, so that the purge can erase them.
const syncColumns = () => ({
  id: uuid().primaryKey(),
  orgId: owningOrganization(),
  version: counter().notNull(),
  updatedAt: moment().notNull(),
  // Null until the record is edited.
  stamps: jsonb(),
  // The last stamps that were too far ahead to be believed.
  claimed: text(),
  deletedAt: moment(),
  restoredAt: moment(),
  mergedInto: uuid(),
  // By the server's clock; null again once the content is erased.
  purgeAt: moment(),
});

const whereSet = (name, column, ...more) =>
  index(name)
    .on(column, ...more)
    .where(sql`${column} is not null`);

const syncIndexes = (name, table) => [
  index(`${name}_version`).on(table.orgId, table.version),
  whereSet(`${name}_purge`, table.purgeAt),
  index(`${name}_merged`)
    .on(table.id)
    .where(sql`${table.mergedInto} is not null`),
];

export const groups = pgTable(
  'groups',
  {
    ...syncColumns(),
    replaced: jsonb(),
    name: text(),
    email: text(),
    testIntervalDays: integer(),
  },
  table => syncIndexes('groups', table),
);

export const assets = pgTable(
  'assets',
  {
    ...syncColumns(),
    replaced: jsonb(),
    movedFrom: uuid(),
    name: text(),
    kind: text(),
    vin: text(),
    make: text(),
    model: text(),
    year: integer(),
    batteryCode: text(),
    batteryCount: integer(),
    batteryLabels: text().array(),
    plate: text(),
    serial: text(),
    groupId: uuid(),
    customerName: text(),
    customerPhone: text(),
    customerEmail: text(),
    notes: text(),
    testIntervalDays: integer(),
    declinedTestIds: uuid().array(),
    archivedAt: moment(),
    linkedAssetIds: uuid().array(),
  },
  table => [
    ...syncIndexes('assets', table),
    whereSet('assets_vin', table.vin),
    whereSet('assets_group', table.groupId),
  ],
);

// The tester's time in a code, to the minute. It finds a test's other scans, and new tests sit
// side by side in its index.
export const testerMinute = rawCode =>
  sql`(left(split_part(${rawCode}, '|t=', 2), 16) collate "C")`;

// Readings and verdicts have no columns: they follow from rawCode.
export const tests = pgTable(
  'tests',
  {
    ...syncColumns(),
    // The version at which the server first received it.
    firstVersion: counter().notNull(),
    authorId: uuid(),
    movedFrom: uuid(),
    rawCode: text(),
    createdAt: moment(),
    datedBy: text(),
    assetId: uuid(),
    position: integer(),
    newBattery: boolean(),
    batteryCode: text(),
    batterySerial: text(),
    fittedOn: date(),
    warrantyMonths: integer(),
    jobNumber: text(),
    notes: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
  },
  table => [
    ...syncIndexes('tests', table),
    index('tests_tester_minute').on(table.orgId, testerMinute(table.rawCode)),
    whereSet('tests_asset', table.assetId, table.firstVersion),
  ],
);
