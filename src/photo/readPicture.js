import { AppError } from '../../rules/appError.js';
import { MAX_EFFORT } from './effort.js';
import { search } from './search.js';

// A pause costs up to a frame on a phone, so they are spaced out.
const WORK_BETWEEN_PAUSES_MS = 80;

// Lets the screen draw and take taps. A resolved promise would not.
export async function giveWay(signal) {
  await new Promise(resolve => setTimeout(resolve, 0));
  if (signal?.aborted) {
    throw new AppError('cancelled');
  }
}

// Runs the search until it ends or its effort is spent.
export async function readPicture(
  picture,
  accept,
  { onProgress, signal } = {},
) {
  const steps = search(picture, accept);
  let pausedAt = Date.now();
  for (let effort = 0; effort < MAX_EFFORT;) {
    if (Date.now() - pausedAt >= WORK_BETWEEN_PAUSES_MS) {
      onProgress?.(effort / MAX_EFFORT);
      await giveWay(signal);
      pausedAt = Date.now();
    }
    const { done, value } = steps.next();
    if (done) {
      return value;
    }
    effort += value;
  }
  return null;
}
