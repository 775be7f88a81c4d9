import {
  ANCHOR_INSET,
  alignmentPatterns,
  blurredFinderPatterns,
  edgePatterns,
  finderPatterns,
  timingPatterns,
} from './fixedPatterns.js';
import { minus, moved } from './geometry.js';
import { bestMatching, meanMatch } from './matchPatterns.js';

const FOURTH = 3;
const COMPASS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
];
const MAX_MOVES = 4;
const SEARCH_REACH = 4;
const PLACES_TO_COMPARE = 6;

// The grid with some of its anchors moved, in modules.
function nudged(
  { brightnessAt, anchors: from, size, polarity },
  indexes,
  right,
  down,
) {
  const span = size - 2 * ANCHOR_INSET;
  const anchors = from.slice();
  for (const index of indexes) {
    const across = moved(from[index], minus(from[1], from[0]), right / span);
    anchors[index] = moved(across, minus(from[2], from[0]), down / span);
  }
  return { brightnessAt, anchors, size, polarity };
}

// Walks anchors, in ever smaller steps, while the patterns match better.
function climb(start, indexes, patterns, steps) {
  let grid = start;
  let best = meanMatch(grid, patterns);
  for (const step of steps) {
    for (const [right, down] of COMPASS) {
      for (let move = 0; move < MAX_MOVES; move++) {
        const next = nudged(grid, indexes, right * step, down * step);
        const match = meanMatch(next, patterns);
        if (!(match > best)) {
          break;
        }
        grid = next;
        best = match;
      }
    }
  }
  return grid;
}

function placesAround(grid, indexes, step) {
  const grids = [];
  for (let down = -SEARCH_REACH; down <= SEARCH_REACH; down += step) {
    for (let right = -SEARCH_REACH; right <= SEARCH_REACH; right += step) {
      grids.push(nudged(grid, indexes, right, down));
    }
  }
  return grids;
}

const centreFinders = (start, finders, steps) =>
  finders.reduce(
    (grid, finder, index) => climb(grid, [index], [finder], steps),
    start,
  );

// The shapes of the two finders that were seen point towards the third, which is then sought nearby.
export function placeLostFinder(start, lost) {
  const finders = finderPatterns(start.size);
  const seen = finders.filter((_, index) => index !== lost);
  const moving = lost === 0 ? [lost] : [lost, FOURTH];
  const grid = climb(start, moving, seen, [4, 2, 1]);
  const places = bestMatching(
    placesAround(grid, moving, 0.8),
    [finders[lost]],
    PLACES_TO_COMPARE,
  );
  const guides = [...finders, ...timingPatterns(grid.size)];
  return bestMatching(
    [climb(grid, moving, guides, [0.5]), start, ...places],
    guides,
    1,
  )[0];
}

// Moves the anchors until all the fixed patterns match best.
export function fitSharpGrid(start) {
  const finders = finderPatterns(start.size);
  const guides = [
    ...finders,
    ...timingPatterns(start.size),
    ...edgePatterns(start.size),
  ];
  const alignment = alignmentPatterns(start.size);
  const all = [...guides, ...alignment];
  let grid = centreFinders(start, finders, [0.3]);
  grid = climb(grid, [FOURTH], finders, [2]);
  grid = climb(grid, [FOURTH], guides, [1, 0.5]);
  if (alignment.length > 0) {
    const places = bestMatching(
      placesAround(grid, [FOURTH], 2 / 3),
      alignment,
      PLACES_TO_COMPARE,
    );
    [grid] = bestMatching([grid, ...places], all, 1);
  }
  return climb(centreFinders(grid, finders, [0.12]), [FOURTH], all, [0.25]);
}

// Heavy blur erases or even inverts the fine patterns, which leaves the finders' outlines and the code's edges.
export function fitBlurredGrid(start) {
  const finders = blurredFinderPatterns(start.size);
  const edges = edgePatterns(start.size);
  const guides = [...finders, ...edges];
  const centred = centreFinders(start, finders, [0.3, 0.1]);
  const places = bestMatching(
    placesAround(centred, [FOURTH], 1),
    edges,
    PLACES_TO_COMPARE,
  );
  return climb(
    bestMatching(places, guides, 1)[0],
    [FOURTH],
    guides,
    [0.5, 0.2],
  );
}
