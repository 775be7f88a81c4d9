import { CachesDirectoryPath, readDir } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { AppError } from '../../rules/support/appError.js';
import { PICKER_MAX_SIDE, PICKER_QUALITY } from '../photo/limits.js';
import { failAs } from './failAs.js';
import { removeFile, toPath } from './localFiles.js';
import { permissions } from './permissions.js';

// A quality under 1 also makes both systems turn HEIC and WebP into JPEG.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: PICKER_MAX_SIDE,
  maxHeight: PICKER_MAX_SIDE,
  quality: PICKER_QUALITY,
  includeBase64: true,
  assetRepresentationMode: 'compatible',
};

const PICKER_ERRORS = {
  camera_unavailable: 'camera_unavailable',
  permission: 'photo_permission_denied',
};

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

export const photos = {
  // Shrinks the picture to fit a box. A PNG keeps its transparency. A turned JPEG comes upright
  // from iOS, and from Android with its EXIF orientation and no other tag.
  pickFromGallery: ({
    width = PICKER_MAX_SIDE,
    height = PICKER_MAX_SIDE,
  } = {}) =>
    getPhoto(() =>
      launchImageLibrary({
        ...PICKER_OPTIONS,
        maxWidth: width,
        maxHeight: height,
      }),
    ),
  takeStill: () => getPhoto(openCamera),
};

async function openCamera() {
  // Without the permission, the picker shows a black screen on iOS.
  const status = await permissions.request('camera');
  if (status === 'denied' || status === 'blocked') {
    throw new AppError('photo_permission_denied');
  }
  return launchCamera({ ...PICKER_OPTIONS, presentationStyle: 'fullScreen' });
}

function getPhoto(openPicker) {
  return failAs('photo_pick_failed', async () => {
    const { didCancel, errorCode, assets = [] } = await openPicker();
    await removeCopies(assets);
    if (errorCode) {
      throw new AppError(PICKER_ERRORS[errorCode] ?? 'photo_pick_failed');
    }
    return didCancel ? null : fromBase64(assets[0].base64);
  });
}

// No test image is kept. Android leaves a full-size copy beside the one that it names.
async function removeCopies(assets) {
  const cached = await readDir(CachesDirectoryPath).catch(() => []);
  const paths = [
    ...assets.map(({ uri }) => toPath(uri)),
    ...cached
      .filter(({ name }) => name.startsWith(ANDROID_COPY_PREFIX))
      .map(({ path }) => path),
  ];
  await Promise.all(paths.map(removeFile));
}
