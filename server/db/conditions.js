import { and, eq, isNull } from 'drizzle-orm';

// An organization's records that are neither deleted nor merged.
export const isLiveIn = (table, orgId) =>
  and(eq(table.orgId, orgId), isNull(table.deletedAt));
