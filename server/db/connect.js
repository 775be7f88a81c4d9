import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

// Under the phone's 10 s, so that it hears a 5xx instead of timing out.
const CONNECT_TIMEOUT_MS = 8000;

const onClient = client => drizzle({ client, casing: 'snake_case' });

export function connectDatabase(databaseUrl, log) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection emits an error, idle or in use, and an unheard one would end the process.
  const noteLoss = err => log.warn({ err }, 'lost a database connection');
  pool.on('error', noteLoss);
  pool.on('acquire', client => client.on('error', noteLoss));
  pool.on('release', (_error, client) => client.off('error', noteLoss));
  return onClient(pool);
}

// Use this instead of db.transaction(), which never returns its connection to the pool
// when BEGIN fails. A few database restarts would use the pool up.
export async function inTransaction(db, work, config) {
  const client = await db.$client.connect();
  try {
    return await onClient(client).transaction(work, config);
  } finally {
    client.release();
  }
}

export const closeDatabase = db => db.$client.end();
