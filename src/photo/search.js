import { EFFORT } from './effort.js';
import { bestFinders } from './finders.js';
import { finderPatterns, sizesNear } from './fixedPatterns.js';
import { lengthOf, minus } from './geometry.js';
import { groupInThrees, groupInTwos } from './groupFinders.js';
import { meanMatch } from './matchPatterns.js';
import { enlarge, samplerOf } from './picture.js';
import { readCandidate } from './readCandidate.js';
import { sweepsOver } from './sweeps.js';

const THUMBNAIL_SIDE = 320;
const THUMBNAIL_MARGIN = 16;
const FINDERS_TO_KEEP = 24;
const CANDIDATES_TO_MATCH = 12;
const CANDIDATES_TO_READ = 4;
// A code that failed is read again only if a later sweep fits it this much better.
const WORTHWHILE_GAIN = 0.04;

// How well the finders must match before any fitting. Standards drop once no sweep is left.
const PROMISING = [{ group: groupInThrees, minMatch: 0.45 }];
const LONG_SHOTS = [
  { group: groupInTwos, minMatch: 0.4 },
  { group: groupInThrees, minMatch: 0.2 },
];

const within = (first, second, distance) =>
  lengthOf(minus(first, second)) < distance;

const liesOn = (candidate, other, { corners, modules }) =>
  candidate.anchors
    .slice(0, corners)
    .every((anchor, index) =>
      within(anchor, other.anchors[index], modules * candidate.unit),
    );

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

function* searchPicture(picture, accept) {
  const brightnessAt = samplerOf(picture);
  const tried = [];
  // The finders of codes that were read but not accepted.
  const foreign = [];
  const isFree = finder =>
    !foreign.some(other => within(finder, other, 3 * other.unit));
  let finders = [];

  function* read(candidate) {
    const earlier = tried.filter(other =>
      liesOn(candidate, other, { corners: 3, modules: 4 }),
    );
    if (
      !candidate.finders.every(isFree) ||
      earlier.some(other =>
        liesOn(candidate, other, { corners: 4, modules: 1 }),
      )
    ) {
      return null;
    }
    const scoreToBeat = Math.max(
      0,
      ...earlier.map(({ score }) => score + WORTHWHILE_GAIN),
    );
    const { text, score } = yield* readCandidate(
      picture,
      candidate,
      scoreToBeat,
    );
    tried.push({ ...candidate, score });
    if (text && !accept(text)) {
      foreign.push(...candidate.finders);
      return null;
    }
    return text;
  }

  function* readGroups(groupings) {
    for (const { group, minMatch } of groupings) {
      yield EFFORT.groupFinders;
      const best = group(finders)
        .slice(0, CANDIDATES_TO_MATCH)
        .map(candidate => ({
          candidate,
          match: roughMatch(brightnessAt, candidate),
        }))
        .filter(({ match }) => match > minMatch)
        .sort((a, b) => b.match - a.match)
        .slice(0, CANDIDATES_TO_READ);
      for (const { candidate } of best) {
        const text = yield* read(candidate);
        if (text) {
          return text;
        }
      }
    }
    return null;
  }

  for (const sweep of sweepsOver(picture)) {
    const seen = yield* sweep;
    finders = bestFinders(
      [...finders, ...seen].filter(isFree),
      FINDERS_TO_KEEP,
    );
    const text = yield* readGroups(PROMISING);
    if (text) {
      return text;
    }
  }
  return yield* readGroups(LONG_SHOTS);
}

// Returns the first accepted text in the picture, or null. On the way it yields the effort
// of each step, so that its caller can pause, show progress or give up.
export function* search(picture, accept) {
  const text = yield* searchPicture(picture, accept);
  if (text || Math.max(picture.width, picture.height) > THUMBNAIL_SIDE) {
    return text;
  }
  // A code saved by a program may have one pixel a module and no border.
  return yield* searchPicture(enlarge(picture, THUMBNAIL_MARGIN), accept);
}
