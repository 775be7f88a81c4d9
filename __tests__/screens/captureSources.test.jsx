import { screen } from '@testing-library/react-native';
import QRCode from 'qrcode/lib/server.js';
import { writeReportCode } from '../../rules/codes/reportCode.js';
import { buildAsset, buildCode, buildTest } from '../../test/records.js';
import { createStandInServer } from '../../test/standInServer/index.js';
import { uploadRecords } from '../../test/uploadRecords.js';
import {
  minutesAgo,
  openApp,
  save,
  scanCode,
  scanVin,
  TRUCK_VIN,
} from './support/reviewing.js';

async function scanReport(app, test) {
  await app.press('New test');
  await app.showCode(writeReportCode(test));
}

describe('the code on a report', () => {
  const truck = buildAsset({ name: 'Truck 9', batteryCount: 2 });
  const rawCode = buildCode();
  const twins = [1, 2].map(position =>
    buildTest({
      assetId: truck.id,
      position,
      rawCode,
      notes: `Note ${position}`,
    }),
  );

  test.each(twins)(
    'opens its own test, battery $position of two that read alike',
    async test => {
      const app = await openApp({ assets: [truck], tests: twins });
      await scanReport(app, test);
      expect(screen.getByText('Already saved')).toBeOnTheScreen();
      expect(screen.getByText(test.notes)).toBeOnTheScreen();
    },
  );

  test('of an unknown test saves the tester’s code, dated by the tester', async () => {
    const app = await openApp();
    await scanReport(app, twins[0]);
    expect(await save(app)).toMatchObject({ rawCode, datedBy: 'tester' });
  });
});

describe('with a connection', () => {
  async function openConnected() {
    const server = createStandInServer();
    const shop = await server.createAdmin('Dockside Garage');
    const fleet = await server.createAdmin('Valley Haulage');
    await server.connect(shop, fleet);
    const truck = buildAsset({
      name: 'Unit 1018',
      kind: 'rv',
      vin: TRUCK_VIN,
      batteryCount: 2,
      batteryLabels: ['House', 'Starter'],
    });
    const shared = buildTest({
      assetId: truck.id,
      position: 1,
      createdAt: minutesAgo(-1),
      reading: { testerSerial: 'T7' },
    });
    await uploadRecords(fleet, { assets: [truck], tests: [shared] });
    return { app: await openApp({ server, signedInAs: shop }), shared };
  }

  test('their report opens the shared test', async () => {
    const { app, shared } = await openConnected();
    await scanReport(app, shared);
    expect(screen.getByText('Shared by Valley Haulage')).toBeOnTheScreen();
  });

  test('their vehicle’s VIN fills in a new asset', async () => {
    const { app } = await openConnected();
    await scanCode(app);
    await scanVin(app, TRUCK_VIN);
    await app.press('2 Starter', 'radio');
    await save(app);
    expect(app.assets()).toMatchObject([
      {
        name: 'Unit 1018',
        kind: 'rv',
        make: 'Freightliner',
        batteryCount: 2,
        batteryLabels: ['House', 'Starter'],
      },
    ]);
  });
});

test('a picture’s rejection does not stay up for the next picture', async () => {
  const app = await openApp();
  async function pick(text) {
    app.device.photos.pickFromGallery.mockResolvedValueOnce(
      new Uint8Array(await QRCode.toBuffer(text)),
    );
    await app.press('Gallery');
  }
  await app.press('New test');
  await pick(buildCode({ nominalV: 8 }));
  await screen.findByText('8 V batteries are not supported');
  await pick('https://example.com');
  await screen.findByText(/^No tester code was found/);
  expect(screen.queryByText('8 V batteries are not supported')).toBeNull();
});
