import { readFittingDate } from '../../src/SignedIn/Assets/battery/fittingDate.js';

const LAST_TESTED = new Date(2026, 5, 15, 9).getTime();

test.each([
  [['3', '11', '2025'], '2025-11-03'],
  [['', ' 4', '24'], '2024-04-01'],
  [['15', '06', '2026'], '2026-06-15'],
  [['', '', ''], null],
  [['16', '6', '2026'], 'fitted_after_test'],
  [['30', '2', '2024'], 'fitting_date_unreal'],
  [['3', '13', '2024'], 'fitting_date_unreal'],
  [['3', '', '2024'], 'fitting_date_unreal'],
  [['3', '4', ''], 'fitting_date_unreal'],
])('the day, month and year %j give %s', ([day, month, year], expected) => {
  const { value, reason } = readFittingDate({ day, month, year }, LAST_TESTED);
  expect(reason ?? value).toBe(expected);
});
