import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { bodyOf, outcomeOf } from '../../test/apiClient.js';
import { startRealServer } from '../../test/loadedServer.js';
import { createProvider } from '../../test/sharingSetup.js';
import { pullAll } from '../../test/syncCalls.js';

let server;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

const run = (...options) =>
  promisify(execFile)(
    process.execPath,
    ['server/afterRestore.js', ...options],
    {
      env: { ...process.env, DATABASE_URL: server.environment.DATABASE_URL },
    },
  );

async function connectedAdmin() {
  const admin = await server.createAdmin();
  await server.connect(admin, await server.createAdmin());
  const { cursor } = await bodyOf(admin.get('/sync'));
  return { admin, pullOn: () => bodyOf(admin.get(`/sync?since=${cursor}`)) };
}

test('it starts a new epoch, and revives no connection, invite or sign-in code', async () => {
  const { admin, pullOn } = await connectedAdmin();
  const { email } = admin;
  const invite = await bodyOf(admin.post('/org/invites'));
  const { requestId } = await bodyOf(admin.post('/auth/code', { email }));
  const { code } = server.inbox.lastTo(email);

  expect((await run()).stdout).toContain('Connections ended: 1');

  expect(await pullOn()).toMatchObject({ reset: true, connections: [] });
  const newcomer = await server.signIn();
  expect(await outcomeOf(newcomer.post('/org/join', invite))).toBe(
    '404 invite_not_found',
  );
  expect(await outcomeOf(admin.post('/auth/verify', { requestId, code }))).toBe(
    '400 sign_in_code_expired',
  );
});

test('connections stay when asked to, and a mistyped option changes nothing', async () => {
  const { pullOn } = await connectedAdmin();

  await expect(run('--keep-connection')).rejects.toThrow('Unknown option');
  expect((await pullOn()).reset).toBeUndefined();

  await run('--keep-connections');
  expect(await pullOn()).toMatchObject({
    reset: true,
    connections: [{ status: 'accepted' }],
  });
});

test('a kept connection shares nothing until an admin chooses again, and then all since the acceptance', async () => {
  const { shop, fleet, valley, share } = await createProvider(server);
  await run('--keep-connections');

  expect(await pullAll(fleet)).toMatchObject({ assets: [], tests: [] });
  expect((await pullAll(shop)).connections).toMatchObject([{ share: null }]);
  await share({ groupIds: [valley.id] });
  expect(await pullAll(fleet)).toMatchObject({
    assets: [{ name: 'Truck' }],
    tests: [{}],
  });
});
