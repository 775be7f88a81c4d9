import { screen, waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';
import { batteryTestOf } from '../../test/datedTests.js';
import { bytesOfFile } from '../../test/memoryFile.js';
import { buildAsset } from '../../test/records.js';
import { codeOf, openTruck, startRound } from '../../test/rounds.js';
import { rowOf } from '../../test/screenQueries.js';
import {
  minutesAgo,
  openApp,
  save,
  scanCode,
  scanVin,
  TRUCK_VIN,
} from './support/reviewing.js';

// Ways in which an asset could pass for Good, each followed from the scan to what people then read.

const BATTERY_ONLY = { ratedCca: 1000, crankV: null, chargeV: null };

// The words of the PDF and of the e-mail that it is attached to.
async function mailed(app) {
  await app.press('E-mail');
  const [mail] = app.device.sharing.composeMail.mock.lastCall;
  const [pdf] = app.device.files.makePdf.mock.lastCall;
  return { mail: mail.body, pdf: pdf.html.replace(/(<[^>]+>|\s)+/g, ' ') };
}

async function expectLists(app, tile, row) {
  await app.restart();
  expect(screen.getByRole('button', { name: tile })).toBeOnTheScreen();
  await app.pressText('Assets');
  expect(rowOf('Truck 7')).toHaveTextContent(row);
}

// Home shows its tiles from the second asset on.
const inFleet = (tests = []) => ({
  assets: [buildAsset({ name: 'Spare van', testIntervalDays: 0 })],
  tests,
});

test('a truck that charges at 16.4 V and cranks at 8.4 V', async () => {
  const app = await startRound({ batteryCount: 2 }, () => inFleet());
  await app.showCode(codeOf(650, { chargeV: 16.4, crankV: 8.4 }));
  await screen.findByText('Battery 1: Charging high');
  await app.showCode(codeOf(660));
  await screen.findByText('Charging high · Starting low');

  await app.press('Report');
  const { mail, pdf } = await mailed(app);
  const headline = 'Check the charging system, and check the starting system';
  expect(pdf).toContain(headline);
  expect(mail).toMatch(new RegExp(`${headline}.*16\\.40.*8\\.40`, 's'));

  await app.restart();
  expect(rowOf('Truck 7')).toHaveTextContent(/Charging high.*Starting low/);
  await expectLists(app, 'Check: 1', /Charging high.*Starting low/);
});

test('a skipped battery whose last result is 400 days old', async () => {
  const app = await startRound({}, truck =>
    inFleet([batteryTestOf(truck, 400, 95, { position: 3 })]),
  );
  await app.showCode(codeOf(650));
  await app.showCode(codeOf(660));
  await app.press('Skip');
  await app.showCode(codeOf(670));
  await screen.findByText(/^Skipped: 3, last tested/);

  await app.press('Report');
  const { mail, pdf } = await mailed(app);
  expect(pdf).toMatch(
    /3 of 4 tested.* Test battery 3 .* 3 Good .* 1 Not tested/,
  );
  expect(mail).toContain('Good: 3\nNot tested: 1');
  await expectLists(app, 'Due: 1', /Overdue/);
});

test('a retest that reads Replace on a tester five minutes behind', async () => {
  const app = await openTruck({ batteryCount: 1 }, truck =>
    inFleet([batteryTestOf(truck, 0.001, 90)]),
  );
  await app.press('Test battery');
  await app.showCode(codeOf(550, { ...BATTERY_ONLY, testedAt: minutesAgo(5) }));
  await save(app);
  await expectLists(app, 'Replace: 1', /Replace.*55%/);
});

test('four batteries of a new truck that read 95, 44, 94 and 95%', async () => {
  const app = await openApp(inFleet());
  for (const [index, measuredCca] of [950, 440, 940, 951].entries()) {
    await scanCode(app, { ratedCca: 1000, measuredCca });
    await scanVin(app, TRUCK_VIN);
    if (index === 0) {
      expect(screen.getByLabelText('Number of batteries')).toBeOnTheScreen();
    } else {
      expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
      await app.press(/^Another battery/, 'radio');
    }
    await save(app);
    expect(screen.queryAllByText('Battery 2: Replace')).toHaveLength(
      index > 1 ? 1 : 0,
    );
    await app.restart();
  }
  expect(rowOf(app.assets()[0].name)).toHaveTextContent(
    /Replace.*4\sbatteries.*Battery 2/,
  );
  expect(screen.getByRole('button', { name: 'Replace: 1' })).toBeOnTheScreen();
});

test('a string on float with two blocks apart, and one down 27 points in a quarter', async () => {
  const app = await startRound({ kind: 'ups', batteryCount: 5 }, string =>
    inFleet([batteryTestOf(string, 89, 99, { position: 4 })]),
  );
  const blocks = [
    [950, 13.5],
    [951, 12.62],
    [952, 14.9],
    [720, 13.5],
    [953, 13.5],
  ];
  for (const [measuredCca, ocv] of blocks) {
    await app.showCode(codeOf(measuredCca, { ...BATTERY_ONLY, ocv }));
  }
  await screen.findByText('5 of 5 tested');
  expect(screen.getAllByText(/^Battery [234]: Watch$/)).toHaveLength(3);

  await app.press('Report');
  for (const copy of Object.values(await mailed(app))) {
    expect(copy).toMatch(/Watch 3 batteries.*12\.62.*14\.90.*down 27 points/s);
  }
  await expectLists(app, 'Check: 1', /Watch.*3\sbatteries/);
});

test('a string with five of eight batteries never tested', async () => {
  const app = await openTruck({ kind: 'ups', batteryCount: 8 }, string =>
    inFleet(
      [1, 2, 3].map(position => batteryTestOf(string, 1, 95, { position })),
    ),
  );
  expect(screen.getByText('5 of 8 batteries: Not tested')).toBeOnTheScreen();
  await expectLists(app, 'Due: 1', /Not tested.*5\sbatteries/);

  await app.press('Import and export');
  await app.press(/^Export assets/);
  await app.press(/^CSV/, 'radio');
  await app.press('Share');
  await waitFor(() => expect(app.device.sharing.shareFile).toHaveBeenCalled());
  const [file] = app.device.sharing.shareFile.mock.lastCall;
  const { data } = Papa.parse(String(bytesOfFile(file)), {
    header: true,
    delimiter: ',',
  });
  expect(data.find(row => row.Name === 'Truck 7')).toMatchObject({
    Verdict: 'Not tested',
    'Work lists': 'Due',
    'Next test': '',
  });
});

test('a good test of one battery, on a truck whose other faults are still open', async () => {
  const app = await openTruck({ batteryCount: 2 }, truck =>
    inFleet([
      batteryTestOf(truck, 9, 44, { position: 2, reading: { chargeV: 16.4 } }),
      batteryTestOf(truck, 2, 95, { position: 1 }),
    ]),
  );
  await app.restart();
  expect(rowOf('Battery\\s1')).toHaveTextContent(
    /Good.*1 of 2 tested.*Still open · Battery 2: Replace.*Still open · Charging high/,
  );

  await app.user.press(rowOf('Battery\\s1'));
  const faults = 'Battery 2: Replace · Charging high';
  expect(await screen.findByText(faults)).toBeOnTheScreen();
  for (const copy of Object.values(await mailed(app))) {
    expect(copy).toMatch(
      new RegExp(`Still open from other tests\\.?\\s${faults}`),
    );
  }
});
