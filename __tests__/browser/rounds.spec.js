import { DAY_MS } from '../../rules/standing/history.js';
import { bodyOf } from '../../test/apiClient.js';
import { readPdf } from '../../test/pdf.js';
import { expect, test } from './support/fixtures.js';
import { signInWith, thumbOn } from './support/thumb.js';

const STRING = { name: 'String A', kind: 'ups', batteryCount: 40 };

// Home, with this asset and another, and then no network.
async function offlineWith(asset, tests, { cloud, phone }) {
  const admin = await signInWith(
    { assets: [asset, cloud.buildAsset()], tests },
    { cloud, phone },
  );
  await phone.screen.getByRole('button', { name: /^Due/ }).waitFor();
  await phone.setAirplaneMode(true);
  return admin;
}

async function scanEach(codes, phone, afterShowing) {
  const { screen } = phone;
  for (const [index, code] of codes.entries()) {
    await screen.getByText(`battery ${index + 1} of ${codes.length}`).waitFor();
    await phone.showCode(code);
    await afterShowing?.(index + 1);
  }
  await screen.getByRole('button', { name: 'Done' }).waitFor();
}

const codesOf = (count, ccaOf, cloud) => {
  const testedAt = `${new Date().toISOString().slice(0, 16)}Z`;
  return Array.from({ length: count }, (_, index) =>
    cloud.buildCode({ testedAt, measuredCca: ccaOf(index + 1) }),
  );
};

test('a 40-block string takes at most 7 taps from Home to a shared PDF, with the torch and two blocks that read alike', async ({
  cloud,
  phone,
}) => {
  test.slow();
  const admin = await offlineWith(cloud.buildAsset(STRING), [], {
    cloud,
    phone,
  });
  const thumb = thumbOn(phone);
  const codes = codesOf(
    40,
    block => ({ 8: 607, 23: 385 })[block] ?? 600 + block,
    cloud,
  );

  await thumb.tap(/Assets/, 'tab');
  await thumb.tap(/^String A/);
  await thumb.tap('Test all');
  await thumb.tap('Torch', 'switch');
  await scanEach(
    codes,
    phone,
    block => block === 8 && thumb.tap('Same readings, next battery'),
  );
  await thumb.tap('Report');
  await thumb.tap('Share');

  const { text } = await readPdf((await phone.attachment()).bytes);
  expect(thumb.taps).toBe(7);
  expect(text).toContain('40 of 40 tested');
  expect(text).toContain('385 of 700 CCA');

  await phone.setAirplaneMode(false);
  await expect
    .poll(async () =>
      (await bodyOf(admin.get('/sync'))).tests
        .sort((first, second) => first.position - second.position)
        .map(({ rawCode }) => rawCode),
    )
    .toEqual(codes);
});

test('a labelled 40-block string is tested with 1 tap from Home', async ({
  cloud,
  phone,
}) => {
  test.slow();
  const string = cloud.buildAsset(STRING);
  await offlineWith(string, [], { cloud, phone });
  const thumb = thumbOn(phone);

  await thumb.tap('New test');
  await phone.page
    .getByRole('button', { name: 'Hold up the QR label' })
    .click();
  await scanEach(
    codesOf(40, block => 640 + block, cloud),
    phone,
  );

  await expect(phone.screen.getByText('40 of 40 tested')).toBeVisible();
  expect(thumb.taps).toBe(1);
});

test('a four-battery pack is replaced, with a warranty, in 5 taps from Home', async ({
  cloud,
  phone,
}) => {
  const truck = cloud.buildAsset({ name: 'Truck 7', batteryCount: 4 });
  const tests = [640, 300, 620, 610].map((measuredCca, index) =>
    cloud.buildTest({
      assetId: truck.id,
      position: index + 1,
      createdAt: new Date(Date.now() - DAY_MS).toISOString(),
      reading: { measuredCca },
    }),
  );
  await offlineWith(truck, tests, { cloud, phone });
  const thumb = thumbOn(phone);

  await thumb.tap(/^Truck 7/);
  await thumb.tap('Fit new');
  await thumb.tap('All 4', 'checkbox');
  await thumb.tap('24', 'radio');
  await thumb.tap('Test 4 new batteries');
  await scanEach(
    codesOf(4, position => 695 + position, cloud),
    phone,
  );

  await expect(phone.screen.getByText(/warranty until/i)).toHaveCount(4);
  expect(thumb.taps).toBe(5);
});
