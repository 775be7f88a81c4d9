import { times } from './geometry.js';

// A finder is one of the three ringed squares in a code's corners: {x, y, polarity, chords, unit, score}.
// Each chord is one module's step along a line through its centre, and `unit` is the shortest, in pixels.

// With fewer than three chords, a finder that perspective has warped can't be told from a false one.
export const showsShape = ({ chords }) => chords?.length >= 3;

// Points spread evenly over half a finder, in modules from its centre.
const PROBE_COUNT = 18;
const PROBES = Array.from({ length: PROBE_COUNT }, (_, index) => {
  const radius = 0.5 + (3.7 * index) / (PROBE_COUNT - 1);
  const angle = index * 0.618 * Math.PI;
  return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
});

const PROBE_SPREAD = {
  x: PROBES.reduce((sum, { x }) => sum + x * x, 0),
  y: PROBES.reduce((sum, { y }) => sum + y * y, 0),
};

// A finder looks the same turned half round, whatever the tilt or blur. 1 is perfect.
export function symmetryOf(brightnessAt, { x, y, unitX, unitY }) {
  let sum = 0;
  let sumSquares = 0;
  let gapSquares = 0;
  let slopeX = 0;
  let slopeY = 0;
  for (let index = 0; index < PROBE_COUNT; index++) {
    const probe = PROBES[index];
    const dx = probe.x * unitX;
    const dy = probe.y * unitY;
    const here = brightnessAt(x + dx, y + dy);
    const opposite = brightnessAt(x - dx, y - dy);
    const both = here + opposite;
    const gap = here - opposite;
    sum += both;
    sumSquares += both * both;
    gapSquares += gap * gap;
    slopeX += gap * probe.x;
    slopeY += gap * probe.y;
  }
  // Glare adds an even slope of light, which is mostly forgiven.
  const slope =
    (slopeX * slopeX) / PROBE_SPREAD.x + (slopeY * slopeY) / PROBE_SPREAD.y;
  const unlike = gapSquares - 0.85 * slope;
  const alike = sumSquares - (sum * sum) / PROBE_COUNT;
  return (alike - unlike) / (alike + unlike + 1);
}

export const scaledFinder = (finder, factor) => ({
  ...finder,
  ...times(finder, factor),
  chords: finder.chords.map(chord => times(chord, factor)),
  unit: finder.unit * factor,
});

// Sizes must agree too: on a coarse LCD, the nine dots of a core pass for a smaller finder.
function isSameFinder(first, second) {
  const near = 2 * Math.min(first.unit, second.unit);
  return (
    Math.abs(first.x - second.x) < near &&
    Math.abs(first.y - second.y) < near &&
    Math.max(first.unit, second.unit) < 0.85 * near &&
    first.polarity === second.polarity
  );
}

// The best sighting of each finder, best first.
export function bestFinders(finders, count) {
  const best = [];
  for (const finder of [...finders].sort((a, b) => b.score - a.score)) {
    if (
      best.length < count &&
      !best.some(other => isSameFinder(finder, other))
    ) {
      best.push(finder);
    }
  }
  return best;
}
