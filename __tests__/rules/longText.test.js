import { jest } from '@jest/globals';
import * as fields from '../../rules/accounts/fields.js';
import * as joinCodes from '../../rules/accounts/joinCodes.js';
import { ASSET_FIELDS, TEST_FIELDS } from '../../rules/records/checks.js';

const CHECKS = [
  ...Object.entries({ ...fields, ...joinCodes }).filter(([name]) =>
    name.startsWith('read'),
  ),
  ...Object.entries(ASSET_FIELDS),
  ...Object.entries(TEST_FIELDS),
];

// Accents above and below in turn, which normalize() has to sort.
const accents = count => `a${'\u0301\u0323'.repeat(count / 2)}`;

afterEach(() => jest.restoreAllMocks());

test.each(CHECKS)(
  '%s takes nothing from 200 KB of accents, and normalizes no pile of them',
  (_name, check) => {
    const normalize = jest
      .spyOn(String.prototype, 'normalize')
      .mockReturnValue('');

    const { value } = check(accents(100_000));
    check(accents(400));

    expect(normalize).not.toHaveBeenCalled();
    expect(value ?? null).toBeNull();
  },
);

test('a note at its limit fits however its accents are spelled', () => {
  const note = 'ệ'.repeat(500);
  expect(TEST_FIELDS.notes(note.normalize('NFD')).value).toBe(note);
});
