import { showsShape } from './finders.js';
import { cross, meanOf, minus, moved, times } from './geometry.js';

// Depths are how far from the camera the right and the lower finder lie, if the corner one lies at 1.
const FACE_ON = [1, 1];
// A finder's area shrinks with the cube of its depth.
const DEPTH_PER_SIZE = 2 / 3;
// Depths within this share of the corner's skew the finders too little to need measuring again.
const MILD_SLANT = 0.15;
const ROUNDS = 2;

// Perspective gives each finder its own size and skew. These are the code's two sides, drawn to each one's.
function sidesAtFinders([corner, right, below], [rightDepth, belowDepth]) {
  const across = minus(right, corner);
  const down = minus(below, corner);
  const diagonal = minus(below, right);
  return [
    [times(across, rightDepth), times(down, belowDepth)],
    [
      times(across, 1 / rightDepth),
      times(moved(across, diagonal, belowDepth), 1 / rightDepth),
    ],
    [
      times(moved(down, diagonal, -rightDepth), 1 / belowDepth),
      times(down, 1 / belowDepth),
    ],
  ];
}

function spansFrom(chords, [across, down]) {
  const area = cross(across, down);
  return chords.map(
    chord =>
      area /
      Math.max(Math.abs(cross(chord, across)), Math.abs(cross(chord, down))),
  );
}

// Every chord gives its own measure of the span. A finder whose measures are too long lies deeper than was assumed.
function measureAt(points, depths) {
  const sides = sidesAtFinders(points, depths);
  const measures = points
    .map(({ chords }, index) => chords && spansFrom(chords, sides[index]))
    .filter(Boolean);
  const spans = measures.map(meanOf);
  const span = meanOf(spans);
  return {
    span,
    spread: meanOf(
      measures.flat().map(measure => Math.abs(measure / span - 1)),
    ),
    depths:
      spans.length < 3
        ? depths
        : depths.map(
            (depth, index) =>
              depth * (spans[index + 1] / spans[0]) ** DEPTH_PER_SIZE,
          ),
  };
}

const isSteep = ({ depths }) =>
  depths.some(depth => Math.abs(depth - 1) > MILD_SLANT);

// Gives {span, spread, depths} for the top-left, top-right and bottom-left points of a code.
// The spread is how far the chords disagree about the span, which is little in a real code.
export function measureCode(points) {
  let measured = measureAt(points, FACE_ON);
  if (isSteep(measured) && points.every(showsShape)) {
    for (let round = 0; round < ROUNDS; round++) {
      measured = measureAt(points, measured.depths);
    }
  }
  return measured;
}

// Where perspective puts the like point in the corner that has no finder.
export function fourthAnchor([corner, right, below], [rightDepth, belowDepth]) {
  const sum = minus(moved(times(right, rightDepth), below, belowDepth), corner);
  return times(sum, 1 / (rightDepth + belowDepth - 1));
}
