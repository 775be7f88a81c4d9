import { screen } from '@testing-library/react-native';
import { batteryLives, DAY_MS } from '../../rules/standing/history.js';
import { selectAssetById } from '../../src/Store/assets.js';
import { buildTest } from '../../test/records.js';
import { codeOf, openTruck } from '../../test/rounds.js';

const BARCODE = '036000291452';

async function openFitNew(fields) {
  const app = await openTruck(fields, truck => ({
    tests: [
      buildTest({
        assetId: truck.id,
        position: truck.batteryCount,
        createdAt: new Date(Date.now() - DAY_MS).toISOString(),
        reading: { measuredCca: 300 },
      }),
    ],
  }));
  await app.press('Fit new');
  return app;
}

test('a pack gets one warranty and barcode, each battery its serial, and a retest no second life', async () => {
  const app = await openFitNew({
    batteryCount: 2,
    batteryLabels: ['Starter', ''],
  });
  await app.press('All 2', 'checkbox');
  await app.press('24', 'radio');
  await app.press(/Barcode and serials/);
  await app.type('Battery code', BARCODE);
  await app.type('Serial: Battery 1 (Starter)', 'A-1');
  await app.user.press(
    screen.getAllByRole('button', { name: /Scan.*serial/i })[1],
  );
  await app.showCode('B-2', { symbology: 'code-128' });
  await app.press('Test 2 new batteries');

  await screen.findByText('New battery 1 of 2 · Starter');
  await app.showCode(codeOf(690, { ocv: 12.2 }));
  await app.restart();
  await app.press('Resume');
  await app.press('Retest');
  await app.showCode(codeOf(700));
  await app.showCode(codeOf(695));
  await screen.findByText('2 of 2 tested');

  const pack = { newBattery: true, warrantyMonths: 24, batteryCode: BARCODE };
  expect(batteryLives(app.tests()).map(({ tests }) => tests)).toMatchObject([
    [{ ...pack, batterySerial: 'A-1' }, { measuredCca: 700 }],
    [{ measuredCca: 300 }],
    [{ ...pack, batterySerial: 'B-2' }],
  ]);
  expect(selectAssetById(app.store.getState(), app.truck.id).batteryCode).toBe(
    BARCODE,
  );
});

test('only the failed battery is chosen at first, and a bad warranty is refused', async () => {
  const app = await openFitNew();
  await app.press('Other', 'radio');
  await app.type('Months of warranty', 'two');
  await app.press('Test the new battery');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  await app.type('Months of warranty', '18');
  await app.press('Test the new battery');
  await app.showCode(codeOf(700));
  await screen.findByText('1 of 4 tested');
  expect(app.tests().at(-1)).toMatchObject({
    position: 4,
    newBattery: true,
    warrantyMonths: 18,
  });
});

test('closing the camera before any test leaves the next round unmarked', async () => {
  const app = await openFitNew();
  await app.press('Test the new battery');
  await screen.findByText('New battery 4 of 4');
  await app.press('Close');
  await app.press('Test all');
  await app.showCode(codeOf(650));
  expect(app.tests().at(-1).position).toBe(1);
  expect(app.tests().at(-1).newBattery).toBeFalsy();
});

test('a car’s new battery asks for no position, and ends on its test', async () => {
  const app = await openFitNew({ batteryCount: 1 });
  expect(screen.queryByText('Which are new?')).toBeNull();
  await app.press('Test the new battery');
  await app.showCode(codeOf(700));
  expect(
    await screen.findByRole('button', { name: 'Edit test' }),
  ).toBeOnTheScreen();
  expect(app.tests().at(-1).newBattery).toBe(true);
});

test('a new battery that was skipped is still new when tested from the summary, and only once', async () => {
  const app = await openFitNew({ batteryCount: 2 });
  await app.press('All 2', 'checkbox');
  await app.press('Test 2 new batteries');
  await app.showCode(codeOf(690));
  await app.press('Finish');
  await app.press('Test battery 2');
  await app.showCode(codeOf(691));
  await app.press(/Retest a battery/);
  await app.pressText('Battery 2');
  await app.showCode(codeOf(692));
  expect(
    app
      .tests()
      .filter(test => test.newBattery)
      .map(test => test.measuredCca),
  ).toEqual([690, 691]);
});
