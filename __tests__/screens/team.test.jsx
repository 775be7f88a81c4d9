import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp.jsx';

async function openTeam(prepare) {
  const app = await renderApp();
  await prepare?.(app);
  await app.pressText('Settings');
  await app.pressText('Team');
  return app;
}

const openInvites = async app =>
  (await app.me.get('/org/invites')).body.invites;

test('an invite can be copied, shared and cancelled', async () => {
  const app = await openTeam();
  await app.pressText('Invite a technician');
  const [{ code }] = await openInvites(app);

  await app.user.press(screen.getAllByLabelText('Copy invite code').at(-1));
  expect(app.device.clipboard.copy).toHaveBeenCalledWith(code);
  await app.pressText('Share invite');
  expect(app.device.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(`Join Dockside Garage .* ${code}`),
  );

  await app.pressText('Cancel invite');
  expect(await screen.findByText('It’s just you so far')).toBeOnTheScreen();
  expect(await openInvites(app)).toEqual([]);
});

test('the only admin can step down once a newcomer is an admin, and Team then closes', async () => {
  const app = await openTeam();
  await app.pressText('You');
  expect(screen.getByText('You’re the only admin')).toBeOnTheScreen();
  await app.user.press(screen.getByLabelText('Close'));

  const newcomer = await app.server.addTechnician(app.me);
  await app.sync();
  await app.pressText(newcomer.email);
  await app.pressText('Make admin');
  await app.pressText('Change role');
  await app.pressText('You');
  await app.pressText('Step down');
  expect(
    await screen.findByText('Any open invites will be cancelled.'),
  ).toBeOnTheScreen();
  await app.pressText('Step down');

  expect(await screen.findByText('Report header')).toBeOnTheScreen();
  expect(screen.queryByText('Team')).toBeNull();
  expect((await app.me.get('/me')).body.member.role).toBe('technician');
});

test('offline, Team says so, and loads when the network is back', async () => {
  const app = await openTeam(({ setOnline }) => setOnline(false));
  expect(await screen.findByText('Can’t load your team')).toBeOnTheScreen();
  await app.setOnline(true);
  expect(await screen.findByText('1 member')).toBeOnTheScreen();
});

test('a removal that fails is shown, and can be tried again', async () => {
  const app = await openTeam(({ server, me }) => server.addTechnician(me));
  await app.pressText('Technician');
  await app.pressText('Remove from team');
  app.server.fail(500, { times: 1, only: 'DELETE' });
  await app.pressText('Remove');
  expect(screen.getByText(/The server had a problem/)).toBeOnTheScreen();

  await app.pressText('Remove');
  expect(await screen.findByText('1 member')).toBeOnTheScreen();
});
