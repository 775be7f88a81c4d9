const { abs } = Math;

// How far, in modules, the stripes may stray from a finder's 1:1:3:1:1.
const TOLERANCE = 0.7;

// Calls onStripes(centre, moduleWidth, polarity) wherever a line of pixels crosses a finder's stripes.
// Polarity is 1 for dark on light and -1 for light on dark. An edge is where the line crosses its
// own mean over `reach` pixels each way, by more than `noise`; it is placed to a fraction of a pixel.
export function scanLine(
  { data, start, step, length },
  { reach, noise },
  onStripes,
) {
  const span = 2 * reach + 1;
  const margin = Math.round(noise * span);
  const last = start + (length - 1) * step;
  const ahead = reach * step;
  const behind = ahead + step;
  let sum = (reach + 1) * data[start];
  for (let at = start; at < start + ahead; at += step) {
    sum += data[at < last ? at : last];
  }
  // The last six edges, oldest first. The line's start counts as one, for codes cropped close.
  let e0 = NaN;
  let e1 = NaN;
  let e2 = NaN;
  let e3 = NaN;
  let e4 = NaN;
  let e5 = 0;
  let side = 1;
  let previous = 0;
  for (let at = start; at <= last; at += step) {
    const entering = at + ahead;
    const leaving = at - behind;
    sum +=
      data[entering < last ? entering : last] -
      data[leaving > start ? leaving : start];
    const depth = sum - data[at] * span;
    if (depth * side > margin || at === last) {
      const overshoot = previous * depth < 0 ? depth / (depth - previous) : 1;
      e0 = e1;
      e1 = e2;
      e2 = e3;
      e3 = e4;
      e4 = e5;
      e5 = (at - start) / step + 0.5 - overshoot;
      side = -side;
      const core = e3 - e2;
      if (core > e2 - e1 && core > e4 - e3 && core > 2) {
        // Like edges are compared, since blur and glare thicken one colour at the other's cost.
        const unit = (e5 + e4 - e1 - e0) / 12;
        const slack = unit * TOLERANCE;
        if (
          core > 1.8 * unit &&
          abs(e2 - e0 - 2 * unit) < slack &&
          abs(e5 - e3 - 2 * unit) < slack &&
          abs(e3 - e1 - 4 * unit) < slack &&
          abs(e4 - e2 - 4 * unit) < slack
        ) {
          onStripes((e1 + e2 + e3 + e4) / 4, unit, side);
        }
      }
    }
    previous = depth;
  }
}
