import express, { Router } from 'express';
import { throttles } from '../../server/db/schema/accounts.js';
import { digests } from '../../server/db/schema/digests.js';
import { sendDigests } from '../../server/services/digests/sending.js';
import { MissingChromium } from '../../test/chromium.js';
import { TEST_LOGINS } from '../testLogins.js';

const LOOPBACK_NAMES = ['localhost', '127.0.0.1'];
const MESSAGES_LISTED = 3;

// Another site could point its own name at this computer, and then read the inbox.
function refuseOtherSites({ hostname }, response, next) {
  return LOOPBACK_NAMES.includes(hostname) ? next() : response.sendStatus(403);
}

export function workbenchRoutes({ context, inbox, accounts, printer }) {
  const { db, clock } = context;
  const router = Router().use(refuseOtherSites);

  // The server exempts nobody from its limits, so a throttled login clears the counts in this database.
  const signIn = email =>
    accounts.signIn(email).catch(async () => {
      await db.delete(throttles);
      return accounts.signIn(email);
    });

  for (const [login, { email }] of Object.entries(TEST_LOGINS)) {
    // Two at once would read each other's code.
    let turn = Promise.resolve();
    router.post(`/logins/${login}`, (_request, response) => {
      turn = turn
        .then(() => signIn(email))
        .then(
          ({ token }) => response.json({ token }),
          error => response.status(502).type('text').send(error.message),
        );
    });
  }

  router.get('/inbox', ({ query }, response) => {
    const messages = inbox.messages
      .map(({ to, code }, number) => ({ number, to, code }))
      .filter(({ to }) => !query.to || to === query.to);
    response.json(messages.slice(-MESSAGES_LISTED).reverse());
  });

  // As on a Monday morning, or the first of a month.
  router.post('/digests', async (_request, response) => {
    const before = inbox.messages.length;
    await db.update(digests).set({ dueAt: clock.now(), heldUntil: null });
    await sendDigests(context);
    response.json({ sent: inbox.messages.length - before });
  });

  router.get('/inbox/:number', ({ params }, response) => {
    const html = inbox.messages[params.number]?.html;
    return html ? response.send(html) : response.sendStatus(404);
  });

  router.post(
    '/pdf',
    express.json({ limit: '20mb' }),
    async ({ body }, response) => {
      try {
        response.type('pdf').send(await printer.print(body));
      } catch (error) {
        console.error(`No PDF was made. ${error.message}`);
        const status = error instanceof MissingChromium ? 501 : 500;
        response.status(status).type('text').send(error.message);
      }
    },
  );

  return router;
}
