import { showsShape, symmetryOf } from './finders.js';
import { lengthOf } from './geometry.js';
import { scanLine } from './scanLine.js';

const MIN_SYMMETRY = 0.55;
// A finder whose modules take this share of the picture may be so near that perspective spoils its symmetry.
// If its stripes show all round, half of what it lacks is forgiven.
const NEAR_MODULE_SHARE = 1 / 40;
const SCORE_PER_CHORD = 0.15;
const DIRECTIONS = [
  [1, 0],
  [0, 1],
  [Math.SQRT1_2, Math.SQRT1_2],
  [Math.SQRT1_2, -Math.SQRT1_2],
];
const SAMPLES_PER_MODULE = 2.5;
const CHORD_REACH = 16;
const CHORD_EDGES = { reach: 7, noise: 0 };

// One module's step along a line through the centre, or null if that line shows no finder stripes.
function measureChord(
  brightnessAt,
  { x, y, unitX, unitY, polarity },
  direction,
) {
  const dx = (direction[0] * unitX) / SAMPLES_PER_MODULE;
  const dy = (direction[1] * unitY) / SAMPLES_PER_MODULE;
  const data = [];
  for (let index = -CHORD_REACH; index <= CHORD_REACH; index++) {
    data.push(brightnessAt(x + index * dx, y + index * dy));
  }
  let chord = null;
  scanLine(
    { data, start: 0, step: 1, length: data.length },
    CHORD_EDGES,
    (centre, unit, side) => {
      if (side === polarity && Math.abs(centre - data.length / 2) < unit) {
        chord = { x: dx * unit, y: dy * unit };
      }
    },
  );
  return chord;
}

// Looks all round a spot whose one line had the right stripes. Gives a scored finder, or null.
export function inspectFinder(brightnessAt, spot, pictureSide) {
  const isNear =
    Math.max(spot.unitX, spot.unitY) > NEAR_MODULE_SHARE * pictureSide;
  const measured = symmetryOf(brightnessAt, spot);
  if (measured < MIN_SYMMETRY && !isNear) {
    return null;
  }
  const chords = DIRECTIONS.map(direction =>
    measureChord(brightnessAt, spot, direction),
  ).filter(Boolean);
  const symmetry =
    isNear && showsShape({ chords }) ? (1 + measured) / 2 : measured;
  if (chords.length === 0 || symmetry < MIN_SYMMETRY) {
    return null;
  }
  return {
    x: spot.x,
    y: spot.y,
    polarity: spot.polarity,
    unit: Math.min(...chords.map(lengthOf)),
    chords,
    score: symmetry + SCORE_PER_CHORD * chords.length,
  };
}
