import { bodyOf, outcomeOf, outcomesOf, times } from '../../test/apiClient.js';
import { startRealServer } from '../../test/loadedServer.js';
import { buildTest } from '../../test/records.js';

const DAY = 86_400_000;
const RACES = 5;

let server;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

const invite = admin => bodyOf(admin.post('/org/invites'));
const join = (user, code) => user.post('/org/join', { code });
const setRole = (admin, { member }, role) =>
  admin.patch(`/org/members/${member.id}`, { role });
const remove = (admin, { member }) => admin.delete(`/org/members/${member.id}`);

async function twoAdmins() {
  const first = await server.createAdmin();
  const second = await server.addTechnician(first);
  await bodyOf(setRole(first, second, 'admin'));
  return [first, second];
}

describe('an organization', () => {
  test('makes its creator the admin', async () => {
    const user = await server.signIn();
    expect(await bodyOf(user.get('/me'))).toMatchObject({
      member: null,
      organization: null,
    });
    const created = await bodyOf(
      user.post('/org', { name: '  Dockside \n Garage\u0000 ' }),
    );
    expect(created).toEqual({
      member: { id: expect.any(String), role: 'admin', displayName: null },
      organization: {
        id: expect.any(String),
        name: 'Dockside Garage',
        contactLine: null,
        testIntervalDays: 90,
        logoVersion: null,
        connectionCode: expect.stringMatching(/^[^01ILOa-z]{10}$/),
      },
    });
    expect(await bodyOf(user.get('/me'))).toMatchObject(created);
  });

  test('is made once when the request is sent four times at once', async () => {
    const user = await server.signIn();
    expect(
      await outcomesOf(
        times(4, () => user.post('/org', { name: 'Only Once' })),
      ),
    ).toEqual([...times(3, () => '409 already_in_organization'), 'ok']);
    expect(
      await server.query(
        "select 1 from organizations where name = 'Only Once'",
      ),
    ).toHaveLength(1);
  });

  test('changes only the settings that are sent', async () => {
    const admin = await server.createAdmin();
    const change = async body =>
      (await bodyOf(admin.patch('/org', body))).organization;
    await change({ contactLine: 'Pier 4', connectionCode: 'AAAAAAAAAA' });
    await change({ testIntervalDays: 30 });
    expect(await change({})).toEqual({
      ...admin.organization,
      contactLine: 'Pier 4',
      testIntervalDays: 30,
    });
    expect(await change({ contactLine: ' ' })).toMatchObject({
      contactLine: null,
    });
  });

  test.each([
    [{ name: 'A' }, '400 organization_name_too_short'],
    [{ name: 7 }, '400 bad_request'],
    [{ contactLine: 'x'.repeat(121) }, '400 contact_line_too_long'],
    [{ testIntervalDays: 1.5 }, '400 test_interval_invalid'],
    [{ name: 'x'.repeat(40_000) }, '413 body_too_large'],
  ])('refuses bad setting %# with its cause', async (body, outcome) => {
    const admin = await server.createAdmin();
    expect(await outcomeOf(admin.patch('/org', body))).toBe(outcome);
  });
});

describe('an invite', () => {
  test('makes a technician, in any case and with spaces', async () => {
    const [admin, user] = await Promise.all([
      server.createAdmin(),
      server.signIn(),
    ]);
    const { code } = await invite(admin);
    expect(code).toMatch(/^[^01ILOa-z]{8}$/);
    await bodyOf(
      join(user, ` ${code.slice(0, 4)} - ${code.slice(4)}\n`.toLowerCase()),
    );
    await bodyOf(user.patch('/me', { displayName: ' Bay 2 ' }));

    expect((await bodyOf(admin.get('/org/members'))).members).toMatchObject([
      { email: admin.email, role: 'admin' },
      { email: user.email, role: 'technician', displayName: 'Bay 2' },
    ]);
    expect(await bodyOf(admin.get('/org/invites'))).toEqual({ invites: [] });
  });

  test('lasts seven days', async () => {
    const [admin, early, late] = await Promise.all([
      server.createAdmin(),
      server.signIn(),
      server.signIn(),
    ]);
    const [first, second] = [await invite(admin), await invite(admin)];
    server.clock.advance(7 * DAY - 60_000);
    expect(await outcomeOf(join(early, first.code))).toBe('ok');
    server.clock.advance(60_000);
    expect(await outcomeOf(join(late, second.code))).toBe(
      '404 invite_not_found',
    );
  });

  test('stops working when it is cancelled', async () => {
    const admin = await server.createAdmin();
    const made = await invite(admin);
    expect(await bodyOf(admin.get('/org/invites'))).toEqual({
      invites: [made],
    });
    await bodyOf(admin.delete(`/org/invites/${made.id}`));
    expect(await outcomeOf(join(await server.signIn(), made.code))).toBe(
      '404 invite_not_found',
    );
  });

  test('admits one of three people who race for it', async () => {
    const admin = await server.createAdmin();
    await Promise.all(
      times(RACES, async () => {
        const racers = await Promise.all(times(3, () => server.signIn()));
        const { code } = await invite(admin);
        expect(
          await outcomesOf(racers.map(racer => join(racer, code))),
        ).toEqual(['404 invite_not_found', '404 invite_not_found', 'ok']);
      }),
    );
    expect((await bodyOf(admin.get('/org/members'))).members).toHaveLength(
      RACES + 1,
    );
  });

  test('is not used up by someone who already has an organization', async () => {
    const [admin, other] = await Promise.all([
      server.createAdmin(),
      server.createAdmin(),
    ]);
    const { code } = await invite(admin);
    expect(await outcomeOf(join(other, code))).toBe(
      '409 already_in_organization',
    );
    expect(await outcomeOf(join(await server.signIn(), code))).toBe('ok');
  });

  test('can be guessed at ten times in 15 minutes', async () => {
    const [admin, user] = await Promise.all([
      server.createAdmin(),
      server.signIn(),
    ]);
    const { code } = await invite(admin);
    expect(await outcomesOf(times(12, () => join(user, 'AAAAAAAA')))).toEqual([
      ...times(10, () => '404 invite_not_found'),
      ...times(2, () => '429 too_many_guesses'),
    ]);
    expect(await outcomeOf(join(user, code))).toBe('429 too_many_guesses');
    server.clock.advance(15 * 60_000);
    expect(await outcomeOf(join(user, code))).toBe('ok');
  });

  test('is refused past 100 open ones', async () => {
    const admin = await server.createAdmin();
    expect(
      await outcomesOf(times(101, () => admin.post('/org/invites'))),
    ).toEqual(['409 too_many_invites', ...times(100, () => 'ok')]);
  });
});

describe('a removed member', () => {
  test('is told why on every phone, and their tests stay', async () => {
    const admin = await server.createAdmin();
    const phone = await server.addTechnician(admin);
    const tablet = await server.signIn(phone.email);
    const saved = buildTest();
    await bodyOf(
      phone.post('/sync', {
        memberId: phone.member.id,
        assets: [],
        tests: [saved],
      }),
    );

    await bodyOf(remove(admin, phone));

    expect(await outcomeOf(phone.get('/sync'))).toBe('401 member_removed');
    expect(await outcomeOf(tablet.get('/sync'))).toBe('401 member_removed');
    expect((await bodyOf(admin.get('/org/members'))).members).toHaveLength(1);
    expect((await bodyOf(admin.get('/sync'))).tests).toMatchObject([
      { id: saved.id, rawCode: saved.rawCode },
    ]);
  });

  test('can sign in again and start an organization', async () => {
    const admin = await server.createAdmin();
    const technician = await server.addTechnician(admin);
    await bodyOf(remove(admin, technician));
    const again = await server.signIn(technician.email);
    expect(await bodyOf(again.get('/me'))).toMatchObject({
      member: null,
      organization: null,
    });
    expect(await outcomeOf(again.post('/org', { name: 'New Start' }))).toBe(
      'ok',
    );
  });

  test('rejoins as a technician with the same member id, and the old token stays dead', async () => {
    const [admin, former] = await twoAdmins();
    await bodyOf(remove(admin, former));
    const rejoined = await server.addTechnician(admin, former.email);
    expect(rejoined.member).toMatchObject({
      id: former.member.id,
      role: 'technician',
    });
    expect(await outcomeOf(former.get('/me'))).toBe('401 member_removed');
  });

  test('cannot come back with any invite that they saw as an admin', async () => {
    const [admin, former] = await twoAdmins();
    const seen = [await invite(admin), await invite(former)];
    await bodyOf(remove(admin, former));
    const again = await server.signIn(former.email);
    expect(await outcomesOf(seen.map(({ code }) => join(again, code)))).toEqual(
      times(2, () => '404 invite_not_found'),
    );
  });
});

test('open invites end when an admin is demoted, but not when a technician is removed', async () => {
  const [admin, former] = await twoAdmins();
  await invite(admin);
  await bodyOf(setRole(admin, former, 'technician'));
  const later = await invite(admin);
  await bodyOf(remove(admin, former));
  expect(await bodyOf(admin.get('/org/invites'))).toEqual({ invites: [later] });
});

describe('an organization always keeps an admin', () => {
  test('the only one can neither step down nor leave', async () => {
    const admin = await server.createAdmin();
    const technician = await server.addTechnician(admin);
    expect(await outcomeOf(setRole(admin, admin, 'technician'))).toBe(
      '409 last_admin',
    );
    expect(await outcomeOf(remove(admin, admin))).toBe('409 last_admin');

    await bodyOf(setRole(admin, technician, 'admin'));
    expect(await outcomeOf(setRole(admin, admin, 'technician'))).toBe('ok');
    expect(await outcomeOf(admin.get('/org/members'))).toBe('403 admin_only');
  });

  test.each([
    ['demote each other', (self, other) => setRole(self, other, 'technician')],
    ['both step down', self => setRole(self, self, 'technician')],
    ['remove each other', remove],
    ['both delete their accounts', self => self.delete('/me')],
  ])('when two admins %s at once', async (_race, act) => {
    const pairs = await Promise.all(times(RACES, twoAdmins));
    await Promise.all(pairs.map(([first]) => server.addTechnician(first)));
    for (const [first, second] of pairs) {
      expect(
        await outcomesOf([act(first, second), act(second, first)]),
      ).toEqual([expect.stringMatching(/^4/), 'ok']);
      const admins = await server.query(
        "select 1 from members where org_id = $1 and role = 'admin' and status = 'active'",
        [first.organization.id],
      );
      expect(admins).toHaveLength(1);
    }
  });
});
