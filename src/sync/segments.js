// Android cannot read a stored value of over 2 MB.
const SEGMENT_ROWS = 250;

const rowAt = (segments, place) =>
  place === undefined
    ? undefined
    : segments[Math.floor(place / SEGMENT_ROWS)]?.[place % SEGMENT_ROWS];

// Rows in arrival order. A row stays in its segment, so a change rewrites one small value.
export function createSegments(segments) {
  let places = new Map();

  function notePlaces(rows, number) {
    for (let index = 0; index < rows.length; index += 1) {
      places.set(rows[index].id, number * SEGMENT_ROWS + index);
    }
  }
  segments.forEach(notePlaces);

  // Finds rows as they are now, whatever changes later.
  function freeze() {
    const [placesNow, segmentsNow] = [places, [...segments]];
    return id => rowAt(segmentsNow, placesNow.get(id));
  }

  // Works on copies, which `commit` takes up once they are on disk.
  function plan(rows, isDropped) {
    const next = [...segments];
    const copyOf = number => {
      if (next[number] === segments[number]) {
        next[number] = [...(segments[number] ?? [])];
      }
      return next[number];
    };

    for (const row of rows) {
      const place = places.get(row.id);
      if (place === undefined) {
        const last = next.length - 1;
        copyOf(next[last]?.length < SEGMENT_ROWS ? last : last + 1).push(row);
      } else {
        copyOf(Math.floor(place / SEGMENT_ROWS))[place % SEGMENT_ROWS] = row;
      }
    }

    const dropped = [];
    if (isDropped) {
      next.forEach((segment, number) => {
        if (segment.some(isDropped)) {
          dropped.push(...segment.filter(isDropped));
          next[number] = segment.filter(row => !isDropped(row));
        }
      });
    }

    const changed = [...next.entries()].filter(
      ([number, segment]) => segment !== segments[number],
    );
    function commit() {
      // Only a drop moves rows, which `freeze` must not see.
      places = dropped.length ? new Map(places) : places;
      dropped.forEach(({ id }) => places.delete(id));
      for (const [number, segment] of changed) {
        segments[number] = segment;
        notePlaces(segment, number);
      }
      return [...rows, ...dropped].map(({ id }) => id);
    }
    return { changed, count: next.length, commit };
  }

  return {
    get: id => rowAt(segments, places.get(id)),
    freeze,
    plan,
    all: () => [].concat(...segments),
  };
}
