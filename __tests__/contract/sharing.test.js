import { bodyOf, times } from '../../test/apiClient.js';
import { describeBothServers } from '../../test/bothServers.js';
import {
  buildAsset,
  buildFleet,
  buildGroup,
  buildTest,
  deleted,
  edited,
} from '../../test/records.js';
import { newTest } from '../../test/sharingSetup.js';
import { idsOf, pullAll, push, pushTests } from '../../test/syncCalls.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const NOTHING = { assets: [], tests: [] };

const shifted = (time, ms) => new Date(new Date(time).getTime() + ms).toJSON();

describeBothServers(server => {
  let shop;
  let fleet;
  beforeEach(async () => {
    shop = await server.createAdmin('Dockside Garage');
    fleet = await server.createAdmin('Ridgeline Haulage');
  });

  const revoke = ({ id }) => bodyOf(shop.post(`/connections/${id}/revoke`));

  test('each side receives the other’s new tests, and can’t change them', async () => {
    const { id: sharedBy } = await server.connect(shop, fleet);
    const [ours, theirs] = [newTest(), newTest()];
    await pushTests(shop, ours);
    await pushTests(fleet, theirs);

    expect((await pullAll(shop)).tests[1]).toEqual({ ...theirs, sharedBy });
    expect((await pullAll(fleet)).tests[1]).toEqual({ ...ours, sharedBy });
    expect(await pushTests(fleet, edited(ours), deleted(ours))).toEqual(
      Array(2).fill('record_of_another_organization'),
    );
  });

  test('the raw answer holds no notes, coordinates, addresses or members', async () => {
    const { id: sharedBy } = await server.connect(shop, fleet);
    await shop.patch('/me', { displayName: 'Night shift' });
    const asset = buildAsset({
      batteryLabels: ['Starter'],
      vin: '1HGCM82633A004352',
      make: 'Honda',
      model: 'Accord',
      year: 2003,
      batteryCode: '036000291452',
    });
    const saved = newTest({
      assetId: asset.id,
      position: 1,
      newBattery: true,
      batteryCode: '036000291452',
    });
    const group = buildGroup({ name: 'North depot' });
    const customerEmail = 'customer@example.com';
    await push(shop, {
      groups: [group],
      assets: [
        {
          ...asset,
          notes: 'Owes money',
          customerEmail,
          plate: 'ZZX 4410',
          groupId: group.id,
        },
      ],
      tests: [{ ...saved, notes: 'Quoted double', lat: 47.6062, lng: 8.5417 }],
    });

    const answer = await pullAll(fleet);

    expect(answer.assets).toEqual([{ ...asset, sharedBy }]);
    expect(answer.tests).toEqual([{ ...saved, sharedBy }]);
    for (const secret of [
      ...['@', 'Owes', 'Quoted', '47.6062', '8.5417', 'Night shift'],
      group.name,
      shop.member.id,
      shop.organization.connectionCode,
    ]) {
      expect(JSON.stringify(answer)).not.toContain(secret);
    }
  });

  test('a pending or declined request shares nothing', async () => {
    const { id } = await server.requestConnection(fleet, shop);
    await pushTests(shop, newTest());
    expect(await pullAll(fleet)).toMatchObject(NOTHING);

    await bodyOf(shop.post(`/connections/${id}/decline`));
    await pushTests(shop, newTest());
    expect(await pullAll(fleet)).toMatchObject({ ...NOTHING, connections: [] });
  });

  test('a test received before the acceptance stays private, edited or deleted', async () => {
    const asset = buildAsset();
    const early = newTest({ assetId: asset.id });
    await push(shop, { assets: [asset], tests: [early] });
    await server.connect(shop, fleet);

    for (const change of [edited, deleted]) {
      await push(shop, { assets: [change(asset)], tests: [change(early)] });
      expect(await pullAll(fleet)).toMatchObject(NOTHING);
    }
  });

  test('the time saved decides, to the millisecond, and never the tester’s clock', async () => {
    const { acceptedAt } = await server.connect(shop, fleet);
    const asset = buildAsset();
    const savedBefore = buildTest({
      createdAt: shifted(acceptedAt, -1),
      reading: { testedAt: '2099-01-01T00:00Z' },
      assetId: asset.id,
    });
    const savedAfter = buildTest({
      createdAt: acceptedAt,
      reading: { testedAt: '2001-01-01T00:00Z' },
    });
    await push(shop, { assets: [asset], tests: [savedBefore, savedAfter] });

    expect(await pullAll(fleet)).toMatchObject({
      assets: [],
      tests: [savedAfter],
    });
  });

  test('an asset is shared from its first shared test, while it has one', async () => {
    const asset = buildAsset();
    await push(shop, { assets: [asset] });
    await server.connect(shop, fleet);
    let cursor;
    const assetsAfter = async records => {
      await push(shop, records);
      const answer = await pullAll(fleet, cursor);
      cursor = answer.cursor;
      return answer.assets.map(({ name }) => name ?? 'withdrawn');
    };
    const saved = newTest();
    const attached = edited(saved, { assetId: asset.id });
    const renamed = edited(asset, { name: 'Renamed' });

    expect(
      await assetsAfter({ assets: [buildAsset()], tests: [saved] }),
    ).toEqual([]);
    expect(await assetsAfter({ tests: [attached] })).toEqual([asset.name]);
    expect(await assetsAfter({ assets: [renamed] })).toEqual(['Renamed']);
    expect(await assetsAfter({ tests: [deleted(attached)] })).toEqual([
      'withdrawn',
    ]);
    expect(await assetsAfter({ assets: [edited(renamed)] })).toEqual([]);
  });

  test('an asset that arrives after its test follows it, and so do deletes', async () => {
    const { id: sharedBy } = await server.connect(shop, fleet);
    const asset = buildAsset();
    const [kept, gone] = [newTest({ assetId: asset.id }), newTest()];
    await pushTests(shop, kept, gone);
    const first = await pullAll(fleet);
    await push(shop, { assets: [asset] });
    const second = await pullAll(fleet, first.cursor);
    await push(shop, { assets: [deleted(asset)], tests: [deleted(gone)] });
    const third = await pullAll(fleet, second.cursor);

    const withdrawn = ({ id }) => ({
      id,
      updatedAt: expect.any(String),
      deletedAt: expect.any(String),
      sharedBy,
    });
    expect(JSON.stringify(first)).not.toContain(asset.id);
    expect(second).toMatchObject({ assets: [asset], tests: [kept] });
    expect(third.assets).toEqual([withdrawn(asset)]);
    expect(third.tests).toEqual([
      { ...kept, assetId: undefined, sharedBy },
      withdrawn(gone),
    ]);
  });

  test('a page holds a shared asset once', async () => {
    await server.connect(shop, fleet);
    const asset = buildAsset();
    const saved = newTest({ assetId: asset.id });
    await push(shop, {
      assets: [asset],
      tests: [saved],
    });
    // Edits leave gaps among the versions, so the page is read in two stretches.
    let tests = times(250, () => newTest({ assetId: asset.id }));
    for (let round = 0; round < 4; round += 1) {
      tests = tests.map(each => edited(each, { position: round + 1 }));
      await push(shop, { tests });
    }

    const answer = await pullAll(fleet);
    expect(idsOf(answer.assets)).toEqual([asset.id]);
    expect(idsOf(answer.tests)).toEqual(idsOf([saved, ...tests]));
  });

  test('an asset is not shared because the other side’s own test names it', async () => {
    await server.connect(shop, fleet);
    const asset = buildAsset();
    await pushTests(fleet, newTest({ assetId: asset.id }));
    await push(shop, { assets: [asset] });

    expect((await pullAll(fleet)).assets).toEqual([]);
  });

  test('nothing is shared onward, even an asset that a test points to', async () => {
    const insurer = await server.createAdmin('Coastal Mutual');
    await server.connect(shop, fleet);
    const { id: sharedBy } = await server.connect(fleet, insurer);
    const asset = buildAsset();
    const own = newTest();
    await push(shop, {
      assets: [asset],
      tests: [newTest({ assetId: asset.id })],
    });
    await pushTests(fleet, { ...own, assetId: asset.id });

    const { assets, tests } = await pullAll(insurer);
    expect(assets).toEqual([]);
    expect(tests).toEqual([{ ...own, sharedBy }]);
  });

  test('after a revocation nothing is sent, and a new connection starts afresh', async () => {
    const connection = await server.connect(shop, fleet);
    const { cursor } = await pullAll(fleet);
    const during = newTest();
    await pushTests(shop, during);
    await revoke(connection);
    await pushTests(shop, newTest());

    for (const since of [cursor, '']) {
      expect(await pullAll(fleet, since)).toMatchObject({
        ...NOTHING,
        connections: [],
      });
    }

    const { id: sharedBy } = await server.connect(fleet, shop);
    const afresh = newTest();
    await pushTests(shop, edited(during), afresh);
    for (const since of [cursor, '']) {
      const { tests, pages } = await pullAll(fleet, since);
      expect(tests).toEqual([{ ...afresh, sharedBy }]);
      expect(pages[0]).not.toHaveProperty('reset');
    }
  });

  test('deleting an organization ends its connections', async () => {
    await server.connect(shop, fleet);
    await pushTests(shop, newTest());
    await bodyOf(shop.delete('/me'));

    expect(await pullAll(fleet)).toMatchObject({ ...NOTHING, connections: [] });
  });

  test('pages run through the own tests and then every connection’s', async () => {
    const depot = await server.createAdmin('North Depot');
    await server.connect(shop, fleet);
    await server.connect(fleet, depot);
    const expected = [];
    for (const user of [shop, fleet, depot]) {
      const { createdAt } = newTest();
      const records = buildFleet({ testCount: 700, createdAt });
      await uploadRecords(user, records);
      expected.push(...idsOf(records.tests));
    }

    const { pages, assets, tests } = await pullAll(fleet);

    expect(pages).toHaveLength(3);
    expect(idsOf(tests).sort()).toEqual(expected.sort());
    expect(new Set(idsOf(assets))).toEqual(
      new Set(tests.map(({ assetId }) => assetId)),
    );
  });
});
