import { DAY_MS } from '../../rules/standing/history.js';
import { keepHouse } from '../../server/services/housekeeping.js';
import { times } from '../../test/apiClient.js';
import { startRealServer } from '../../test/realServer.js';
import {
  buildAsset,
  buildFleet,
  buildTest,
  deleted,
  edited,
  restored,
} from '../../test/records.js';
import { startServerProcess } from '../../test/serverProcess.js';
import { pullAll, push, pushTests } from '../../test/syncCalls.js';
import { uploadRecords } from '../../test/uploadRecords.js';

let server;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

async function filledColumns(table, { id }) {
  const [row] = await server.query(`select * from ${table} where id = $1`, [
    id,
  ]);
  return Object.keys(row)
    .filter(column => row[column] !== null)
    .sort();
}

test('content is erased 30 days after the delete was received, and a phone that was away follows', async () => {
  const { email, ...admin } = await server.createAdmin();
  const asset = buildAsset({ notes: 'Gate 4', customerEmail: 'a@example.com' });
  const gone = buildTest({ assetId: asset.id, notes: 'Weak', lat: 1, lng: 2 });
  const kept = buildTest();
  await push(admin, { assets: [asset], tests: [gone, kept] });
  // The phone's own stamps on these deletes are months old.
  await push(admin, { assets: [deleted(asset)], tests: [deleted(gone)] });
  const { cursor } = await pullAll(admin);

  server.clock.advance(30 * DAY_MS - 60_000);
  await keepHouse(server.context);
  expect(await filledColumns('assets', asset)).toContain('customer_email');
  expect(await filledColumns('tests', gone)).toContain('raw_code');

  server.clock.advance(60_000);
  await keepHouse(server.context);
  const bare = [
    'deleted_at',
    'id',
    'org_id',
    'stamps',
    'updated_at',
    'version',
  ];
  expect(await filledColumns('assets', asset)).toEqual(bare);
  expect(await filledColumns('tests', gone)).toEqual(
    [...bare, 'first_version'].sort(),
  );
  expect(await filledColumns('tests', kept)).toContain('raw_code');

  const returning = { ...admin, ...(await server.signIn(email)) };
  expect(
    await pushTests(returning, edited(edited(gone)), restored(gone)),
  ).toEqual(['superseded', 'restore_expired']);
  const { assets, tests } = await pullAll(returning, cursor);
  expect([...assets, ...tests]).toEqual([deleted(asset), deleted(gone)]);
});

test('servers that start together purge by themselves, and leave nothing', async () => {
  const admin = await server.createAdmin();
  const { tests } = buildFleet({ testCount: 2500 });
  await uploadRecords(admin, { tests });
  await uploadRecords(admin, { tests: tests.map(deleted) });
  const withContent = () =>
    server.query(
      'select from tests where org_id = $1 and raw_code is not null',
      [admin.organization.id],
    );
  await server.query(
    "update tests set purge_at = '2020-01-01' where purge_at is not null",
  );
  expect(await withContent()).toHaveLength(2500);

  const processes = await Promise.all(
    times(2, () => startServerProcess(server.environment)),
  );
  await Promise.all(processes.map(({ stop }) => stop()));

  expect(await withContent()).toHaveLength(0);
  expect(processes.flatMap(({ output }) => output).join()).not.toMatch(
    'failed',
  );
});
