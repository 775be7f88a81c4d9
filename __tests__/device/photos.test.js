import {
  answerPermissions,
  CACHE,
  disk,
  native,
  onAndroid,
  refusal,
  TEMPORARY,
} from './support/nativeModules.js';
import { photos } from '../../src/device/photos.js';
import { PICKER_MAX_SIDE } from '../../src/photo/limits.js';

const { launchCamera, launchImageLibrary } = native.ImagePicker;
const JPEG = Buffer.of(0xff, 0xd8, 0xff, 0xe0);
const ANDROID_COPY = `${CACHE}/rn_image_picker_lib_temp_`;

function pickedPhoto() {
  const path = onAndroid ? `${ANDROID_COPY}small.jpg` : `${TEMPORARY}/1.jpg`;
  disk.set(path, JPEG);
  if (onAndroid) {
    disk.set(`${ANDROID_COPY}full.heic`, JPEG);
  }
  return {
    assets: [{ uri: `file://${path}`, base64: JPEG.toString('base64') }],
  };
}

beforeEach(() => answerPermissions(() => 'granted'));

describe.each([
  ['pickFromGallery', launchImageLibrary],
  ['takeStill', launchCamera],
])('%s', (action, picker) => {
  const answer = response =>
    picker.mockImplementation((_options, callback) => callback(response));

  test('returns the bytes and keeps no image', async () => {
    disk.set(`${CACHE}/other`, JPEG);
    answer(pickedPhoto());
    expect([...(await photos[action]())]).toEqual([...JPEG]);
    expect([...disk.keys()]).toEqual([`${CACHE}/other`]);
  });

  test('has the photo shrunk and converted natively, and not added to the gallery', async () => {
    answer(pickedPhoto());
    await photos[action]();
    const [options] = picker.mock.lastCall;
    expect(options).toMatchObject({
      maxWidth: PICKER_MAX_SIDE,
      maxHeight: PICKER_MAX_SIDE,
      saveToPhotos: false,
      includeExtra: false,
    });
    expect(options.quality).toBeLessThan(1);
  });

  test('is null when cancelled', async () => {
    answer({ didCancel: true });
    expect(await photos[action]()).toBeNull();
  });

  test.each([
    ['camera_unavailable', 'camera_unavailable'],
    ['permission', 'photo_permission_denied'],
    ['others', 'photo_pick_failed'],
  ])(
    'reports %s as %s, and keeps no half-made copy',
    async (errorCode, code) => {
      disk.set(`${ANDROID_COPY}full.jpg`, JPEG);
      answer({ errorCode });
      await expect(photos[action]()).rejects.toMatchObject(refusal(code));
      expect(disk.size).toBe(0);
    },
  );

  test('reports a photo that came without its bytes, as one in iCloud does offline', async () => {
    answer({ assets: [{ uri: `file://${TEMPORARY}/1.jpg` }] });
    await expect(photos[action]()).rejects.toMatchObject(
      refusal('photo_pick_failed'),
    );
  });
});

test('takeStill does not open a camera that it may not use', async () => {
  answerPermissions(() => 'blocked');
  await expect(photos.takeStill()).rejects.toMatchObject(
    refusal('photo_permission_denied'),
  );
  expect(launchCamera).not.toHaveBeenCalled();
});

test('pickFromGallery has the picture shrunk to the box that it is given', async () => {
  launchImageLibrary.mockImplementation((_options, callback) =>
    callback(pickedPhoto()),
  );
  await photos.pickFromGallery({ width: 600, height: 240 });
  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
    maxWidth: 600,
    maxHeight: 240,
  });
});
