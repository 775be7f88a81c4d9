import { screen } from '@testing-library/react-native';
import { AppError } from '../../rules/support/appError.js';
import { selectTestsOfAsset } from '../../src/Store/tests.js';
import { buildAsset, buildTest, deleted, edited } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';
import { openApp } from './support/reviewing.js';

const VIN = '1XPBD49X3LD900505';

async function open(records) {
  const app = await openApp(records);
  await app.pressText('Assets');
  return app;
}

async function openForm(records) {
  const app = await open(records);
  await app.pressText(records.assets[0].name);
  await app.press('More actions');
  await app.press(/^Edit asset/);
  return app;
}

test('a scanned VIN, pickers and typed text make an asset', async () => {
  const app = await open();
  await app.press('Add asset');
  await app.type('Name', ' Truck  14 ');
  await app.press('Scan VIN');
  await app.showCode(`I${VIN}`, { symbology: 'code-39' });
  await app.press('Scan battery code');
  await app.showCode('0036000291452', { symbology: 'ean-13' });
  await app.press('Choose model');
  await app.press('579');
  await app.press('One battery more');
  await app.press(/^Battery labels/);
  await app.type('Battery 2', 'Starter');
  await app.press(/^Plate and customer/);
  await app.type('Plate', 'ZZX 4410');
  await app.press(/^Test interval and notes/);
  await app.press('Never', 'radio');
  await app.press('Save');

  expect(await screen.findByText('Test both')).toBeOnTheScreen();
  expect(app.assets()).toMatchObject([
    {
      name: 'Truck 14',
      kind: 'heavy_duty',
      vin: VIN,
      make: 'Peterbilt',
      model: '579',
      year: 2020,
      batteryCode: '036000291452',
      batteryCount: 2,
      batteryLabels: ['', 'Starter'],
      plate: 'ZZX 4410',
      testIntervalDays: 0,
    },
  ]);
});

test('errors show beside their fields, a VIN’s check digit only warns, and a failed save loses nothing', async () => {
  const app = await open();
  await app.press('Add asset');
  await app.type('Battery code', '12345');
  await app.press('Save');
  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText(/has 12 or 13 digits/)).toBeOnTheScreen();

  await app.type('Name', 'Van');
  await app.type('Battery code', '');
  await app.type('VIN', VIN.replace('X3', 'X4'));
  expect(
    await screen.findByText(/check digit doesn’t match/),
  ).toBeOnTheScreen();
  app.device.storage.setMany.mockRejectedValueOnce(
    new AppError('storage_failed'),
  );
  await app.press('Save');
  expect(app.assets()).toEqual([]);
  await app.press('Save');
  expect(app.assets()).toMatchObject([{ name: 'Van' }]);
});

async function editWhileTeammate(change) {
  const van = buildAsset({ name: 'Van', year: 2019 });
  const app = await openForm({ assets: [van] });
  await app.type('Name', 'Blue van');
  await app.type('Year', '');
  await uploadRecords(app.me, { assets: [change(van)] });
  await app.sync();
  return app;
}

test('an edit keeps a teammate’s change to another field', async () => {
  const app = await editWhileTeammate(van => edited(van, { make: 'Ford' }));
  await app.press('Save');
  expect(app.assets()).toMatchObject([{ name: 'Blue van', make: 'Ford' }]);
  expect(app.assets()[0].year ?? null).toBeNull();
});

test('a new label keeps one that a teammate gave another battery meanwhile', async () => {
  const boat = buildAsset({ name: 'Launch', batteryCount: 2 });
  const app = await openForm({ assets: [boat] });
  await app.press(/^Battery labels/);
  await app.type('Battery 2', 'Starter');
  await uploadRecords(app.me, {
    assets: [edited(boat, { batteryLabels: ['House'] })],
  });
  await app.sync();
  await app.press('Save');
  expect(app.assets()).toMatchObject([{ batteryLabels: ['House', 'Starter'] }]);
});

test('an edit of an asset that a teammate deleted restores it', async () => {
  const app = await editWhileTeammate(deleted);
  expect(screen.getByText('This asset has been deleted')).toBeOnTheScreen();
  await app.press('Save');
  await app.sync();
  expect(app.assets()).toMatchObject([{ name: 'Blue van' }]);
});

test('fewer batteries are saved only after a question, when that hides a finding', async () => {
  const truck = buildAsset({ name: 'Truck', batteryCount: 4 });
  const failed = buildTest({
    assetId: truck.id,
    position: 4,
    reading: { measuredCca: 300 },
  });
  const app = await openForm({ assets: [truck], tests: [failed] });
  await app.press('One battery fewer');
  await app.press('Save');
  expect(await screen.findByText('Hide a finding?')).toBeOnTheScreen();
  await app.press('Cancel');
  await screen.findByRole('button', { name: 'Save', busy: false });
  expect(app.assets()).toMatchObject([{ batteryCount: 4 }]);

  await app.press('Save');
  await app.press('Lower it anyway');
  await screen.findByText('Test all');
  expect(app.assets()).toMatchObject([{ batteryCount: 3 }]);
});

test('Undo brings a deleted asset back with its tests', async () => {
  const van = buildAsset({ name: 'Van' });
  const app = await openForm({
    assets: [van],
    tests: [buildTest({ assetId: van.id })],
  });
  await app.press('Delete asset');
  await app.press('Delete');
  await screen.findByText('No assets yet');
  await app.sync();
  await app.press('Undo');
  await screen.findByText('Van');
  expect(selectTestsOfAsset(app.store.getState(), van.id)).toHaveLength(1);
});
