import { Router } from 'express';
import { z } from 'zod';
import {
  describeDigest,
  DIGEST_FREQUENCIES,
} from '../../rules/accounts/digests.js';
import { unsubscribePage } from '../mail/unsubscribePage.js';
import { requireMember } from '../middleware/guards.js';
import { jsonBody } from '../middleware/input.js';
import {
  findDigest,
  readUnsubscribeToken,
  subscribe,
  unsubscribe,
  UNSUBSCRIBE_PATH,
} from '../services/digests/subscriptions.js';

const phoneSetting = fallback => z.string().max(100).default(fallback);

export function digestRoutes(context) {
  const { db, settings } = context;
  const router = Router();
  const member = requireMember(context);

  router.get('/me/digest', member, async ({ caller }, response) => {
    const digest = await findDigest(db, caller.member.id);
    response.json({ digest: describeDigest(digest) });
  });

  router.post(
    '/me/digest',
    member,
    jsonBody({
      frequency: z.enum(DIGEST_FREQUENCIES),
      locale: phoneSetting('en'),
      timeZone: phoneSetting('UTC'),
    }),
    async ({ caller, body }, response) => {
      const digest = await subscribe(context, caller.member, body);
      response.json({ digest: describeDigest(digest) });
    },
  );

  router.delete('/me/digest', member, async ({ caller }, response) => {
    await unsubscribe(db, caller.member.id);
    response.sendStatus(204);
  });

  const page =
    (step, act) =>
    async ({ params, query }, response) => {
      const memberId = readUnsubscribeToken(settings, params.token);
      if (memberId) {
        await act?.(memberId);
        response.send(unsubscribePage(step, query.language));
      } else {
        response.status(404).send(unsubscribePage('unknown', query.language));
      }
    };
  // Mail scanners follow every link, so a GET only asks.
  router
    .route(`${UNSUBSCRIBE_PATH}/:token`)
    .get(page('ask'))
    .post(page('done', memberId => unsubscribe(db, memberId)));

  return router;
}
