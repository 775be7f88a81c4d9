import { saveAssets } from '../../src/Store/edits/assetEdits.js';
import { stopApp } from '../../src/Store/account/session.js';
import { requestCode } from '../../src/Store/account/signIn.js';
import { discardRefused, retryFailed } from '../../src/Store/syncStatus.js';
import { deleteTest, editTest } from '../../src/Store/edits/testEdits.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { never } from '../../test/network.js';
import { buildTest } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';
import { settle } from '../../test/virtualTime.js';

const HOUR_MS = 3_600_000;

let time, server, admin, phone, phoneOf, countOf;

beforeEach(async () => {
  ({ time, server, admin, phone, phoneOf, countOf } =
    await createHeadlessTeam());
  server.requests.length = 0;
});

describe('a sync', () => {
  test.each([
    ['a save', () => phone.save()],
    [
      'a reconnect',
      () => phone.setOnline(false).then(() => phone.setOnline(true)),
    ],
    ['coming to the front', () => phone.setForeground(true)],
    ['a pull to refresh', () => phone.sync()],
    ['15 seconds', () => time.advance(15_000)],
  ])('follows %s', async (_, trigger) => {
    await trigger();
    await settle();
    expect(countOf('GET /sync')).toBe(1);
  });

  test.each([
    ['in the background', () => phone.setForeground(false)],
    ['once the app has stopped', () => phone.dispatch(stopApp())],
  ])('does not run by itself %s', async (_, leave) => {
    await leave();
    await time.advance(HOUR_MS);
    expect(server.requests).toEqual([]);
  });

  test('runs alone, and requests made meanwhile share the next one', async () => {
    phone.link = send => send().finally(() => time.sleep(1000));
    for (let times = 0; times < 4; times += 1) {
      phone.sync();
      await settle();
    }

    expect(countOf('GET /sync')).toBe(1);
    await time.advance(5000);
    expect(countOf('GET /sync')).toBe(2);
  });

  test('is tried even when the phone believes that it is offline', async () => {
    await phone.setOnline(false);
    phone.online = true;
    const { id } = await phone.save();
    await settle();

    expect(phone.test(id).syncState).toBe('synced');
    expect(phone.status().online).toBe(true);
  });

  test('moves "last backed up" only when nothing is left waiting, and a restart keeps it', async () => {
    await time.advance(120_000);
    server.fail(500, { only: 'POST /sync' });
    await phone.save();
    await time.advance(120_000);
    await phone.setOnline(false);
    await phone.start();

    expect(phone.status().lastBackedUpAt).toBe('2026-12-01T09:02:00.000Z');
  });

  test('that meets a fault of our own records it, and goes on', async () => {
    phone.link = async send => {
      const answer = await send();
      return { ...answer, data: { ...JSON.parse(answer.data), tests: [null] } };
    };
    await phone.sync();
    expect(phone.crashes).toMatchObject([{ code: 'sync_failed' }]);
    expect(phone.status().failure).toBe('unexpected');

    phone.link = send => send();
    await time.advance(2000);
    expect(phone.status().failure).toBeNull();
  });
});

describe('a record', () => {
  test('is tried five times with growing waits, and then fails until Retry', async () => {
    const start = time.now();
    const seconds = [];
    phone.link = (send, { method }) => {
      if (method === 'post') {
        seconds.push((time.now() - start) / 1000);
      }
      return send();
    };
    server.fail(500, { only: 'POST /sync' });
    const { id } = await phone.save();

    await time.advance(28_000);
    expect(phone.test(id).syncState).toBe('local');
    await time.advance(600_000);
    expect(seconds).toEqual([0, 2, 6, 14, 29]);
    expect(phone.status()).toMatchObject({
      failedCount: 1,
      failure: 'server_error',
    });

    server.recover();
    await phone.dispatch(retryFailed());
    expect(phone.test(id).syncState).toBe('synced');
    expect(phone.status()).toMatchObject({ failedCount: 0, failure: null });
  });

  test.each([
    [500, 'server_error'],
    [403, 'admin_only'],
    ['timeout', 'timeout'],
    ['portal', 'bad_answer'],
  ])(
    'that keeps meeting %s fails with the reason, and is retried on reconnect',
    async (fault, failure) => {
      server.fail(fault, { only: 'POST /sync' });
      const { id } = await phone.save();
      await time.advance(60_000);
      expect(phone.test(id)).toMatchObject({ syncState: 'failed', failure });

      server.recover();
      await phone.setOnline(false);
      await phone.setOnline(true);
      expect(phone.test(id).syncState).toBe('synced');
    },
  );

  test('fails on an answer in JSON that is not ours', async () => {
    phone.link = async () => ({
      status: 200,
      data: '{"tests":[],"assets":[]}',
      headers: {},
    });
    const { id } = await phone.save();
    await time.advance(60_000);

    expect(phone.test(id)).toMatchObject({
      syncState: 'failed',
      failure: 'bad_answer',
    });
    expect(phone.crashes).toEqual([]);
  });

  test('that failed in an outage uploads by itself when the server is back', async () => {
    server.fail(500);
    const { id } = await phone.save();
    await time.advance(600_000);
    expect(countOf('POST /sync')).toBe(5);

    server.recover();
    await time.advance(30_000);
    expect(phone.test(id).syncState).toBe('synced');
  });

  test('gets through a slow link in smaller batches', async () => {
    phone.link = (send, { data }) => (data?.length > 10_000 ? never() : send());
    await phone.dispatch(
      saveAssets(new Array(250).fill({ name: 'Van', kind: 'car' })),
    );
    await time.advance(60_000);

    expect(phone.status().waitingCount).toBe(0);
  });

  test('uses no tries while there is no connection', async () => {
    server.fail('offline');
    const { id } = await phone.save();
    await time.advance(600_000);

    expect(phone.test(id).syncState).toBe('local');
    expect(phone.status().online).toBe(false);
  });

  test('uses no tries on time-outs while the phone knows that it is offline', async () => {
    await phone.setOnline(false);
    Object.assign(phone, { online: true, link: never });
    const { id } = await phone.save();
    await time.advance(600_000);

    expect(phone.test(id).syncState).toBe('local');
  });

  test('uses no tries on a 401', async () => {
    server.fail(401, { only: 'POST /sync' });
    await phone.save();
    await settle();

    const [key] = phone.keys('/outbox/');
    expect(JSON.parse(phone.stored.get(key)).tries).toBe(0);
  });

  test('that cannot be pushed does not hide the team’s new tests', async () => {
    await uploadRecords(admin, { tests: [buildTest()] });
    server.fail(500, { only: 'POST /sync' });
    await phone.save();
    await settle();

    expect(phone.tests()).toHaveLength(2);
  });
});

describe('a change that the server refuses', () => {
  let demoted, theirs;

  beforeEach(async () => {
    theirs = buildTest({ notes: 'As saved' });
    await uploadRecords(admin, { tests: [theirs] });
    const second = await server.addTechnician(admin);
    const setRole = role =>
      admin.patch(`/org/members/${second.member.id}`, { role });
    await setRole('admin');
    demoted = await phoneOf(second);
    await demoted.setOnline(false);
    await setRole('technician');
  });

  test('fails at once with the reason, blocks nothing else and is not sent again', async () => {
    await demoted.dispatch(editTest(theirs.id, { notes: 'Changed' }));
    const own = await demoted.save();
    await demoted.setOnline(true);
    await demoted.sync();

    expect(demoted.test(theirs.id)).toMatchObject({
      notes: 'Changed',
      syncState: 'failed',
      failure: 'test_of_another_member',
    });
    expect(demoted.test(own.id).syncState).toBe('synced');
    expect(countOf('POST /sync')).toBe(1);
  });

  test('brings a deleted test back, and can be discarded', async () => {
    await demoted.dispatch(deleteTest(theirs.id));
    await demoted.setOnline(true);
    await time.advance(10_000);
    expect(demoted.test(theirs.id).syncState).toBe('failed');
    expect(demoted.status().discardableCount).toBe(1);

    await demoted.dispatch(discardRefused());
    expect(demoted.test(theirs.id)).toMatchObject({
      notes: 'As saved',
      syncState: 'synced',
    });
    expect(demoted.status()).toMatchObject({ waitingCount: 0, failedCount: 0 });
  });

  test('is never discarded when it is the only copy of a test', async () => {
    await phone.setOnline(false);
    const { id } = await phone.save();
    const data = {
      groups: [],
      assets: [],
      tests: [{ id, status: 'refused', reason: 'record_malformed' }],
    };
    phone.link = async (send, { method }) =>
      method === 'post' ? { status: 200, data, headers: {} } : send();
    await phone.setOnline(true);
    await phone.dispatch(discardRefused());

    expect(phone.test(id).syncState).toBe('failed');
  });
});

test('a request gives up after 10 seconds', async () => {
  let failure;
  phone.link = never;
  phone
    .dispatch(requestCode('desk@example.com', 'en'))
    .catch(error => (failure = error.code));

  await time.advance(9999);
  expect(failure).toBeUndefined();
  await time.advance(1);
  expect(failure).toBe('timeout');
});
