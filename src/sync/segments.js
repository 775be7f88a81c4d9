// Android cannot read a stored value of over 2 MB.
const SEGMENT_ROWS = 250;

const numberOf = place => Math.floor(place / SEGMENT_ROWS);

// Rows in arrival order. A row stays in its segment, so a change rewrites one small value.
export function createSegments(idOf) {
  const segments = [];
  const places = new Map();

  function put(number, rows) {
    segments[number] = rows;
    for (let at = 0; at < rows.length; at += 1) {
      places.set(idOf(rows[at]), number * SEGMENT_ROWS + at);
    }
  }

  function get(id) {
    const place = places.get(id);
    return place === undefined
      ? undefined
      : segments[numberOf(place)][place % SEGMENT_ROWS];
  }

  // `changed` has new copies of segments by number, which `commit` takes up once they are on disk.
  function plan(rows, droppedIds) {
    const changed = new Map();
    function copyOf(number) {
      if (!changed.has(number)) {
        changed.set(number, [...(segments[number] ?? [])]);
      }
      return changed.get(number);
    }

    let end = segments.length * SEGMENT_ROWS;
    end -= SEGMENT_ROWS - (segments.at(-1)?.length ?? SEGMENT_ROWS);
    for (const row of rows) {
      const place = places.get(idOf(row)) ?? end++;
      copyOf(numberOf(place))[place % SEGMENT_ROWS] = row;
    }

    const isKept = row => !droppedIds.has(idOf(row));
    new Set([...droppedIds].map(id => numberOf(places.get(id)))).forEach(
      number => changed.set(number, copyOf(number).filter(isKept)),
    );

    // Tells `onChange(id, isNew)` of each row that changed.
    function commit(onChange) {
      rows.map(idOf).forEach(id => onChange(id, !places.has(id)));
      droppedIds.forEach(id => {
        places.delete(id);
        onChange(id, false);
      });
      changed.forEach((segment, number) => put(number, segment));
    }
    return { changed, count: Math.ceil(end / SEGMENT_ROWS), commit };
  }

  return {
    put,
    get,
    plan,
    size: () => places.size,
    all: () => [].concat(...segments.filter(Boolean)),
  };
}
