import { chunksOf } from '../chunks.js';
import { createQueue } from '../queue.js';

// Older SQLite binds at most 999 values in one query.
export const KEYS_PER_CALL = 500;
// A cache's values are large, and a copy holds these in memory.
const KEYS_PER_COPY = 20;

// JSON over the storage adapter. Calls are queued, because Android runs them in any order.
export function createDisk(storage) {
  const inTurn = createQueue();
  const inChunks = (list, call, size = KEYS_PER_CALL) =>
    inTurn(async () => {
      for (const chunk of chunksOf(list, size)) {
        await call(chunk);
      }
    });

  async function readTexts(keys) {
    const texts = [];
    await inChunks(keys, async chunk => {
      const found = await storage.getMany(chunk);
      texts.push(...chunk.map(key => found[key]));
    });
    return texts;
  }

  async function copyChunk(pairs) {
    const texts = await storage.getMany(pairs.map(([from]) => from));
    await storage.setMany(
      Object.fromEntries(pairs.map(([from, to]) => [to, texts[from]])),
    );
  }

  const keysUnder = async prefix =>
    (await inTurn(() => storage.getAllKeys())).filter(key =>
      key.startsWith(prefix),
    );

  return {
    keysUnder,
    readTexts,
    // A missing key reads as null.
    read: async keys => (await readTexts(keys)).map(text => JSON.parse(text)),
    // Writes [key, value] pairs in order. Up to KEYS_PER_CALL of them are one transaction.
    write: pairs =>
      inChunks(pairs, chunk =>
        storage.setMany(
          Object.fromEntries(
            chunk.map(([key, value]) => [key, JSON.stringify(value)]),
          ),
        ),
      ),
    // Takes [from, to] pairs of keys.
    copy: pairs => inChunks(pairs, copyChunk, KEYS_PER_COPY),
    remove: keys => inChunks(keys, chunk => storage.removeMany(chunk)),
  };
}
