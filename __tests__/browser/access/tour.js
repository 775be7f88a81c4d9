import { createTranslator } from '../../../src/locales/index.js';
import { connecting, settings, signingIn } from './accountLegs.js';
import { assets, importing, round } from './fleetLegs.js';
import { grouping, selecting } from './groupLegs.js';
import { overviewing } from './overviewLegs.js';
import { home, reporting, scanning } from './testingLegs.js';

// Each leg after the first starts and ends on a tab's first screen.
const LEGS = [
  signingIn,
  home,
  scanning,
  reporting,
  overviewing,
  assets,
  grouping,
  selecting,
  importing,
  round,
  connecting,
  settings,
];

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

// Walks a fresh install through every screen, and calls onStop(name) at each.
export async function takeTour({ phone, cloud, locale }, onStop) {
  const guide = { phone, cloud, ...guideOn(phone, locale, onStop) };
  for (const leg of LEGS) {
    await leg(guide);
  }
}
