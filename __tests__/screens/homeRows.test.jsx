import { act, screen } from '@testing-library/react-native';
import { saveTest } from '../../src/Store/edits/testEdits.js';
import { testOf } from '../../test/datedTests.js';
import { buildAsset, buildCode, buildTest } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { rowOf, textsLike } from '../../test/screenQueries.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const van = buildAsset({ name: 'Van 3' });
const truck = buildAsset({
  name: 'Truck 14',
  kind: 'heavy_duty',
  batteryCount: 4,
});

// One reading for each position. Null skips it.
const visitOf = (daysAgo, readings) =>
  readings.flatMap((reading, index) =>
    reading ? testOf(truck, daysAgo, { position: index + 1, ...reading }) : [],
  );

test.each([
  [{}, /Good.*90% health/],
  [{ chargeV: 16.4 }, /Charging high.*Battery good, 90%/],
  [
    { chargeV: 16.4, crankV: 8.4 },
    /Charging high.*Battery good, 90%.*Starting low/,
  ],
  [{ measuredCca: 440, chargeV: 16.4 }, /Replace.*and charging high/],
  [
    { measuredCca: 440, chargeV: 12, crankV: 8.4 },
    /Replace.*44% health.*Charging low.*Starting low/,
  ],
  [{ measuredCca: 350, ocv: 12 }, /Charge and retest.*35% \(provisional\)/],
])(
  'the row of a test that read %j says all that it found',
  async (reading, words) => {
    await renderApp({ assets: [van], tests: [testOf(van, 3, reading)] });
    expect(rowOf('Van 3')).toHaveTextContent(words);
  },
);

test('a battery that fell fast reads Watch, under the day that it was saved', async () => {
  await renderApp({
    assets: [van],
    tests: [
      testOf(van, 60, { measuredCca: 990 }),
      testOf(van, 3, { measuredCca: 720 }),
    ],
  });
  expect(textsLike(/^(Watch|Good|\w+ \d+, \d{4})$/)).toEqual([
    expect.stringMatching(/\d{4}$/),
    'Watch',
    expect.stringMatching(/\d{4}$/),
    'Good',
  ]);
});

test.each([
  [[{}, {}, { measuredCca: 850 }, {}], /Good.*4\sbatteries.*lowest 85%/],
  [[{}, { measuredCca: 440 }, {}, {}], /Replace.*Battery 2/],
  [
    [{}, { measuredCca: 440 }, {}, { chargeV: 16.1 }],
    /Replace.*and charging high/,
  ],
  [[{}, {}, { measuredCca: 720 }, {}], /Watch.*Battery 3/],
  [[{}, { measuredCca: 440 }, null, {}], /Replace.*3 of 4 tested/],
])('a visit that read %j is one row', async (readings, words) => {
  await renderApp({ assets: [truck], tests: visitOf(3, readings) });
  expect(rowOf('Truck 14')).toHaveTextContent(words);
});

test('a visit that skipped a battery is not Good on the strength of an earlier one, and opens its summary', async () => {
  const app = await renderApp({
    assets: [truck],
    tests: [
      ...visitOf(20, [{}, {}, {}, {}]),
      ...visitOf(3, [{}, {}, null, {}]),
    ],
  });
  const [latest, earlier] = screen.getAllByRole('button', { name: /Truck 14/ });
  expect(latest).toHaveTextContent(/3 of 4 tested/);
  expect(latest).not.toHaveTextContent(/Good/);
  expect(earlier).toHaveTextContent(/Good/);

  await app.user.press(latest);
  expect(
    await screen.findByRole('button', { name: 'Report' }),
  ).toBeOnTheScreen();
});

test('a connection’s test says who made it', async () => {
  const app = await renderApp();
  const partner = await app.server.createAdmin('Quayside Batteries');
  await app.server.connect(app.me, partner);
  const createdAt = new Date(Date.now() + 1000).toISOString();
  await uploadRecords(partner, {
    assets: [van],
    tests: [buildTest({ assetId: van.id, createdAt })],
  });
  await app.sync();
  expect(rowOf('Van 3')).toHaveTextContent(/By Quayside Batteries/);
});

test('a walk-in’s row shows its plate', async () => {
  const walkIn = buildAsset({ name: 'Car, Jan 8', plate: 'ZZX 4410' });
  await renderApp({ assets: [walkIn], tests: [testOf(walkIn, 3)] });
  expect(rowOf('Car, Jan 8')).toHaveTextContent(/ZZX 4410/);
});

test('a search outlasts a teammate’s test, but not one saved here', async () => {
  const app = await renderApp({ assets: [van], tests: [testOf(van, 3)] });
  await app.type('Search', 'van');
  await uploadRecords(app.me, { tests: [testOf(van, 0)] });
  await app.sync();
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('van');

  await act(() => app.store.dispatch(saveTest({ rawCode: buildCode() })));
  expect(await screen.findByText('No asset')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
});

test('a search for an asset with no test leads to it', async () => {
  const app = await renderApp({
    assets: [van, truck],
    tests: [testOf(van, 3)],
  });
  await app.type('Search', 'truck');
  await app.press('Show the matching asset');
  expect(await screen.findByText('Truck 14')).toBeOnTheScreen();
  expect(screen.queryByText('Van 3')).toBeNull();
});

test('one battery of several says so, and its row’s title finds it', async () => {
  const boat = buildAsset({
    name: 'Pilot boat',
    batteryCount: 2,
    batteryLabels: ['House', 'Starter'],
  });
  const app = await renderApp({
    assets: [boat],
    tests: [testOf(boat, 3, { position: 2 })],
  });
  await app.type('Search', 'Pilot boat · Battery 2 (Starter)');
  expect(rowOf('Pilot boat')).toHaveTextContent(/1 of 2 tested/);
});
