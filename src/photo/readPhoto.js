import jpeg from 'jpeg-js';
import jsQR from 'jsqr';
import UPNG from 'upng-js';
import { AppError } from '../../rules/appError.js';

function openImage(bytes) {
  try {
    if (bytes[0] === 0xff) {
      return jpeg.decode(bytes, { useTArray: true });
    }
    const png = UPNG.decode(bytes);
    return { ...png, data: UPNG.toRGBA8(png)[0] };
  } catch {
    throw new AppError('photo_damaged');
  }
}

export async function readPhoto(bytes, accept, { onProgress, signal } = {}) {
  const { data, width, height } = openImage(bytes);
  onProgress?.(0.5);
  await new Promise(resolve => setTimeout(resolve, 0));
  if (signal?.aborted) {
    throw new AppError('cancelled');
  }
  const text = jsQR(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: 'attemptBoth',
  })?.data;
  onProgress?.(1);
  return text && accept(text) ? text : null;
}
