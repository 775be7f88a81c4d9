import { batteryStatusOf } from '../../../../rules/standing/findings.js';
import { healthText, statusWord } from '../../../present/findings.js';

const MOST_NAMED = 3;

// "7, 31 and 32", or null where there are too many to name.
function numbersText(t, batteries) {
  const numbers = batteries.map(({ position }) => position);
  if (numbers.length === 1) {
    return String(numbers[0]);
  }
  return numbers.length > MOST_NAMED
    ? null
    : t('rounds:summary.and', {
        others: numbers.slice(0, -1).join(', '),
        last: numbers.at(-1),
      });
}

// What a summary says of the batteries that its visit left out, and the button that tests them.
export function leftOutText(t, key, batteries) {
  const numbers = numbersText(t, batteries);
  return t(`rounds:summary.${key}.${numbers ? 'named' : 'counted'}`, {
    numbers,
    count: batteries.length,
  });
}

export const lastResultText = ({ test, time }, { t, format }) =>
  test
    ? t('rounds:summary.lastResult', {
        word: statusWord(t, batteryStatusOf(test)),
        health: healthText(test, { t, format }),
        date: format.date(time),
      })
    : t('standing:reading.untested');
