import { listsBy } from '../../../rules/support/listsBy.js';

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

  // A new copy of one segment, or null if it would be the same. `commit(onChange)` takes it up once it
  // is on disk, and tells `onChange(id, isNew)` of each row that changed.
  function draft(number, placed, isDropped) {
    const before = segments[number] ?? [];
    const copy = [...before];
    const dropped = new Set(isDropped ? before.filter(isDropped) : []);
    placed.forEach(({ place, row }) => {
      dropped.delete(copy[place % SEGMENT_ROWS]);
      copy[place % SEGMENT_ROWS] = row;
    });
    const rows =
      dropped.size > 0 ? copy.filter(row => !dropped.has(row)) : copy;

    function commit(onChange) {
      segments[number] = rows;
      placed.forEach(({ id, place }) => {
        onChange(id, !places.has(id));
        places.set(id, place);
      });
      dropped.forEach(row => {
        places.delete(idOf(row));
        onChange(idOf(row), false);
      });
      if (dropped.size > 0) {
        put(number, rows);
      }
    }
    return placed.length + dropped.size > 0 ? { number, rows, commit } : null;
  }

  // Plans to store `rows`, and to drop any other that `isDropped`. Those are looked for beside
  // `droppedIds`, or everywhere if that is null. Each of the `steps` gives one segment's draft.
  function plan(rows, isDropped, droppedIds) {
    let end = segments.length * SEGMENT_ROWS;
    end -= SEGMENT_ROWS - (segments.at(-1)?.length ?? SEGMENT_ROWS);
    const placed = listsBy(
      rows.map(row => {
        const id = idOf(row);
        return { id, row, place: places.get(id) ?? end++ };
      }),
      ({ place }) => numberOf(place),
    );
    const searched = new Set(
      droppedIds?.filter(get).map(id => numberOf(places.get(id))) ??
        segments.keys(),
    );
    const steps = [...new Set([...searched, ...placed.keys()])].map(
      number => () =>
        draft(
          number,
          placed.get(number) ?? [],
          searched.has(number) && isDropped,
        ),
    );
    return { steps, count: Math.ceil(end / SEGMENT_ROWS) };
  }

  return {
    put,
    get,
    plan,
    size: () => places.size,
    all: () => [].concat(...segments.filter(Boolean)),
  };
}
