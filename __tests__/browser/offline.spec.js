import { expect, test } from './support/fixtures.js';

const WITHIN_30_S = { timeout: 30_000 };

const rowOn = ({ screen }) =>
  screen.getByRole('button', { name: '87% health' });

async function saveTest(phone, code) {
  const { screen } = phone;
  await screen.getByRole('button', { name: 'New test' }).click();
  await phone.showCode(code);
  await screen.getByRole('button', { name: 'Save', exact: true }).click();
  await screen.getByRole('heading', { name: 'Test detail' }).waitFor();
  await screen.getByRole('link', { name: 'back' }).click();
}

test('Acceptance check 7: a test saved in airplane mode is pending, then reaches a second phone', async ({
  admin,
  cloud,
  openPhone,
  phone,
}) => {
  const second = await openPhone(await cloud.addTechnician(admin));
  await phone.page.getByRole('switch', { name: 'Airplane mode' }).check();

  await saveTest(phone, cloud.buildCode());

  await expect(rowOn(phone)).toContainText('Pending');
  await expect(
    phone.screen.getByText('1 change is not backed up'),
  ).toBeVisible();
  await expect(second.screen.getByText('No tests yet')).toBeVisible();
  expect((await admin.get('/sync')).body.tests).toEqual([]);

  await phone.page.getByRole('switch', { name: 'Airplane mode' }).uncheck();

  await Promise.all([
    expect(rowOn(phone)).not.toContainText('Pending', WITHIN_30_S),
    expect(rowOn(second)).toBeVisible(WITHIN_30_S),
  ]);
  await expect(phone.screen.getByText('You’re offline')).toBeHidden();
});

test('a restart while offline keeps the sign-in, the history and the waiting test', async ({
  cloud,
  phone,
}) => {
  const admin = await cloud.createAdmin();
  const earlier = cloud.buildTest({ reading: { measuredCca: 350 } });
  await cloud.seed(admin, { tests: [earlier] });
  await phone.signIn(admin);
  const earlierRow = phone.screen.getByRole('button', { name: '50% health' });
  await earlierRow.waitFor();
  await phone.setAirplaneMode(true);
  const code = cloud.buildCode();
  await saveTest(phone, code);

  await phone.restart();

  await expect(phone.screen.getByText('You’re offline')).toBeVisible();
  await expect(earlierRow).toBeVisible();
  await expect(rowOn(phone)).toContainText('Pending');

  await phone.setAirplaneMode(false);

  await expect(rowOn(phone)).not.toContainText('Pending', WITHIN_30_S);
  const { tests } = (await admin.get('/sync')).body;
  expect(tests.map(({ rawCode }) => rawCode)).toEqual([earlier.rawCode, code]);
});
