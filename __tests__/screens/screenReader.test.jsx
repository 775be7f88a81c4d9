import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildAsset, buildCode, buildTest } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const spoken = () => announce.mock.calls.map(([text]) => text);

beforeEach(() => announce.mockClear());

test('a scan speaks its three verdicts, and saving does not cut them off', async () => {
  const app = await renderApp();
  await app.press('New test');
  await app.showCode(buildCode({ measuredCca: 385, crankV: 9.2 }));
  await screen.findByRole('heading', { name: 'Replace' });
  expect(spoken()).toContain(
    'Battery: Replace, 55% health. Starting: Low. Charging: OK.',
  );

  await app.press('Save');
  await screen.findByText('Test saved');
  expect(announce).toHaveBeenCalledWith('Test saved', { queue: true });
});

test('a string’s chart is read in words, and stepped through battery by battery', async () => {
  const ups = buildAsset({ name: 'String A', kind: 'ups', batteryCount: 12 });
  const tests = [385, 630].map((measuredCca, index) =>
    buildTest({
      assetId: ups.id,
      position: index + 1,
      createdAt: new Date().toISOString(),
      reading: { measuredCca },
    }),
  );
  const app = await renderApp({ assets: [ups], tests });
  await app.pressText('Assets');
  await app.pressText('String A');
  expect(
    await screen.findByRole('img', { name: /weakest is battery 1, at 55%/ }),
  ).toBeOnTheScreen();

  await app.press('Next battery');
  await app.press('Next battery');
  expect(spoken().slice(-2)).toEqual([
    'Battery 2: Good, 90%',
    'Battery 3: Not tested',
  ]);
});

test('going offline is spoken, and the escape gesture closes a dialog', async () => {
  const app = await renderApp();
  await app.setOnline(false);
  await screen.findByText('You’re offline');
  expect(spoken()).toContain('You’re offline');

  await app.pressText('Settings');
  await app.press('Sign out');
  const question = await screen.findByText('Sign out?');
  await act(async () => fireEvent(question, 'accessibilityEscape'));
  expect(screen.queryByText('Sign out?')).toBeNull();
});
