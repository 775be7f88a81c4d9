import { fireEvent, screen, within } from '@testing-library/react-native';
import { selectWorkCounts } from '../../src/Store/fleet.js';
import { batteryTestOf } from '../../test/datedTests.js';
import { buildAsset } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { createStandInServer } from '../../test/standInServer/index.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const VIN = '1XPBD49X3LD900505';
const FLAT = { reading: { ocv: 12 } };

const button = name => screen.queryByRole('button', { name });
const findings = () => within(screen.getByLabelText('Findings'));
const workOf = app =>
  selectWorkCounts(app.store.getState(), { now: Date.now() });
const roundOf = (asset, daysAgo, healths, fields) =>
  healths.map((pct, index) =>
    batteryTestOf(asset, daysAgo, pct, { position: index + 1, ...fields }),
  );

async function openPage(asset, tests, options) {
  const app = await renderApp({ assets: [asset], tests, ...options });
  await app.pressText('Assets');
  await app.pressText(asset.name);
  return app;
}

function tapChart(name, locationX, locationY) {
  const chart = () => screen.getByRole('img', { name });
  fireEvent(chart(), 'layout', { nativeEvent: { layout: { width: 320 } } });
  fireEvent(chart(), 'responderRelease', {
    nativeEvent: { locationX, locationY },
  });
}

describe('findings', () => {
  test('a system’s fault shows though every battery is good', async () => {
    const truck = buildAsset({ batteryCount: 2 });
    await openPage(
      truck,
      roundOf(truck, 1, [90, 92], { reading: { chargeV: 16.4, crankV: 8.4 } }),
    );
    const [charging, starting] = findings().getAllByRole('button');

    expect(charging).toHaveTextContent(
      /Charging high.*16.40 V.*Fix this before fitting a battery/,
    );
    expect(starting).toHaveTextContent(/Starting low.*8.40 V/);
    expect(button('Fit new')).toBeNull();
  });

  test('Declined keeps them in view and off the lists, until it is undone', async () => {
    const van = buildAsset();
    const app = await openPage(van, [batteryTestOf(van, 1, 50)]);
    await app.press('Declined');
    await screen.findByText('Undo declined');

    expect(
      findings().getByRole('button', { name: /Replace/ }),
    ).toHaveTextContent(/Declined/);
    expect(workOf(app).replace).toBe(0);
    await app.press('Undo declined');
    expect(workOf(app).replace).toBe(1);
  });

  test('a long string folds its findings, and gives the untested one row', async () => {
    const ups = buildAsset({ kind: 'ups', batteryCount: 20 });
    const app = await openPage(ups, roundOf(ups, 1, Array(8).fill(50)));

    expect(findings().getAllByText(/: Replace$/)).toHaveLength(5);
    expect(
      findings().getByText('12 of 20 batteries: Not tested'),
    ).toBeOnTheScreen();
    expect(
      findings().getByText(/replacing the whole string/),
    ).toBeOnTheScreen();
    await app.press('Show all 8 findings');
    expect(findings().getAllByText(/: Replace$/)).toHaveLength(8);
  });

  test('a connection that counts other batteries adds findings, clears none, and is named', async () => {
    const server = createStandInServer();
    const fleet = await server.createAdmin('Valley Haulage');
    const shop = await server.createAdmin('Dockside Garage');
    await server.connect(fleet, shop);
    const ours = buildAsset({ name: 'Unit 1018', vin: VIN, batteryCount: 2 });
    const theirs = buildAsset({ vin: VIN, batteryCount: 3 });
    await uploadRecords(shop, {
      assets: [theirs],
      tests: roundOf(theirs, 0, [95, 40]),
    });
    const app = await openPage(ours, roundOf(ours, 5, [50, 90]), {
      server,
      signedInAs: fleet,
    });

    expect(
      screen.getByText(
        'Dockside Garage counts 3 batteries here, and you count 2',
      ),
    ).toBeOnTheScreen();
    expect(findings().getByText('Battery 1: Replace')).toBeOnTheScreen();
    await app.user.press(findings().getByText(/40%.*By Dockside Garage/));
    expect(
      await screen.findByText('This test is read-only.'),
    ).toBeOnTheScreen();
    expect(button('Delete')).toBeNull();
  });
});

describe('charts', () => {
  test('each battery has its own line and estimate, and a point opens its test', async () => {
    const boat = buildAsset({
      batteryCount: 2,
      batteryLabels: ['House', 'Starter'],
    });
    const app = await openPage(boat, [
      ...roundOf(boat, 200, [98, 61]),
      batteryTestOf(boat, 100, 92, { position: 1 }),
      batteryTestOf(boat, 100, 99, { position: 2, newBattery: true }),
      ...roundOf(boat, 1, [86, 97]),
    ]);

    expect(
      screen.getByText(/^Battery 1 \(House\) may reach 70% around/),
    ).toBeOnTheScreen();
    expect(screen.getAllByText('2 Starter')).toHaveLength(2);
    tapChart(
      /\(House\): 3 tests.*\(Starter\): 61%.*\(Starter\): 2 tests, from 99%/,
      50,
      130,
    );
    await app.pressText('61% health');
    expect(
      await screen.findByText(/gives 610 of its rated 1,000 CCA/),
    ).toBeOnTheScreen();
  });

  test('a flat battery is marked provisional, and is never the weakest', async () => {
    const ups = buildAsset({ kind: 'ups', batteryCount: 8 });
    const app = await openPage(ups, [
      ...roundOf(ups, 1, [90, 91, 64]),
      batteryTestOf(ups, 1, 35, { position: 4, ...FLAT }),
    ]);

    expect(screen.getByText('Battery 3 is the weakest')).toBeOnTheScreen();
    await app.press('Next battery');
    expect(screen.getByText(/^35% \(provisional\)/)).toBeOnTheScreen();
    tapChart(/of 8 batteries. The weakest is battery 3, at 64%/, 50, 80);
    expect(screen.getByText('90% health')).toBeOnTheScreen();
  });

  test('the chart’s card moves on to a new test', async () => {
    const van = buildAsset();
    const app = await openPage(van, [
      batteryTestOf(van, 60, 96),
      batteryTestOf(van, 30, 95),
    ]);
    tapChart(/over time/, 50, 20);
    expect(screen.getAllByText('96% health')).toHaveLength(2);

    await uploadRecords(app.me, { tests: [batteryTestOf(van, 1, 94)] });
    await app.sync();
    expect(screen.getAllByText('96% health')).toHaveLength(1);
    expect(screen.getByText('940 CCA · 12.68 V')).toBeOnTheScreen();
  });
});

test('a visit is one row with its job, and opens its summary', async () => {
  const truck = buildAsset({ batteryCount: 3 });
  const app = await openPage(
    truck,
    roundOf(truck, 1, [90, 91, 92], { jobNumber: '20417' }),
  );
  await app.pressText('3 of 3 · Job 20417');
  expect(await screen.findByText('3 of 3 tested')).toBeOnTheScreen();
});

test('an archived asset leaves the lists, and can be brought back', async () => {
  const van = buildAsset();
  const app = await openPage(van, [batteryTestOf(van, 1, 50)]);
  await app.press('More actions');
  await app.pressText('Archive');
  await screen.findByText('Archived');
  expect(workOf(app).replace).toBe(0);
  await app.press('Bring back');
  expect(workOf(app).replace).toBe(1);
});

test('one car’s page shows its details, and nothing of a fleet', async () => {
  const car = buildAsset({
    vin: VIN,
    plate: 'ZZX 4410',
    customerName: 'Quay Bakery',
  });
  const app = await openPage(car, [batteryTestOf(car, 1, 90)]);
  await app.press('More actions');

  expect(screen.getByText('ZZX 4410')).toBeOnTheScreen();
  expect(screen.getByText('Quay Bakery')).toBeOnTheScreen();
  expect(screen.getByText(/^Next test: /)).toBeOnTheScreen();
  expect(
    screen.queryAllByText(/Battery 1|batteries|round|visit|group|merge|label/i),
  ).toEqual([]);
});

describe('a battery in place', () => {
  const monthsAgo = months => {
    const date = new Date();
    date.setMonth(date.getMonth() - months, 1);
    return date;
  };

  test('takes a fitting date and a warranty, which then show on its tile and its finding', async () => {
    const truck = buildAsset({ batteryCount: 2 });
    const app = await openPage(truck, roundOf(truck, 1, [90, 55]));
    const fitted = monthsAgo(14);
    await app.press(/^Battery 2: Replace, 55%/);
    await app.press(/Battery details/);
    await app.pickDate('Fitting date', fitted);
    await app.type('Warranty in months', '24');
    await app.press('Save');
    expect(await screen.findByText('14 months')).toBeOnTheScreen();
    expect(findings().getByText(/^In warranty until /)).toBeOnTheScreen();
  });

  test('tells a technician who has not tested it how to set its details', async () => {
    const server = createStandInServer();
    const admin = await server.createAdmin();
    const van = buildAsset();
    await uploadRecords(admin, {
      assets: [van],
      tests: [batteryTestOf(van, 1, 90)],
    });
    const app = await openPage(van, [], {
      server,
      signedInAs: server.addTechnician(admin),
      assets: [],
    });
    await app.pressText('12 V AGM · 1,000 CCA');

    expect(
      screen.getByText(/once you have tested this battery/),
    ).toBeOnTheScreen();
    expect(button(/Battery details/)).toBeNull();
  });
});
