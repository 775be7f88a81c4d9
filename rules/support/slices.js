import { AppError } from './appError.js';

// A pause costs up to a frame on a phone, so they are spaced out.
export const WORK_BETWEEN_PAUSES_MS = 50;

// Lets the screen draw and take taps. A resolved promise would not.
export async function giveWay(signal) {
  await new Promise(resolve => setTimeout(resolve, 0));
  if (signal?.aborted) {
    throw new AppError('cancelled');
  }
}

// Like items.map(work), for long work: it pauses often, and reports its progress from 0 to 1.
export async function mapInSlices(items, work, { onProgress, signal } = {}) {
  const results = [];
  let pausedAt = Date.now();
  for (const item of items) {
    if (Date.now() - pausedAt >= WORK_BETWEEN_PAUSES_MS) {
      onProgress?.(results.length / items.length);
      await giveWay(signal);
      pausedAt = Date.now();
    }
    results.push(work(item));
  }
  return results;
}

// mapInSlices' options for one stage of longer work, which fills the progress bar between two marks.
export const partOf = ({ onProgress, signal } = {}, from, to) => ({
  signal,
  onProgress: progress => onProgress?.(from + progress * (to - from)),
});
