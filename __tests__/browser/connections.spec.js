import { expect, test } from './support/fixtures.js';
import { dialogOn, openSetting, openTab, tap } from './support/taps.js';

const NOTE = 'Customer pays late';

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
  await tap(a.screen, 'Send request');
  await expect(a.screen.getByText('Waiting for their answer')).toBeVisible();

  const b = await openPhone(haulier);
  await expect(
    b.screen.getByRole('tab', { name: 'Connections' }),
  ).toContainText('1');
  await openTab(b, 'Connections');
  await tap(b.screen, 'Accept');
  await tap(dialogOn(b, 'Accept this request?'), 'Connect');
  await tap(b.screen, 'Sharing tests since');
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
    name: /health.*Dockside Garage/,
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
  await tap(a.screen, 'Revoke connection');
  await tap(dialogOn(a, 'Revoke this connection?'), 'Revoke');
  await expect(a.screen.getByText('No connections yet')).toBeVisible();

  await b.restart();
  await expect(b.screen.getByText('No tests yet')).toBeVisible();
});
