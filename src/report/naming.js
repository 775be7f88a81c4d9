// Control and direction marks, and what a file system or a file address gives a meaning to.
// eslint-disable-next-line no-control-regex
const UNFIT_FOR_FILE_NAMES =
  /[\x00-\x1f\x7f-\x9f"#%*/:<>?\\|\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
// At four bytes a letter, the whole name stays under the 255 bytes that phones allow.
const LONGEST_PART = 40;

export function oneLine(text) {
  return text.replace(/\s+/g, ' ').trim();
}

function namePart(text) {
  const letters = [...oneLine(text.replace(UNFIT_FOR_FILE_NAMES, ' '))];
  return letters
    .slice(0, LONGEST_PART)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
}

export function pdfName(parts) {
  return `${parts
    .map(part => namePart(part ?? ''))
    .filter(Boolean)
    .join(' - ')}.pdf`;
}

// Taken from the test's id, so that every phone gives the same number, offline too.
export function reportNumber({ id }) {
  return `${id.slice(-8, -4)}-${id.slice(-4)}`.toUpperCase();
}
