import { withChecksum } from '../../rules/testerCode.js';
import { describeBothServers } from '../../test/bothServers.js';
import {
  buildAsset,
  buildGroup,
  buildId,
  buildTest,
  changeTo,
  deleted,
  restored,
} from '../../test/records.js';
import {
  idsOf,
  pullAll,
  pulledTest,
  push,
  pushTests,
} from '../../test/syncCalls.js';

describeBothServers(server => {
  let admin, technician;
  beforeEach(async () => {
    admin = await server.createAdmin();
    technician = await server.addTechnician(admin);
  });

  const liveIds = async () =>
    idsOf((await pullAll(admin)).tests.filter(each => each.rawCode)).sort();

  test('a delete wins over later edits, and a restore brings them back with the record', async () => {
    const saved = buildTest();
    const late = changeTo(saved, 9, { notes: 'Late', deletedAt: null });
    expect(
      await pushTests(
        admin,
        saved,
        changeTo(saved, 8, { jobNumber: '7' }),
        deleted(saved),
        late,
      ),
    ).toEqual(['applied', 'applied', 'applied', 'superseded']);
    expect(await liveIds()).toEqual([]);

    expect(await pushTests(admin, restored(saved), deleted(saved))).toEqual([
      'applied',
      'superseded',
    ]);
    expect(await pulledTest(admin, saved)).toMatchObject({
      rawCode: saved.rawCode,
      notes: 'Late',
      jobNumber: '7',
    });
  });

  test('a replayed restore does not undo a later delete', async () => {
    const saved = buildTest();
    await pushTests(
      admin,
      saved,
      deleted(saved),
      restored(saved),
      deleted(restored(saved)),
    );

    expect(await pushTests(admin, restored(saved))).toEqual(['superseded']);
    expect(await liveIds()).toEqual([]);
  });

  test('a test that arrives after its own delete stays deleted, and can be restored', async () => {
    const saved = buildTest();
    expect(await pushTests(technician, deleted(saved))).toEqual(['applied']);
    expect(await pushTests(technician, restored(saved), saved)).toEqual([
      'restore_expired',
      'superseded',
    ]);
    expect(await liveIds()).toEqual([]);

    await pushTests(technician, restored(saved));
    expect(await liveIds()).toEqual([saved.id]);
  });

  test('a technician restores only their own tests', async () => {
    const saved = buildTest();
    await pushTests(admin, saved, deleted(saved));

    expect(await pushTests(technician, restored(saved))).toEqual([
      'test_of_another_member',
    ]);
  });

  test('deleting a group keeps its assets', async () => {
    const depot = buildGroup();
    const van = buildAsset({ groupId: depot.id });
    await push(admin, { groups: [depot], assets: [van] });
    await push(technician, { groups: [deleted(depot)] });

    expect(await pullAll(admin)).toMatchObject({
      groups: [deleted(depot)],
      assets: [van],
    });
  });

  describe('scans of one code', () => {
    const code = rest =>
      withChecksum(`BT|v1|sn=T1|t=2026-01-04T09:12Z|nv=12|ty=agm|${rest}`);
    let first, second, onOtherBattery;

    beforeEach(async () => {
      const place = { assetId: buildId(), position: 1 };
      const rawCode = code('rc=700|mc=612|ocv=12.6');
      onOtherBattery = buildTest({ rawCode, ...place, position: 2 });
      second = buildTest({
        rawCode: code('ocv=12.60|mc=612|rc=700|fw=2'),
        ...place,
        notes: 'Mine',
        lat: 1,
        lng: 2,
      });
      first = buildTest({ rawCode, ...place });
      await pushTests(admin, first);
      await pushTests(technician, second, onOtherBattery);
    });

    test('each keep their notes, coordinates and the right to edit', async () => {
      await pushTests(admin, changeTo(first, 1, { notes: 'Theirs' }));
      expect(await pulledTest(admin, second)).toMatchObject(second);
      expect(
        await pushTests(technician, changeTo(second, 1, { notes: 'Edited' })),
      ).toEqual(['applied']);
    });

    test('lose only a technician’s own to their delete', async () => {
      await pushTests(technician, deleted({ ...first, id: second.id }));
      expect(await liveIds()).toEqual(idsOf([first, onOtherBattery]).sort());
    });

    test('all go with an admin’s delete, and come back with its restore', async () => {
      await pushTests(admin, deleted(first));
      expect(await liveIds()).toEqual([onOtherBattery.id]);

      await pushTests(admin, restored(first));
      expect(await liveIds()).toHaveLength(3);
    });
  });
});
