import { withoutSeparators, withoutSymbologyPrefix } from './barcodeText.js';

export const VIN_LENGTH = 17;
const VIN = /^[A-HJ-NPR-Z0-9]{17}$/;
const WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
// A character's value is its place in this string, modulo 10.
const VALUES = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const CODE_39_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-. $/+%';

function sumOf(text, valueOf) {
  return [...text].reduce((sum, char, index) => sum + valueOf(char, index), 0);
}

function hasValidCheckDigit(vin) {
  const sum = sumOf(
    vin,
    (char, index) => (VALUES.indexOf(char) % 10) * WEIGHTS[index],
  );
  return vin[8] === '0123456789X'[sum % 11];
}

const accepted = vin => ({
  ok: true,
  vin,
  checkDigitValid: hasValidCheckDigit(vin),
});

function withoutImportMarker(text) {
  return text.length === VIN_LENGTH + 1 && text[0] === 'I'
    ? text.slice(1)
    : text;
}

function withoutCode39Check(text) {
  const body = text.slice(0, -1);
  const sum = sumOf(body, char => CODE_39_ALPHABET.indexOf(char));
  return text.endsWith(CODE_39_ALPHABET[sum % 43]) ? body : text;
}

// Labels wrap the VIN in markers, check characters and other fields.
function readScanned(text, symbology) {
  const fields = text.split(/[^A-Z0-9]+/);
  if (symbology === 'code-39') {
    fields.push(withoutCode39Check(text.replace(/\*/g, '')));
  }
  const vins = fields.map(withoutImportMarker).filter(each => VIN.test(each));
  const vin = vins.find(hasValidCheckDigit) ?? vins[0];
  return vin ? accepted(vin) : { ok: false, reason: 'vin_not_found' };
}

function readTyped(text) {
  const vin = withoutImportMarker(withoutSeparators(text));
  if (VIN.test(vin)) {
    return accepted(vin);
  }
  if (/[IOQ]/.test(vin)) {
    return { ok: false, reason: 'vin_look_alike' };
  }
  const reason = /[^A-Z0-9]/.test(vin) ? 'vin_characters' : 'vin_length';
  return { ok: false, reason };
}

export function readVin(text, symbology) {
  const upper = withoutSymbologyPrefix(text).toUpperCase();
  return symbology ? readScanned(upper, symbology) : readTyped(upper);
}
