import { BORDER, localMax, localMean, localMin } from './moduleMaps.js';

const evenLight = samples => localMean(samples, 3, BORDER - 1);

// Spreading the extremes and drawing them back keeps a shadow's edge where it is, which a mean would smear.
function betweenExtremes(samples, reach, midpoint) {
  const black = localMax(localMin(samples, reach), reach);
  return localMin(localMax(samples, reach), reach).map((white, at) =>
    midpoint(black[at], white),
  );
}

// Glare lifts black far more than white, which is already near the sensor's limit.
const glare = samples =>
  betweenExtremes(
    samples,
    2,
    (black, white) => 0.45 * black + 0.55 * white - 0.25,
  );

// Shadows and moiré bands scale the light, so the midpoint is a geometric one.
const shadow = samples =>
  betweenExtremes(samples, 2, (black, white) => Math.sqrt((black + 1) * white));

// For a sharp picture. Each turns samples into the level, for each module, that parts dark from light.
export const THRESHOLDS = [evenLight, glare, shadow];
