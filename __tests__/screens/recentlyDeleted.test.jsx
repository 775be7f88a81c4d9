import { act, screen } from '@testing-library/react-native';
import { saveTest } from '../../src/Store/edits/testEdits.js';
import { selectTestsOfAsset } from '../../src/Store/tests.js';
import {
  buildAsset,
  buildCode,
  buildGroup,
  buildTest,
  deleted,
} from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { createStandInServer } from '../../test/standInServer/index.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const andDeleted = record => [record, deleted(record)];
const testCountOf = (app, { id }) =>
  selectTestsOfAsset(app.store.getState(), id).length;

async function openRecentlyDeleted(app) {
  await app.pressText('Settings');
  await app.pressText('Recently deleted');
}

test('an asset comes back with its history, and a test and a group too, while offline', async () => {
  const van = buildAsset({ name: 'Van 7' });
  const app = await renderApp({
    groups: andDeleted(buildGroup({ name: 'North depot' })),
    assets: andDeleted(van),
    tests: [
      buildTest({ assetId: van.id }),
      ...andDeleted(buildTest({ assetId: van.id })),
    ],
  });
  await app.setOnline(false);
  await openRecentlyDeleted(app);
  expect(await screen.findAllByText(/30 days left/)).toHaveLength(3);

  await app.press('Restore: Van 7');
  expect(await screen.findByText('Van 7 restored')).toBeOnTheScreen();
  expect(testCountOf(app, van)).toBe(1);

  await app.press('Restore: Van 7');
  await app.press('Restore: North depot');
  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  expect(testCountOf(app, van)).toBe(2);
});

test('a technician is not offered a teammate’s deleted test', async () => {
  const server = createStandInServer();
  const admin = await server.createAdmin();
  await uploadRecords(admin, { tests: andDeleted(buildTest()) });
  const app = await renderApp({
    server,
    signedInAs: server.addTechnician(admin),
  });
  await openRecentlyDeleted(app);

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('Merge into… makes one history, and Recently deleted undoes it', async () => {
  const assets = ['Tender', 'Yard tender'].map(name =>
    buildAsset({ name, serial: 'HX-204' }),
  );
  const tests = assets.map(({ id }) => buildTest({ assetId: id }));
  const app = await renderApp({ assets, tests });
  await app.pressText('Assets');
  await app.pressText('Yard tender');
  await app.press(/^More/);
  await app.pressText('Merge into…');
  await app.pressText('Same serial number · HX-204');
  expect(
    await screen.findByText('One history, with 2 tests'),
  ).toBeOnTheScreen();
  await app.press('Merge');

  expect(await screen.findByText('Merged into Tender')).toBeOnTheScreen();
  expect(testCountOf(app, assets[0])).toBe(2);

  await app.sync();
  await app.restart();
  await openRecentlyDeleted(app);
  await app.press('Undo merge: Yard tender');
  expect(assets.map(asset => testCountOf(app, asset))).toEqual([1, 1]);
});

describe('someone whose offline test lands on a deleted asset', () => {
  const NOTICE = 'Van 7 has been deleted';
  let app, van;

  beforeEach(async () => {
    van = buildAsset({ name: 'Van 7' });
    app = await renderApp({ assets: [van] });
    await app.setOnline(false);
    await uploadRecords(app.me, { assets: [deleted(van)] });
    await act(() =>
      app.store.dispatch(saveTest({ rawCode: buildCode(), assetId: van.id })),
    );
    await app.setOnline(true);
    await app.sync();
  });

  test('is told, also after a restart, and can restore it', async () => {
    await app.restart();
    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
    await app.press('Restore');

    expect(testCountOf(app, van)).toBe(1);
    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test('can leave it deleted', async () => {
    await screen.findByText(NOTICE);
    await app.user.press(screen.getAllByRole('button', { name: 'Dismiss' })[0]);

    expect(screen.queryByText(NOTICE)).toBeNull();
    expect(testCountOf(app, van)).toBe(0);
  });
});
