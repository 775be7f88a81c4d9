import { closeDatabase, connectDatabase } from '../../server/db/connect.js';
import { accountHelpers, bodyOf } from '../../test/apiClient.js';
import { startPgBouncer } from '../../test/pgBouncer.js';
import { startRealServer } from '../../test/realServer.js';
import { buildTest } from '../../test/records.js';
import { startServerProcess } from '../../test/serverProcess.js';
import { pushTests } from '../../test/syncCalls.js';

const running = [];
afterAll(async () => {
  for (const { stop } of running.reverse()) {
    await stop();
  }
});

async function started(starting) {
  running.push(await starting);
  return starting;
}

test('two servers migrate and serve through a default PgBouncer', async () => {
  const { environment, inbox, context } = await started(startRealServer());
  const bouncer = await started(startPgBouncer(environment.DATABASE_URL));
  const serve = () =>
    started(startServerProcess({ ...environment, DATABASE_URL: bouncer.url }));
  await serve();
  const { url } = await serve();
  const admin = await accountHelpers(
    url,
    email => inbox.lastTo(email).code,
  ).createAdmin();

  expect(await pushTests(admin, buildTest())).toEqual(['applied']);
  expect((await bodyOf(admin.get('/sync'))).tests).toHaveLength(1);

  const db = connectDatabase(bouncer.url, context.log);
  const { rows } = await db.$client.query(
    `select current_setting('jit') as jit, current_setting('idle_in_transaction_session_timeout') as idle`,
  );
  await closeDatabase(db);
  expect(rows).toEqual([{ jit: 'off', idle: '30s' }]);
});
