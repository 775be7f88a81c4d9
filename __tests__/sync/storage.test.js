import { selectStage, startApp } from '../../src/Store/account/session.js';
import { FORMAT_VERSION } from '../../src/sync/storage/keys.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { buildFleet, buildTest, edited } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';
import { settle } from '../../test/virtualTime.js';

let admin, phone;

beforeEach(async () => {
  ({ admin, phone } = await createHeadlessTeam());
});

async function pullFleet(testCount) {
  const fleet = buildFleet({ testCount });
  await uploadRecords(admin, fleet);
  await phone.sync();
  return fleet;
}

const failing = (failingCall, part) => (call, keys) =>
  call === failingCall &&
  (!part || keys.some(key => key.includes(part))) &&
  'fail';

function watchWrites() {
  const written = [];
  phone.fault = (call, keys) => {
    if (call === 'setMany') {
      written.push(...keys.map(key => key.split('/').slice(3).join('/')));
    }
  };
  return written;
}

describe('the cache', () => {
  test('fills page by page with progress, in segments of 250 rows', async () => {
    const progress = new Set();
    phone.store.subscribe(() => progress.add(phone.status().progress));
    await pullFleet(1200);

    expect([...progress]).toEqual([null, 1000 / 1248]);
    expect(phone.status()).toMatchObject({ syncing: false, progress: null });
    expect(
      phone
        .keys('/cache/tests/')
        .map(key => JSON.parse(phone.stored.get(key)).length),
    ).toEqual([250, 250, 250, 250, 200]);
  });

  test('rewrites one segment for one change, before the cursor, and nothing when idle', async () => {
    const { tests } = await pullFleet(600);
    const written = watchWrites();
    await phone.sync();
    expect(written).toEqual([]);

    await uploadRecords(admin, {
      tests: [edited(tests[300], { notes: 'Changed' })],
    });
    await phone.sync();
    expect(written.filter(key => /tests|index/.test(key))).toEqual([
      'cache/tests/1',
      'cache/index',
    ]);
  });

  test('shows the pages that arrived before a pull broke off, and goes on from there', async () => {
    let pages = 0;
    phone.link = send =>
      (pages += 1) === 4 ? Promise.reject(new Error('Cut off')) : send();
    const { assets } = await pullFleet(3000);
    expect(phone.tests()).toHaveLength(3000 - assets.length);

    await phone.start();
    await settle();
    expect([phone.tests().length, pages]).toEqual([3000, 5]);
  });

  test('gets a page again when it could not be written', async () => {
    phone.fault = failing('setMany', '/cache/');
    await pullFleet(3);
    expect(phone.tests()).toEqual([]);
    expect(phone.status().failure).toBe('storage_failed');

    phone.fault = null;
    await phone.sync();
    expect(phone.tests()).toHaveLength(3);
  });

  test('opens offline after a restart', async () => {
    await pullFleet(300);
    const before = phone.tests();
    await phone.setOnline(false);
    await phone.start();

    expect(phone.select(selectStage)).toBe('signedIn');
    expect(phone.tests()).toEqual(before);
  });

  test('keeps, without showing it, a test whose code this release cannot read', async () => {
    await uploadRecords(admin, { tests: [buildTest(), buildTest()] });
    phone.link = async send => {
      const answer = await send();
      return { ...answer, data: answer.data.replace('BT|v1', 'BT|v2') };
    };
    await phone.sync();

    expect(phone.tests()).toHaveLength(1);
    expect(phone.status().failure).toBeNull();
    expect([...phone.stored.values()].join()).toContain('BT|v2');
  });
});

describe('with three tests cached and one waiting', () => {
  let waiting;

  beforeEach(async () => {
    await pullFleet(3);
    await phone.setOnline(false);
    waiting = await phone.save();
  });

  const segment = () => phone.keys('/cache/tests/0')[0];

  test.each([
    ['a damaged segment', () => phone.stored.set(segment(), '[{"id":')],
    ['a missing segment', () => phone.stored.delete(segment())],
    [
      'a damaged index',
      () => phone.stored.set(phone.keys('/cache/index')[0], '{}'),
    ],
    ['a read error', () => (phone.fault = failing('getMany', '/cache/tests/'))],
  ])(
    'a cache with %s is pulled again, and the outbox is left alone',
    async (_, damage) => {
      damage();
      await phone.start();
      expect(phone.tests()).toEqual([waiting]);
      expect(phone.crashes).toMatchObject([{ code: 'cache_unreadable' }]);

      await phone.setOnline(true);
      expect(phone.tests()).toHaveLength(4);
    },
  );

  test.each([
    ['the format', failing('getMany', 'format')],
    ['the list of keys', failing('getAllKeys')],
    ['the outbox', failing('getMany', '/outbox/')],
  ])(
    'an error reading %s stops the app, erases nothing and can be retried',
    async (_, fault) => {
      const before = [phone.token, ...phone.stored];
      phone.fault = fault;
      await phone.start();
      await settle();
      expect(phone.select(selectStage)).toBe('storageFailed');
      expect([phone.token, ...phone.stored]).toEqual(before);

      phone.fault = null;
      await phone.dispatch(startApp());
      expect(phone.tests()).toHaveLength(4);
    },
  );

  test('one damaged outbox entry stays on disk and keeps no other from opening', async () => {
    const damagedKey = `${phone.keys('/outbox/')[0]}0`;
    phone.stored.set(damagedKey, '{"kind":"te');
    await phone.start();

    expect(phone.tests()).toHaveLength(4);
    expect(phone.stored.has(damagedKey)).toBe(true);
    expect(phone.crashes).toMatchObject([{ code: 'outbox_entry_unreadable' }]);
  });

  test('storage in a later format is left untouched', async () => {
    phone.stored.set('format', String(FORMAT_VERSION + 1));
    const before = [...phone.stored];
    await phone.start();

    expect(phone.select(selectStage)).toBe('storageFailed');
    expect([...phone.stored]).toEqual(before);
  });

  test('an unreadable keychain asks for a sign-in, and loses no test', async () => {
    phone.fault = failing('readToken');
    await phone.start();
    expect(phone.select(selectStage)).toBe('signedOut');

    await phone.setOnline(true);
    await phone.signIn(admin.email);
    expect(phone.test(waiting.id).syncState).toBe('synced');
  });
});

test('a token that outlived a reinstall is cleared', async () => {
  phone.stored.clear();
  await phone.start();

  expect(phone.token).toBeNull();
  expect(phone.select(selectStage)).toBe('signedOut');
});
