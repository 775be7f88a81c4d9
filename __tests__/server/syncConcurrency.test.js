import { apiClient, outcomeOf, times } from '../../test/apiClient.js';
import { holdLock, holdTestWrites, until } from '../../test/databaseLocks.js';
import { startRealServer } from '../../test/loadedServer.js';
import { buildAsset, buildTest, edited } from '../../test/records.js';
import { startServerProcess } from '../../test/serverProcess.js';
import {
  idsOf,
  pullAll,
  pullPage,
  push,
  pushTests,
} from '../../test/syncCalls.js';

let server;
let processes = [];
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(async () => {
  await Promise.all(processes.map(({ stop }) => stop()));
  await server.stop();
});

const through = ({ url }, user) => ({ ...user, ...apiClient(url, user.token) });

test('a polling reader gets every acknowledged test of 8 writers on two servers, one killed midway', async () => {
  processes = await Promise.all(
    times(2, () => startServerProcess(server.environment)),
  );
  const [doomed, survivor] = processes;
  const admin = await server.createAdmin();
  const writers = await Promise.all(
    times(8, () => server.addTechnician(admin)),
  );
  const acknowledged = [];
  const received = [];
  let failedPushes = 0;
  let cursor;

  async function write(writer, number) {
    let target = processes[number % 2];
    for (let round = 0; round < 25; round += 1) {
      const tests = times(1 + ((round * 7 + number) % 29), () => buildTest());
      await push(through(target, writer), { tests }).catch(() => {
        failedPushes += 1;
        target = survivor;
        return push(through(target, writer), { tests });
      });
      acknowledged.push(...idsOf(tests));
    }
  }

  async function poll() {
    const answer = await pullAll(through(survivor, admin), cursor);
    received.push(...idsOf(answer.tests));
    cursor = answer.cursor;
  }

  let writing = true;
  await Promise.all([
    Promise.all(writers.map(write)).finally(() => (writing = false)),
    until(() => acknowledged.length > 1000).then(() => doomed.stop('SIGKILL')),
    until(() => poll().then(() => !writing)),
  ]);
  await poll();

  expect(failedPushes).toBe(4);
  expect(acknowledged.length).toBeGreaterThan(2900);
  expect(received.sort()).toEqual(acknowledged.sort());
});

test('eight phones that add one VIN at once make one asset', async () => {
  const admin = await server.createAdmin();
  const vin = '1HGCM82633A004352';

  await Promise.all(
    times(8, () => push(admin, { assets: [buildAsset({ vin })] })),
  );

  const { assets } = await pullAll(admin);
  expect(assets.filter(asset => !asset.mergedInto)).toHaveLength(1);
});

test('a page comes from one snapshot, and what it missed comes next', async () => {
  const admin = await server.createAdmin();
  const [early, asset] = [buildTest(), buildAsset()];
  const late = buildTest({ assetId: asset.id });
  await pushTests(admin, early);
  // Stops the pull after its first read.
  const lock = await holdLock(server, 'lock table ledger_entries');
  const pulling = pullPage(admin);
  await lock.untilWaiting(1);

  await push(admin, {
    assets: [asset],
    tests: [late, edited(early, { notes: 'Later' })],
  });
  await lock.release();

  const page = await pulling;
  expect(page).toMatchObject({ assets: [], tests: [early] });
  expect(await pullPage(admin, page.cursor)).toMatchObject({
    assets: [asset],
    tests: [late, edited(early, { notes: 'Later' })],
  });
});

test('when two organizations race for one id, one keeps it and the other is not told “applied”', async () => {
  const admins = [await server.createAdmin(), await server.createAdmin()];
  const contested = buildTest();
  const send = user =>
    user.post('/sync', {
      memberId: user.member.id,
      tests: [{ ...contested, notes: user.email }],
    });
  const lock = await holdTestWrites(server);
  const sending = admins.map(user => outcomeOf(send(user)));
  await lock.untilWaiting(2);
  await lock.release();

  const outcomes = await Promise.all(sending);
  const loser = admins[outcomes.indexOf('500 server_error')];
  const winner = admins.find(user => user !== loser);
  expect(await pushTests(loser, contested)).toEqual([
    'record_of_another_organization',
  ]);
  expect((await pullAll(winner)).tests).toMatchObject([
    { notes: winner.email },
  ]);
});
