import QRCode from 'qrcode';
import { expect, test } from './support/fixtures.js';

const UNREADABLE = 'Code unreadable – recapture';

const button = (phone, name) =>
  phone.screen.getByRole('button', { name, exact: true });
const heading = (phone, name) =>
  phone.screen.getByRole('heading', { name, exact: true });
const freshCode = (cloud, reading) =>
  cloud.buildCode({ testedAt: new Date().toISOString(), ...reading });

async function scan(phone, code) {
  await phone.showCode(code);
  await button(phone, 'New test').click();
}

async function goBack(phone) {
  await phone.screen.getByLabel(/back$/).filter({ visible: true }).click();
}

async function pickImage(phone, buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await button(phone, 'Gallery').click();
  await (
    await chooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

test('a newcomer signs in by e-mail, shows a code to the camera and keeps the test', async ({
  page,
  phone,
  cloud,
}) => {
  const email = `${cloud.buildId()}@example.com`;
  await phone.screen
    .getByLabel('E-mail address')
    .fill(` ${email.toUpperCase()} `);
  await button(phone, 'Send code').click();
  await expect(heading(phone, 'Check your e-mail')).toBeVisible();
  const code = await cloud.codeFor(email);
  await phone.screen
    .getByLabel('6-digit code')
    .fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await phone.screen.getByLabel('Organization name').fill('Quay Motors');
  await button(phone, 'Create organization').click();

  await button(phone, 'New test').click();
  await expect(phone.screen.getByText('Hold steady')).toBeVisible();
  await page
    .getByLabel('Code text')
    .fill(freshCode(cloud, { measuredCca: 350 }));
  await page.getByRole('button', { name: 'Show to camera' }).click();
  await button(phone, 'Save').click();
  await expect(heading(phone, 'Test detail')).toBeVisible();

  await phone.restart();
  await expect(button(phone, /No asset.*Replace.*50% health/)).toBeVisible();
});

test.describe('signed in', () => {
  test.beforeEach(async ({ admin, phone }) => {
    await expect(heading(phone, admin.organization.name)).toBeVisible();
  });

  test('Acceptance check 1: an altered checksum is rejected offline, and makes no test', async ({
    phone,
    cloud,
  }) => {
    const code = freshCode(cloud);
    await expect(heading(phone, 'No tests yet')).toBeVisible();
    await phone.setAirplaneMode(true);
    await scan(phone, code.slice(0, -1) + (code.endsWith('0') ? '1' : '0'));
    await expect(
      phone.screen.getByText(UNREADABLE, { exact: true }),
    ).toBeVisible();
    await button(phone, 'Close').click();
    await expect(heading(phone, 'No tests yet')).toBeVisible();
  });

  test('Acceptance check 2: 612 of 700 CCA at 12.58 V is 87% and good', async ({
    phone,
    cloud,
  }) => {
    await expect(heading(phone, 'No tests yet')).toBeVisible();
    await scan(
      phone,
      freshCode(cloud, { ratedCca: 700, measuredCca: 612, ocv: 12.58 }),
    );
    await expect(
      phone.screen.getByRole('img', { name: 'State of health 87%' }),
    ).toBeVisible();
    await expect(heading(phone, 'Good')).toBeVisible();
  });

  test('Acceptance check 3: 12.20 V is charge and retest', async ({
    phone,
    cloud,
  }) => {
    await scan(phone, freshCode(cloud, { ocv: '12.20' }));
    await expect(heading(phone, 'Charge and retest')).toBeVisible();
  });

  for (const [crankV, word] of [
    [4.5, 'Low'],
    [4.8, 'OK'],
  ]) {
    test(`Acceptance check 4: a 6 V battery cranking at ${crankV} V is ${word}`, async ({
      phone,
      cloud,
    }) => {
      await scan(
        phone,
        freshCode(cloud, { nominalV: 6, ocv: 6.32, crankV, chargeV: null }),
      );
      await expect(
        phone.screen.getByRole('group', { name: `Starting: ${word}.` }),
      ).toBeVisible();
    });
  }

  test('Acceptance check 5: a VIN with a bad check digit warns, and still saves', async ({
    phone,
    cloud,
  }) => {
    await scan(phone, freshCode(cloud));
    await button(phone, 'Scan VIN').click();
    await phone.showVin('1M8GDM9A1KP042788');
    await expect(
      phone.screen.getByText('The VIN’s check digit doesn’t match'),
    ).toBeInViewport();
    await button(phone, 'Save').click();
    await expect(phone.screen.getByText(/^Test detail/)).toBeVisible();
    await expect(phone.screen.getByText('1M8GDM9A1KP042788')).toBeVisible();
  });

  test('Acceptance check 6: the battery code 12345 is refused, and not saved', async ({
    phone,
    cloud,
  }) => {
    await scan(phone, freshCode(cloud));
    await button(phone, 'Scan battery code').click();
    await phone.screen.getByLabel('Or type the battery code').fill('12345');
    await button(phone, 'Use this code').click();
    await expect(phone.screen.getByRole('alert')).toHaveText(
      'A battery code has 12 or 13 digits.',
    );
    await button(phone, 'Close').click();
    await button(phone, 'Save').click();
    await expect(heading(phone, 'Test detail')).toBeVisible();
    await expect(phone.screen.getByText(/^(12345|Battery code)$/)).toHaveCount(
      0,
    );
  });

  test('Acceptance check 8: scanning a code again opens its test', async ({
    phone,
    cloud,
  }) => {
    const code = freshCode(cloud);
    await scan(phone, code);
    await phone.screen.getByLabel('Notes').fill('First scan');
    await button(phone, 'Save').click();
    await expect(heading(phone, 'Test detail')).toBeVisible();
    await goBack(phone);

    await scan(phone, code);
    await expect(phone.screen.getByText('Already saved')).toBeVisible();
    await expect(phone.screen.getByText('First scan')).toBeVisible();
    await goBack(phone);
    await expect(button(phone, /87% health/)).toHaveCount(1);
  });

  test('a new car takes three taps from Home to a saved test with its VIN', async ({
    phone,
    cloud,
  }) => {
    await phone.showCode(freshCode(cloud));
    await button(phone, 'New test').click();
    await button(phone, 'Scan VIN').click();
    await phone.showVin('I1FTEW1EP9LF900202');
    await button(phone, 'Save').click();
    await expect(button(phone, /^2020 Ford 900202/)).toBeVisible();
    await expect(
      phone.screen.getByText('1FTEW1EP9LF900202', { exact: true }),
    ).toBeVisible();
  });

  test('leaving Review unsaved asks first', async ({ phone, cloud }) => {
    await scan(phone, freshCode(cloud));
    await phone.screen.getByLabel('Notes').fill('Loose clamp');
    await goBack(phone);
    await button(phone, 'Keep editing').click();
    await expect(phone.screen.getByLabel('Notes')).toHaveValue('Loose clamp');
    await goBack(phone);
    await button(phone, 'Discard').click();
    await expect(heading(phone, 'No tests yet')).toBeVisible();
  });

  test('with the camera denied, the gallery and typing still make a whole test', async ({
    phone,
    cloud,
  }) => {
    await phone.set({ cameraPermission: 'blocked' });
    await button(phone, 'New test').click();
    await expect(heading(phone, 'Camera access is off')).toBeVisible();
    await expect(button(phone, 'Open settings')).toBeVisible();

    await pickImage(
      phone,
      await QRCode.toBuffer('https://example.com/support'),
    );
    await expect(
      phone.screen.getByText(/^No tester code was found/),
    ).toBeVisible();
    await pickImage(
      phone,
      await QRCode.toBuffer(freshCode(cloud, { nominalV: 8 })),
    );
    await expect(
      phone.screen.getByText('8 V batteries are not supported'),
    ).toBeVisible();
    await pickImage(phone, await QRCode.toBuffer(freshCode(cloud)));

    await button(phone, 'Scan VIN').click();
    await phone.screen
      .getByLabel('Or type the VIN')
      .fill('3akj hhdr0-ms900404');
    await button(phone, 'Use this VIN').click();
    await button(phone, 'Save').click();
    await expect(button(phone, /^2021 Freightliner 900404/)).toBeVisible();
  });
});
