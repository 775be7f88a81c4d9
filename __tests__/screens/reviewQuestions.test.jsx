import { screen } from '@testing-library/react-native';
import QRCode from 'qrcode/lib/server.js';
import { selectStanding } from '../../src/Store/fleet.js';
import { buildAsset, buildCode, buildTest } from '../../test/records.js';
import {
  chooseAsset,
  editSavedTest,
  minutesAgo,
  openApp,
  openReview,
  save,
} from './support/reviewing.js';

const saveButton = () => screen.getByRole('button', { name: 'Save' });
const standingIn = app =>
  selectStanding(app.store.getState(), app.assets()[0].id, Date.now());

const van = buildAsset({ name: 'Van 7' });
const failedVan = () => ({
  assets: [van],
  tests: [
    buildTest({
      assetId: van.id,
      createdAt: minutesAgo(10),
      reading: { measuredCca: 308 },
    }),
  ],
});

describe('which battery', () => {
  const ANOTHER = /^Another battery/;

  test.each([
    [/^A new battery in its place/, true],
    [/^The same one, tested again/, false],
  ])(
    'a better reading waits, and %s clears the failure',
    async (answer, isNew) => {
      const app = await openReview(failedVan());
      await chooseAsset(app, 'Van 7');
      expect(
        screen.getByText(/^Van 7 read Replace, 44%, 1\d minutes ago/),
      ).toBeOnTheScreen();
      expect(saveButton()).toBeDisabled();
      await app.press(answer, 'radio');
      expect(Boolean((await save(app)).newBattery)).toBe(isNew);
      expect(standingIn(app)).toMatchObject({
        status: 'good',
        batteries: [{ position: 1 }],
      });
    },
  );

  test('positions show their labels, and an edit of the notes asks nothing', async () => {
    const records = failedVan();
    records.assets = [
      { ...van, batteryCount: 2, batteryLabels: ['', 'Starter'] },
    ];
    const app = await openReview(records);
    await chooseAsset(app, 'Van 7');
    await app.press('1', 'radio');
    await app.press(ANOTHER, 'radio');
    await app.press('2 Starter', 'radio');
    await save(app);
    expect(
      await editSavedTest(app, () => app.type('Notes', 'Clean')),
    ).toMatchObject({ position: 2, notes: 'Clean' });
    expect(app.assets()).toMatchObject([{ batteryCount: 2 }]);
  });
});

describe('when the test was made', () => {
  test('a live read from a tester that is days out shows both times, saves at once, and can be changed', async () => {
    const app = await openReview({}, { testedAt: minutesAgo(3 * 24 * 60) });
    expect(
      screen.getByRole('radio', { name: /When the code was scanned/ }),
    ).toBeChecked();
    expect(await save(app)).toMatchObject({ datedBy: 'phone' });
    expect(
      await editSavedTest(app, () =>
        app.press(/By the tester’s clock/, 'radio'),
      ),
    ).toMatchObject({ datedBy: 'tester' });
  });

  test('a picture from before a different result waits for the choice', async () => {
    const app = await openApp(failedVan());
    app.device.photos.pickFromGallery.mockResolvedValueOnce(
      new Uint8Array(
        await QRCode.toBuffer(buildCode({ testedAt: minutesAgo(60) })),
      ),
    );
    await app.press('New test');
    await app.press('Gallery');
    await chooseAsset(app, 'Van 7');
    expect(saveButton()).toBeDisabled();
    await app.press(/By the tester’s clock/, 'radio');
    expect(await save(app)).toMatchObject({ datedBy: 'tester' });
    expect(standingIn(app).status).toBe('replace');
  });
});
