import { readFileSync } from 'node:fs';
import { bodyOf } from '../../test/apiClient.js';
import { dropDatabase } from '../../test/database.js';
import { createFirstReleaseDatabase } from '../../test/firstReleaseDatabase.js';
import { startRealServer } from '../../test/loadedServer.js';
import { buildId } from '../../test/records.js';
import { pullAll } from '../../test/syncCalls.js';

const { tables } = JSON.parse(
  readFileSync(new URL('../sync/formats/release1.json', import.meta.url)),
);
const ACCEPTED_AT = '2026-01-01T00:00:00.000Z';
const LATER = '2026-02-01T00:00:00.000Z';

test('a connection of release 1.0 shares all that it did, withdraws what was deleted, and can be narrowed', async () => {
  const admin = tables.members.find(({ role }) => role === 'admin');
  const user = { ...tables.users[0], id: buildId(), email: 'quay@example.com' };
  const shop = {
    ...tables.organizations[0],
    id: buildId(),
    connection_code: 'ABCDEFGH23',
    version: 20,
  };
  let version = 3;
  const rowIn = table => fields => ({
    ...tables[table].find(row => !row.deleted_at),
    id: buildId(),
    org_id: shop.id,
    version: (version += 1),
    first_version: version,
    created_at: LATER,
    ...fields,
  });
  const [asset, testRow] = ['assets', 'tests'].map(rowIn);
  const [unshared, kept, emptied] = [asset(), asset(), asset()];
  const early = testRow({ asset_id: unshared.id });
  const shared = testRow({ asset_id: kept.id });
  const gone = testRow({ asset_id: emptied.id, deleted_at: LATER });
  const connection = {
    id: buildId(),
    from_org_id: shop.id,
    to_org_id: admin.org_id,
    status: 'accepted',
    from_version: early.version,
    to_version: 0,
    accepted_at: ACCEPTED_AT,
    updated_at: ACCEPTED_AT,
  };
  const url = await createFirstReleaseDatabase({
    users: [...tables.users, user],
    organizations: [...tables.organizations, shop],
    members: [
      admin,
      { ...admin, id: buildId(), org_id: shop.id, user_id: user.id },
    ],
    connections: [connection],
    assets: [unshared, kept, emptied],
    tests: [early, shared, gone],
  });
  const server = await startRealServer({ DATABASE_URL: url });
  const statesIn = ({ assets, tests }) =>
    Object.fromEntries(
      [...assets, ...tests].map(({ id, deletedAt }) => [
        id,
        deletedAt ? 'withdrawn' : 'shared',
      ]),
    );

  try {
    const viewer = await server.signIn(
      tables.users.find(({ id }) => id === admin.user_id).email,
    );
    const first = await pullAll(viewer);
    expect(first.connections).toMatchObject([
      { share: 'all', theirScope: 'all' },
    ]);
    expect(statesIn(first)).toEqual({
      [kept.id]: 'shared',
      [shared.id]: 'shared',
      [emptied.id]: 'withdrawn',
      [gone.id]: 'withdrawn',
    });
    expect(first.tests[0].assetId).toBe(kept.id);

    const owner = await server.signIn(user.email);
    await bodyOf(
      owner.patch(`/connections/${connection.id}`, { share: 'none' }),
    );
    expect(statesIn(await pullAll(viewer, first.cursor))).toEqual({
      [kept.id]: 'withdrawn',
      [shared.id]: 'withdrawn',
    });
  } finally {
    await server.stop();
    await dropDatabase(url);
  }
});
