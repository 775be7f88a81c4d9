import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { DEFAULT_TEST_INTERVAL_DAYS } from '../../../rules/accounts/fields.js';
import { ROLES } from '../../../rules/accounts/roles.js';
import { SCOPES } from '../../../rules/accounts/shares.js';
import { users } from './accounts.js';
import { counter, moment } from './columns.js';

export const memberRole = pgEnum('member_role', ROLES);
export const memberStatus = pgEnum('member_status', ['active', 'removed']);
export const connectionStatus = pgEnum('connection_status', [
  'pending',
  'accepted',
  'declined',
  'revoked',
]);
export const shareScope = pgEnum('share_scope', SCOPES);

export const organizations = pgTable('organizations', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  contactLine: text(),
  // Random, so that after a restore no version can stand for two pictures.
  logoVersion: uuid(),
  testIntervalDays: integer().notNull().default(DEFAULT_TEST_INTERVAL_DAYS),
  connectionCode: text().notNull().unique('organizations_connection_code'),
  // The last version given to one of its tests or assets.
  version: counter().notNull().default(0),
  // A restore from backup changes it, which tells phones that their cursors are void.
  epoch: uuid().notNull().defaultRandom(),
  // It differs from the epoch once there has been a restore.
  firstEpoch: uuid(),
  createdAt: moment().notNull(),
});

export const owningOrganization = () =>
  uuid()
    .notNull()
    .references(() => organizations.id, { onDelete: 'cascade' });

// Apart from its organization's row, which every sync reads.
export const logos = pgTable('logos', {
  orgId: owningOrganization().primaryKey(),
  mediaType: text().notNull(),
  base64: text('base64').notNull(),
});

export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: owningOrganization(),
    // Null once the account is deleted: the row stays as the author of its tests.
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    role: memberRole().notNull(),
    status: memberStatus().notNull().default('active'),
    displayName: text(),
    joinedAt: moment().notNull(),
    // When the role or status last changed.
    changedAt: moment(),
    // Their member id in the organization whose records they brought along.
    broughtFrom: uuid(),
  },
  table => [
    index('members_organization').on(table.orgId),
    uniqueIndex('members_user_organization').on(table.userId, table.orgId),
    uniqueIndex('members_one_active')
      .on(table.userId)
      .where(sql`${table.status} = 'active'`),
  ],
);

const actingMember = () =>
  uuid().references(() => members.id, { onDelete: 'cascade' });

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    code: text().notNull().unique(),
    orgId: owningOrganization(),
    createdBy: actingMember().notNull(),
    usedBy: actingMember(),
    expiresAt: moment().notNull(),
  },
  table => [index('invites_organization').on(table.orgId)],
);

export const connections = pgTable(
  'connections',
  {
    id: uuid().primaryKey().defaultRandom(),
    fromOrgId: owningOrganization(),
    toOrgId: owningOrganization(),
    status: connectionStatus().notNull().default('pending'),
    // Each side's version counter at the acceptance, where its sharing window opens.
    fromVersion: counter(),
    toVersion: counter(),
    // What each side shares. Null until it has chosen.
    fromScope: shareScope(),
    fromGroupIds: uuid().array(),
    toScope: shareScope(),
    toGroupIds: uuid().array(),
    acceptedAt: moment(),
    revokedAt: moment(),
    // When the sender of a declined request stopped being told of it.
    dismissedAt: moment(),
    updatedAt: moment().notNull(),
  },
  table => [
    index('connections_from').on(table.fromOrgId),
    index('connections_to').on(table.toOrgId),
    uniqueIndex('connections_one_open')
      .on(
        sql`least(${table.fromOrgId}, ${table.toOrgId})`,
        sql`greatest(${table.fromOrgId}, ${table.toOrgId})`,
      )
      .where(sql`${table.status} in ('pending', 'accepted')`),
    check('connections_not_self', sql`${table.fromOrgId} <> ${table.toOrgId}`),
  ],
);
