import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { AppError } from '../../rules/support/appError.js';
import { COLORS } from '../../src/look/tokens.js';
import { saveTest } from '../../src/Store/edits/testEdits.js';
import { buildCode, buildTest } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { createStandInDevice } from '../../test/standInDevice.jsx';
import { createStandInServer } from '../../test/standInServer/index.js';

const NO_LOCATION = 'Voltmark can’t use your location';
const OFFER = 'Sign in faster with a passkey';

async function openSettings(options) {
  const app = await renderApp(options);
  await app.pressText('Settings');
  return app;
}

const toggleStamping = app => app.pressText('Location stamping');

test('the theme changes at once, and survives a restart', async () => {
  const app = await openSettings();
  expect(screen.getByText('Voltmark 1.0.0')).toBeOnTheScreen();
  expect(screen.getByText('Location stamping')).toHaveStyle({
    color: COLORS.light.ink,
  });
  await app.pressText('Dark');
  expect(screen.getByText('Location stamping')).toHaveStyle({
    color: COLORS.dark.ink,
  });

  await app.restart();
  await app.pressText('Settings');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a setting that cannot be stored says so and stays as it was', async () => {
  const app = await openSettings();
  app.device.storage.setMany.mockRejectedValueOnce(
    new AppError('storage_failed'),
  );
  await app.pressText('Dark');
  expect(
    screen.getByText(/could not use this phone’s storage/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

test('location is asked for only when stamping is turned on, and a refusal is explained', async () => {
  const app = await openSettings();
  const { permissions, world } = app.device;
  expect(permissions.request).not.toHaveBeenCalled();

  world.answerToPrompts = 'blocked';
  await toggleStamping(app);
  expect(permissions.request.mock.calls).toEqual([['location']]);
  expect(screen.getByText(NO_LOCATION)).toBeOnTheScreen();

  await app.pressText('Open settings');
  expect(permissions.openSettings).toHaveBeenCalled();
  await act(async () => world.setInForeground(false));
  world.permissions.location = 'granted';
  await act(async () => world.setInForeground(true));
  expect(screen.queryByText(NO_LOCATION)).toBeNull();

  await toggleStamping(app);
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(permissions.request).toHaveBeenCalledTimes(1);
});

test('the test interval is checked, kept while offline, and saved for the team', async () => {
  const app = await openSettings();
  await app.pressText('Test interval');
  await app.pressText('Other');
  const field = () => screen.getByLabelText('Days between tests');
  fireEvent.changeText(field(), '731');
  await app.pressText('Save');
  expect(
    screen.getByText('Enter a whole number of days up to 730.'),
  ).toBeOnTheScreen();

  await app.user.paste(field(), '45');
  await app.setOnline(false);
  await app.pressText('Save');
  expect(screen.getByText(/offline. Check the connection/)).toBeOnTheScreen();
  expect(field()).toHaveDisplayValue('45');

  await app.setOnline(true);
  await app.pressText('Save');
  expect(await screen.findByText('Every 45 days')).toBeOnTheScreen();
  expect((await app.me.get('/me')).body.organization.testIntervalDays).toBe(45);
});

test('the interval can be Never, and its sheet reopens on what was saved', async () => {
  const app = await openSettings();
  await app.pressText('Test interval');
  await app.pressText('30 days');
  await app.user.press(screen.getAllByLabelText('Close').at(-1));
  await app.pressText('Test interval');
  expect(screen.getByRole('radio', { name: '90 days' })).toBeChecked();

  await app.pressText('Never');
  await app.pressText('Save');
  await waitFor(() => expect(screen.queryByText('Save')).toBeNull());
  expect(screen.getByText('Never')).toBeOnTheScreen();
  expect((await app.me.get('/me')).body.organization.testIntervalDays).toBe(0);
});

test('a technician sees the interval but cannot change it, and has no Team', async () => {
  const server = createStandInServer();
  const app = await openSettings({
    server,
    signedInAs: server.addTechnician(await server.createAdmin()),
  });
  await app.pressText('Every 90 days · set by an admin');
  expect(screen.queryByLabelText('Days between tests')).toBeNull();
  expect(screen.queryByText('Team')).toBeNull();
});

test('signing out warns with the count that is not backed up', async () => {
  const app = await openSettings();
  expect(screen.getByText(/^Today, /)).toBeOnTheScreen();
  await app.setOnline(false);
  for (const measuredCca of [500, 600]) {
    await act(() =>
      app.store.dispatch(saveTest({ rawCode: buildCode({ measuredCca }) })),
    );
  }

  await app.pressText('Sign out');
  const dialog = within(screen.getByLabelText('Sign out?'));
  expect(dialog.getByText('2 changes are not backed up')).toBeOnTheScreen();
  await app.user.press(dialog.getByText('Sign out'));
  expect(await screen.findByText('Send code')).toBeOnTheScreen();
  expect(app.device.world.token).toBeNull();
});

test('a dialog that promised to keep the organization never erases it', async () => {
  const app = await openSettings();
  const other = await app.server.addTechnician(app.me);
  await app.me.patch(`/org/members/${other.member.id}`, { role: 'admin' });
  await app.pressText('Delete account');
  await screen.findByText('Your tests stay');

  await other.delete('/me');
  await app.pressText('Delete');

  expect(await screen.findByText(/Nothing was deleted/)).toBeOnTheScreen();
  expect(
    await screen.findByText('Dockside Garage is erased too'),
  ).toBeOnTheScreen();
  expect((await app.me.get('/me')).body.organization).not.toBeNull();
});

describe('the passkey offer', () => {
  test('waits for a first test, and stays dismissed', async () => {
    const app = await renderApp();
    expect(screen.queryByText(OFFER)).toBeNull();
    await app.store.dispatch(saveTest({ rawCode: buildCode() }));
    expect(await screen.findByText(OFFER)).toBeOnTheScreen();
    await app.user.press(screen.getByLabelText('Dismiss'));
    await app.restart();
    expect(screen.getByText('New test')).toBeOnTheScreen();
    expect(screen.queryByText(OFFER)).toBeNull();
  });

  test('is not made on a phone without passkeys', async () => {
    const device = createStandInDevice();
    device.passkeys.isSupported.mockReturnValue(false);
    await renderApp({ device, tests: [buildTest()] });
    expect(screen.queryByText(OFFER)).toBeNull();
  });
});
