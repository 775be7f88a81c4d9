export const minus = (a, b) => ({ x: a.x - b.x, y: a.y - b.y });

export const times = ({ x, y }, factor) => ({ x: x * factor, y: y * factor });

export const moved = (point, direction, distance = 1) => ({
  x: point.x + direction.x * distance,
  y: point.y + direction.y * distance,
});

export const cross = (a, b) => a.x * b.y - a.y * b.x;

export const lengthOf = ({ x, y }) => Math.sqrt(x * x + y * y);

export const meanOf = values =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

// The perspective view that takes the unit square's corners to these four points:
// (u, v) lands on ((xu u + xv v + x0) / w, (yu u + yv v + y0) / w), where w = wu u + wv v + 1.
export function perspectiveOnto([topLeft, topRight, bottomLeft, bottomRight]) {
  const right = minus(topRight, bottomRight);
  const bottom = minus(bottomLeft, bottomRight);
  const skew = minus(minus(topLeft, topRight), bottom);
  const wu = cross(skew, bottom) / cross(right, bottom);
  const wv = cross(right, skew) / cross(right, bottom);
  return {
    xu: topRight.x * (1 + wu) - topLeft.x,
    xv: bottomLeft.x * (1 + wv) - topLeft.x,
    x0: topLeft.x,
    yu: topRight.y * (1 + wu) - topLeft.y,
    yv: bottomLeft.y * (1 + wv) - topLeft.y,
    y0: topLeft.y,
    wu,
    wv,
  };
}
