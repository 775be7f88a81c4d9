import { HARBOR_FLEET } from '../../../dev/demo/harborFleet.js';
import { recordsOf } from '../../../dev/demo/records.js';
import { bodyOf } from '../../../test/apiClient.js';

// Signs in to an organization with a fleet, a technician and a connection in every state.
export async function openBusyShop({ phone, cloud }) {
  const admin = await cloud.createAdmin('Harbor Fleet Service');
  await cloud.seed(admin, recordsOf(HARBOR_FLEET, 'T0042187'));
  const sold = cloud.buildAsset({ name: 'Sold pickup' });
  await cloud.seed(admin, { assets: [{ ...sold, deletedAt: sold.updatedAt }] });
  const technician = await cloud.addTechnician(admin);
  await bodyOf(technician.patch('/me', { displayName: 'Bay 2' }));

  const partner = await cloud.createAdmin('Quayside Batteries');
  await cloud.connect(admin, partner);
  const tug = cloud.buildAsset({ name: 'Harbor tug', kind: 'marine' });
  const createdAt = new Date(Date.now() + 1000).toISOString();
  await cloud.seed(partner, {
    assets: [tug],
    tests: [cloud.buildTest({ assetId: tug.id, createdAt })],
  });
  await cloud.requestConnection(
    await cloud.createAdmin('Valley Haulage'),
    admin,
  );
  await cloud.requestConnection(
    admin,
    await cloud.createAdmin('Quay Motors'),
    'none',
  );
  const marina = await cloud.createAdmin('East Marina');
  const { id } = await cloud.requestConnection(admin, marina, 'all');
  await bodyOf(marina.post(`/connections/${id}/decline`));

  await phone.signIn(admin);
}
