import { Router } from 'express';
import { CONNECTION_STEPS } from '../../rules/accounts/connections.js';
import { readConnectionCode } from '../../rules/accounts/joinCodes.js';
import { describeConnection } from '../../rules/accounts/views.js';
import { requireAdmin } from '../middleware/guards.js';
import { byRule, checkId, jsonBody } from '../middleware/input.js';
import { requestConnection, stepConnection } from '../services/connections.js';

export function connectionRoutes(context) {
  const router = Router().param('id', checkId);
  const admin = requireAdmin(context);

  router.post(
    '/connections',
    admin,
    jsonBody({ code: byRule(readConnectionCode) }),
    async ({ caller, body, ip }, response) => {
      const sent = await requestConnection(context, caller.member, {
        ...body,
        network: ip,
      });
      response.json({ connection: describeConnection(sent) });
    },
  );

  for (const step of CONNECTION_STEPS) {
    router.post(
      `/connections/:id/${step}`,
      admin,
      async ({ caller, params }, response) => {
        const changed = await stepConnection(
          context,
          caller.member,
          params.id,
          step,
        );
        response.json({ connection: describeConnection(changed) });
      },
    );
  }

  return router;
}
