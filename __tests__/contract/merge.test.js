import { describeBothServers } from '../../test/bothServers.js';
import {
  buildAsset,
  buildGroup,
  buildTest,
  changeTo,
  deleted,
  restored,
} from '../../test/records.js';
import {
  idsOf,
  pullAll,
  push,
  pushAssets,
  pushTests,
} from '../../test/syncCalls.js';

const vin = '1HGCM82633A004352';

const mergeOf = (record, { id }) => ({ ...deleted(record), mergedInto: id });

describeBothServers(server => {
  let admin, technician;
  beforeEach(async () => {
    admin = await server.createAdmin();
    technician = await server.addTechnician(admin);
  });

  const live = async kind =>
    (await pullAll(admin))[kind].filter(each => !each.deletedAt);
  const pulled = async (kind, { id }) =>
    (await pullAll(admin))[kind].find(each => each.id === id);
  const assetIdOf = async saved => (await pulled('tests', saved)).assetId;
  const undo = async asset =>
    pushAssets(technician, restored(await pulled('assets', asset)));

  describe('two assets with one VIN', () => {
    let older, newer, tests;

    beforeEach(() => {
      older = buildAsset({
        vin,
        name: 'Truck 7',
        make: 'Kenworth',
        batteryCount: 2,
      });
      newer = buildAsset({
        vin,
        name: 'Seven',
        make: 'KW',
        plate: 'ZZX 4410',
        batteryCount: 4,
      });
      tests = [older, newer].map(({ id }) => buildTest({ assetId: id }));
    });

    async function pushBoth(order = [0, 1]) {
      for (const index of order) {
        await push([technician, admin][index], {
          assets: [[older, newer][index]],
          tests: [tests[index]],
        });
      }
    }

    test.each([[[0, 1]], [[1, 0]]])(
      'end as the older, filled in and with both histories, arriving as %j',
      async order => {
        await pushBoth(order);

        expect(await live('assets')).toEqual([
          { ...older, plate: 'ZZX 4410', batteryCount: 4 },
        ]);
        expect(await live('tests')).toMatchObject([
          { assetId: older.id },
          { assetId: older.id },
        ]);
        const { cursor } = await pullAll(admin);
        await pushBoth(order);
        expect((await pullAll(admin, cursor)).cursor).toBe(cursor);
      },
    );

    test('pass on a test and an edit that knew nothing of the merge', async () => {
      await pushBoth();
      const late = buildTest({ assetId: newer.id });
      const edit = changeTo(newer, 1, {
        notes: 'Gate 4',
        make: null,
        plate: null,
      });
      const answer = await push(admin, { assets: [edit], tests: [late] });

      expect(answer.assets).toEqual([
        { id: newer.id, status: 'merged', mergedInto: older.id },
      ]);
      expect(await assetIdOf(late)).toBe(older.id);
      const [kept] = await live('assets');
      expect([kept.notes, kept.make, kept.plate]).toEqual([
        'Gate 4',
        'Kenworth',
        undefined,
      ]);
    });

    test('keep a count raised offline, after a smaller one for the merged asset', async () => {
      await pushBoth();
      await pushAssets(admin, changeTo(newer, 2, { batteryCount: 3 }));
      await pushAssets(technician, changeTo(older, 1, { batteryCount: 8 }));

      expect(await live('assets')).toMatchObject([{ batteryCount: 8 }]);
    });

    test('part again when the merge is undone, and stay apart', async () => {
      await pushBoth();
      await undo(newer);
      await pushAssets(
        admin,
        changeTo(newer, 1, { vin, notes: 'Another truck' }),
      );

      expect(await pulled('assets', older)).toEqual(older);
      expect(await live('assets')).toHaveLength(2);
      expect(await assetIdOf(tests[1])).toBe(newer.id);
    });

    test('merge when an edit or a restore makes them so', async () => {
      const third = buildAsset();
      await pushAssets(admin, older, deleted(older), newer, third);
      await pushAssets(admin, changeTo(third, 1, { vin }));
      expect(idsOf(await live('assets'))).toEqual([newer.id]);

      await pushAssets(admin, restored(older));
      expect(idsOf(await live('assets'))).toEqual([older.id]);
    });

    test('end as one with a third, when two arrive in one push', async () => {
      await pushAssets(admin, buildAsset({ vin }));
      await pushAssets(admin, older, newer);

      expect(idsOf(await live('assets'))).toEqual([older.id]);
    });

    test('part without taking a value that someone also entered on the survivor', async () => {
      await pushBoth();
      await pushAssets(admin, changeTo(older, 1, { plate: newer.plate }));
      await undo(newer);

      expect((await pulled('assets', older)).plate).toBe(newer.plate);
    });

    test.each(['before', 'with'])(
      'part without hiding a battery whose test arrived %s the undoing',
      async when => {
        await pushBoth();
        const records = {
          assets: [restored(await pulled('assets', newer))],
          tests: [
            buildTest({ assetId: older.id, position: 3 }),
            buildTest({ assetId: newer.id, position: 4 }),
          ],
        };
        if (when === 'before') {
          await pushTests(admin, ...records.tests);
        }
        await push(admin, records);

        expect(await pulled('assets', older)).toMatchObject({
          batteryCount: 3,
        });
      },
    );

    test('stay two in two organizations', async () => {
      await pushAssets(await server.createAdmin(), older);
      expect(await pushAssets(admin, newer)).toEqual(['applied']);
    });
  });

  test('a technician’s merges carry teammates’ tests, and each can be undone', async () => {
    const [first, second, third] = [buildAsset(), buildAsset(), buildAsset()];
    const saved = buildTest({ assetId: third.id });
    await push(admin, { assets: [first, second, third], tests: [saved] });

    await pushAssets(technician, mergeOf(third, second));
    await pushAssets(technician, mergeOf(second, first));
    expect(await pulled('tests', saved)).toMatchObject({
      assetId: first.id,
      authorId: admin.member.id,
    });
    await undo(second);
    expect(await assetIdOf(saved)).toBe(second.id);
    await undo(third);
    expect(await pulled('tests', saved)).toEqual({
      ...saved,
      authorId: admin.member.id,
    });
  });

  test('a test that someone moved after a merge stays put when it is undone', async () => {
    const [kept, merged] = [buildAsset(), buildAsset()];
    const saved = buildTest({ assetId: merged.id });
    await push(admin, {
      assets: [mergeOf(merged, kept), merged, kept],
      tests: [saved],
    });
    await pushTests(
      admin,
      changeTo(saved, 1, { assetId: kept.id, position: 2 }),
    );
    await undo(merged);

    expect(await assetIdOf(saved)).toBe(kept.id);
  });

  test('nothing merges into itself, in a ring, or into a deleted or foreign asset', async () => {
    const [van, copy, gone, foreign] = [1, 2, 3, 4].map(() => buildAsset());
    await pushAssets(await server.createAdmin(), foreign);
    await pushAssets(admin, van, copy, gone, deleted(gone), mergeOf(copy, van));

    expect(
      await pushAssets(
        admin,
        ...[van, copy, gone, foreign].map(other => mergeOf(van, other)),
      ),
    ).toEqual(Array(4).fill('superseded'));
    expect(await live('assets')).toEqual([van]);
  });

  test('two groups with one name end as one, with both’s assets', async () => {
    const groups = [
      buildGroup({ name: 'Dépôt Nord' }),
      buildGroup({ name: ' DÉPÔT  nord', testIntervalDays: 0 }),
    ];
    for (const group of groups) {
      await push(admin, {
        groups: [group],
        assets: [buildAsset({ groupId: group.id })],
      });
    }

    const groupId = groups[0].id;
    expect(await live('groups')).toEqual([
      { ...groups[0], testIntervalDays: 0 },
    ]);
    expect(await live('assets')).toMatchObject([{ groupId }, { groupId }]);
  });
});
