import jpeg from 'jpeg-js';
import UPNG from 'upng-js';

export const MAGENTA = [255, 0, 255];

// The left half is magenta, and the right half transparent.
function pixelsOf(width, height) {
  const data = new Uint8Array(4 * width * height);
  for (let index = 0; index < width * height; index += 1) {
    if (index % width < width / 2) {
      data.set([...MAGENTA, 255], 4 * index);
    }
  }
  return data;
}

export const pngOf = (width, height) =>
  Buffer.from(UPNG.encode([pixelsOf(width, height).buffer], width, height, 0));

export const jpegOf = (width, height) =>
  Buffer.from(
    jpeg.encode({ data: pixelsOf(width, height), width, height }).data,
  );

// With the EXIF tag that says "turn a quarter clockwise", as Android's picker leaves it.
export const turned = file =>
  Buffer.concat([
    file.subarray(0, 2),
    Buffer.from(
      'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
      'hex',
    ),
    file.subarray(2),
  ]);

export const addressOf = (file, format = 'png') =>
  `data:image/${format};base64,${file.toString('base64')}`;

export const logoOf = (width, height) => addressOf(pngOf(width, height));

export const uploadLogo = (admin, file) =>
  admin.post('/org/logo', { base64: file.toString('base64') });
