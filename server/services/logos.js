import { randomUUID } from 'node:crypto';
import { eq, getTableColumns } from 'drizzle-orm';
import { logos, organizations } from '../db/schema/organizations.js';
import { asAdmin } from './organizationLock.js';

export async function findLogo({ db }, { orgId }) {
  const [logo] = await db
    .select({ ...getTableColumns(logos), version: organizations.logoVersion })
    .from(logos)
    .innerJoin(organizations, eq(organizations.id, logos.orgId))
    .where(eq(logos.orgId, orgId));
  return logo;
}

// `logo` is {mediaType, base64}, or null to remove it. Gives the organization.
export const replaceLogo = ({ db }, admin, logo) =>
  asAdmin(db, admin, async tx => {
    const { orgId } = admin;
    await tx.delete(logos).where(eq(logos.orgId, orgId));
    if (logo) {
      await tx.insert(logos).values({ orgId, ...logo });
    }
    const [organization] = await tx
      .update(organizations)
      .set({ logoVersion: logo && randomUUID() })
      .where(eq(organizations.id, orgId))
      .returning();
    return organization;
  });
