import { EFFORT } from './effort.js';
import { findSpots, finderAround } from './findByCore.js';
import { findByStripes } from './findByStripes.js';
import { scaledFinder } from './finders.js';
import { shrink } from './picture.js';

// A sweep looks over the picture once, at one scale. It yields its effort and returns the finders it saw.

const GLANCE_PIXELS = 200_000;
const COARSE_PIXELS = 400_000;
const LARGE_PIXELS = 600_000;
const MIN_LEVEL_SIDE = 36;
const BAND_PIXELS = 30_000;
const SPOTS_TO_MATCH = 50;
// Sensor noise to disregard at full size, in grey levels. Shrinking divides it.
const NOISE = 3;

function* sweepStripes(level, factor, options) {
  const [lines, length] = options.byColumn
    ? [level.width, level.height]
    : [level.height, level.width];
  const band = options.lineGap * Math.ceil(BAND_PIXELS / length);
  const seen = [];
  for (let from = 0; from < lines; from += band) {
    const to = Math.min(lines, from + band);
    const { finders, inspected } = findByStripes(level, {
      ...options,
      from,
      to,
    });
    seen.push(...finders.map(finder => scaledFinder(finder, factor)));
    yield (
      ((to - from) / options.lineGap) * length * EFFORT.scanPixel +
      inspected * EFFORT.testSymmetry +
      finders.length * EFFORT.measureChords
    );
  }
  return seen;
}

function* sweepCores(level, detailed, factor) {
  const { spots, inspected } = findSpots(level, detailed, (2 * NOISE) / factor);
  yield (
    level.width * level.height * EFFORT.scanPixel +
    inspected * EFFORT.testSymmetry
  );
  const seen = [];
  for (const spot of spots.slice(0, SPOTS_TO_MATCH)) {
    seen.push(finderAround(detailed, spot));
    yield EFFORT.matchSpot;
  }
  return seen.filter(Boolean).map(finder => scaledFinder(finder, factor / 2));
}

// The cheapest and likeliest first. Most photos need only the first.
export function* sweepsOver(picture) {
  const { width, height } = picture;
  const pixelsAt = factor => (width * height) / factor ** 2;
  const glance = Math.max(
    1,
    Math.round(Math.sqrt(pixelsAt(1) / GLANCE_PIXELS)),
  );
  yield sweepStripes(shrink(picture, glance), glance, {
    lineGap: 2,
    reach: 8,
    noise: 2,
  });

  const levels = { 1: picture };
  const factors = [1];
  for (
    let factor = 2;
    Math.min(width, height) / factor >= MIN_LEVEL_SIDE;
    factor *= 2
  ) {
    levels[factor] = shrink(levels[factor / 2], 2);
    factors.unshift(factor);
  }
  const stripes = (factor, byColumn) =>
    sweepStripes(levels[factor], factor, {
      byColumn,
      lineGap: pixelsAt(factor) > LARGE_PIXELS ? 2 : 1,
      reach: factor === 1 ? 5 : 7,
      noise: NOISE / factor,
    });
  const coarse = factors.filter(
    factor => pixelsAt(factor) <= COARSE_PIXELS && factor > 1,
  );
  const fine = factors.slice(coarse.length);
  yield* coarse.flatMap(factor => [
    stripes(factor, false),
    stripes(factor, true),
  ]);
  yield* coarse.map(factor =>
    sweepCores(levels[factor], levels[factor / 2], factor),
  );
  yield* fine.map(factor => stripes(factor, false));
  yield* fine.map(factor => stripes(factor, true));
}
