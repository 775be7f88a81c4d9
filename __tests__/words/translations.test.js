import { AppError } from '../../rules/support/appError.js';
import { createTranslator, errorText, WORDS } from '../../src/locales/index.js';

function flatten(words, path = []) {
  return typeof words === 'string'
    ? [[path.join('.'), words]]
    : Object.entries(words).flatMap(([key, inner]) =>
        flatten(inner, [...path, key]),
      );
}

// A language may spell out "one" instead of printing the count.
const placeholdersIn = text =>
  [...new Set(text.match(/{{(?!count\b)\w+/g))].sort();
const shapeOf = language =>
  Object.fromEntries(
    flatten(WORDS[language]).map(([key, text]) => [key, placeholdersIn(text)]),
  );

test.each(['es', 'fr'])(
  '%s has every English key, with the same placeholders, and no others',
  language => {
    expect(shapeOf(language)).toEqual(shapeOf('en'));
  },
);

test.each([
  ['es', 'matrícula', /\bplacas?\b/i],
  ['es', 'fusionar', /combin[aó]/i],
  ['es', 'instalar', /\bmontar\b/i],
  ['es', 'sustituir', /reemplaz/i],
  ['es', '« »', /[“”]/],
  ['fr', 'plaque', /immat/i],
  ['fr', 'intervention', /^ordre|d’ordre/i],
  ['fr', 'n°', /nº/i],
])('%s always says %s, and never a synonym', (language, _word, synonym) => {
  expect(
    flatten(WORDS[language]).filter(([, text]) => synonym.test(text)),
  ).toEqual([]);
});

test('no error code has two sentences', () => {
  const codes = Object.values(WORDS.en).flatMap(({ errors = {} }) =>
    Object.keys(errors),
  );
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual(
    [],
  );
});

test.each([
  ['en-GB', 'Save'],
  ['es-MX', 'Guardar'],
  ['fr-CA', 'Enregistrer'],
  ['de-DE', 'Save'],
])('a device set to %s says %s', (locale, word) => {
  expect(createTranslator(locale).t('save')).toBe(word);
});

test('an error gets its sentence from any namespace, and an unknown one a general sentence', () => {
  const { t } = createTranslator('en-US');
  expect(errorText(t, new AppError('vin_length'))).toBe(
    'A VIN has 17 characters.',
  );
  expect(errorText(t, new TypeError('x is not a function'))).toBe(
    'Something went wrong. Try again.',
  );
});
