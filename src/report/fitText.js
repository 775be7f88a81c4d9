import { cleanLine } from '../../rules/support/text.js';

// The page runs no script, so text is measured here, from generous guesses at its width.
export const LINE_HEIGHT = 1.3;
const SMALLEST_SIZE = 9;
const SMALLEST_WITH_LINE_BREAKS = 10;
const LINE_JOINER = ' · ';
const WIDEST_EMS = 1.3;
const SPACE_EMS = 0.3;
// Bold type is this much wider.
const SAFETY = 1.04;

const EMS_BY_LETTERS = [
  [/[ !',.:;Iijl|·’í\u00a0\u202f]/, SPACE_EMS],
  [/[()/frt]/, 0.4],
  [/[%@MWmw]/, 1],
  [/[a-z\u00e0-\u00e5\u00e7-\u00ff–-]/, 0.59],
  [/[\d+−]/, 0.63],
  [/[!-~]/, 0.76],
  [/[\u2190-\u2bff\ud800-\udfff]/, WIDEST_EMS],
  [/[^]/, 1.04],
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
  return ems * SAFETY;
}

export const textWidth = (text, size) => emsOf(text) * size;

function rowsOf(line, emsInRow) {
  if (line.length * WIDEST_EMS <= emsInRow) {
    return 1;
  }
  let rows = 1;
  let used = 0;
  for (const ems of line.split(' ').map(emsOf)) {
    if (used > 0 && used + ems > emsInRow) {
      rows += 1;
      used = 0;
    }
    // A word that is wider than the row leaves up to a letter spare in each row that it fills.
    const filled = ems > emsInRow ? Math.floor(ems / (emsInRow - 1)) : 0;
    rows += filled;
    used += ems - filled * (emsInRow - 1) + SPACE_EMS;
  }
  return rows;
}

// The most that one paragraph can take of a page's height, in pixels.
export const textHeight = (text, { width, size }) =>
  text ? rowsOf(text, width / size) * size * LINE_HEIGHT : 0;

function setAt(size, lines, width) {
  const heights = lines.map(line => textHeight(line, { width, size }));
  return { lines, size, height: heights.reduce((sum, each) => sum + each, 0) };
}

function largestFit(lines, { width, height, size: largest }, smallest) {
  const widestWord = Math.max(...lines.join(' ').split(' ').map(emsOf));
  const keepsWordsWhole = Math.floor(width / widestWord);
  const first = Math.max(SMALLEST_SIZE, Math.min(largest, keepsWordsWhole));
  for (let size = first; size >= Math.min(first, smallest); size -= 1) {
    const set = setAt(size, lines, width);
    if (set.height <= height) {
      return set;
    }
  }
  return null;
}

// Sets text in a box {width, height, size}, with no letter dropped and no word broken that could stay whole.
// Smaller type comes first, then lines are run together, and last the box grows.
export function fitText(text, box) {
  const lines = text.split('\n').map(cleanLine).filter(Boolean);
  const joined = [lines.join(LINE_JOINER)];
  return (
    largestFit(lines, box, SMALLEST_WITH_LINE_BREAKS) ??
    largestFit(joined, box, SMALLEST_SIZE) ??
    setAt(SMALLEST_SIZE, joined, box.width)
  );
}
