import { bodyOf, outcomeOf, outcomesOf, times } from '../../test/apiClient.js';
import { startRealServer } from '../../test/loadedServer.js';

const RACES = 8;

let server;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

const twoOrganizations = () =>
  Promise.all([
    server.createAdmin('Dockside Garage'),
    server.createAdmin('Valley Haulage'),
  ]);
const request = (sender, code) => sender.post('/connections', { code });
const act = (admin, { id }, action) =>
  admin.post(`/connections/${id}/${action}`);
const pulledBy = async user => (await bodyOf(user.get('/sync'))).connections;

test('both sides see a request, its acceptance and its end', async () => {
  const [garage, haulier] = await twoOrganizations();
  const typed = [...haulier.organization.connectionCode.toLowerCase()].join(
    ' ',
  );
  const { connection } = await bodyOf(request(garage, typed));
  expect(connection).toMatchObject({
    status: 'pending',
    direction: 'outgoing',
    organizationName: 'Valley Haulage',
  });
  expect(await pulledBy(haulier)).toEqual([
    {
      ...connection,
      direction: 'incoming',
      organizationName: 'Dockside Garage',
      share: null,
      theirScope: 'all',
    },
  ]);

  await bodyOf(act(haulier, connection, 'accept'));
  expect(await pulledBy(garage)).toMatchObject([
    { status: 'accepted', acceptedAt: expect.any(String) },
  ]);

  await bodyOf(act(haulier, connection, 'revoke'));
  expect([await pulledBy(garage), await pulledBy(haulier)]).toEqual([[], []]);
});

test('the sender cannot answer their own request, but can withdraw it', async () => {
  const [garage, haulier] = await twoOrganizations();
  const connection = await server.requestConnection(garage, haulier);
  expect(await outcomeOf(act(garage, connection, 'accept'))).toBe(
    '403 not_your_request',
  );
  expect(await outcomeOf(act(garage, connection, 'decline'))).toBe(
    '403 not_your_request',
  );
  await bodyOf(act(garage, connection, 'revoke'));
  expect(await outcomeOf(act(haulier, connection, 'accept'))).toBe(
    '409 connection_changed',
  );
});

test.each(['decline', 'revoke'])(
  'after a %s, only a new request connects them',
  async action => {
    const [garage, haulier] = await twoOrganizations();
    const ended = await server.requestConnection(garage, haulier);
    await bodyOf(act(haulier, ended, action));
    expect(await outcomeOf(act(haulier, ended, 'accept'))).toBe(
      '409 connection_changed',
    );
    const renewed = await server.connect(garage, haulier);
    expect(renewed.id).not.toBe(ended.id);
    expect(await pulledBy(haulier)).toEqual([renewed]);
  },
);

test('accepting twice leaves the time of acceptance alone', async () => {
  const [garage, haulier] = await twoOrganizations();
  const connection = await server.connect(garage, haulier);
  server.clock.advance(60_000);
  expect(await bodyOf(act(haulier, connection, 'accept'))).toEqual({
    connection,
  });
});

test('a request to oneself, or to a pair that is open, names its cause', async () => {
  const [garage, haulier] = await twoOrganizations();
  const ask = (sender, receiver) =>
    outcomeOf(request(sender, receiver.organization.connectionCode));
  expect(await ask(garage, garage)).toBe('400 own_connection_code');
  const connection = await server.requestConnection(garage, haulier);
  expect(await ask(garage, haulier)).toBe('409 request_already_sent');
  expect(await ask(haulier, garage)).toBe('409 request_already_received');
  await bodyOf(act(haulier, connection, 'accept'));
  expect(await ask(haulier, garage)).toBe('409 already_connected');
});

test('requests that cross make one connection, and a revoke that races an accept ends it', async () => {
  const [garage, haulier] = await twoOrganizations();
  for (let race = 0; race < RACES; race++) {
    expect(
      await outcomesOf([
        request(garage, haulier.organization.connectionCode),
        request(haulier, garage.organization.connectionCode),
      ]),
    ).toEqual(['409 request_already_received', 'ok']);

    const [connection] = await pulledBy(garage);
    const [sender, receiver] =
      connection.direction === 'outgoing'
        ? [garage, haulier]
        : [haulier, garage];
    expect(
      await outcomesOf([
        act(receiver, connection, 'accept'),
        act(sender, connection, 'revoke'),
      ]),
    ).toEqual([expect.stringMatching(/^(ok|409 connection_changed)$/), 'ok']);
    expect(await pulledBy(garage)).toEqual([]);
  }
});

test('a connection code can be guessed at ten times in 15 minutes', async () => {
  const [garage, haulier] = await twoOrganizations();
  expect(
    await outcomesOf(times(10, () => request(garage, 'AAAAAAAAAA'))),
  ).toEqual(times(10, () => '404 connection_code_not_found'));
  expect(
    await outcomeOf(request(garage, haulier.organization.connectionCode)),
  ).toBe('429 too_many_guesses');
});

test('an organization sends 60 requests in an hour', async () => {
  const [garage, haulier] = await twoOrganizations();
  const outcomes = [];
  for (let sent = 0; sent <= 60; sent++) {
    outcomes.push(
      await outcomeOf(request(garage, haulier.organization.connectionCode)),
    );
  }
  expect(outcomes.indexOf('429 too_many_requests')).toBe(60);
});

test('an organization with 200 open connections can neither ask nor be asked', async () => {
  const [garage, haulier] = await twoOrganizations();
  await server.query(
    `with customers as (
       insert into organizations (name, connection_code, created_at)
       select 'Customer', 'code ' || n, now() from generate_series(1, 200) n returning id)
     insert into connections (from_org_id, to_org_id, updated_at) select id, $1, now() from customers`,
    [garage.organization.id],
  );
  expect(
    await outcomesOf([
      request(garage, haulier.organization.connectionCode),
      request(haulier, garage.organization.connectionCode),
    ]),
  ).toEqual(times(2, () => '409 too_many_connections'));
});
