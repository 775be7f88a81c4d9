import { FIELDS, KINDS } from '../../rules/records/kinds.js';
import { outcomeOf } from '../../test/apiClient.js';
import { describeBothServers } from '../../test/bothServers.js';
import {
  buildAsset,
  buildGroup,
  buildId,
  buildTest,
  changeTo,
  edited,
} from '../../test/records.js';
import {
  pullAll,
  pulledTest,
  push,
  pushAssets,
  pushTests,
} from '../../test/syncCalls.js';

const FAR_AHEAD = '2999-01-01T00:00:00.000Z';

function fullRecords() {
  const group = buildGroup({ email: 'north@example.com', testIntervalDays: 0 });
  const asset = buildAsset({
    name: "Café'); drop table assets; --",
    kind: 'heavy_duty',
    vin: '1HGCM82633A004352',
    make: '東風',
    model: '"T\\680"',
    year: 2021,
    batteryCode: '036000291452',
    batteryCount: 4,
    batteryLabels: ['NULL', '', '{"House", port}'],
    plate: 'ZZX 4410',
    serial: 'HX-204',
    groupId: group.id,
    customerName: 'Valley Haulage',
    customerPhone: '+1 555 0100',
    customerEmail: 'desk@example.com',
    notes: 'Gate code {1,2}\nبطارية 🔋',
    testIntervalDays: 30,
    declinedTestIds: [buildId()],
    archivedAt: '2026-01-05T10:00:00.123Z',
    linkedAssetIds: [buildId()],
  });
  const test = buildTest({
    datedBy: 'tester',
    assetId: asset.id,
    position: 3,
    newBattery: true,
    batteryCode: '4006381333931',
    batterySerial: 'B-0042',
    fittedOn: '2024-02-29',
    warrantyMonths: 36,
    jobNumber: '20417',
    notes: '<b>NULL</b> \\u0000',
    lat: 0,
    lng: -122.4194155,
  });
  return { groups: [group], assets: [asset], tests: [test] };
}

test.each(KINDS)('the full record of %s has every declared field', kind => {
  const [record] = fullRecords()[kind];
  expect(FIELDS[kind].filter(({ name }) => !(name in record))).toEqual([]);
});

describeBothServers(server => {
  let admin, technician;
  beforeEach(async () => {
    admin = await server.createAdmin();
    technician = await server.addTechnician(admin);
  });

  const pulledAsset = async () => (await pullAll(admin)).assets[0];

  test('a pulled record can be edited and sent back whole, stamps and all', async () => {
    await pushAssets(admin, buildAsset());
    for (const notes of ['Yard A', 'Yard B']) {
      await pushAssets(technician, edited(await pulledAsset(), { notes }));
      expect(await pulledAsset()).toMatchObject({ notes });
    }
  });

  test('every field reaches the rest of the team', async () => {
    const records = fullRecords();
    await push(admin, records);

    const { groups, assets, tests } = await pullAll(technician);
    expect({ groups, assets, tests }).toEqual({
      ...records,
      tests: [{ ...records.tests[0], authorId: admin.member.id }],
    });
  });

  test('absent keeps and null clears, and each field keeps its last entry in any order of arrival', async () => {
    const van = buildAsset({ make: 'Ford', notes: 'Gate 4' });
    expect(
      await pushAssets(
        admin,
        van,
        changeTo(van, 9, { notes: null }),
        changeTo(van, 3, { name: 'Van 9', notes: 'Gate 5' }),
        changeTo(van, 2, { name: 'Van 8' }),
      ),
    ).toEqual(['applied', 'applied', 'applied', 'superseded']);

    const pulled = await pulledAsset();
    expect(pulled).toMatchObject({ name: 'Van 9', make: 'Ford' });
    expect(pulled).not.toHaveProperty('notes');
  });

  test('a test’s asset and position go together, and leave its notes alone', async () => {
    const saved = buildTest({ notes: 'Loose clamp' });
    const [boat, truck] = [buildId(), buildId()];
    await pushTests(technician, saved);
    await pushTests(admin, changeTo(saved, 9, { assetId: boat }));
    await pushTests(
      technician,
      changeTo(saved, 5, { assetId: truck, position: 4 }),
    );

    const pulled = await pulledTest(admin, saved);
    expect(pulled).toMatchObject({ assetId: boat, notes: 'Loose clamp' });
    expect(pulled).not.toHaveProperty('position');
  });

  test('an edit to an unknown record is refused for what it lacks', async () => {
    expect(
      await pushAssets(admin, changeTo(buildAsset(), 1, { notes: 'x' })),
    ).toEqual(['asset_name_missing']);
  });

  test('only an admin links an asset to a connection’s', async () => {
    const van = buildAsset();
    const link = changeTo(van, 1, { linkedAssetIds: [buildId()] });

    expect(await pushAssets(technician, van, link)).toEqual([
      'applied',
      'admin_only',
    ]);
    expect(await pushAssets(admin, link)).toEqual(['applied']);
    expect(
      await pushAssets(technician, {
        ...link,
        ...changeTo(van, 2, { notes: 'x' }),
      }),
    ).toEqual(['applied']);
  });

  test('technicians’ copies of a lost asset are taken, with or without its links', async () => {
    const van = { ...buildAsset(), offeredAgain: true };
    const linked = { ...van, linkedAssetIds: [buildId()] };
    await pushAssets(technician, linked);
    await pushAssets(admin, linked);

    expect(await pushAssets(technician, edited(van, { notes: 'x' }))).toEqual([
      'applied',
    ]);
    expect(await pulledAsset()).toMatchObject({
      notes: 'x',
      linkedAssetIds: linked.linkedAssetIds,
    });
  });

  test('a stamp in 2999 counts as now, once, and leaves the record deletable', async () => {
    const van = buildAsset({ updatedAt: FAR_AHEAD });
    await pushAssets(admin, van);
    const pulled = await pulledAsset();
    expect(Date.parse(pulled.updatedAt)).toBeLessThanOrEqual(Date.now());

    await pushAssets(technician, changeTo(pulled, 1, { name: 'Renamed' }));
    expect(await pushAssets(admin, van)).toEqual(['superseded']);
    expect((await pulledAsset()).name).toBe('Renamed');

    await pushAssets(admin, {
      id: van.id,
      updatedAt: FAR_AHEAD,
      deletedAt: FAR_AHEAD,
    });
    expect((await pulledAsset()).deletedAt < FAR_AHEAD).toBe(true);
  });

  test('a push that says its clock is wrong stores nothing', async () => {
    const body = {
      memberId: admin.member.id,
      sentAt: '2022-01-01T00:00Z',
      tests: [buildTest()],
    };

    expect(await outcomeOf(admin.post('/sync', body))).toBe('409 clock_wrong');
    expect((await pullAll(admin)).tests).toEqual([]);
  });

  test('with no restore, even an admin can’t name a test’s author', async () => {
    const saved = buildTest();
    await pushTests(admin, {
      ...saved,
      lat: 1,
      lng: 2,
      authorId: technician.member.id,
      offeredAgain: true,
    });

    expect(await pulledTest(admin, saved)).toEqual({
      ...saved,
      authorId: admin.member.id,
    });
  });
});
