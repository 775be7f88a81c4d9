import { screen } from '@testing-library/react-native';
import { LOGO_BOX } from '../../rules/accounts/logo.js';
import { selectPreferences } from '../../src/Store/preferences.js';
import { selectIssuer } from '../../src/Store/files/reportRecords.js';
import { addressOf, pngOf } from '../../test/logos.js';
import { renderApp } from '../../test/renderApp.jsx';

const LOGO = pngOf(600, 120);

async function openForm() {
  const app = await renderApp();
  await app.pressText('Settings');
  await app.press(/^Report header/);
  return app;
}

async function pick(app, file) {
  app.device.photos.pickFromGallery.mockResolvedValueOnce(new Uint8Array(file));
  await app.press(/^(Add a|Change) logo/);
}

const shownLogo = () =>
  screen.queryByRole('img', { name: 'Logo' })?.props.source.uri;
const savedLogo = app => selectIssuer(app.store.getState()).logo;
const savedPaper = app => selectPreferences(app.store.getState()).paper;

test('an admin previews a logo, saves it and removes it', async () => {
  const app = await openForm();
  await pick(app, LOGO);
  expect(app.device.photos.pickFromGallery).toHaveBeenCalledWith(LOGO_BOX);
  expect(shownLogo()).toBe(addressOf(LOGO));
  expect(savedLogo(app)).toBeNull();

  await app.press('Save');
  await screen.findByText('Report header saved');
  expect(savedLogo(app)).toBe(addressOf(LOGO));

  await app.press(/^Report header/);
  await app.press('Remove logo');
  expect(shownLogo()).toBeUndefined();
  await app.press('Save');
  await app.sync();
  expect(savedLogo(app)).toBeNull();
  expect((await app.me.get('/org/logo')).body.logo).toBeNull();
});

test('a file that is no picture, or a closed picker, leaves the choice as it was', async () => {
  const app = await openForm();
  await pick(app, LOGO);
  await pick(app, Buffer.from('GIF89a'));
  expect(await screen.findByText(/not a PNG or JPEG/)).toBeOnTheScreen();
  await app.press('Change logo');
  expect(shownLogo()).toBe(addressOf(LOGO));
});

test('a failed save leaves the paper size unsaved, so changing it back holds', async () => {
  const app = await openForm();
  await app.setOnline(false);
  await app.type('Contact line', '555-0142');
  await app.press('A4', 'radio');
  await app.press('Save');
  await screen.findByText(/^You’re offline\./);
  expect(savedPaper(app)).not.toBe('a4');

  await app.setOnline(true);
  await app.press('Letter', 'radio');
  await app.press('Save');
  await screen.findByText('Report header saved');
  expect(savedPaper(app)).not.toBe('a4');
});

test('a save that fails half way names what it saved, and that can be changed back', async () => {
  const partly =
    'Saved: the logo, the contact line. Your other changes are not saved.';
  const app = await openForm();
  await pick(app, LOGO);
  await app.type('Contact line', '555-0142');
  await app.type('Your display name', 'Bay 2');
  app.server.fail(500, { only: 'PATCH /me', times: 1 });
  await app.press('Save');
  await screen.findByText(partly);

  await app.type('Contact line', '');
  await app.press('Save');
  await screen.findByText('Report header saved');
  expect((await app.me.get('/me')).body).toMatchObject({
    organization: { contactLine: null },
    member: { displayName: 'Bay 2' },
  });
  expect(
    app.server.requests.filter(name => name === 'POST /org/logo'),
  ).toHaveLength(1);
});
