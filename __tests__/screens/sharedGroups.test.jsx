import { screen } from '@testing-library/react-native';
import { selectAssetById } from '../../src/Store/assets.js';
import { times } from '../../test/apiClient.js';
import { buildAsset, buildGroup } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { createStandInServer } from '../../test/standInServer/index.js';
import { pullAll } from '../../test/syncCalls.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const VIN = '1HGCM82633A004352';

let server, shop, valley, truck, van;
beforeEach(async () => {
  server = createStandInServer();
  shop = await server.createAdmin('Quayside Batteries');
  valley = buildGroup({ name: 'Valley fleet' });
  truck = buildAsset({ name: 'Truck 14', groupId: valley.id, vin: VIN });
  van = buildAsset({ name: 'Van 3' });
  await uploadRecords(shop, {
    groups: [valley],
    assets: [truck, van, buildAsset({ name: 'Camper' })],
  });
  await server.connect(shop, await server.createAdmin('Valley Haulage'), {
    groupIds: [valley.id],
  });
});

async function open(signedInAs, ...texts) {
  const app = await renderApp({ server, signedInAs });
  for (const text of texts) {
    await app.pressText(text);
  }
  return app;
}

const sees = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
const shareOnServer = async () => (await pullAll(shop)).connections[0].share;

async function moveInBulk(app, name, group) {
  await app.press(/^Select/);
  await app.press(new RegExp(name), 'checkbox');
  await app.press('Group');
  await app.pressText(group);
}

test('the sheet counts and lists the assets, and finds a group among many', async () => {
  const groups = times(9, index => buildGroup({ name: `Site ${index}` }));
  await uploadRecords(shop, {
    groups,
    assets: [buildAsset({ name: 'Rack UPS', groupId: groups[7].id })],
  });
  const app = await open(
    shop,
    'Connections',
    'Valley Haulage',
    'You share Valley fleet',
  );
  await sees('They will see 1 of your 4 assets');
  await app.press('All 10');
  await app.press('Site 7', 'checkbox');
  await app.press('Done');
  await app.press('Valley fleet', 'checkbox');
  await app.pressText('They will see 1 of your 4 assets');
  await sees('Rack UPS');
  expect(screen.queryByText('Truck 14')).toBeNull();
  await app.press('Done');
  await app.press('Save');

  await sees('You share Site 7');
  expect(await shareOnServer()).toEqual({ groupIds: [groups[7].id] });
});

test('a group made on the spot is not shared unseen when it turns out to hold a teammate’s assets', async () => {
  const app = await open(
    shop,
    'Connections',
    'Valley Haulage',
    'You share Valley fleet',
  );
  await app.setOnline(false);
  const twin = buildGroup({ name: 'Valley Haulage' });
  await uploadRecords(shop, {
    groups: [twin],
    assets: [buildAsset({ groupId: twin.id })],
  });
  await app.press('New group');
  await app.press('Van 3', 'checkbox');
  await app.press('Make group of 1 asset');
  await sees('They will see 2 of your 3 assets');
  await app.press('Save');
  await sees(/You’re offline/);

  app.device.world.online = true;
  await app.press('Save');
  await sees(/Your groups have just changed/);
  await sees('They will see 3 of your 4 assets');
  expect(await shareOnServer()).toEqual({ groupIds: [valley.id] });

  await app.press('Save');
  await sees('Changed what Valley Haulage sees');
  expect(await shareOnServer()).toEqual({ groupIds: [valley.id, twin.id] });
});

test('a bulk move says who will see the assets, and its undo who will lose them', async () => {
  const app = await open(shop, 'Assets');
  const groupOfVan = () =>
    selectAssetById(app.store.getState(), van.id).groupId;
  await moveInBulk(app, 'Van 3', 'Valley fleet');
  await sees(/^They will see this asset/);
  expect(groupOfVan()).toBeUndefined();
  await app.press('Move');

  await app.press('Undo');
  await sees('No longer shared with Valley Haulage');
  await app.press('Cancel');
  expect(groupOfVan()).toBe(valley.id);
});

describe('a technician', () => {
  test('sees who sees an asset, and is told before trying that only an admin merges across a shared group', async () => {
    await uploadRecords(shop, { assets: [buildAsset({ vin: VIN })] });
    const app = await open(server.addTechnician(shop), 'Assets', 'Truck 14');
    await sees('Valley Haulage');
    await app.press('Merge');
    await sees(/^Only an admin can merge/);
  });

  test('can’t pick a shared group for an existing asset, and hears that a move out is for good', async () => {
    const app = await open(server.addTechnician(shop), 'Assets');
    await moveInBulk(app, 'Truck 14', 'No group');
    await sees(/will leave their phones. Only an admin can move it back/);
    await app.press('Move');
    await sees(/^No group Only an admin/);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();

    await app.restart();
    await app.pressText('Assets');
    await moveInBulk(app, 'Van 3', 'Valley fleet');
    expect(
      screen.getByRole('button', { name: /Only an admin can move assets/ }),
    ).toBeDisabled();
  });
});
