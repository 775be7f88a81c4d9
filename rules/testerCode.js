import { startsWithRealDate } from './support/dates.js';

const PREFIX = 'BT|';
const VERSION = 'v1';
const CHECKSUM_MARK = '|ck=';
const CHECKSUM_ENDING = /\|ck=([0-9a-fA-F]{2})$/;
const PRINTABLE_ASCII = /^[ -~]*$/;
const WHOLE_NUMBER = /^\d+(?:\.0+)?$/;
const DECIMAL = /^(\d+)(?:\.(\d+))?$/;
const UTC_TIME =
  /^\d{4}-\d\d-\d\dT(?:[01]\d|2[0-3]):[0-5]\d(?:(:[0-5]\d)(?:\.\d+)?)?Z$/;

export const MAX_CODE_LENGTH = 512;
export const MAX_SERIAL_LENGTH = 40;

function readSerial(text) {
  return text.trim() && text.length <= MAX_SERIAL_LENGTH ? text : null;
}

function readTime(text) {
  const match = UTC_TIME.exec(text);
  return match && startsWithRealDate(text)
    ? `${text.slice(0, 16)}${match[1] ?? ':00'}.000Z`
    : null;
}

const wholeNumberIn = (min, max) => text => {
  const value = WHOLE_NUMBER.test(text) ? Number(text) : NaN;
  return value >= min && value <= max ? value : null;
};

// Rounds on the digits, because 12.395 * 100 is not exactly 1239.5 in binary.
const voltsUpTo = max => text => {
  const match = DECIMAL.exec(text);
  if (!match) {
    return null;
  }
  const thousandths = Number(match[1] + `${match[2] ?? ''}000`.slice(0, 3));
  const volts = Math.floor((thousandths + 5) / 10) / 100;
  return volts <= max ? volts : null;
};

function readNominalVolts(text) {
  const volts = WHOLE_NUMBER.test(text) ? Number(text) : null;
  return volts === 6 || volts === 12 ? volts : null;
}

function readBatteryType(text) {
  const type = text.toLowerCase();
  return type === 'flooded' || type === 'agm' ? type : null;
}

const FIELDS = [
  { key: 'sn', name: 'testerSerial', read: readSerial },
  { key: 't', name: 'testedAt', read: readTime },
  { key: 'nv', name: 'nominalV', read: readNominalVolts },
  { key: 'ty', name: 'batteryType', read: readBatteryType },
  { key: 'rc', name: 'ratedCca', read: wholeNumberIn(100, 3000) },
  { key: 'mc', name: 'measuredCca', read: wholeNumberIn(0, 9999) },
  { key: 'ocv', name: 'ocv', read: voltsUpTo(16) },
  { key: 'cr', name: 'crankV', read: voltsUpTo(30), optional: true },
  { key: 'ch', name: 'chargeV', read: voltsUpTo(30), optional: true },
];

function xorOf(text) {
  let sum = 0;
  for (let index = 0; index < text.length; index += 1) {
    sum ^= text.charCodeAt(index);
  }
  return sum;
}

const misread = reason => ({ ok: false, reason, checksumValid: false });

// The code arrived whole, so capturing it again cannot help.
const unsupported = (reason, details) => ({
  ok: false,
  reason,
  checksumValid: true,
  ...details,
});

function readFields(values) {
  const reading = {};
  for (const { key, name, read, optional } of FIELDS) {
    const value = values.get(key);
    if (value === undefined && !optional) {
      return unsupported('missing_field', { field: name });
    }
    reading[name] = value === undefined ? null : read(value);
    if (value !== undefined && reading[name] === null) {
      return unsupported('bad_value', { field: name, value });
    }
  }
  return { ok: true, reading };
}

function readBody(body) {
  if (!body.startsWith(PREFIX)) {
    return unsupported('not_a_tester_code');
  }
  const parts = body.split('|');
  if (parts[1] !== VERSION) {
    return unsupported('unknown_version', { value: parts[1] });
  }
  const values = new Map();
  for (let index = 2; index < parts.length; index += 1) {
    const equals = parts[index].indexOf('=');
    if (equals < 1) {
      return unsupported('malformed');
    }
    const key = parts[index].slice(0, equals);
    if (values.has(key) || key === 'ck') {
      return unsupported('repeated_key', { value: key });
    }
    values.set(key, parts[index].slice(equals + 1));
  }
  return readFields(values);
}

export function readTesterCode(text) {
  // trim() also removes a byte-order mark.
  const rawCode = typeof text === 'string' ? text.trim() : '';
  if (rawCode.length > MAX_CODE_LENGTH) {
    return misread('too_long');
  }
  if (!PRINTABLE_ASCII.test(rawCode)) {
    return misread('not_ascii');
  }
  const ending = CHECKSUM_ENDING.exec(rawCode);
  if (!ending) {
    return misread('no_checksum');
  }
  const body = rawCode.slice(0, ending.index);
  if (xorOf(body) !== parseInt(ending[1], 16)) {
    return misread('bad_checksum');
  }
  const result = readBody(body);
  return result.ok ? { ok: true, reading: result.reading, rawCode } : result;
}

// True for a tester's code even when it is rejected, unlike a web address on a sticker beside it.
export function looksLikeTesterCode(text) {
  return text.trim().startsWith(PREFIX);
}

export function withChecksum(body) {
  const checksum = xorOf(body).toString(16).toUpperCase().padStart(2, '0');
  return body + CHECKSUM_MARK + checksum;
}

export function writeTesterCode(reading) {
  const testedAt = reading.testedAt.replace(/(:00)?\.\d+Z$/, 'Z');
  const values = { ...reading, testedAt };
  const pairs = FIELDS.filter(({ name }) => (values[name] ?? '') !== '').map(
    ({ key, name }) => `${key}=${values[name]}`,
  );
  return withChecksum(`${PREFIX}${VERSION}|${pairs.join('|')}`);
}

// Serial, time and every value agree: one test, however its code was spelled.
export function sameReading(first, second) {
  return FIELDS.every(
    ({ name }) => (first[name] ?? null) === (second[name] ?? null),
  );
}
