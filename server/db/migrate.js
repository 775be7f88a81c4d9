import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { liftDeadline } from './connect.js';

const migrationsFolder = fileURLToPath(new URL('migrations', import.meta.url));

async function withoutDeadline(db, work) {
  const client = await db.$client.connect();
  liftDeadline(client);
  try {
    await work(client);
  } finally {
    // Closing the connection frees its locks.
    client.release(true);
  }
}

// Servers that start together take turns, and all but the first find nothing to do.
export const migrateDatabase = db =>
  withoutDeadline(db, async client => {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder });
  });

// A restored database has no statistics, and plans its queries badly without them.
export const analyzeDatabase = db =>
  withoutDeadline(db, client => client.query('analyze'));
