// Decides a pushed test's author, and who may set its coordinates.
import { isAdmin } from '../accounts/roles.js';
import { byKind, FIELDS, isSameValue, isWhole } from '../records/kinds.js';
import { applyChange } from './changes.js';
import { stampOf } from './stamps.js';

const AUTHOR_FIELDS = byKind(kind =>
  FIELDS[kind].filter(field => field.writer === 'author'),
);

const withAuthorFields = (kind, record, valueOf) => ({
  ...record,
  ...Object.fromEntries(
    AUTHOR_FIELDS[kind].map(field => [field.name, valueOf(field)]),
  ),
});

// Only the author enters coordinates, so nobody's stale copy brings erased ones back.
const withoutAuthorFields = (kind, change) =>
  withAuthorFields(kind, change, () => undefined);

// After a restore, an admin's phone may hold the last copy of a teammate's test. If the backup
// is older than that teammate, they come back under a new id, and then take the test over.
function recoveredAuthor(storedAuthorId, offer, { member, team }) {
  if (!storedAuthorId) {
    return isAdmin(member) ? (offer.authorId ?? member.id) : member.id;
  }
  const isUnclaimed = !team.some(({ id }) => id === storedAuthorId);
  return isUnclaimed && offer.authorId === member.id
    ? member.id
    : storedAuthorId;
}

// Coordinates come back only for an author who has an account, and so can still erase them.
// An erasure takes no stamp: it shows as a copy with the same stamp and no value.
function withRecoveredPlace(kind, { before, after, change }, { team }) {
  const author = team.find(({ id }) => id === after.authorId);
  return withAuthorFields(kind, after, field => {
    const isCurrent = stampOf(change, field) >= stampOf(after, field);
    const knowsBetter =
      change[field.name] === null || before?.authorId !== after.authorId;
    const source = isCurrent && knowsBetter ? change : after;
    return author?.userId ? source[field.name] : null;
  });
}

// As applyChange, for a kind that has an author.
export function applyAuthoredChange(kind, before, offer, writer) {
  const { change } = offer;
  const storedAuthorId = isWhole(kind, before) ? before.authorId : null;
  if (offer.offeredAgain && writer.team) {
    const authorId = recoveredAuthor(storedAuthorId, offer, writer);
    const edited = { ...applyChange(kind, before, change), authorId };
    const step = { before, after: edited, change };
    const after = withRecoveredPlace(kind, step, writer);
    const isKnown = name => isSameValue(after[name], before?.[name]);
    return Object.keys(after).every(isKnown) ? before : after;
  }
  const { id } = writer.member;
  const isOwn = (storedAuthorId ?? offer.authorId ?? id) === id;
  const allowed = isOwn ? change : withoutAuthorFields(kind, change);
  const after = applyChange(kind, before, allowed);
  return after === before
    ? before
    : Object.assign(after, { authorId: storedAuthorId ?? id });
}
