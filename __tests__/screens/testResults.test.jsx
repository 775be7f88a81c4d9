import { screen } from '@testing-library/react-native';
import { batteryTestOf } from '../../test/datedTests.js';
import { buildAsset, buildTest } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { textsLike } from '../../test/screenQueries.js';
import { createStandInServer } from '../../test/standInServer/index.js';
import { pushTests } from '../../test/syncCalls.js';

// Opens the last of these tests, which its health must tell from the others.
async function openLast(van, tests, health) {
  const app = await renderApp({ assets: [van], tests });
  await app.press(new RegExp(`${health}%`));
  await screen.findByRole('heading', { name: van.name });
}

test('a fault stands above a good battery, and an untested system takes one line', async () => {
  const van = buildAsset();
  await openLast(
    van,
    [batteryTestOf(van, 1, 90, { reading: { chargeV: 16.4 } })],
    90,
  );

  expect(textsLike(/^(High|Good)$/)).toEqual(['High', 'Good']);
  expect(textsLike(/not tested|smart alternator/i)).toEqual([
    'Starting was not tested.',
  ]);
});

test('a Watch stands above its pass, with the change since the visit before', async () => {
  const van = buildAsset();
  await openLast(
    van,
    [
      batteryTestOf(van, 90, 99),
      batteryTestOf(van, 1.01, 67),
      batteryTestOf(van, 1, 72),
    ],
    72,
  );

  expect(textsLike(/^(Watch|Good)$/)).toEqual(['Watch', 'Good']);
  expect(textsLike(/down 27 points/i)).toHaveLength(2);
  expect(textsLike(/Up 5 points|Keep it in service/)).toEqual([]);
});

test('a bad cell’s health is provisional', async () => {
  const van = buildAsset();
  const fields = {
    reading: { ocv: 9.5 },
    jobNumber: '20417',
    batterySerial: 'K7-0042',
  };
  await openLast(van, [batteryTestOf(van, 1, 87, fields)], 87);

  expect(
    screen.getByRole('img', { name: 'State of health 87% (provisional)' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/fails whatever that reads/)).toBeOnTheScreen();
  expect(textsLike(/^(20417|K7-0042)$/)).toHaveLength(2);
});

describe('two scans of one code', () => {
  const NOTES = /^(Clamp loose|Case swollen)$/;

  async function deleteAs(role) {
    const server = createStandInServer();
    const admin = await server.createAdmin();
    const technician = await server.addTechnician(admin);
    const first = buildTest({ notes: 'Clamp loose' });
    await pushTests(admin, first);
    await pushTests(technician, {
      ...buildTest({ notes: 'Case swollen' }),
      rawCode: first.rawCode,
    });
    const app = await renderApp({
      server,
      signedInAs: { admin, technician }[role],
    });
    await app.press(/87%/);
    expect(textsLike(NOTES)).toEqual(['Clamp loose', 'Case swollen']);
    await app.press('Delete');
    await app.pressText('Delete');
    return app;
  }

  test('a technician deletes only their own', async () => {
    const app = await deleteAs('technician');
    await screen.findByText('Your scan was deleted');
    await app.press(/87%/);
    expect(textsLike(NOTES)).toEqual(['Clamp loose']);
  });

  test('an admin deletes both, and Undo restores both', async () => {
    const app = await deleteAs('admin');
    await screen.findByText('No tests yet');
    await app.press('Undo');
    await app.press(/87%/);
    expect(textsLike(NOTES)).toHaveLength(2);
  });
});
