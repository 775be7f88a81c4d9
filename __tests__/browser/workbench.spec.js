import { TRUCK_14 } from '../../dev/demo/harborFleet.js';
import { expect, test } from './support/fixtures.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('a newcomer signs in, scans the simulated tester and a label, and saves', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Sign in as' }).first().click();
  await expect(button(page, 'Replace: 3')).toBeVisible();

  await button(page, 'Worn').click();
  await page.getByLabel('Real amps').fill('308');
  await button(page, 'Show to camera').click();
  await button(page, 'New test').click();
  await expect(
    page.getByRole('img', { name: 'State of health 44%' }),
  ).toBeVisible();

  await button(page, 'Scan VIN').click();
  const screenBox = await page.locator('#phone').boundingBox();
  await expect
    .poll(() => page.getByRole('dialog').boundingBox())
    .toEqual(screenBox);
  await page.getByLabel('Printed on the label').fill('NOT A VEHICLE');
  await button(page, 'Hold up the label').click();
  await expect(page.getByText('That code holds no VIN')).toBeVisible();
  await button(page, 'Fleet vehicle').click();
  await button(page, 'Hold up the label').click();
  await page.getByRole('radio', { name: '2', exact: true }).click();
  await button(page, 'Save').click();

  await expect(
    page.getByRole('heading', { name: TRUCK_14.name }),
  ).toBeVisible();
  await expect(page.getByText(/^Test detail.*Battery\s2/)).toBeVisible();
});

test('the stand-in camera reads a label in every symbology', async ({
  admin,
  cloud,
  page,
  phone,
}) => {
  await expect(page.getByText(admin.organization.name)).toBeVisible();
  await phone.showCode(cloud.buildCode());
  await button(page, 'New test').click();

  const vins = {
    'code-128': '3AKJHHDR1MS900721',
    qr: '4V4NC9EH1KN900318',
    'data-matrix': '1FTBR1C80NK900413',
    'pdf-417': '4T1C11AK9PU900846',
  };
  const products = [
    ['upc-a', '407310319509', '407310319509'],
    ['ean-13', '2004815162340', '2004815162340'],
    ['upc-e', '04252614', '042100005264'],
  ];
  async function scan(action, show, value) {
    await button(page, action).click();
    await show();
    await expect(phone.screen.getByText(value).first()).toBeVisible();
    await phone.takeAway();
  }

  for (const [symbology, vin] of Object.entries(vins)) {
    await scan('Scan VIN', () => phone.showVin(vin, symbology), vin);
  }
  for (const [symbology, text, code] of products) {
    await scan(
      'Scan battery code',
      () => phone.showBatteryCode(text, symbology),
      code,
    );
    await button(page, 'Remove battery code').click();
  }
});

test('without Chromium a report action says why it failed', async ({
  cloud,
  consoleErrors,
  page,
  phone,
}) => {
  const admin = await cloud.createAdmin();
  await cloud.seed(admin, { tests: [cloud.buildTest()] });
  await phone.signIn(admin);
  await page.route('/workbench/pdf', route => route.fulfill({ status: 501 }), {
    times: 1,
  });

  await page.getByRole('button', { name: '87% health' }).click();
  await button(page, 'Share').click();

  await expect(page.getByText(/Chromium, which was not found/)).toBeVisible();
  expect(consoleErrors.splice(0)).toEqual([expect.stringContaining('501')]);
});

test.describe('in a narrow window', () => {
  const viewport = { width: 360, height: 740 };
  test.use({ viewport });

  test('the app fills the window and takes turns with the workbench', async ({
    page,
  }) => {
    const screen = page.locator('#phone');
    expect(await screen.boundingBox()).toEqual({ x: 0, y: 0, ...viewport });

    await button(page, 'Workbench').click();
    const login = button(page, 'Sign in as empty organization');
    await expect(login).toBeInViewport();
    await login.click();

    await expect(page.getByText('No tests yet')).toBeInViewport();
    expect(await screen.boundingBox()).toEqual({ x: 0, y: 0, ...viewport });
  });
});
