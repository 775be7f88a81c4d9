import { eq } from 'drizzle-orm';
import {
  CONNECTION_CODE_LENGTH,
  JOIN_CODE_ALPHABET,
} from '../../rules/accounts/joinCodes.js';
import { members, organizations } from '../db/schema/organizations.js';
import { asNewcomer } from './membership.js';
import { asAdmin } from './organizationLock.js';
import { randomCode } from './secrets.js';

export const createOrganization = ({ db, clock }, user, name) =>
  asNewcomer(db, user, async tx => {
    const [organization] = await tx
      .insert(organizations)
      .values({
        name,
        connectionCode: randomCode(JOIN_CODE_ALPHABET, CONNECTION_CODE_LENGTH),
        createdAt: clock.now(),
      })
      .returning();
    const [member] = await tx
      .insert(members)
      .values({
        orgId: organization.id,
        userId: user.id,
        role: 'admin',
        joinedAt: clock.now(),
      })
      .returning();
    return { organization, member };
  });

export const updateOrganization = ({ db }, admin, changes) =>
  asAdmin(db, admin, async (tx, { organization }) => {
    const [updated] = await tx
      .update(organizations)
      // Drizzle refuses an update that sets nothing.
      .set({ name: organization.name, ...changes })
      .where(eq(organizations.id, organization.id))
      .returning();
    return updated;
  });
