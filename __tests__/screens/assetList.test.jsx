import { act, screen } from '@testing-library/react-native';
import { saveAsset } from '../../src/Store/edits/assetEdits.js';
import { testOf } from '../../test/datedTests.js';
import { buildAsset } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { rowOf, textsLike } from '../../test/screenQueries.js';

const VIN = '1XPBD49X3LD900505';

async function openAssets(records) {
  const app = await renderApp(records);
  await app.pressText('Assets');
  return app;
}

test('it shows each standing, keeps one VIN together, and filters', async () => {
  const truck = buildAsset({
    name: 'Unit 2',
    kind: 'heavy_duty',
    vin: VIN,
    batteryCount: 2,
  });
  const app = await openAssets({
    assets: [truck, buildAsset({ name: 'Unit 10 Café', kind: 'marine' })],
    tests: [
      testOf(truck, 9, { position: 1, ocv: 9 }),
      testOf(truck, 2, { position: 2, measuredCca: 600 }),
      testOf(truck, 1, { position: 1 }),
    ],
  });
  // The server would merge the two.
  await app.setOnline(false);
  await act(() =>
    app.store.dispatch(saveAsset({ name: 'Unit 30', kind: 'car', vin: VIN })),
  );
  expect(textsLike(/^Unit/)).toEqual(['Unit 2', 'Unit 30', 'Unit 10 Café']);
  expect(screen.getAllByText('Same VIN')).toHaveLength(2);
  expect(rowOf('Unit 2')).toHaveTextContent(/Replace.*Battery 2/);

  await app.press('Heavy duty', 'radio');
  expect(textsLike(/^Unit/)).toEqual(['Unit 2']);
  await app.type('Search', 'CAFE');
  expect(await screen.findByText('No asset matches')).toBeOnTheScreen();
  await app.press('All', 'radio');
  expect(textsLike(/^Unit/)).toEqual(['Unit 10 Café']);
});

test('only an asset with no finding is Good', async () => {
  const [sound, faulty, stale, string, declined] = [1, 1, 1, 8, 1].map(
    (batteryCount, index) =>
      buildAsset({ name: `Unit ${index}`, batteryCount }),
  );
  const failed = testOf(declined, 2, { measuredCca: 500 });
  await openAssets({
    assets: [
      sound,
      faulty,
      stale,
      string,
      { ...declined, declinedTestIds: [failed.id] },
    ],
    tests: [
      testOf(sound, 2),
      testOf(faulty, 2, { chargeV: 16.4, crankV: 8.4 }),
      testOf(stale, 100.5),
      ...[1, 2, 3].map(position => testOf(string, 2, { position })),
      failed,
    ],
  });
  expect(textsLike(/^Good$/)).toHaveLength(1);
  expect(rowOf('Unit 1')).toHaveTextContent(/Charging high.*Starting low/);
  expect(rowOf('Unit 2')).toHaveTextContent(/Overdue.*10 days late/);
  expect(rowOf('Unit 3')).toHaveTextContent(/Not tested.*5\sbatteries/);
  expect(rowOf('Unit 4')).toHaveTextContent(/Replace.*Declined/);
});

test('archived assets are out of the way, but a chip and a search reach them', async () => {
  const app = await openAssets({
    assets: [
      buildAsset({ name: 'Unit 1', archivedAt: new Date().toISOString() }),
      buildAsset({ name: 'Unit 2' }),
    ],
  });
  expect(textsLike(/^Unit/)).toEqual(['Unit 2']);
  await app.type('Search', 'unit');
  expect(textsLike(/^Unit/)).toEqual(['Unit 2', 'Unit 1']);
  expect(screen.getByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
  await app.press('Archived', 'radio');
  expect(textsLike(/^Unit/)).toEqual(['Unit 1']);
});

test('a search and a chip do not hide the asset just added', async () => {
  const app = await openAssets({
    assets: [buildAsset({ name: 'Pilot boat', kind: 'marine' }), buildAsset()],
  });
  await app.press('Marine', 'radio');
  await app.type('Search', 'pilot');
  await act(() =>
    app.store.dispatch(saveAsset({ name: 'Hatchback', kind: 'car' })),
  );
  expect(await screen.findByText('Hatchback')).toBeOnTheScreen();
});

test('someone with one car meets no filters, groups, positions or rounds', async () => {
  const car = buildAsset({ name: 'Hatchback' });
  const app = await openAssets({ assets: [car], tests: [testOf(car, 1)] });
  expect(screen.queryByLabelText('Search')).toBeNull();
  expect(textsLike(/group|select/i)).toEqual([]);
  await app.press(/Hatchback/);
  expect(textsLike(/Battery 1|round|batteries|group/i)).toEqual([]);
  await app.press('Test battery');
  expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
});
