import { test as base, expect } from '@playwright/test';
import { cloudAt } from './cloud.js';
import { onConsoleError, phoneOn } from './phone.js';

export { expect };

async function open(page, consoleErrors) {
  onConsoleError(page, text => consoleErrors.push(text));
  await page.goto('/');
  return phoneOn(page);
}

export const test = base.extend({
  baseURL: process.env.PREVIEW_URL,

  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  async consoleErrors({}, provide) {
    const errors = [];
    await provide(errors);
    expect(errors, 'console errors').toEqual([]);
  },

  cloud: ({ baseURL }, provide) => provide(cloudAt(baseURL)),

  async page({ page, consoleErrors }, provide) {
    await open(page, consoleErrors);
    await provide(page);
  },

  // A fresh install, at Sign in.
  phone: ({ page }, provide) => provide(phoneOn(page)),

  // The admin of a new organization, signed in on `phone`.
  async admin({ cloud, phone }, provide) {
    const admin = await cloud.createAdmin();
    await phone.signIn(admin);
    await provide(admin);
  },

  // openPhone(user?, contextOptions?) gives another phone, with its own storage.
  async openPhone({ browser, consoleErrors }, provide) {
    const contexts = [];
    await provide(async (user, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const phone = await open(await context.newPage(), consoleErrors);
      if (user) {
        await phone.signIn(user);
      }
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
