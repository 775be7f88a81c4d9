import { act, screen } from '@testing-library/react-native';
import { saveAsset } from '../../src/Store/edits/assetEdits.js';
import { deleteTest, saveTest } from '../../src/Store/edits/testEdits.js';
import { bodyOf, times } from '../../test/apiClient.js';
import { buildAsset, buildCode, buildTest } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { createStandInServer } from '../../test/standInServer/index.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const shown = text => screen.findByText(text);
const onHomeOf = name => screen.findByRole('heading', { name });

async function teamInvite(server) {
  const admin = await server.createAdmin('Quay Motors');
  return { admin, code: (await bodyOf(admin.post('/org/invites'))).code };
}

async function asTechnician(options) {
  const server = createStandInServer();
  const admin = await server.createAdmin();
  const signedInAs = server.addTechnician(admin);
  return { admin, app: await renderApp({ server, signedInAs, ...options }) };
}

async function saveOffline(app, fields) {
  await app.setOnline(false);
  await act(() =>
    app.store.dispatch(
      saveTest({ rawCode: buildCode({ measuredCca: 321 }), ...fields }),
    ),
  );
}

describe('someone who made an organization by mistake joins a team', () => {
  async function enterInvite() {
    const app = await renderApp({ tests: [buildTest()] });
    const { admin, code } = await teamInvite(app.server);
    await app.pressText('Settings');
    await app.pressText('Join another organization');
    await app.type('Invite code', code);
    return { app, teamTotals: () => bodyOf(admin.get('/org/totals')) };
  }

  test('with their records, once they have chosen to', async () => {
    const { app, teamTotals } = await enterInvite();
    await app.press('Join organization');
    await shown(/Choose whether to bring/);
    await app.pressText('Bring them along');
    await app.press('Join organization');

    await onHomeOf('Quay Motors');
    expect(await teamTotals()).toEqual({ tests: 1, assets: 0 });
  });

  test('without them, after confirming', async () => {
    const { app, teamTotals } = await enterInvite();
    await app.pressText('Erase them');
    await app.press('Join organization');
    await shown('Erase 1 test and 0 assets?');
    await app.press('Erase and join');

    await onHomeOf('Quay Motors');
    expect(await teamTotals()).toEqual({ tests: 0, assets: 0 });
  });
});

test('a technician leaves, and is led to Create or Join', async () => {
  const { app } = await asTechnician();
  await app.pressText('Settings');
  await app.pressText('Leave organization');
  await app.press('Leave');

  await shown('You left Dockside Garage');
  expect(screen.getByLabelText('Invite code')).toBeOnTheScreen();
  expect(screen.queryByText(/still holds/)).toBeNull();
});

test('a removed member is told of their unsent test, also after a restart, and exports it', async () => {
  const asset = buildAsset({ name: 'Van 12' });
  const { admin, app } = await asTechnician({ assets: [asset] });
  await saveOffline(app, { assetId: asset.id, notes: 'Loose clamp' });
  await admin.delete(`/org/members/${app.me.member.id}`);
  await app.setOnline(true);
  await shown('You were removed from your organization');
  await app.restart();

  await shown('1 test was never backed up');
  await app.press('Export');
  await app.press('Share file');
  const [[{ pieces }]] = app.device.sharing.shareFile.mock.calls;
  expect(pieces.join('')).toMatch(/Van 12.*321.*Loose clamp/);
});

test('a phone whose account was deleted elsewhere says so', async () => {
  const { app } = await asTechnician();
  await saveOffline(app);
  await app.me.delete('/me');
  await app.setOnline(true);

  await shown('Your account was deleted');
  await shown('1 test was never backed up');
  expect(screen.queryByText(/waiting to sync/)).toBeNull();
});

test('Delete account counts tests that the phone has not downloaded or sent', async () => {
  const app = await renderApp();
  await uploadRecords(app.me, {
    tests: times(17, index =>
      buildTest({ rawCode: buildCode({ measuredCca: 500 + index }) }),
    ),
  });
  app.server.fail(500, { only: '/sync' });
  await saveOffline(app);
  await app.setOnline(true);
  await app.pressText('Settings');
  await app.pressText('Delete account');

  expect(await shown(/erases 18 tests and 0 assets/)).toBeOnTheScreen();
});

test('a Join whose answer is lost ends on Home, under the name that was given', async () => {
  const server = createStandInServer();
  const { code } = await teamInvite(server);
  const app = await renderApp({ server, signedInAs: server.signIn() });
  server.fail('lostAnswer', { only: '/org/join' });
  await app.type('Your name', 'Bay 2');
  await app.type('Invite code', code);
  await app.press('Join organization');

  await onHomeOf('Quay Motors');
  expect((await bodyOf(app.me.get('/me'))).member.displayName).toBe('Bay 2');
});

test('the code step survives a restart, until the address is changed', async () => {
  const app = await renderApp({ signedInAs: null });
  async function askAndRestart(email) {
    await app.type('E-mail address', email);
    await app.press('Send code');
    await shown('Check your e-mail');
    await app.restart();
  }
  await askAndRestart('bay3@example.com');
  await app.press('Change address');
  await app.restart();
  await askAndRestart('bay4@example.com');
  await app.type('6-digit code', app.server.codeFor('bay4@example.com'));

  expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
});

test('a stopped server is not called offline, and Home and Settings count the same changes', async () => {
  const app = await renderApp();
  app.server.fail('offline');
  await act(() => app.store.dispatch(saveTest({ rawCode: buildCode() })));
  await act(() =>
    app.store.dispatch(saveAsset({ name: 'Van 12', kind: 'car' })),
  );

  await shown('Can’t reach the server');
  await shown('2 changes are not backed up');
  await app.pressText('Settings');
  await shown('2 changes are not backed up');
  await app.pressText('Team');
  await shown(/Can’t reach the Voltmark server/);
  expect(screen.queryByText(/offline/)).toBeNull();
});

test('a test whose delete was refused is not said to be only on this phone', async () => {
  const { admin, app } = await asTechnician();
  const asset = buildAsset({ name: 'Van 12' });
  const saved = buildTest({ assetId: asset.id });
  const setRole = role =>
    admin.patch(`/org/members/${app.me.member.id}`, { role });
  await uploadRecords(admin, { assets: [asset], tests: [saved] });
  await setRole('admin');
  await app.sync();
  await app.setOnline(false);
  await act(() => app.store.dispatch(deleteTest(saved.id)));
  await setRole('technician');
  await app.restart();
  await app.setOnline(true);
  await shown('1 change could not be backed up');
  await app.pressText('Van 12');

  expect(await shown(/ · backed up/)).toBeOnTheScreen();
  expect(
    screen.queryByText(/only on this phone|test could not be backed up/),
  ).toBeNull();
});

test('an admin names a member', async () => {
  const app = await renderApp();
  const technician = await app.server.addTechnician(app.me);
  await app.pressText('Settings');
  await app.pressText('Team');
  await app.pressText(technician.email);
  await app.pressText('Change name');
  await app.type('Name', 'Bay 2');
  await app.press('Save');

  await shown('Name saved');
  expect((await bodyOf(technician.get('/me'))).member.displayName).toBe(
    'Bay 2',
  );
});
