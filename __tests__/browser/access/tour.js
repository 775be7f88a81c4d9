import { createTranslator } from '../../../src/locales/index.js';
import { connecting, settings, signingIn } from './accountLegs.js';
import { openBusyShop } from './busyShop.js';
import { assets, importing, round } from './fleetLegs.js';
import { grouping, selecting } from './groupLegs.js';
import { overviewing } from './overviewLegs.js';
import { home, reporting, scanning } from './testingLegs.js';

// Each tour starts on a fresh install. Its later legs start and end on a tab's first screen.
export const TOURS = {
  'signing in': [signingIn],
  testing: [openBusyShop, home, scanning, reporting, overviewing],
  'an asset and its round': [openBusyShop, assets, round],
  'groups, bulk edits and imports': [
    openBusyShop,
    grouping,
    selecting,
    importing,
  ],
  'connections and settings': [openBusyShop, connecting, settings],
};

// Finds controls by role and name, as a screen reader does. A name is a translation key or a RegExp.
function guideOn(phone, locale, onStop) {
  const { t } = createTranslator(locale);
  const startingWith = text =>
    new RegExp(`^${text.replace(/[.?()]/g, '\\$&').replace(/\s/g, '\\s')}`);
  const find = (role, name, values) =>
    phone.screen
      .getByRole(role, {
        name: name instanceof RegExp ? name : startingWith(t(name, values)),
      })
      .last();
  const tap = (name, values) => find('button', name, values).click();

  return {
    find,
    tap,
    type: (name, text) =>
      phone.screen
        .getByRole('textbox', { name: t(name), exact: true })
        .fill(text),
    openTab: tab => find('tab', new RegExp(t(`tabs.${tab}`))).click(),
    back: () => find('link', /back$/).click(),
    // `name` is a route, or "Route: state". The stop is made once `landmark` shows.
    async stop(name, landmark) {
      await landmark.waitFor();
      await onStop(name);
    },
    // Opens a sheet or dialog, stops there and closes it.
    async peek(name, opener, values) {
      const dialog = phone.screen.getByRole('dialog');
      await tap(opener, values);
      await dialog.waitFor();
      await onStop(name);
      await phone.page.keyboard.press('Escape');
      await dialog.waitFor({ state: 'detached' });
    },
  };
}

// Walks the legs of one of TOURS, and calls onStop(name) at each screen.
export async function takeTour({ phone, cloud, locale, legs }, onStop) {
  const guide = { phone, cloud, ...guideOn(phone, locale, onStop) };
  for (const leg of legs) {
    await leg(guide);
  }
}
