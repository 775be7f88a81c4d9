import { setTimeout as sleep } from 'node:timers/promises';
import { bodyOf, outcomeOf } from '../../test/apiClient.js';
import { describeBothServers } from '../../test/bothServers.js';
import { buildAsset, buildTest } from '../../test/records.js';
import { pullPage } from '../../test/syncCalls.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const inviteFrom = async admin =>
  (await bodyOf(admin.post('/org/invites'))).code;
const pathOf = ({ member }) => `/org/members/${member.id}`;

describeBothServers(server => {
  test('anyone but the last admin can leave, and keeps the sign-in that they left with', async () => {
    const admin = await server.createAdmin();
    const technician = await server.addTechnician(admin);
    const tablet = await server.signIn(technician.email);

    expect(await outcomeOf(admin.post('/org/leave'))).toBe('409 last_admin');
    expect(await outcomeOf(technician.post('/org/leave'))).toBe('ok');
    expect(await outcomeOf(technician.get('/sync'))).toBe(
      '403 no_organization',
    );
    expect(await outcomeOf(tablet.get('/sync'))).toBe('401 member_left');
  });

  test('a Join can be repeated by the one who made it, and by nobody else', async () => {
    const admin = await server.createAdmin();
    const code = await inviteFrom(admin);
    const [joiner, other] = [await server.signIn(), await server.signIn()];
    const joined = await bodyOf(joiner.post('/org/join', { code }));

    expect(await bodyOf(joiner.post('/org/join', { code }))).toEqual(joined);
    expect(await outcomeOf(other.post('/org/join', { code }))).toBe(
      '404 invite_not_found',
    );
    await bodyOf(joiner.post('/org/leave'));
    expect(await outcomeOf(joiner.post('/org/join', { code }))).toBe(
      '404 invite_not_found',
    );
  });

  test('a move that would do other than what the user was told changes nothing', async () => {
    const team = await server.createAdmin('Harbour Marine');
    const code = await inviteFrom(team);
    const mover = await server.createAdmin();
    const join = move => outcomeOf(mover.post('/org/join', { code, move }));

    expect(await join()).toBe('409 already_in_organization');
    expect(await join('leave')).toBe('409 last_member');
    const colleague = await server.addTechnician(mover);
    expect(await join('erase')).toBe('409 not_last_member');
    expect(await join('bring')).toBe('409 not_last_member');
    expect(await join('leave')).toBe('409 last_admin');
    expect(
      await outcomeOf(team.post('/org/join', { code, move: 'erase' })),
    ).toBe('409 already_in_organization');

    await bodyOf(mover.patch(pathOf(colleague), { role: 'admin' }));
    expect(await join('leave')).toBe('ok');
    expect((await pullPage(mover)).organization.name).toBe('Harbour Marine');
    expect((await pullPage(colleague)).organization.name).toBe(
      'Dockside Garage',
    );
  });

  test('someone alone may erase their records when they join a team', async () => {
    const team = await server.createAdmin('Harbour Marine');
    const mover = await server.createAdmin();
    await uploadRecords(mover, {
      assets: [buildAsset()],
      tests: [buildTest()],
    });
    expect(await bodyOf(mover.get('/org/totals'))).toEqual({
      assets: 1,
      tests: 1,
    });

    await bodyOf(
      mover.post('/org/join', { code: await inviteFrom(team), move: 'erase' }),
    );
    expect(await pullPage(mover)).toMatchObject({
      member: { role: 'technician' },
      assets: [],
      tests: [],
    });
    expect(
      await bodyOf(mover.get(`/organizations/${mover.organization.id}`)),
    ).toEqual({ exists: false });
  });

  test('repeated team changes end with the latest, whichever admin’s phone sends first', async () => {
    const admin = await server.createAdmin();
    const technician = await server.addTechnician(admin);
    await uploadRecords(technician, { tests: [buildTest({ lat: 1, lng: 2 })] });
    const current = async () => (await pullPage(admin)).members[1];
    const joined = await current();
    await sleep(10);
    const repeat = (laterMs, changes) =>
      bodyOf(
        admin.post(`${pathOf(technician)}/repeat`, {
          ...joined,
          ...changes,
          changedAt: new Date(Date.parse(joined.changedAt) + laterMs),
        }),
      );

    await repeat(-1, { status: 'removed' });
    await repeat(2, { role: 'admin' });
    await repeat(1, { role: 'technician' });
    expect(await current()).toMatchObject({ role: 'admin', status: 'active' });

    await repeat(3, { status: 'removed' });
    await repeat(4, { status: 'removed', accountDeleted: true });
    expect(await current()).toMatchObject({ status: 'removed', email: null });
    expect((await pullPage(admin)).tests[0].lat).toBeUndefined();
  });

  test('a name is given on creating or joining, or by an admin, and only admins get an address instead', async () => {
    const admin = await server.signIn();
    await bodyOf(
      admin.post('/org', {
        name: 'Quay Motors',
        displayName: ' Service  desk ',
      }),
    );
    const named = await server.signIn();
    await bodyOf(
      named.post('/org/join', {
        code: await inviteFrom(admin),
        displayName: 'Bay 2',
      }),
    );
    const nameless = await server.addTechnician(admin);
    const seenBy = async user =>
      (await pullPage(user)).members.map(
        each => each.email ?? each.displayName,
      );

    expect(await seenBy(admin)).toEqual([
      'Service desk',
      'Bay 2',
      nameless.email,
    ]);
    expect(await seenBy(named)).toEqual(['Service desk', 'Bay 2', null]);
    await bodyOf(admin.patch(pathOf(nameless), { displayName: 'Bay 3' }));
    expect(await seenBy(admin)).toEqual(['Service desk', 'Bay 2', 'Bay 3']);
  });
});
