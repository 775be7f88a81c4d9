import { v5 as hashedId } from 'uuid';
import { isWhole } from '../../../rules/records/kinds.js';
import { ACCOUNTS_PREFIX, isCacheKey, memberKeys, ownerOfKey } from './keys.js';
import { openOutbox } from '../outbox/outbox.js';
import { isListOf, isObject, readSoundFields } from './soundFields.js';

// A member's keys outlast their sign-in. A label beside them says whose they are, because a
// server restore can give the same person new ids. While a label has `team`, the cache is kept.
const LABEL = {
  organization: isObject,
  team: isListOf(isObject),
  assets: isListOf(isObject),
};

// Recognizes an address without storing it.
export const addressTag = email => hashedId(`mailto:${email}`, hashedId.URL);

// Each is {label, keys, memberId}.
async function findLeftBehind(storage) {
  const found = [];
  for (const key of await storage.disk.keysUnder(ACCOUNTS_PREFIX)) {
    if (key.endsWith('/label')) {
      const { accountId, memberId } = ownerOfKey(key);
      const label = await readSoundFields(storage, key, LABEL);
      found.push({ label, keys: memberKeys(accountId, memberId), memberId });
    }
  }
  return found.filter(({ label }) => label.organization);
}

export const findLeftBy = async (storage, address) =>
  (await findLeftBehind(storage)).filter(
    ({ label }) => label.address === address,
  );

// The {tests, assets} that were made on this phone and still wait in a member's outbox.
export async function readUnsent({ disk, device }, keys) {
  const outbox = await openOutbox({ disk, keys, crashes: device.crashes });
  const newRecords = wanted =>
    outbox
      .all()
      .filter(({ kind, offeredAgain }) => kind === wanted && !offeredAgain)
      .map(({ record }) => record)
      .filter(record => isWhole(wanted, record) && !record.deletedAt);
  return { tests: newRecords('tests'), assets: newRecords('assets') };
}

export async function eraseUnkeptCaches(storage) {
  const { disk } = storage;
  const kept = (await findLeftBehind(storage)).filter(
    ({ label }) => label.team,
  );
  const isKept = key => kept.some(({ keys }) => key.startsWith(keys.prefix));
  const stored = await disk.keysUnder(ACCOUNTS_PREFIX);
  await disk.remove(stored.filter(key => isCacheKey(key) && !isKept(key)));
}

// Erases the kept caches for which `isReleased({label, memberId})` is true. Outboxes stay.
export async function releaseCaches(storage, isReleased) {
  const released = (await findLeftBehind(storage)).filter(
    left => left.label.team && isReleased(left),
  );
  await storage.disk.write(
    released.map(({ keys, label }) => [
      keys.label,
      { ...label, team: undefined },
    ]),
  );
  await eraseUnkeptCaches(storage);
}

export const eraseKeysUnder = async (disk, prefix) =>
  disk.remove(await disk.keysUnder(prefix));

// Hands what a member left to the same person's new ids. The label is copied last and removed
// first, so an interrupted move is either done or starts again.
export async function handOver(storage, { keys: from, memberId }, to) {
  const { disk } = storage;
  const taken = new Set(await disk.keysUnder(to.prefix));
  const hasCache = [...taken].some(isCacheKey);
  const sources = (await disk.keysUnder(from.prefix)).filter(
    key => key !== from.label,
  );
  await disk.copy(
    sources
      .map(key => [key, key.replace(from.prefix, to.prefix)])
      .filter(([, key]) => !taken.has(key) && !(hasCache && isCacheKey(key))),
  );
  const ids = [
    ...(await readFormerMemberIds(storage, from)),
    ...(await readFormerMemberIds(storage, to)),
    memberId,
  ];
  await disk.write([[to.formerIds, { ids: [...new Set(ids)] }]]);
  if (!hasCache) {
    await disk.copy([[from.label, to.label]]);
  }
  await disk.remove([from.label, ...sources]);
}

export async function readFormerMemberIds(storage, keys) {
  const checks = { ids: Array.isArray };
  return (await readSoundFields(storage, keys.formerIds, checks)).ids ?? [];
}
