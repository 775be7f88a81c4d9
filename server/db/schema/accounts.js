import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { counter, moment } from './columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: moment().notNull(),
});

const owningUser = () =>
  uuid().references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: owningUser().notNull(),
    lastUsedAt: moment().notNull(),
  },
  table => [index('sessions_user').on(table.userId)],
);

// Names nobody. It lets a phone be told that its member or account is gone, however late it asks.
export const endedSessions = pgTable('ended_sessions', {
  tokenHash: text().primaryKey(),
  reason: text().notNull(),
});

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey(),
    email: text().notNull(),
    codeHmac: text().notNull(),
    // Set when a phone that has signed in to this address before asked for it.
    phoneId: text(),
    tries: integer().notNull().default(0),
    expiresAt: moment().notNull(),
  },
  table => [index('sign_in_codes_email').on(table.email)],
);

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owningUser().notNull(),
    credentialId: text().notNull().unique('passkeys_credential'),
    publicKey: text().notNull(),
    signCount: counter().notNull(),
    transports: text().array().notNull(),
    // Names the password manager or security key model that holds it.
    aaguid: uuid().notNull(),
    createdAt: moment().notNull(),
    lastUsedAt: moment(),
  },
  table => [index('passkeys_user').on(table.userId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  id: uuid().primaryKey().defaultRandom(),
  challenge: text().notNull(),
  // Set when adding a passkey, and null when signing in with one.
  userId: owningUser(),
  expiresAt: moment().notNull(),
});

export const throttles = pgTable('throttles', {
  // An HMAC, so that this table holds no e-mail or network address.
  key: text().primaryKey(),
  spent: integer().notNull(),
  expiresAt: moment().notNull(),
});
