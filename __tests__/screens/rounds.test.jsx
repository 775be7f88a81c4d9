import { act, screen } from '@testing-library/react-native';
import { AppError } from '../../rules/appError.js';
import { deleteAsset } from '../../src/Store/assetEdits.js';
import { deleteTest } from '../../src/Store/testEdits.js';
import { selectOwnTests } from '../../src/Store/tests.js';
import { buildAsset, buildCode, buildTest } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';

const testedAt = new Date().toISOString();
const codeOf = measuredCca => buildCode({ testedAt, measuredCca });

async function startRound({ batteryCount = 4, assets = [], tests } = {}) {
  const truck = buildAsset({ name: 'Truck 7', batteryCount });
  const app = await renderApp({ assets: [truck, ...assets], tests });
  app.truck = truck;
  // [position, measured CCA] of each of the truck's tests.
  app.saved = () =>
    selectOwnTests(app.store.getState())
      .filter(({ assetId }) => assetId === truck.id)
      .map(({ position, measuredCca }) => [position, measuredCca])
      .sort();
  await app.pressText('Assets');
  await app.press(/Truck 7/);
  await app.press(batteryCount === 2 ? 'Test both' : 'Test all');
  return app;
}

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

  expect(await screen.findByText('2 of 2 batteries tested')).toBeOnTheScreen();
  expect(screen.getByText('Need work')).toBeOnTheScreen();
  expect(app.saved()).toEqual([
    [1, 650],
    [2, 400],
  ]);
  expect(app.device.haptics.confirm).toHaveBeenCalledTimes(2);

  await app.restart();
  expect(screen.getByText('Recent tests')).toBeOnTheScreen();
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
  const app = await startRound({ assets: [van], tests: [earlier] });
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
  expect(await screen.findByText('1 of 4 batteries tested')).toBeOnTheScreen();
  expect(screen.queryByText('Need work')).toBeNull();
  await app.press(/Skipped/);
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
  const [{ id }] = selectOwnTests(app.store.getState());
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

test('a wrong 6/12 V setting stays on show into the summary, and the asset counts its untested batteries', async () => {
  const caution = 'Check the tester’s 6/12 V setting';
  const app = await startRound();
  await app.showCode(buildCode({ testedAt, ocv: 6.3 }), { frames: 10 });
  await screen.findByText('Already saved as battery 1');
  expect(screen.getByText(caution)).toBeOnTheScreen();

  await app.press('Finish');
  await screen.findByText('1 of 4 batteries tested');
  expect(screen.getByText(caution)).toBeOnTheScreen();
  await app.press('Done');
  expect(await screen.findByText('3 of 4 never tested')).toBeOnTheScreen();
});
