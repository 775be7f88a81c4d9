import { ANCHOR_INSET } from './fixedPatterns.js';
import { perspectiveOnto } from './geometry.js';

// A grid lays a code's modules over a picture: {brightnessAt, anchors, size, polarity}.

// The correlation, from -1 to 1, between a pattern and what the picture shows in its place.
function matchOf(
  { brightnessAt, size, polarity },
  view,
  { column, row, points },
) {
  const { xu, xv, x0, yu, yv, y0, wu, wv } = view;
  const span = size - 2 * ANCHOR_INSET;
  const left = column + 0.5 - ANCHOR_INSET;
  const top = row + 0.5 - ANCHOR_INSET;
  const count = points.length;
  let seen = 0;
  let seenSquares = 0;
  let wanted = 0;
  let wantedSquares = 0;
  let products = 0;
  for (let index = 0; index < count; index++) {
    const { x, y, shade } = points[index];
    const u = (left + x) / span;
    const v = (top + y) / span;
    const w = wu * u + wv * v + 1;
    const value = brightnessAt(
      (xu * u + xv * v + x0) / w,
      (yu * u + yv * v + y0) / w,
    );
    seen += value;
    seenSquares += value * value;
    wanted += shade;
    wantedSquares += shade * shade;
    products += value * shade;
  }
  const spreads =
    (count * seenSquares - seen * seen) *
    (count * wantedSquares - wanted * wanted);
  return (
    (polarity * (count * products - seen * wanted)) / Math.sqrt(spreads + 1)
  );
}

export function meanMatch(grid, patterns) {
  const view = perspectiveOnto(grid.anchors);
  return (
    patterns.reduce((sum, pattern) => sum + matchOf(grid, view, pattern), 0) /
    patterns.length
  );
}

export function bestMatching(grids, patterns, count) {
  return grids
    .map(grid => ({ grid, match: meanMatch(grid, patterns) }))
    .sort((a, b) => b.match - a.match)
    .slice(0, count)
    .map(({ grid }) => grid);
}
