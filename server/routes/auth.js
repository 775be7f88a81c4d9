import { Router } from 'express';
import { z } from 'zod';
import { readEmail, readSignInCode } from '../../rules/accounts/fields.js';
import { requireSignIn } from '../middleware/guards.js';
import { byRule, jsonBody } from '../middleware/input.js';
import { closeSession } from '../services/sessions.js';
import { sendSignInCode, signInWithCode } from '../services/signInCodes.js';

export function authRoutes(context) {
  const router = Router();

  router.post(
    '/auth/code',
    jsonBody({
      email: byRule(readEmail),
      language: z.string().nullish(),
      phoneKey: z.string().nullish(),
    }),
    async ({ body, ip }, response) => {
      const requestId = await sendSignInCode(context, { ...body, network: ip });
      response.json({ requestId });
    },
  );

  router.post(
    '/auth/verify',
    jsonBody({ requestId: z.guid(), code: byRule(readSignInCode) }),
    async ({ body, ip }, response) => {
      const token = await signInWithCode(context, { ...body, network: ip });
      response.json({ token });
    },
  );

  router.post(
    '/auth/signout',
    requireSignIn(context),
    async ({ caller }, response) => {
      await closeSession(context, caller);
      response.sendStatus(204);
    },
  );

  return router;
}
