import { accepted, refused } from '../../../../rules/checkResult.js';
import { TEST_FIELDS } from '../../../../rules/records/checks.js';

// A date is typed as three labelled numbers, since 03/04 is March in one country and April in the next.
export const DATE_PARTS = ['day', 'month', 'year'];

export function datePartsOf(time) {
  const date = new Date(time);
  return time === null
    ? { day: '', month: '', year: '' }
    : {
        day: String(date.getDate()),
        month: String(date.getMonth() + 1),
        year: String(date.getFullYear()),
      };
}

// A battery's sticker gives only the month, so the day is optional.
const dateOf = ({ day, month, year }) =>
  [
    year.trim().replace(/^\d\d$/, '20$&'),
    month.trim().padStart(2, '0'),
    (day.trim() || '1').padStart(2, '0'),
  ].join('-');

// Gives {ok, value: 'YYYY-MM-DD' or null} or {ok: false, reason}. A battery is fitted before it is last tested.
export function readFittingDate(typed, lastTestTime) {
  if (DATE_PARTS.every(part => !typed[part].trim())) {
    return accepted(null);
  }
  const { ok, value } = TEST_FIELDS.fittedOn(dateOf(typed));
  if (!ok) {
    return refused('fitting_date_unreal');
  }
  return value > dateOf(datePartsOf(lastTestTime))
    ? refused('fitted_after_test')
    : accepted(value);
}
