import { Router } from 'express';
import { z } from 'zod';
import {
  readContactLine,
  readOrganizationName,
  readTestInterval,
} from '../../rules/accounts/fields.js';
import { readInviteCode } from '../../rules/accounts/joinCodes.js';
import { WAYS_TO_MOVE } from '../../rules/accounts/team.js';
import {
  describeMembership,
  describeOrganization,
} from '../../rules/accounts/views.js';
import {
  requireAdmin,
  requireMember,
  requireSignIn,
} from '../middleware/guards.js';
import { byRule, DISPLAY_NAME, jsonBody } from '../middleware/input.js';
import { joinByInvite } from '../services/joining.js';
import {
  countRecords,
  createOrganization,
  updateOrganization,
} from '../services/organizations.js';
import { leaveTeam } from '../services/team.js';

export function organizationRoutes(context) {
  const router = Router();

  router.post(
    '/org',
    requireSignIn(context),
    jsonBody({
      name: byRule(readOrganizationName),
      displayName: DISPLAY_NAME.optional(),
      madeAgain: z.boolean().optional(),
    }),
    async ({ caller, body }, response) => {
      const created = await createOrganization(context, caller.user, body);
      response.json(describeMembership(created));
    },
  );

  router.post(
    '/org/join',
    requireSignIn(context),
    jsonBody({
      code: byRule(readInviteCode),
      displayName: DISPLAY_NAME.optional(),
      move: z.enum(WAYS_TO_MOVE).optional(),
    }),
    async ({ caller, body, ip }, response) => {
      const joined = await joinByInvite(context, caller, {
        ...body,
        network: ip,
      });
      response.json(describeMembership(joined));
    },
  );

  router.post(
    '/org/leave',
    requireMember(context),
    async ({ caller }, response) => {
      await leaveTeam(context, caller);
      response.sendStatus(204);
    },
  );

  router.get(
    '/org/totals',
    requireMember(context),
    async ({ caller }, response) => {
      response.json(await countRecords(context, caller.member));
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
