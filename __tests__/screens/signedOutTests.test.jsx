import { screen } from '@testing-library/react-native';
import { writeAssetLabel } from '../../rules/codes/assetLabel.js';
import { setStampLocation } from '../../src/Store/preferences.js';
import { beginSession } from '../../src/Store/account/session.js';
import { endSession } from '../../src/Store/account/sessionEnd.js';
import { selectRecentTests } from '../../src/Store/tests.js';
import { buildAsset, buildCode, buildTest } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';

const EMAIL = 'bay4@example.com';
const MINUTE_MS = 60_000;
const ASK = 'Save this earlier test?';

const savedTests = app => selectRecentTests(app.store.getState(), {});
const signIn = (app, { token }) => app.store.dispatch(beginSession(token));

const realNow = Date.now;
const setClockBack = ms =>
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() - ms);
afterEach(() => jest.restoreAllMocks());

async function openCamera(app) {
  await app.press('Try a sample');
  await app.press('Scan a tester’s code');
}

async function keep(app, code) {
  await openCamera(app);
  await app.showCode(code);
  await app.press('Sign in to save');
  await screen.findByText(/waiting to be saved$/);
}

// Gives the time when the code was read.
async function keepEarlier(app, agoMs) {
  const clock = setClockBack(agoMs);
  await keep(app, buildCode());
  const readMs = Date.now();
  clock.mockRestore();
  return readMs;
}

const minutesFrom = (ms, { createdAt }) =>
  Math.round(Math.abs(Date.parse(createdAt) - ms) / MINUTE_MS);

test('a sample gives its verdict and its report with no account and no network', async () => {
  const app = await renderApp({ signedInAs: null });
  await app.setOnline(false);
  await app.press('Try a sample');
  await app.user.press((await screen.findAllByText('Try it'))[0]);
  expect(await screen.findByText(/^Keep it in service/)).toBeOnTheScreen();

  await app.press('Report');
  expect((await screen.findByTestId('report-view')).props.html).toMatch(
    /Your business name.*87%/s,
  );
});

test('a kept test outlasts a restart and a new organization, with the time when it was read', async () => {
  const app = await renderApp({ signedInAs: null });
  const readMs = await keepEarlier(app, 20 * MINUTE_MS);
  await app.type('E-mail address', EMAIL);
  await app.press('Send code');
  await screen.findByLabelText('6-digit code');
  await app.restart();
  await app.type('6-digit code', app.server.codeFor(EMAIL));
  await app.type('Organization name', 'Quay Motors');
  await app.press('Create organization');
  await screen.findByText('Test saved');

  await app.restart();
  await app.sync();
  expect(savedTests(app)).toMatchObject([
    { datedBy: 'phone', syncState: 'synced' },
  ]);
  expect(minutesFrom(readMs, savedTests(app)[0])).toBe(0);
  expect(screen.queryByText(ASK)).toBeNull();
});

test('several tests are kept, each once, and one that the organization has is not saved again', async () => {
  const known = buildTest();
  const app = await renderApp({ tests: [known] });
  await app.store.dispatch(endSession(null));
  const code = buildCode();
  for (const each of [code, known.rawCode, code]) {
    await keep(app, each);
  }
  expect(screen.getByText(/^Your 2 tests/)).toBeOnTheScreen();

  await signIn(app, app.me);
  await screen.findByText(/(Test|already) saved$/);
  await app.sync();
  expect(savedTests(app).map(test => test.scans)).toEqual([
    undefined,
    undefined,
  ]);
});

test('someone who signs in much later is asked, and where they are then is not stamped', async () => {
  const app = await renderApp();
  await app.store.dispatch(setStampLocation(true));
  await app.store.dispatch(endSession(null));
  const readMs = await keepEarlier(app, 180 * MINUTE_MS);
  await signIn(app, app.me);
  await screen.findByText(ASK);
  expect(savedTests(app)).toEqual([]);

  await app.press('Save');
  await screen.findByText('Test saved');
  expect(minutesFrom(readMs, savedTests(app)[0])).toBe(0);
  expect(app.device.location.locate).not.toHaveBeenCalled();
});

test('a kept test can be discarded on Sign in, and brought back', async () => {
  const app = await renderApp({ signedInAs: null });
  await keep(app, buildCode());
  await app.press('Discard');
  await app.press('Undo');
  await app.press('Discard');
  await screen.findByText('Test discarded');
  await app.restart();
  expect(screen.queryByText(/waiting to be saved$/)).toBeNull();
});

test('nothing of an account whose sign-in has ended shows, though its records are still stored', async () => {
  const van = buildAsset({ name: 'Bakery van' });
  const known = buildTest({ assetId: van.id, notes: 'Loose clamp' });
  const app = await renderApp({ assets: [van], tests: [known] });
  await app.press('New test');
  await app.showCode(buildCode());
  await screen.findByRole('button', { name: 'Save' });
  await app.store.dispatch(endSession('signed_out'));

  await openCamera(app);
  await app.showCode(writeAssetLabel(van.id));
  expect(screen.getByText('Sign in to open the asset')).toBeOnTheScreen();
  await app.showCode(known.rawCode);
  await app.press('Report');
  const theirs = /Bakery|Loose clamp|Dockside/;
  expect((await screen.findByTestId('report-view')).props.html).not.toMatch(
    theirs,
  );
  expect(
    screen.queryByText(theirs, { includeHiddenElements: true }),
  ).toBeNull();
});
