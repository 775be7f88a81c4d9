import { scansOf } from '../standing/scans.js';
import {
  MAX_CODE_LENGTH,
  withChecksum,
  writeTesterCode,
} from '../testerCode.js';

// Readers ignore a key that they don't know, so a report's QR is still a tester's code.
const REPORT_KEY = /\|vmr=([^|]*)/;

// Taken from the test's id, so that every phone gives the same number, offline too.
export const reportNumber = ({ id }) =>
  `${id.slice(-8, -4)}-${id.slice(-4)}`.toUpperCase();

// The report number in what someone typed, however they spaced it, or null.
export function reportNumberIn(text) {
  const halves = /\b([\da-fo]{4})[^\da-z]{0,3}([\da-fo]{4})\b/i.exec(text);
  const digits = halves?.slice(1).join('').replace(/o/gi, '0');
  return digits ? reportNumber({ id: digits }) : null;
}

const bodyOf = code =>
  code.slice(0, code.lastIndexOf('|')).replace(REPORT_KEY, '');

// What a report's QR holds: the tester's code and the report's number.
// A code with no room left is written afresh from its readings.
export function writeReportCode(test) {
  const numbered = code =>
    withChecksum(`${bodyOf(code)}|vmr=${reportNumber(test)}`);
  const whole = numbered(test.rawCode);
  return whole.length <= MAX_CODE_LENGTH
    ? whole
    : numbered(writeTesterCode(test));
}

// Splits a valid code into the tester's own code and a report's number, which is null if it is not from a report.
export function readReportCode(code) {
  const number = REPORT_KEY.exec(code)?.[1] ?? null;
  return {
    number,
    rawCode: number === null ? code : withChecksum(bodyOf(code)),
  };
}

// A test that was scanned on two phones may have been reported from either.
export const hasReportNumber = (test, number) =>
  scansOf(test).some(scan => reportNumber(scan) === number);
