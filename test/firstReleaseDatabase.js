import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { createScratchDatabase } from './database.js';

const MIGRATIONS = fileURLToPath(
  new URL('../server/db/migrations', import.meta.url),
);

async function runFirstMigration(client) {
  const migrationsFolder = await mkdtemp(join(tmpdir(), 'migrations-'));
  const journalPath = join(migrationsFolder, 'meta/_journal.json');
  await cp(MIGRATIONS, migrationsFolder, { recursive: true });
  const { entries } = JSON.parse(await readFile(journalPath));
  await writeFile(journalPath, JSON.stringify({ entries: [entries[0]] }));
  await migrate(drizzle({ client }), { migrationsFolder });
  await rm(migrationsFolder, { recursive: true });
}

// A database with release 1.0.0's schema and these rows, by table. Returns its address.
export async function createFirstReleaseDatabase(tables) {
  const url = await createScratchDatabase();
  const client = new pg.Client(url);
  await client.connect();
  await runFirstMigration(client);
  for (const [table, rows] of Object.entries(tables)) {
    await client.query(
      `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
      [JSON.stringify(rows)],
    );
  }
  await client.end();
  return url;
}
