// The layout of the phone's storage, which docs/phone-storage.md describes.
export const FORMAT_VERSION = 2;

export const FORMAT_KEY = 'format';
export const LOGO_KEY = 'logo';
export const PREFERENCES_KEY = 'preferences';
export const PROFILE_KEY = 'profile';
export const SIGN_IN_KEY = 'signIn';
export const KEPT_TESTS_KEY = 'keptTests';
export const ACCOUNTS_PREFIX = 'account/';

export const knownAddressKey = tag => `address/${tag}`;

export const accountPrefix = accountId => `${ACCOUNTS_PREFIX}${accountId}/`;

export function ownerOfKey(key) {
  const [, accountId, memberId] = key.split('/');
  return { accountId, memberId };
}

export const isCacheKey = key => key.split('/')[3] === 'cache';

export function memberKeys(accountId, memberId) {
  const prefix = `${accountPrefix(accountId)}${memberId}/`;
  return {
    values: `${prefix}values`,
    clock: `${prefix}clock`,
    stranded: `${prefix}stranded`,
    importPrefix: `${prefix}import/`,
    outboxPrefix: `${prefix}outbox/`,
    outboxEntry: (kind, id) => `${prefix}outbox/${kind}/${id}`,
    prefix,
    label: `${prefix}label`,
    formerIds: `${prefix}formerIds`,
    cachePrefix: `${prefix}cache/`,
    cacheIndex: `${prefix}cache/index`,
    summariesMark: `${prefix}cache/summaries/mark`,
    summariesPart: number => `${prefix}cache/summaries/${number}`,
    cacheSegment: (kind, number) => `${prefix}cache/${kind}/${number}`,
  };
}
