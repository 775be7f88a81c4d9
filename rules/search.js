import { LIMITS } from './limits.js';
import { normalized } from './support/text.js';

const NOT_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
// Letters that Unicode does not split into a plain letter and an accent.
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTERS = /[ßæœøłđıς]/g;
// Spaces, punctuation and the invisible marks that come along with pasted text.
const SEPARATORS = /[\s!-/:-@[-`{-~\u00ad\u00b7\u200b-\u202e]+/g;
const JOINERS = /['’./-]/g;
// One or two characters are part of most VINs, battery codes and phone numbers.
export const SHORTEST_CODE_PART = 3;
// The end of a phone number is the same with and without its country's code.
const PHONE_END = /^\d{1,6}(\d{9})$/;

export function foldText(text) {
  if (!NOT_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return normalized(text, 'NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter]);
}

// As long as the longest field.
const LONGEST_QUERY = LIMITS.notes;

export const wordsOf = text =>
  foldText(text.slice(0, LONGEST_QUERY)).split(SEPARATORS).filter(Boolean);

// Screens and reports print "Job 20417", in each language, and people type it so.
const JOB_WORD = /^(?:job|orden|intervention)\s+(?=\S*\d)/i;

export const wordsOfQuery = query => wordsOf(query.replace(JOB_WORD, ''));

// "F-150" and "f 150" both become "f150".
export const compact = text =>
  text ? foldText(text).replace(SEPARATORS, '') : '';

// A UPC-A matches as its 12 digits, and as the EAN-13 that has a zero in front.
const longCode = code => code?.padStart(13, '0') ?? '';

// What a search compares with. Folding costs far more than matching, so keep it. Its text has three stretches:
//   names: any part matches.
//   words: any part, but a number must be whole, or "truck 6" would find every T680.
//   codes: a part of three characters or more.
function describe(names, words, codes) {
  const folded = foldText(words.join(' '));
  // "O'Brien" is found as "o brien" and as "obrien".
  const joined = folded.replace(JOINERS, '');
  const middle = joined === folded ? folded : `${folded} ${joined}`;
  return {
    text: `${names} ${middle} ${codes}`,
    wordsAt: names.length,
    codesAt: names.length + middle.length + 1,
  };
}

export const searchTextOfAsset = (asset, groupName) =>
  describe(
    `${compact(asset.name)} ${compact(asset.plate)}`,
    [
      asset.make,
      asset.model,
      asset.year,
      asset.customerName,
      asset.customerEmail,
      asset.batteryLabels?.join(' '),
      asset.notes,
      groupName,
    ],
    `${asset.vin?.toLowerCase() ?? ''} ${longCode(asset.batteryCode)} ` +
      `${compact(asset.serial)} ${compact(asset.customerPhone)}`,
  );

export const SEARCHED_TEST_FIELDS = [
  'jobNumber',
  'notes',
  'batteryCode',
  'batterySerial',
];

export const searchTextOfTest = test =>
  describe(
    compact(test.jobNumber),
    [test.notes],
    `${longCode(test.batteryCode)} ${compact(test.batterySerial)}`,
  );

// A VIN has no I, O or Q, so beside a digit they may be misread digits.
const spellingsOf = part =>
  /\d/.test(part)
    ? [part, part.replace(/i/g, '1').replace(/[oq]/g, '0')]
    : [part];

// A code may be typed with any spacing, so a word counts as part of one together with its neighbours.
function codePartsAt(at, words) {
  const whole = words.join('');
  const parts =
    words[at].length >= SHORTEST_CODE_PART
      ? [words[at]]
      : [
          (words[at - 1] ?? '') + words[at],
          words[at] + (words[at + 1] ?? ''),
          whole,
        ];
  const usable = [...parts, PHONE_END.exec(whole)?.[1]].filter(
    part => part?.length >= SHORTEST_CODE_PART,
  );
  return [...new Set(usable.flatMap(spellingsOf))];
}

// For each word, a function that says whether a description has it.
// Its `spellings` are the texts of which a description must hold one.
export const matchersFor = words =>
  words.map((word, at) => {
    const codeParts = codePartsAt(at, words);
    const whole = /\D/.test(word) ? null : new RegExp(`(^|\\D)${word}(\\D|$)`);
    const spellings = [...new Set([word, ...codeParts])];
    function isIn(description) {
      const found = description.text.indexOf(word);
      if (found < 0 && spellings.length === 1) {
        return false;
      }
      const { text, wordsAt, codesAt } = description;
      if (
        found >= 0 &&
        found < codesAt &&
        (found < wordsAt || !whole || whole.test(text.slice(wordsAt, codesAt)))
      ) {
        return true;
      }
      for (let part = 0; part < codeParts.length; part += 1) {
        if (text.includes(codeParts[part], codesAt)) {
          return true;
        }
      }
      return false;
    }
    return { isIn, spellings };
  });
