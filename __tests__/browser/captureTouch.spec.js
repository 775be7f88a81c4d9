import { expect, test } from './support/fixtures.js';
import { dialogOn, tap } from './support/taps.js';

const IN_FULL = { ratio: 1 };

const button = (phone, name) =>
  phone.screen.getByRole('button', { name, exact: true });

test.beforeEach(async ({ admin, phone }) => {
  await expect(phone.screen.getByText(admin.organization.name)).toBeVisible();
});

test('a double tap on Save does not reach the button that takes its place', async ({
  page,
  phone,
  cloud,
}) => {
  await page.clock.install();
  await phone.showCode(cloud.buildCode());
  await tap(phone.screen, 'New test');
  const { x, y, width, height } = await button(phone, 'Save').boundingBox();
  const tapSpot = () => page.mouse.click(x + 0.3 * width, y + height / 2);
  await page.clock.runFor(1000);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));

  await tapSpot();
  await expect(async () => {
    await page.clock.runFor(20);
    expect(await button(phone, 'E-mail').isVisible()).toBe(true);
  }).toPass();
  await page.clock.runFor(50);
  await tapSpot();
  await page.clock.resume();
  await expect(button(phone, 'E-mail')).toBeEnabled();
  await expect(page.locator('.attachment')).toBeHidden();

  await page.clock.runFor(1000);
  await tapSpot();
  await expect(page.locator('.attachment')).toBeVisible();
});

test('on a small phone, tips wait for a code that won’t read, and leave the gallery and its errors in view', async ({
  page,
  phone,
  cloud,
}) => {
  const tips = phone.screen.getByText('Not reading?');
  const gallery = button(phone, 'Pick image from gallery');
  await page.clock.install();
  await phone.set({ phoneSize: 'small' });
  await phone.showCode(cloud.buildCode({ nominalV: 8 }));
  await tap(phone.screen, 'New test');
  await expect(phone.screen.getByText(/^8 V batteries/)).toBeVisible();
  await expect(gallery).toBeHidden();
  await page.clock.fastForward(15_000);
  await expect(gallery).toBeInViewport(IN_FULL);
  await expect(phone.screen.getByText(/^8 V batteries/)).toBeVisible();
  await expect(tips).toBeHidden();

  await phone.takeAway();
  await expect(phone.screen.getByText('Hold steady')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(tips).toBeInViewport(IN_FULL);
  await expect(gallery).toBeInViewport(IN_FULL);
  await tap(phone.screen, 'Take a still photo');
  await expect(
    phone.screen.getByText(/^No tester code was found/),
  ).toBeInViewport(IN_FULL);
  await expect(gallery).toBeInViewport(IN_FULL);
});

test('a scan that differs from a saved test names its faults, and Back asks before dropping it', async ({
  admin,
  phone,
  cloud,
}) => {
  const testedAt = new Date().toISOString();
  await cloud.seed(admin, {
    tests: [cloud.buildTest({ reading: { testedAt } })],
  });
  await phone.restart();
  await expect(phone.screen.getByText('No asset')).toBeVisible();
  await phone.showCode(cloud.buildCode({ testedAt, chargeV: 16.4 }));
  await tap(phone.screen, 'New test');
  await expect(phone.screen.getByRole('alert')).toContainText(
    'says: Good, 87%, Charging high.',
  );

  await phone.screen.getByLabel(/back$/).filter({ visible: true }).click();
  await tap(dialogOn(phone, 'Discard the new scan?'), 'Keep editing');
  await tap(phone.screen, 'Save as a separate test');
  await expect(button(phone, 'Save')).toBeVisible();
});
