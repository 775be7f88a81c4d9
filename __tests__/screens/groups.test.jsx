import { act, screen } from '@testing-library/react-native';
import { saveGroup } from '../../src/Store/edits/groupEdits.js';
import { selectGroups } from '../../src/Store/groups.js';
import { testOf } from '../../test/datedTests.js';
import { buildAsset, buildGroup } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { rowOf, textsLike } from '../../test/screenQueries.js';

const [north, south] = ['North depot', 'South depot'].map(name =>
  buildGroup({ name }),
);
const assets = [north, south, south].map(({ id }, index) =>
  buildAsset({ name: `Unit ${index}`, groupId: id }),
);

async function openDepots() {
  const app = await renderApp({
    groups: [north, south],
    assets,
    tests: assets.map((asset, index) =>
      testOf(asset, index + 2, { measuredCca: 500 }),
    ),
  });
  app.groups = () => selectGroups(app.store.getState());
  await app.press('Group: All groups');
  return app;
}

test('the chosen group narrows Home, the work lists and Assets, also after a restart', async () => {
  const app = await openDepots();
  await app.press('South depot');
  await screen.findByRole('button', { name: 'Group: South depot' });
  await app.restart();

  expect(textsLike(/^Unit/)).toEqual(['Unit 1', 'Unit 2']);
  await app.press('Replace: 2');
  expect(textsLike(/^Unit/)).toEqual(['Unit 1', 'Unit 2']);
  await app.pressText('Assets');
  expect(textsLike(/^Unit/)).toEqual(['Unit 1', 'Unit 2']);
});

test.each([
  ['Home', () => {}],
  ['Assets', app => app.pressText('Assets')],
  ['a work list', app => app.press('Replace: 2')],
])(
  'a search on %s offers other groups’ matches, and the group stays chosen',
  async (name, open) => {
    const app = await openDepots();
    await app.press('South depot');
    await open(app);
    await app.type('Search', 'unit 1');
    expect(screen.queryByText('Matches in other groups')).toBeNull();

    await app.type('Search', 'unit 0');
    await app.press('Show');
    expect(textsLike(/^Unit/)).toEqual(['Unit 0']);
    await app.press('Clear search');
    expect(textsLike(/^Unit/)).toEqual(['Unit 1', 'Unit 2']);
  },
);

test('a group is made with an address and an interval, but not under a name in use', async () => {
  const app = await openDepots();
  await app.press('Manage groups');
  await app.press('New group');
  await app.type('Name', ' north  DEPOT');
  await app.type('E-mail (optional)', 'marina@');
  await app.press('Other', 'radio');
  await app.type('Days between tests', '4.5');
  await app.press('Save');
  expect(screen.getAllByRole('alert')).toHaveLength(3);
  expect(screen.getByText('Another group has this name.')).toBeOnTheScreen();

  await app.type('Name', 'East marina');
  await app.type('E-mail (optional)', 'marina@example.com');
  await app.type('Days between tests', '45');
  await app.press('Save');
  await screen.findByText('East marina');
  expect(rowOf('East marina')).toHaveTextContent(
    /0 assets · Every 45 days · marina@example.com/,
  );
});

test('renaming a group keeps an address that arrived while the form was open', async () => {
  const app = await openDepots();
  await app.press('Manage groups');
  await app.press(/North depot/);
  await app.type('Name', 'Harbor depot');
  await app.press('Never', 'radio');
  await act(() =>
    app.store.dispatch(saveGroup({ id: north.id, email: 'yard@example.com' })),
  );
  await app.press('Save');
  await screen.findByText('Harbor depot');
  expect(app.groups()[0]).toMatchObject({
    id: north.id,
    email: 'yard@example.com',
    testIntervalDays: 0,
  });
});

test('deleting the chosen group keeps its assets, and shows all groups again', async () => {
  const app = await openDepots();
  await app.press('South depot');
  await app.press('Group: South depot');
  await app.press('Manage groups');
  await app.press(/South depot/);
  await app.press('Delete group');
  expect(screen.getByText(/Its 2 assets stay/)).toBeOnTheScreen();
  await app.pressText('Delete');
  await screen.findByRole('button', { name: 'New group' });
  expect(app.groups()).toMatchObject([{ name: 'North depot' }]);

  await app.restart();
  expect(screen.getByText('All groups')).toBeOnTheScreen();
  expect(textsLike(/^Unit/)).toHaveLength(3);
});

test('Undo brings a deleted group back with its assets', async () => {
  const app = await openDepots();
  await app.press('Manage groups');
  await app.press(/South depot/);
  await app.press('Delete group');
  await app.pressText('Delete');
  await app.press('Undo');
  expect(await screen.findByText('2 assets')).toBeOnTheScreen();
});
