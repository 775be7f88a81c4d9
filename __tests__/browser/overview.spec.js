import { readPdf } from '../../test/pdf.js';
import { expect, test } from './support/fixtures.js';
import { signInWith, thumbOn } from './support/thumb.js';

test('a site with two 40-block strings goes out as one PDF in 5 taps from Home, offline', async ({
  cloud,
  page,
  phone,
}) => {
  const site = cloud.buildGroup({
    name: 'Elm St exchange',
    email: 'facilities@example.com',
  });
  const strings = ['String A', 'String B'].map(name =>
    cloud.buildAsset({ name, kind: 'ups', batteryCount: 40, groupId: site.id }),
  );
  const createdAt = new Date().toISOString();
  const tests = strings.flatMap(({ id: assetId }, string) =>
    Array.from({ length: 40 }, (_, index) =>
      cloud.buildTest({
        assetId,
        createdAt,
        position: index + 1,
        reading: { measuredCca: string && index === 27 ? 448 : 660, ocv: 13.5 },
      }),
    ),
  );
  const assets = [...strings, cloud.buildAsset({ name: 'Bakery van' })];
  await signInWith({ groups: [site], assets, tests }, { cloud, phone });
  await phone.screen.getByRole('button', { name: /String B/ }).waitFor();
  await phone.setAirplaneMode(true);

  const thumb = thumbOn(phone);
  for (const name of [
    /All groups/,
    'Elm St exchange',
    'Overview',
    'Report',
    'E-mail',
  ]) {
    await thumb.tap(name);
  }

  const composer = page.getByRole('dialog', { name: 'Mail composer' });
  await expect(composer).toContainText('facilities@example.com');
  await expect(composer).toContainText('String B · Battery 28');
  expect(thumb.taps).toBeLessThanOrEqual(5);
  const { text, pages } = await readPdf((await phone.attachment()).bytes);
  expect(pages[0].text).toContain('1 of 2 assets needs a battery');
  expect(pages[0].text).toContain('80 tests 1 battery failed');
  expect(text.match(/40 of 40 tested/g)).toHaveLength(2);
  expect(text).toMatch(/Visit report.*String A.*String B.*Replace battery 28/);
  expect(text).not.toContain('Bakery van');
});
