import { AppError } from './appError.js';

const SLICE_MS = 40;

// Lets the screen draw and answer touches, and lets a request leave.
export const pause = () => new Promise(resolve => setTimeout(resolve, 0));

// Like items.map(work), for long work: it pauses often, and reports its progress from 0 to 1.
export async function mapInSlices(items, work, { onProgress, signal } = {}) {
  const results = [];
  let sliceStart = Date.now();
  for (const item of items) {
    if (Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
      onProgress?.(results.length / items.length);
      await pause();
      sliceStart = Date.now();
    }
    if (signal?.aborted) {
      throw new AppError('cancelled');
    }
    results.push(work(item));
  }
  return results;
}
