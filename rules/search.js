import { memoizeIn } from './memoize.js';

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
const SEPARATORS = /[\s!-/:-@[-`{-~\u00ad\u200b-\u202e]+/g;
// One or two characters are part of most VINs and battery codes.
const SHORTEST_CODE_PART = 3;

export function foldText(text) {
  if (!NOT_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter]);
}

const wordsOf = text => foldText(text).split(SEPARATORS).filter(Boolean);
const compact = text => foldText(text).replace(SEPARATORS, '');

// A UPC-A matches as its 12 digits, and as the EAN-13 that has a zero in front.
const longCode = code => (code ? code.padStart(13, '0') : '');
const modelOf = ({ make, model, year }) =>
  `${make ?? ''} ${model ?? ''} ${year ?? ''}`;

export function batteryCodeMatcher(query) {
  const typed = compact(query);
  if (typed.length < SHORTEST_CODE_PART || /\D/.test(typed)) {
    return null;
  }
  return code => longCode(code).includes(typed);
}

// Folding costs far more than matching, and a search runs on every key press.
const describeModel = memoizeIn(new Map(), text => ({
  words: compact(text),
  numbers: text.match(/\d+/g) ?? [],
}));

export const describeAsset = memoizeIn(new WeakMap(), asset => ({
  asset,
  name: compact(asset.name),
  model: describeModel(modelOf(asset)),
  codes: [asset.vin, longCode(asset.batteryCode)].join(' '),
}));

// A VIN has no I, O or Q, so beside a digit they are misread digits.
const asCodePart = text =>
  /\d/.test(text) ? text.replace(/I/g, '1').replace(/[OQ]/g, '0') : text;

// Matches every word in the name, make, model and year, or a part of the VIN or battery code.
export function descriptionMatcher(query) {
  const words = wordsOf(query);
  const codePart = asCodePart(words.join('').toUpperCase());
  const mayBeCode = codePart.length >= SHORTEST_CODE_PART;
  // A number must be whole in the model, or "truck 6" would find every T680.
  const isNumber = words.map(word => !/\D/.test(word));
  return ({ name, model, codes }) => {
    for (let at = 0; at < words.length; at += 1) {
      const place = isNumber[at] ? model.numbers : model.words;
      if (!name.includes(words[at]) && !place.includes(words[at])) {
        return mayBeCode && codes.includes(codePart);
      }
    }
    return true;
  };
}

export function assetMatcher(query) {
  const matches = descriptionMatcher(query);
  return asset => matches(describeAsset(asset));
}
