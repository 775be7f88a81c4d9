import { cross, lengthOf, meanOf, minus, moved, times } from './geometry.js';

// A candidate is a guess at where a code lies: {anchors, span, unit, polarity, finders, score}.
// Its anchors are the centres of the top-left, top-right and bottom-left finders and the like
// point in the fourth corner. Its span is the number of modules from one anchor to the next.

const MIN_SPAN = 11;
const MAX_SPAN = 190;
// A tester's code is 33 to 41 modules wide. Among several codes, this favours finders that belong together.
const USUAL_SPAN = 32;
const MAX_UNIT_RATIO = 2.2;
const MAX_SIDE_RATIO = 3.5;
const MIN_CORNER_SINE = 0.55;
const MAX_SPAN_SPREAD = 0.25;
const PAIRED_FINDERS = 6;

function couldShareCode(first, second) {
  const smaller = Math.min(first.unit, second.unit);
  const larger = Math.max(first.unit, second.unit);
  return (
    first.polarity === second.polarity &&
    larger < MAX_UNIT_RATIO * smaller &&
    lengthOf(minus(first, second)) > MIN_SPAN * smaller
  );
}

// The finder that looks smaller is farther away, which tells where perspective puts the fourth corner.
function fourthAnchor([corner, right, below], spans) {
  const [rightDepth, belowDepth] = [1, 2].map(index =>
    spans.length === 3 ? (spans[index] / spans[0]) ** (2 / 3) : 1,
  );
  const sum = minus(moved(times(right, rightDepth), below, belowDepth), corner);
  return times(sum, 1 / (rightDepth + belowDepth - 1));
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
  // Every chord gives its own measure of the span. In a real code they agree.
  const finders = points.filter(point => point.chords);
  const measures = finders.map(({ chords }) =>
    chords.map(
      chord =>
        area /
        Math.max(Math.abs(cross(chord, across)), Math.abs(cross(chord, down))),
    ),
  );
  const spans = measures.map(meanOf);
  const span = meanOf(spans);
  const spread = meanOf(
    measures.flat().map(measure => Math.abs(measure / span - 1)),
  );
  if (span < MIN_SPAN || span > MAX_SPAN || spread > MAX_SPAN_SPREAD) {
    return null;
  }
  return {
    anchors: [...points, fourthAnchor(points, spans)],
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
