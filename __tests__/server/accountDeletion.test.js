import { bodyOf, outcomeOf, outcomesOf, times } from '../../test/apiClient.js';
import { startRealServer } from '../../test/loadedServer.js';
import { buildAsset, buildTest, edited } from '../../test/records.js';
import {
  addPasskey,
  signInWithPasskey,
  softwareAuthenticator,
} from '../../test/softwareAuthenticator.js';

const PLACE = { lat: 47.60621, lng: -122.33207 };
const RACES = 6;

let server;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

const push = (user, tests, assets = []) =>
  bodyOf(user.post('/sync', { memberId: user.member.id, assets, tests }));
const pull = (user, cursor = '') => bodyOf(user.get(`/sync?since=${cursor}`));

async function tablesHolding(text) {
  const tables = await server.query(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  const holding = [];
  for (const { tablename } of tables) {
    const rows = await server.query(
      `select 1 from "${tablename}" as t where strpos(t::text, $1) > 0`,
      [text],
    );
    if (rows.length > 0) {
      holding.push(tablename);
    }
  }
  return holding;
}

test('no table holds the address, name or id of a deleted account', async () => {
  const technician = await server.addTechnician(await server.createAdmin());
  const { email } = technician;
  const tablet = await server.signIn(email);
  const passkey = softwareAuthenticator({
    origin: server.environment.PUBLIC_URL,
  });
  await bodyOf(addPasskey(technician, passkey));
  await bodyOf(technician.post('/me/passkeys/options'));
  await bodyOf(technician.patch('/me', { displayName: 'Night shift' }));
  await bodyOf(server.stranger.post('/auth/code', { email }));
  const { account } = await bodyOf(technician.get('/me'));
  expect(await tablesHolding(email)).toEqual(['sign_in_codes', 'users']);

  await bodyOf(technician.delete('/me'));

  for (const trace of [email, 'Night shift', account.id]) {
    expect(await tablesHolding(trace)).toEqual([]);
  }
  expect(await outcomeOf(tablet.get('/me'))).toBe('401 account_deleted');
  expect(await outcomeOf(signInWithPasskey(server.stranger, passkey))).toBe(
    '400 passkey_unknown',
  );
  expect(await bodyOf((await server.signIn(email)).get('/me'))).toMatchObject({
    member: null,
  });
});

test('their tests stay, and other phones pull them again without coordinates', async () => {
  const admin = await server.createAdmin();
  const technician = await server.addTechnician(admin);
  const stamped = times(3, () => buildTest(PLACE));
  const adminsOwn = buildTest(PLACE);
  await push(technician, [...stamped, buildTest()]);
  await push(admin, [adminsOwn]);
  const { cursor } = await pull(admin);

  await bodyOf(technician.delete('/me'));

  const { tests } = await pull(admin, cursor);
  expect(tests.map(({ id }) => id).sort()).toEqual(
    stamped.map(({ id }) => id).sort(),
  );
  expect(
    tests.filter(({ lat, lng, rawCode }) => lat || lng || !rawCode),
  ).toEqual([]);

  // A phone that was offline still has the coordinates, and sends them back with its edit.
  await push(admin, [edited(stamped[0], { notes: 'Checked' })]);
  const located = (await pull(admin)).tests.filter(({ lat }) => lat);
  expect(located).toMatchObject([{ id: adminsOwn.id, ...PLACE }]);
});

test('an organization that removed them earlier loses their name and coordinates too', async () => {
  const admin = await server.createAdmin();
  const former = await server.addTechnician(admin);
  await bodyOf(former.patch('/me', { displayName: 'Weekend shift' }));
  await push(former, [buildTest({ lat: 12.34567, lng: 76.54321 })]);
  await bodyOf(admin.delete(`/org/members/${former.member.id}`));
  expect(await tablesHolding('12.34567')).toEqual(['tests']);

  await bodyOf((await server.signIn(former.email)).delete('/me'));

  expect(await tablesHolding('Weekend shift')).toEqual([]);
  expect(await tablesHolding('12.34567')).toEqual([]);
});

test('the only admin of a team must hand the role over first', async () => {
  const admin = await server.createAdmin();
  const { member } = await server.addTechnician(admin);
  await push(admin, [buildTest(PLACE)]);
  expect(await outcomeOf(admin.delete('/me'))).toBe('409 last_admin');
  expect((await pull(admin)).tests).toMatchObject([PLACE]);

  await bodyOf(admin.patch(`/org/members/${member.id}`, { role: 'admin' }));
  const { code } = await bodyOf(admin.post('/org/invites'));
  expect(await outcomeOf(admin.delete('/me'))).toBe('ok');
  expect(await tablesHolding(code)).toEqual([]);
});

test('the last member takes the organization and its connections with them', async () => {
  const [owner, partner] = await Promise.all([
    server.createAdmin(),
    server.createAdmin(),
  ]);
  const former = await server.addTechnician(owner);
  await bodyOf(owner.delete(`/org/members/${former.member.id}`));
  await server.connect(owner, partner);
  const now = server.clock.now().toISOString();
  await push(
    owner,
    [buildTest({ createdAt: now, updatedAt: now })],
    [buildAsset()],
  );
  const before = await pull(partner);
  expect(before.tests).toHaveLength(1);

  await bodyOf(owner.delete('/me'));

  expect(await tablesHolding(owner.organization.id)).toEqual([]);
  expect(await pull(partner, before.cursor)).toMatchObject({
    connections: [],
    tests: [],
  });
});

test('the organization is kept when the caller did not expect it to go', async () => {
  const owner = await server.createAdmin();
  expect(await outcomeOf(owner.delete('/me?keepOrganization=true'))).toBe(
    '409 last_member',
  );
  expect(await bodyOf(owner.get('/me'))).toMatchObject({
    organization: owner.organization,
  });
});

test('a join that races the last member’s deletion either blocks it or finds nothing', async () => {
  await Promise.all(
    times(RACES, async () => {
      const [owner, newcomer] = await Promise.all([
        server.createAdmin(),
        server.signIn(),
      ]);
      const { code } = await bodyOf(owner.post('/org/invites'));
      expect(
        await outcomesOf([
          newcomer.post('/org/join', { code }),
          owner.delete('/me'),
        ]),
      ).toEqual([
        expect.stringMatching(/^(404 invite_not_found|409 last_admin)$/),
        'ok',
      ]);
    }),
  );
});

test('connected organizations can be deleted at the same moment', async () => {
  const owners = await Promise.all(times(RACES, () => server.createAdmin()));
  await Promise.all(
    owners.map((owner, index) => server.connect(owner, owners.at(index - 1))),
  );
  expect(await outcomesOf(owners.map(owner => owner.delete('/me')))).toEqual(
    times(RACES, () => 'ok'),
  );
});
