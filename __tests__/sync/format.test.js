import { readFileSync } from 'node:fs';
import { selectAssetById, selectAssets } from '../../src/Store/assets.js';
import { recentlyDeleted } from '../../src/Store/deleted.js';
import { selectGroups } from '../../src/Store/groups.js';
import { selectPasskeyOfferEnded } from '../../src/Store/account/passkeys.js';
import {
  selectPreferences,
  selectStampLocation,
} from '../../src/Store/preferences.js';
import { selectUnfinishedRound } from '../../src/Store/rounds/rounds.js';
import { createHeadlessPhone } from '../../test/headlessPhone.js';
import { createVirtualTime, settle } from '../../test/virtualTime.js';

let phone, time;

// A phone's storage as that format wrote it. Never edit a sample: every later release must open it.
async function openSample(format) {
  const sample = JSON.parse(
    readFileSync(new URL(`formats/version${format}.json`, import.meta.url)),
  );
  time = createVirtualTime('2027-01-01T00:00:00Z');
  phone = createHeadlessPhone({ server: {}, time });
  Object.assign(phone, { token: 'in-the-keychain', online: false });
  Object.entries(sample).forEach(([key, value]) =>
    phone.stored.set(key, JSON.stringify(value)),
  );
  await phone.start();
  await settle();
}

describe('storage in format 1', () => {
  beforeEach(() => openSample(1));

  test('opens with its sign-in, settings and clock correction', async () => {
    expect(phone.crashes).toEqual([]);
    expect(phone.store.getState().session).toMatchObject({
      stage: 'signedIn',
      account: { email: 'desk@example.com' },
      member: { role: 'admin', displayName: 'Service desk' },
      organization: { name: 'Dockside Garage' },
      connections: [{ organizationName: 'Harbour Marine' }],
    });
    expect(phone.select(selectPreferences)).toMatchObject({
      theme: 'dark',
      paper: 'a4',
    });
    expect(phone.select(selectStampLocation)).toBe(true);
    expect(phone.select(selectPasskeyOfferEnded)).toBe(true);
    expect(phone.status().lastBackedUpAt).toBe('2026-12-01T09:00:00.000Z');
    expect((await phone.save()).createdAt).toBe('2027-01-01T00:01:00.000Z');
  });

  test('opens with every asset and test, and the open round', () => {
    const [coupe, truck] = phone.select(selectAssets);
    const [waiting, shared, failed, edited, cached, ...others] = phone.tests();

    expect(coupe).toMatchObject({ name: 'Coupé', syncState: 'local' });
    expect(truck).toMatchObject({
      name: 'Truck 7',
      kind: 'heavy_duty',
      vin: '1HGCM82633A004352',
      make: 'Kenworth',
      model: 'T680',
      year: 2021,
      batteryCode: '036000291452',
      notes: 'Yard B',
      customerEmail: 'yard@example.com',
      batteryCount: 4,
    });
    expect(cached).toMatchObject({
      assetId: truck.id,
      position: 2,
      newBattery: true,
      batteryCode: '4006381333931',
      notes: 'Cached',
      lat: 47.5,
      lng: -3.25,
      ocv: 12.68,
      sohPct: 87,
      batteryVerdict: 'good',
      syncState: 'synced',
    });
    expect(waiting).toMatchObject({
      notes: 'Waiting',
      assetId: coupe.id,
      sohPct: 87,
    });
    expect([failed.notes, edited.notes, ...others]).toEqual([
      'Failed',
      'Edited offline',
    ]);
    expect(phone.select(selectAssetById, shared.assetId)).toMatchObject({
      name: 'Ferry',
      sharedBy: shared.sharedBy,
    });
    expect(phone.select(selectUnfinishedRound).assetId).toBe(truck.id);
  });

  test('uploads its whole outbox, and pulls from its cursor', async () => {
    const requests = [];
    phone.link = (send, request) => {
      requests.push(request);
      return Promise.reject(new Error('No server in this test'));
    };
    await phone.setOnline(true);

    expect(JSON.parse(requests[0].data)).toMatchObject({
      assets: [{ name: 'Coupé' }],
      tests: [
        { deletedAt: expect.any(String) },
        { notes: 'Edited offline' },
        { notes: 'Failed' },
        { notes: 'Waiting' },
      ],
    });
    expect(requests[1].url).toMatch(/since=.+/);
  });
});

test('storage in format 2 opens with its groups, merges, deletes and waiting changes', async () => {
  await openSample(2);
  const [east, north] = phone.select(selectGroups);
  const [restored, truck] = phone.select(selectAssets);

  expect([east.name, restored.name]).toEqual(['East marina', 'Sold van']);
  expect(truck).toMatchObject({
    groupId: north.id,
    make: 'Kenworth',
    plate: 'ZZX 4410',
    batteryLabels: ['', 'Rear'],
  });
  expect(truck.notes).toBeUndefined();
  expect(phone.tests()).toMatchObject([
    { notes: 'Waiting', syncState: 'local' },
    { sharedBy: expect.any(String) },
    { notes: 'Moved', assetId: truck.id, jobNumber: '20417', lat: 47.5 },
  ]);
  expect(await phone.dispatch(recentlyDeleted())).toMatchObject({
    tests: expect.arrayContaining([
      expect.objectContaining({ notes: 'To be deleted' }),
    ]),
  });
  expect(phone.status().waitingCount).toBe(5);
  expect(phone.crashes).toEqual([]);
});
