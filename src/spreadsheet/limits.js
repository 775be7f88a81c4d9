const MEGABYTE = 2 ** 20;

export const MOST_BYTES = 25 * MEGABYTE;
export const MOST_UNPACKED_MEGABYTES = 40;
export const MOST_UNPACKED_BYTES = MOST_UNPACKED_MEGABYTES * MEGABYTE;
export const MOST_CSV_ROWS = 50_000;
export const MOST_SHEET_ROWS = 25_000;
export const MOST_COLUMNS = 150;
export const MOST_SHEETS = 40;
// The headings may come after a title and some remarks.
export const HEADINGS_WITHIN_ROWS = 30;

export const MOST_EXPORTED_SHEET_ROWS = 50_000;
