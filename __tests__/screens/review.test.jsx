import { fireEvent, screen } from '@testing-library/react-native';
import { AppError } from '../../rules/appError.js';
import { selectAssets } from '../../src/Store/assets.js';
import { selectRecentTests } from '../../src/Store/tests.js';
import { buildAsset, buildCode, buildTest } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';

const VIN = '1FTEW1EP9LF900202';
const UPC = '614141900312';

const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function openReview(records) {
  const app = await renderApp(records);
  await app.press('New test');
  await app.showCode(buildCode({ testedAt: new Date().toISOString() }));
  return app;
}

async function save(app) {
  await app.press('Save');
  await screen.findByText('Test saved');
  return selectRecentTests(app.store.getState(), { limit: 1 })[0];
}

test('a failed write is shown, and Review keeps what was typed', async () => {
  const app = await openReview();
  type('Notes', 'Corroded clamp');
  app.device.storage.setMany.mockRejectedValueOnce(
    new AppError('storage_failed'),
  );
  await app.press('Save');
  expect(await screen.findByText(/storage/)).toBeOnTheScreen();
  expect(await save(app)).toMatchObject({ notes: 'Corroded clamp' });
});

test('notes past the limit are refused, not cut', async () => {
  const app = await openReview();
  type('Notes', 'x'.repeat(501));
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
  expect(selectAssets(app.store.getState())).toHaveLength(1);
});

test('an unknown VIN makes an asset on Save, with suggestions that can be changed', async () => {
  const app = await openReview();
  await app.press('Scan VIN');
  type('Or type the VIN', VIN.replace('00', 'OO'));
  await app.press('Use this VIN');
  expect(await screen.findByText(/never has I, O or Q/)).toBeOnTheScreen();
  await app.showCode(VIN);

  await app.press('Edit new asset');
  type('Model', 'F-150');
  expect(selectAssets(app.store.getState())).toEqual([]);
  const { assetId } = await save(app);
  expect(selectAssets(app.store.getState())).toMatchObject([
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
  type('Search', 'Tender');
  await app.press(/New asset/);
  await save(app);
  expect(selectAssets(app.store.getState())).toMatchObject([
    { name: 'Tender' },
  ]);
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
  type('Batteries', '4');
  await app.press('Save');
  await screen.findByText('Say which battery you tested.');
  await app.press('Remove asset');
  expect((await save(app)).assetId ?? null).toBeNull();
  expect(selectAssets(app.store.getState())).toEqual([]);
});

test('scanning a VIN keeps what was typed about the new asset', async () => {
  const app = await openReview();
  await app.press('Choose asset');
  await app.press(/New asset/);
  await app.type('Model', 'Ranger');
  await app.press('RV', 'radio');
  await app.press('Scan VIN');
  await app.showCode(VIN);
  await save(app);

  expect(selectAssets(app.store.getState())).toMatchObject([
    { vin: VIN, kind: 'rv', make: 'Ford', model: 'Ranger' },
  ]);
});
