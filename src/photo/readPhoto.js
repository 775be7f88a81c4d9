import { giveWay } from '../../rules/support/slices.js';
import { openImage } from './openImage.js';
import { readPicture } from './readPicture.js';

const PROGRESS_AT_START = 0.1;
const PROGRESS_WHEN_OPEN = 0.5;

// Searches a JPEG or PNG for a QR code whose text passes `accept`. Gives that text, or null.
// Rejects with an AppError for a file that it cannot open, or when `signal` is aborted.
export async function readPhoto(bytes, accept, { onProgress, signal } = {}) {
  onProgress?.(PROGRESS_AT_START);
  await giveWay(signal);
  const picture = openImage(bytes);
  onProgress?.(PROGRESS_WHEN_OPEN);
  await giveWay(signal);
  const text = await readPicture(picture, accept, {
    onProgress: share =>
      onProgress?.(PROGRESS_WHEN_OPEN + (1 - PROGRESS_WHEN_OPEN) * share),
    signal,
  });
  // A tap on Cancel during the last step is heard only now.
  await giveWay(signal);
  onProgress?.(1);
  return text;
}
