import { screen } from '@testing-library/react-native';
import { AppError } from '../../rules/appError.js';
import { selectAssets } from '../../src/Store/assets.js';
import { renderApp } from '../../test/renderApp.jsx';

async function open(records, tab = 'Assets') {
  const app = await renderApp(records);
  app.assets = () => selectAssets(app.store.getState());
  await app.pressText(tab);
  return app;
}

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
