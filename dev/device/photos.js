import { AppError } from '../../rules/appError.js';
import { PICKER_MAX_SIDE, PICKER_QUALITY } from '../../src/photo/limits.js';
import { takePicture } from '../scene/feed.js';
import { world } from '../world.js';
import { bytesOf, chooseFile } from './chooseFile.js';

// Like a phone's picker, this shrinks a large picture and hands any other file over as it is.
async function shrunkBytesOf(file) {
  const picture = await createImageBitmap(file).catch(() => null);
  const longSide = picture ? Math.max(picture.width, picture.height) : 0;
  if (longSide <= PICKER_MAX_SIDE) {
    return bytesOf(file);
  }
  const [width, height] = [picture.width, picture.height].map(side =>
    Math.ceil((side * PICKER_MAX_SIDE) / longSide),
  );
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  return bytesOf(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: PICKER_QUALITY }),
  );
}

export const photos = {
  async pickFromGallery() {
    const file = await chooseFile('image/*');
    return file && shrunkBytesOf(file);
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
