import { screen } from '@testing-library/react-native';
import { testOf } from '../../test/datedTests.js';
import { buildAsset } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { rowOf, textsLike } from '../../test/screenQueries.js';

test('each list shows the finding that put an asset on it', async () => {
  const truck = buildAsset({ name: 'Truck 14', batteryCount: 4 });
  const app = await renderApp({
    assets: [truck, buildAsset({ testIntervalDays: 0 })],
    tests: [
      testOf(truck, 1, { position: 1, measuredCca: 690, chargeV: 16.4 }),
      testOf(truck, 1, { position: 2, ocv: 12.1 }),
      testOf(truck, 1, { position: 3, ocv: 9 }),
    ],
  });
  await app.press('Replace: 1');
  expect(rowOf('Truck 14')).toHaveTextContent(
    /Bad cell.*Battery 3: 9.00\sV at rest.*Battery 1: Replace/,
  );
  await app.press('Retest 1', 'radio');
  expect(rowOf('Truck 14')).toHaveTextContent(
    /Charge and retest.*Battery 2: 12.10\sV/,
  );
  expect(rowOf('Truck 14')).not.toHaveTextContent(/Replace|69%/);
  await app.press('Check 1', 'radio');
  expect(rowOf('Truck 14')).toHaveTextContent(/Charging high.*16.40\sV/);
  await app.press('Due 1', 'radio');
  expect(rowOf('Truck 14')).toHaveTextContent(/1 of 4 never tested/);
});

test('Due leads with how late, lists the never tested by name, and can be searched', async () => {
  const [late, later, fresh, ...unseen] = [1, 2, 3, 10, 9].map(number =>
    buildAsset({ name: `Unit ${number}` }),
  );
  const boat = buildAsset({
    name: 'Unit 4',
    batteryCount: 2,
    batteryLabels: ['House', 'Starter'],
  });
  const app = await renderApp({
    assets: [late, later, fresh, boat, ...unseen],
    tests: [
      testOf(late, 92.5),
      testOf(later, 131.5, { measuredCca: 740 }),
      testOf(fresh, 89),
      testOf(boat, 99.5, { position: 2 }),
      testOf(boat, 30, { position: 1 }),
    ],
  });
  await app.press('Due: 5');
  expect(textsLike(/^(Unit|Overdue|Never tested)/)).toEqual([
    'Overdue',
    'Unit 2',
    'Unit 4',
    'Unit 1',
    'Never tested',
    'Unit 9',
    'Unit 10',
  ]);
  expect(rowOf('Unit 2')).toHaveTextContent(/41 days late.*Last: 74%/);
  expect(rowOf('Unit 4')).toHaveTextContent(
    /9 days late.*\(Starter\) skipped on/,
  );

  await app.type('Search', 'unit 9');
  expect(textsLike(/^(Unit|Overdue|Never tested)/)).toEqual([
    'Never tested',
    'Unit 9',
  ]);
  await app.type('Search', 'unit 3');
  expect(screen.getByText('No asset matches')).toBeOnTheScreen();
});
