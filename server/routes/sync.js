import { constants } from 'node:zlib';
import compression from 'compression';
import express, { Router } from 'express';
import { LIMITS } from '../../rules/limits.js';
import { checkPushBody } from '../../rules/sync/push.js';
import { MINUTE } from '../clock.js';
import { requireMember } from '../middleware/guards.js';
import { pull } from '../services/sync/pull.js';
import { push } from '../services/sync/push.js';
import { spend } from '../services/throttle.js';

// Random ids fill most of a compressed page, so higher levels spend time and save little.
const QUICKEST = {
  level: 1,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  chunkSize: 128 * 1024,
};

export function syncRoutes(context) {
  const router = Router();
  const memberAtRate = (name, limit) => [
    ...requireMember(context),
    async ({ caller }, _response, next) => {
      await spend(context, { name, limit, seconds: MINUTE }, caller.member.id);
      next();
    },
    compression(QUICKEST),
  ];

  router.post(
    '/sync',
    memberAtRate('pushes', LIMITS.pushesPerMinute),
    express.json({ limit: LIMITS.pushBytes }),
    async ({ caller, body }, response) => {
      checkPushBody(body, caller.member, context.clock.now());
      const results = await push(context, caller.member, body);
      response.json({ serverTime: context.clock.now(), ...results });
    },
  );

  router.get(
    '/sync',
    memberAtRate('pulls', LIMITS.pullsPerMinute),
    async ({ caller, query }, response) => {
      const page = await pull(context, caller.member, {
        since: String(query.since ?? ''),
        limit: query.limit,
      });
      response.json({ serverTime: context.clock.now(), ...page });
    },
  );

  return router;
}
