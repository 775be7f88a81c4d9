import { parseArgs } from 'node:util';
import { systemClock } from './clock.js';
import { closeDatabase, connectDatabase } from './db/connect.js';
import { analyzeDatabase, migrateDatabase } from './db/migrate.js';
import { createLog } from './log.js';
import { prepareRestoredDatabase } from './services/afterRestore.js';

async function run({ DATABASE_URL }) {
  const { values } = parseArgs({
    options: { 'keep-connections': { type: 'boolean' } },
  });
  if (!DATABASE_URL) {
    throw new Error('Set DATABASE_URL to the restored database’s address.');
  }
  const db = connectDatabase(DATABASE_URL, createLog('warn'));
  const { rows } = await db.$client.query(
    "select to_regclass('organizations') as found",
  );
  if (!rows[0].found) {
    throw new Error('This database is empty. Run pg_restore first.');
  }
  await migrateDatabase(db);
  const counts = await prepareRestoredDatabase(
    { db, clock: systemClock },
    { keepConnections: values['keep-connections'] },
  );
  await analyzeDatabase(db);
  await closeDatabase(db);
  console.log(`Organizations whose phones will upload again: ${counts.organizations}
Connections ended: ${counts.connections}
Invites cancelled: ${counts.invites}
Summaries by e-mail paused: ${counts.digests}
The servers can be started.`);
}

try {
  await run(process.env);
} catch (error) {
  // A refused connection has a code and no message.
  console.error(`Not done: ${error.message || error.code}`);
  process.exit(1);
}
