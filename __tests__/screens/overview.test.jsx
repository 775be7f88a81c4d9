import { act, screen } from '@testing-library/react-native';
import { selectChosenGroupId } from '../../src/Store/groups.js';
import { deleteTest } from '../../src/Store/edits/testEdits.js';
import { buildAsset, buildGroup, buildTest } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { rowOf, textsLike } from '../../test/screenQueries.js';
import { createStandInDevice } from '../../test/standInDevice.jsx';

const YEAR = new Date().getFullYear() - 1;
const on = (month, day, hour = 12) => new Date(YEAR, month - 1, day, hour);

const testOn = (date, asset, pct, fields) =>
  buildTest({
    assetId: asset.id,
    createdAt: date.toISOString(),
    reading: { ratedCca: 800, measuredCca: 8 * pct },
    ...fields,
  });

// A depot in last year's June. Its failed van got a battery in July.
async function openJune() {
  const depot = buildGroup({ name: 'North depot', email: 'depot@example.com' });
  const [van, car, truck] = ['Van 3', 'Pool car', 'Truck 9'].map(name =>
    buildAsset({ name, groupId: depot.id }),
  );
  const boat = buildAsset({ name: 'Pilot boat' });
  const tests = [
    testOn(on(6, 10), van, 60),
    testOn(on(7, 10), van, 100, { newBattery: true }),
    testOn(on(6, 12, 9), car, 50, { fittedOn: `${YEAR - 3}-06-01` }),
    testOn(on(6, 12), car, 100, { newBattery: true }),
    testOn(on(1, 15), truck, 90),
    testOn(on(6, 20), boat, 90),
  ];
  const app = await renderApp({
    device: createStandInDevice({ about: { timeZone: undefined } }),
    groups: [depot],
    assets: [van, car, truck, boat],
    tests,
  });
  await app.press(/All groups/);
  await app.press(/North depot/);
  await app.press('Overview');
  await app.press('Another period');
  await app.pickDate('Last day', on(6, 30));
  await app.pickDate('First day', on(6, 1));
  await app.press('Use these dates');
  await screen.findByText(`3 assets on Jun 30, ${YEAR}`);
  return { app, tests, depot };
}

test('someone with one car is not offered Overview', async () => {
  const car = buildAsset({ name: 'Family car' });
  await renderApp({ assets: [car], tests: [testOn(on(6, 1), car, 90)] });
  await screen.findByText('Family car');
  expect(screen.queryByRole('button', { name: 'Overview' })).toBeNull();
});

test.each([
  [
    '67% tested on time',
    ['1 late', 'Truck 9', '2 on time', 'Pool car', 'Van 3'],
  ],
  ['1 good', ['Pool car']],
  ['Tests: 3', ['Pool car', 'Pool car', 'Van 3']],
  ['Failed: 2', ['Pool car', 'Van 3']],
  [/Median battery life.*36 months/, ['Pool car']],
  [/12 V AGM, 800 CCA.*1 needed/, ['Van 3']],
  [/: 3 tests. 2 failed, 1 replaced/, ['Pool car', 'Pool car', 'Van 3']],
])('the figure %s opens its records', async (figure, rows) => {
  const { app } = await openJune();
  await app.press(figure);
  await screen.findAllByText(rows[0]);
  expect(
    textsLike(/^(Van 3|Pool car|Truck 9|Pilot boat|\d late|\d on time)$/),
  ).toEqual(rows);
});

test('an asset is listed as it stood then', async () => {
  const { app } = await openJune();
  await app.press('1 failed');
  await screen.findByText('Van 3');
  expect(rowOf('Van 3')).toHaveTextContent(/Replace.*Last tested Jun 10.*60%/);
});

test('the figures follow the records, and another group leaves Home’s choice alone', async () => {
  const { app, tests, depot } = await openJune();
  await act(() => app.store.dispatch(deleteTest(tests[0].id)));
  await screen.findByRole('button', { name: 'Tests: 2' });

  await app.press('Choose a group');
  await app.press(/All groups/);
  await screen.findByRole('button', { name: 'Tests: 3' });
  expect(selectChosenGroupId(app.store.getState())).toBe(depot.id);
});

test('an earlier quarter’s report goes to the group, with its visits or without', async () => {
  const { app } = await openJune();
  const { files, sharing } = app.device;
  await app.press('Another period');
  await app.press(`Q2 ${YEAR}`, 'radio');
  await app.press('Report');
  await app.press('E-mail');
  expect(files.makePdf.mock.lastCall[0].html).toContain('Visit report');
  expect(sharing.composeMail.mock.lastCall[0]).toMatchObject({
    to: 'depot@example.com',
    subject: `Fleet battery report: North depot, Q2 ${YEAR}`,
  });

  await app.press('Every asset', 'radio');
  await app.press('Share');
  expect(files.makePdf.mock.lastCall[0].html).not.toContain('Visit report');
});

test('a work list is shared as it is shown', async () => {
  const app = await renderApp({
    assets: ['Van 3', 'Truck 9'].map(name => buildAsset({ name })),
  });
  await app.press('Due: 2');
  await app.type('Search', 'truck');
  await app.press('Share this list');
  await app.press('Text');
  expect(app.device.sharing.composeText.mock.lastCall[0].body).toMatch(
    /^Work list: Due, .*\nNot tested: Truck 9\n/,
  );
});
