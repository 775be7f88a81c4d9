// The layout of the phone's storage, which docs/phone-storage.md describes.
export const FORMAT_VERSION = 1;

export const FORMAT_KEY = 'format';
export const PREFERENCES_KEY = 'preferences';
export const PROFILE_KEY = 'profile';
export const ACCOUNTS_PREFIX = 'account/';

export const accountPrefix = accountId => `${ACCOUNTS_PREFIX}${accountId}/`;

export const isCacheKey = key => key.split('/')[3] === 'cache';

export function memberKeys(accountId, memberId) {
  const prefix = `${accountPrefix(accountId)}${memberId}/`;
  return {
    values: `${prefix}values`,
    clock: `${prefix}clock`,
    outboxPrefix: `${prefix}outbox/`,
    outboxEntry: (kind, id) => `${prefix}outbox/${kind}/${id}`,
    cachePrefix: `${prefix}cache/`,
    cacheIndex: `${prefix}cache/index`,
    cacheSegment: (kind, number) => `${prefix}cache/${kind}/${number}`,
  };
}
