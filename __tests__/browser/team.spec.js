import { newAddress } from '../../test/apiClient.js';
import { expect, test } from './support/fixtures.js';
import { dialogOn, openSetting, openTab, tap } from './support/taps.js';

async function signInByCode({ screen }, cloud, email) {
  await screen.getByLabel('E-mail address').fill(email);
  await tap(screen, 'Send code');
  const field = screen.getByRole('textbox', { name: '6-digit code' });
  await field.waitFor();
  await field.fill(await cloud.codeFor(email));
}

test('Acceptance check 9: someone who joins by invite is a technician, and has no Team screen', async ({
  phone,
  admin,
  cloud,
  openPhone,
}) => {
  await openSetting(phone, 'Team');
  await tap(phone.screen, 'Invite a technician');
  const sheet = dialogOn(phone, 'Invite a technician');
  const shownCode = await sheet.getByText(/^\w{4} \w{4}$/).innerText();
  await tap(sheet, 'Close');

  const email = newAddress();
  const newcomer = await openPhone();
  await signInByCode(newcomer, cloud, email);
  await newcomer.screen.getByLabel('Invite code').fill(shownCode.toLowerCase());
  await tap(newcomer.screen, 'Join organization');
  await expect(
    newcomer.screen.getByText(admin.organization.name),
  ).toBeVisible();
  await openTab(newcomer, 'Settings');
  await expect(
    newcomer.screen.getByText('Technician', { exact: true }),
  ).toBeVisible();
  await expect(
    newcomer.screen.getByRole('button', { name: 'Team' }),
  ).toHaveCount(0);

  await phone.restart();
  await openSetting(phone, 'Team');
  await expect(phone.screen.getByRole('button', { name: email })).toContainText(
    'Technician',
  );
  await expect(phone.screen.getByText(shownCode)).toHaveCount(0);
});
