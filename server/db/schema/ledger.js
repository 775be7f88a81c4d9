import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { counter, moment } from './columns.js';
import { connections } from './organizations.js';

// Each side of a connection has a ledger, with an entry for every record that has been in its
// scope. An entry that changes moves to the end, and the other side pulls from its last place.
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    recordId: uuid().notNull(),
    connectionId: uuid()
      .notNull()
      .references(() => connections.id, { onDelete: 'cascade' }),
    kind: text().notNull(),
    // The side that owns the record.
    orgId: uuid().notNull(),
    place: counter().notNull(),
    // The record's version, and a test's asset if that is shared too. Null once it is withdrawn.
    version: counter(),
    assetId: uuid(),
    withdrawnAt: moment(),
  },
  table => [
    primaryKey({
      name: 'ledger_entries_record',
      columns: [table.recordId, table.connectionId, table.kind],
    }),
    index('ledger_entries_place').on(
      table.connectionId,
      table.orgId,
      table.place,
    ),
  ],
);
