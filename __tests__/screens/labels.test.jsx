import { act, screen } from '@testing-library/react-native';
import QRCode from 'qrcode';
import { writeAssetLabel } from '../../rules/codes/assetLabel.js';
import { deleteAsset, mergeAssets } from '../../src/Store/edits/assetEdits.js';
import { selectTestsOfAsset } from '../../src/Store/tests.js';
import { buildAsset, buildId } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { codeOf } from '../../test/rounds.js';

const string = buildAsset({ name: 'String A', kind: 'ups', batteryCount: 40 });
const duplicate = buildAsset({ name: 'Rack 1', kind: 'ups' });
const forklift = buildAsset({ name: 'Forklift', kind: 'equipment' });
const labelOf = ({ id }) => writeAssetLabel(id);

async function openCamera() {
  const app = await renderApp({ assets: [string, duplicate, forklift] });
  await app.setOnline(false);
  await app.press('New test');
  await screen.findByTestId('viewfinder');
  app.showTogether = (...texts) =>
    act(async () =>
      app.device.world.emitFrame(
        texts.map(text => ({ text, symbology: 'qr' })),
      ),
    );
  return app;
}

test('a label starts its round, also after a merge, and is no unreadable code there', async () => {
  const app = await openCamera();
  await act(() => app.store.dispatch(mergeAssets(duplicate.id, string.id)));
  await app.showCode(labelOf(duplicate));
  expect(await screen.findByText('Battery 1 of 40')).toBeOnTheScreen();
  await app.showCode(labelOf(string));
  expect(screen.getByText('Now scan the tester’s code')).toBeOnTheScreen();
  await app.showCode(labelOf(forklift));
  expect(screen.getByText('That is another asset’s label')).toBeOnTheScreen();
  await app.showTogether(labelOf(forklift), codeOf(650));
  expect(await screen.findByText('Battery 2 of 40')).toBeOnTheScreen();
});

test('with one battery, the label attaches its asset to the next test', async () => {
  const app = await openCamera();
  await app.showCode(labelOf(forklift));
  await app.showTogether(labelOf(string), codeOf(650));
  await app.press('Save');
  await screen.findByRole('button', { name: 'Edit test' });
  expect(selectTestsOfAsset(app.store.getState(), forklift.id)).toHaveLength(1);
});

test('a label that leads nowhere says why', async () => {
  const app = await openCamera();
  await app.showTogether(labelOf(string), labelOf(forklift));
  expect(screen.getByText('Show one label at a time')).toBeOnTheScreen();
  await app.showCode(writeAssetLabel(buildId()));
  expect(
    screen.getByText('This label is another organization’s'),
  ).toBeOnTheScreen();

  await act(() => app.store.dispatch(deleteAsset(forklift.id)));
  await app.setOnline(true);
  await app.sync();
  await app.restart();
  await app.press('New test');
  await app.showCode(labelOf(forklift));
  expect(screen.getByText('This label’s asset was deleted')).toBeOnTheScreen();
});

test('a picture of a label works too', async () => {
  const app = await openCamera();
  app.device.photos.pickFromGallery.mockResolvedValue(
    new Uint8Array(await QRCode.toBuffer(labelOf(string))),
  );
  await app.press('Gallery');
  expect(await screen.findByText('Battery 1 of 40')).toBeOnTheScreen();
});
