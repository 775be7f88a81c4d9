import { screen } from '@testing-library/react-native';
import { testOf } from '../../test/datedTests.js';
import { buildAsset } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';

// With one test in each segment, a few tests open as many thousands do.
async function spreadOverSegments({ storage }) {
  const indexKey = (await storage.getAllKeys()).find(key =>
    key.endsWith('/cache/index'),
  );
  const keyOf = number => indexKey.replace(/index$/, `tests/${number}`);
  const stored = await storage.getMany([indexKey, keyOf(0)]);
  const [index, lines] = Object.values(stored).map(text => JSON.parse(text));
  index.segmentCounts.tests = lines.length;
  index.newestIn = lines.map(line => line.split('\t')[1]);
  await storage.setMany({
    ...Object.fromEntries(
      lines.map((line, number) => [keyOf(number), JSON.stringify([line])]),
    ),
    [indexKey]: JSON.stringify(index),
  });
}

// Gives the function that lets the first segment be read.
function holdFirstSegment({ storage }) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const read = storage.getMany.getMockImplementation();
  storage.getMany.mockImplementation(async keys => {
    if (keys.some(key => key.endsWith('/tests/0'))) {
      await released;
    }
    return read(keys);
  });
  return release;
}

test('while older tests are read, Home calls nothing Good and the camera waits, so that no duplicate is missed', async () => {
  const van = buildAsset({ name: 'Van 7' });
  const tests = Array.from({ length: 22 }, (_, day) => testOf(van, 22 - day));
  const app = await renderApp({ assets: [van], tests });
  await spreadOverSegments(app.device);
  const release = holdFirstSegment(app.device);
  await app.restart();

  await screen.findByRole('progressbar', { name: 'Opening earlier tests…' });
  expect(screen.getAllByText('Van 7').length).toBeGreaterThan(1);
  expect(screen.queryByText('Good')).toBeNull();

  await app.press('New test');
  expect(screen.queryByTestId('viewfinder')).toBeNull();

  release();
  await app.showCode(tests[0].rawCode);
  expect(await screen.findByText(/already saved/i)).toBeOnTheScreen();
});
