import { AppError } from '../../rules/support/appError.js';
import { imageFormatOf } from '../../rules/support/imageFiles.js';
import { damaged, tooLarge, unsupported } from './fileErrors.js';
import { MAX_MEGABYTES } from './limits.js';
import { openJpeg } from './openJpeg.js';
import { openPng } from './openPng.js';

const OPENERS = { jpeg: openJpeg, png: openPng };
const OTHER_IMAGES =
  /^(GIF8|BM.{4}\0{4}|II\*\0|MM\0\*|RIFF.{4}WEBP|.{4}ftyp(hei|hev|mif|msf|avi)|.{4}JXL |\xff\n)/s;

// File bytes to a picture, or an AppError that names what is wrong with the file.
export function openImage(bytes) {
  if (bytes.length === 0) {
    throw new AppError('photo_empty');
  }
  if (bytes.length > MAX_MEGABYTES * 1e6) {
    throw tooLarge();
  }
  const start = String.fromCharCode(...bytes.subarray(0, 12));
  const format = imageFormatOf(bytes);
  if (!format) {
    throw OTHER_IMAGES.test(start)
      ? unsupported()
      : new AppError('photo_not_an_image');
  }
  try {
    return OPENERS[format](bytes);
  } catch (error) {
    throw error instanceof AppError ? error : damaged();
  }
}
