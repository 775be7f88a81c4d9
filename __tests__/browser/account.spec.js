import { outcomeOf } from '../../test/apiClient.js';
import { buildTest } from '../../test/records.js';
import { addVirtualAuthenticator } from './support/authenticator.js';
import { expect, test } from './support/fixtures.js';
import { dialogOn, openSetting, tap } from './support/taps.js';
import { signInWith } from './support/thumb.js';

const OFFER = 'Sign in faster with a passkey';

async function signOut(phone) {
  await openSetting(phone, 'Sign out');
  await tap(dialogOn(phone, 'Sign out?'), 'Sign out');
}

async function confirmDeletion(phone, user, promise) {
  const dialog = dialogOn(phone, 'Delete your account?');
  await expect(dialog).toContainText(promise);
  await tap(dialog, 'Delete');
  await expect(
    phone.screen.getByText('Your account was deleted'),
  ).toBeVisible();
  await expect(
    phone.screen.getByRole('button', { name: 'Send code' }),
  ).toBeVisible();
  expect(await outcomeOf(user.get('/me'))).toBe('401 account_deleted');
}

test('a passkey added from Home signs in, until it is removed', async ({
  page,
  phone,
  cloud,
}) => {
  const { screen } = phone;
  const admin = await signInWith({ tests: [buildTest()] }, { cloud, phone });
  await addVirtualAuthenticator(page);
  await expect(screen.getByText(OFFER)).toBeVisible();
  await tap(screen, /^Set up$/);
  await expect(screen.getByText('Passkey added')).toBeVisible();

  await signOut(phone);
  await tap(screen, 'Use a passkey');
  await expect(screen.getByText(admin.organization.name)).toBeVisible();
  await expect(screen.getByText(OFFER)).toHaveCount(0);

  await openSetting(phone, 'Passkeys');
  await expect(screen.getByText('Last used')).toBeVisible();
  await tap(screen, 'Add a passkey');
  await expect(screen.getByText('already has a passkey')).toBeVisible();
  await tap(screen, 'Remove Passkey');
  await tap(dialogOn(phone, 'Remove this passkey?'), 'Remove');
  await expect(screen.getByText('No passkeys yet')).toBeVisible();
  await expect(screen.getByText('already has a passkey')).toHaveCount(0);

  await signOut(phone);
  await tap(screen, 'Use a passkey');
  await expect(screen.getByText('That passkey was removed')).toBeVisible();
});

test('a technician deletes their account, and the organization keeps their test', async ({
  phone,
  cloud,
}) => {
  const admin = await cloud.createAdmin();
  const technician = await cloud.addTechnician(admin);
  const saved = cloud.buildTest({ lat: 47.6, lng: -122.3 });
  await cloud.seed(technician, { tests: [saved] });
  await phone.signIn(technician);

  await openSetting(phone, 'Delete account');
  await confirmDeletion(phone, technician, 'Your tests stay');

  const [kept] = (await admin.get('/sync')).body.tests;
  expect(kept.rawCode).toBe(saved.rawCode);
  expect(kept).not.toHaveProperty('lat');
});

test('the only admin hands the role over before deleting their account', async ({
  phone,
  admin,
  cloud,
}) => {
  const technician = await cloud.addTechnician(admin);

  await openSetting(phone, 'Delete account');
  await tap(dialogOn(phone, 'Choose another admin first'), 'Open Team');
  await tap(phone.screen, technician.email);
  await tap(phone.screen, 'Make admin');
  await tap(phone.screen, 'Change role');
  await expect(phone.screen.getByText('is now an admin')).toBeVisible();

  await openSetting(phone, 'Delete account');
  await confirmDeletion(phone, admin, 'Your tests stay');
  expect((await technician.get('/me')).body.member.role).toBe('admin');
});

test('the last member’s deletion erases the organization', async ({
  phone,
  cloud,
}) => {
  const [owner, partner] = await Promise.all([
    cloud.createAdmin('Valley Haulage'),
    cloud.createAdmin(),
  ]);
  await cloud.connect(owner, partner);
  await cloud.seed(owner, {
    assets: [cloud.buildAsset()],
    tests: [cloud.buildTest(), cloud.buildTest()],
  });
  await phone.signIn(owner);

  await openSetting(phone, 'Delete account');
  await confirmDeletion(
    phone,
    owner,
    /Valley Haulage is erased too.*2 tests and 1 asset/,
  );

  expect((await partner.get('/sync')).body.connections).toEqual([]);
});

test('someone with no organization deletes their account from Create/Join', async ({
  phone,
  cloud,
}) => {
  const user = await cloud.signIn();
  await phone.signIn(user);
  await tap(phone.screen, 'Delete account');
  await confirmDeletion(phone, user, 'Your personal data is erased');
});
