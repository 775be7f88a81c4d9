import { ANCHOR_INSET } from './fixedPatterns.js';
import { minus, perspectiveOnto, times } from './geometry.js';

// A module map is a square Float32Array with a number for each module of a code and of this border.
export const BORDER = 3;

export const sideOf = map => Math.round(Math.sqrt(map.length));

// Each module's brightness. `drift` holds two maps that move each sampling point, in modules.
// With a `spread`, four points that far from each centre are averaged, against noise.
export function sampleModules(
  { brightnessAt, anchors, size },
  drift,
  spread = 0,
) {
  const { xu, xv, x0, yu, yv, y0, wu, wv } = perspectiveOnto(anchors);
  const side = size + 2 * BORDER;
  const span = size - 2 * ANCHOR_INSET;
  const first = 0.5 - BORDER - ANCHOR_INSET;
  const falling = times(minus(anchors[3], anchors[0]), spread / span);
  const rising = times(minus(anchors[1], anchors[2]), spread / span);
  const samples = new Float32Array(side * side);
  for (let row = 0, at = 0; row < side; row++) {
    for (let column = 0; column < side; column++, at++) {
      const u = (first + column + (drift ? drift.right[at] : 0)) / span;
      const v = (first + row + (drift ? drift.down[at] : 0)) / span;
      const w = wu * u + wv * v + 1;
      const x = (xu * u + xv * v + x0) / w;
      const y = (yu * u + yv * v + y0) / w;
      samples[at] = spread
        ? (brightnessAt(x + falling.x, y + falling.y) +
            brightnessAt(x - falling.x, y - falling.y) +
            brightnessAt(x + rising.x, y + rising.y) +
            brightnessAt(x - rising.x, y - rising.y)) /
          4
        : brightnessAt(x, y);
    }
  }
  return samples;
}

// These filter the rows and write them as columns, so two calls cover a square.
function meanOfRows(map, reach, inset) {
  const side = sideOf(map);
  const result = new Float32Array(map.length);
  const end = side - inset;
  for (let row = 0; row < side; row++) {
    const start = row * side;
    let sum = 0;
    for (let column = 0, from = inset, to = inset; column < side; column++) {
      while (to <= column + reach && to < end) {
        sum += map[start + to++];
      }
      if (from < column - reach) {
        sum -= map[start + from++];
      }
      result[column * side + row] = sum / (to - from);
    }
  }
  return result;
}

function extremeOfRows(map, reach, sign) {
  const side = sideOf(map);
  const result = new Float32Array(map.length);
  for (let row = 0; row < side; row++) {
    const start = row * side;
    for (let column = 0; column < side; column++) {
      const last = start + (column + reach < side ? column + reach : side - 1);
      let extreme = map[last];
      for (
        let at = column > reach ? start + column - reach : start;
        at < last;
        at++
      ) {
        if ((map[at] - extreme) * sign > 0) {
          extreme = map[at];
        }
      }
      result[column * side + row] = extreme;
    }
  }
  return result;
}

// The mean within `reach` modules of each one, leaving out the map's outer `inset` rings.
export const localMean = (map, reach, inset) =>
  meanOfRows(meanOfRows(map, reach, inset), reach, inset);

export const localMax = (map, reach) =>
  extremeOfRows(extremeOfRows(map, reach, 1), reach, 1);

export const localMin = (map, reach) =>
  extremeOfRows(extremeOfRows(map, reach, -1), reach, -1);

export function product(first, second) {
  const result = new Float32Array(first.length);
  for (let at = result.length - 1; at >= 0; at--) {
    result[at] = first[at] * second[at];
  }
  return result;
}
