import { openCache } from '../../src/sync/cache/cache.js';
import { memberKeys } from '../../src/sync/storage/keys.js';
import { unpackTest } from '../../src/sync/cache/testLines.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { buildFleet, buildTest } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const TEST_COUNT = 1100;

describe('a cache that an earlier release filled', () => {
  let phone, server, backup;

  const jobNumbers = () => new Set(phone.tests().map(test => test.jobNumber));

  // As format 1: rows with verdicts by another rule and with no job number, and an index with no version.
  function rewriteAsFormat1() {
    const rewrite = (key, change) =>
      phone.stored.set(
        key,
        JSON.stringify(change(JSON.parse(phone.stored.get(key)))),
      );
    const asOldRow = line => ({
      ...phone.test(line.slice(0, 36)),
      jobNumber: undefined,
      batteryVerdict: 'outdated',
    });
    phone
      .keys('/cache/tests/')
      .forEach(key => rewrite(key, lines => lines.map(asOldRow)));
    rewrite(
      phone.keys('/cache/index')[0],
      ({ version, newestIn, ...index }) => index,
    );
    phone.keys('/summaries/').forEach(key => phone.stored.delete(key));
  }

  beforeEach(async () => {
    const team = await createHeadlessTeam();
    ({ phone, server } = team);
    backup = server.backUp();
    await uploadRecords(
      team.admin,
      buildFleet({ testCount: TEST_COUNT, jobNumber: 'J-1' }),
    );
    await phone.sync();
    await phone.setOnline(false);
    rewriteAsFormat1();
    await phone.start();
  });

  test('opens whole while offline, with the verdicts of this release', () => {
    expect(phone.tests()).toHaveLength(TEST_COUNT);
    expect(phone.tests().map(test => test.batteryVerdict)).not.toContain(
      'outdated',
    );
  });

  test('is pulled again once, and never looks emptier meanwhile', async () => {
    const counts = new Set();
    const cursors = [];
    phone.link = (send, { url }) => {
      counts.add(phone.tests().length);
      cursors.push(url);
      return send();
    };
    await phone.setOnline(true);
    await phone.sync();
    await phone.start();
    await phone.sync();

    expect([jobNumbers(), counts]).toEqual([
      new Set(['J-1']),
      new Set([TEST_COUNT]),
    ]);
    expect(cursors.filter(url => !url.includes('.own-'))).toHaveLength(1);
  });

  test.each([
    ['before it is pulled again', 0],
    ['as it starts to be pulled again', 1],
    ['while it is half pulled again', 2],
  ])(
    'gives its rows back to a server that is restored %s',
    async (_, pulls) => {
      let left = pulls;
      phone.link = send =>
        (left -= 1) < 0 ? Promise.reject(new Error('Cut off')) : send();
      await phone.setOnline(true);
      await phone.sync();

      server.restore(backup);
      phone.link = send => send();
      await phone.start();
      await phone.sync();
      expect(phone.tests()).toHaveLength(TEST_COUNT);
      expect(phone.status().waitingCount).toBe(0);
    },
  );
});

test('a connection whose stream starts over keeps only what is sent again', async () => {
  const disk = {
    read: async () => [null],
    write() {},
    remove() {},
    keysUnder() {},
  };
  const cache = await openCache({ disk, keys: memberKeys('a', 'b') }, () => {});
  const connections = ['marina', 'shop'].map(id => ({
    id,
    status: 'accepted',
  }));
  const pageOf = tests => ({ groups: [], assets: [], tests, connections });
  const [other, dropped, kept] = ['marina', 'shop', 'shop'].map(sharedBy =>
    buildTest({ sharedBy }),
  );

  await cache.addPage(pageOf([other, dropped, kept]));
  await cache.addPage({ ...pageOf([kept]), restarted: ['shop'] });

  expect(cache.packed('tests').map(unpackTest)).toMatchObject([other, kept]);
  expect(cache.get('tests', kept.id)).toMatchObject(kept);
});
