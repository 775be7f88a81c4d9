import pg from 'pg';
import { connectDatabase } from '../../server/db/connect.js';
import { migrateDatabase } from '../../server/db/migrate.js';
import { createDatabase, databaseName } from '../../test/database.js';
import { SetupProblem } from './setupProblem.js';

const CONNECT_TIMEOUT_MS = 5000;
const NO_SUCH_DATABASE = '3D000';
const SET_THE_ADDRESS =
  'DATABASE_URL in .env, like postgres://user:password@localhost/voltmark_dev';

function databaseProblem(error, url) {
  const { host, port } = new pg.Client(url);
  const postgres = `PostgreSQL at ${host}:${port}`;
  // The driver itself raises the SASL error when the server asks for a password and the address has none.
  return error instanceof pg.DatabaseError || error.message.startsWith('SASL')
    ? new SetupProblem(
        `${postgres} refused: ${error.code ? error.message : 'it wants a password'}.`,
        `Make a user who may create databases (createuser --createdb --pwprompt NAME), and set ${SET_THE_ADDRESS}`,
      )
    : new SetupProblem(
        `${postgres} doesn't answer.`,
        `Start it, or set ${SET_THE_ADDRESS}`,
      );
}

async function connectOrCreate(url) {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) {
      throw error;
    }
    await createDatabase(url);
  } finally {
    await client.end();
  }
}

export async function openDatabase(url, log) {
  if (
    !/^postgres(ql)?:/.test(url) ||
    !URL.canParse(url) ||
    !databaseName(url)
  ) {
    throw new SetupProblem(
      'DATABASE_URL is not the address of a PostgreSQL database.',
      `Set ${SET_THE_ADDRESS}`,
    );
  }
  await connectOrCreate(url).catch(error => {
    throw databaseProblem(error, url);
  });
  const db = connectDatabase(url, log);
  await migrateDatabase(db).catch(error => {
    throw new SetupProblem(
      `PostgreSQL could not migrate ${databaseName(url)}: ${(error.cause ?? error).message}.`,
      `Name a new database, or one that this user owns: set ${SET_THE_ADDRESS}`,
    );
  });
  return db;
}
