import {
  apiClient,
  bodyOf,
  outcomeOf,
  outcomesOf,
  times,
} from '../../test/apiClient.js';
import { holdLock } from '../../test/databaseLocks.js';
import { startRealServer } from '../../test/loadedServer.js';
import { buildTest } from '../../test/records.js';
import { startServerProcess } from '../../test/serverProcess.js';

let server;
let secondProcess;
beforeAll(async () => {
  server = await startRealServer();
  secondProcess = await startServerProcess(server.environment);
});
afterAll(async () => {
  await secondProcess.stop();
  await server.stop();
});

const pathOf = ({ member }) => `/org/members/${member.id}`;

const pushStamped = user =>
  user.post('/sync', {
    memberId: user.member.id,
    tests: [buildTest({ lat: 1, lng: 2 })],
  });

test.each([
  [
    'is demoted',
    (admin, user) => admin.patch(pathOf(user), { role: 'technician' }),
    user => user.post('/org/invites'),
    '403 admin_only',
  ],
  [
    'is removed',
    (admin, user) => admin.delete(pathOf(user)),
    pushStamped,
    '401 member_removed',
  ],
  [
    'deletes their account',
    (_admin, user) => user.delete('/me'),
    pushStamped,
    '401 account_deleted',
  ],
])(
  'a write that waits for the lock while its caller %s is refused',
  async (_what, change, write, refusal) => {
    const admin = await server.createAdmin();
    const user = await server.addTechnician(admin);
    await bodyOf(admin.patch(pathOf(user), { role: 'admin' }));

    // The change stops here, holding the organization's lock.
    const lock = await holdLock(server, 'lock table members in share mode');
    const changing = outcomeOf(change(admin, user));
    await lock.untilWaiting(1);
    const writing = outcomeOf(
      write({ ...user, ...apiClient(secondProcess.url, user.token) }),
    );
    await lock.untilWaiting(2);
    await lock.release();

    expect(await Promise.all([changing, writing])).toEqual(['ok', refusal]);
  },
);

test('however many wait behind a slow account deletion, other organizations are served', async () => {
  const leaver = await server.createAdmin();
  const partners = await Promise.all(times(12, () => server.createAdmin()));
  for (const partner of partners) {
    await server.connect(leaver, partner);
  }
  await bodyOf(pushStamped(leaver));
  const lock = await holdLock(
    server,
    'select from tests where org_id = $1 for update',
    [leaver.organization.id],
  );
  const deleting = outcomeOf(leaver.delete('/me'));
  await lock.untilWaiting(1);
  const waiting = outcomesOf([
    ...times(20, () => pushStamped(leaver)),
    ...times(20, () => leaver.delete('/me')),
  ]);
  await leaver.get('/me');

  const served = await outcomesOf([
    ...partners.map(pushStamped),
    server.stranger.get('/health'),
  ]);
  await lock.release();

  expect(new Set(served)).toEqual(new Set(['ok']));
  expect(await deleting).toBe('ok');
  expect(await waiting).not.toContain('500 server_error');
});

test('one member’s slow pulls don’t use up the pool', async () => {
  const admin = await server.createAdmin();
  await bodyOf(pushStamped(admin));
  const lock = await holdLock(server, 'lock table tests');
  const pulling = outcomesOf(times(20, () => admin.get('/sync')));
  await lock.untilWaiting(1);

  const other = await server.createAdmin().finally(lock.release);

  expect(await outcomeOf(other.get('/sync'))).toBe('ok');
  expect(new Set(await pulling)).toEqual(new Set(['ok']));
});
