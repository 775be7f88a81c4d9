import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { DAY_MS } from '../../rules/standing/history.js';
import { keepHouse } from '../../server/services/housekeeping.js';
import { bodyOf, outcomeOf } from '../../test/apiClient.js';
import { createScratchDatabase, dropDatabase } from '../../test/database.js';
import { startRealServer } from '../../test/realServer.js';

const cleanUps = [];
afterAll(() => Promise.all(cleanUps.map(cleanUp => cleanUp())));

test('a phone that was away for a year is still told that its account is gone', async () => {
  const server = await startRealServer();
  cleanUps.push(server.stop);
  const [gone, idle] = [await server.signIn(), await server.signIn()];
  await bodyOf(gone.delete('/me'));
  server.clock.advance(365 * DAY_MS);
  await keepHouse(server.context);

  expect(await outcomeOf(gone.get('/me'))).toBe('401 account_deleted');
  expect(await outcomeOf(idle.get('/me'))).toBe('401 signed_out');
});

test('a token that 1.0.0 ended by a removal stays ended after the upgrade', async () => {
  const url = await createScratchDatabase();
  const client = new pg.Client(url);
  await client.connect();
  cleanUps.push(() => client.end().then(() => dropDatabase(url)));
  const migrate = async name =>
    client.query(await readFile(`server/db/migrations/${name}.sql`, 'utf8'));
  const rowsOf = async query => (await client.query(query)).rows;

  await migrate('0000_first_release');
  await client.query(`
    insert into users (email, created_at) values ('bay2@example.com', now());
    insert into sessions select 'old', id, now(), now() from users;
    insert into sessions select 'new', id, now(), null from users`);
  await migrate('0001_second_release');

  expect(await rowsOf('select token_hash from sessions')).toEqual([
    { token_hash: 'new' },
  ]);
  expect(await rowsOf('select * from ended_sessions')).toEqual([
    { token_hash: 'old', reason: 'member_removed' },
  ]);
});
