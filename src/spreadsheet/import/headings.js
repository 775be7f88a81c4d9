import { wordsOf } from '../../../rules/search.js';
import { WORDS } from '../../locales/index.js';
import {
  HEADINGS,
  KEY_WORDS,
  OTHER_SUBJECTS,
  PADDING_WORDS,
} from './headingWords.js';
import { kindInText } from './kindWords.js';

// How surely a heading names a field.
export const SCORES = { own: 100, listed: 90, padded: 65, keyWord: 40 };

const LONGEST_HEADING = 120;
const REMARK = /[([][^)\]]*[)\]]?/g;
const NUMBER_WORD = /^(?:number|num|nbr|nr|nro|numero)$/;
const IDENTIFIER_WORD =
  /^(?:no|id|tag|code?|codigo|ref|reference|referencia|name|nom|nombre)$/;
const ASSET_WORD =
  /^(?:veh|vehicle|asset|equip|equipment|eq|unit|fleet|truck|apparatus|vehiculo|equipo|unidad|vehicule|unite|materiel)$/;
const SMALL_WORD =
  /^(?:of|the|or|and|de|del|du|des|d|la|le|l|el|en|o|ou|y|et|required|optional|obligatorio|opcional|obligatoire|facultatif)$/;

function wordsOfHeading(heading) {
  const spaced = heading
    .slice(0, LONGEST_HEADING)
    .replace(REMARK, ' ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/#|\bn\.?\s?[°º]/gi, ' no ')
    .replace(/[_*’]/g, ' ');
  return wordsOf(spaced)
    .filter(word => !SMALL_WORD.test(word))
    .map(word => (NUMBER_WORD.test(word) ? 'no' : word));
}

export const spellingOf = heading => wordsOfHeading(heading).join('');

const ownLabelsOf = field =>
  Object.values(WORDS).flatMap(({ csv, assetForm, groups }) => {
    const elsewhere = {
      batteryLabels: [assetForm.labels],
      testIntervalDays: [groups.interval.title, groups.interval.label],
    };
    return [csv.columns[field], assetForm[field], ...(elsewhere[field] ?? [])];
  });

function buildVocabulary() {
  const spellings = new Map();
  function add(heading, field, score) {
    const spelling = spellingOf(heading ?? '');
    if (spelling) {
      spellings.set(spelling, { [field]: score, ...spellings.get(spelling) });
    }
  }
  for (const [field, others] of Object.entries(HEADINGS)) {
    [field, ...ownLabelsOf(field)].forEach(own => add(own, field, SCORES.own));
    others
      .split(',')
      .forEach((other, rank) => add(other, field, SCORES.listed - rank / 4));
  }
  return {
    spellings,
    keyWords: new Map(
      Object.entries(KEY_WORDS).flatMap(([field, list]) =>
        wordsOf(list).map(word => [word, field]),
      ),
    ),
    otherSubjects: new Set(OTHER_SUBJECTS.split(',').flatMap(wordsOf)),
    padding: new Set(wordsOf(PADDING_WORDS)),
  };
}

let built;
const vocabulary = () => (built ??= buildVocabulary());

// "Current Truck #" is "Truck #", and "Base Name" is "Base".
function withoutPadding(words) {
  const { spellings, padding } = vocabulary();
  const bare = words.filter(word => !padding.has(word));
  return (
    (padding.has(words[0]) && spellings.get(words.slice(1).join(''))) ||
    spellings.get(bare.join(''))
  );
}

export const exactFieldsOf = heading =>
  vocabulary().spellings.get(spellingOf(heading));

export const isOfAnotherSubject = heading =>
  wordsOfHeading(heading).some(word => vocabulary().otherSubjects.has(word));

export const namesAnIdentifier = heading =>
  wordsOfHeading(heading).some(word => IDENTIFIER_WORD.test(word));

// As "UPS ID" or "Generator #" does.
const numbersAKind = words =>
  words.length === 2 &&
  IDENTIFIER_WORD.test(words[1]) &&
  kindInText(words[0]).sure;

// As "County Equip. No" does.
const numbersAnAsset = words =>
  ASSET_WORD.test(words.at(-2)) && IDENTIFIER_WORD.test(words.at(-1));

// The fields that a heading may name, as {field: score}.
export function fieldsOfHeading(heading) {
  const exact = exactFieldsOf(heading) ?? exactFieldsOf(heading.split('\n')[0]);
  if (exact) {
    return exact;
  }
  const { keyWords } = vocabulary();
  const words = wordsOfHeading(heading);
  const padded = Object.entries(withoutPadding(words) ?? {}).map(
    ([field, score]) => [field, score - SCORES.listed + SCORES.padded],
  );
  if (padded.length > 0 || isOfAnotherSubject(heading)) {
    return Object.fromEntries(padded);
  }
  if (numbersAKind(words)) {
    return { name: SCORES.keyWord };
  }
  const fields = words.flatMap(word => keyWords.get(word) ?? []);
  if (fields.length === 0 && numbersAnAsset(words)) {
    fields.push('name');
  }
  return Object.fromEntries(fields.map(field => [field, SCORES.keyWord]));
}

// How many different fields a row would name, were it the headings.
export const countKnownFields = cells =>
  new Set(
    cells
      .filter(Boolean)
      .flatMap(cell => Object.keys(fieldsOfHeading(cell)).slice(0, 1)),
  ).size;
