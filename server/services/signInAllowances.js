import { DAY, HOUR, MINUTE } from '../clock.js';

const sending = allowance => ({ ...allowance, code: 'too_many_codes' });
const guessing = allowance => ({ ...allowance, code: 'too_many_guesses' });

const CODES = sending({
  name: 'codes to an address',
  limit: 5,
  seconds: 15 * MINUTE,
});
// Wide, because a mobile carrier puts many phones behind one network address.
const CODES_FROM_A_NETWORK = sending({
  name: 'codes from a network',
  limit: 300,
  seconds: HOUR,
});
const WRONG_CODES = [
  { name: 'wrong codes in an hour', limit: 10, seconds: HOUR },
  { name: 'wrong codes in a day', limit: 30, seconds: DAY },
].map(guessing);

// Each sign-in earns a phone key, so whoever once had the mailbox may hold any number of them.
const CODES_FROM_KNOWN_PHONES = sending({
  name: 'codes from known phones',
  limit: 100,
  seconds: HOUR,
});
const WRONG_CODES_FROM_KNOWN_PHONES = guessing({
  name: 'wrong codes from known phones',
  limit: 100,
  seconds: DAY,
});

// These give [allowance, subject] pairs. Strangers share an address's allowances, and a known
// phone has its own.
export const chargesForSending = ({ email, phoneId, network }) =>
  phoneId
    ? [
        [CODES, phoneId],
        [CODES_FROM_KNOWN_PHONES, email],
      ]
    : [
        [CODES_FROM_A_NETWORK, network],
        [CODES, email],
      ];

export const chargesForGuessing = ({ email, phoneId }) => [
  ...WRONG_CODES.map(allowance => [allowance, phoneId ?? email]),
  ...(phoneId ? [[WRONG_CODES_FROM_KNOWN_PHONES, email]] : []),
];
