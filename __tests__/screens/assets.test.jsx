import { fireEvent, screen } from '@testing-library/react-native';
import { AppError } from '../../rules/appError.js';
import { DAY_MS } from '../../rules/history.js';
import { selectAssets } from '../../src/Store/assets.js';
import { buildAsset, buildTest, deleted, edited } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { uploadRecords } from '../../test/uploadRecords.js';

const VIN = '1XPBD49X3LD900505';

const testOf = (asset, daysAgo, { position, newBattery, ...reading } = {}) =>
  buildTest({
    assetId: asset.id,
    position,
    newBattery,
    reading: {
      testedAt: new Date(Date.now() - daysAgo * DAY_MS).toISOString(),
      ratedCca: 1000,
      measuredCca: 900,
      ...reading,
    },
  });

const textsLike = pattern =>
  screen.queryAllByText(pattern).map(({ props }) => props.children);

async function open(records, tab = 'Assets') {
  const app = await renderApp(records);
  app.assets = () => selectAssets(app.store.getState());
  await app.pressText(tab);
  return app;
}

describe('the list', () => {
  test('it shows the worst current verdict, keeps one VIN together, and filters', async () => {
    const truck = buildAsset({
      name: 'Unit 2',
      kind: 'heavy_duty',
      vin: VIN,
      batteryCount: 2,
    });
    const app = await open({
      assets: [
        truck,
        buildAsset({ name: 'Unit 10 Café', kind: 'marine' }),
        buildAsset({ name: 'Unit 30', vin: VIN }),
      ],
      tests: [
        testOf(truck, 9, { position: 1, ocv: 9 }),
        testOf(truck, 2, { position: 2, measuredCca: 600 }),
        testOf(truck, 1, { position: 1 }),
      ],
    });
    expect(textsLike(/^Unit/)).toEqual(['Unit 2', 'Unit 30', 'Unit 10 Café']);
    expect(screen.getAllByText('Same VIN')).toHaveLength(2);
    expect(screen.getByRole('button', { name: /Unit 2/ })).toHaveTextContent(
      /Replace.*60% health/,
    );

    await app.press('Heavy duty', 'radio');
    expect(textsLike(/^Unit/)).toEqual(['Unit 2']);
    await app.type('Search', 'CAFE');
    expect(await screen.findByText('No asset matches')).toBeOnTheScreen();
    await app.press('All', 'radio');
    expect(textsLike(/^Unit/)).toEqual(['Unit 10 Café']);
  });

  test('someone with one car meets no filters, positions or rounds', async () => {
    const car = buildAsset({ name: 'Hatchback' });
    const app = await open({ assets: [car], tests: [testOf(car, 1)] });
    expect(screen.queryByLabelText('Search')).toBeNull();
    await app.press(/Hatchback/);
    expect(textsLike(/Battery 1|round|batteries/i)).toEqual([]);
    await app.press('Test battery');
    expect(
      await screen.findByRole('heading', { name: 'New test' }),
    ).toBeOnTheScreen();
  });

  test('each work list says why an asset is on it', async () => {
    const [truck, stale, unseen, fresh] = [4, 1, 1, 1].map(
      (batteryCount, index) =>
        buildAsset({ name: `Unit ${index}`, batteryCount }),
    );
    const tests = [
      testOf(truck, 1, { position: 1, measuredCca: 500 }),
      testOf(truck, 1, { position: 2, ocv: 12.1 }),
      testOf(truck, 1, { position: 3, ocv: 9 }),
      testOf(stale, 91),
      testOf(fresh, 89),
    ];
    const app = await open(
      { assets: [truck, stale, unseen, fresh], tests },
      'Home',
    );
    await app.press('Replace: 1');
    expect(screen.getByText('Batteries 1, 3')).toBeOnTheScreen();
    await app.press('Retest 1', 'radio');
    expect(screen.getByText('Battery 2')).toBeOnTheScreen();
    await app.press('Due 3', 'radio');
    expect(textsLike(/^Unit/).sort()).toEqual(['Unit 0', 'Unit 1', 'Unit 2']);
    expect(screen.getByText('1 of 4 never tested')).toBeOnTheScreen();
    expect(screen.getByText('Never tested')).toBeOnTheScreen();
  });
});

describe('the form', () => {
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
    const app = await open({ assets: [van] });
    await app.press(/Van/);
    await app.press('Edit asset');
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

  test('an edit of an asset that a teammate deleted is saved as a new one', async () => {
    const app = await editWhileTeammate(deleted);
    expect(screen.getByText('This asset has been deleted')).toBeOnTheScreen();
    await app.press('Save');
    await app.sync();
    expect(app.assets()).toMatchObject([{ name: 'Blue van' }]);
  });
});

describe('history', () => {
  function tapChart(name, locationX, locationY) {
    const chart = () => screen.getByRole('img', { name });
    fireEvent(chart(), 'layout', { nativeEvent: { layout: { width: 320 } } });
    fireEvent(chart(), 'responderRelease', {
      nativeEvent: { locationX, locationY },
    });
  }

  test('each battery has its own line and estimate, and a point opens its test', async () => {
    const truck = buildAsset({ name: 'Truck', batteryCount: 2 });
    const app = await open({
      assets: [truck],
      tests: [
        testOf(truck, 200, { position: 1, measuredCca: 980 }),
        testOf(truck, 100, { position: 1, measuredCca: 920 }),
        testOf(truck, 0, { position: 1, measuredCca: 860 }),
        testOf(truck, 200, { position: 2, measuredCca: 610 }),
        testOf(truck, 100, { position: 2, measuredCca: 990, newBattery: true }),
        testOf(truck, 0, { position: 2, measuredCca: 970 }),
      ],
    });
    await app.press(/Truck/);
    expect(
      screen.getByText(/^Battery 1 may reach 70% around/),
    ).toBeOnTheScreen();
    tapChart(
      /Battery 1: 3 tests.*Battery 2: 61%.*Battery 2: 2 tests, from 99%/,
      50,
      130,
    );
    await app.pressText('61%');
    expect(await screen.findByText(/gives 610 of its rated/)).toBeOnTheScreen();
  });

  test('a long string shows bars, with the weakest picked out', async () => {
    const ups = buildAsset({ name: 'String', kind: 'ups', batteryCount: 8 });
    const tests = [900, 910, 640, 920].map((measuredCca, index) =>
      testOf(ups, 1, { position: index + 1, measuredCca }),
    );
    const app = await open({ assets: [ups], tests });
    await app.press(/String/);
    expect(screen.getByText('Battery 3 is the weakest')).toBeOnTheScreen();
    tapChart(/of 8 batteries. The weakest is battery 3, at 64%/, 50, 80);
    expect(screen.getByText('90%')).toBeOnTheScreen();
    await app.press('Next battery');
    expect(screen.getByText('91%')).toBeOnTheScreen();
  });
});

describe('import', () => {
  async function choose(app, text) {
    const file = {
      name: 'fleet.csv',
      bytes: new Uint8Array(Buffer.from(text)),
    };
    app.device.files.pickCsv.mockResolvedValueOnce(file);
    await app.press(/^Choose (CSV|another) file/);
  }

  test('the preview names each problem, and the good rows import', async () => {
    const app = await open();
    await app.press('Import assets');
    await choose(app, 'Name,Year,Depot\nVan,2020,North\nBoat,soon,South');
    expect(screen.getByText('Row 3')).toBeOnTheScreen();
    expect(screen.getByText(/Year “soon” Enter a year from/)).toBeOnTheScreen();
    expect(screen.getByText('Depot')).toBeOnTheScreen();
    expect(app.assets()).toEqual([]);
    await app.press('Import 1 asset');
    expect(app.assets()).toMatchObject([{ name: 'Van', year: 2020 }]);
  });

  test('an import that failed part-way adds only the rest when repeated', async () => {
    const app = await open();
    await app.setOnline(false);
    await app.press('Import assets');
    const names = Array.from({ length: 510 }, (_, index) => `Van ${index}`);
    await choose(app, ['name', ...names].join('\n'));
    const { setMany } = app.device.storage;
    setMany
      .mockImplementationOnce(setMany.getMockImplementation())
      .mockRejectedValueOnce(new AppError('storage_failed'));
    await app.press('Import 510 assets');
    expect(app.assets()).toHaveLength(500);
    await app.press('Import 510 assets');
    expect(app.assets().map(({ name }) => name)).toEqual(names);
  });
});
