import { screen } from '@testing-library/react-native';
import { AppError } from '../../rules/support/appError.js';
import { buildAsset, buildGroup, buildTest } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';
import { chooseGroup } from '../../src/Store/groups.js';
import {
  editSavedTest,
  openReview,
  save,
  scanVin,
  UPC,
  VIN,
} from './support/reviewing.js';

test('a failed write is shown, and Review keeps what was typed', async () => {
  const app = await openReview();
  await app.type('Notes', 'Corroded clamp');
  app.device.storage.setMany.mockRejectedValueOnce(
    new AppError('storage_failed'),
  );
  await app.press('Save');
  expect(await screen.findByText(/storage/)).toBeOnTheScreen();
  expect(await save(app)).toMatchObject({ notes: 'Corroded clamp' });
});

test('notes past the limit are refused, not cut', async () => {
  const app = await openReview();
  await app.type('Notes', 'x'.repeat(501));
  await app.press('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/500/);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('x'.repeat(501));
});

test('a linear barcode counts only after two equal frames, and a known VIN picks its asset', async () => {
  const van = buildAsset({ name: 'Parts van', vin: VIN });
  const app = await openReview({ assets: [van] });
  await app.press('Scan VIN');
  for (const text of ['1FTEW1EP9LF900203', VIN]) {
    await app.showCode(text, { symbology: 'code-39', frames: 1 });
  }
  expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
  await app.showCode(VIN, { symbology: 'code-39', frames: 1 });
  expect(await save(app)).toMatchObject({ assetId: van.id });
  expect(app.assets()).toHaveLength(1);
});

test('an unknown VIN makes an asset on Save, with suggestions that can be changed', async () => {
  const app = await openReview();
  await app.press('Scan VIN');
  await app.type('Or type the VIN', VIN.replace('00', 'OO'));
  await app.press('Use this VIN');
  expect(await screen.findByText(/never has I, O or Q/)).toBeOnTheScreen();
  await app.showCode(VIN);

  await app.press('Edit new asset');
  await app.press(/^VIN, make and model/);
  await app.type('Model', 'F-150');
  expect(app.assets()).toEqual([]);
  const { assetId } = await save(app);
  expect(app.assets()).toMatchObject([
    {
      id: assetId,
      name: '2020 Ford F-150 900202',
      vin: VIN,
      make: 'Ford',
      year: 2020,
    },
  ]);
});

test('a battery code lists matching assets first, and attaches none by itself', async () => {
  const assets = [
    buildAsset({ name: 'Lift B', batteryCode: UPC }),
    buildAsset({ name: 'Lift A' }),
  ];
  const app = await openReview({ assets });
  await app.press('Scan battery code');
  await app.showCode(`0${UPC}`, { symbology: 'ean-13' });
  await app.press('Choose asset');
  expect(screen.getAllByText(/^Lift/).map(row => row.props.children)).toEqual([
    'Lift B',
    'Lift A',
  ]);
  await app.press('Close');
  const saved = await save(app);
  expect([saved.batteryCode, saved.assetId ?? null]).toEqual([UPC, null]);
});

test('a search that finds no asset names a new one', async () => {
  const app = await openReview();
  await app.press('Choose asset');
  await app.type('Search', 'Tender');
  await app.press(/New asset/);
  await save(app);
  expect(app.assets()).toMatchObject([{ name: 'Tender' }]);
});

test('asks for the position only among several batteries, and offers "New battery" only after earlier tests', async () => {
  const car = buildAsset({ name: 'Coupe' });
  const truck = buildAsset({ name: 'Truck 9', batteryCount: 2 });
  const app = await openReview({
    assets: [car, truck],
    tests: [buildTest({ assetId: truck.id, position: 2 })],
  });
  await app.press('Choose asset');
  await app.press(/Coupe/);
  expect(screen.queryByText('Which battery?')).toBeNull();

  await app.press('Choose asset');
  await app.press(/Truck 9/);
  await app.press('Save');
  expect(
    await screen.findByText('Say which battery you tested.'),
  ).toBeOnTheScreen();
  await app.press('1', 'radio');
  expect(screen.queryByText('New battery')).toBeNull();
  await app.press('2', 'radio');
  await app.press(/^New battery/, 'switch');
  expect(await save(app)).toMatchObject({
    assetId: truck.id,
    position: 2,
    newBattery: true,
  });
});

test('an abandoned new asset or position does not block Save', async () => {
  const app = await openReview();
  await app.press('Choose asset');
  await app.press(/New asset/);
  await app.type('Number of batteries', '4');
  await app.press('Save');
  await screen.findByText('Say which battery you tested.');
  await app.press('Remove asset');
  expect((await save(app)).assetId ?? null).toBeNull();
  expect(app.assets()).toEqual([]);
});

test('scanning a VIN keeps what was typed about the new asset', async () => {
  const app = await openReview();
  await app.press('Choose asset');
  await app.press(/New asset/);
  await app.press(/^VIN, make and model/);
  await app.type('Model', 'Ranger');
  await app.press(/^VIN, make and model/);
  await app.press('RV', 'radio');
  await app.press('Scan VIN');
  await app.showCode(VIN);
  await save(app);

  expect(app.assets()).toMatchObject([
    { vin: VIN, kind: 'rv', make: 'Ford', model: 'Ranger' },
  ]);
});

test('a walk-in’s plate and customer make an asset whose name gives neither away', async () => {
  const app = await openReview();
  expect(screen.queryByLabelText('Plate')).toBeNull();
  await app.press(/^Customer and job/);
  await app.type('Plate', 'ZZX 4410');
  await app.type('Customer name', 'Quay Bakery');
  await app.type('Job number', '20417');
  expect(screen.queryByText(/group/i)).toBeNull();
  const saved = await save(app);

  expect(saved).toMatchObject({ jobNumber: '20417', datedBy: 'phone' });
  expect(app.assets()).toMatchObject([
    {
      id: saved.assetId,
      plate: 'ZZX 4410',
      customerName: 'Quay Bakery',
      name: expect.stringMatching(/^Car, /),
    },
  ]);
});

test('a known plate offers its asset, and only what was typed is saved on it', async () => {
  const van = buildAsset({
    name: 'Van 7',
    plate: 'ZZX 4410',
    customerName: 'Old name',
  });
  const app = await openReview({ assets: [van] });
  await app.press(/^Customer and job/);
  await app.type('Customer phone', '555 0142');
  await app.type('Plate', 'zzx-4410');
  await app.press('Use it');
  await uploadRecords(app.me, {
    assets: [
      {
        id: van.id,
        customerName: 'Quay Bakery',
        updatedAt: new Date().toISOString(),
      },
    ],
  });
  await app.sync();
  await save(app);

  expect(app.assets()).toMatchObject([
    {
      plate: 'ZZX 4410',
      customerName: 'Quay Bakery',
      customerPhone: '555 0142',
    },
  ]);
});

test('a new asset starts in the chosen group, and shows it', async () => {
  const north = buildGroup({ name: 'North depot' });
  const app = await openReview({ groups: [north] });
  await app.store.dispatch(chooseGroup(north.id));
  await scanVin(app, VIN);
  expect(screen.getByText('North depot')).toBeOnTheScreen();
  await save(app);
  expect(app.assets()).toMatchObject([{ groupId: north.id }]);
});

test('a battery’s serial, fitting date and warranty are checked while folded, and its code can be edited', async () => {
  const app = await openReview();
  await app.press(/^Age and warranty/);
  await app.press('Scan battery serial');
  await app.showCode('GX-77120', { symbology: 'code-128' });
  await app.pickDate('Fitting date', new Date(2025, 2, 4));
  await app.type('Warranty in months', 'three');
  await app.press(/^Age and warranty/);
  await app.press('Save');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  await app.type('Warranty in months', '36');
  await save(app);

  const edited = await editSavedTest(app, async () => {
    await app.press('Scan battery code');
    await app.showCode(UPC, { symbology: 'upc-a' });
  });
  expect(edited).toMatchObject({
    batterySerial: 'GX-77120',
    fittedOn: '2025-03-04',
    warrantyMonths: 36,
    batteryCode: UPC,
  });
});
