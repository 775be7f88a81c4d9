import { accepted, refused } from '../support/checkResult.js';
import { LIMITS } from '../limits.js';
import { cleanLine, isLongerThan, normalized } from '../support/text.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;
export const DEFAULT_TEST_INTERVAL_DAYS = 90;
export const MAX_TEST_INTERVAL_DAYS = 730;

const MAILBOX = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*$/;
const DOMAIN = /^([a-z\d\u00df-\u024f-]+\.)+[a-z][a-z\d-]+$/;
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e]/g;
// As copied from a mail program: "Service desk <desk@example.com>".
const IN_BRACKETS = /^[^<>@]*<([^<>]*)>$/;

export function readEmail(text) {
  const email = normalized(cleanLine(text ?? ''), 'NFKC')
    .toLowerCase()
    .replace(DIRECTION_MARKS, '')
    .replace(IN_BRACKETS, '$1')
    .replace(/^mailto:/, '')
    .replace(/’/g, "'")
    .trim();
  if (!email) {
    return refused('email_missing');
  }
  const [mailbox, domain = '', ...more] = email.split('@');
  const valid =
    email.length <= LIMITS.email &&
    more.length === 0 &&
    MAILBOX.test(mailbox) &&
    DOMAIN.test(domain);
  return valid ? accepted(email) : refused('email_invalid');
}

export function readSignInCode(text) {
  const code = normalized(text, 'NFKC').replace(/[\s-]/g, '');
  return code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code)
    ? accepted(code)
    : refused('sign_in_code_length');
}

export function readOrganizationName(text) {
  const name = cleanLine(text ?? '');
  if (!isLongerThan(name, 1)) {
    return refused('organization_name_too_short');
  }
  return isLongerThan(name, LIMITS.organizationName)
    ? refused('organization_name_too_long')
    : accepted(name);
}

function readOptionalLine(text, limit, reason) {
  const line = cleanLine(text ?? '');
  return isLongerThan(line, limit) ? refused(reason) : accepted(line || null);
}

export const readContactLine = text =>
  readOptionalLine(text, LIMITS.contactLine, 'contact_line_too_long');

export const readDisplayName = text =>
  readOptionalLine(text, LIMITS.displayName, 'display_name_too_long');

// Zero means never.
export function readTestInterval(text) {
  const digits = normalized(String(text), 'NFKC').trim();
  const days = Number(digits);
  return /^\d+$/.test(digits) && days <= MAX_TEST_INTERVAL_DAYS
    ? accepted(days)
    : refused('test_interval_invalid');
}
