import { WORK_LISTS } from '../../rules/standing/findings.js';
import { DAY_MS } from '../../rules/standing/history.js';
import { SAMPLE_CODES } from '../../rules/samples.js';
import {
  deleteAsset,
  saveAsset,
  saveAssets,
} from '../../src/Store/edits/assetEdits.js';
import { selectAssetById, selectAssets } from '../../src/Store/assets.js';
import {
  selectAssetCount,
  selectStanding,
  selectWorkCounts,
  selectWorkList,
} from '../../src/Store/fleet.js';
import { setStampLocation } from '../../src/Store/preferences.js';
import { updateOrganization } from '../../src/Store/account/session.js';
import { deleteTest, editTest } from '../../src/Store/edits/testEdits.js';
import {
  selectTestsOfAsset,
  selectTestsWithSameStamp,
} from '../../src/Store/tests.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { buildCode, buildFleet, buildId } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const PLACE = { lat: 47.5, lng: -3.25 };
let time, server, admin, phone;

beforeEach(async () => {
  ({ time, server, admin, phone } = await createHeadlessTeam());
});

const car = name => ({ name, kind: 'car' });

describe('a test', () => {
  test('is saved with its readings, verdicts and author', async () => {
    const id = buildId();
    const test = await phone.save({
      id,
      notes: ' Loose clamp ',
      batteryCode: '0036000291452',
    });

    expect(test).toMatchObject({
      id,
      measuredCca: 612,
      sohPct: 87,
      batteryVerdict: 'good',
      authorId: admin.member.id,
      notes: 'Loose clamp',
      batteryCode: '036000291452',
      syncState: 'local',
    });
  });

  test.each([
    [{ rawCode: 'BT|v1|ck=00' }, 'test_code_invalid'],
    [{ notes: 'x'.repeat(501) }, 'notes_too_long'],
    [{ newAsset: car(' ') }, 'asset_name_missing'],
  ])('that the server would refuse is not saved (%#)', async (fields, code) => {
    await expect(phone.save(fields)).rejects.toMatchObject({ code });
    expect(phone.status().waitingCount).toBe(0);
  });

  test('keeps its readings, and whatever an edit leaves out', async () => {
    const saved = await phone.save({
      notes: 'Keep',
      position: 2,
      newAsset: car('Van'),
    });
    const edited = await phone.dispatch(
      editTest(saved.id, {
        assetId: null,
        newBattery: true,
        rawCode: buildCode(),
      }),
    );

    expect(edited).toMatchObject({
      rawCode: saved.rawCode,
      notes: 'Keep',
      position: 2,
      newBattery: true,
    });
    expect(edited.assetId).toBeUndefined();
    expect(phone.select(selectTestsOfAsset, saved.assetId)).toEqual([]);
  });

  test('is found by its tester and time until it is deleted', async () => {
    const saved = await phone.save();
    await phone.save();
    expect(phone.select(selectTestsWithSameStamp, saved)).toMatchObject([
      { id: saved.id },
    ]);
    expect(
      phone.select(selectTestsWithSameStamp, { ...saved, testerSerial: 'T1' }),
    ).toEqual([]);

    await phone.dispatch(deleteTest(saved.id));
    expect(phone.select(selectTestsWithSameStamp, saved)).toEqual([]);
    await expect(
      phone.dispatch(editTest(saved.id, { notes: 'Late' })),
    ).rejects.toThrow('test_deleted');
  });
});

describe('a location', () => {
  beforeEach(() => {
    phone.locate = () => time.sleep(4000).then(() => PLACE);
  });

  test('is not looked for unless this very member turned stamping on', async () => {
    await phone.dispatch(setStampLocation(true));
    await phone.signIn((await server.addTechnician(admin)).email);
    const { id } = await phone.save();
    await time.advance(5000);
    expect(phone.test(id).lat).toBeUndefined();
  });

  test('is added after Save has returned, and keeps an edit made meanwhile', async () => {
    await phone.dispatch(setStampLocation(true));
    const { id, lat } = await phone.save();
    expect(lat).toBeUndefined();

    await phone.dispatch(editTest(id, { notes: 'Meanwhile' }));
    await time.advance(5000);
    expect(phone.test(id)).toMatchObject({
      ...PLACE,
      notes: 'Meanwhile',
      syncState: 'synced',
    });
  });

  test('is dropped when it comes only after the phone has slept, perhaps at home', async () => {
    phone.locate = () => time.sleep(120_000).then(() => PLACE);
    await phone.dispatch(setStampLocation(true));
    const { id } = await phone.save();
    await time.advance(121_000);

    expect(phone.test(id).lat).toBeUndefined();
  });

  test('does not bring back a test deleted meanwhile', async () => {
    await phone.dispatch(setStampLocation(true));
    await phone.dispatch(deleteTest((await phone.save()).id));
    await time.advance(5000);

    expect([phone.tests(), phone.crashes]).toEqual([[], []]);
  });
});

describe('assets', () => {
  test('are listed by name, whatever the case or accents, with numbers in order', async () => {
    const names = ['Ärger', 'boat', 'Truck 9', 'truck 10', 'Zodiac'];
    await phone.dispatch(saveAssets([...names].reverse().map(car)));

    expect(phone.select(selectAssets).map(({ name }) => name)).toEqual(names);
    expect(phone.select(selectAssetCount)).toBe(5);
  });

  test('are not saved at all when one of a list is invalid', async () => {
    await expect(
      phone.dispatch(saveAssets([car('Van'), car('')])),
    ).rejects.toThrow('asset_name_missing');
    expect(phone.select(selectAssets)).toEqual([]);
  });

  test('leave their tests behind when deleted', async () => {
    const { id, assetId } = await phone.save({ newAsset: car('Van') });
    await phone.dispatch(deleteAsset(assetId));
    await phone.sync();

    expect(phone.test(id).syncState).toBe('synced');
    expect(phone.select(selectAssetById, assetId)).toBeUndefined();
    expect(phone.select(selectAssetCount)).toBe(0);
  });

  test('move between the work lists as they are tested and as time passes', async () => {
    const { id: assetId } = await phone.dispatch(saveAsset(car('Van')));
    const listsIn = days =>
      WORK_LISTS.filter(
        list =>
          phone.select(selectWorkList, {
            list,
            now: time.now() + days * DAY_MS,
          }).length > 0,
      );
    const listsAfter = rawCode =>
      phone.save({ assetId, rawCode }).then(() => listsIn(0));

    expect(await listsAfter(SAMPLE_CODES[0].code)).toEqual(['due']);
    expect(await listsAfter(buildCode({ ocv: 12.2 }))).toEqual(['retest']);
    expect(await listsAfter(buildCode({ measuredCca: 300 }))).toEqual([
      'replace',
    ]);
    expect(await listsAfter(buildCode())).toEqual([]);
    expect([listsIn(89), listsIn(91)]).toEqual([[], ['due']]);

    await phone.dispatch(updateOrganization({ testIntervalDays: 30 }));
    expect(listsIn(31)).toEqual(['due']);
  });
});

describe('references', () => {
  let assets, now;

  beforeEach(async () => {
    const fleet = buildFleet({ testCount: 100 });
    assets = fleet.assets;
    now = time.now();
    await uploadRecords(admin, fleet);
    await phone.sync();
  });

  test('an idle sync changes neither the state nor any list', async () => {
    const read = () => [
      phone.store.getState(),
      phone.tests({ limit: 20 }),
      phone.select(selectAssets),
      phone.select(selectWorkCounts, { now }),
      phone.select(selectWorkList, { list: 'due', now }),
    ];
    const before = read();
    await time.advance(45_000);

    read().forEach((value, index) => expect(value).toBe(before[index]));
  });

  test('tests stay out of Immer, which would walk and freeze each one', async () => {
    await phone.save();

    expect(phone.tests().filter(Object.isFrozen)).toEqual([]);
  });

  test('a save leaves the lists that it is not in alone', async () => {
    const read = () => [
      phone.select(selectAssets),
      phone.select(selectTestsOfAsset, assets[0].id),
      phone.select(selectStanding, assets[0].id, now),
      phone.tests({ limit: 20, query: assets[0].name }),
    ];
    const before = read();
    await phone.save({ assetId: assets[1].id });
    await phone.sync();

    read().forEach((value, index) => expect(value).toBe(before[index]));
  });
});
