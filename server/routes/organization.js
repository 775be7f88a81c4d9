import { Router } from 'express';
import { z } from 'zod';
import {
  readContactLine,
  readOrganizationName,
  readTestInterval,
} from '../../rules/accounts/fields.js';
import { readInviteCode } from '../../rules/accounts/joinCodes.js';
import { requireAdmin, requireSignIn } from '../middleware/guards.js';
import { byRule, jsonBody } from '../middleware/input.js';
import { joinByInvite } from '../services/invites.js';
import {
  createOrganization,
  updateOrganization,
} from '../services/organizations.js';
import {
  describeMember,
  describeOrganization,
} from '../services/organizationSummary.js';

const describeMembership = ({ organization, member }) => ({
  organization: describeOrganization(organization),
  member: describeMember(member),
});

export function organizationRoutes(context) {
  const router = Router();

  router.post(
    '/org',
    requireSignIn(context),
    jsonBody({ name: byRule(readOrganizationName) }),
    async ({ caller, body }, response) => {
      const created = await createOrganization(context, caller.user, body.name);
      response.json(describeMembership(created));
    },
  );

  router.post(
    '/org/join',
    requireSignIn(context),
    jsonBody({ code: byRule(readInviteCode) }),
    async ({ caller, body, ip }, response) => {
      const joined = await joinByInvite(context, caller.user, {
        ...body,
        network: ip,
      });
      response.json(describeMembership(joined));
    },
  );

  router.patch(
    '/org',
    requireAdmin(context),
    jsonBody({
      name: byRule(readOrganizationName).optional(),
      contactLine: byRule(readContactLine, z.string().nullable()).optional(),
      testIntervalDays: byRule(readTestInterval, z.number()).optional(),
    }),
    async ({ caller, body }, response) => {
      const updated = await updateOrganization(context, caller.member, body);
      response.json({ organization: describeOrganization(updated) });
    },
  );

  return router;
}
