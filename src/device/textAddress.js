import { Platform } from 'react-native';

// Android's stock messaging apps decode the body twice: "&" would end it, "+" would become a space,
// and "%" would throw. These look-alikes read the same however often they are decoded.
const FULL_WIDTH = { '%': '％', '&': '＆', '+': '＋' };

// The first number in what was typed, less an extension, and the (0) that is dialled only within a country.
function dialled(phone) {
  const [number = ''] = /\+?\s*\d[\d\s().-]*/.exec(phone) ?? [];
  return number.replace(/^(\+[\d\s]+)\(0\)/, '$1').replace(/[^+\d]/g, '');
}

// The sms: address of a draft. iOS wants "&" before the body, where Android wants the standard "?".
export function textAddress({ to = '', body }) {
  if (Platform.OS === 'ios') {
    return `sms:${dialled(to)}&body=${encodeURIComponent(body)}`;
  }
  const safe = body.replace(/[%&+]/g, sign => FULL_WIDTH[sign]);
  return `sms:${dialled(to)}?body=${encodeURIComponent(safe)}`;
}
