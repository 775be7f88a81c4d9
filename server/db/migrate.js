import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { liftDeadline } from './connect.js';

const migrationsFolder = fileURLToPath(new URL('migrations', import.meta.url));

// Servers that start together take turns, and all but the first find nothing to do.
export async function migrateDatabase(db) {
  const client = await db.$client.connect();
  liftDeadline(client);
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
