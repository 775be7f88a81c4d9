import { barcodeContent, withoutSeparators } from './codes/barcodeText.js';
import { refused } from './support/checkResult.js';

const LABEL = /^(?:UPC(?:-A)?|EAN(?:-13)?|GTIN)\b ?[:#]?/;
// First, or after a separator, in brackets or in a web address.
const GS1_PRODUCT_ELEMENT = /\b01[)/]?(\d{14})/;
// As a spreadsheet shows a number. Read as digits, these zeros could make another valid code.
const DECIMAL_ZEROS = /^(\d{10,})[.,]0+$/;
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?E\+?\d+$/;

function hasValidCheckDigit(digits) {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + digit * (index % 2 ? 3 : 1), 0);
  return sum % 10 === 0;
}

// UPC-E leaves out a run of zeros; its sixth digit says where they go.
function expandUpcE(code) {
  const body = code.slice(1, 6);
  const rule = Number(code[6]);
  let middle = `${body}0000${rule}`;
  if (rule <= 2) {
    middle = `${body.slice(0, 2)}${rule}0000${body.slice(2)}`;
  } else if (rule <= 4) {
    middle = `${body.slice(0, rule)}00000${body.slice(rule)}`;
  }
  return code[0] + middle + code[7];
}

function productNumber(text, symbology) {
  if (symbology === 'upc-e' && /^[01]\d{7}$/.test(text)) {
    return expandUpcE(text);
  }
  return GS1_PRODUCT_ELEMENT.exec(text)?.[1] ?? text;
}

export function readBatteryCode(text, symbology) {
  const given = barcodeContent(text)
    .replace(LABEL, '')
    .trim()
    .replace(DECIMAL_ZEROS, '$1');
  if (SCIENTIFIC_NOTATION.test(given)) {
    return refused('battery_code_rounded');
  }
  const digits = productNumber(withoutSeparators(given), symbology);
  if (/\D/.test(digits)) {
    return refused('battery_code_characters');
  }
  // Leading zeros only pad a UPC-A to 13 digits, or either kind to 14.
  const code = digits.replace(/^0{1,2}(?=\d{12}$)|^0(?=\d{13}$)/, '');
  if (code.length !== 12 && code.length !== 13) {
    return refused('battery_code_length');
  }
  return hasValidCheckDigit(code)
    ? { ok: true, code }
    : refused('battery_code_check_digit');
}
