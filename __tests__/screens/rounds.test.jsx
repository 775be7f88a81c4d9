import { act, screen } from '@testing-library/react-native';
import { AppError } from '../../rules/support/appError.js';
import { writeReportCode } from '../../rules/codes/reportCode.js';
import { deleteAsset } from '../../src/Store/edits/assetEdits.js';
import { deleteTest } from '../../src/Store/edits/testEdits.js';
import { buildAsset, buildTest } from '../../test/records.js';
import { codeOf, startRound } from '../../test/rounds.js';
import { createStandInServer } from '../../test/standInServer/index.js';
import { uploadRecords } from '../../test/uploadRecords.js';

test('each scan goes to the next battery, and the last one ends in a summary', async () => {
  const app = await startRound({ batteryCount: 2 });
  await app.press('Torch', 'switch');
  await app.showCode(codeOf(650));
  expect(screen.getByText('Battery 2 of 2')).toBeOnTheScreen();
  expect(screen.getByTestId('viewfinder').props).toMatchObject({
    active: true,
    torch: true,
  });
  await app.showCode(codeOf(400));

  expect(await screen.findByText('2 of 2 tested')).toBeOnTheScreen();
  expect(screen.getByText('Battery 2: Replace')).toBeOnTheScreen();
  expect(app.saved()).toEqual([
    [1, 650],
    [2, 400],
  ]);
  expect(app.device.haptics.confirm).toHaveBeenCalledTimes(2);

  await app.restart();
  expect(screen.getByText('New test')).toBeOnTheScreen();
  expect(screen.queryByText('Unfinished round')).toBeNull();
});

test('a code still in view does not advance, unless the readings are said to be the same', async () => {
  const app = await startRound();
  await app.showCode(codeOf(650), { frames: 10 });
  await screen.findByText('Already saved as battery 1');
  expect(app.saved()).toEqual([[1, 650]]);

  await app.showCode(codeOf(650));
  await app.press('Same readings, next battery');
  expect(await screen.findByText('Battery 3 of 4')).toBeOnTheScreen();
  await app.sync();
  expect(app.saved()).toEqual([
    [1, 650],
    [2, 650],
  ]);
});

test('another asset’s code and a damaged code save nothing', async () => {
  const van = buildAsset({ name: 'Van 3' });
  const earlier = buildTest({ assetId: van.id });
  const app = await startRound({}, () => ({ assets: [van], tests: [earlier] }));
  await app.showCode(earlier.rawCode);
  expect(screen.getByText('Already saved as another test')).toBeOnTheScreen();
  expect(screen.queryByText('Same readings, next battery')).toBeNull();
  await app.showCode(codeOf(650).replace('650', '651'));
  expect(screen.getByText('Code unreadable – recapture')).toBeOnTheScreen();
  expect(app.saved()).toEqual([]);
});

test('skip, retest and an early finish', async () => {
  const app = await startRound();
  await app.press('Skip');
  await app.showCode(codeOf(300));
  await app.press('Retest');
  expect(screen.getByText('Retest battery 2')).toBeOnTheScreen();
  await app.showCode(codeOf(300));
  await app.showCode(codeOf(640));
  expect(screen.getByText('Battery 3 of 4')).toBeOnTheScreen();

  await app.press('Finish');
  expect(await screen.findByText('Skipped: 1, 3 and 4')).toBeOnTheScreen();
  expect(screen.queryByText('Findings')).toBeNull();
  await app.press('Test 1, 3 and 4');
  await app.showCode(codeOf(660));
  expect(app.saved()).toEqual([
    [1, 660],
    [2, 300],
    [2, 640],
  ]);
});

test('after a restart, Home resumes the round at the same battery', async () => {
  const app = await startRound();
  await app.setOnline(false);
  await app.showCode(codeOf(650));
  await app.press('Skip');
  await app.restart();

  await app.press('Resume');
  await app.showCode(codeOf(650));
  expect(screen.getByText('Already saved as battery 1')).toBeOnTheScreen();
  await app.showCode(codeOf(660));
  expect(app.saved()).toEqual([
    [1, 650],
    [3, 660],
  ]);
});

test('ending an unfinished round keeps its tests, and the next starts at battery 1', async () => {
  const app = await startRound();
  await app.showCode(codeOf(650));
  await app.press('Close');
  expect(screen.getByText('Resume round')).toBeOnTheScreen();
  await app.press('Dismiss');
  await app.press('End round');
  await app.press('Test all');
  expect(await screen.findByText('Battery 1 of 4')).toBeOnTheScreen();
  expect(app.saved()).toEqual([[1, 650]]);
});

test('after a failed save, no later code takes that battery’s place', async () => {
  const app = await startRound();
  const { setMany } = app.device.storage;
  const write = setMany.getMockImplementation();
  setMany.mockImplementation(async entries => {
    if (JSON.stringify(entries).includes('mc=650')) {
      throw new AppError('storage_failed');
    }
    return write(entries);
  });
  await app.showCode(codeOf(650));
  await app.showCode(codeOf(660));
  expect(screen.getByText('Battery 1 of 4')).toBeOnTheScreen();
  expect(app.saved()).toEqual([]);

  setMany.mockImplementation(write);
  await app.press('Retry');
  await app.showCode(codeOf(660));
  expect(app.saved()).toEqual([
    [1, 650],
    [2, 660],
  ]);
});

test('a deleted test opens its battery again, and a deleted asset closes the round', async () => {
  const app = await startRound();
  await app.showCode(codeOf(650));
  const [{ id }] = app.tests();
  await act(() => app.store.dispatch(deleteTest(id)));
  expect(screen.getByText('Battery 1 of 4')).toBeOnTheScreen();

  await act(() => app.store.dispatch(deleteAsset(app.truck.id)));
  expect(await screen.findByText('No assets yet')).toBeOnTheScreen();
  expect(screen.getByText('Truck 7 was deleted')).toBeOnTheScreen();
});

test('a double tap on Skip skips one battery', async () => {
  const app = await startRound();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await app.press('Skip');
  await app.press('Skip');
  clock.mockRestore();
  expect(await screen.findByText('Battery 2 of 4')).toBeOnTheScreen();
});

test.each([
  [
    { chargeV: 16.4, crankV: 8.4 },
    'Battery 1: Charging high',
    '16.40 V while charging · 93% health · Starting low: 8.40 V while cranking',
  ],
  [
    { ocv: 6.3 },
    'Battery 1: Check 6/12 V',
    /^6.30 V on the tester’s 12 V setting/,
  ],
  [{ ocv: 13.4 }, 'Battery 1: Good', '93% health · Surface charge'],
  [{ testedAt: '2019-01-01T08:00Z' }, 'Battery 1: Good', /clock may be wrong/],
])('%j shows as it is read', async (reading, headline, detail) => {
  const app = await startRound();
  await app.showCode(codeOf(650, reading), { frames: 1 });
  expect(await screen.findByText(headline)).toBeOnTheScreen();
  expect(screen.getByText(detail)).toBeOnTheScreen();
});

test('a block that floats apart from the others is a Watch as it is read', async () => {
  const app = await startRound({ kind: 'ups', batteryCount: 8 });
  for (const ocv of [13.5, 13.52, 14.9]) {
    await app.showCode(codeOf(650, { ocv }), { frames: 1 });
  }
  expect(await screen.findByText('Battery 3: Watch')).toBeOnTheScreen();
});

test('a code that was saved with no asset is taken into the round when asked', async () => {
  const loose = buildTest({
    createdAt: new Date().toISOString(),
    notes: 'Loose clamp',
  });
  const app = await startRound({}, () => ({ tests: [loose] }));
  await app.showCode(loose.rawCode);
  expect(app.saved()).toEqual([]);
  await app.press('Use it for battery 1');
  await screen.findByText('Battery 2 of 4');
  expect(app.tests()).toMatchObject([
    { id: loose.id, position: 1, notes: 'Loose clamp' },
  ]);
});

test('a job number reaches the tests before it, after it and from the summary, all dated by the phone', async () => {
  const app = await startRound({ batteryCount: 3 });
  await app.showCode(codeOf(650));
  await app.press('Job number');
  await app.type('Job or work order', ' 20417 ');
  await app.press('Save');
  await screen.findByText('Truck 7 · Job 20417');
  await app.showCode(codeOf(660));
  await app.press('Skip');
  await app.press('Test battery 3');
  await app.showCode(codeOf(670));
  await screen.findByText('3 of 3 tested');
  expect(app.tests()).toMatchObject(
    Array(3).fill({ jobNumber: '20417', datedBy: 'phone' }),
  );

  await app.press(/Job 20417/);
  await app.type('Job or work order', '20418');
  await app.press('Save');
  await screen.findByText('Job 20418');
  expect(app.tests()).toMatchObject(Array(3).fill({ jobNumber: '20418' }));
});

test('a technician takes in a teammate’s code, and it stays one test', async () => {
  const server = createStandInServer();
  const admin = await server.createAdmin();
  const loose = buildTest({
    createdAt: new Date().toISOString(),
    notes: 'Loose clamp',
  });
  await uploadRecords(admin, { tests: [loose] });
  const app = await startRound({}, () => ({
    server,
    signedInAs: server.addTechnician(admin),
  }));
  await app.showCode(loose.rawCode);
  await app.press('Use it for battery 1');
  await app.sync();
  expect(await screen.findByText('Battery 2 of 4')).toBeOnTheScreen();
  expect(app.tests()).toMatchObject([{ position: 1, notes: 'Loose clamp' }]);
});

test('a code on a report is dated by the tester, and a round of samples says what it is', async () => {
  const reported = buildTest();
  const app = await startRound();
  await app.showCode(codeOf(300, { testerSerial: 'SAMPLE-1' }));
  await app.press('Finish');
  expect(await screen.findByText('A round of samples')).toBeOnTheScreen();
  expect(screen.queryByText('Fit new')).toBeNull();

  await app.press('Test 2, 3 and 4');
  await app.showCode(writeReportCode(reported));
  expect(app.tests().find(test => test.position === 2)).toMatchObject({
    rawCode: reported.rawCode,
    datedBy: 'tester',
  });
});
