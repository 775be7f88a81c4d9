import { screen } from '@testing-library/react-native';
import { selectConnectionTaskCount } from '../../src/Store/connections/connections.js';
import { selectStanding } from '../../src/Store/fleet.js';
import { buildAsset, buildTest } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { createStandInServer } from '../../test/standInServer/index.js';
import { uploadRecords } from '../../test/uploadRecords.js';

let server;
let garage;
let haulier;
beforeEach(async () => {
  server = createStandInServer();
  garage = await server.createAdmin('Dockside Garage');
  haulier = await server.createAdmin('Valley Haulage');
});

async function openConnections(signedInAs = garage) {
  const app = await renderApp({ server, signedInAs });
  await app.pressText('Connections');
  return app;
}

const seenByHaulier = async () => (await haulier.get('/sync')).body.connections;

test('our code can be copied and shared', async () => {
  const { user, device } = await openConnections();
  const code = garage.organization.connectionCode;
  await user.press(await screen.findByLabelText('Copy connection code'));
  await user.press(screen.getByLabelText('Share connection code'));
  expect(device.clipboard.copy).toHaveBeenCalledWith(code);
  expect(device.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(code),
  );
});

test('a request names what is wrong, keeps its code offline, and can be withdrawn', async () => {
  const app = await openConnections();
  const field = () => screen.getByLabelText('Their connection code');
  async function send(code) {
    await app.user.paste(field(), code);
    await app.pressText('Send request');
  }

  await app.pressText('New connection');
  expect(screen.getByText('Never shared')).toBeOnTheScreen();
  await app.pressText('All our tests');
  await send('ABCD2345');
  expect(screen.getByText(/like an invite code/)).toBeOnTheScreen();
  await send(garage.organization.connectionCode);
  expect(screen.getByText(/That’s your own code/)).toBeOnTheScreen();

  await app.setOnline(false);
  await send(haulier.organization.connectionCode);
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  await app.user.press(screen.getByLabelText('Close'));
  await app.setOnline(true);
  await app.pressText('New connection');
  await app.pressText('Nothing');
  await app.pressText('Send request');
  expect(await seenByHaulier()).toMatchObject([
    { status: 'pending', theirScope: 'none' },
  ]);

  await app.pressText('Withdraw request');
  await app.pressText('Withdraw');
  expect(await screen.findByText('No connections yet')).toBeOnTheScreen();
  expect(await seenByHaulier()).toEqual([]);
});

test('declining a request clears it and its badge', async () => {
  await server.requestConnection(haulier, garage);
  const app = await openConnections();
  expect(selectConnectionTaskCount(app.store.getState())).toBe(1);
  await app.pressText('Decline');
  await app.pressText('Decline');
  expect(await screen.findByText('No connections yet')).toBeOnTheScreen();
  expect(selectConnectionTaskCount(app.store.getState())).toBe(0);
});

test('accepting preselects nothing, and says so if the request was withdrawn', async () => {
  const { id } = await server.requestConnection(haulier, garage);
  const app = await openConnections();
  await app.pressText('Accept');
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(screen.getByRole('button', { name: 'Connect' })).toBeDisabled();
  await app.pressText('All our tests');
  await haulier.post(`/connections/${id}/revoke`);
  await app.pressText('Connect');
  expect(screen.getByText(/already answered or withdrawn/)).toBeOnTheScreen();
  await app.press('Close');
  expect(await screen.findByText('No connections yet')).toBeOnTheScreen();
});

test('the sender hears of a declined request, until they dismiss it', async () => {
  const { id } = await server.requestConnection(garage, haulier);
  await haulier.post(`/connections/${id}/decline`);
  const app = await openConnections();
  expect(screen.getByText(/^Declined your request on/)).toBeOnTheScreen();
  expect(selectConnectionTaskCount(app.store.getState())).toBe(1);

  await app.press('Dismiss');
  await app.sync();
  expect(screen.getByText('No connections yet')).toBeOnTheScreen();
});

test('an admin links an asset with no VIN, and Revoke says how many tests leave', async () => {
  await server.connect(haulier, garage);
  const ours = buildAsset({ name: 'Yard forklift' });
  const theirs = buildAsset({ name: 'Lift 2' });
  const createdAt = new Date().toISOString();
  await uploadRecords(garage, { assets: [ours] });
  await uploadRecords(haulier, {
    assets: [theirs],
    tests: [
      buildTest({ assetId: theirs.id, createdAt, reading: { ocv: 9.4 } }),
      buildTest({ createdAt }),
    ],
  });
  const app = await openConnections();
  const lists = () =>
    selectStanding(app.store.getState(), ours.id, Date.now()).lists;
  await app.pressText('Valley Haulage');
  await app.pressText('They share all their tests');
  await app.pressText('Lift 2');
  await app.pressText('Yard forklift');
  expect(
    await screen.findByText('Linked to your Yard forklift'),
  ).toBeOnTheScreen();
  expect(lists()).toEqual(['replace']);

  await app.restart();
  await app.pressText('Connections');
  await app.pressText('Valley Haulage');
  await app.press('More actions');
  await app.pressText('Revoke connection');
  expect(
    await screen.findByText('Their 2 tests will leave your phones'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^1 is in the history/)).toBeOnTheScreen();
  await app.pressText('Revoke');
  await app.sync();
  expect(lists()).not.toContain('replace');
});

test('a technician can read and search shared tests, but change no connection', async () => {
  const { id } = await server.connect(haulier, garage);
  await server.requestConnection(
    await server.createAdmin('Ridge Telecom'),
    garage,
  );
  const assets = ['Truck 14', 'Van 3'].map(name => buildAsset({ name }));
  const createdAt = new Date().toISOString();
  await uploadRecords(haulier, {
    assets,
    tests: assets.map(asset => buildTest({ assetId: asset.id, createdAt })),
  });
  const app = await openConnections(server.addTechnician(garage));
  expect(screen.getByText('Waiting for your admin’s answer')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Accept|New connection)$/)).toBeNull();

  await app.pressText('Valley Haulage');
  expect(screen.queryByLabelText('More actions')).toBeNull();
  expect(screen.getByText('Van 3')).toBeOnTheScreen();
  await app.user.paste(screen.getByLabelText('Search'), 'truck');
  expect(screen.getByText('Truck 14')).toBeOnTheScreen();
  expect(screen.queryByText('Van 3')).toBeNull();

  await haulier.post(`/connections/${id}/revoke`);
  await app.sync();
  expect(screen.getByText('This connection has ended')).toBeOnTheScreen();
});
