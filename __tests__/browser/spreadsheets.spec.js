import { readFile } from 'node:fs/promises';
import { readXlsxObjects, writeXlsx } from 'hucre/xlsx';
import { bodyOf } from '../../test/apiClient.js';
import { expect, test } from './support/fixtures.js';
import { signInWith, thumbOn } from './support/thumb.js';

test('400 trucks in a workbook import in at most 8 taps, with progress, and again add none', async ({
  admin,
  phone,
}) => {
  const rows = [
    ['Dépôt list'],
    ['Unit', 'Type', 'UPC'],
    ...Array.from({ length: 400 }, (_, at) => [at + 1, 'Truck', 36000291452]),
  ];
  const file = Buffer.from(
    await writeXlsx({ sheets: [{ name: 'Fleet', rows }] }),
  );
  const { screen, page } = phone;
  const thumb = thumbOn(phone);

  await thumb.openFiles();
  await thumb.tap(/^Import assets Add/);
  await thumb.chooseFile('fleet.xlsx', file);
  await thumb.tap('4', 'radio');
  await thumb.tap('Preview 400 assets');
  await expect(screen.getByText(/leading 0 restored/).first()).toBeVisible();
  const progress = page.waitForFunction(
    `document.querySelector('[role=progressbar][aria-label=Importing]')`,
  );
  await thumb.tap('Import 400 assets');
  await progress;
  await expect(screen.getByText('400 new assets')).toBeVisible();
  expect(thumb.taps).toBe(8);
  await expect
    .poll(async () => (await bodyOf(admin.get('/sync'))).assets)
    .toHaveLength(400);

  await thumb.tap('Import and export');
  await thumb.tap(/^Import assets/);
  await thumb.chooseFile('old.csv', Buffer.from('name\nKühlwagen', 'latin1'));
  await expect(screen.getByRole('alert').last()).toContainText(
    'Choose the workbook itself',
  );
  await thumb.chooseFile('fleet.xlsx', file);
  await expect(screen.getByText('Left out', { exact: true })).toBeVisible();
  await thumb.tap('Preview');
  await expect(screen.getByText('Nothing new to import')).toBeVisible();
});

test('assets are saved as a workbook, and tests shared as CSV', async ({
  cloud,
  page,
  phone,
}) => {
  const van = cloud.buildAsset({ name: '=1+1', batteryCode: '036000291452' });
  const tests = [
    cloud.buildTest({ assetId: van.id, reading: { measuredCca: 385 } }),
  ];
  await signInWith({ assets: [van], tests }, { cloud, phone });
  const thumb = thumbOn(phone);

  await thumb.openFiles();
  await thumb.tap(/^Export assets/);
  const download = page.waitForEvent('download');
  await thumb.tap('Save');
  const saved = await readFile(await (await download).path());
  expect((await readXlsxObjects(saved)).data).toMatchObject([
    { Name: '=1+1', 'Battery code': '036000291452', Verdict: 'Replace' },
  ]);
  await expect(phone.screen.getByText('File saved')).toBeVisible();

  await thumb.tap('Import and export');
  await thumb.tap(/^Export tests/);
  await thumb.tap('CSV', 'radio');
  await thumb.tap('Share');
  const { name, bytes } = await phone.attachment();
  expect(name).toMatch(/^Voltmark tests \d{4}-\d\d-\d\d\.csv$/);
  expect(String(bytes)).toMatch(/,'=1\+1,1,Replace,55,/);
});
