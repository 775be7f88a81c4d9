// Each check takes a value as typed or stored, and gives {ok, value} or {ok: false, reason}.
import { readEmail, readTestInterval } from '../accounts/fields.js';
import { readBatteryCode } from '../batteryCode.js';
import { accepted, refused } from '../support/checkResult.js';
import { startsWithRealDate } from '../support/dates.js';
import { LIMITS } from '../limits.js';
import { cleanLine, cleanParagraphs, isLongerThan } from '../support/text.js';

const UUID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const ISO_TIME =
  /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d:\d\d)$/;
const STORED_TIME =
  /^[12]\d{3}-\d\d-\d\dT(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const WHOLE_NUMBER = /^\s*\d+(?:\.0+)?\s*$/;

export const MALFORMED = refused('record_malformed');

const isEmpty = value =>
  typeof value === 'string' ? !value.trim() : (value ?? null) === null;

export function optional(check, whenEmpty = null) {
  const empty = accepted(whenEmpty);
  return value => (isEmpty(value) ? empty : check(value));
}

export const required = (check, reason) => value => {
  const result = check(value);
  return result.value === null ? refused(reason) : result;
};

export const fromText = check => value =>
  typeof value === 'string' ? check(value) : MALFORMED;

const textUpTo = clean => (limit, reason) =>
  optional(
    fromText(given => {
      const text = clean(given);
      return isLongerThan(text, limit)
        ? refused(reason)
        : accepted(text || null);
    }),
  );

export const lineUpTo = textUpTo(cleanLine);

export const barcode = (read, name) =>
  optional(
    fromText(text => {
      const result = read(text);
      return result.ok ? accepted(result[name]) : refused(result.reason);
    }),
  );

export const wholeNumberIn = (min, max, reason) => given => {
  const value =
    typeof given === 'string' && WHOLE_NUMBER.test(given)
      ? Number(given)
      : given;
  return Number.isInteger(value) && value >= min && value <= max
    ? accepted(value)
    : refused(reason);
};

export const oneOf =
  (values, reason = MALFORMED.reason) =>
  value =>
    values.includes(value) ? accepted(value) : refused(reason);

// `tidy` gets the checked items. A list that it leaves empty is no value.
export const listUpTo = (limit, checkItem, tidy) =>
  optional(given => {
    if (!Array.isArray(given) || given.length > limit) {
      return MALFORMED;
    }
    const results = Array.from(given, item => checkItem(item));
    const fault = results.find(({ ok }) => !ok);
    if (fault) {
      return fault;
    }
    const list = tidy(results.map(({ value }) => value));
    return accepted(list.length ? list : null);
  });

export const checkId = fromText(text =>
  UUID.test(text) ? accepted(text.toLowerCase()) : MALFORMED,
);

// One spelling for every time, so that times compare as text.
export const checkTime = fromText(text => {
  if (STORED_TIME.test(text) && startsWithRealDate(text)) {
    return accepted(text);
  }
  const time =
    ISO_TIME.test(text) && startsWithRealDate(text) ? Date.parse(text) : NaN;
  return Number.isNaN(time)
    ? refused('record_time_invalid')
    : accepted(new Date(time).toISOString());
});

export const checkNotes = textUpTo(cleanParagraphs)(
  LIMITS.notes,
  'notes_too_long',
);
export const checkEmail = optional(fromText(readEmail));
export const checkBatteryCode = barcode(readBatteryCode, 'code');
// No value inherits the interval, and 0 is never.
export const checkInterval = optional(value =>
  typeof value === 'object' ? MALFORMED : readTestInterval(value),
);
