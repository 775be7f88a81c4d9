import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp.jsx';

const EMAIL = 'bay4@example.com';

test('a slow server gets a retry message, and the address stays', async () => {
  const app = await renderApp({ signedInAs: null });
  app.server.fail('timeout', { times: 1 });
  await app.type('E-mail address', EMAIL);
  await app.press('Send code');
  expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
  await app.press('Send code');
  expect(
    await screen.findByText(new RegExp(`We sent a code to ${EMAIL}`)),
  ).toBeOnTheScreen();
});

test('a wrong code is refused, a resent one works, and an invite leads to Home', async () => {
  const app = await renderApp({ signedInAs: null });
  const admin = await app.server.createAdmin('Quay Motors');
  const invite = (await admin.post('/org/invites')).body.code;
  await app.type('E-mail address', EMAIL);
  await app.press('Send code');
  await app.type('6-digit code', '000000');
  expect(await screen.findByText(/That code/)).toBeOnTheScreen();

  await app.press('Resend code');
  await screen.findByText('A new code is on its way');
  await app.type('6-digit code', app.server.codeFor(EMAIL));
  await app.type('Invite code', ` ${invite.toLowerCase()}`);
  await app.press('Join organization');
  expect(
    await screen.findByRole('heading', { name: 'Quay Motors' }),
  ).toBeOnTheScreen();
});

test('after a wrong code, the right one can be typed straight away', async () => {
  const app = await renderApp({ signedInAs: null });
  await app.type('E-mail address', EMAIL);
  await app.press('Send code');
  await app.type('6-digit code', '000000');
  await screen.findByText(/That code is wrong/);
  const left = screen.getByLabelText('6-digit code').props.value;
  await app.type('6-digit code', left + app.server.codeFor(EMAIL));
  expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
});
