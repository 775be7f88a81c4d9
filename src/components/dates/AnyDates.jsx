import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayOf } from '../../../rules/support/dates.js';
import { periodAround } from '../../../rules/overview/periods.js';
import Button from '../ui/Button.jsx';
import DateField from './DateField.jsx';

const earlierOf = (day, other) => (day < other ? day : other);
const laterOf = (day, other) => (day > other ? day : other);

// A first and a last day. One that is moved past the other takes it along.
export default function AnyDates({ value, now, onChange }) {
  const { t } = useTranslation('dates');
  const today = dayOf(new Date(now));
  const start = value ?? periodAround(now, 'month');
  const [{ first, last }, setDays] = useState({
    first: start.first,
    last: earlierOf(start.last, today),
  });
  return (
    <>
      <DateField
        label={t('first')}
        value={first}
        latest={today}
        onChange={day => setDays({ first: day, last: laterOf(day, last) })}
      />
      <DateField
        label={t('last')}
        value={last}
        latest={today}
        onChange={day => setDays({ first: earlierOf(day, first), last: day })}
      />
      <Button
        variant="secondary"
        label={t('use')}
        onPress={() => onChange({ first, last })}
      />
    </>
  );
}
