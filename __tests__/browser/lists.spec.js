import { reportNumber } from '../../rules/codes/reportCode.js';
import { bodyOf } from '../../test/apiClient.js';
import { expect, test } from './support/fixtures.js';
import { signInWith, thumbOn } from './support/thumb.js';

async function goOffline(phone, landmark) {
  await phone.screen.getByRole('button', { name: landmark }).waitFor();
  await phone.setAirplaneMode(true);
}

test('a returning car is found by plate, surname, phone or report number, offline', async ({
  cloud,
  phone,
}) => {
  const assets = [
    cloud.buildAsset({
      name: '2019 Honda Civic',
      plate: 'ZZX 4410',
      customerName: 'R. Müller',
      customerPhone: '(555) 010-4477',
    }),
    cloud.buildAsset({ name: '2021 Ford Transit' }),
  ];
  const tests = assets.map(({ id }) => cloud.buildTest({ assetId: id }));
  await signInWith({ assets, tests }, { cloud, phone });
  await goOffline(phone, /Civic/);
  const rows = phone.screen.getByRole('button', { name: /Civic|Transit/ });

  for (const tab of ['Home', 'Assets']) {
    await phone.screen.getByRole('tab', { name: tab }).click();
    for (const query of [
      'zzx4410',
      'muller',
      '555 0104477',
      reportNumber(tests[0]),
    ]) {
      await phone.screen.getByRole('searchbox').fill('');
      await expect(rows).toHaveCount(2);
      await phone.screen.getByRole('searchbox').fill(query);
      await expect(rows, `${query} on ${tab}`).toHaveText([
        /Civic.*ZZX 4410 · R. Müller/,
      ]);
    }
  }
});

test('300 trucks go from one battery to four in at most 8 taps, offline', async ({
  cloud,
  phone,
}) => {
  const assets = Array.from({ length: 310 }, (_, index) =>
    cloud.buildAsset({ kind: index < 300 ? 'heavy_duty' : 'car' }),
  );
  const admin = await signInWith({ assets }, { cloud, phone });
  await goOffline(phone, 'Due: 310');

  const thumb = thumbOn(phone);
  await thumb.tap(/Assets/, 'tab');
  await thumb.tap('Heavy duty', 'radio');
  await thumb.tap('Select');
  await thumb.tap('Select all');
  await thumb.tap('Batteries');
  await thumb.tap('4', 'radio');
  await thumb.tap('Change 300 assets');
  await expect(
    phone.screen.getByRole('status').getByText('300 assets changed'),
  ).toBeVisible();
  expect(thumb.taps).toBeLessThanOrEqual(8);

  await phone.restart();
  await phone.setAirplaneMode(false);
  const kindsWithFour = async () =>
    (await bodyOf(admin.get('/sync'))).assets
      .filter(({ batteryCount }) => batteryCount === 4)
      .map(({ kind }) => kind);
  await expect.poll(kindsWithFour).toEqual(Array(300).fill('heavy_duty'));
});

test('an owner with one car saves a test in 2 taps, offline, and sees no group or bulk control', async ({
  cloud,
  phone,
}) => {
  const car = cloud.buildAsset({ name: 'Hatchback' });
  await signInWith(
    { assets: [car], tests: [cloud.buildTest({ assetId: car.id })] },
    { cloud, phone },
  );
  await goOffline(phone, /Hatchback/);
  const thumb = thumbOn(phone);
  async function lookAndTap(name, role = 'button') {
    await phone.screen.getByRole(role, { name, exact: true }).waitFor();
    await expect(phone.screen.getByText(/group|^Select/i)).toHaveCount(0);
    await thumb.tap(name, role);
  }

  await phone.showCode(cloud.buildCode({ testedAt: new Date().toISOString() }));
  await lookAndTap('New test');
  await lookAndTap('Save');
  await phone.screen.getByRole('button', { name: 'Edit test' }).waitFor();
  expect(thumb.taps).toBe(2);

  await lookAndTap(/back$/, 'link');
  await lookAndTap(/Assets/, 'tab');
  await lookAndTap('Add asset');
  await lookAndTap('Save');
});
