import { act, screen } from '@testing-library/react-native';
import { AppError } from '../../rules/support/appError.js';
import { REPORT_KINDS } from '../../src/components/reports/reportKinds.js';
import { buildAsset, buildGroup, buildTest } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { createStandInServer } from '../../test/standInServer/index.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const VIN = '1XPBD49X3LD900505';
const previewHtml = async () =>
  (await screen.findByTestId('report-view')).props.html;

const testOf = (asset, fields) =>
  buildTest({
    assetId: asset.id,
    createdAt: new Date(Date.now() + 1000).toISOString(),
    datedBy: 'phone',
    ...fields,
  });

async function openVan() {
  const van = buildAsset({ name: 'Van 3' });
  const app = await renderApp({ assets: [van], tests: [testOf(van)] });
  await app.press(/Van 3/);
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('a visit’s e-mail goes to its group, and counts a skipped battery as not tested', async () => {
  const depot = buildGroup({ name: 'North depot', email: 'depot@example.com' });
  const truck = buildAsset({
    name: 'Truck 14',
    batteryCount: 3,
    groupId: depot.id,
  });
  const tests = [1, 2].map(position => testOf(truck, { position }));
  const app = await renderApp({ groups: [depot], assets: [truck], tests });

  await app.press(/Truck 14/);
  await app.press('Report');
  await app.press('E-mail');

  expect(app.device.sharing.composeMail).toHaveBeenCalledWith(
    expect.objectContaining({
      to: 'depot@example.com',
      subject: 'Visit report: Truck 14',
      body: expect.stringContaining('Good: 2\nNot tested: 1'),
    }),
    expect.any(Function),
  );
  expect(app.device.files.makePdf.mock.lastCall[0].html).toContain(
    'North depot',
  );
});

test('a connection’s test of our truck is in our report, marked as theirs', async () => {
  const server = createStandInServer();
  const us = await server.createAdmin('Harbor Fleet');
  const them = await server.createAdmin('Quayside Batteries');
  await server.connect(us, them);
  const theirs = buildAsset({ name: 'Customer truck', vin: VIN });
  await uploadRecords(them, { assets: [theirs], tests: [testOf(theirs)] });
  const assets = [buildAsset({ name: 'Truck 14', vin: VIN })];
  const app = await renderApp({ server, signedInAs: us, assets });

  await app.press(/Truck 14/);
  await app.press(/Preview the PDF/);

  expect(await previewHtml()).toMatch(
    /Harbor Fleet.*Truck 14.*Tested by Quayside Batteries/s,
  );
});

describe('a report that takes a while', () => {
  function holdBuild() {
    const { build } = REPORT_KINDS.testId;
    const held = {};
    jest
      .spyOn(REPORT_KINDS.testId, 'build')
      .mockImplementation(async (records, settings) => {
        held.signal = settings.signal;
        settings.onProgress(0.4);
        await new Promise(resolve => (held.finish = resolve));
        return build(records, settings);
      });
    return held;
  }

  test('shows its progress, and is not built again to be sent', async () => {
    const held = holdBuild();
    const app = await openVan();

    await app.press(/Preview the PDF/);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 40,
    });
    await act(async () => held.finish());
    await app.press('Share');

    expect(app.device.sharing.shareFile).toHaveBeenCalled();
    expect(REPORT_KINDS.testId.build).toHaveBeenCalledTimes(1);
  });

  test('is told to stop when its preview closes', async () => {
    const held = holdBuild();
    const app = await openVan();

    await app.press(/Preview the PDF/);
    expect(held.signal.aborted).toBe(false);
    screen.unmount();

    expect(held.signal.aborted).toBe(true);
  });
});

test('a report that refuses says why, and offers nothing to send', async () => {
  jest
    .spyOn(REPORT_KINDS.testId, 'build')
    .mockRejectedValue(new AppError('too_many_labels', { limit: 500 }));
  const app = await openVan();

  await app.press(/Preview the PDF/);

  expect(await screen.findByText(/500/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  expect(app.device.crashes.record).not.toHaveBeenCalled();
});
