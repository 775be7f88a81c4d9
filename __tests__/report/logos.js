import UPNG from 'upng-js';

export const MAGENTA = [255, 0, 255];

// A PNG's data address. Its left half is magenta, and its right half transparent.
export function logoOf(width, height) {
  const data = new Uint8Array(4 * width * height);
  for (let index = 0; index < width * height; index += 1) {
    if (index % width < width / 2) {
      data.set([...MAGENTA, 255], 4 * index);
    }
  }
  const bytes = Buffer.from(UPNG.encode([data.buffer], width, height, 0));
  return `data:image/png;base64,${bytes.toString('base64')}`;
}
