import { sideOf } from './moduleMaps.js';

// A kernel says how much of each nearby module shows in a sample: {offsets (in the map), weights, bias}.
export const KERNEL_REACH = 2;
const DAMPING = 0.5;
const FAINT_SHARE = 0.03;

// Defocus and shake spread light equally both ways, so each offset shares a weight with its opposite.
function forwardOffsets(side) {
  const offsets = [];
  for (let down = 0; down <= KERNEL_REACH; down++) {
    for (let right = down ? -KERNEL_REACH : 0; right <= KERNEL_REACH; right++) {
      offsets.push(down * side + right);
    }
  }
  return offsets;
}

// Gauss-Jordan elimination. Damped normal equations need no pivoting.
function solve(rows) {
  rows.forEach((pivotRow, pivot) => {
    for (const row of rows) {
      const share = row === pivotRow ? 0 : row[pivot] / pivotRow[pivot];
      for (let column = pivot; column < row.length; column++) {
        row[column] -= share * pivotRow[column];
      }
    }
  });
  return rows.map((row, index) => row[rows.length] / row[index]);
}

// The kernel that best turns `shades` into `seen` at these places, by least squares.
export function estimateKernel(shades, seen, places) {
  const offsets = forwardOffsets(sideOf(shades));
  const biasTerm = offsets.length;
  const count = biasTerm + 1;
  const rows = Array.from({ length: count }, () => new Float64Array(count + 1));
  const terms = new Float64Array(count + 1).fill(1);
  for (const at of places) {
    for (let term = 0; term < biasTerm; term++) {
      terms[term] = shades[at + offsets[term]] + shades[at - offsets[term]];
    }
    terms[count] = seen[at];
    for (let term = 0; term < count; term++) {
      const value = terms[term];
      const row = rows[term];
      for (let other = term; value !== 0 && other <= count; other++) {
        row[other] += value * terms[other];
      }
    }
  }
  rows.forEach((row, term) => {
    row[term] += DAMPING;
    for (let other = 0; other < term; other++) {
      row[other] = rows[other][term];
    }
  });
  const solution = solve(rows);
  const own = 2 * solution[0];
  const kernel = { offsets: [0], weights: [own], bias: solution[biasTerm] };
  for (let term = 1; term < biasTerm; term++) {
    // Faint weights are mostly noise, and each one costs time.
    if (solution[term] > FAINT_SHARE * own) {
      kernel.offsets.push(offsets[term], -offsets[term]);
      kernel.weights.push(solution[term], solution[term]);
    }
  }
  return kernel;
}

// What the camera would see of these shades. The outer rings are taken as plain border.
export function applyKernel(shades, { offsets, weights, bias }) {
  const side = sideOf(shades);
  const count = offsets.length;
  const blurred = new Float32Array(shades.length).fill(
    weights.reduce((sum, weight) => sum + weight, bias),
  );
  for (let row = KERNEL_REACH; row < side - KERNEL_REACH; row++) {
    const end = (row + 1) * side - KERNEL_REACH;
    for (let at = row * side + KERNEL_REACH; at < end; at++) {
      let sum = bias;
      for (let tap = 0; tap < count; tap++) {
        sum += weights[tap] * shades[at + offsets[tap]];
      }
      blurred[at] = sum;
    }
  }
  return blurred;
}
