import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { counter, moment } from './columns.js';
import { owningOrganization } from './organizations.js';

// What a bare tombstone keeps. The content columns are nullable, so that the purge can erase them.
const syncColumns = () => ({
  id: uuid().primaryKey(),
  orgId: owningOrganization(),
  version: counter().notNull(),
  updatedAt: moment().notNull(),
  deletedAt: moment(),
  // By the server's clock; null again once the content is erased.
  purgeAt: moment(),
});

const syncIndexes = (name, table) => [
  index(`${name}_version`).on(table.orgId, table.version),
  index(`${name}_purge`)
    .on(table.purgeAt)
    .where(sql`${table.purgeAt} is not null`),
];

export const assets = pgTable(
  'assets',
  {
    ...syncColumns(),
    name: text(),
    kind: text(),
    vin: text(),
    make: text(),
    model: text(),
    year: integer(),
    batteryCode: text(),
    batteryCount: integer(),
    notes: text(),
    customerEmail: text(),
  },
  table => syncIndexes('assets', table),
);

// Readings and verdicts have no columns: they follow from rawCode.
export const tests = pgTable(
  'tests',
  {
    ...syncColumns(),
    // The version at which the server first received it.
    firstVersion: counter().notNull(),
    authorId: uuid(),
    assetId: uuid(),
    mergedInto: uuid(),
    rawCode: text(),
    // Of the organization and the readings, to find the other scans of a live test.
    readingHash: counter(),
    createdAt: moment(),
    position: integer(),
    newBattery: boolean(),
    batteryCode: text(),
    notes: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
  },
  table => [
    ...syncIndexes('tests', table),
    index('tests_reading')
      .on(table.readingHash)
      .where(sql`${table.readingHash} is not null`),
    index('tests_asset')
      .on(table.assetId, table.firstVersion)
      .where(sql`${table.assetId} is not null`),
  ],
);
