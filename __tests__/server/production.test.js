import {
  accountHelpers,
  apiClient,
  bodyOf,
  newAddress,
  times,
} from '../../test/apiClient.js';
import { createScratchDatabase, dropDatabase } from '../../test/database.js';
import { holdTestWrites, until } from '../../test/databaseLocks.js';
import { startRealServer } from '../../test/loadedServer.js';
import { buildAsset, buildTest } from '../../test/records.js';
import { runServer, startServerProcess } from '../../test/serverProcess.js';
import { pullAll, push, pushTests } from '../../test/syncCalls.js';

let server;
const running = [];
beforeAll(async () => {
  server = await startRealServer();
});
afterEach(() => Promise.all(running.splice(0).map(({ stop }) => stop())));
afterAll(() => server.stop());

async function start(settings) {
  const serving = await startServerProcess({
    ...server.environment,
    ...settings,
  });
  running.push(serving);
  const readCode = email => server.inbox.lastTo(email).code;
  return { ...serving, ...accountHelpers(serving.url, readCode) };
}

test('a missing or wrong setting stops it with a line that names the setting', async () => {
  const { ended, output } = runServer({
    ...server.environment,
    SMTP_URL: '',
    AUTH_SECRET: 'too short',
  });

  expect(await ended).toBe(1);
  expect(output).toEqual([
    expect.stringMatching(/^SMTP_URL is not set/),
    expect.stringMatching(/^AUTH_SECRET is not valid/),
  ]);
});

test('three servers that start on an empty database all come up healthy', async () => {
  const DATABASE_URL = await createScratchDatabase();
  try {
    for (const { stranger } of await Promise.all(
      times(3, () => start({ DATABASE_URL })),
    )) {
      expect(await bodyOf(stranger.get('/health'))).toEqual({ status: 'ok' });
      await bodyOf(stranger.post('/auth/code', { email: newAddress() }));
    }
  } finally {
    await dropDatabase(DATABASE_URL);
  }
});

test('answers carry security headers, refusals too', async () => {
  for (const path of ['/health', '/sync', '/nowhere']) {
    const { headers } = await apiClient(server.url).get(path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining('default-src'),
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
    });
    expect(headers.has('x-powered-by')).toBe(false);
  }
});

test('the log is JSON lines with no secret, address or text of a user', async () => {
  const serving = await start({ LOG_LEVEL: 'debug' });
  const admin = await serving.createAdmin('Dockside Garage');
  const invite = await bodyOf(admin.post('/org/invites'));
  await push(admin, {
    assets: [buildAsset({ customerEmail: 'customer@example.com' })],
    tests: [buildTest({ notes: 'Private words', lat: 47.6062, lng: 8.5417 })],
  });
  await admin.get(`/nowhere/${admin.email}?token=${admin.token}`);
  await serving.stop();

  expect(serving.output.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ res: { statusCode: 200, route: '/sync' } }),
  );
  for (const secret of [
    ...['@', '127.0.0.1', 'Dockside', 'Private words', '47.6062'],
    new RegExp(`"${server.inbox.lastTo(admin.email).code}"`),
    admin.token,
    invite.code,
    server.environment.AUTH_SECRET,
  ]) {
    expect(serving.output.join()).not.toMatch(secret);
  }
});

test.each([
  ['ignores X-Forwarded-For by default', '', 1],
  ['takes only the address that the trusted proxy added', '1', 2],
])('throttling %s', async (_what, TRUST_PROXY, networks) => {
  const { url } = await start({ TRUST_PROXY });
  const body = JSON.stringify({ email: newAddress() });
  await server.query('delete from throttles');

  for (const chain of ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.2']) {
    await fetch(`${url}/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': chain },
      body,
    });
  }

  // One more count is for the e-mail address.
  expect(await server.query('select from throttles')).toHaveLength(
    networks + 1,
  );
});

test('on SIGTERM it takes no new call, finishes the open one and exits cleanly', async () => {
  const serving = await start();
  const direct = await server.createAdmin();
  const saved = buildTest();
  const lock = await holdTestWrites(server);
  const open = pushTests(
    { ...direct, ...apiClient(serving.url, direct.token) },
    saved,
  );
  await lock.untilWaiting(1);

  const ended = serving.stop('SIGTERM');
  await until(() => serving.output.join().includes('finishing open requests'));
  const late = await serving.stranger.get('/ping').catch(() => 'turned away');
  await lock.release();

  expect(late).toBe('turned away');
  expect(await open).toEqual(['applied']);
  expect(await ended).toBe(0);
  expect((await pullAll(direct)).tests).toMatchObject([saved]);
});
