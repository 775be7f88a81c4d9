import { bodyOf } from './apiClient.js';
import { buildAsset, buildGroup, buildTest } from './records.js';
import { pullAll, push } from './syncCalls.js';

// Its stamp alone would put it in any window that opens during the test.
export const newTest = fields =>
  buildTest({
    ...buildTest(),
    createdAt: new Date(Date.now() + 240_000).toISOString(),
    ...fields,
  });

// A provider with a truck in the group `valley`, a boat in `marina` and a van in none, each with one
// test named after it. It shares `valley` with a fleet.
export async function createProvider(server) {
  const shop = await server.createAdmin('Quayside Batteries');
  const fleet = await server.createAdmin('Valley Haulage');
  const [valley, marina] = ['Valley', 'Marina'].map(name =>
    buildGroup({ name }),
  );
  const truck = buildAsset({
    name: 'Truck',
    groupId: valley.id,
    vin: '1HGCM82633A004352',
  });
  const boat = buildAsset({ name: 'Boat', groupId: marina.id });
  const van = buildAsset({ name: 'Van', vin: '1XPBD49X3LD900505' });
  const assets = [truck, boat, van];
  await push(shop, { groups: [valley, marina], assets });
  const { id } = await server.connect(shop, fleet, { groupIds: [valley.id] });
  const tests = assets.map(asset => newTest({ assetId: asset.id }));
  await push(shop, { tests });

  const held = new Map();
  let cursor;
  const nameOf = record =>
    record.name ??
    `${assets[tests.findIndex(test => test.id === record.id)]?.name ?? 'New'} test`;

  return {
    ...{ shop, fleet, valley, marina, truck, boat, van, tests },
    share: share => bodyOf(shop.patch(`/connections/${id}`, { share })),
    // The names of what the fleet holds after one more pull.
    async seen() {
      const answer = await pullAll(fleet, cursor);
      ({ cursor } = answer);
      for (const record of [...answer.assets, ...answer.tests]) {
        held.set(record.id, record);
      }
      return [...held.values()]
        .filter(record => !record.deletedAt)
        .map(nameOf)
        .sort();
    },
  };
}
