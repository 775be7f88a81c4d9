import { giveWay } from '../../rules/support/slices.js';

export function chunksOf(list, size) {
  const chunks = [];
  for (let start = 0; start < list.length; start += size) {
    chunks.push(list.slice(start, start + size));
  }
  return chunks;
}

// Awaits `work(chunk, progress)` for each chunk, and lets the screen draw between them.
export async function forEachChunk(list, size, work) {
  for (let start = 0; start < list.length; start += size) {
    if (start > 0) {
      await giveWay();
    }
    await work(list.slice(start, start + size), start / list.length);
  }
}
