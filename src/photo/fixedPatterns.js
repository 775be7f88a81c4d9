// The parts that every QR code of a size has in common.

const DARK = -1;
const LIGHT = 1;
export const UNKNOWN = 0;
// From a code's edge to its finders' centres, in modules.
export const ANCHOR_INSET = 3.5;

export const MIN_SIZE = 21;
const MAX_SIZE = 177;
const FINDER_RINGS = [DARK, DARK, LIGHT, DARK, LIGHT];
const BLURRED_FINDER_RINGS = [DARK, -0.7, -0.1, 0, 0.6];
const ALIGNMENT_RINGS = [DARK, LIGHT, DARK];
const TIMING_LINE = 6;
const EDGE_LENGTH = 21;

// The sizes that a code can have, nearest to this span first.
export function sizesNear(span) {
  const guess = span + 2 * ANCHOR_INSET;
  const sizes = [];
  for (let size = MIN_SIZE; size <= MAX_SIZE; size += 4) {
    sizes.push(size);
  }
  return sizes.sort((a, b) => Math.abs(a - guess) - Math.abs(b - guess));
}

// A pattern is {column, row, points}: each point has its offset from that module and its shade.
// Points on the corners between modules make a match fall off as soon as it slips.
function ringPoints(rings) {
  const reach = rings.length - 1;
  const shadeAt = (x, y) => rings[Math.max(Math.abs(x), Math.abs(y))];
  const centres = [];
  const corners = [];
  for (let y = -reach; y <= reach; y++) {
    for (let x = -reach; x <= reach; x++) {
      centres.push({ x, y, shade: shadeAt(x, y) });
      if (x < reach && y < reach) {
        const around =
          shadeAt(x, y) +
          shadeAt(x + 1, y) +
          shadeAt(x, y + 1) +
          shadeAt(x + 1, y + 1);
        corners.push({ x: x + 0.5, y: y + 0.5, shade: around / 4 });
      }
    }
  }
  return { centres, points: [...centres, ...corners] };
}

const FINDER = ringPoints(FINDER_RINGS);
const BLURRED_FINDER = ringPoints(BLURRED_FINDER_RINGS);
const ALIGNMENT = ringPoints(ALIGNMENT_RINGS);

export function finderPatterns(size) {
  return [
    { column: 3, row: 3, points: FINDER.points },
    { column: size - 4, row: 3, points: FINDER.points },
    { column: 3, row: size - 4, points: FINDER.points },
  ];
}

export const blurredFinderPatterns = size =>
  finderPatterns(size).map(pattern => ({
    ...pattern,
    points: BLURRED_FINDER.points,
  }));

// Towards the fourth corner, the code's last modules are darker on the whole than the border beside them.
export function edgePatterns(size) {
  const points = [];
  for (let y = 0; y > -EDGE_LENGTH; y--) {
    points.push({ x: 0, y, shade: DARK }, { x: 1, y, shade: LIGHT });
  }
  const corner = { column: size - 1, row: size - 1 };
  return [
    { ...corner, points },
    {
      ...corner,
      points: points.map(({ x, y, shade }) => ({ x: y, y: x, shade })),
    },
  ];
}

// Only the one in the fourth corner. The smallest code has none.
export function alignmentPatterns(size) {
  return size > MIN_SIZE
    ? [{ column: size - 7, row: size - 7, points: ALIGNMENT.centres }]
    : [];
}

export function timingPatterns(size) {
  const shades = Array.from({ length: size - 14 }, (_, index) =>
    index % 2 ? DARK : LIGHT,
  );
  return [
    {
      column: 7,
      row: TIMING_LINE,
      points: shades.map((shade, x) => ({ x, y: 0, shade })),
    },
    {
      column: TIMING_LINE,
      row: 7,
      points: shades.map((shade, y) => ({ x: 0, y, shade })),
    },
  ];
}

// A module map of the fixed shades, with a light border, and UNKNOWN where the data goes.
export function fixedShades(size, border) {
  const side = size + 2 * border;
  const shades = new Float32Array(side * side).fill(LIGHT);
  for (let row = border; row < border + size; row++) {
    shades.fill(UNKNOWN, row * side + border, row * side + border + size);
  }
  const patterns = [
    ...finderPatterns(size),
    ...alignmentPatterns(size),
    ...timingPatterns(size),
  ];
  for (const { column, row, points } of patterns) {
    for (const { x, y, shade } of points) {
      if (Number.isInteger(x)) {
        shades[(border + row + y) * side + border + column + x] = shade;
      }
    }
  }
  return shades;
}
