import { finderPatterns, sizesNear } from './fixedPatterns.js';
import { meanMatch } from './matchPatterns.js';
import { samplerOf } from './picture.js';

const CANDIDATES_TO_MATCH = 12;
// Enough for the six ways in which two finders can belong to a square.
const CANDIDATES_TO_KEEP = 6;

// The match of the candidate's worst finder, at the better of its two likeliest sizes.
function roughMatch(brightnessAt, { anchors, span, polarity, finders }) {
  const matchAt = size =>
    Math.min(
      ...finderPatterns(size)
        .filter((_, index) => finders.includes(anchors[index]))
        .map(pattern =>
          meanMatch({ brightnessAt, anchors, size, polarity }, [pattern]),
        ),
    );
  return Math.max(...sizesNear(span).slice(0, 2).map(matchAt));
}

// The few candidates that deserve the cost of fitting a grid, likeliest first.
export function shortlist(picture, candidates, minMatch) {
  const brightnessAt = samplerOf(picture);
  return candidates
    .slice(0, CANDIDATES_TO_MATCH)
    .map(candidate => ({
      ...candidate,
      match: roughMatch(brightnessAt, candidate),
    }))
    .filter(({ match }) => match > minMatch)
    .sort((a, b) => b.match + b.score - a.match - a.score)
    .slice(0, CANDIDATES_TO_KEEP);
}
