import { barcodeContent, withoutSeparators } from './codes/barcodeText.js';

const VIN = '[A-HJ-NPR-Z0-9]{17}';
// The word itself, a registration card's name for the field, or the import marker.
const MARK = 'VIN[^A-Z0-9]*|(?:VH)?VAD|I';
const TYPED_VIN = new RegExp(`^(?:${MARK})?(${VIN})$`);
const VIN_FIELD = new RegExp(
  `(?:^|[^A-Z0-9])(${MARK})?(${VIN})(?![A-Z0-9])`,
  'g',
);
const WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
// A character's value is its place in this string, modulo 10.
const VALUES = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const CODE_39_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-. $/+%';

function sumOf(text, valueOf) {
  return [...text].reduce((sum, char, index) => sum + valueOf(char, index), 0);
}

export function hasValidCheckDigit(vin) {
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

function withoutCode39Check(text) {
  const body = text.slice(0, -1);
  const sum = sumOf(body, char => CODE_39_ALPHABET.indexOf(char));
  return text.endsWith(CODE_39_ALPHABET[sum % 43]) ? body : text;
}

function readTyped(text) {
  const joined = withoutSeparators(text);
  const [, vin] = TYPED_VIN.exec(joined) ?? [];
  if (vin) {
    return accepted(vin);
  }
  const meant = joined.replace(/^VIN\W?/, '');
  if (/[IOQ]/.test(meant)) {
    return { ok: false, reason: 'vin_look_alike' };
  }
  const reason = /[^A-Z0-9]/.test(meant) ? 'vin_characters' : 'vin_length';
  return { ok: false, reason };
}

// A part or serial number can have 17 characters too, and one in 11 passes the check.
const likelihood = ([, mark, vin]) =>
  4 * Boolean(mark) + 2 * /\D/.test(vin) + hasValidCheckDigit(vin);

function likeliestField(text) {
  const fields = [...text.matchAll(VIN_FIELD)];
  const most = Math.max(...fields.map(likelihood));
  return fields.find(field => likelihood(field) === most)?.[2];
}

// Labels wrap the VIN in markers, check characters and other fields, or print it in groups.
function readScanned(text, symbology) {
  const vin =
    likeliestField(text) ??
    (symbology === 'code-39' &&
      likeliestField(withoutCode39Check(text.replace(/\*/g, ''))));
  if (vin) {
    return accepted(vin);
  }
  const grouped = readTyped(text);
  return grouped.checkDigitValid
    ? grouped
    : { ok: false, reason: 'vin_not_found' };
}

export function readVin(text, symbology) {
  const content = barcodeContent(text);
  return symbology ? readScanned(content, symbology) : readTyped(content);
}
