import {
  selectMemberValue,
  selectPreferences,
  setMemberValue,
  setPreference,
} from '../../src/Store/preferences.js';
import {
  createOrganization,
  joinOrganization,
} from '../../src/Store/account/membership.js';
import {
  beginSession,
  selectAccount,
  selectMembers,
  selectOrganization,
  selectSignOutReason,
  selectStage,
  signOut,
  startApp,
  updateDisplayName,
  updateOrganization,
  verifyCode,
} from '../../src/Store/account/session.js';
import { requestCode } from '../../src/Store/account/signIn.js';
import { bodyOf, newAddress } from '../../test/apiClient.js';
import { saveUnsent } from '../../test/headlessPhone.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { buildTest } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';
import { settle } from '../../test/virtualTime.js';

let time, server, admin, phone, phoneOf, onServer, countOf;

beforeEach(async () => {
  ({ time, server, admin, phone, phoneOf, onServer, countOf } =
    await createHeadlessTeam());
});

describe('signing in', () => {
  test('leads to Create or Join until there is a membership, also after a restart', async () => {
    const fresh = await phoneOf({ email: newAddress() });
    await fresh.start();
    expect(fresh.select(selectStage)).toBe('noOrganization');

    await fresh.dispatch(createOrganization('Quayside Motors'));
    expect(fresh.select(selectStage)).toBe('signedIn');
  });

  test('a second time, while storage fails, stops with Retry instead of never syncing', async () => {
    phone.fault = call => (call === 'writeToken' ? 'fail' : null);
    await phone.signIn(admin.email);
    expect(phone.select(selectStage)).toBe('storageFailed');

    phone.fault = null;
    await phone.dispatch(startApp());
    await phone.save();
    await phone.sync();
    expect((await onServer()).tests).toHaveLength(1);
  });

  test('finds the organization whose creation was never answered', async () => {
    const fresh = await phoneOf({ email: newAddress() });
    server.fail('lostAnswer', { only: 'POST /org', times: 1 });

    await fresh.dispatch(createOrganization('Quayside Motors'));
    expect(fresh.select(selectOrganization).name).toBe('Quayside Motors');
  });

  test('is not undone by a late answer from before the organization was made', async () => {
    const fresh = await phoneOf({ email: newAddress() });
    fresh.link = (send, { url }) =>
      url === '/me' ? send().finally(() => time.sleep(8000)) : send();
    await fresh.start();
    await settle();
    await fresh.dispatch(createOrganization('Quayside Motors'));
    await time.advance(9000);

    expect(fresh.select(selectStage)).toBe('signedIn');
  });

  test('can be tried again with the same code when it broke off half-way', async () => {
    await phone.dispatch(signOut());
    const requestId = await phone.dispatch(requestCode(admin.email, 'en'));
    const verify = verifyCode({ requestId, code: server.codeFor(admin.email) });
    server.fail('timeout', { only: 'GET /me', times: 1 });

    await expect(phone.dispatch(verify)).rejects.toThrow('timeout');
    await phone.dispatch(verify);
    expect(phone.select(selectStage)).toBe('signedIn');
  });

  test('keeps the token in the keychain only', () => {
    expect(phone.token).toEqual(expect.any(String));
    expect([...phone.stored].join()).not.toContain(phone.token);
  });

  test('twice at once leaves the phone syncing', async () => {
    const users = [
      await server.signIn(admin.email),
      await server.signIn(admin.email),
    ];
    await Promise.all(
      users.map(({ token }) => phone.dispatch(beginSession(token))),
    );
    const { id } = await phone.save();
    await settle();

    expect(phone.test(id).syncState).toBe('synced');
  });

  test('starts one engine, however often the app is mounted', async () => {
    await phone.dispatch(startApp());
    server.requests.length = 0;
    await time.advance(15_000);

    expect(countOf('GET /sync')).toBe(1);
  });
});

describe.each([
  ['signing out', null, () => phone.dispatch(signOut())],
  [
    'a 401',
    'signed_out',
    () => {
      server.fail(401, { times: 1 });
      return phone.sync();
    },
  ],
])('%s', (_, reason, leave) => {
  let unsent;

  beforeEach(async () => {
    await phone.save();
    await phone.dispatch(setMemberValue('round', { position: 3 }));
    await phone.sync();
    unsent = await saveUnsent(phone);
    await leave();
  });

  test('clears the token and reports, and keeps the outbox', async () => {
    expect(phone.select(selectSignOutReason)).toBe(reason);
    expect(phone.tests()).toEqual([]);
    expect(phone).toMatchObject({ token: null, filesCleared: true });

    await phone.start();
    expect(phone.select(selectStage)).toBe('signedOut');
    await phone.signIn(admin.email);
    expect(phone.test(unsent.id).syncState).toBe('synced');
    expect(phone.select(selectMemberValue, 'round')).toEqual({ position: 3 });
  });

  test('lets another account neither see nor upload that outbox', async () => {
    await phone.signIn((await server.addTechnician(admin)).email);

    expect(phone.test(unsent.id)).toBeUndefined();
    expect(phone.status().waitingCount).toBe(0);
    expect(phone.select(selectMemberValue, 'round')).toBeUndefined();
    expect((await onServer()).tests).toHaveLength(1);
    expect(phone.keys('/outbox/')).toHaveLength(1);
    expect(phone.keys(`${admin.member.id}/cache/`)).toEqual([]);
  });
});

test('signing out erases the cache and the address', async () => {
  await phone.save();
  await phone.sync();
  await phone.dispatch(signOut());

  expect(phone.keys('/cache/')).toEqual([]);
  expect([...phone.stored].join()).not.toContain(admin.email);
});

test('a phone that has signed in before says so when it asks for a code, for that address only', async () => {
  await phone.dispatch(signOut());
  await phone.start();
  const keys = [];
  phone.link = (send, { data }) => {
    keys.push(JSON.parse(data).phoneKey);
    return send();
  };
  await phone.dispatch(requestCode(admin.email, 'en'));
  await phone.dispatch(requestCode(newAddress(), 'en'));

  expect(keys).toEqual([expect.any(String), undefined]);
});

test('signing out tells the server, and works offline too', async () => {
  const offline = await phoneOf(admin);
  await offline.setOnline(false);
  await Promise.all([phone, offline].map(each => each.dispatch(signOut())));

  expect(countOf('POST /auth/signout')).toBe(1);
  expect(offline.select(selectStage)).toBe('signedOut');
});

test.each([
  ['records', () => uploadRecords(admin, { tests: [buildTest()] })],
  ['a 401', () => server.fail(401, { only: 'GET /sync', times: 1 })],
])(
  'an answer with %s for an earlier sign-in is dropped',
  async (_, prepare) => {
    const stranger = await server.createAdmin('Harbour Marine');
    await prepare();
    phone.link = send => send().finally(() => time.sleep(5000));
    phone.sync();
    await settle();
    phone.link = send => send();
    await phone.dispatch(signOut());
    await phone.signIn(stranger.email);
    await time.advance(6000);

    expect(phone.select(selectAccount).email).toBe(stranger.email);
    expect(phone.select(selectOrganization).name).toBe('Harbour Marine');
    expect(phone.tests()).toEqual([]);
    expect(phone.keys(`${admin.member.id}/cache/`)).toEqual([]);
  },
);

test('a removed member is told why, is led to Join, and uploads their outbox after rejoining', async () => {
  const technician = await server.addTechnician(admin);
  const bay = await phoneOf(technician);
  const unsent = await saveUnsent(bay);
  await admin.delete(`/org/members/${technician.member.id}`);

  await bay.sync();
  expect(bay.select(selectSignOutReason)).toBe('member_removed');

  await bay.signIn(technician.email);
  await time.advance(60_000);
  expect(bay.select(selectStage)).toBe('noOrganization');

  const { code } = await bodyOf(admin.post('/org/invites'));
  await bay.dispatch(joinOrganization(code));
  await settle();
  expect(bay.test(unsent.id).syncState).toBe('synced');
});

test('settings show at once and survive a restart offline', async () => {
  await phone.dispatch(updateOrganization({ contactLine: 'Pier 4' }));
  await phone.dispatch(updateDisplayName('Service desk'));
  await Promise.all([
    phone.dispatch(setPreference('theme', 'dark')),
    phone.dispatch(setPreference('paper', 'a4')),
  ]);
  await phone.setOnline(false);
  await phone.start();

  expect(phone.select(selectOrganization).contactLine).toBe('Pier 4');
  expect(phone.select(selectMembers)).toMatchObject([
    { displayName: 'Service desk' },
  ]);
  expect(phone.select(selectPreferences)).toEqual({
    theme: 'dark',
    paper: 'a4',
  });
});
