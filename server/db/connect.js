import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { createTurns } from './turns.js';

// Under the phone's 10 s, so that it hears a 5xx instead of timing out.
const CONNECT_TIMEOUT_MS = 8000;
const WORK_TIMEOUT_MS = 30_000;

// Remembers what `make` gave for each pool or connection.
function onceFor(make) {
  const made = new WeakMap();
  return owner => {
    if (!made.has(owner)) {
      made.set(owner, make(owner));
    }
    return made.get(owner);
  };
}

const onClient = onceFor(client => drizzle({ client, casing: 'snake_case' }));

const deadlines = new WeakMap();

// A network that goes silent closes nothing, so both ends give up after `workTimeoutMs`:
// this one to free the pool, and PostgreSQL to free the organization's lock.
export function connectDatabase(
  databaseUrl,
  log,
  workTimeoutMs = WORK_TIMEOUT_MS,
) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Statements, because PgBouncer refuses these as start-up parameters. PostgreSQL's JIT would
    // spend over a second on compiling a ledger's update, which runs in milliseconds.
    onConnect: client =>
      client.query({
        text: `set idle_in_transaction_session_timeout = ${workTimeoutMs}; set jit = off`,
        query_timeout: CONNECT_TIMEOUT_MS,
      }),
    keepAlive: true,
  });
  // A lost connection emits an error, idle or in use, and an unheard one would end the process.
  const noteLoss = err => log.warn({ err }, 'lost a database connection');
  pool.on('error', noteLoss);
  pool.on('acquire', client => {
    client.on('error', noteLoss);
    const giveUp = () => {
      log.warn('gave up on a database connection that took too long');
      client.end();
    };
    deadlines.set(client, setTimeout(giveUp, workTimeoutMs));
  });
  pool.on('release', (_error, client) => {
    client.off('error', noteLoss);
    liftDeadline(client);
  });
  return onClient(pool);
}

export const liftDeadline = client => clearTimeout(deadlines.get(client));

// Use this instead of db.transaction(), which never returns its connection to the pool
// when BEGIN fails. A few database restarts would use the pool up.
export async function inTransaction(db, work, config) {
  const client = await db.$client.connect();
  const connection = onClient(client);
  try {
    return await connection.transaction(() => work(connection), config);
  } finally {
    client.release();
  }
}

const turnsOf = onceFor(createTurns);

// Runs `work` once no other work in this process holds one of these ids.
export const inTurn = (db, ids, work) => turnsOf(db)(ids, work);

// For a transaction that locks the rows with these ids. It queues for them in this process first,
// so that however many wait for one row, they hold one of the pool's connections.
export const inLockingTransaction = (db, ids, work) =>
  inTurn(db, ids, () => inTransaction(db, work));

// For the queries of every sync: building one costs Drizzle more than running it costs PostgreSQL.
// Gives a function of a database or transaction, and the values of the query's placeholders.
export function prepared(name, build) {
  const statementOn = onceFor(db => build(db).prepare(name));
  return (db, values) => statementOn(db).execute(values);
}

export const closeDatabase = db => db.$client.end();
