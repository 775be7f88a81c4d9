import { screen } from '@testing-library/react-native';
import { buildAsset } from '../../test/records.js';
import {
  chooseAsset,
  editSavedTest,
  openReview,
  save,
  scanVin,
  TRUCK_VIN,
  VIN,
} from './support/reviewing.js';

describe('a VIN and an asset that has none', () => {
  const van = buildAsset({ name: 'Van 7', kind: 'rv' });
  const pickVan = app => chooseAsset(app, 'Van 7');
  const scan = app => scanVin(app, VIN);

  test.each([
    ['the asset', [pickVan, scan]],
    ['the VIN', [scan, pickVan]],
  ])('are joined on request, with %s first', async (_, steps) => {
    const app = await openReview({ assets: [van] });
    for (const step of steps) {
      await step(app);
    }
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    await app.press('Add this VIN to Van 7');
    expect(await save(app)).toMatchObject({ assetId: van.id });
    expect(app.assets()).toMatchObject([
      { name: 'Van 7', kind: 'rv', vin: VIN, make: 'Ford' },
    ]);
  });

  test('stay apart when it is another vehicle’s', async () => {
    const app = await openReview({ assets: [van] });
    await pickVan(app);
    await scan(app);
    await app.press('It is a new vehicle');
    const { assetId } = await save(app);
    expect(app.assets().map(({ id, vin }) => [id, vin ?? null])).toEqual([
      [assetId, VIN],
      [van.id, null],
    ]);
  });
});

test('naming a scanned vehicle keeps its VIN, and a corrected VIN replaces only what was suggested', async () => {
  const app = await openReview();
  await scanVin(app, VIN);
  await app.press('Choose asset');
  await app.type('Search', 'Yard pickup');
  await app.pressText('New asset');
  await app.press('Car', 'radio');
  await app.press(/^VIN, make and model/);
  expect(screen.getByLabelText('VIN')).toHaveDisplayValue(VIN);
  await app.type('Year', '20');
  await app.press(/^VIN, make and model/);
  await scanVin(app, TRUCK_VIN);
  await app.press('Save');
  expect(await screen.findByText(/^Enter a year from/)).toBeOnTheScreen();
  await app.type('Year', '2019');
  await save(app);

  expect(app.assets()).toMatchObject([
    {
      name: 'Yard pickup',
      vin: TRUCK_VIN,
      make: 'Freightliner',
      kind: 'car',
      year: 2019,
    },
  ]);
});

describe('a wrong VIN that was saved', () => {
  async function correct(records) {
    const app = await openReview(records);
    await scanVin(app, VIN);
    await save(app);
    const { assetId } = await editSavedTest(app, () => scanVin(app, TRUCK_VIN));
    return { assetId, assets: app.assets() };
  }

  test('is corrected on the asset that it made', async () => {
    const { assetId, assets } = await correct();
    expect(assets).toMatchObject([
      {
        id: assetId,
        vin: TRUCK_VIN,
        name: '2021 Freightliner 900404',
        kind: 'heavy_duty',
      },
    ]);
  });

  test('leaves no empty asset when the right one is known', async () => {
    const truck = buildAsset({ name: 'Truck 4', vin: TRUCK_VIN });
    expect(await correct({ assets: [truck] })).toMatchObject({
      assetId: truck.id,
      assets: [{ name: 'Truck 4' }],
    });
  });
});
