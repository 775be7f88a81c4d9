import { closeUp } from './closeUp.js';
import { deblur } from './deblur.js';
import { decodeModules } from './decodeModules.js';
import { EFFORT } from './effort.js';
import { fitBlurredGrid, fitSharpGrid, placeLostFinder } from './fitGrid.js';
import {
  finderPatterns,
  fixedShades,
  sizesNear,
  timingPatterns,
} from './fixedPatterns.js';
import { meanOf } from './geometry.js';
import { meanMatch } from './matchPatterns.js';
import { BORDER, sampleModules } from './moduleMaps.js';
import { THRESHOLDS } from './thresholds.js';

const SIZES_TO_TRY = 3;
const HOPELESS_FINDERS = 0.4;
const FAIR_FINDER = 0.55;
const SHARP_FINDERS = 0.8;
const CRISP_FINDERS = 0.93;
const FAIR_TIMING = 0.3;
const SURE_TIMING = 0.7;
const CLOSE_SCORES = 0.1;

// Cameras' tone curves differ, and a printed code may be bent, so the second try assumes otherwise.
const USUAL_BLUR = { gamma: 1.2, driftReach: 8 };
const OTHER_BLUR = { gamma: 2.2, driftReach: 5 };

// Finders of different codes, or a wrongly guessed one, have no timing lines between them.
// Only blur, which softens the finders too, excuses that.
function isWorthReading(finders, timings) {
  if (Math.min(...finders) < FAIR_FINDER) {
    return meanOf(finders) > FAIR_FINDER && Math.min(...timings) > FAIR_TIMING;
  }
  return meanOf(finders) < CRISP_FINDERS || meanOf(timings) > FAIR_TIMING;
}

function fitFrom(start) {
  const grid = fitSharpGrid(start);
  const matchOf = pattern => meanMatch(grid, [pattern]);
  const finders = finderPatterns(grid.size).map(matchOf);
  const timings = timingPatterns(grid.size).map(matchOf);
  const finderMatch = meanOf(finders);
  const timingMatch = meanOf(timings);
  // Blur can invert the timing pattern, so it counts for less.
  const score = finderMatch + timingMatch / 4;
  return {
    start,
    grid,
    finderMatch,
    score,
    isSure: finderMatch > SHARP_FINDERS && timingMatch > SURE_TIMING,
    isCode: isWorthReading(finders, timings),
  };
}

// The span is only a guess, so the nearest sizes compete. Best first.
function* fitSizes(view, { anchors, finders, span, polarity }) {
  const lost = anchors
    .slice(0, 3)
    .findIndex(anchor => !finders.includes(anchor));
  const fits = [];
  for (const size of sizesNear(span).slice(0, SIZES_TO_TRY)) {
    let start = { ...view, size, polarity };
    if (lost !== -1) {
      yield EFFORT.fitGrid;
      start = placeLostFinder(start, lost);
    }
    yield EFFORT.fitGrid;
    fits.push(fitFrom(start));
    const [best] = fits.sort((a, b) => b.score - a.score);
    if (best.isSure || best.finderMatch < HOPELESS_FINDERS) {
      break;
    }
  }
  return fits;
}

function* readSharp(grid) {
  const fixed = fixedShades(grid.size, BORDER);
  const samples = sampleModules(grid);
  for (const threshold of THRESHOLDS) {
    yield fixed.length * EFFORT.decodeModule;
    const levels = threshold(samples);
    const text = decodeModules(
      samples.map((value, at) => (value - levels[at]) * grid.polarity),
      fixed,
    );
    if (text) {
      return text;
    }
  }
  return null;
}

function* readBlurred(grid, blur) {
  const fixed = fixedShades(grid.size, BORDER);
  for (const shades of deblur(grid, fixed, blur)) {
    yield fixed.length * (EFFORT.deblurModule + EFFORT.decodeModule);
    const text = decodeModules(shades, fixed);
    if (text) {
      return text;
    }
  }
  return null;
}

// Made one at a time, since most codes need only the first.
function* readingsOf([best, rival]) {
  yield readSharp(best.grid);
  const blurred = best.isSure ? best.grid : fitBlurredGrid(best.start);
  const isSharp = best.finderMatch > SHARP_FINDERS;
  yield readBlurred(isSharp ? best.grid : blurred, USUAL_BLUR);
  yield readBlurred(isSharp ? blurred : best.grid, OTHER_BLUR);
  if (rival?.score > best.score - CLOSE_SCORES) {
    yield readBlurred(fitBlurredGrid(rival.start), USUAL_BLUR);
  }
}

// Gives {text, score}. A code is read only if its grid fits better than `scoreToBeat`, an earlier try's.
export function* readCandidate(picture, candidate, scoreToBeat) {
  const view = yield* closeUp(picture, candidate);
  const fits = yield* fitSizes(view, candidate);
  const [{ isCode, score }] = fits;
  if (!isCode || score <= scoreToBeat) {
    return { text: null, score: 0 };
  }
  for (const reading of readingsOf(fits)) {
    const text = yield* reading;
    if (text) {
      return { text, score };
    }
  }
  return { text: null, score };
}
