import { saveAsset } from '../../src/Store/edits/assetEdits.js';
import { selectAssets } from '../../src/Store/assets.js';
import { loadLeftBehind } from '../../src/Store/account/leftBehind.js';
import {
  leaveOrganization,
  moveToTeam,
} from '../../src/Store/account/membership.js';
import {
  selectOrganization,
  selectStage,
} from '../../src/Store/account/session.js';
import { editTest } from '../../src/Store/edits/testEdits.js';
import { bodyOf } from '../../test/apiClient.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { buildAsset, buildCode } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const VIN = '1HGCM82633A004352';

let time, server, admin, phone, phoneOf, team, code;

beforeEach(async () => {
  ({ time, server, admin, phone, phoneOf } = await createHeadlessTeam());
  team = await server.createAdmin('Quay Motors');
  ({ code } = await bodyOf(team.post('/org/invites')));
});

const save = (onPhone, measuredCca, fields) =>
  onPhone.save({ rawCode: buildCode({ measuredCca }), ...fields });

test('bringing records takes the unsent work of both phones along', async () => {
  const van = buildAsset({ vin: VIN, updatedAt: '2020-01-01T00:00:00.000Z' });
  await uploadRecords(team, { assets: [van] });
  const sent = await save(phone, 501);
  await phone.sync();
  const tablet = await phoneOf(admin);
  await tablet.setOnline(false);
  await tablet.dispatch(editTest(sent.id, { notes: 'Loose clamp' }));
  await save(tablet, 502);
  server.fail(500, { only: 'POST /sync' });
  const twin = await phone.dispatch(
    saveAsset({ name: 'My van', kind: 'car', vin: VIN }),
  );
  const unsent = await save(phone, 503, { assetId: twin.id });

  await phone.dispatch(moveToTeam(code, 'bring'));
  server.recover();
  await tablet.setOnline(true);
  await tablet.signIn(admin.email);
  await time.advance(31_000);

  expect((await bodyOf(team.get('/sync'))).tests).toHaveLength(3);
  expect(phone.select(selectAssets)).toMatchObject([{ id: van.id }]);
  expect(phone.test(unsent.id).assetId).toBe(van.id);
  expect(phone.test(sent.id).notes).toBe('Loose clamp');
  expect([phone, tablet].flatMap(each => each.keys(admin.member.id))).toEqual(
    [],
  );
});

test('after a restore from before the move, bringing them again brings the work since too', async () => {
  const desk = await phoneOf(team);
  const { id: assetId } = await phone.dispatch(
    saveAsset({ name: 'My van', kind: 'car' }),
  );
  const first = await save(phone, 501, { assetId });
  await phone.sync();
  const backup = server.backUp();
  await phone.dispatch(moveToTeam(code, 'bring'));
  await desk.sync();
  await desk.dispatch(saveAsset({ id: assetId, plate: 'ZZX 4410' }));
  await desk.dispatch(editTest(first.id, { jobNumber: 'J-7' }));
  await save(desk, 502, { assetId });
  await save(phone, 503, { assetId });
  await time.advance(31_000);

  server.restore(backup);
  await time.advance(31_000);
  await phone.dispatch(moveToTeam(code, 'bring'));
  await time.advance(31_000);

  expect(desk.select(selectAssets)).toMatchObject([{ plate: 'ZZX 4410' }]);
  expect(desk.tests().map(test => test.assetId)).toEqual(
    Array(3).fill(assetId),
  );
  expect(desk.test(first.id).jobNumber).toBe('J-7');
  expect([desk, phone].map(each => each.status().waitingCount)).toEqual([0, 0]);
});

test('erasing leaves nothing on the phone, even when the answer is lost', async () => {
  await save(phone, 501);
  server.fail('lostAnswer', { only: '/org/join' });
  await phone.dispatch(moveToTeam(code, 'erase'));
  await phone.sync();

  expect(phone.select(selectOrganization).name).toBe('Quay Motors');
  expect(phone.tests()).toEqual([]);
  expect(phone.keys(admin.member.id)).toEqual([]);
});

test('leaving erases the cache, and keeps a test that could not be sent for export', async () => {
  const bay = await phoneOf(await server.addTechnician(admin));
  await save(bay, 501);
  await bay.sync();
  server.fail(500, { only: 'POST /sync' });
  const { id } = await save(bay, 502);
  await bay.dispatch(leaveOrganization());

  expect(bay.select(selectStage)).toBe('noOrganization');
  expect(bay.keys('/cache/')).toEqual([]);
  expect(await bay.dispatch(loadLeftBehind())).toMatchObject([
    { holdsRecords: false, tests: [{ id }] },
  ]);
});
