import { fireEvent, screen } from '@testing-library/react-native';
import { buildAsset, buildTest, deleted } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { createStandInServer } from '../../test/standInServer/index.js';
import { pullAll, pushTests } from '../../test/syncCalls.js';

async function deleteFromDetail(app) {
  await app.press(/87% health/);
  await app.press('Delete');
  await app.user.press(
    screen.getAllByRole('button', { name: 'Delete' }).at(-1),
  );
  await screen.findByText('No tests yet');
}

test('Undo brings a deleted test back', async () => {
  const app = await renderApp({ tests: [buildTest()] });
  await deleteFromDetail(app);
  await app.press('Undo');
  expect(await screen.findByText('87% health')).toBeOnTheScreen();
});

test('the code of a deleted test makes a new test', async () => {
  const saved = buildTest();
  const app = await renderApp({ tests: [saved] });
  await deleteFromDetail(app);
  await app.press('New test');
  await app.showCode(saved.rawCode);
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('a technician cannot delete a colleague’s test', async () => {
  const server = createStandInServer();
  const admin = await server.createAdmin();
  await pushTests(admin, buildTest({ lat: 47.5, lng: -122.25 }));
  const app = await renderApp({
    server,
    signedInAs: server.addTechnician(admin),
  });
  await app.press(/87% health/);
  expect(screen.getByText('47.50000, -122.25000')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('an edit attaches an asset and changes the notes, for the whole team', async () => {
  const van = buildAsset({ name: 'Parts van' });
  const app = await renderApp({
    assets: [van],
    tests: [buildTest({ notes: 'Old note' })],
  });
  await app.press(/87% health/);
  await app.press(/No asset/);
  await app.press('Choose asset');
  await app.press(/Parts van/);
  fireEvent.changeText(screen.getByDisplayValue('Old note'), 'New note');
  await app.press('Save');
  expect(await screen.findByText('New note')).toBeOnTheScreen();
  await app.sync();
  expect((await pullAll(app.me)).tests).toMatchObject([
    { assetId: van.id, notes: 'New note' },
  ]);
});

test('says how the battery has changed since its last test', async () => {
  const van = buildAsset();
  const tests = [
    buildTest({
      assetId: van.id,
      reading: { testedAt: '2026-01-05T10:00:00.000Z', measuredCca: 686 },
    }),
    buildTest({ assetId: van.id }),
  ];
  const app = await renderApp({ assets: [van], tests });
  await app.press(/87% health/);
  expect(
    screen.getByText('Down 11 points since Jan 5, 2026'),
  ).toBeOnTheScreen();
});

test('says so when the open test is deleted elsewhere', async () => {
  const saved = buildTest();
  const app = await renderApp({ tests: [saved] });
  await app.press(/87% health/);
  await pushTests(app.me, deleted(saved));
  await app.sync();
  expect(screen.getByText('This test is no longer here')).toBeOnTheScreen();
});

test('attaching an asset keeps the notes that a teammate wrote meanwhile', async () => {
  const saved = buildTest({ notes: 'Old note' });
  const app = await renderApp({
    assets: [buildAsset({ name: 'Parts van' })],
    tests: [saved],
  });
  await app.press(/87% health/);
  await app.press('Edit test');
  await app.press('Choose asset');
  await app.press(/Parts van/);
  await pushTests(app.me, {
    ...saved,
    notes: 'Clamp replaced',
    updatedAt: new Date().toISOString(),
  });
  await app.sync();
  await app.press('Save');

  expect(
    await screen.findByRole('button', { name: /Parts van/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Clamp replaced')).toBeOnTheScreen();
});

test('asks a technician with no display name for one', async () => {
  const app = await renderApp({ tests: [buildTest()] });
  await app.press(/87% health/);
  await app.press(/Add your name/);
  await app.type('Your display name', 'Bay 4');
  await app.press('Save');

  expect(await screen.findByText('Tested by you')).toBeOnTheScreen();
  expect(screen.queryByText(/Add your name/)).toBeNull();
});
