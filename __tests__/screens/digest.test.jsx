import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp.jsx';
import { createStandInDevice } from '../../test/standInDevice.jsx';

const saved = async app => (await app.me.get('/me/digest')).body.digest;

async function openSheet(app) {
  await app.pressText('Settings');
  await app.pressText('Summary by e-mail');
}

test('a member turns the summary on, in the phone’s language and zone, and off', async () => {
  const about = { locale: 'en-GB', timeZone: 'Europe/London' };
  const app = await renderApp({ device: createStandInDevice({ about }) });
  await openSheet(app);
  expect(screen.getByText(new RegExp(app.me.email + '\\.$'))).toBeOnTheScreen();
  await app.pressText('Weekly');
  await app.pressText('Save');
  await screen.findByText(/^Weekly · next on/);
  expect(await saved(app)).toMatchObject({ frequency: 'weekly', ...about });

  await app.pressText('Summary by e-mail');
  await app.pressText('Off');
  await app.pressText('Save');
  await screen.findByText('What failed, what is open and what is due');
  expect(await saved(app)).toBeNull();
});

test('a failed save says so, and keeps the choice for another try', async () => {
  const app = await renderApp();
  await app.setOnline(false);
  await openSheet(app);
  await app.pressText('Monthly');
  await app.pressText('Save');
  await screen.findByText(/^You’re offline\./);

  await app.setOnline(true);
  await app.pressText('Save');
  expect(await screen.findByText(/^Monthly · next on/)).toBeOnTheScreen();
});

test('one that a restore paused says so, and Save starts it again', async () => {
  const app = await renderApp();
  await app.me.post('/me/digest', { frequency: 'monthly' });
  app.server.restore(app.server.backUp());
  await app.pressText('Settings');
  await app.pressText('Paused since the server was restored');
  await app.pressText('Save');
  expect(await screen.findByText(/^Monthly · next on/)).toBeOnTheScreen();
});
