import { DAY_MS } from '../../rules/standing/history.js';
import { saveAsset } from '../../src/Store/edits/assetEdits.js';
import { selectAssetById, selectAssets } from '../../src/Store/assets.js';
import {
  applyConnection,
  selectConnections,
} from '../../src/Store/account/session.js';
import { deleteTest, editTest } from '../../src/Store/edits/testEdits.js';
import { bodyOf } from '../../test/apiClient.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { buildAsset, buildTest, deleted } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';

let time, server, admin, phone, phoneOf, onServer;

beforeEach(async () => {
  ({ time, server, admin, phone, phoneOf, onServer } =
    await createHeadlessTeam());
});

const inDays = days => new Date(time.now() + days * DAY_MS).toISOString();

describe('two phones', () => {
  let other, shared;

  beforeEach(async () => {
    shared = buildTest();
    await uploadRecords(admin, { tests: [shared] });
    other = await phoneOf(admin);
    await phone.sync();
  });

  const setBothOnline = online =>
    phone.setOnline(online).then(() => other.setOnline(online));

  test('keep the edit that was really last, though one clock is a day ahead', async () => {
    phone.skewMs = DAY_MS;
    await phone.sync();
    await setBothOnline(false);
    await phone.start();

    await phone.dispatch(editTest(shared.id, { notes: 'Earlier' }));
    await time.advance(1000);
    await other.dispatch(editTest(shared.id, { notes: 'Later' }));
    await setBothOnline(true);
    await phone.sync();

    expect(phone.test(shared.id)).toMatchObject({
      notes: 'Later',
      syncState: 'synced',
    });
    expect(other.test(shared.id)).toEqual(phone.test(shared.id));
  });

  test('let an edit win over a version stamped in the future', async () => {
    await uploadRecords(admin, {
      tests: [{ ...shared, updatedAt: inDays(400) }],
    });
    await phone.sync();
    await phone.dispatch(editTest(shared.id, { notes: 'Mine' }));
    await phone.sync();

    expect((await onServer()).tests).toMatchObject([{ notes: 'Mine' }]);
  });

  test('let a delete win over a later edit', async () => {
    await setBothOnline(false);
    await other.dispatch(deleteTest(shared.id));
    await time.advance(60_000);
    await phone.dispatch(editTest(shared.id, { notes: 'Later' }));
    await phone.setOnline(true);
    // The deleting phone pulls the later edit before its own push gets through.
    server.fail(500, { only: 'POST /sync', times: 2 });
    await other.setOnline(true);
    await time.advance(60_000);

    expect([phone.tests(), other.tests()]).toEqual([[], []]);
    expect(other.status().waitingCount).toBe(0);
  });

  test('say so when a form is saved for an asset that was deleted meanwhile', async () => {
    const asset = buildAsset();
    await uploadRecords(admin, { assets: [deleted(asset)] });
    await phone.sync();

    await expect(phone.dispatch(saveAsset(asset))).rejects.toThrow(
      'asset_deleted',
    );
  });
});

describe('a connected organization’s records', () => {
  let partner, connection, asset, theirs;

  beforeEach(async () => {
    partner = await server.createAdmin('Harbour Marine');
    connection = await server.connect(partner, admin);
    asset = buildAsset({ name: 'Ferry', batteryCount: 4 });
    theirs = buildTest({
      createdAt: inDays(0),
      assetId: asset.id,
      position: 3,
    });
    await uploadRecords(partner, { assets: [asset], tests: [theirs] });
    await phone.save();
    await phone.sync();
  });

  test('are listed and found, but are not ours', async () => {
    expect(phone.tests({ sharedBy: connection.id })).toMatchObject([
      { id: theirs.id },
    ]);
    expect(phone.tests({ query: 'ferry' })).toHaveLength(1);
    expect(phone.select(selectAssetById, asset.id).batteryCount).toBe(4);

    expect(phone.select(selectAssets)).toEqual([]);
  });

  test('are read-only', async () => {
    for (const change of [
      editTest(theirs.id, { notes: 'Mine' }),
      deleteTest(theirs.id),
      saveAsset({ id: asset.id, name: 'Ours' }),
    ]) {
      await expect(phone.dispatch(change)).rejects.toThrow(
        'record_of_another_organization',
      );
    }
  });

  test('are not uploaded as ours to a restored server that lost them', async () => {
    const backup = server.backUp();
    const tug = buildAsset();
    const lost = buildTest({ createdAt: inDays(0), assetId: tug.id });
    await uploadRecords(partner, { assets: [tug], tests: [lost] });
    await phone.sync();
    expect(phone.test(lost.id).sharedBy).toBe(connection.id);

    server.restore(backup);
    await phone.sync();
    expect(phone.test(lost.id)).toBeUndefined();
    expect(phone.select(selectAssets)).toEqual([]);
  });

  test('leave screen and disk when the connection ends, and a new one does not bring them back', async () => {
    const ended = await bodyOf(
      admin.post(`/connections/${connection.id}/revoke`),
    );
    await phone.dispatch(applyConnection(ended.connection));
    expect(phone.select(selectConnections)).toEqual([]);

    await time.advance(1000);
    await server.connect(partner, admin);
    const later = buildTest({ createdAt: inDays(0), assetId: asset.id });
    await uploadRecords(partner, { tests: [later] });
    await phone.sync();

    expect(phone.tests({ query: 'ferry' })).toMatchObject([{ id: later.id }]);
    expect(phone.tests()).toHaveLength(2);
    expect([...phone.stored.values()].join()).not.toContain(theirs.id);
  });
});
