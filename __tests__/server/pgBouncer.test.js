import { closeDatabase, connectDatabase } from '../../server/db/connect.js';
import { accountHelpers } from '../../test/apiClient.js';
import { startRealServer } from '../../test/realServer.js';
import { buildTest } from '../../test/records.js';
import { startDatabaseRelay } from '../../test/relay.js';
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

// A start-up message has 8 bytes of length and version, then names and values that each end in a zero.
const parameterNames = message =>
  [...String(message.subarray(8)).matchAll(/([^\0]+)\0[^\0]*\0/g)].map(
    ([, name]) => name,
  );

test('the server migrates and serves with no start-up parameter that a default PgBouncer refuses', async () => {
  const { environment, inbox, context } = await started(startRealServer());
  const relay = await started(startDatabaseRelay(environment.DATABASE_URL));
  const { url } = await started(
    startServerProcess({ ...environment, DATABASE_URL: relay.url }),
  );
  const admin = await accountHelpers(
    url,
    email => inbox.lastTo(email).code,
  ).createAdmin();

  expect(await pushTests(admin, buildTest())).toEqual(['applied']);
  expect(new Set(relay.greetings.flatMap(parameterNames))).toEqual(
    new Set(['user', 'database', 'client_encoding']),
  );

  const db = connectDatabase(relay.url, context.log);
  const { rows } = await db.$client.query(
    `select current_setting('jit') as jit, current_setting('idle_in_transaction_session_timeout') as idle`,
  );
  await closeDatabase(db);
  expect(rows).toEqual([{ jit: 'off', idle: '30s' }]);
});
