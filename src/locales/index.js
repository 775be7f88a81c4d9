// Hermes has no Intl.PluralRules, and without it i18next picks English plural forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './en/index.js';
import es from './es/index.js';
import fr from './fr/index.js';

export const WORDS = { en, es, fr };
const NAMESPACES = Object.keys(en);

export function createTranslator(locale) {
  const language = locale.split('-')[0];
  const translator = createInstance();
  translator.init({
    resources: WORDS,
    lng: language in WORDS ? language : 'en',
    fallbackLng: 'en',
    ns: NAMESPACES,
    defaultNS: 'common',
    initAsync: false,
    // React and the report's templates escape text themselves.
    interpolation: { escapeValue: false },
  });
  // Numbers follow the phone's region, which the language alone doesn't give.
  translator.services.formatter.addCached('number', () => {
    const numbers = new Intl.NumberFormat(locale);
    return value => numbers.format(value);
  });
  return translator;
}

// Each namespace keeps the sentences for its own error codes.
export function errorText(t, { code, details }) {
  return t([`errors.${code}`, 'common:errors.unexpected'], {
    ns: NAMESPACES,
    count: details?.count,
    context: details?.context,
    replace: details,
  });
}
