import { dayOf, noonOn } from '../../rules/support/dates.js';

// Each key press of a year is a change: 0002, 0020, 0202.
const EARLIEST = '1900-01-01';

export default function DatePicker({ label, date, latest, dark, onChange }) {
  return (
    <input
      required
      autoFocus
      type="date"
      className="date-picker"
      aria-label={label}
      defaultValue={dayOf(date)}
      min={EARLIEST}
      max={dayOf(latest)}
      data-dark={dark}
      onChange={({ target }) =>
        target.validity.valid && onChange(noonOn(target.value))
      }
    />
  );
}
