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
function withoutTextMark(cell) {
  return cell[0] === "'" && NEEDS_MARK.test(cell) ? cell.slice(1) : cell;
}

// ="007" is how some programs keep a cell as text. After a space, a CSV parser leaves quotation marks on.
const STILL_QUOTED = /^(?:=|\s+)"((?:[^"]|"")*)"\s*$/;
// A row of dashes or other punctuation is only a divider.
const CONTENT = /[^\s!-/:-@[-`{-~]/;

export function plainText(cell) {
  const quoted = cell.includes('"') && STILL_QUOTED.exec(cell);
  return withoutTextMark(
    (quoted ? quoted[1].replace(/""/g, '"') : cell).trim(),
  );
}

export const hasContent = cells => cells.some(cell => CONTENT.test(cell));

// Battery labels share a cell. A lone label ends in a bar where its comma could be taken for a separator.
export function joinLabels(labels) {
  const text = labels.join(' | ').trim();
  return labels.length === 1 && /[,;]/.test(text) ? `${text} |` : text;
}

export const splitLabels = text =>
  text.split(text.includes('|') ? '|' : /[,;\n]/);
