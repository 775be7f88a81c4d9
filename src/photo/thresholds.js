import { BORDER, localMax, localMean, localMin } from './moduleMaps.js';

const evenLight = samples => localMean(samples, 3, BORDER - 1);

// Spreading the extremes and drawing them back keeps a shadow's edge where it is, which a mean would smear.
function betweenExtremes(samples, { reach, blackShare }) {
  const black = localMax(localMin(samples, reach), reach);
  const white = localMin(localMax(samples, reach), reach);
  // Shadows scale the light, so modules on the edge are settled by smoothing logarithms.
  const levels = white.map((value, at) =>
    Math.log1p(value + blackShare * (black[at] - value)),
  );
  return localMean(levels, 1, 0).map((mean, at) =>
    Math.expm1((mean + levels[at]) / 2),
  );
}

const glareOrMoire = samples =>
  betweenExtremes(samples, { reach: 1, blackShare: 0.62 });

const shadow = samples =>
  betweenExtremes(samples, { reach: 3, blackShare: 0.52 });

// For a sharp picture. Each turns samples into the level, for each module, that parts dark from light.
export const THRESHOLDS = [evenLight, glareOrMoire, shadow];
