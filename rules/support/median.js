// Null for no values.
export function median(values) {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted.length > 0
    ? (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2
    : null;
}
