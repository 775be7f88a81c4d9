import { act, screen } from '@testing-library/react-native';
import { DAY_MS } from '../../rules/standing/history.js';
import { setMemberValue } from '../../src/Store/preferences.js';
import { deleteTest } from '../../src/Store/edits/testEdits.js';
import { buildTest } from '../../test/records.js';
import { codeOf, openTruck, startRound } from '../../test/rounds.js';

// What happens to a round after it ends or is left.

const daysAgo = days => new Date(Date.now() - days * DAY_MS).toISOString();

function passHours(hours) {
  const realNow = Date.now;
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => realNow() + (hours * DAY_MS) / 24);
}

afterEach(() => Date.now.mockRestore?.());

test('a finished round stays finished after Retest and Close, or a restart', async () => {
  const app = await startRound({ batteryCount: 2 });
  await app.showCode(codeOf(650));
  await app.showCode(codeOf(400));
  await app.press(/Retest a battery/);
  await app.pressText('Battery 2');
  await screen.findByText('Battery 2 of 2');
  await app.press('Close');
  expect(await screen.findByText('2 of 2 tested')).toBeOnTheScreen();

  await app.restart();
  expect(screen.queryByText(/Unfinished round/)).toBeNull();
  await app.pressText('Assets');
  await app.press(/Truck 7/);
  await app.press('Test both');
  expect(await screen.findByText('Battery 1 of 2')).toBeOnTheScreen();
});

test('a skipped battery shows its last result as Not tested, and is tested from the summary', async () => {
  const app = await startRound({ batteryCount: 2 }, truck => ({
    tests: [
      buildTest({ assetId: truck.id, position: 2, createdAt: daysAgo(400) }),
    ],
  }));
  await app.showCode(codeOf(650));
  await app.press('Skip');
  expect(await screen.findByText(/^Skipped: 2, last tested/)).toBeOnTheScreen();
  expect(screen.getByText(/^Last: Good, 87%, on/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Battery 2: Not tested')).toBeOnTheScreen();

  await app.press('Test battery 2');
  await app.showCode(codeOf(660));
  expect(await screen.findByText('2 of 2 tested')).toBeOnTheScreen();

  await act(() => app.store.dispatch(deleteTest(app.tests().at(-1).id)));
  expect(screen.getByText('1 of 2 tested')).toBeOnTheScreen();
  await app.press('Done');
  expect(await screen.findByText('Test both')).toBeOnTheScreen();
});

test('a code from before this visit goes into its battery’s history, and leaves it to be tested', async () => {
  const loose = buildTest({ createdAt: daysAgo(3) });
  const app = await startRound({ batteryCount: 2 }, () => ({ tests: [loose] }));
  await app.showCode(loose.rawCode);
  await app.press('Use it for battery 1');
  expect(
    await screen.findByText(/so not counted in this visit/),
  ).toBeOnTheScreen();
  expect(screen.getByText('0 of 2 tested')).toBeOnTheScreen();

  await app.showCode(codeOf(650));
  expect(await screen.findByText('Test battery 1')).toBeOnTheScreen();
  expect(app.saved()).toEqual([
    [1, 612],
    [2, 650],
  ]);
});

test('a round left on the camera for over 18 hours starts afresh, unless it is resumed on purpose', async () => {
  const app = await startRound();
  await app.showCode(codeOf(650));
  passHours(18.1);
  await app.showCode(codeOf(660), { frames: 1 });
  expect(await screen.findByText(/^Unfinished round of/)).toBeOnTheScreen();
  expect(app.saved()).toEqual([[1, 650]]);

  await app.press('Test all');
  expect(await screen.findByText('Battery 1 of 4')).toBeOnTheScreen();
  await app.press('Close');
  await app.press('Resume');
  expect(await screen.findByText('Battery 2 of 4')).toBeOnTheScreen();
});

test.each([
  [0.7, 'Resume round', 'Battery 2 of 4'],
  [0.8, 'Test all', 'Battery 1 of 4'],
])(
  'a round that 1.0.0 left %d days ago offers %s',
  async (days, button, title) => {
    const app = await openTruck({}, truck => ({
      tests: [
        buildTest({ assetId: truck.id, position: 1, createdAt: daysAgo(days) }),
      ],
    }));
    const stored = {
      assetId: app.truck.id,
      steps: [{ testId: app.tests()[0].id }],
    };
    await act(() => app.store.dispatch(setMemberValue('rounds', [stored])));
    await app.press(button);
    expect(await screen.findByText(title)).toBeOnTheScreen();
  },
);

test('an earlier visit shows as it stood, and offers no work that has been done since', async () => {
  const app = await openTruck({ batteryCount: 3 }, truck => ({
    tests: [
      [90, 1, 300],
      [90, 2, 650],
      [2, 1, 690],
      [2, 2, 640],
      [2, 3, 660],
    ].map(([days, position, measuredCca]) =>
      buildTest({
        assetId: truck.id,
        position,
        createdAt: daysAgo(days),
        reading: { measuredCca },
      }),
    ),
  }));
  await app.press(/2 of 3/);
  expect(await screen.findByText('Battery 1: Replace')).toBeOnTheScreen();
  expect(screen.getByText('Skipped: 3')).toBeOnTheScreen();
  expect(
    screen.queryByText(/Fit new|Test battery 3|Retest a battery/),
  ).toBeNull();
});
