import { hmac, isSameSecret } from './secrets.js';

const keyOf = (settings, email, phoneId) =>
  `${phoneId}.${hmac(settings, 'known phone', email, phoneId)}`;

// A phone key shows that its holder has signed in to an address before. It opens nothing:
// it only earns allowances that a stranger can't use up.
export const issuePhoneKey = ({ settings }, { user, tokenHash }) =>
  keyOf(settings, user.email, hmac(settings, 'phone id', tokenHash));

// The phone's id, or null unless the key was issued for this address.
export function readPhoneKey({ settings }, email, phoneKey) {
  const [phoneId] = phoneKey.split('.');
  return isSameSecret(phoneKey, keyOf(settings, email, phoneId))
    ? phoneId
    : null;
}
