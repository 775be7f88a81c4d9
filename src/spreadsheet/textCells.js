const FORMULA = String.raw`[=+@-]`;
const NUMBER_OR_DATE = String.raw`[$€£(.]?\d[\d .,:/%()e+-]*(?:[ap]m)?$`;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const NAMED_DATE = String.raw`(?:${MONTH}[ -]?\d+|\d+[ -]?${MONTH})$`;

// What a spreadsheet would run or convert, such as =A1, 007 or MAR-01, after any apostrophes.
const NEEDS_MARK = new RegExp(
  `^'*(?:${FORMULA}|${NUMBER_OR_DATE}|${NAMED_DATE}|(?:true|false)$)`,
  'i',
);

// A leading apostrophe keeps a cell as text in every spreadsheet.
export function markAsText(text) {
  return text && NEEDS_MARK.test(text) ? `'${text}` : text;
}

// The exact inverse, so the apostrophe of '68 Mustang stays.
export function withoutTextMark(cell) {
  return cell[0] === "'" && NEEDS_MARK.test(cell) ? cell.slice(1) : cell;
}
