import { LIMITS } from '../../rules/limits.js';
import { describeBothServers } from '../../test/bothServers.js';
import { buildFleet, buildTest, edited } from '../../test/records.js';
import { idsOf, pullAll, pullPage, pushTests } from '../../test/syncCalls.js';
import { uploadRecords } from '../../test/uploadRecords.js';

describeBothServers(server => {
  test('pages are full, and hold every record once', async () => {
    const admin = await server.createAdmin();
    const fleet = buildFleet({ testCount: 1400, assetCount: 1100 });
    await uploadRecords(admin, fleet);

    const { pages, assets, tests } = await pullAll(admin);

    expect(
      pages.map(page => [page.assets.length, page.tests.length, page.progress]),
    ).toEqual([
      [LIMITS.pullPage, 0, 0.4],
      [100, 900, 0.8],
      [0, 500, 1],
    ]);
    expect(idsOf(assets)).toEqual(idsOf(fleet.assets));
    expect(idsOf(tests)).toEqual(idsOf(fleet.tests));

    const edit = edited(fleet.tests[0], { notes: 'Edited between two pages' });
    await pushTests(admin, edit);
    const rest = await pullAll(admin, pages[1].cursor);
    expect(rest.tests.at(-1)).toMatchObject(edit);
  });

  test('a test uploaded long after it was saved is still delivered', async () => {
    const admin = await server.createAdmin();
    await pushTests(admin, buildTest());
    const { cursor } = await pullAll(admin);
    const old = buildTest({ createdAt: '2019-01-01T00:00:00.000Z' });
    await pushTests(admin, old);

    expect(idsOf((await pullAll(admin, cursor)).tests)).toEqual([old.id]);
  });

  test('a cursor that this database never gave starts again from the beginning', async () => {
    const admin = await server.createAdmin();
    const saved = buildTest();
    await pushTests(admin, saved);
    const first = await pullPage(admin);
    const foreign = await pullPage(await server.createAdmin());

    expect(first).not.toHaveProperty('reset');
    for (const cursor of [foreign.cursor, `${first.cursor}0`, '2026-01-01']) {
      expect(await pullPage(admin, cursor)).toMatchObject({
        reset: true,
        tests: [saved],
        cursor: first.cursor,
      });
    }
  });
});
