import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import dotenv from 'dotenv';
import pg from 'pg';

// DATABASE_URL from the environment or .env; by default on localhost as the current user.
export function localDatabaseUrl() {
  dotenv.config({ quiet: true });
  const user = encodeURIComponent(userInfo().username);
  return (
    process.env.DATABASE_URL || `postgres://${user}@localhost/voltmark_dev`
  );
}

export const databaseName = url =>
  decodeURIComponent(new URL(url).pathname.slice(1));

const withName = (url, name) =>
  Object.assign(new URL(url), { pathname: name }).href;

async function administer(url, statement) {
  const client = new pg.Client(withName(url, 'postgres'));
  await client.connect();
  try {
    await client.query(statement(pg.escapeIdentifier(databaseName(url))));
  } finally {
    await client.end();
  }
}

export const createDatabase = url =>
  administer(
    url,
    name => `create database ${name} template template0 encoding 'UTF8'`,
  );

export const dropDatabase = url =>
  administer(url, name => `drop database if exists ${name} with (force)`);

// Makes an empty database beside the local one, and returns its address.
export async function createScratchDatabase() {
  const name = `voltmark_test_${randomBytes(6).toString('hex')}`;
  const url = withName(localDatabaseUrl(), name);
  await createDatabase(url);
  return url;
}
