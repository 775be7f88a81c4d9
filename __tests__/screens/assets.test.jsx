import { screen } from '@testing-library/react-native';
import { AppError } from '../../rules/appError.js';
import { selectAssets } from '../../src/Store/assets.js';
import { buildAsset, deleted, edited } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { uploadRecords } from '../../test/uploadRecords.js';

const VIN = '1XPBD49X3LD900505';

async function open(records, tab = 'Assets') {
  const app = await renderApp(records);
  app.assets = () => selectAssets(app.store.getState());
  await app.pressText(tab);
  return app;
}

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
    await app.press('More actions');
    await app.press(/^Edit asset/);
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
