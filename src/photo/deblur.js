import { KERNEL_REACH, applyKernel, estimateKernel } from './blurKernel.js';
import { UNKNOWN } from './fixedPatterns.js';
import {
  BORDER,
  localMean,
  product,
  sampleModules,
  sideOf,
} from './moduleMaps.js';

const ROUNDS = 7;
const SAMPLE_SPREAD = 0.2;
// How many modules each way are averaged.
const FIRST_LIGHTING_REACH = 4;
const BRIGHTNESS_REACH = 2;
const CONTRAST_REACH = 7;
const DRIFT_GAIN = 1.5;
const MAX_DRIFT_STEP = 0.3;
// Early passes hold shades back from deciding; later ones push them to dark or light.
const PASSES = 14;
const PUSHES = Array.from(
  { length: PASSES },
  (_, pass) => 0.92 + 0.38 * (pass / (PASSES - 1)) ** 2,
);
// Shades are firmed up by this much before the blur is estimated from them.
const FIRMING = 1.5;

const clamp = (value, limit) =>
  value > limit ? limit : value < -limit ? -limit : value;

function listPlaces(fixed) {
  const side = sideOf(fixed);
  const places = { all: [], unknown: [], wellKnown: [] };
  for (let row = KERNEL_REACH; row < side - KERNEL_REACH; row++) {
    for (let column = KERNEL_REACH; column < side - KERNEL_REACH; column++) {
      const at = row * side + column;
      places.all.push(at);
      if (fixed[at] === UNKNOWN) {
        places.unknown.push(at);
      } else if (
        fixed[at - 1] &&
        fixed[at + 1] &&
        fixed[at - side] &&
        fixed[at + side]
      ) {
        places.wellKnown.push(at);
      }
    }
  }
  return places;
}

// With nothing decided yet, any patch of a code is taken to be half dark.
function levelBlindly(samples) {
  const mean = localMean(samples, FIRST_LIGHTING_REACH, BORDER);
  const centred = samples.map((value, at) => value - mean[at]);
  const variance = localMean(
    product(centred, centred),
    FIRST_LIGHTING_REACH,
    BORDER,
  );
  return centred.map((value, at) => value / Math.sqrt(variance[at] + 0.01));
}

// Takes out the local brightness and contrast that best explain the samples by the expected view.
function levelAgainst(samples, expected) {
  const around = map => localMean(map, BRIGHTNESS_REACH, KERNEL_REACH);
  const meanSample = around(samples);
  const meanExpected = around(expected);
  const detail = samples.map((value, at) => value - meanSample[at]);
  const expectedDetail = expected.map((value, at) => value - meanExpected[at]);
  const products = localMean(
    product(detail, expectedDetail),
    CONTRAST_REACH,
    KERNEL_REACH,
  );
  const squares = localMean(
    product(expectedDetail, expectedDetail),
    CONTRAST_REACH,
    KERNEL_REACH,
  );
  return meanExpected.map((mean, at) =>
    products[at] > 0.01
      ? mean + (detail[at] * squares[at]) / products[at]
      : mean,
  );
}

// Adjusts each unknown shade in turn so that the blurred shades look more like what was seen.
function settleShades(shades, seen, kernel, unknown) {
  const { offsets, weights } = kernel;
  const count = offsets.length;
  const energy = weights.reduce((sum, weight) => sum + weight * weight, 1e-6);
  const errors = applyKernel(shades, kernel).map(
    (value, at) => seen[at] - value,
  );
  for (const push of PUSHES) {
    for (let index = 0; index < unknown.length; index++) {
      const at = unknown[index];
      let pull = 0;
      for (let tap = 0; tap < count; tap++) {
        pull += weights[tap] * errors[at + offsets[tap]];
      }
      const shade = shades[at];
      const change = clamp((shade + pull / energy) * push, 1) - shade;
      if (change !== 0) {
        shades[at] += change;
        for (let tap = 0; tap < count; tap++) {
          errors[at + offsets[tap]] -= weights[tap] * change;
        }
      }
    }
  }
}

// Optical flow from the expected view to the seen one shows where the grid has slipped or the code is bent.
function followDrift(drift, seen, expected, reach) {
  const around = map => localMean(map, reach, KERNEL_REACH);
  const errors = seen.map((value, at) => value - expected[at]);
  for (const [shifts, step] of [
    [drift.right, 1],
    [drift.down, sideOf(seen)],
  ]) {
    const slopes = new Float32Array(seen.length);
    for (let at = step; at < slopes.length - step; at++) {
      slopes[at] = (expected[at + step] - expected[at - step]) / 2;
    }
    const slips = around(product(errors, slopes));
    const weights = around(product(slopes, slopes));
    for (let at = 0; at < shifts.length; at++) {
      shifts[at] -= clamp(
        (DRIFT_GAIN * slips[at]) / (weights[at] + 0.01),
        MAX_DRIFT_STEP,
      );
    }
    // Unsmoothed, ripples in the drift grow from round to round.
    shifts.set(localMean(shifts, reach - 2, KERNEL_REACH));
  }
}

// Yields ever better shades for a blurred or bent code. The fixed patterns give a first estimate of
// the blur; each round's shades then improve the estimates of blur, lighting and drift for the next.
// `gamma` turns the file's values back into the light that the blur mixed.
export function* deblur(grid, fixed, { gamma, driftReach }) {
  const places = listPlaces(fixed);
  const drift = {
    right: new Float32Array(fixed.length),
    down: new Float32Array(fixed.length),
  };
  const sampleLight = () =>
    sampleModules(grid, drift, SAMPLE_SPREAD).map(
      value => grid.polarity * value ** gamma,
    );
  const shades = fixed.slice();
  let samples = sampleLight();
  let seen = levelBlindly(samples);
  let kernel = estimateKernel(fixed, seen, places.wellKnown);
  for (let round = 0; round < ROUNDS; round++) {
    if (round > 0) {
      const firm = shades.map(shade => clamp(shade * FIRMING, 1));
      kernel = estimateKernel(firm, seen, places.all);
      const expected = applyKernel(firm, kernel);
      followDrift(drift, levelAgainst(samples, expected), expected, driftReach);
      samples = sampleLight();
      seen = levelAgainst(samples, expected);
    }
    settleShades(shades, seen, kernel, places.unknown);
    yield shades;
  }
}
