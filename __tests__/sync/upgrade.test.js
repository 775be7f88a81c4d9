import { readFileSync } from 'node:fs';
import axios from 'axios';
import { deleteAsset, restoreAsset } from '../../src/Store/edits/assetEdits.js';
import { selectAssets } from '../../src/Store/assets.js';
import { recentlyDeleted } from '../../src/Store/deleted.js';
import { stopApp } from '../../src/Store/account/session.js';
import { selectTestsOfAsset } from '../../src/Store/tests.js';
import { systemClock } from '../../src/sync/time/clock.js';
import { dropDatabase } from '../../test/database.js';
import { createFirstReleaseDatabase } from '../../test/firstReleaseDatabase.js';
import { createHeadlessPhone } from '../../test/headlessPhone.js';
import { startRealServer } from '../../test/loadedServer.js';
import { pullAll, push, pushTests } from '../../test/syncCalls.js';
import { createVirtualTime, settle } from '../../test/virtualTime.js';

// A database, and its admin's phone with work waiting, as release 1.0.0 wrote them. Never edit it.
const SAMPLE = JSON.parse(
  readFileSync(new URL('formats/release1.json', import.meta.url)),
);
const { users, members } = SAMPLE.tables;
const ADMIN = SAMPLE.phone.profile.account;
const TECHNICIAN = users.find(({ id }) =>
  members.some(row => row.user_id === id && row.role === 'technician'),
);
const assetId = name => SAMPLE.tables.assets.find(row => row.name === name).id;

function oldPhone(world) {
  const phone = createHeadlessPhone(world);
  Object.entries(SAMPLE.phone).forEach(([key, value]) =>
    phone.stored.set(key, JSON.stringify(value)),
  );
  return Object.assign(phone, { token: 'in-the-keychain', online: false });
}

const shownOn = phone => ({
  assets: phone
    .select(selectAssets)
    .map(({ name, model, notes, customerEmail }) => ({
      name,
      model,
      notes,
      customerEmail,
    })),
  notes: phone
    .tests()
    .map(test => test.notes ?? '')
    .sort(),
});

const SHOWN = {
  assets: [
    { name: 'Coupé' },
    { name: 'Stamped in 2999', notes: 'Edited offline' },
    { name: 'Truck 7', model: 'T880', notes: 'Yard B' },
    { name: 'Truck 7 again' },
  ],
  notes: ['', '', 'Every field', 'On the sold van', 'Second scan', 'Waiting'],
};

test('the phone opens whole while offline, wherever the power is cut during its upgrade', async () => {
  for (let cutAt = 0, wasCut = true; wasCut; cutAt += 1) {
    const phone = oldPhone({ server: {}, time: createVirtualTime() });
    let writes = 0;
    phone.fault = call =>
      /set|remove/.test(call) && writes++ === cutAt ? 'after' : null;
    phone.start();
    await settle();
    wasCut = !phone.isOn();
    phone.fault = null;
    await phone.start();
    await phone.sync();

    expect(shownOn(phone)).toEqual(SHOWN);
    expect(phone.status().waitingCount).toBe(6);
    expect(phone.crashes).toEqual([]);
  }
});

describe('on the migrated database', () => {
  let url, server, phone, technician;

  async function userOf({ email }) {
    const user = await server.signIn(email);
    return { ...user, member: (await user.get('/me')).body.member };
  }

  beforeEach(async () => {
    url = await createFirstReleaseDatabase(SAMPLE.tables);
    server = {
      ...(await startRealServer({ DATABASE_URL: url })),
      adapter: axios.getAdapter('fetch'),
    };
    technician = await userOf(TECHNICIAN);
    phone = oldPhone({ server, time: systemClock });
    phone.token = (await userOf(ADMIN)).token;
    await phone.start();
  });

  afterEach(async () => {
    await phone.dispatch(stopApp());
    await server.stop();
    await dropDatabase(url);
    expect(phone.crashes).toEqual([]);
  });

  async function syncWhole() {
    await phone.setOnline(true);
    await phone.sync();
    expect(phone.status()).toMatchObject({ waitingCount: 0, failure: null });
  }

  test('every record is there, and the waiting work uploads with its cleared fields and nothing else', async () => {
    const id = assetId('Truck 7');
    // Earlier than the phone's edit, which never touched the make.
    await push(technician, {
      assets: [{ id, make: 'Peterbilt', updatedAt: '2026-03-03T09:30Z' }],
    });
    await syncWhole();

    const { assets, tests } = await pullAll(technician);
    const truck = assets.find(asset => asset.id === id);
    expect(truck).toMatchObject({
      make: 'Peterbilt',
      model: 'T880',
      year: 2021,
      batteryCount: 4,
    });
    expect(truck).not.toHaveProperty('customerEmail');
    expect(tests.find(({ notes }) => notes === 'Every field')).toMatchObject({
      authorId: technician.member.id,
      assetId: id,
      position: 2,
      newBattery: true,
      batteryCode: '4006381333931',
      lat: 47.5,
    });
    expect(tests).toHaveLength(SAMPLE.tables.tests.length + 1);
    expect(shownOn(phone)).toEqual(SHOWN);
  });

  test('a waiting edit and a teammate’s later whole record both count, and the later one where they clash', async () => {
    const id = assetId('Truck 7');
    const pulledTruck = async () =>
      (await pullAll(technician)).assets.find(asset => asset.id === id);
    const edit = { year: 2022, model: 'W900', updatedAt: '2026-03-04T08:00Z' };
    await push(technician, { assets: [{ ...(await pulledTruck()), ...edit }] });
    await syncWhole();

    const truck = await pulledTruck();
    expect(truck).toMatchObject({ year: 2022, model: 'W900' });
    expect(truck).not.toHaveProperty('customerEmail');
  });

  test('what was deleted can be restored, and a record stamped in 2999 deleted', async () => {
    for (const table of ['assets', 'tests']) {
      await server.query(
        `update ${table} set purge_at = now() + interval '1 day' where purge_at is not null`,
      );
    }
    await syncWhole();
    expect(await phone.dispatch(recentlyDeleted())).toMatchObject({
      assets: [{ name: 'Sold van' }],
      tests: [{ notes: 'To be deleted' }, { notes: 'Deleted' }],
    });

    await phone.dispatch(restoreAsset(assetId('Sold van')));
    await phone.dispatch(deleteAsset(assetId('Stamped in 2999')));
    await syncWhole();
    expect(phone.select(selectTestsOfAsset, assetId('Sold van'))).toHaveLength(
      1,
    );
    expect(JSON.stringify(shownOn(phone))).not.toContain('2999');
  });

  test('an edit to a scan that was merged makes it its author’s again', async () => {
    const { id } = SAMPLE.tables.tests.find(row => row.merged_into);
    const edit = { id, notes: 'Edited since', updatedAt: '2026-03-03T09:30Z' };
    expect(await pushTests(technician, edit)).toEqual(['applied']);
    await syncWhole();

    expect(phone.test(id).scans).toMatchObject([
      {},
      { id, notes: 'Edited since', authorId: technician.member.id },
    ]);
  });
});
