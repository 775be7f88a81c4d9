import { inspectFinder } from './inspectFinder.js';
import { samplerOf } from './picture.js';
import { scanLine } from './scanLine.js';

// How far the core reaches from pixel `at`, or NaN if it runs on past the limit as a barcode's bar does.
function coreReach(data, at, step, limit, edge, polarity) {
  let previous = data[at];
  for (let distance = 1; distance <= limit; distance++) {
    const value = data[at + distance * step];
    if ((value - edge) * polarity > 0) {
      return distance - (value - edge) / (value - previous);
    }
    previous = value;
  }
  return NaN;
}

// Scans rows or columns `from` to `to` of a picture. Columns find what a sideways shake has smeared.
export function findByStripes(
  picture,
  { byColumn, from, to, lineGap, reach, noise },
) {
  const { data, width, height, channels } = picture;
  const step = byColumn ? width * channels : channels;
  const lineStep = byColumn ? channels : width * channels;
  const length = byColumn ? height : width;
  const brightnessAt = samplerOf(picture);
  const finders = [];
  let inspected = 0;
  let line = from;

  function onStripes(along, unit, polarity) {
    const at = line * lineStep + (along | 0) * step;
    const toRing = Math.round(2 * unit) * step;
    const core = data[at];
    const ring = (data[at - toRing] + data[at + toRing]) / 2;
    if (!((ring - core) * polarity > 3 * noise)) {
      return;
    }
    const edge = (core + ring) / 2;
    const before = coreReach(data, at, -lineStep, 5 * unit, edge, polarity);
    const after = coreReach(data, at, lineStep, 5 * unit, edge, polarity);
    if (!(
      before + after > 1.2 * unit &&
      Math.abs(after - before) < unit + 1.5 * lineGap
    )) {
      return;
    }
    const across = line + 0.5 + (after - before) / 2;
    const crossUnit = (before + after) / 3;
    inspected += 1;
    const finder = inspectFinder(
      brightnessAt,
      byColumn
        ? { x: across, y: along, unitX: crossUnit, unitY: unit, polarity }
        : { x: along, y: across, unitX: unit, unitY: crossUnit, polarity },
      Math.max(width, height),
    );
    if (finder) {
      finders.push(finder);
    }
  }

  for (; line < to; line += lineGap) {
    scanLine(
      { data, start: line * lineStep, step, length },
      { reach, noise },
      onStripes,
    );
  }
  return { finders, inspected };
}
