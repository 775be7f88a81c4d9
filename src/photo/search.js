import { EFFORT } from './effort.js';
import { bestFinders } from './finders.js';
import { MIN_SIZE } from './fixedPatterns.js';
import { lengthOf, minus } from './geometry.js';
import { groupInThrees, groupInTwos } from './groupFinders.js';
import { enlarge } from './picture.js';
import { readCandidate } from './readCandidate.js';
import { shortlist } from './shortlist.js';
import { sweepsOver } from './sweeps.js';

const THUMBNAIL_SIDE = 320;
const THUMBNAIL_MARGIN = 16;
const FINDERS_TO_KEEP = 24;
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

function* searchPicture(picture, accept) {
  const tried = [];
  // The finders of codes that were read but not accepted.
  const foreign = [];
  const isFree = finder =>
    !foreign.some(other => within(finder, other, 3 * other.unit));
  let finders = [];

  const isNew = candidate =>
    candidate.finders.every(isFree) &&
    !tried.some(other => liesOn(candidate, other, { corners: 4, modules: 1 }));

  function* read(candidate) {
    const earlier = tried.filter(other =>
      liesOn(candidate, other, { corners: 3, modules: 4 }),
    );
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
      const candidates = group(finders.filter(isFree));
      for (const candidate of shortlist(picture, candidates, minMatch)) {
        const text = isNew(candidate) && (yield* read(candidate));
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
  if (Math.min(picture.width, picture.height) < MIN_SIZE) {
    return null;
  }
  const text = yield* searchPicture(picture, accept);
  if (text || Math.max(picture.width, picture.height) > THUMBNAIL_SIDE) {
    return text;
  }
  // A code saved by a program may have one pixel a module and no border.
  return yield* searchPicture(enlarge(picture, THUMBNAIL_MARGIN), accept);
}
