import fc from 'fast-check';
import {
  readContactLine,
  readDisplayName,
  readEmail,
  readOrganizationName,
  readSignInCode,
  readTestInterval,
} from '../../rules/accounts/fields.js';
import {
  JOIN_CODE_ALPHABET,
  readConnectionCode,
  readInviteCode,
  spaceJoinCode,
} from '../../rules/accounts/joinCodes.js';
import { leavingOutcome, mayChangeTest } from '../../rules/accounts/roles.js';

const resultOf = ({ ok, value, reason }) => (ok ? value : { reason });

test.each([
  [' Desk@Example.COM\n', 'desk@example.com'],
  ['Service desk <desk@example.com>', 'desk@example.com'],
  ['mailto:desk@example.com', 'desk@example.com'],
  ['\ufeff\u202adesk＠example.com\u202c', 'desk@example.com'],
  [
    'driver’s.desk+bay2@fleet.example.com',
    "driver's.desk+bay2@fleet.example.com",
  ],
  ['desk@bücher.example.com', 'desk@bücher.example.com'],
  [' ', { reason: 'email_missing' }],
  ['desk@example', { reason: 'email_invalid' }],
  ['desk@example,com', { reason: 'email_invalid' }],
  ['service desk@example.com', { reason: 'email_invalid' }],
  ['a@example.com;b@example.com', { reason: 'email_invalid' }],
  ['a@example.com, Desk <b@example.com>', { reason: 'email_invalid' }],
  [`${'a'.repeat(243)}@example.com`, { reason: 'email_invalid' }],
])('the address %j reads as %j', (text, expected) => {
  expect(resultOf(readEmail(text))).toEqual(expected);
});

test.each([
  [readSignInCode, ' 012 345 ', '012345'],
  [readSignInCode, '１２３-４５６', '123456'],
  [readSignInCode, '12345', { reason: 'sign_in_code_length' }],
  [readOrganizationName, ' A  B ', 'A B'],
  [readOrganizationName, '🔋', { reason: 'organization_name_too_short' }],
  [readOrganizationName, 'x'.repeat(80), 'x'.repeat(80)],
  [
    readOrganizationName,
    'x'.repeat(81),
    { reason: 'organization_name_too_long' },
  ],
  [readContactLine, 'Pier 4\n555 0100', 'Pier 4 555 0100'],
  [readContactLine, '  ', null],
  [readDisplayName, 'x'.repeat(61), { reason: 'display_name_too_long' }],
  [readTestInterval, ' 1 ', 1],
  [readTestInterval, 730, 730],
  [readTestInterval, '731', { reason: 'test_interval_invalid' }],
  [readTestInterval, '0', 0],
  [readTestInterval, '-1', { reason: 'test_interval_invalid' }],
  [readTestInterval, '1e2', { reason: 'test_interval_invalid' }],
  [readInviteCode, ' abcd–2345.\n', 'ABCD2345'],
  [readInviteCode, 'ABCD234', { reason: 'invite_code_length' }],
  [readInviteCode, 'ABCD234O', { reason: 'join_code_characters' }],
  [readInviteCode, 'ABCDE23456', { reason: 'invite_code_is_connection_code' }],
  [readConnectionCode, spaceJoinCode('ABCDE23456'), 'ABCDE23456'],
  [readConnectionCode, '', { reason: 'connection_code_length' }],
  [
    readConnectionCode,
    'ABCD2345',
    { reason: 'connection_code_is_invite_code' },
  ],
])('%p reads %j', (read, text, expected) => {
  expect(resultOf(read(text))).toEqual(expected);
});

test('join codes leave out look-alike characters', () => {
  expect(JOIN_CODE_ALPHABET).not.toMatch(/[0O1IL]/);
});

test.each([
  readEmail,
  readOrganizationName,
  readDisplayName,
  readTestInterval,
  readInviteCode,
])('the server accepts unchanged whatever the form’s %p gave', read => {
  const typed = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.emailAddress(),
    fc.stringMatching(/^[a-h2-9 ]{1,9}$/),
  );
  fc.assert(
    fc.property(typed, text => {
      const first = read(text);
      expect(first.ok ? read(first.value) : read(text)).toEqual(first);
    }),
    { seed: 6, numRuns: 300 },
  );
});

describe('roles', () => {
  const admin = { id: 'a', role: 'admin', status: 'active' };
  const technician = { id: 't', role: 'technician', status: 'active' };
  const secondAdmin = { ...admin, id: 'b' };
  const removedAdmin = { ...secondAdmin, status: 'removed' };

  test.each([
    [technician, { authorId: 't' }, true],
    [technician, { authorId: 'a' }, false],
    [admin, { authorId: 't' }, true],
    [admin, { sharedBy: 'connection' }, false],
    [null, {}, false],
  ])('%j may change %j: %s', (member, saved, expected) => {
    expect(mayChangeTest(member, saved)).toBe(expected);
  });

  test.each([
    ['accountOnly', null, []],
    ['leavesOrganization', technician, [admin, technician]],
    ['leavesOrganization', admin, [admin, secondAdmin]],
    ['blocked', admin, [admin, technician, removedAdmin]],
    ['endsOrganization', admin, [admin, removedAdmin]],
  ])('deleting an account: %s', (outcome, member, team) => {
    expect(leavingOutcome(member, team)).toBe(outcome);
  });
});
