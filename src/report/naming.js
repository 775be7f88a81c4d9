import { cleanLine } from '../../rules/support/text.js';

// Direction marks, and what a file system or a file address gives a meaning to.
const UNFIT_FOR_FILE_NAMES =
  /["#%*/:<>?\\|\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
// At four bytes a letter, the whole name stays under the 255 bytes that phones allow.
const LONGEST_PART = 40;

function namePart(text) {
  const letters = [...cleanLine(text.replace(UNFIT_FOR_FILE_NAMES, ' '))];
  return letters
    .slice(0, LONGEST_PART)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
}

export const fileStem = parts =>
  parts
    .map(part => namePart(part ?? ''))
    .filter(Boolean)
    .join(' - ');

export const pdfName = parts => `${fileStem(parts)}.pdf`;
