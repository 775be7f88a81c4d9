import { once } from 'node:events';
import { createApp } from '../../server/app.js';
import { closeDatabase, connectDatabase } from '../../server/db/connect.js';
import {
  accountHelpers,
  apiClient,
  newAddress,
  outcomeOf,
  times,
} from '../../test/apiClient.js';
import { holdTestWrites } from '../../test/databaseLocks.js';
import { startRealServer } from '../../test/realServer.js';
import { buildTest } from '../../test/records.js';
import { startDatabaseRelay, startRelay } from '../../test/relay.js';
import { startServerProcess } from '../../test/serverProcess.js';
import { idsOf, pullAll, pushTests } from '../../test/syncCalls.js';

// So that a connection lost for good would show.
const POOL_SIZE = 10;

let server;
const running = [];
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(async () => {
  await Promise.all(running.map(({ stop }) => stop('SIGKILL')));
  await server.stop();
});

async function startRelays() {
  const postgres = await startDatabaseRelay(server.environment.DATABASE_URL);
  const smtp = await startRelay({ host: '127.0.0.1', port: server.inbox.port });
  running.push(postgres, smtp);
  return { postgres, smtp, databaseUrl: postgres.url };
}

async function startBehindRelays() {
  const { postgres, smtp, databaseUrl } = await startRelays();
  const serving = await startServerProcess({
    ...server.environment,
    DATABASE_URL: databaseUrl,
    SMTP_URL: `smtp://${smtp.host}`,
  });
  running.push(serving);
  const { stranger, createAdmin, signIn } = accountHelpers(
    serving.url,
    email => server.inbox.lastTo(email).code,
  );
  const admin = await createAdmin();
  return { postgres, smtp, serving, stranger, signIn, admin };
}

const post = (user, ...tests) =>
  outcomeOf(user.post('/sync', { memberId: user.member.id, tests }));

const distinctOutcomes = async call => [
  ...new Set(await Promise.all(times(POOL_SIZE, () => outcomeOf(call())))),
];

test('while PostgreSQL is down the answer is a 500, never a 401, and the server recovers by itself', async () => {
  const { postgres, serving, stranger, admin } = await startBehindRelays();
  const saved = buildTest({ notes: 'Private words' });
  const lock = await holdTestWrites(server);
  const interrupted = post(admin, saved);
  await lock.untilWaiting(1);

  postgres.cut();
  await lock.release();

  expect(await interrupted).toBe('500 server_error');
  expect(await distinctOutcomes(() => admin.get('/sync'))).toEqual([
    '500 server_error',
  ]);
  expect((await stranger.get('/health')).status).toBe(503);
  expect((await stranger.get('/ping')).status).toBe(204);

  postgres.mend();

  expect((await stranger.get('/health')).status).toBe(200);
  expect(await pushTests(admin, saved)).toEqual(['applied']);
  expect(idsOf((await pullAll(admin)).tests)).toEqual([saved.id]);
  expect(serving.output.join()).not.toContain('Private words');
});

test('while SMTP is down or silent sign-in says so, sync goes on, and the tries don’t count', async () => {
  const { smtp, stranger, signIn, admin } = await startBehindRelays();
  const email = newAddress();

  smtp.cut();

  for (let tries = 0; tries < 6; tries += 1) {
    expect(await outcomeOf(stranger.post('/auth/code', { email }))).toBe(
      '503 mail_unavailable',
    );
  }
  expect(await pushTests(admin, buildTest())).toEqual(['applied']);

  smtp.silence();

  expect(await outcomeOf(stranger.post('/auth/code', { email }))).toBe(
    '503 mail_unavailable',
  );

  smtp.mend();

  expect((await signIn(email)).token).toEqual(expect.any(String));
});

test('when the network to PostgreSQL goes silent, no connection or lock is kept', async () => {
  const { postgres, databaseUrl } = await startRelays();
  const db = connectDatabase(databaseUrl, server.context.log, 3000);
  const listener = createApp({ ...server.context, db }).listen(0, '127.0.0.1');
  running.push(
    { stop: () => listener.close() },
    { stop: () => closeDatabase(db) },
  );
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;
  const admins = await Promise.all(
    times(POOL_SIZE, async () => {
      const { member, token } = await server.createAdmin();
      return { member, ...apiClient(url, token) };
    }),
  );
  const pushFromEach = () =>
    Promise.all(admins.map(admin => post(admin, buildTest())));
  const lock = await holdTestWrites(server);
  const stuck = pushFromEach();
  await lock.untilWaiting(POOL_SIZE);

  postgres.silence();
  await lock.release();

  expect(await stuck).toEqual(admins.map(() => '500 server_error'));

  postgres.mend();

  expect(await pushFromEach()).toEqual(admins.map(() => 'ok'));
});
