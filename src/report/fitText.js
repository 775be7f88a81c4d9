import { cleanLine } from '../../rules/text.js';

// The page runs no script, so long text is sized here, from generous guesses at its width.
export const LINE_HEIGHT = 1.3;
const SMALLEST_SIZE = 9;
const SMALLEST_WITH_LINE_BREAKS = 10;
const LINE_JOINER = ' · ';

const EMS_BY_LETTERS = [
  [/[ !'(),.:;Ifijlrt|·]/, 0.4],
  [/[%@MWmw]/, 1.08],
  [/[\da-z\u00e0-\u00e5\u00e7-\u00ff-]/, 0.65],
  [/[!-~]/, 0.8],
  [/[\u2190-\u2bff\ud800-\udfff]/, 1.3],
  [/[^]/, 1.08],
];
const knownEms = new Map();

function emsOf(word) {
  let ems = 0;
  for (const letter of word) {
    if (!knownEms.has(letter)) {
      knownEms.set(letter, EMS_BY_LETTERS.find(([set]) => set.test(letter))[1]);
    }
    ems += knownEms.get(letter);
  }
  return ems;
}

function rowsOf(line, emsInRow) {
  let rows = 1;
  let used = 0;
  for (const ems of line.split(' ').map(emsOf)) {
    if (used > 0 && used + ems > emsInRow) {
      rows += 1;
      used = 0;
    }
    rows += Math.floor(ems / emsInRow);
    used += (ems % emsInRow) + emsOf(' ');
  }
  return rows;
}

function largestFit(lines, { width, height, size: largest }, smallest) {
  for (let size = largest; size >= smallest; size -= 1) {
    const rows = lines.reduce(
      (sum, line) => sum + rowsOf(line, width / size - 1),
      0,
    );
    if (rows * size * LINE_HEIGHT <= height) {
      return { lines, size, splitsWords: false };
    }
  }
  return null;
}

// Fits text in a box {width, height, size} and drops none of it: smaller type comes first,
// then lines are run together, and last words are split.
export function fitText(text, box) {
  const lines = text.split('\n').map(cleanLine).filter(Boolean);
  const joined = [lines.join(LINE_JOINER)];
  const packed = [lines.join(' ')];
  return (
    largestFit(lines, box, SMALLEST_WITH_LINE_BREAKS) ??
    largestFit(joined, box, SMALLEST_SIZE) ?? {
      lines: packed,
      size: SMALLEST_SIZE,
      splitsWords: true,
    }
  );
}
