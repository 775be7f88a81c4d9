import { HOUR, MINUTE } from '../clock.js';
import { limitGuesses } from './throttle.js';

const BY_A_USER = {
  name: 'wrong join codes by a user',
  limit: 10,
  seconds: 15 * MINUTE,
  code: 'too_many_guesses',
};
const FROM_A_NETWORK = {
  name: 'wrong join codes from a network',
  limit: 500,
  seconds: HOUR,
  code: 'too_many_guesses',
};

// Gives the first row of a query for an invite or connection code, and counts it if there is none.
export const guessJoinCode = (context, { userId, network }, query) =>
  limitGuesses(
    context,
    [
      [BY_A_USER, userId],
      [FROM_A_NETWORK, network],
    ],
    async () => (await query)[0],
  );
