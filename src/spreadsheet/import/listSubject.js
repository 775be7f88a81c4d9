import { fieldsOfHeading } from './headings.js';

const PERMIT =
  /^(?!.*(?:plate|tag|exp|state|date|due|renew|driver)).*(?:permi[st]|licen[cs]|certifica|auth?ori|operator (?:id|n[ou]|#)|registration id|account|holder|decal|badge|concesi|medallion)/i;

export const namesAPermit = heading => PERMIT.test(heading);

const anyNames = (headings, field) =>
  headings.some(heading => fieldsOfHeading(heading)[field]);

// With no other plate beside it, a "License" is the plate.
export function listsPermits(headings) {
  const others = headings.filter(heading => !namesAPermit(heading));
  return (
    others.length < headings.length &&
    (anyNames(others, 'plate') || !anyNames(headings, 'plate'))
  );
}

export const listsContacts = headings =>
  anyNames(headings, 'customerPhone') || anyNames(headings, 'customerEmail');

// A shop's list or a register: cars, with someone's phone, address or permit but no column that is headed as theirs.
export function listsCustomers(headings) {
  const has = field => anyNames(headings, field);
  return (
    (has('plate') || has('vin')) &&
    (listsContacts(headings) || listsPermits(headings)) &&
    !has('customerName')
  );
}
