import { Router } from 'express';
import { readConnectionCode } from '../../rules/accounts/joinCodes.js';
import { requireAdmin } from '../middleware/guards.js';
import { byRule, checkId, jsonBody } from '../middleware/input.js';
import {
  requestConnection,
  setConnectionStatus,
} from '../services/connections.js';
import { describeConnection } from '../services/organizationSummary.js';

const STATUS_AFTER = {
  accept: 'accepted',
  decline: 'declined',
  revoke: 'revoked',
};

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

  for (const [action, status] of Object.entries(STATUS_AFTER)) {
    router.post(
      `/connections/:id/${action}`,
      admin,
      async ({ caller, params }, response) => {
        const changed = await setConnectionStatus(
          context,
          caller.member,
          params.id,
          status,
        );
        response.json({ connection: describeConnection(changed) });
      },
    );
  }

  return router;
}
