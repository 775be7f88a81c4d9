import { bodyOf } from '../../test/apiClient.js';
import { describeBothServers } from '../../test/bothServers.js';
import {
  buildAsset,
  buildGroup,
  buildId,
  changeTo,
  deleted,
  restored,
} from '../../test/records.js';
import { createProvider, newTest } from '../../test/sharingSetup.js';
import { pullAll, push, pushAssets, pushGroups } from '../../test/syncCalls.js';

const TRUCK = ['Truck', 'Truck test'];
const REFUSED = ['shared_group_admin_only'];

const merged = (record, into) => ({ ...deleted(record), mergedInto: into.id });

describeBothServers(server => {
  let shop, valley, marina, truck, boat, van, seen;
  beforeEach(async () => {
    ({ shop, valley, marina, truck, boat, van, seen } =
      await createProvider(server));
  });

  const stored = async (kind, { id }) =>
    (await pullAll(shop))[kind].find(each => each.id === id);

  test('only an admin renames, deletes, restores or merges a shared group', async () => {
    const technician = await server.addTechnician(shop);
    const email = 'fleet@example.com';
    for (const change of [
      changeTo(valley, 1, { name: 'Renamed', email }),
      deleted(valley),
      merged(marina, valley),
    ]) {
      expect(await pushGroups(technician, change)).toEqual(REFUSED);
    }
    expect(await stored('groups', valley)).toMatchObject({
      name: 'Valley',
      email,
    });
    expect(await pushGroups(technician, deleted(marina))).toEqual(['applied']);
    expect(await seen()).toEqual(TRUCK);

    await pushGroups(shop, deleted(valley));
    expect(await pushGroups(technician, restored(valley))).toEqual(REFUSED);
  });

  test('a technician adds new assets to a shared group and takes assets out, but moves or merges none in', async () => {
    const technician = await server.addTechnician(shop);
    const notes = 'Loose clamp';
    for (const change of [
      changeTo(van, 1, { groupId: valley.id, notes }),
      merged(boat, truck),
      merged(truck, van),
    ]) {
      expect(await pushAssets(technician, change)).toEqual(REFUSED);
    }
    expect(await stored('assets', van)).toMatchObject({ notes });
    expect(await seen()).toEqual(TRUCK);

    const added = buildAsset({ name: 'Added', groupId: valley.id });
    await push(technician, {
      assets: [added, changeTo(truck, 1, { groupId: null })],
      tests: [newTest({ assetId: added.id })],
    });
    expect(await seen()).toEqual(['Added', 'New test']);
  });

  test('a group is guarded from the moment that a request names it', async () => {
    await server.requestConnection(shop, await server.createAdmin(), {
      groupIds: [marina.id],
    });
    expect(
      await pushAssets(
        await server.addTechnician(shop),
        changeTo(van, 1, { groupId: marina.id }),
      ),
    ).toEqual(REFUSED);
  });

  test('an admin’s merge into a shared group shares both histories, and only an admin undoes it', async () => {
    await pushAssets(shop, merged(boat, truck));
    expect(await seen()).toEqual(['Boat test', ...TRUCK]);

    expect(
      await pushAssets(await server.addTechnician(shop), restored(boat)),
    ).toEqual(REFUSED);
    await pushAssets(shop, restored(boat));
    expect(await seen()).toEqual(TRUCK);
  });

  test('twins by VIN or name stay two, unless the same connections see both', async () => {
    const namesake = buildGroup({ name: 'valley' });
    const twins = [
      buildAsset({ vin: truck.vin, groupId: namesake.id }),
      buildAsset({ vin: van.vin, groupId: valley.id }),
      buildAsset({ vin: truck.vin, groupId: valley.id }),
    ];

    expect(
      await pushGroups(shop, namesake, buildGroup({ name: 'marina' })),
    ).toEqual(['applied', 'merged']);
    expect(await pushAssets(shop, ...twins)).toEqual([
      'applied',
      'applied',
      'merged',
    ]);
    await push(shop, { tests: [newTest({ assetId: twins[0].id })] });
    expect(await seen()).toEqual(TRUCK);
  });

  test('a move made without knowing of a merge does not share the other asset', async () => {
    const twin = buildAsset({ vin: van.vin });
    await pushAssets(shop, twin);

    expect(
      await pushAssets(
        shop,
        changeTo(twin, 1, { groupId: valley.id, plate: 'ZZX 4410' }),
      ),
    ).toEqual(['merged_before_sharing']);
    expect(await stored('assets', van)).toMatchObject({ plate: 'ZZX 4410' });
    expect(await seen()).toEqual(TRUCK);
  });

  test('records brought to the team merge with nothing that is shared', async () => {
    const newcomer = await server.createAdmin('Home garage');
    const group = buildGroup({ name: 'Valley' });
    const asset = buildAsset({ vin: truck.vin, groupId: group.id });
    await push(newcomer, { groups: [group], assets: [asset] });
    const { code } = await bodyOf(shop.post('/org/invites'));
    await bodyOf(newcomer.post('/org/join', { code, move: 'bring' }));
    await push(shop, { tests: [newTest({ assetId: asset.id })] });

    expect(await stored('assets', asset)).toEqual(asset);
    expect(await seen()).toEqual(TRUCK);
  });

  test('a merge keeps both assets’ links, and undoing it parts them', async () => {
    const [older, newer] = [buildId(), buildId()].map(id =>
      buildAsset({ linkedAssetIds: [id] }),
    );
    await pushAssets(shop, older, newer);
    await pushAssets(shop, merged(newer, older));
    expect((await stored('assets', older)).linkedAssetIds).toHaveLength(2);

    await pushAssets(shop, restored(newer));
    expect(await stored('assets', older)).toEqual(older);
  });
});
