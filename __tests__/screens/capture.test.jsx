import { act, screen } from '@testing-library/react-native';
import { buildCode, buildTest } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { createStandInDevice } from '../../test/standInDevice.jsx';

async function openCamera(options) {
  const app = await renderApp(options);
  await app.press('New test');
  return app;
}

test('keeps scanning after a rejected code, and opens one Review however many frames follow', async () => {
  const app = await openCamera();
  await app.showCode(buildCode({ nominalV: 8 }));
  expect(screen.getByText('Code unreadable – recapture')).toBeOnTheScreen();
  expect(screen.getByText('8 V batteries are not supported')).toBeOnTheScreen();

  const frame = [
    { text: 'https://example.com', symbology: 'qr' },
    { text: buildCode(), symbology: 'qr' },
  ];
  await act(async () =>
    [1, 2, 3].forEach(() => app.device.world.emitFrame(frame)),
  );
  expect(
    screen.getAllByRole('button', {
      name: 'Save',
      includeHiddenElements: true,
    }),
  ).toHaveLength(1);
  expect(app.device.haptics.confirm).toHaveBeenCalledTimes(1);
});

test('starts at 2×, and remembers another choice after a restart', async () => {
  const app = await openCamera();
  const zoom = async () => (await screen.findByTestId('viewfinder')).props.zoom;
  expect(await zoom()).toBe(2);
  await app.press('2× zoom', 'switch');
  expect(await zoom()).toBe(1);

  await app.restart();
  await app.press('New test');
  expect(await zoom()).toBe(1);
});

test('says that a dead camera is unavailable, and can try it again', async () => {
  const app = await openCamera();
  const { onUnavailable } = (await screen.findByTestId('viewfinder')).props;
  await act(async () => onUnavailable('failed'));
  expect(screen.getByText('The camera is unavailable')).toBeOnTheScreen();
  expect(screen.queryByText('Hold steady')).toBeNull();

  await app.press('Retry');
  expect(await screen.findByText('Hold steady')).toBeOnTheScreen();
});

test('switches the torch, and turns the camera off in the background', async () => {
  const app = await openCamera();
  await app.press('Torch', 'switch');
  expect(screen.getByTestId('viewfinder').props).toMatchObject({
    torch: true,
    zoom: 2,
    active: true,
  });
  await act(async () => app.device.world.setInForeground(false));
  expect(screen.getByTestId('viewfinder').props.active).toBe(false);
});

test('a denied camera leads to the settings, and starts when the user returns with it allowed', async () => {
  const device = createStandInDevice({ permissions: { camera: 'blocked' } });
  const app = await openCamera({ device });
  await app.press('Open settings');
  expect(device.permissions.openSettings).toHaveBeenCalled();
  expect(screen.queryByTestId('viewfinder')).toBeNull();

  device.world.permissions.camera = 'granted';
  await act(async () => device.world.setInForeground(true));
  expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
});

test.each([
  ['none', 'No camera is available'],
  ['fixed', /can’t focus up close/],
])('explains a camera of kind %s', async (lens, text) => {
  await openCamera({ device: createStandInDevice({ lens }) });
  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Gallery' })).toBeOnTheScreen();
});

describe('a code with a saved test’s serial and time', () => {
  const testedAt = '2026-03-02T09:30:00.000Z';
  const saved = buildTest({ reading: { testedAt } });

  test('opens that test when the readings agree', async () => {
    const app = await openCamera({ tests: [saved] });
    await app.showCode(saved.rawCode);
    expect(screen.getByText('Already saved')).toBeOnTheScreen();
    expect(screen.queryByText('Save as a separate test')).toBeNull();
  });

  test('can be saved as a separate test when they differ', async () => {
    const app = await openCamera({ tests: [saved] });
    await app.showCode(buildCode({ testedAt, measuredCca: 350 }));
    expect(
      screen.getByText(/you just scanned says: Replace, 50%/),
    ).toBeOnTheScreen();
    await app.press('Save as a separate test');
    await app.press('Save');
    await screen.findByText('Test saved');
    await app.restart();
    expect(screen.getAllByText(/% health$/)).toHaveLength(2);
  });
});

test('a sample takes the path of any code, and is marked as a sample', async () => {
  const app = await renderApp();
  await app.press('Sample codes');
  const tryButtons = screen.getAllByRole('button', { name: 'Try it' });
  await app.user.press(tryButtons.at(-1));
  expect(screen.getByText('Code unreadable – recapture')).toBeOnTheScreen();

  await app.user.press(tryButtons[0]);
  await app.press('Save');
  await screen.findByText('Test saved');
  await app.restart();
  expect(screen.getByText('Sample')).toBeOnTheScreen();
});
