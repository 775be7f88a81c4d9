import { EFFORT } from './effort.js';
import { minus, times } from './geometry.js';
import { samplerOf, shrinkArea } from './picture.js';

const PIXELS_PER_MODULE = 3;
const MARGIN_MODULES = 12;

function rangeAround(values, span, limit) {
  const low = Math.min(...values);
  const high = Math.max(...values);
  const margin = ((high - low) * MARGIN_MODULES) / span;
  return [low - margin, high + margin].map(end =>
    Math.min(limit, Math.max(0, Math.round(end))),
  );
}

// The code's part of the picture, shrunk so that one sample averages the noise over much of a module.
export function* closeUp(picture, { anchors, span, unit }) {
  const factor = Math.round(unit / PIXELS_PER_MODULE);
  if (factor < 2) {
    return { brightnessAt: samplerOf(picture), anchors };
  }
  const [left, right] = rangeAround(
    anchors.map(({ x }) => x),
    span,
    picture.width,
  );
  const [top, bottom] = rangeAround(
    anchors.map(({ y }) => y),
    span,
    picture.height,
  );
  yield (right - left) * (bottom - top) * EFFORT.averagePixel;
  return {
    brightnessAt: samplerOf(
      shrinkArea(picture, factor, { left, top, right, bottom }),
    ),
    anchors: anchors.map(anchor =>
      times(minus(anchor, { x: left, y: top }), 1 / factor),
    ),
  };
}
