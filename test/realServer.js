import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createApp } from '../server/app.js';
import { closeDatabase, connectDatabase } from '../server/db/connect.js';
import { migrateDatabase } from '../server/db/migrate.js';
import { createLog } from '../server/log.js';
import { createMailer } from '../server/mail/mailer.js';
import { readSettings } from '../server/settings.js';
import { accountHelpers } from './apiClient.js';
import { createScratchDatabase, dropDatabase } from './database.js';
import { startInbox } from './inbox.js';

function createMovableClock() {
  let aheadMs = 0;
  return {
    now: () => new Date(Date.now() + aheadMs),
    advance: ms => {
      aheadMs += ms;
    },
  };
}

// The real API on a new database, mailing to a local inbox. `overrides` are environment settings.
export async function startRealServer(overrides = {}) {
  const databaseUrl = await createScratchDatabase();
  const inbox = await startInbox();
  const environment = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Voltmark <codes@example.com>',
    PUBLIC_URL: 'https://api.example.com',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    HOST: '127.0.0.1',
    PORT: '0',
    ...overrides,
  };
  const settings = readSettings(environment);
  const logLines = [];
  const log = createLog(settings.logLevel, {
    write: line => logLines.push(line),
  });
  const db = connectDatabase(settings.databaseUrl, log);
  await migrateDatabase(db);

  const clock = createMovableClock();
  const context = { db, mailer: createMailer(settings), clock, settings, log };
  const app = createApp(context);
  const listener = app.listen(settings.port, settings.host);
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  return {
    url,
    app,
    context,
    db,
    clock,
    environment,
    inbox,
    logLines,
    query: async (text, values) => (await db.$client.query(text, values)).rows,
    ...accountHelpers(url, email => inbox.lastTo(email).code),
    async stop() {
      listener.close().closeAllConnections();
      await Promise.all([inbox.stop(), closeDatabase(db)]);
      await dropDatabase(databaseUrl);
    },
  };
}
