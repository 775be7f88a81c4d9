import { Router } from 'express';
import { z } from 'zod';
import { CONNECTION_CALLS } from '../../rules/accounts/connections.js';
import { readConnectionCode } from '../../rules/accounts/joinCodes.js';
import { readShare } from '../../rules/accounts/shares.js';
import { describeConnection } from '../../rules/accounts/views.js';
import { requireAdmin } from '../middleware/guards.js';
import { byRule, checkId, jsonBody } from '../middleware/input.js';
import {
  changeConnection,
  requestConnection,
} from '../services/connections.js';

const SHARE = byRule(readShare, z.unknown());
const SHARE_IF = { required: SHARE, optional: SHARE.optional() };

export function connectionRoutes(context) {
  const router = Router().param('id', checkId);
  const admin = requireAdmin(context);

  router.post(
    '/connections',
    admin,
    jsonBody({ code: byRule(readConnectionCode), share: SHARE_IF.optional }),
    async ({ caller, body, ip }, response) => {
      const sent = await requestConnection(context, caller.member, {
        ...body,
        network: ip,
      });
      response.json({ connection: describeConnection(sent) });
    },
  );

  for (const { method, path, plan, share } of CONNECTION_CALLS) {
    router[method](
      `/connections/:id${path}`,
      admin,
      share ? jsonBody({ share: SHARE_IF[share] }) : [],
      async ({ caller, params, body }, response) => {
        const changed = await changeConnection(context, caller.member, {
          id: params.id,
          plan,
          share: body?.share,
        });
        response.json({ connection: describeConnection(changed) });
      },
    );
  }

  return router;
}
