import { accepted } from '../support/checkResult.js';
import { itemStampNames } from '../sync/itemStamps.js';
import { byKind, DECLARATIONS, FIELDS, missingField } from './kinds.js';
import { checkId, checkTime, MALFORMED, optional } from './valueChecks.js';

const checksOf = kind =>
  Object.fromEntries(FIELDS[kind].map(({ name, check }) => [name, check]));

// For forms. Each takes a value as typed or stored, and gives {ok, value} or {ok: false, reason}.
export const GROUP_FIELDS = checksOf('groups');
export const ASSET_FIELDS = checksOf('assets');
export const TEST_FIELDS = checksOf('tests');

function stampsCheck(kind) {
  const names = ['first', ...FIELDS[kind].map(({ stamp }) => stamp)];
  return given => {
    const stamps = {};
    for (const name of [
      ...names.filter(each => given[each] !== undefined),
      ...FIELDS[kind].flatMap(field => itemStampNames(given, field)),
    ]) {
      const result = checkTime(given[name]);
      if (!result.ok) {
        return result;
      }
      stamps[name] = result.value;
    }
    return stamps.first ? accepted(stamps) : MALFORMED;
  };
}

const PARTS = byKind(kind => [
  { name: 'id', check: checkId, always: true },
  { name: 'updatedAt', check: checkTime, always: true },
  ...[
    { name: 'stamps', check: optional(stampsCheck(kind)) },
    { name: 'deletedAt', check: optional(checkTime) },
    { name: 'restoredAt', check: optional(checkTime) },
    DECLARATIONS[kind].unique && {
      name: 'mergedInto',
      check: optional(checkId),
    },
    ...FIELDS[kind],
  ]
    .filter(Boolean)
    .map(({ name, check }) => ({ name, check, always: false })),
]);

const faultIn = (field, { reason }) => ({ ok: false, field, reason });

// Checks the parts that a change carries, and drops any that are not declared.
// Gives {ok: true, record} or {ok: false, field, reason}.
export function checkChange(kind, given) {
  const record = {};
  for (const { name, check, always } of PARTS[kind]) {
    const value = given?.[name];
    if (always || value !== undefined) {
      const result = check(value);
      if (!result.ok) {
        return faultIn(name, result);
      }
      record[name] = result.value;
    }
  }
  return DECLARATIONS[kind].isConsistent?.(record) === false
    ? faultIn(null, MALFORMED)
    : { ok: true, record };
}

const WITH_DEFAULTS = byKind(kind =>
  FIELDS[kind].filter(field => field.whenEmpty),
);

// Takes a checked change as a new record, which needs its required fields and gets its defaults.
export function checkAsNew(kind, change) {
  const missing = missingField(kind, change);
  if (missing) {
    return faultIn(missing.name, missing.check(undefined));
  }
  const record = { ...change };
  for (const { name, whenEmpty } of WITH_DEFAULTS[kind]) {
    record[name] ??= whenEmpty;
  }
  return { ok: true, record };
}

export function checkRecord(kind, given) {
  const checked = checkChange(kind, given);
  return checked.ok ? checkAsNew(kind, checked.record) : checked;
}
