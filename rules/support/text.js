// The first group keeps whole surrogate pairs, so only half an emoji is dropped.
const UNSTORABLE =
  // eslint-disable-next-line no-control-regex
  /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff\u0000-\u0008\u000e-\u001f\u007f-\u009f\u200b\ufeff]/g;
const LINE_BREAK = /\r\n?|[\v\f\u2028\u2029]/g;

// Far beyond any field's limit, however its accents are spelled.
const LONGEST_NORMALIZED = 4000;
// No language stacks so many accents on one letter.
const PILE_OF_ACCENTS = /[\p{M}\uff9e\uff9f]{31}/u;

// Use this instead of normalize(), whose time grows with the square of a run of accents.
export const normalized = (text, form) =>
  text.length > LONGEST_NORMALIZED || PILE_OF_ACCENTS.test(text)
    ? text
    : text.normalize(form);

// Drops what a paste or a cut-off emoji leaves behind, which PostgreSQL would refuse.
export function cleanParagraphs(text) {
  const storable = text.replace(UNSTORABLE, '$1').replace(LINE_BREAK, '\n');
  return normalized(storable.trim(), 'NFC');
}

export function cleanLine(text) {
  return cleanParagraphs(text).replace(/\s+/g, ' ');
}

// An emoji counts as one character, as it does in PostgreSQL.
export function isLongerThan(text, limit) {
  return text.length > limit && [...text].length > limit;
}
