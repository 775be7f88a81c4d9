import { DAY_MS } from '../standing/history.js';

const NUMBER_STYLES = {
  integer: { maximumFractionDigits: 0 },
  limit: { maximumFractionDigits: 2 },
  hundredths: { minimumFractionDigits: 2, maximumFractionDigits: 2 },
  share: { style: 'percent' },
};

const DATE = { day: 'numeric', month: 'short', year: 'numeric' };
const TIME = { hour: 'numeric', minute: '2-digit' };
const DATE_STYLES = {
  date: DATE,
  longDate: { ...DATE, month: 'long' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'short' },
  shortMonthAndYear: { month: 'short', year: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
  time: TIME,
  dateAndTime: { ...DATE, ...TIME },
  timestamp: { ...DATE, month: 'long', ...TIME, timeZoneName: 'short' },
};

// Each formatter is made once, at its first use, because making one is slow on Android.
function lazyFormatters(styles, make) {
  const entries = Object.entries(styles).map(([name, options]) => {
    let format;
    return [name, value => (format ??= make(options))(value)];
  });
  return Object.fromEntries(entries);
}

// Dates are ISO strings or milliseconds.
export function createFormat({ locale, timeZone }, t) {
  const numbers = lazyFormatters(NUMBER_STYLES, options => {
    const formatter = new Intl.NumberFormat(locale, options);
    return value => formatter.format(value);
  });
  const dates = lazyFormatters(DATE_STYLES, options => {
    const formatter = new Intl.DateTimeFormat(locale, { ...options, timeZone });
    return time => formatter.format(new Date(time));
  });

  function recentDay(time, now) {
    const date = dates.date(time);
    if (date === dates.date(now)) {
      return t('common:today');
    }
    return date === dates.date(now - DAY_MS) ? t('common:yesterday') : null;
  }

  function shortDay(time, now = Date.now()) {
    const thisYear = dates.year(time) === dates.year(now);
    return (
      recentDay(time, now) ??
      (thisYear ? dates.dayAndMonth(time) : dates.date(time))
    );
  }

  function when(time, now = Date.now()) {
    const day = recentDay(time, now);
    return day ? `${day}, ${dates.time(time)}` : shortDay(time, now);
  }

  return {
    ...dates,
    when,
    shortDay,
    day: (time, now = Date.now()) =>
      recentDay(time, now) ?? dates.longDate(time),
    integer: numbers.integer,
    limit: numbers.limit,
    volts: volts => `${numbers.hundredths(volts)} V`,
    percent: percent => numbers.share(percent / 100),
  };
}
