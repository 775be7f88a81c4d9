import { bodyOf, outcomeOf } from '../../test/apiClient.js';
import { holdLock } from '../../test/databaseLocks.js';
import { startRealServer } from '../../test/realServer.js';
import { buildTest } from '../../test/records.js';

let server;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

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
    '401 signed_out',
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
    const writing = outcomeOf(write(user));
    await lock.untilWaiting(2);
    await lock.release();

    expect(await Promise.all([changing, writing])).toEqual(['ok', refusal]);
  },
);
