import { saveAsset } from '../../src/Store/edits/assetEdits.js';
import { deleteTest, editTest } from '../../src/Store/edits/testEdits.js';
import {
  selectTestsOfAsset,
  selectTestsWithSameStamp,
} from '../../src/Store/tests.js';
import { mapTestBatches, selectTestCount } from '../../src/Store/wholeFleet.js';
import { withChecksum } from '../../rules/testerCode.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { buildCode } from '../../test/records.js';

const rawCode = buildCode();
let phone, other, time, assetId;

async function syncBoth() {
  await phone.sync();
  await other.sync();
  await phone.sync();
}

beforeEach(async () => {
  const team = await createHeadlessTeam();
  ({ phone, time } = team);
  other = await team.phoneOf(await team.server.addTechnician(team.admin));
  ({ id: assetId } = await phone.dispatch(
    saveAsset({ name: 'Truck 7', kind: 'heavy_duty', batteryCount: 2 }),
  ));
  await syncBoth();
});

async function scanOnBoth(first, second) {
  const scans = [await phone.save({ rawCode, ...first })];
  await other.setOnline(false);
  await time.advance(1000);
  scans.push(await other.save({ rawCode, ...second }));
  await other.setOnline(true);
  await syncBoth();
  return scans;
}

test('two scans of one code show and count as one test, with what each person entered', async () => {
  const [first, second] = await scanOnBoth(
    { assetId, notes: 'Clamp loose' },
    { assetId, notes: 'Case swollen', jobNumber: 'J-41' },
  );

  for (const each of [phone, other]) {
    const expected = [
      {
        id: first.id,
        notes: 'Clamp loose\nCase swollen',
        jobNumber: 'J-41',
        scans: [{ id: first.id }, { id: second.id, notes: 'Case swollen' }],
      },
    ];
    expect(each.tests()).toMatchObject(expected);
    expect(each.tests({ query: 'swollen' })).toMatchObject(expected);
    expect([each.test(second.id)]).toMatchObject(expected);
    expect(each.select(selectTestsOfAsset, assetId)).toMatchObject(expected);
    expect(each.select(selectTestsWithSameStamp, first)).toMatchObject(
      expected,
    );
    expect(await each.select(mapTestBatches, tests => tests)).toMatchObject([
      expected,
    ]);
    expect(each.select(selectTestCount)).toBe(1);
  }
});

test('a scan with no asset joins the one that has an asset, however its code is spelled', async () => {
  const respelled = withChecksum(
    rawCode.slice(0, -6).replace('mc=612', 'mc=612.0').replace('agm', 'AGM'),
  );
  const [loose] = await scanOnBoth(
    { rawCode: respelled, notes: 'Bay 2' },
    { assetId },
  );

  expect(phone.tests()).toMatchObject([{ assetId, notes: 'Bay 2' }]);
  expect(phone.select(selectTestsOfAsset, assetId)).toEqual([
    phone.test(loose.id),
  ]);
  expect(phone.select(selectTestCount)).toBe(1);
});

test('one code on two batteries is two tests', async () => {
  await scanOnBoth({ assetId, position: 1 }, { assetId, position: 2 });

  expect(phone.tests()).toMatchObject([{ position: 2 }, { position: 1 }]);
});

test('the second person edits and deletes only their own scan', async () => {
  const [first] = await scanOnBoth({ notes: 'First' }, { notes: 'Second' });

  await other.dispatch(editTest(first.id, { notes: 'Changed' }));
  await syncBoth();
  expect(phone.tests()).toMatchObject([{ notes: 'First\nChanged' }]);

  await other.dispatch(deleteTest(first.id));
  await syncBoth();
  expect(phone.tests()).toMatchObject([{ notes: 'First' }]);
});
