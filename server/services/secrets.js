import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

export const randomCode = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

export const hmac = ({ authSecret }, ...parts) =>
  createHmac('sha256', authSecret)
    .update(JSON.stringify(parts))
    .digest('base64url');

export function isSameSecret(...texts) {
  const [given, right] = texts.map(text => Buffer.from(text));
  return given.length === right.length && timingSafeEqual(given, right);
}
