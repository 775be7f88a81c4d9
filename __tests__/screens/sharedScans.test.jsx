import { screen } from '@testing-library/react-native';
import { writeReportCode } from '../../rules/codes/reportCode.js';
import { selectRecentTests } from '../../src/Store/tests.js';
import { buildAsset, buildTest } from '../../test/records.js';
import { pullAll } from '../../test/syncCalls.js';
import { uploadRecords } from '../../test/uploadRecords.js';
import {
  openApp,
  save,
  scanCode,
  scanVin,
  TRUCK_VIN,
} from './support/reviewing.js';

const TRUCK = {
  name: 'Truck 1018',
  kind: 'heavy_duty',
  vin: TRUCK_VIN,
  batteryCount: 2,
  batteryLabels: ['Front', 'Rear'],
};

let app, theirs, theirTest;

beforeEach(async () => {
  app = await openApp();
  const fleet = await app.server.createAdmin('Valley Haulage');
  await app.server.connect(fleet, app.me);
  theirs = buildAsset({ ...TRUCK, batteryCode: '036000291452' });
  theirTest = buildTest({
    createdAt: new Date().toISOString(),
    assetId: theirs.id,
    position: 1,
  });
  await uploadRecords(fleet, { assets: [theirs], tests: [theirTest] });
  await app.sync();
});

test('a VIN that a connection shares fills in our own asset, and their records go no further', async () => {
  const marina = await app.server.createAdmin('East Marina');
  await app.server.connect(app.me, marina);
  await scanCode(app, { testerSerial: 'T0000900' });
  await scanVin(app, TRUCK_VIN);
  await app.press('2 Rear', 'radio');
  const saved = await save(app);
  await app.sync();

  expect(app.assets()).toMatchObject([{ ...TRUCK, id: saved.assetId }]);
  const answer = await pullAll(marina);
  expect(answer.tests).toMatchObject([{ id: saved.id, position: 2 }]);
  for (const text of [theirs.id, theirs.batteryCode, theirTest.id]) {
    expect(JSON.stringify(answer)).not.toContain(text);
  }
});

test('the QR on a connection’s report opens their test', async () => {
  await app.press('New test');
  await app.showCode(writeReportCode(theirTest));

  await screen.findByRole('button', { name: 'Save PDF' });
  expect(screen.getAllByText(/Valley Haulage/)).not.toEqual([]);
  expect(screen.queryByRole('button', { name: 'Edit test' })).toBeNull();
  expect(selectRecentTests(app.store.getState(), {})).toMatchObject([
    { id: theirTest.id },
  ]);
});
