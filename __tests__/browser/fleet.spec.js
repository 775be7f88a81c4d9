import { bodyOf } from '../../test/apiClient.js';
import { expect, test } from './support/fixtures.js';
import { signInWith, thumbOn } from './support/thumb.js';

const VIN = '1XPBD49X3LD900505';

const onServer = admin => bodyOf(admin.get('/sync'));

test('Acceptance check 12: the 3 tests of a deleted asset remain, with “No asset”', async ({
  cloud,
  phone,
}) => {
  const van = cloud.buildAsset({ name: 'Van 3' });
  const tests = [1, 2, 3].map(() => cloud.buildTest({ assetId: van.id }));
  const admin = await signInWith({ assets: [van], tests }, { cloud, phone });
  const { screen } = phone;
  const { tap } = thumbOn(phone);

  await tap(/Assets/, 'tab');
  await tap(/^Van 3.*Car/);
  await tap('More actions');
  await tap(/^Edit asset/);
  await tap('Delete asset');
  await expect(screen.getByText(/Its 3 tests stay/)).toBeVisible();
  await tap('Delete');
  await expect(screen.getByText('No assets yet')).toBeVisible();

  await tap(/Home/, 'tab');
  await expect(screen.getByRole('button', { name: /^No asset/ })).toHaveCount(
    3,
  );
  await expect
    .poll(async () => (await onServer(admin)).assets.filter(each => each.name))
    .toEqual([]);
  expect(
    (await onServer(admin)).tests.filter(each => each.rawCode),
  ).toHaveLength(3);
});

test('a shared asset’s history is read-only, and closes when sharing ends', async ({
  cloud,
  phone,
}) => {
  const [owner, viewer] = [
    await cloud.createAdmin('Quayside Batteries'),
    await cloud.createAdmin(),
  ];
  const connection = await cloud.connect(owner, viewer);
  const tug = cloud.buildAsset({ name: 'Tug', notes: 'Gate code 4711' });
  const createdAt = new Date(Date.now() + 1000).toISOString();
  await cloud.seed(owner, {
    assets: [tug],
    tests: [cloud.buildTest({ assetId: tug.id, createdAt })],
  });
  await phone.signIn(viewer);
  const { screen } = phone;
  const { tap } = thumbOn(phone);

  await tap(/^Tug.*health/);
  await screen.getByText(/^Test detail/).waitFor();
  await tap(/^Tug/);
  await expect(screen.getByText(/but not change it/)).toBeVisible();
  await expect(
    screen.getByRole('button', { name: 'Report', exact: true }),
  ).toBeVisible();
  await expect(
    screen.getByRole('button', { name: /^Edit|^Test / }),
  ).toHaveCount(0);

  await owner.post(`/connections/${connection.id}/revoke`);
  await phone.setAirplaneMode(true);
  await phone.setAirplaneMode(false);
  await expect(
    screen.getByText('Tug is no longer shared with you'),
  ).toBeVisible();
});

test.describe('with a tested truck and van', () => {
  test.beforeEach(async ({ cloud, phone }) => {
    const assets = [
      cloud.buildAsset({
        name: 'Kühlwagen 2',
        vin: VIN,
        batteryCode: '036000291452',
      }),
      cloud.buildAsset({ name: '=1+1' }),
    ];
    const tests = [
      [0, 690],
      [0, 540],
      [1, 385],
    ].map(([index, measuredCca]) =>
      cloud.buildTest({ assetId: assets[index].id, reading: { measuredCca } }),
    );
    await signInWith({ assets, tests }, { cloud, phone });
  });

  test('leaving an edited asset asks first', async ({ phone }) => {
    const { tap } = thumbOn(phone);
    const model = phone.screen.getByRole('textbox', { name: 'Model' });
    await tap(/Assets/, 'tab');
    await tap('Add asset');
    await model.fill('Transit');
    await tap(/back/i, 'link');
    await tap('Keep editing');
    await expect(model).toHaveValue('Transit');
  });

  test('a tap near a chart’s point leads to its test', async ({ phone }) => {
    const { tap } = thumbOn(phone);
    await tap(/Assets/, 'tab');
    await tap(/^Kühlwagen 2.*Car/);
    await phone.screen
      .getByRole('img', { name: /2 tests, from 99% .* to 77%/ })
      .click({ position: { x: 70, y: 30 } });
    await tap(/Good 690 CCA · 12.68 V 99% health$/);
    await expect(
      phone.screen.getByRole('img', { name: 'State of health 99%' }),
    ).toBeVisible();
  });
});
