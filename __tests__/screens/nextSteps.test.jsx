import { screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_CODES } from '../../rules/samples.js';
import { saveAsset } from '../../src/Store/edits/assetEdits.js';
import { saveTest } from '../../src/Store/edits/testEdits.js';
import { buildCode, buildTest } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { textsLike } from '../../test/screenQueries.js';
import { createStandInServer } from '../../test/standInServer/index.js';

const HEADER = 'Set up your report header';
const IMPORT = 'Import your assets';
const INVITE = 'Invite your team';
const VAN = { name: 'Van 3', kind: 'car' };

const expectSteps = steps =>
  waitFor(() =>
    expect(textsLike(/^(Set up|Import|Invite) your /)).toEqual(steps),
  );

test('each step leads to its screen, and goes once it is done', async () => {
  const app = await renderApp();
  await expectSteps([HEADER, IMPORT, INVITE]);

  await app.pressText(HEADER);
  await app.type(/^Contact/, '555-0100');
  await app.press('Save');
  await expectSteps([IMPORT, INVITE]);

  await app.pressText(INVITE);
  await app.press('Invite a technician');
  await app.restart();
  await expectSteps([IMPORT]);

  await app.store.dispatch(saveAsset(VAN));
  await expectSteps([]);
  expect(screen.queryByText('Next steps')).toBeNull();
});

test('they stay beside a sample and a first test, until an asset is tested', async () => {
  const app = await renderApp({
    tests: [buildTest({ rawCode: SAMPLE_CODES[0].code }), buildTest()],
  });
  await expectSteps([HEADER, IMPORT, INVITE]);
  await app.store.dispatch(saveTest({ rawCode: buildCode(), newAsset: VAN }));
  await expectSteps([]);
});

test('a technician is offered only the import, and can hide it for good', async () => {
  const server = createStandInServer();
  const signedInAs = server.addTechnician(await server.createAdmin());
  const app = await renderApp({ server, signedInAs });
  await expectSteps([IMPORT]);
  await app.press('Hide next steps');
  await app.restart();
  await screen.findByText('No tests yet');
  await expectSteps([]);
});
