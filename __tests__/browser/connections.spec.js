import { expect, test } from './support/fixtures.js';
import { dialogOn, openSetting, openTab, tap } from './support/taps.js';

const NOTE = 'Customer pays late';
const VIN = '1HGCM82633A004352';

const choose = (phone, name, role = 'radio') =>
  phone.screen.getByRole(role, { name }).click();

test('Acceptance check 10: a connected organization sees a new test read-only, until the connection is revoked', async ({
  phone: a,
  cloud,
  openPhone,
}) => {
  const garage = await cloud.createAdmin('Dockside Garage');
  const haulier = await cloud.createAdmin('Valley Haulage');
  await cloud.seed(garage, { tests: [cloud.buildTest()] });
  await a.signIn(garage);

  await openTab(a, 'Connections');
  await tap(a.screen, 'New connection');
  await a.screen
    .getByLabel('Their connection code')
    .fill(haulier.organization.connectionCode);
  await choose(a, 'All our tests');
  await tap(a.screen, 'Send request');
  await expect(a.screen.getByText('Waiting for their answer')).toBeVisible();

  const b = await openPhone(haulier);
  await expect(
    b.screen.getByRole('tab', { name: 'Connections' }),
  ).toContainText('1');
  await openTab(b, 'Connections');
  await tap(b.screen, 'Accept');
  await choose(b, 'All our tests');
  await tap(dialogOn(b, 'What may Dockside Garage see?'), 'Connect');
  await tap(b.screen, 'You share all your tests');
  await expect(b.screen.getByText('Nothing shared yet')).toBeVisible();

  await openTab(a, 'Home');
  await tap(a.screen, 'New test');
  await a.showCode(cloud.buildCode({ ratedCca: 800, measuredCca: 460 }));
  await a.screen.getByRole('textbox', { name: 'Notes' }).fill(NOTE);
  const uploaded = a.page.waitForResponse(answer =>
    answer.request().postData()?.includes(NOTE),
  );
  await tap(a.screen, /^Save/);
  await uploaded;

  await openSetting(b, 'Back up now');
  const sharedTests = b.screen.getByRole('button', {
    name: /By Dockside Garage/,
  });
  for (const tab of ['Connections', 'Home']) {
    await openTab(b, tab);
    await expect(sharedTests).toHaveText([/58% health/]);
  }
  await sharedTests.click();
  await expect(b.screen.getByRole('button', { name: 'Print' })).toBeVisible();
  await expect(
    b.screen.getByRole('button', { name: /Edit|Delete/ }),
  ).toHaveCount(0);
  await expect(b.screen.getByText(NOTE)).toHaveCount(0);
  await tap(b.screen, /^Report/);
  const report = b.screen.locator('iframe').contentFrame().locator('body');
  await expect(report).toContainText('Dockside Garage');
  await expect(report).not.toContainText('Valley Haulage');

  await a.restart();
  await openTab(a, 'Connections');
  await tap(a.screen, 'Valley Haulage');
  await tap(a.screen, 'More actions');
  await tap(a.screen, 'Revoke connection');
  await tap(dialogOn(a, 'Revoke this connection?'), 'Revoke');
  await expect(a.screen.getByText('No connections yet')).toBeVisible();

  await b.restart();
  await expect(b.screen.getByText('No tests yet')).toBeVisible();
});

test('a provider with two customers shows each only its own, and the fleet’s truck is on Replace after the provider’s test', async ({
  phone,
  cloud,
  openPhone,
}) => {
  const provider = await cloud.createAdmin('Quayside Batteries');
  const fleet = await cloud.createAdmin('Valley Haulage');
  const marina = await cloud.createAdmin('East Marina');
  const boat = cloud.buildAsset({ name: 'Harbor tug', kind: 'marine' });
  await cloud.seed(provider, {
    assets: [boat, cloud.buildAsset({ name: 'Valley truck', vin: VIN })],
  });
  await cloud.seed(fleet, {
    assets: [
      cloud.buildAsset({ name: 'Truck 1018', vin: VIN }),
      cloud.buildAsset(),
      cloud.buildAsset(),
    ],
  });
  await cloud.requestConnection(fleet, provider, 'none');
  await cloud.requestConnection(marina, provider, 'none');

  await phone.signIn(provider);
  await openTab(phone, 'Connections');
  for (const [customer, asset] of [
    ['East Marina', 'Harbor tug'],
    ['Valley Haulage', 'Valley truck'],
  ]) {
    await phone.screen.getByRole('button', { name: 'Accept' }).first().click();
    await choose(phone, 'Chosen groups');
    await tap(phone.screen, 'New group');
    await choose(phone, asset, 'checkbox');
    await tap(phone.screen, 'Make group of 1 asset');
    const sheet = dialogOn(phone, `What may ${customer} see?`);
    await expect(sheet).toContainText('They will see 1 of your 2 assets');
    await tap(sheet, 'Connect');
    await expect(phone.screen.getByText(`You share ${customer}`)).toBeVisible();
  }

  const createdAt = new Date().toISOString();
  await cloud.seed(provider, {
    tests: [cloud.buildTest({ assetId: boat.id, createdAt })],
  });
  await openTab(phone, 'Assets');
  await tap(phone.screen, /^Valley truck/);
  await expect(phone.screen.getByText('Shared with')).toBeVisible();
  await tap(phone.screen, /^Test/);
  await phone.showCode(
    cloud.buildCode({
      ocv: 9.4,
      testedAt: createdAt,
      testerSerial: 'T0051940',
    }),
  );
  const uploaded = phone.page.waitForResponse(answer =>
    answer.request().postData()?.includes('ocv=9.4'),
  );
  await tap(phone.screen, /^Save/);
  await uploaded;

  const atMarina = await openPhone(marina);
  await expect(atMarina.screen.getByText('Harbor tug')).toBeVisible();
  await expect(atMarina.screen.getByText(/truck/i)).toHaveCount(0);

  const atFleet = await openPhone(fleet);
  await expect(
    atFleet.screen.getByRole('button', { name: /By Quayside Batteries/ }),
  ).toHaveText([/^Truck 1018.*Bad cell/]);
  await tap(atFleet.screen, /Replace/);
  await expect(
    atFleet.screen.getByRole('button', { name: /^Truck 1018/ }),
  ).toHaveText([/Bad cell/]);
});
