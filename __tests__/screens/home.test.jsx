import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { beginSession, signOut } from '../../src/Store/account/session.js';
import { editTest, saveTest } from '../../src/Store/edits/testEdits.js';
import { selectTestById } from '../../src/Store/tests.js';
import {
  buildAsset,
  buildCode,
  buildFleet,
  buildTest,
} from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { createStandInServer } from '../../test/standInServer/index.js';
import { pushTests } from '../../test/syncCalls.js';

test('search finds tests by name, part of a VIN and either form of a UPC, in any case or accents', async () => {
  const cooler = buildAsset({ name: 'Kühlwagen 2', vin: '1FTEW1EP9LF900202' });
  const boat = buildAsset({ name: 'Pilot boat' });
  await renderApp({
    assets: [cooler, boat],
    tests: [
      buildTest({ assetId: cooler.id, batteryCode: '614141900312' }),
      buildTest({ assetId: boat.id }),
    ],
  });
  const found = query => {
    fireEvent.changeText(screen.getByLabelText('Search'), query);
    return screen
      .queryAllByText(/^(Kühlwagen 2|Pilot boat)$/)
      .map(row => row.props.children);
  };
  for (const query of [
    'KUHLWAGEN',
    'lf9002',
    '614141900312',
    '0614141900312',
    '6 14141 90031 2',
  ]) {
    expect([query, found(query)]).toEqual([query, ['Kühlwagen 2']]);
  }
  expect(found('tractor')).toEqual([]);
  expect(screen.getByText('No matching tests')).toBeOnTheScreen();
});

test('counts the tests that wait while offline, and clears their badges afterwards', async () => {
  const app = await renderApp();
  await app.setOnline(false);
  await act(() => app.store.dispatch(saveTest({ rawCode: buildCode() })));
  expect(screen.getByText('1 change is not backed up')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  await app.setOnline(true);
  await app.sync();
  expect(screen.queryByText(/offline|Pending/)).toBeNull();
});

test('a test that fails five times shows why, and Retry uploads it', async () => {
  const app = await renderApp();
  app.server.fail(500, { only: 'POST /sync' });
  await act(() => app.store.dispatch(saveTest({ rawCode: buildCode() })));
  await screen.findByText('Sync is delayed');
  for (let tries = 1; tries < 5; tries += 1) {
    await app.sync();
  }
  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText(/server/)).toBeOnTheScreen();

  app.server.recover();
  await app.user.press(screen.getByRole('button', { name: 'Retry' }));
  await app.sync();
  expect(screen.queryByText(/Failed|Pending|could not/)).toBeNull();
});

test('a long history draws few rows, and an idle sync does not draw the list again', async () => {
  const app = await renderApp(buildFleet({ testCount: 300 }));
  const listProps = () => screen.UNSAFE_getByType(FlatList).props;
  const before = listProps();
  await app.sync();
  expect(listProps()).toBe(before);
  expect(screen.getAllByText(/% health$/).length).toBeLessThan(50);
});

test('someone with one car sees no work tiles', async () => {
  await renderApp({ assets: [buildAsset()] });
  expect(screen.getByRole('button', { name: 'New test' })).toBeOnTheScreen();
  expect(screen.queryByText('Due')).toBeNull();
});

test('search reads the letter O in part of a VIN as a zero, and the tiles make way', async () => {
  const van = buildAsset({ name: 'Van 3', vin: '1FTEW1EP9LF900202' });
  const app = await renderApp({
    assets: [van, buildAsset()],
    tests: [buildTest({ assetId: van.id })],
  });
  await app.type('Search', '9oo2o2');

  expect(await screen.findByText('Van 3')).toBeOnTheScreen();
  expect(screen.queryByText('Due')).toBeNull();
});

test('lists are not called empty between a sign-in and its first sync', async () => {
  const app = await renderApp();
  const { server, store } = app;
  const { token } = await server.signIn(app.me.email);
  await act(() => store.dispatch(signOut()));
  server.fail(500, { only: 'GET /sync' });
  await act(() => store.dispatch(beginSession(token)));
  expect(await screen.findByText('Nothing downloaded yet')).toBeOnTheScreen();
  await app.pressText('Assets');
  expect(screen.queryByText('No assets yet')).toBeNull();

  await app.pressText('Home');
  server.recover();
  fireEvent.press(screen.getByText('Retry'));
  expect(await screen.findByText('No tests yet')).toBeOnTheScreen();
});

test('a refused change is discarded only after a question', async () => {
  const server = createStandInServer();
  const owner = await server.createAdmin();
  const me = await server.addTechnician(owner);
  const setRole = role => owner.patch(`/org/members/${me.member.id}`, { role });
  const saved = buildTest();
  await pushTests(owner, saved);
  await setRole('admin');
  const app = await renderApp({ server, signedInAs: me });
  await app.setOnline(false);
  await act(() => app.store.dispatch(editTest(saved.id, { notes: 'Mine' })));
  await setRole('technician');
  await app.setOnline(true);

  await app.press('Discard refused changes');
  expect(selectTestById(app.store.getState(), saved.id).notes).toBe('Mine');
  await app.pressText('Discard');
  await waitFor(() =>
    expect(selectTestById(app.store.getState(), saved.id).notes).toBeFalsy(),
  );
});
