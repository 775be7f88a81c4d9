// Assets' work summaries, stored so that Home's tiles need no old test.
// A mark says that they agree with the stored records. It is removed before any record is written,
// and it names the release, because another's rules may sum up the same tests differently.
export async function openStoredSummaries({ disk, keys, crashes, release }) {
  let isMarked = true;
  // After a failed write, the disk may hold part of what memory does not.
  let hasFailed = false;
  // One Map for each stored value.
  let storedParts = null;

  try {
    const [mark] = await disk.read([keys.summariesMark]);
    isMarked = mark !== null;
    if (isMarked && mark.release === release) {
      const partKeys = Array.from({ length: mark.partCount }, (_, number) =>
        keys.summariesPart(number),
      );
      storedParts = (await disk.read(partKeys)).map(pairs => new Map(pairs));
    }
  } catch (error) {
    crashes.record('summaries_unreadable', error);
  }

  const unmarking = write => async list => {
    if (isMarked) {
      await disk.remove([keys.summariesMark]);
      isMarked = false;
    }
    await write(list).catch(error => {
      hasFailed = true;
      throw error;
    });
  };

  async function store(parts) {
    const changed = parts.flatMap((part, number) =>
      part === storedParts?.[number]
        ? []
        : [[keys.summariesPart(number), [...part]]],
    );
    if (!hasFailed && (changed.length > 0 || !isMarked)) {
      const mark = { release, partCount: parts.length };
      await disk.write([...changed, [keys.summariesMark, mark]]);
      [isMarked, storedParts] = [true, parts];
    }
  }

  return {
    // Null unless they can be trusted.
    parts: () => (isMarked ? storedParts : null),
    areOnDisk: () => storedParts !== null,
    store,
    // What the cache and the outbox write through.
    recordsDisk: {
      ...disk,
      write: unmarking(disk.write),
      remove: unmarking(disk.remove),
    },
  };
}
