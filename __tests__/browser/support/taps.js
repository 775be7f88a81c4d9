export const tap = (scope, name) => scope.getByRole('button', { name }).click();

export const openTab = (phone, name) =>
  phone.screen.getByRole('tab', { name }).click();

export async function openSetting(phone, name) {
  await openTab(phone, 'Settings');
  await tap(phone.screen, name);
}

export const dialogOn = (phone, name) =>
  phone.page.getByRole('dialog', { name });
