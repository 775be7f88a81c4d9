import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { createApp } from '../../server/app.js';
import { systemClock } from '../../server/clock.js';
import { closeDatabase } from '../../server/db/connect.js';
import { createLog } from '../../server/log.js';
import { createMailer } from '../../server/mail/mailer.js';
import { readSettings } from '../../server/settings.js';
import { accountHelpers } from '../../test/apiClient.js';
import { startInbox } from '../../test/inbox.js';
import { seedOnce } from '../demo/seed.js';
import { openDatabase } from './database.js';
import { createPdfPrinter } from './pdfPrinter.js';
import { SetupProblem } from './setupProblem.js';
import { workbenchRoutes } from './workbenchRoutes.js';

async function listenOnLoopback(site, port) {
  try {
    const listener = site.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    return listener;
  } catch (error) {
    throw new SetupProblem(
      `Port ${port} ${error.code === 'EADDRINUSE' ? 'is in use' : 'cannot be used'}.`,
      'Choose another, like this: PORT=5174 npm run dev',
    );
  }
}

function createContext({ databaseUrl, db, log, inbox, url }) {
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Voltmark <codes@voltmark.test>',
    PUBLIC_URL: `${url}/api`,
    AUTH_SECRET: randomBytes(32).toString('hex'),
  });
  const mailer = createMailer(settings);
  return { db, mailer, clock: systemClock, settings, log };
}

// The real API, a local inbox and the app's pages, all behind one port.
export async function startPreview({ databaseUrl, port, servePages }) {
  const log = createLog('warn');
  const db = await openDatabase(databaseUrl, log);
  const inbox = await startInbox();
  const site = express();
  const listener = await listenOnLoopback(site, port);
  const url = `http://localhost:${listener.address().port}`;
  const accounts = accountHelpers(`${url}/api`, to => inbox.lastTo(to).code);
  const printer = createPdfPrinter();

  const context = createContext({ databaseUrl, db, log, inbox, url });
  site.use('/api', createApp(context));
  const ready = Promise.all([servePages(listener), seedOnce(db, accounts)]);
  // A page that is opened early waits for its demo data.
  site.use((_request, _response, next) => ready.then(() => next()));
  const [pages] = await ready;
  inbox.messages.length = 0;
  site.use(
    '/workbench',
    workbenchRoutes({ context, inbox, accounts, printer }),
  );
  site.use(pages.middleware);

  async function stop() {
    listener.close().closeAllConnections();
    await Promise.all([pages.stop(), printer.stop(), inbox.stop()]);
    await closeDatabase(db);
  }
  return { url, stop };
}
