import { LIMITS } from '../../rules/limits.js';
import { MAX_CODE_LENGTH, withChecksum } from '../../rules/testerCode.js';
import { outcomeOf, times } from '../../test/apiClient.js';
import { startRealServer } from '../../test/loadedServer.js';
import { buildCode, buildId, buildTest } from '../../test/records.js';
import { pushTests } from '../../test/syncCalls.js';

let server;
let admin;
beforeAll(async () => {
  server = await startRealServer();
  admin = await server.createAdmin();
});
afterAll(() => server.stop());

const post = (user, tests) =>
  user.post('/sync', { memberId: user.member.id, tests });

test('a full batch with every field at its longest fits, and comes back compressed', async () => {
  const longest = () =>
    buildTest({
      rawCode: withChecksum(
        buildCode()
          .replace(/ck=..$/, 'x=')
          .padEnd(MAX_CODE_LENGTH - '|ck=00'.length, '"'),
      ),
      notes: '🔋'.repeat(LIMITS.notes),
      assetId: buildId(),
      authorId: buildId(),
      position: LIMITS.batteryCount,
      newBattery: false,
      batteryCode: '4006381333931',
      lat: -33.868819999999999,
      lng: -151.20929999999999,
    });

  expect(await pushTests(admin, ...times(LIMITS.pushBatch, longest))).toEqual(
    times(LIMITS.pushBatch, () => 'applied'),
  );
  const { headers, body } = await admin.get('/sync');
  expect(headers.get('Content-Encoding')).toBe('gzip');
  expect(body.tests).toHaveLength(LIMITS.pushBatch);
});

test('a body over the limit is refused, and the answer names the limit', async () => {
  const notes = 'x'.repeat(LIMITS.pushBytes);

  expect(await post(admin, [buildTest({ notes })])).toMatchObject({
    status: 413,
    body: {
      error: {
        code: 'body_too_large',
        message: expect.stringContaining(String(LIMITS.pushBytes)),
      },
    },
  });
});

test.each([
  ['pushes', LIMITS.pushesPerMinute, user => post(user, [])],
  ['pulls', LIMITS.pullsPerMinute, user => user.get('/sync')],
])('%s past the rate wait out the minute', async (_name, limit, call) => {
  const busy = await server.createAdmin();
  const teammate = await server.addTechnician(busy);
  await server.query('delete from throttles');
  await call(busy);
  await server.query('update throttles set spent = $1', [limit - 1]);

  expect((await call(busy)).status).toBe(200);
  const refused = await call(busy);
  expect(await outcomeOf(refused)).toBe('429 too_many_requests');
  expect((await call(teammate)).status).toBe(200);
  server.clock.advance(refused.headers.get('Retry-After') * 1000);
  expect((await call(busy)).status).toBe(200);
});
