import { AppError } from '../../rules/support/appError.js';
import { PICKER_MAX_SIDE, PICKER_QUALITY } from '../../src/photo/limits.js';
import { takePicture } from '../scene/feed.js';
import { world } from '../world.js';
import { bytesOf, chooseFile } from './chooseFile.js';

const PHOTO_BOX = { width: PICKER_MAX_SIDE, height: PICKER_MAX_SIDE };

// Like a phone's picker, this shrinks a large picture and hands any other file over as it is.
async function shrunkBytesOf(file, box = PHOTO_BOX) {
  const picture = await createImageBitmap(file).catch(() => null);
  const scale = picture
    ? Math.min(box.width / picture.width, box.height / picture.height)
    : 1;
  if (scale >= 1) {
    return bytesOf(file);
  }
  const [width, height] = [picture.width, picture.height].map(side =>
    Math.max(1, Math.round(side * scale)),
  );
  const type = file.type === 'image/png' ? file.type : 'image/jpeg';
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  return bytesOf(await canvas.convertToBlob({ type, quality: PICKER_QUALITY }));
}

export const photos = {
  async pickFromGallery(box) {
    const file = await chooseFile('image/*');
    return file && shrunkBytesOf(file, box);
  },
  async takeStill() {
    const { lens, cameraPermission, inView } = world.read();
    if (lens === 'none') {
      throw new AppError('camera_unavailable');
    }
    if (cameraPermission !== 'granted') {
      throw new AppError('photo_permission_denied');
    }
    return shrunkBytesOf(await takePicture(inView));
  },
};
