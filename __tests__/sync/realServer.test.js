import axios from 'axios';
import { selectAssetById } from '../../src/Store/assets.js';
import {
  selectSignOutReason,
  stopApp,
} from '../../src/Store/account/session.js';
import { editTest } from '../../src/Store/edits/testEdits.js';
import { systemClock } from '../../src/sync/time/clock.js';
import { createHeadlessPhone } from '../../test/headlessPhone.js';
import { startRealServer } from '../../test/loadedServer.js';
import { buildCode, buildFleet } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const phones = [];
let server;

beforeAll(async () => {
  server = { ...(await startRealServer()), adapter: axios.getAdapter('fetch') };
});

afterEach(async () => {
  for (const phone of phones.splice(0)) {
    await phone.dispatch(stopApp());
    expect(phone.crashes).toEqual([]);
  }
});

afterAll(() => server.stop());

async function phoneOf({ email }) {
  const phone = createHeadlessPhone({ server, time: systemClock });
  phones.push(phone);
  await phone.start();
  await phone.signIn(email);
  await phone.sync();
  return phone;
}

async function syncInTurn(...list) {
  for (const phone of list) {
    await phone.setOnline(true);
    await phone.sync();
  }
}

test('two phones share a fleet, scan one code, and follow an edit and a removal', async () => {
  const admin = await server.createAdmin();
  const technician = await server.addTechnician(admin);
  await uploadRecords(admin, buildFleet({ testCount: 1500 }));
  const [desk, bay] = [await phoneOf(admin), await phoneOf(technician)];
  const rawCode = buildCode();

  await Promise.all([desk.setOnline(false), bay.setOnline(false)]);
  const first = await desk.save({ rawCode });
  const second = await bay.save({
    rawCode,
    newAsset: { name: 'Tender', kind: 'marine' },
  });
  await syncInTurn(desk, bay, desk);
  await desk.dispatch(editTest(first.id, { notes: 'Clamp replaced' }));
  await syncInTurn(desk, bay);

  const merged = bay.test(second.id);
  expect(merged).toMatchObject({
    scans: [{ id: second.id }, { id: first.id }],
    notes: 'Clamp replaced',
    syncState: 'synced',
  });
  expect(bay.select(selectAssetById, merged.assetId).name).toBe('Tender');
  expect(bay.tests()).toHaveLength(1501);
  expect(bay.tests()).toEqual(desk.tests());

  await admin.delete(`/org/members/${technician.member.id}`);
  await bay.sync();
  expect(bay.select(selectSignOutReason)).toBe('member_removed');
});

test('a shared test arrives from a phone whose clock is behind, and goes on revocation', async () => {
  const [owner, viewer] = [
    await server.createAdmin(),
    await server.createAdmin(),
  ];
  const [ownerPhone, viewerPhone] = [
    await phoneOf(owner),
    await phoneOf(viewer),
  ];
  const connection = await server.connect(owner, viewer);
  server.clock.advance(60_000);
  ownerPhone.skewMs = -3_600_000;
  await ownerPhone.sync();

  const { id } = await ownerPhone.save();
  await syncInTurn(ownerPhone, viewerPhone);
  expect(viewerPhone.tests()).toMatchObject([{ id, sharedBy: connection.id }]);

  await owner.post(`/connections/${connection.id}/revoke`);
  await viewerPhone.sync();
  expect(viewerPhone.tests()).toEqual([]);
});

test('a phone gives a restored server back the test that it lost', async () => {
  const admin = await server.createAdmin();
  const phone = await phoneOf(admin);
  const { id } = await phone.save({ notes: 'After the backup' });
  await phone.sync();

  await server.query('delete from tests where id = $1', [id]);
  await server.query('update organizations set epoch = gen_random_uuid()');
  await phone.sync();

  expect((await admin.get('/sync')).body.tests).toMatchObject([
    { id, notes: 'After the backup' },
  ]);
  expect(phone.test(id).syncState).toBe('synced');
});
