import { withChecksum } from '../../rules/testerCode.js';
import { describeBothServers } from '../../test/bothServers.js';
import { buildId, buildTest, deleted, edited } from '../../test/records.js';
import {
  idsOf,
  pullAll,
  pulledTest,
  push,
  pushTests,
} from '../../test/syncCalls.js';

const [VAN, TRUCK] = [buildId(), buildId()];

const scanAgain = ({ rawCode }, fields) => buildTest({ rawCode, ...fields });

describeBothServers(server => {
  let admin;
  let technician;
  beforeEach(async () => {
    admin = await server.createAdmin();
    technician = await server.addTechnician(admin);
  });

  const liveIds = async () =>
    idsOf((await pullAll(admin)).tests.filter(each => !each.deletedAt));

  test('two scans of one code make one test, and the later fills what was empty', async () => {
    const first = buildTest();
    const additions = { assetId: VAN, position: 2, notes: 'Loose clamp' };
    const second = scanAgain(first, { ...additions, lat: 1, lng: 2 });
    await pushTests(admin, first);
    const { cursor } = await pullAll(admin);

    expect((await push(technician, { tests: [second] })).tests).toEqual([
      { id: second.id, status: 'merged', mergedInto: first.id },
    ]);
    expect((await pullAll(admin, cursor)).tests).toEqual([
      { ...first, ...additions, authorId: admin.member.id },
      {
        id: second.id,
        deletedAt: expect.any(String),
        updatedAt: second.updatedAt,
        mergedInto: first.id,
      },
    ]);
  });

  test('the match is on the readings, however the code is spelled', async () => {
    const code = rest =>
      withChecksum(`BT|v1|sn=T1|t=2026-05-04T09:12Z|nv=12|ty=agm|${rest}`);
    const scans = [
      'rc=700|mc=612|ocv=12.6',
      'ocv=12.60|mc=612|rc=700|fw=2',
      'rc=700|mc=611|ocv=12.6',
    ].map(rest => buildTest({ rawCode: code(rest) }));

    expect(await pushTests(admin, ...scans)).toEqual([
      'applied',
      'merged',
      'applied',
    ]);
  });

  test.each([
    ['asset', { assetId: VAN }, { assetId: TRUCK }],
    ['position', { assetId: VAN, position: 1 }, { assetId: VAN, position: 2 }],
    ['implied position', { assetId: VAN }, { assetId: VAN, position: 2 }],
    ['notes', { notes: 'Left' }, { notes: 'Right' }],
    [
      'battery code',
      { batteryCode: '036000291452' },
      { batteryCode: '4006381333931' },
    ],
  ])('both are kept when they differ in %s', async (_what, mine, theirs) => {
    const first = buildTest(mine);
    const second = scanAgain(first, theirs);
    await pushTests(admin, first);
    await pushTests(technician, second);

    expect((await pullAll(admin)).tests).toMatchObject([first, second]);
    const third = await push(admin, { tests: [scanAgain(first, theirs)] });
    expect(third.tests[0].mergedInto).toBe(second.id);
  });

  test('only the organization’s own live tests are matched', async () => {
    const first = buildTest();
    const second = scanAgain(first);
    await pushTests(await server.createAdmin(), scanAgain(first));
    await pushTests(admin, first);

    // The new scan comes before the delete in the push.
    await pushTests(admin, second, deleted(first));

    expect(await liveIds()).toEqual([second.id]);
  });

  test.each([
    ['adds to it', { assetId: VAN }, ['Loose clamp']],
    ['disagrees', { notes: 'Cracked case' }, ['Cracked case', 'Loose clamp']],
  ])(
    'a merged scan outlasts an older edit that %s',
    async (_how, changes, notes) => {
      const first = buildTest();
      await pushTests(admin, first);
      await pushTests(technician, scanAgain(first, { notes: 'Loose clamp' }));
      await pushTests(admin, edited(first, changes));

      const live = (await pullAll(admin)).tests.filter(each => !each.deletedAt);
      expect(live.map(each => each.notes)).toEqual(notes);
      expect(live[0]).toMatchObject(changes);
    },
  );

  describe('a phone that has not heard of the merge', () => {
    let first;
    let second;
    beforeEach(async () => {
      first = buildTest({ assetId: VAN });
      second = scanAgain(first);
      await pushTests(admin, first);
      await pushTests(technician, second);
    });

    test('adds its notes to the one test', async () => {
      const edit = edited(second, { notes: 'Corroded' });

      expect(await pushTests(technician, edit)).toEqual(['merged']);
      expect((await pulledTest(admin, first)).notes).toBe('Corroded');
      expect((await pulledTest(admin, edit)).updatedAt).toBe(edit.updatedAt);
    });

    test('gets its test back when its edit would be lost', async () => {
      await pushTests(technician, edited(second, { assetId: TRUCK }));

      expect(await liveIds()).toEqual([first.id, second.id]);
      expect(await pulledTest(admin, second)).not.toHaveProperty('mergedInto');
    });

    test('deletes only its own scan, for good', async () => {
      await pushTests(technician, deleted(second));
      await pushTests(technician, edited(edited(second), { assetId: TRUCK }));

      expect(await liveIds()).toEqual([first.id]);
    });

    test('does not revive the test once it is deleted', async () => {
      await pushTests(admin, deleted(first));
      await pushTests(technician, edited(second, { notes: 'Corroded' }));

      expect(await liveIds()).toEqual([]);
    });
  });
});
