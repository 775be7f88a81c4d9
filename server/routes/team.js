import { Router } from 'express';
import { z } from 'zod';
import { ROLES } from '../../rules/accounts/roles.js';
import {
  describeForAdmin,
  describeInvite,
  describeMember,
} from '../../rules/accounts/views.js';
import { requireAdmin } from '../middleware/guards.js';
import { checkId, DISPLAY_NAME, jsonBody } from '../middleware/input.js';
import {
  cancelInvite,
  createInvite,
  listInvites,
} from '../services/invites.js';
import {
  listMembers,
  removeTeammate,
  repeatChange,
  updateTeammate,
} from '../services/team.js';

export function teamRoutes(context) {
  const router = Router().param('id', checkId);
  const admin = requireAdmin(context);

  router.get('/org/members', admin, async ({ caller }, response) => {
    const team = await listMembers(context, caller.member);
    response.json({ members: team.map(describeForAdmin) });
  });

  router.patch(
    '/org/members/:id',
    admin,
    jsonBody({
      role: z.enum(ROLES).optional(),
      displayName: DISPLAY_NAME.optional(),
    }),
    async ({ caller, params, body }, response) => {
      const member = await updateTeammate(
        context,
        caller.member,
        params.id,
        body,
      );
      response.json({ member: describeMember(member) });
    },
  );

  router.delete(
    '/org/members/:id',
    admin,
    async ({ caller, params }, response) => {
      await removeTeammate(context, caller.member, params.id);
      response.sendStatus(204);
    },
  );

  router.post(
    '/org/members/:id/repeat',
    admin,
    jsonBody({
      role: z.enum(ROLES),
      status: z.enum(['active', 'removed']),
      accountDeleted: z.boolean(),
      changedAt: z.iso.datetime(),
    }),
    async ({ caller, params, body }, response) => {
      await repeatChange(context, caller.member, params.id, body);
      response.sendStatus(204);
    },
  );

  router.get('/org/invites', admin, async ({ caller }, response) => {
    const open = await listInvites(context, caller.member);
    response.json({ invites: open.map(describeInvite) });
  });

  router.post('/org/invites', admin, async ({ caller }, response) => {
    response.json(describeInvite(await createInvite(context, caller.member)));
  });

  router.delete(
    '/org/invites/:id',
    admin,
    async ({ caller, params }, response) => {
      await cancelInvite(context, caller.member, params.id);
      response.sendStatus(204);
    },
  );

  return router;
}
