import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { bodyOf } from '../../test/apiClient.js';
import { describeBothServers } from '../../test/bothServers.js';
import { buildAsset, buildTest } from '../../test/records.js';
import { pullPage } from '../../test/syncCalls.js';

const VIN = '1HGCM82633A004352';
const EARLIER = '2026-01-01T00:00:00.000Z';
const LATER = '2026-02-01T00:00:00.000Z';

const push = (user, records) =>
  bodyOf(user.post('/sync', { memberId: user.member.id, ...records }));
const live = records => records.filter(({ deletedAt }) => !deletedAt);

async function savedNow(fields) {
  const now = new Date().toISOString();
  // So that what follows is later.
  await sleep(2);
  return buildTest({ createdAt: now, updatedAt: now, ...fields });
}

async function bring(mover, team) {
  const { code } = await bodyOf(team.post('/org/invites'));
  return {
    ...mover,
    ...(await bodyOf(mover.post('/org/join', { code, move: 'bring' }))),
  };
}

describeBothServers(server => {
  test('groups, assets and tests come along, with one asset for a VIN and one group for a name', async () => {
    const [team, mover] = [
      await server.createAdmin(),
      await server.createAdmin(),
    ];
    const depot = { id: randomUUID(), name: 'North depot', updatedAt: EARLIER };
    const van = buildAsset({ name: 'Van 12', vin: VIN, updatedAt: EARLIER });
    await push(team, { groups: [depot], assets: [van] });
    const { cursor } = await pullPage(team);
    const group = { id: randomUUID(), name: 'north depot', updatedAt: LATER };
    const twin = buildAsset({
      name: 'My van',
      vin: VIN,
      batteryCount: 2,
      groupId: group.id,
      updatedAt: LATER,
    });
    const boat = buildAsset({ name: 'Boat', vin: null, groupId: group.id });
    const tested = buildTest({
      assetId: twin.id,
      notes: 'Loose clamp',
      lat: 1,
      lng: 2,
    });
    const deleted = buildTest({ deletedAt: new Date().toISOString() });
    await push(mover, {
      groups: [group],
      assets: [twin, boat],
      tests: [tested, deleted],
    });

    const { member } = await bring(mover, team);

    const { groups, assets } = await pullPage(team);
    expect(live(groups)).toMatchObject([{ id: depot.id }]);
    expect(live(assets)).toHaveLength(2);
    expect(live(assets)).toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          id: van.id,
          name: 'Van 12',
          batteryCount: 2,
          groupId: depot.id,
        }),
        expect.objectContaining({ id: boat.id, groupId: depot.id }),
      ]),
    );
    expect((await pullPage(team, cursor)).tests).toMatchObject([
      {
        id: tested.id,
        assetId: van.id,
        authorId: member.id,
        notes: 'Loose clamp',
        lat: 1,
      },
    ]);
  });

  test('the team’s connections get only tests saved after the join, and the mover’s connections end', async () => {
    const [team, mover, customer] = [
      await server.createAdmin('Quay Motors'),
      await server.createAdmin(),
      await server.createAdmin(),
    ];
    await server.connect(team, customer);
    await server.connect(mover, customer);
    const asset = buildAsset();
    await push(mover, {
      assets: [asset],
      tests: [await savedNow({ assetId: asset.id })],
    });
    const waiting = await savedNow({ assetId: asset.id });

    const joined = await bring(mover, team);
    const fresh = await savedNow();
    await push(joined, { tests: [waiting, fresh] });

    expect((await pullPage(team)).tests).toHaveLength(3);
    expect(await pullPage(customer)).toMatchObject({
      connections: [{ organizationName: 'Quay Motors' }],
      assets: [],
      tests: [{ id: fresh.id }],
    });
  });

  test('a former teammate’s tests come without their coordinates', async () => {
    const [team, mover] = [
      await server.createAdmin(),
      await server.createAdmin(),
    ];
    const former = await server.addTechnician(mover);
    await push(former, { tests: [buildTest({ lat: 1, lng: 2 })] });
    await bodyOf(former.post('/org/leave'));
    await bring(mover, team);

    const [brought] = (await pullPage(team)).tests;
    expect([brought.authorId, brought.lat]).toEqual([
      former.member.id,
      undefined,
    ]);
  });
});
