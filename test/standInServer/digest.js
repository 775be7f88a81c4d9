import {
  describeDigest,
  DIGEST_FREQUENCIES,
} from '../../rules/accounts/digests.js';
import { nextDueAt } from '../../server/services/digests/schedule.js';
import { refuse } from './refusal.js';

const read = ({ member }) => ({ digest: describeDigest(member.digest) });

function subscribe({ member, body, now }) {
  const digest = { locale: 'en', timeZone: 'UTC', ...body };
  if (!DIGEST_FREQUENCIES.includes(digest.frequency)) {
    refuse(400, 'bad_request');
  }
  member.digest = { ...digest, dueAt: nextDueAt(digest, now.getTime()) };
  return read({ member });
}

function unsubscribe({ member }) {
  member.digest = null;
}

// It keeps the wish, and sends no mail.
export const DIGEST_ROUTES = [
  ['GET /me/digest', 'member', read],
  ['POST /me/digest', 'member', subscribe],
  ['DELETE /me/digest', 'member', unsubscribe],
];
