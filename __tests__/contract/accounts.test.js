import { bodyOf, newAddress, outcomeOf } from '../../test/apiClient.js';
import { describeBothServers } from '../../test/bothServers.js';
import { pullPage } from '../../test/syncCalls.js';

const id = expect.stringMatching(/^[\da-f-]{36}$/);
const time = expect.stringMatching(/^\d{4}-.*\.\d{3}Z$/);

describeBothServers(server => {
  test('a sign-in code works once, after a wrong one', async () => {
    const { stranger } = server;
    const email = newAddress();
    const { requestId } = await bodyOf(stranger.post('/auth/code', { email }));
    const code = server.codeFor?.(email) ?? server.inbox.lastTo(email).code;
    const verify = typed =>
      stranger.post('/auth/verify', { requestId, code: typed });

    expect(
      await outcomeOf(verify(code === '000000' ? '111111' : '000000')),
    ).toBe('400 sign_in_code_wrong');
    expect(await bodyOf(verify(code))).toEqual({ token: expect.any(String) });
    expect(await outcomeOf(verify(code))).toBe('400 sign_in_code_expired');
    expect(await outcomeOf(stranger.post('/auth/code', { email: 'x' }))).toBe(
      '400 email_invalid',
    );
  });

  test('a caller needs a token, then an organization, then the role', async () => {
    const newcomer = await server.signIn();
    const technician = await server.addTechnician(await server.createAdmin());

    expect(await outcomeOf(server.stranger.get('/sync'))).toBe(
      '401 signed_out',
    );
    expect(await outcomeOf(newcomer.get('/sync'))).toBe('403 no_organization');
    expect(await outcomeOf(technician.post('/org/invites'))).toBe(
      '403 admin_only',
    );
    expect(await bodyOf(newcomer.get('/me'))).toEqual({
      account: { id, email: newcomer.email },
      phoneKey: expect.any(String),
      member: null,
      organization: null,
    });
    expect((await newcomer.post('/auth/signout')).status).toBe(204);
    expect(await outcomeOf(newcomer.get('/me'))).toBe('401 signed_out');
  });

  test('a pull carries the organization, its members’ names and the caller’s role', async () => {
    const admin = await server.createAdmin(' Dockside  Garage ');
    const technician = await server.addTechnician(admin);
    await admin.patch('/org', { contactLine: 'Pier 4', testIntervalDays: 30 });
    await technician.patch('/me', { displayName: 'Bay 2' });
    const member = { ...technician.member, displayName: 'Bay 2' };

    expect(await pullPage(technician)).toEqual({
      serverTime: time,
      organization: {
        id,
        name: 'Dockside Garage',
        contactLine: 'Pier 4',
        logoVersion: null,
        testIntervalDays: 30,
        connectionCode: expect.stringMatching(/^\w{10}$/),
      },
      member: { id, role: 'technician', displayName: 'Bay 2' },
      members: [
        { id, role: 'admin', displayName: null, status: 'active' },
        { ...member, status: 'active' },
      ],
      connections: [],
      declined: [],
      restarted: [],
      groups: [],
      assets: [],
      tests: [],
      cursor: expect.stringMatching(/^[\w.-]+$/),
      more: false,
      progress: 1,
    });
  });

  test('an invite is listed until it is used or cancelled', async () => {
    const admin = await server.createAdmin();
    await server.addTechnician(admin);
    const invite = await bodyOf(admin.post('/org/invites'));
    const newcomer = await server.signIn();

    expect(await bodyOf(admin.get('/org/invites'))).toEqual({
      invites: [{ id, code: invite.code, expiresAt: time }],
    });
    expect(await outcomeOf(admin.post('/org/join', invite))).toBe(
      '409 already_in_organization',
    );
    await bodyOf(admin.delete(`/org/invites/${invite.id}`));
    expect(await outcomeOf(newcomer.post('/org/join', invite))).toBe(
      '404 invite_not_found',
    );
  });

  test('a removed member is told so, and rejoins with the same id', async () => {
    const admin = await server.createAdmin();
    const technician = await server.addTechnician(admin);
    await bodyOf(admin.delete(`/org/members/${technician.member.id}`));

    expect(await outcomeOf(technician.get('/sync'))).toBe('401 member_removed');
    expect(await bodyOf(admin.get('/org/members'))).toEqual({
      members: [{ ...admin.member, email: admin.email, joinedAt: time }],
    });
    const again = await server.addTechnician(admin, technician.email);
    expect(again.member.id).toBe(technician.member.id);
  });

  test('the only admin hands the role on before leaving', async () => {
    const admin = await server.createAdmin();
    const heir = await server.addTechnician(admin);
    const { member } = heir;
    await bodyOf(admin.post('/org/invites'));
    const self = `/org/members/${admin.member.id}`;

    for (const leave of [
      () => admin.delete('/me'),
      () => admin.delete(self),
      () => admin.patch(self, { role: 'technician' }),
    ]) {
      expect(await outcomeOf(leave())).toBe('409 last_admin');
    }
    expect(
      await bodyOf(admin.patch(`/org/members/${member.id}`, { role: 'admin' })),
    ).toEqual({ member: { ...member, role: 'admin' } });
    expect((await admin.delete('/me')).status).toBe(204);
    expect(await outcomeOf(admin.get('/me'))).toBe('401 account_deleted');
    expect(await bodyOf(heir.get('/org/invites'))).toEqual({ invites: [] });
    expect(await outcomeOf(heir.delete('/me?keepOrganization=true'))).toBe(
      '409 last_member',
    );
  });

  test('a connection is requested, accepted and revoked', async () => {
    const shop = await server.createAdmin('Dockside Garage');
    const fleet = await server.createAdmin('Ridgeline Haulage');
    const ask = (from, to) =>
      outcomeOf(
        from.post('/connections', { code: to.organization.connectionCode }),
      );
    const sent = await server.requestConnection(shop, fleet);
    const act = (user, action) =>
      user.post(`/connections/${sent.id}/${action}`);

    expect(sent).toEqual({
      id,
      status: 'pending',
      direction: 'outgoing',
      share: 'all',
      theirScope: null,
      organizationName: 'Ridgeline Haulage',
      acceptedAt: null,
      updatedAt: time,
    });
    expect((await pullPage(fleet)).connections).toEqual([
      {
        ...sent,
        direction: 'incoming',
        organizationName: 'Dockside Garage',
        share: null,
        theirScope: 'all',
      },
    ]);
    expect(await ask(shop, shop)).toBe('400 own_connection_code');
    expect(await ask(shop, fleet)).toBe('409 request_already_sent');
    expect(await ask(fleet, shop)).toBe('409 request_already_received');
    expect(await outcomeOf(act(shop, 'accept'))).toBe('403 not_your_request');

    await bodyOf(act(fleet, 'accept'));
    expect((await pullPage(shop)).connections).toEqual([
      {
        ...sent,
        status: 'accepted',
        theirScope: 'all',
        acceptedAt: time,
        updatedAt: time,
      },
    ]);
    expect(await ask(shop, fleet)).toBe('409 already_connected');
    expect(await outcomeOf(act(fleet, 'decline'))).toBe(
      '409 connection_changed',
    );

    await bodyOf(act(shop, 'revoke'));
    expect((await pullPage(fleet)).connections).toEqual([]);
  });
});
