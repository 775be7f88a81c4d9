import { Refusal } from '../../rules/support/refusal.js';

export function refuse(status, code) {
  throw new Refusal(status, code, code);
}

// The value from one of the field checks in rules/.
export const valueOf = ({ ok, value, reason }) =>
  ok ? value : refuse(400, reason);

// The checked values of the fields in `checks` that the body has.
export const fieldsOf = (body, checks) =>
  Object.fromEntries(
    Object.entries(checks)
      .filter(([field]) => field in body)
      .map(([field, check]) => [field, valueOf(check(body[field]))]),
  );
