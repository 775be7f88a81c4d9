import { Router } from 'express';
import { z } from 'zod';
import { ROLES } from '../../rules/accounts/roles.js';
import { requireAdmin } from '../middleware/guards.js';
import { checkId, jsonBody } from '../middleware/input.js';
import {
  cancelInvite,
  createInvite,
  listInvites,
} from '../services/invites.js';
import { describeMember } from '../services/organizationSummary.js';
import { changeRole, listMembers, removeMember } from '../services/team.js';

export function teamRoutes(context) {
  const router = Router().param('id', checkId);
  const admin = requireAdmin(context);

  router.get('/org/members', admin, async ({ caller }, response) => {
    response.json({ members: await listMembers(context, caller.member) });
  });

  router.patch(
    '/org/members/:id',
    admin,
    jsonBody({ role: z.enum(ROLES) }),
    async ({ caller, params, body }, response) => {
      const member = await changeRole(
        context,
        caller.member,
        params.id,
        body.role,
      );
      response.json({ member: describeMember(member) });
    },
  );

  router.delete(
    '/org/members/:id',
    admin,
    async ({ caller, params }, response) => {
      await removeMember(context, caller.member, params.id);
      response.sendStatus(204);
    },
  );

  router.get('/org/invites', admin, async ({ caller }, response) => {
    response.json({ invites: await listInvites(context, caller.member) });
  });

  router.post('/org/invites', admin, async ({ caller }, response) => {
    response.json(await createInvite(context, caller.member));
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
