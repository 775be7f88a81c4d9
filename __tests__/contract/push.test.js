import { LIMITS } from '../../rules/limits.js';
import { outcomeOf } from '../../test/apiClient.js';
import { describeBothServers } from '../../test/bothServers.js';
import {
  buildAsset,
  buildCode,
  buildId,
  buildTest,
  deleted,
  edited,
} from '../../test/records.js';
import {
  idsOf,
  pullAll,
  pulledTest,
  push,
  pushTests,
} from '../../test/syncCalls.js';

describeBothServers(server => {
  let admin;
  let technician;
  beforeEach(async () => {
    admin = await server.createAdmin();
    technician = await server.addTechnician(admin);
  });

  test('a bad record is refused with its reason, and the rest go through', async () => {
    const good = [buildTest(), buildTest()];
    const bad = [
      [buildTest({ rawCode: `${buildCode()}0` }), 'test_code_invalid'],
      [buildTest({ rawCode: 'BT|\u0000' }), 'test_code_invalid'],
      [buildTest({ notes: 'x'.repeat(LIMITS.notes + 1) }), 'notes_too_long'],
      [buildTest({ position: 2 ** 40 }), 'position_invalid'],
      [buildTest({ updatedAt: '2026-13-01T00:00Z' }), 'record_time_invalid'],
      [buildTest({ updatedAt: '0000-01-01T00:00Z' }), 'record_time_invalid'],
      [buildTest({ id: 'not\u0000an id' }), 'record_malformed'],
      [buildTest({ lat: 91, lng: 0 }), 'record_malformed'],
      [buildTest({ notes: { text: 'x' } }), 'record_malformed'],
      [{ id: buildId(), deletedAt: true }, 'record_malformed'],
      [null, 'record_malformed'],
      ['text', 'record_malformed'],
    ];

    expect(
      await pushTests(admin, good[0], ...bad.map(([each]) => each), good[1]),
    ).toEqual(['applied', ...bad.map(([, reason]) => reason), 'applied']);
    expect(idsOf((await pullAll(admin)).tests)).toEqual(idsOf(good));
  });

  test('a NUL or half an emoji costs a record only that character', async () => {
    await push(admin, {
      assets: [buildAsset({ name: 'Van\u0000 7\udd0b' })],
      tests: [buildTest({ notes: 'Weak\u0000 🔋\ud83d' })],
    });

    expect(await pullAll(admin)).toMatchObject({
      assets: [{ name: 'Van 7' }],
      tests: [{ notes: 'Weak 🔋' }],
    });
  });

  test('a time saved far ahead becomes the time received, and 30 February is refused', async () => {
    const ahead = buildTest({ createdAt: '2099-01-01T00:00:00.000Z' });
    const unreal = { ...buildTest(), createdAt: '2026-02-30T08:00:00.000Z' };
    const { serverTime, tests } = await push(admin, { tests: [ahead, unreal] });

    const { createdAt } = await pulledTest(admin, ahead);
    expect(Date.parse(createdAt)).toBeLessThanOrEqual(Date.parse(serverTime));
    expect(tests[1].reason).toBe('record_time_invalid');
  });

  test('a replay changes nothing', async () => {
    const saved = buildTest();
    const twin = { ...saved, id: buildId(), notes: 'Second scan' };
    const records = {
      assets: [buildAsset(), deleted(buildAsset())],
      tests: [saved, twin, deleted(buildTest())],
    };
    await push(admin, records);
    const { cursor } = await pullAll(admin);

    const replay = await push(admin, records);

    expect(replay.tests.map(({ status }) => status)).toEqual(
      Array(3).fill('superseded'),
    );
    expect(await pullAll(admin, cursor)).toMatchObject({
      assets: [],
      tests: [],
      cursor,
    });
  });

  test('the author, owner and readings that a client claims are ignored', async () => {
    const saved = buildTest();
    await pushTests(technician, {
      ...saved,
      authorId: admin.member.id,
      orgId: buildId(),
      sharedBy: buildId(),
      mergedInto: buildId(),
      version: 900,
      sohPct: 100,
      batteryVerdict: 'replace',
    });

    expect((await pullAll(admin)).tests).toEqual([
      { ...saved, authorId: technician.member.id },
    ]);
  });

  test('a push under another member’s id, or of the wrong shape, is refused whole', async () => {
    const send = body => outcomeOf(admin.post('/sync', body));
    const memberId = admin.member.id;
    const tests = Array.from({ length: LIMITS.pushBatch }, () => buildTest());

    expect(await send({ memberId: technician.member.id, tests })).toBe(
      '403 push_of_another_member',
    );
    expect(await send({ memberId, tests, assets: [buildAsset()] })).toBe(
      '413 push_too_large',
    );
    expect(await send({ memberId, tests: {} })).toBe('400 bad_request');
    expect(await send({ tests })).toBe('400 bad_request');
    expect(await send()).toBe('400 bad_request');
    expect((await pullAll(admin)).tests).toEqual([]);
  });

  test('an edit changes neither the readings, the time saved nor the author', async () => {
    const saved = buildTest();
    const { rawCode, createdAt } = buildTest();
    const edit = edited(saved, { notes: 'Checked' });
    await pushTests(technician, saved);
    await pushTests(admin, { ...edit, rawCode, createdAt });

    expect(await pulledTest(admin, saved)).toMatchObject({
      ...edit,
      authorId: technician.member.id,
    });
  });

  test('the last update wins, whatever the order of arrival or the time zone', async () => {
    const at = (record, notes, updatedAt) => ({ ...record, notes, updatedAt });
    for (const [kind, record] of [
      ['assets', buildAsset()],
      ['tests', buildTest()],
    ]) {
      const statuses = [];
      for (const version of [
        at(record, 'first', '2026-08-01T08:00Z'),
        at(record, 'last', '2026-08-01T05:00:00.001-04:00'),
        at(record, 'late', '2026-08-01T11:00+02:00'),
      ]) {
        statuses.push(
          (await push(admin, { [kind]: [version] }))[kind][0].status,
        );
      }
      expect(statuses).toEqual(['applied', 'applied', 'superseded']);
      expect((await pullAll(admin))[kind]).toMatchObject([
        { notes: 'last', updatedAt: '2026-08-01T09:00:00.001Z' },
      ]);
    }
  });

  test('one push may hold a record twice, and an edit may clear a field', async () => {
    const saved = buildTest({ notes: 'Wrong van', assetId: buildId() });
    const edit = edited(saved, { notes: '', assetId: null });

    expect(await pushTests(admin, saved, edit, saved)).toEqual([
      'applied',
      'applied',
      'superseded',
    ]);
    const pulled = await pulledTest(admin, saved);
    expect(pulled.updatedAt).toBe(edit.updatedAt);
    expect(pulled).not.toHaveProperty('notes');
    expect(pulled).not.toHaveProperty('assetId');
  });

  test('technicians change only their own tests, and admins any', async () => {
    const admins = buildTest({ notes: 'Checked' });
    const [own, other] = [buildTest(), buildTest()];
    await pushTests(admin, admins);
    await pushTests(technician, own, other);

    expect(
      await pushTests(
        technician,
        edited(admins),
        deleted(admins),
        deleted(own),
      ),
    ).toEqual(['test_of_another_member', 'test_of_another_member', 'applied']);
    expect(await pushTests(admin, deleted(other))).toEqual(['applied']);
    expect(await pulledTest(technician, admins)).toMatchObject(admins);
  });

  test('another organization can neither change nor see a record', async () => {
    const outsider = await server.createAdmin();
    const [asset, saved] = [buildAsset(), buildTest()];
    await push(admin, { assets: [asset], tests: [saved] });

    const { assets, tests } = await push(outsider, {
      assets: [edited(asset), deleted(asset)],
      tests: [edited(saved), deleted(saved)],
    });

    expect([...assets, ...tests].map(({ reason }) => reason)).toEqual(
      Array(4).fill('record_of_another_organization'),
    );
    expect(await pullAll(outsider)).toMatchObject({ assets: [], tests: [] });
    expect(await pullAll(admin)).toMatchObject({
      assets: [asset],
      tests: [saved],
    });
  });

  test('a test is kept whether its asset is unknown, deleted or misspelled', async () => {
    const gone = buildAsset();
    const onGone = buildTest({ assetId: gone.id });
    await push(admin, { assets: [gone], tests: [onGone] });
    await push(technician, { assets: [deleted(gone)] });
    const later = [gone.id, buildId(), 'van-7'].map(assetId =>
      buildTest({ assetId }),
    );

    expect(await pushTests(admin, ...later)).toEqual(Array(3).fill('applied'));
    const { tests } = await pullAll(admin);
    expect(tests.filter(each => each.rawCode)).toHaveLength(4);
  });

  test('coordinates erased with an account reach phones, and stay erased', async () => {
    const stamped = buildTest({ lat: 47.6, lng: -122.3 });
    await pushTests(technician, stamped, buildTest());
    const { cursor } = await pullAll(admin);

    await technician.delete('/me');

    const { lat, lng, ...bare } = stamped;
    expect((await pullAll(admin, cursor)).tests).toEqual([
      { ...bare, authorId: technician.member.id },
    ]);
    await pushTests(admin, edited(bare, { notes: 'Edited offline', lat, lng }));
    const pulled = await pulledTest(admin, stamped);
    expect(pulled.notes).toBe('Edited offline');
    expect(pulled).not.toHaveProperty('lat');
  });

  test('coordinates may follow the test, and survive an edit without them', async () => {
    const saved = buildTest();
    const stamped = edited(saved, { lat: 47.6, lng: -122.3 });
    await pushTests(technician, saved);
    await pushTests(technician, stamped);
    await pushTests(technician, edited(edited(saved), { notes: 'Later' }));

    expect(await pulledTest(admin, saved)).toMatchObject({
      lat: 47.6,
      lng: -122.3,
      notes: 'Later',
    });
  });
});
