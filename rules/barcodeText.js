const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;
// Spaces, dashes, dots and the invisible marks that come along with pasted text.
const SEPARATORS = /[\s.\u00ad\u200b-\u200f\u2010-\u2015\u202a-\u202e-]/g;
const LINEAR = ['code-39', 'code-128', 'ean-13', 'upc-a', 'upc-e'];

export function withoutSymbologyPrefix(text) {
  return typeof text === 'string'
    ? text.trim().replace(SYMBOLOGY_PREFIX, '')
    : '';
}

export function withoutSeparators(text) {
  return text.replace(SEPARATORS, '');
}

// Linear barcodes have weak error checks, so one frame can read them wrongly.
export function isLinear(symbology) {
  return LINEAR.includes(symbology);
}
