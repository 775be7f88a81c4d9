import { bodyOf, outcomeOf } from '../../test/apiClient.js';
import { describeBothServers } from '../../test/bothServers.js';
import {
  buildAsset,
  buildGroup,
  changeTo,
  deleted,
  restored,
} from '../../test/records.js';
import { createProvider, newTest } from '../../test/sharingSetup.js';
import { pullAll, push, pushAssets, pushTests } from '../../test/syncCalls.js';

const TRUCK = ['Truck', 'Truck test'];

describeBothServers(server => {
  let shop, fleet, valley, marina, truck, boat, van, tests, share, seen;
  beforeEach(async () => {
    ({ shop, fleet, valley, marina, truck, boat, van, tests, share, seen } =
      await createProvider(server));
  });

  test('an asset names the merged ones that the other side had linked, and no others', async () => {
    const mergeInto = (from, { id }) => ({ ...deleted(from), mergedInto: id });
    await pushAssets(fleet, buildAsset({ linkedAssetIds: [truck.id] }));
    await share('all');
    await pushAssets(shop, mergeInto(truck, van), mergeInto(van, boat));

    const { assets } = await pullAll(fleet);
    expect(assets.filter(asset => asset.formerIds)).toMatchObject([
      { id: boat.id, formerIds: [truck.id] },
    ]);
  });

  test('chosen groups show nothing of the rest, not even an id or that it was busy', async () => {
    const { cursor } = await pullAll(fleet);
    const loose = newTest();
    await push(shop, {
      assets: [deleted(van)],
      tests: [loose, deleted(tests[1])],
    });

    const answer = await pullAll(fleet);
    expect(await seen()).toEqual(TRUCK);
    expect(answer).toMatchObject({
      cursor,
      connections: [{ share: 'all', theirScope: 'groups' }],
    });
    for (const { id } of [
      valley,
      marina,
      boat,
      van,
      loose,
      tests[1],
      tests[2],
    ]) {
      expect(JSON.stringify(answer)).not.toContain(id);
    }
  });

  test('widening brings the tests since the acceptance, and narrowing takes them back', async () => {
    await pushTests(shop, newTest());
    await share({ groupIds: [marina.id, valley.id] });
    expect(await seen()).toEqual(['Boat', 'Boat test', ...TRUCK]);
    await share('all');
    expect(await seen()).toHaveLength(7);
    await share({ groupIds: [marina.id] });
    expect(await seen()).toEqual(['Boat', 'Boat test']);
    await share('none');
    expect(await seen()).toEqual([]);
  });

  test('assets and tests come and go as they are moved', async () => {
    await pushAssets(shop, changeTo(van, 1, { groupId: valley.id }));
    expect(await seen()).toEqual([...TRUCK, 'Van', 'Van test']);
    await pushAssets(shop, changeTo(van, 2, { groupId: marina.id }));
    expect(await seen()).toEqual(TRUCK);
    await pushTests(shop, changeTo(tests[0], 1, { assetId: boat.id }));
    expect(await seen()).toEqual([]);
  });

  test.each(['groups', 'assets', 'tests'])(
    'deleted %s leave with all that depends on them, until they are restored',
    async kind => {
      const record = { groups: valley, assets: truck, tests: tests[0] }[kind];
      await seen();
      await push(shop, { [kind]: [deleted(record)] });
      expect(await seen()).toEqual([]);
      await push(shop, { [kind]: [restored(record)] });
      expect(await seen()).toEqual(TRUCK);
    },
  );

  test('a share may be left out only with no groups, and names only live groups of one’s own', async () => {
    const other = await server.createAdmin('East Marina');
    const foreign = buildGroup();
    await push(fleet, { groups: [foreign] });
    await push(shop, { groups: [deleted(marina)] });
    const code = other.organization.connectionCode;
    const ask = given =>
      outcomeOf(shop.post('/connections', { code, share: given }));

    expect(await ask()).toBe('400 share_missing');
    for (const malformed of [
      null,
      'some',
      {},
      { groupIds: ['North'] },
      { groupIds: [7] },
    ]) {
      expect(await ask(malformed)).toBe('400 share_invalid');
    }
    for (const { id } of [foreign, marina, buildGroup()]) {
      expect(await ask({ groupIds: [id] })).toBe('400 share_group_unknown');
    }

    const request = await server.requestConnection(other, shop);
    const path = `/connections/${request.id}`;
    expect(request.share).toBe('all');
    expect(await outcomeOf(shop.post(`${path}/accept`))).toBe(
      '400 share_missing',
    );
    expect(await outcomeOf(other.patch(path, {}))).toBe('400 share_invalid');
    expect(await outcomeOf(other.patch(path, { share: 'none' }))).toBe('ok');
    expect(await outcomeOf(shop.patch(path, { share: 'all' }))).toBe(
      '409 connection_changed',
    );
  });

  test('an acceptance that is sent again keeps its window, and its share unless it names another', async () => {
    const other = await server.createAdmin('East Marina');
    const { id, acceptedAt } = await server.connect(other, shop);
    const again = body => bodyOf(shop.post(`/connections/${id}/accept`, body));

    for (const body of [{ share: 'none' }, undefined]) {
      expect((await again(body)).connection).toMatchObject({
        acceptedAt,
        share: 'none',
      });
    }
  });

  test('only its sender hears of a declined request, until they dismiss it or ask again', async () => {
    const other = await server.createAdmin('East Marina');
    const declinedOf = async user => (await pullAll(user)).declined;
    async function askInVain() {
      const { id } = await server.requestConnection(other, shop);
      await bodyOf(shop.post(`/connections/${id}/decline`));
      return id;
    }

    await askInVain();
    const id = await askInVain();
    expect(await declinedOf(other)).toMatchObject([{ id, status: 'declined' }]);
    expect(await declinedOf(shop)).toEqual([]);
    expect(await outcomeOf(shop.post(`/connections/${id}/dismiss`))).toBe(
      '403 not_your_request',
    );
    await bodyOf(other.post(`/connections/${id}/dismiss`));
    expect(await declinedOf(other)).toEqual([]);
  });
});
