import { normalized } from '../support/text.js';

// From the first to the last character that is neither a space nor a control character.
const CONTENT = /[^\0- ](?:[^]*[^\0- ])?/;
const SYMBOLOGY_PREFIX = /^\][A-Z]\d/;
// Spaces, dashes and dots, and the quotation marks, asterisks and invisible marks of pasted text.
const SEPARATORS =
  /[\s."'*\u00ad\u200b-\u2015\u2018-\u201e\u202a-\u202e\u2060-\u2069\u2212-]/g;
const LINEAR = ['code-39', 'code-128', 'ean-13', 'upc-a', 'upc-e'];

// In plain capitals, without what a scanner puts around it.
export function barcodeContent(text) {
  const plain = typeof text === 'string' ? normalized(text, 'NFKC').trim() : '';
  const [content = ''] = CONTENT.exec(plain) ?? [];
  return content.toUpperCase().replace(SYMBOLOGY_PREFIX, '');
}

export function withoutSeparators(text) {
  return text.replace(SEPARATORS, '');
}

// Linear barcodes have weak error checks, so one frame can read them wrongly.
export function isLinear(symbology) {
  return LINEAR.includes(symbology);
}
