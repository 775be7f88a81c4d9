import { openCache } from '../../src/sync/cache/cache.js';
import { createDisk } from '../../src/sync/storage/disk.js';
import { memberKeys } from '../../src/sync/storage/keys.js';
import { times } from '../../test/apiClient.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { buildFleet, buildTest, edited } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';

describe('a pull of many pages', () => {
  const fleet = buildFleet({ testCount: 3100, assetCount: 10 });

  // Gives the version that each request began at, and the most that were under way at once.
  async function pullAll(phone, fails = () => false) {
    const asked = [];
    let [underWay, most] = [0, 0];
    phone.link = async (send, { url }) => {
      const place = Number(url.match(/own-(\d+)/)[1]);
      asked.push(place);
      if (fails(place, asked)) {
        throw new Error('Cut off');
      }
      most = Math.max(most, (underWay += 1));
      return send().finally(() => (underWay -= 1));
    };
    await phone.sync();
    expect(phone.tests()).toHaveLength(fleet.tests.length);
    return { asked, most };
  }

  let admin, phone;
  beforeEach(async () => {
    ({ admin, phone } = await createHeadlessTeam());
    await uploadRecords(admin, fleet);
  });

  test('has two under way, and asks for each once', async () => {
    expect(await pullAll(phone)).toEqual({
      asked: [0, 1000, 2000, 3000],
      most: 2,
    });
  });

  test('asks again for a guessed page that failed', async () => {
    const failsOnce = (place, asked) => place === 2000 && asked.length === 3;
    const { asked } = await pullAll(phone, failsOnce);
    expect(asked).toEqual([0, 1000, 2000, 2000, 3000]);
  });

  test('drops a guess that gaps among the versions made wrong', async () => {
    const tests = fleet.tests
      .slice(1100, 1500)
      .map(test => edited(test, { notes: 'Cleaned' }));
    await uploadRecords(admin, { tests });

    const { asked } = await pullAll(phone);
    expect(asked).toEqual([0, 1000, 2000, 2400, 3400]);
    expect(
      phone.tests().filter(({ notes }) => notes === 'Cleaned'),
    ).toHaveLength(400);
  });
});

test('a connection that ends leaves every segment, also when the first try is cut off', async () => {
  const stored = new Map();
  let writesLeft = Infinity;
  const disk = createDisk({
    getAllKeys: () => [...stored.keys()],
    getMany: keys =>
      Object.fromEntries(keys.map(key => [key, stored.get(key) ?? null])),
    setMany(values) {
      if ((writesLeft -= 1) < 0) {
        throw new Error('Power cut');
      }
      Object.entries(values).forEach(pair => stored.set(...pair));
    },
    removeMany: keys => keys.forEach(key => stored.delete(key)),
  });
  async function open() {
    const cache = await openCache(
      { disk, keys: memberKeys('a', 'b') },
      () => {},
    );
    while (cache.unread()) {
      await cache.readMore();
    }
    return cache;
  }
  const ended = { groups: [], assets: [], tests: [], connections: [] };
  const pairs = times(6000, () => [
    buildTest(),
    buildTest({ sharedBy: 'shop' }),
  ]);
  const first = await open();
  await first.addPage({
    ...ended,
    tests: pairs.flat(),
    connections: [{ id: 'shop', status: 'accepted' }],
  });

  writesLeft = 1;
  await expect(first.addPage(ended)).rejects.toThrow('Power cut');
  writesLeft = Infinity;
  const second = await open();
  await second.addPage(ended);

  for (const cache of [second, await open()]) {
    expect(cache.size()).toBe(pairs.length);
    expect(pairs.every(([{ id }]) => cache.get('tests', id).id === id)).toBe(
      true,
    );
  }
});
