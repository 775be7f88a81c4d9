import { screen } from '@testing-library/react-native';
import { selectAssets } from '../../src/Store/assets.js';
import { selectGroups } from '../../src/Store/groups.js';
import { testOf } from '../../test/datedTests.js';
import { buildAsset } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { textsLike } from '../../test/screenQueries.js';

const assets = [
  buildAsset({ name: 'Unit 1', batteryCount: 2, testIntervalDays: 30 }),
  buildAsset({ name: 'Unit 2' }),
  buildAsset({ name: 'Unit 3' }),
];

async function tickFirstTwo() {
  const app = await renderApp({
    assets,
    tests: [testOf(assets[0], 2, { position: 2, measuredCca: 440 })],
  });
  app.valuesOf = field =>
    selectAssets(app.store.getState()).map(asset => asset[field] ?? null);
  await app.pressText('Assets');
  await app.press('Select');
  await app.press(/Unit 1/, 'checkbox');
  await app.press(/Unit 2/, 'checkbox');
  return app;
}

const changed = () => screen.findByText('2 assets changed');

test('ticked assets move to a group made on the spot, also those that a search hides', async () => {
  const app = await tickFirstTwo();
  await app.type('Search', 'unit 2');
  await app.pressText('Group');
  await app.user.type(screen.getByPlaceholderText(/name a new group/), 'North');
  await app.press('New group “North”');
  await changed();
  const [{ id }] = selectGroups(app.store.getState());
  expect(app.valuesOf('groupId')).toEqual([id, id, null]);
  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
});

test('assets that differ get no interval until one is chosen, and Undo gives each its own back', async () => {
  const app = await tickFirstTwo();
  await app.press('Interval');
  expect(
    screen.getByRole('button', { name: 'Change 2 assets' }),
  ).toBeDisabled();
  await app.press('Never', 'radio');
  await app.press('Change 2 assets');
  await changed();
  expect(app.valuesOf('testIntervalDays')).toEqual([0, 0, null]);

  await app.press('Done');
  await app.press('Undo');
  await screen.findByText('Change undone');
  expect(app.valuesOf('testIntervalDays')).toEqual([30, null, null]);
});

test('their kind is set', async () => {
  const app = await tickFirstTwo();
  await app.press('More');
  await app.press(/Set kind/);
  await app.press('Marine', 'radio');
  await app.press('Change 2 assets');
  await changed();
  expect(app.valuesOf('kind')).toEqual(['marine', 'marine', 'car']);
});

test('fewer batteries hide a finding only after a question', async () => {
  const app = await tickFirstTwo();
  async function askForOne() {
    await app.press('Batteries');
    await app.press('1', 'radio');
    await app.press('Change 2 assets');
    await screen.findByText('Battery 2: Replace');
  }
  await askForOne();
  await app.press('Cancel');
  await screen.findByRole('button', { name: 'Batteries', disabled: false });
  expect(app.valuesOf('batteryCount')).toEqual([2, 1, 1]);

  await askForOne();
  await app.press('Lower it anyway');
  await changed();
  expect(app.valuesOf('batteryCount')).toEqual([1, 1, 1]);
});

test('they are archived, and brought back', async () => {
  const app = await tickFirstTwo();
  await app.press('More');
  await app.pressText('Archive');
  await changed();
  expect(textsLike(/^Unit/)).toEqual(['Unit 3']);

  await app.press('Archived', 'radio');
  await app.press('Select all');
  await app.press('More');
  await app.pressText('Bring back');
  await screen.findByText('Back in use');
  expect(textsLike(/^Unit/)).toHaveLength(3);
});

test('their labels are printed', async () => {
  const app = await tickFirstTwo();
  await app.press('More');
  await app.press(/Print labels/);
  const { html } = (await screen.findByTestId('report-view')).props;
  expect(html).toMatch(/Unit 1.*Unit 2/s);
  expect(html).not.toContain('Unit 3');
});
