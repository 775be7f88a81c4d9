import { showsShape } from './finders.js';
import { cross, lengthOf, meanOf, minus, moved, times } from './geometry.js';
import { fourthAnchor, measureCode } from './measureCode.js';

// A candidate is a guess at where a code lies: {anchors, span, unit, polarity, finders, score}.
// Its anchors are the centres of the top-left, top-right and bottom-left finders and the like
// point in the fourth corner. Its span is the number of modules from one anchor to the next.

const MIN_SPAN = 11;
const MAX_SPAN = 190;
// A tester's code is 33 to 41 modules wide. Among several codes, this favours finders that belong together.
const USUAL_SPAN = 32;
const MAX_UNIT_RATIO = 2.2;
// In a close-up at a slant, the nearest finder can look this many times as large as the farthest.
const MAX_CLOSE_UP_RATIO = 7;
const MAX_SIDE_RATIO = 3.5;
const MIN_CORNER_SINE = 0.55;
const MAX_SPAN_SPREAD = 0.25;
const PAIRED_FINDERS = 6;

function couldShareCode(first, second) {
  const smaller = Math.min(first.unit, second.unit);
  const larger = Math.max(first.unit, second.unit);
  const maxRatio =
    showsShape(first) && showsShape(second)
      ? MAX_CLOSE_UP_RATIO
      : MAX_UNIT_RATIO;
  return (
    first.polarity === second.polarity &&
    larger < maxRatio * smaller &&
    lengthOf(minus(first, second)) > MIN_SPAN * smaller
  );
}

function candidateAt(corner, first, second) {
  const clockwise = cross(minus(first, corner), minus(second, corner)) > 0;
  const points = clockwise ? [corner, first, second] : [corner, second, first];
  const across = minus(points[1], corner);
  const down = minus(points[2], corner);
  const area = cross(across, down);
  const sine = area / (lengthOf(across) * lengthOf(down));
  const stretch = Math.abs(Math.log(lengthOf(across) / lengthOf(down)));
  if (!(sine > MIN_CORNER_SINE && stretch < Math.log(MAX_SIDE_RATIO))) {
    return null;
  }
  const { span, spread, depths } = measureCode(points);
  if (span < MIN_SPAN || span > MAX_SPAN || spread > MAX_SPAN_SPREAD) {
    return null;
  }
  const finders = points.filter(point => point.chords);
  return {
    anchors: [...points, fourthAnchor(points, depths)],
    span,
    unit: (sine * Math.min(lengthOf(across), lengthOf(down))) / span,
    polarity: finders[0].polarity,
    finders,
    score:
      meanOf(finders.map(({ score }) => score)) -
      2 * spread -
      0.2 * stretch +
      0.5 * sine -
      0.3 * Math.abs(Math.log(span / USUAL_SPAN)),
  };
}

function pairsOf(finders) {
  return finders.flatMap((first, index) =>
    finders
      .slice(index + 1)
      .filter(second => couldShareCode(first, second))
      .map(second => [first, second]),
  );
}

const bestFirst = candidates =>
  candidates.filter(Boolean).sort((a, b) => b.score - a.score);

// At a steep tilt any of the three can be the corner.
export function groupInThrees(finders) {
  return bestFirst(
    finders.flatMap((a, index) =>
      pairsOf(
        finders.slice(index + 1).filter(other => couldShareCode(a, other)),
      ).flatMap(([b, c]) => [
        candidateAt(a, b, c),
        candidateAt(b, a, c),
        candidateAt(c, a, b),
      ]),
    ),
  );
}

// With one finder lost to glare or a shadow's edge, the other two are a side or the diagonal of a square.
export function groupInTwos(finders) {
  return bestFirst(
    pairsOf(finders.slice(0, PAIRED_FINDERS)).flatMap(([a, b]) => {
      const sideways = { x: a.y - b.y, y: b.x - a.x };
      const middle = times(moved(a, b), 0.5);
      return [1, -1].flatMap(side => [
        candidateAt(a, b, moved(a, sideways, side)),
        candidateAt(b, a, moved(b, sideways, side)),
        candidateAt(moved(middle, sideways, side / 2), a, b),
      ]);
    }),
  );
}
