import { screen } from '@testing-library/react-native';
import { openApp, openReview, save, scanVin } from './support/reviewing.js';

const COACH_OF_1989_OR_2019 = '1M8GDM9AXKP042788';
const COACH_OF_1990_OR_2020 = '1M8GDM9A8LP042788';
const TRAILER = '1UYVS25307Z900001';

const radio = name => screen.getByRole('radio', { name });
const saveButton = () => screen.getByRole('button', { name: 'Save' });

async function review(vin) {
  const app = await openReview();
  await scanVin(app, vin);
  return app;
}

async function assetForm(vin) {
  const app = await openApp();
  await app.pressText('Assets');
  await app.press('Add asset');
  await app.type('VIN', vin);
  return app;
}

describe.each([
  ['Review', review],
  ['the asset form', assetForm],
])('%s', (_, enter) => {
  test('offers both years of a VIN, and stores neither unasked', async () => {
    const app = await enter(COACH_OF_1989_OR_2019);
    expect(radio('1989')).not.toBeChecked();
    expect(radio('2019')).not.toBeChecked();
    await app.press('Save');
    expect(app.assets()).toMatchObject([{ name: 'MCI 042788' }]);
    expect(app.assets()[0].year ?? null).toBeNull();
  });

  test('asks for a kind that the VIN does not tell', async () => {
    const app = await enter(TRAILER);
    expect(radio('Car')).not.toBeChecked();
    expect(saveButton()).toBeDisabled();
    await app.press('Equipment', 'radio');
    await app.press('Save');
    expect(app.assets()).toMatchObject([
      { kind: 'equipment', make: 'Utility', year: 2007 },
    ]);
  });
});

test.each([
  ['stays when the VIN is scanned again', COACH_OF_1989_OR_2019, 2019],
  ['goes with a corrected VIN', COACH_OF_1990_OR_2020, null],
])('a chosen year %s', async (_, secondVin, year) => {
  const app = await review(COACH_OF_1989_OR_2019);
  await app.press('2019', 'radio');
  await scanVin(app, secondVin);
  await save(app);
  expect(app.assets()[0].year ?? null).toBe(year);
});
