import { withoutSeparators } from '../codes/barcodeText.js';
import { normalized } from '../support/text.js';

// No 0, O, 1, I or L: people read these codes aloud and copy them by hand.
export const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const CONNECTION_CODE_LENGTH = 10;
export const INVITE_DAYS = 7;

function readJoinCode(text, length, reasons) {
  const value = withoutSeparators(normalized(text, 'NFKC')).toUpperCase();
  if (value.length !== length) {
    return { ok: false, reason: reasons[value.length] ?? reasons.otherLength };
  }
  return [...value].every(character => JOIN_CODE_ALPHABET.includes(character))
    ? { ok: true, value }
    : { ok: false, reason: 'join_code_characters' };
}

export const readInviteCode = text =>
  readJoinCode(text, INVITE_CODE_LENGTH, {
    [CONNECTION_CODE_LENGTH]: 'invite_code_is_connection_code',
    otherLength: 'invite_code_length',
  });

export const readConnectionCode = text =>
  readJoinCode(text, CONNECTION_CODE_LENGTH, {
    [INVITE_CODE_LENGTH]: 'connection_code_is_invite_code',
    otherLength: 'connection_code_length',
  });

export const spaceJoinCode = code =>
  `${code.slice(0, code.length / 2)} ${code.slice(code.length / 2)}`;
