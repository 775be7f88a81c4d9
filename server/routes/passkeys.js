import { Router } from 'express';
import { z } from 'zod';
import { requireSignIn } from '../middleware/guards.js';
import { checkId, jsonBody } from '../middleware/input.js';
import {
  addPasskey,
  beginAddingPasskey,
  beginPasskeySignIn,
  listPasskeys,
  removePasskey,
  signInWithPasskey,
} from '../services/passkeys.js';
import {
  androidAssociation,
  appleAssociation,
} from '../services/relyingParty.js';

// Only what reaches the database is checked here. The WebAuthn library checks the rest.
const authenticatorAnswer = jsonBody({
  challengeId: z.guid(),
  response: z.looseObject({
    id: z.base64url(),
    response: z.looseObject({
      transports: z
        .array(z.string().regex(/^[\w-]{1,20}$/))
        .max(10)
        .nullish(),
    }),
  }),
});

export function passkeyRoutes(context) {
  const router = Router().param('id', checkId);
  const signedIn = requireSignIn(context);

  router.get(
    '/.well-known/apple-app-site-association',
    (_request, response) => {
      response.json(appleAssociation(context.settings));
    },
  );

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    response.json(androidAssociation(context.settings));
  });

  router.post('/auth/passkey/options', async (_request, response) => {
    response.json(await beginPasskeySignIn(context));
  });

  router.post(
    '/auth/passkey',
    authenticatorAnswer,
    async ({ body }, response) => {
      response.json({ token: await signInWithPasskey(context, body) });
    },
  );

  router.get('/me/passkeys', signedIn, async ({ caller }, response) => {
    response.json({ passkeys: await listPasskeys(context, caller.user) });
  });

  router.post(
    '/me/passkeys/options',
    signedIn,
    async ({ caller }, response) => {
      response.json(await beginAddingPasskey(context, caller.user));
    },
  );

  router.post(
    '/me/passkeys',
    signedIn,
    authenticatorAnswer,
    async ({ caller, body }, response) => {
      response.json({ passkey: await addPasskey(context, caller.user, body) });
    },
  );

  router.delete(
    '/me/passkeys/:id',
    signedIn,
    async ({ caller, params }, response) => {
      await removePasskey(context, caller.user, params.id);
      response.sendStatus(204);
    },
  );

  return router;
}
