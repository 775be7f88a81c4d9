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
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter]);
}

const wordsOf = text => foldText(text).split(SEPARATORS).filter(Boolean);
const compact = text => foldText(text).replace(SEPARATORS, '');

// Folding costs far more than matching, and a search runs on every key press.
const descriptions = new WeakMap();

function describe(asset) {
  if (!descriptions.has(asset)) {
    const model = [asset.make, asset.model, asset.year].join(' ');
    descriptions.set(asset, {
      name: compact(asset.name),
      model: compact(model),
      modelNumbers: model.match(/\d+/g) ?? [],
    });
  }
  return descriptions.get(asset);
}

// A UPC-A matches as its 12 digits, and as the EAN-13 that has a zero in front.
export function batteryCodeMatcher(query) {
  const typed = compact(query);
  if (typed.length < SHORTEST_CODE_PART || /\D/.test(typed)) {
    return null;
  }
  return code => Boolean(code) && code.padStart(13, '0').includes(typed);
}

// Matches every word in the name, make, model and year, or a part of the VIN or battery code.
export function assetMatcher(query) {
  const words = wordsOf(query);
  const vinPart = words.join('').toUpperCase();
  const matchesCode = batteryCodeMatcher(query);
  // A number must be whole in the model, or "truck 6" would find every T680.
  const places = words.map(word =>
    /\D/.test(word) ? 'model' : 'modelNumbers',
  );
  return asset => {
    const described = describe(asset);
    const hasWord = (word, index) =>
      described.name.includes(word) || described[places[index]].includes(word);
    return Boolean(
      words.every(hasWord) ||
      (vinPart.length >= SHORTEST_CODE_PART && asset.vin?.includes(vinPart)) ||
      matchesCode?.(asset.batteryCode),
    );
  };
}
