import { Router } from 'express';
import { z } from 'zod';
import { readDisplayName } from '../../rules/accounts/fields.js';
import { requireMember, requireSignIn } from '../middleware/guards.js';
import { byRule, jsonBody } from '../middleware/input.js';
import { deleteAccount } from '../services/accountDeletion.js';
import {
  describeMember,
  describeOrganization,
  findOrganization,
} from '../services/organizationSummary.js';
import { setDisplayName } from '../services/team.js';

export function accountRoutes(context) {
  const router = Router();

  router.get('/me', requireSignIn(context), async ({ caller }, response) => {
    const { user, member } = caller;
    const organization =
      member && (await findOrganization(context.db, member.orgId));
    response.json({
      account: user,
      member: organization ? describeMember(member) : null,
      organization: organization ? describeOrganization(organization) : null,
    });
  });

  router.patch(
    '/me',
    requireMember(context),
    jsonBody({ displayName: byRule(readDisplayName, z.string().nullable()) }),
    async ({ caller, body }, response) => {
      const member = await setDisplayName(
        context,
        caller.member,
        body.displayName,
      );
      response.json({ member: describeMember(member) });
    },
  );

  router.delete(
    '/me',
    requireSignIn(context),
    async ({ caller, query }, response) => {
      const keepOrganization = query.keepOrganization === 'true';
      await deleteAccount(context, caller.user, { keepOrganization });
      response.sendStatus(204);
    },
  );

  return router;
}
