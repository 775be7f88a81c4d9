import { noonOn } from '../../rules/support/dates.js';
import { unitOf } from '../../rules/overview/periods.js';

export const quarterText = (t, date) =>
  t('dates:quarter', { number: Math.floor(date.getMonth() / 3) + 1 });

// "December 2026", "Q4 2026", "2026" or "Dec 3 – Dec 18, 2026". Null stands for all time.
export function periodText(period, { t, format }) {
  if (!period) {
    return t('dates:allTime');
  }
  const [first, last] = [period.first, period.last].map(noonOn);
  switch (period.first === period.last ? 'day' : unitOf(period)) {
    case 'day':
      return format.date(first);
    case 'month':
      return format.monthAndYear(first);
    case 'quarter':
      return `${quarterText(t, first)} ${format.year(first)}`;
    case 'year':
      return format.year(first);
    default: {
      const inOneYear = first.getFullYear() === last.getFullYear();
      const start = inOneYear ? format.dayAndMonth(first) : format.date(first);
      return `${start} – ${format.date(last)}`;
    }
  }
}
