export const MOST_ROWS = 50_000;
export const MOST_BYTES = 25 * 1024 * 1024;
