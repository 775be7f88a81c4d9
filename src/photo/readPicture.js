import { giveWay, WORK_BETWEEN_PAUSES_MS } from '../../rules/support/slices.js';
import { MAX_EFFORT } from './effort.js';
import { search } from './search.js';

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
