import { saveAssets } from '../../src/Store/edits/assetEdits.js';
import { selectAssets } from '../../src/Store/assets.js';
import {
  deleteTest,
  editTest,
  restoreTest,
} from '../../src/Store/edits/testEdits.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { settle } from '../../test/virtualTime.js';

let time, server, phone, onServer, countOf;

beforeEach(async () => {
  ({ time, server, phone, onServer, countOf } = await createHeadlessTeam());
});

const van = { name: 'Van 1', kind: 'car' };

describe('saving', () => {
  test('returns only once the test is on disk', async () => {
    let saved = false;
    phone.fault = call => call === 'setMany' && time.sleep(500);
    phone.save().then(() => (saved = true));

    await time.advance(499);
    expect([saved, phone.tests()]).toEqual([false, []]);
    await time.advance(1);
    expect([saved, phone.keys('/outbox/').length]).toEqual([true, 1]);
  });

  test('that fails is reported, and leaves neither the test nor its new asset', async () => {
    phone.fault = (call, keys) =>
      keys.some(key => key.includes('/outbox/tests/')) && 'fail';

    await expect(phone.save({ newAsset: van })).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect(phone.tests()).toEqual([]);
    expect(phone.select(selectAssets)).toEqual([]);
    expect(phone.keys('/outbox/')).toEqual([]);
  });

  test('offline survives a restart, and uploads on reconnect', async () => {
    await phone.setOnline(false);
    const { id } = await phone.save({ newAsset: van });
    await phone.start();
    await settle();

    expect(phone.test(id).syncState).toBe('local');
    expect(phone.status()).toMatchObject({
      online: false,
      waitingCount: 2,
      waitingTestCount: 1,
    });

    await phone.setOnline(true);
    expect(phone.test(id).syncState).toBe('synced');
    expect(phone.status()).toMatchObject({ online: true, waitingCount: 0 });
    expect(phone.keys('/outbox/')).toEqual([]);
  });

  test('many assets keeps to 500 keys a call and 250 records a push', async () => {
    const sizes = [];
    phone.fault = (call, keys) => sizes.push(keys.length) && null;

    await phone.dispatch(saveAssets(new Array(1100).fill(van)));
    await phone.sync();

    expect(Math.max(...sizes)).toBe(500);
    expect(countOf('POST /sync')).toBe(5);
    expect(phone.status().waitingCount).toBe(0);
  });

  test('a test before many assets still uploads every asset first', async () => {
    await phone.setOnline(false);
    await phone.save();
    await phone.dispatch(saveAssets(new Array(250).fill(van)));
    const batches = [];
    phone.link = (send, { data }) => {
      const { assets, tests } = JSON.parse(data ?? '{}');
      if (assets) {
        batches.push([assets.length, tests.length]);
      }
      return send();
    };
    await phone.setOnline(true);

    expect(batches).toEqual([
      [250, 0],
      [0, 1],
    ]);
  });

  test('many tests sends two batches at a time, once the assets have arrived', async () => {
    await phone.setOnline(false);
    await phone.dispatch(saveAssets([van]));
    for (let saved = 0; saved < 800; saved += 1) {
      await phone.save();
    }
    const travellingAtEachStart = [];
    let travelling = 0;
    phone.link = async (send, { data }) => {
      travelling += 1;
      if (data) {
        travellingAtEachStart.push(travelling);
      }
      const answer = await send();
      travelling -= 1;
      return answer;
    };
    await phone.setOnline(true);

    expect(travellingAtEachStart.slice(0, 3)).toEqual([1, 1, 2]);
    expect(Math.max(...travellingAtEachStart)).toBe(2);
    expect(phone.status().waitingCount).toBe(0);
  });

  test('many assets shows those that were written when storage fills up', async () => {
    let writes = 0;
    phone.fault = call => call === 'setMany' && (writes += 1) > 1 && 'fail';

    await expect(
      phone.dispatch(saveAssets(new Array(600).fill(van))),
    ).rejects.toThrow('storage_failed');
    expect(phone.select(selectAssets)).toHaveLength(500);
    expect(phone.keys('/outbox/')).toHaveLength(500);
  });
});

describe('an entry', () => {
  test('stays after its push until a pull shows it, and is not sent again meanwhile', async () => {
    server.fail(500, { only: 'GET /sync' });
    const { id } = await phone.save();
    await time.advance(60_000);

    expect(countOf('POST /sync')).toBe(1);
    expect(phone.test(id).syncState).toBe('local');
    expect(phone.keys('/cache/tests')).toEqual([]);

    server.recover();
    await phone.sync();
    expect(phone.test(id).syncState).toBe('synced');
  });

  test('edited during its upload is not marked synced', async () => {
    phone.link = (send, { method }) =>
      method === 'post' ? time.sleep(1000).then(send) : send();
    const { id } = await phone.save({ notes: 'First' });
    await settle();
    await phone.dispatch(editTest(id, { notes: 'Second' }));

    await time.advance(1000);
    expect((await onServer()).tests).toMatchObject([{ notes: 'First' }]);
    expect(phone.test(id)).toMatchObject({
      notes: 'Second',
      syncState: 'local',
    });

    await time.advance(1000);
    expect(phone.test(id)).toMatchObject({
      notes: 'Second',
      syncState: 'synced',
    });
  });

  test('whose answer was lost arrives once', async () => {
    server.fail('lostAnswer', { only: 'POST /sync', times: 1 });
    const { id } = await phone.save();
    await time.advance(20_000);

    expect((await onServer()).tests).toMatchObject([{ id }]);
    expect(phone.tests()).toMatchObject([{ id, syncState: 'synced' }]);
  });
});

describe('a delete', () => {
  let saved;

  beforeEach(async () => {
    saved = await phone.save();
    await phone.sync();
  });

  test('hides the test at once, and can be undone after it has been uploaded', async () => {
    await phone.dispatch(deleteTest(saved.id));
    expect(phone.tests()).toEqual([]);
    await phone.sync();
    expect((await onServer()).tests[0].deletedAt).toBeDefined();

    await phone.dispatch(restoreTest(saved.id));
    await phone.sync();
    expect(phone.test(saved.id).syncState).toBe('synced');
    expect((await onServer()).tests[0].deletedAt).toBeUndefined();
  });

  test('that is undone brings back an edit that was still waiting', async () => {
    await phone.setOnline(false);
    await phone.dispatch(editTest(saved.id, { notes: 'Loose clamp' }));
    await Promise.all([
      phone.dispatch(deleteTest(saved.id)),
      phone.dispatch(deleteTest(saved.id)),
    ]);
    await phone.dispatch(restoreTest(saved.id));
    await phone.start();

    expect(phone.test(saved.id)).toMatchObject({
      notes: 'Loose clamp',
      syncState: 'local',
    });
  });

  test('is uploaded after a restart', async () => {
    await phone.dispatch(deleteTest(saved.id));
    await phone.start();
    await settle();

    expect((await onServer()).tests[0].deletedAt).toBeDefined();
  });

  test('does not take a new scan of the same code with it', async () => {
    await phone.dispatch(deleteTest(saved.id));
    const { id } = await phone.save({ rawCode: saved.rawCode });
    await time.advance(20_000);

    expect(phone.tests()).toMatchObject([{ id, syncState: 'synced' }]);
  });

  test('that arrives after a new scan of the same code leaves that alone', async () => {
    server.fail(500, { only: 'POST /sync', times: 5 });
    await phone.dispatch(deleteTest(saved.id));
    await time.advance(60_000);
    expect(phone.status().failedCount).toBe(1);

    const { id } = await phone.save({ rawCode: saved.rawCode });
    await settle();
    await phone.sync();
    expect(phone.tests()).toMatchObject([{ id, syncState: 'synced' }]);
  });
});
