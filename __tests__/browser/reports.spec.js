import { readFile } from 'node:fs/promises';
import { readPdf } from '../../test/pdf.js';
import { expect, test } from './support/fixtures.js';

const FILE_NAME =
  'Battery test report - Truck 14 - Battery 2 - Mar 2, 2026.pdf';

const tap = ({ screen }, name) =>
  screen.getByRole('button', { name, exact: true }).click();

async function expectVerdictsIn({ name, bytes }) {
  const { text, pages } = await readPdf(bytes);
  expect(name).toBe(FILE_NAME);
  expect(pages).toHaveLength(1);
  expect(text).toContain(
    'Replace The battery has lost too much of its strength',
  );
  expect(text).toContain('Starting system Low');
  expect(text).toContain('Charging system OK');
}

test.beforeEach(async ({ cloud, phone }) => {
  const admin = await cloud.createAdmin('Quayside Batteries');
  const truck = cloud.buildAsset({
    name: 'Truck 14',
    kind: 'heavy_duty',
    batteryCount: 2,
    customerEmail: 'owner@example.com',
  });
  const worn = cloud.buildTest({
    assetId: truck.id,
    position: 2,
    reading: { testedAt: '2026-03-02T09:00Z', measuredCca: 385, crankV: 9.2 },
  });
  await cloud.seed(admin, { assets: [truck], tests: [worn] });
  await phone.signIn(admin);
  await tap(phone, /Truck 14 · Battery 2/);
});

test('Acceptance check 11: E-mail opens the composer with a PDF that shows the verdicts', async ({
  page,
  phone,
}) => {
  await tap(phone, 'E-mail');

  const composer = page.getByRole('dialog', { name: 'Mail composer' });
  await expect(composer).toContainText('owner@example.com');
  await expect(composer).toContainText('Battery test report: Truck 14');
  await expectVerdictsIn(await phone.attachment());
});

test('Share, Save PDF and Print hand over the same report in airplane mode', async ({
  page,
  phone,
}) => {
  await phone.setAirplaneMode(true);

  await tap(phone, 'Share');
  await expectVerdictsIn(await phone.attachment());
  await tap(phone, 'Done');

  const saving = page.waitForEvent('download');
  await tap(phone, 'Save PDF');
  const saved = await saving;
  await expectVerdictsIn({
    name: saved.suggestedFilename(),
    bytes: await readFile(await saved.path()),
  });

  await tap(phone, 'Print');
  await expectVerdictsIn(await phone.printed());
});

test('a new header and paper reach the preview and the PDF', async ({
  page,
  phone,
}) => {
  const preview = page.getByTitle('Preview of the report').contentFrame();
  await tap(phone, /Preview the PDF/);
  await expect(preview.getByText('Quayside Batteries')).toBeVisible();
  await expect(preview.getByText('Page 1 of 1')).toBeInViewport();

  await tap(phone, 'Edit the report header');
  await phone.screen.getByLabel('Contact line').fill('3 Quay Street');
  await phone.screen.getByLabel('Your display name').fill('Service desk');
  await phone.screen.getByRole('radio', { name: 'A4' }).click();
  await tap(phone, 'Save');
  await expect(preview.getByText('3 Quay Street')).toBeVisible();

  await tap(phone, 'Share');
  const { text, pages } = await readPdf((await phone.attachment()).bytes);
  expect(text).toContain('Quayside Batteries 3 Quay Street');
  expect(text).toContain('Technician Service desk');
  expect(pages[0].height / pages[0].width).toBeCloseTo(Math.SQRT2);
});
