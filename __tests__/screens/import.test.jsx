import { screen, waitFor } from '@testing-library/react-native';
import { AppError } from '../../rules/support/appError.js';
import { selectAssets } from '../../src/Store/assets.js';
import { buildAsset, buildGroup } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { createStandInServer } from '../../test/standInServer/index.js';
import { uploadRecords } from '../../test/uploadRecords.js';

async function open(records) {
  const app = await renderApp(records);
  app.assets = () => selectAssets(app.store.getState());
  // The main button is busy while the plan is made again.
  app.goOn = async name => {
    await screen.findByRole('button', { name, busy: false });
    await app.press(name);
  };
  app.choose = async text => {
    const bytes = new Uint8Array(Buffer.from(text));
    app.device.files.pickSpreadsheet.mockResolvedValueOnce({
      name: 'fleet.csv',
      bytes,
    });
    await app.press('Import and export');
    await app.press(/Add or update many/);
    await app.press('Choose file');
  };
  await app.pressText('Assets');
  return app;
}

test('picked columns and answers are used, and remembered for the same headings', async () => {
  const app = await open();
  await app.choose('Unit,Type,Mark\nA1,Airship,ZZ 1');
  await app.press(/^Mark/);
  await app.press('Plate');
  expect(
    await screen.findByRole('button', { name: /^Answer 1 question/ }),
  ).toBeDisabled();
  await app.press(/^What is “Airship”/);
  await app.press('Equipment');
  await app.press('2', 'radio');
  await app.goOn('Preview 1 asset');
  expect(app.assets()).toEqual([]);
  await app.goOn('Import 1 asset');
  await screen.findByText('Imported fleet.csv');

  await app.choose('Unit,Type,Mark\nA2,Airship,ZZ 2');
  await app.goOn('Preview 1 asset');
  await app.goOn('Import 1 asset');
  await waitFor(() => expect(app.assets()).toHaveLength(2));
  expect(app.assets()[1]).toMatchObject({
    plate: 'ZZ 2',
    kind: 'equipment',
    batteryCount: 2,
  });
});

test('the preview shows changes, bad cells and rows left out, and Undo takes it all back', async () => {
  const van = buildAsset({ name: 'Van 1', kind: 'car', year: 2019 });
  const app = await open({ assets: [van] });
  await app.choose(
    'Name,Kind,Year,Batteries\nVan 1,Car,2020,\nVan 2,Car,soon,1\nTotal,Car,,1',
  );
  await app.goOn('Preview 2 assets');
  expect(screen.getByText(/2019 → 2020/)).toBeOnTheScreen();
  await app.press('To check 1', 'radio');
  expect(screen.getByText(/Year “soon” Enter a year from/)).toBeOnTheScreen();
  await app.press('Left out 1', 'radio');
  await app.press(/^Import it anyway/);
  await app.goOn('Import 3 assets');
  await screen.findByText('2 new assets, 1 asset changed');
  await app.press('Undo');
  await screen.findByText('Import undone');
  expect(app.assets()).toMatchObject([{ name: 'Van 1', year: 2019 }]);
});

test('an import that failed part-way adds only the rest when repeated', async () => {
  const app = await open();
  await app.setOnline(false);
  const names = Array.from({ length: 260 }, (_, index) => `Van ${index}`);
  await app.choose(['name', ...names].join('\n'));
  await app.goOn('Preview 260 assets');
  const { setMany } = app.device.storage;
  const store = setMany.getMockImplementation();
  const offered = new Set();
  // The write that would complete the import fails, in whichever order they are stored.
  setMany.mockImplementation(values => {
    for (const [name] of JSON.stringify(values).matchAll(/Van \d+/g)) {
      offered.add(name);
    }
    return offered.size === names.length
      ? Promise.reject(new AppError('storage_failed'))
      : store(values);
  });
  await app.goOn('Import 260 assets');
  await screen.findByRole('button', { name: 'Import 10 assets' });
  setMany.mockImplementation(store);
  await app.goOn('Import 10 assets');
  await screen.findByText('260 new assets');
  expect(app.assets().map(({ name }) => name)).toEqual(names);
});

test('the preview says who will see a shared group, and a technician moves no asset into one', async () => {
  const server = createStandInServer();
  const admin = await server.createAdmin();
  const marina = buildGroup({ name: 'Marina' });
  await uploadRecords(admin, {
    groups: [marina],
    assets: [buildAsset({ name: 'Van 1', kind: 'car' })],
  });
  await server.connect(admin, await server.createAdmin('East Marina'), {
    groupIds: [marina.id],
  });
  const app = await open({ server, signedInAs: server.addTechnician(admin) });
  await app.choose('Name,Group,Plate\nVan 1,marina,ZZ 1\nVan 2,marina,ZZ 2');
  await app.goOn('Preview 2 assets');
  expect(screen.getByText('Shared with East Marina')).toBeOnTheScreen();
  await app.press('To check 1', 'radio');
  expect(screen.getByText(/only an admin can move/)).toBeOnTheScreen();
  await app.goOn('Import 2 assets');
  await screen.findByText('Imported fleet.csv');
  expect(
    app.assets().map(({ plate, groupId }) => [plate, groupId ?? null]),
  ).toEqual([
    ['ZZ 1', null],
    ['ZZ 2', marina.id],
  ]);
});
