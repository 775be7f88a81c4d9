import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns.js';
import { members } from './organizations.js';

// A member's wish for the summary by e-mail.
export const digests = pgTable(
  'digests',
  {
    memberId: uuid()
      .primaryKey()
      .references(() => members.id, { onDelete: 'cascade' }),
    frequency: text().notNull(),
    locale: text().notNull(),
    timeZone: text().notNull(),
    // Null while a restore from backup has it paused.
    dueAt: moment(),
    // Until then a server is working on it, or it waits for another try.
    heldUntil: moment(),
  },
  table => [index('digests_due').on(table.dueAt)],
);
