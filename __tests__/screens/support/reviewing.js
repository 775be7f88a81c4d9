import { screen } from '@testing-library/react-native';
import { selectAssets } from '../../../src/Store/assets.js';
import { selectRecentTests } from '../../../src/Store/tests.js';
import { buildCode } from '../../../test/records.js';
import { renderApp } from '../../../test/renderApp.jsx';

export const VIN = '1FTEW1EP9LF900202';
export const TRUCK_VIN = '3AKJHHDR0MS900404';
export const UPC = '614141900312';

export const minutesAgo = minutes =>
  new Date(Date.now() - minutes * 60_000).toISOString();

export async function scanCode(app, reading) {
  await app.press('New test');
  await app.showCode(buildCode({ testedAt: minutesAgo(0), ...reading }));
}

export async function openApp(options) {
  const app = await renderApp(options);
  app.assets = () => selectAssets(app.store.getState());
  return app;
}

export async function openReview(options, reading) {
  const app = await openApp(options);
  await scanCode(app, reading);
  return app;
}

export async function scanVin(app, vin) {
  await app.pressText('Scan VIN');
  await app.showCode(vin);
}

export async function chooseAsset(app, name) {
  await app.press('Choose asset');
  await app.pressText(name);
}

const lastSaved = app =>
  selectRecentTests(app.store.getState(), { limit: 1 })[0];

export async function save(app) {
  await app.press('Save');
  await screen.findByRole('button', { name: 'Edit test' });
  return lastSaved(app);
}

export async function editSavedTest(app, change) {
  await app.press('Edit test');
  await change();
  return save(app);
}
