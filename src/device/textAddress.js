import { Platform } from 'react-native';

// Android's stock messaging apps decode the body twice: "&" would end it, "+" would become a space,
// and "%" would throw. These look-alikes read the same however often they are decoded.
const FULL_WIDTH = { '%': '％', '&': '＆', '+': '＋' };

const SHORTEST_NUMBER = 7;
// In "+44 (0)20", the 0 is dialled only from within the country.
const TRUNK_ZERO = /(\+[\d\s]+)\(0\)/;

// The first number in what was typed. A word, a comma or a slash ends it, once it is long enough to be one.
function dialled(phone) {
  return phone
    .replace(TRUNK_ZERO, '$1')
    .split(/[a-z,;/#]+/i)
    .map(part => part.replace(/[^+\d]/g, ''))
    .reduce((number, part) =>
      number.length < SHORTEST_NUMBER ? number + part : number,
    );
}

// The sms: address of a draft. iOS wants "&" before the body, where Android wants the standard "?".
export function textAddress({ to = '', body }) {
  if (Platform.OS === 'ios') {
    return `sms:${dialled(to)}&body=${encodeURIComponent(body)}`;
  }
  const safe = body.replace(/[%&+]/g, sign => FULL_WIDTH[sign]);
  return `sms:${dialled(to)}?body=${encodeURIComponent(safe)}`;
}
