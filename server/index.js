import { once } from 'node:events';
import { createApp } from './app.js';
import { systemClock } from './clock.js';
import { closeDatabase, connectDatabase } from './db/connect.js';
import { migrateDatabase } from './db/migrate.js';
import { createLog } from './log.js';
import { createMailer } from './mail/mailer.js';
import { startHousekeeping } from './services/housekeeping.js';
import { readSettings, SettingsError } from './settings.js';

const SHUTDOWN_GRACE_MS = 10_000;
const IDLE_SWEEP_MS = 50;

async function serve(settings) {
  const log = createLog(settings.logLevel);
  const db = connectDatabase(settings.databaseUrl, log);
  await migrateDatabase(db);

  const mailer = createMailer(settings);
  const context = { db, mailer, clock: systemClock, settings, log };
  const server = createApp(context).listen(settings.port, settings.host);
  await once(server, 'listening');
  const stopHousekeeping = startHousekeeping(context);
  const stopSignal = Promise.race([
    once(process, 'SIGTERM'),
    once(process, 'SIGINT'),
  ]);
  log.info({ port: server.address().port }, 'listening');

  await stopSignal;
  log.info('finishing open requests');
  setTimeout(() => {
    log.error('stopped before every request had finished');
    process.exit(1);
  }, SHUTDOWN_GRACE_MS).unref();
  // close() spares the connections that are busy now, and a proxy would keep them open.
  setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS).unref();
  await once(server.close(), 'close');
  await stopHousekeeping();
  await closeDatabase(db);
  log.info('stopped');
}

try {
  await serve(readSettings(process.env));
} catch (err) {
  if (err instanceof SettingsError) {
    console.error(err.message);
  } else {
    createLog('fatal').fatal(
      { err },
      'could not run: check DATABASE_URL, HOST and PORT',
    );
  }
  process.exit(1);
}
