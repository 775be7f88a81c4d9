import { useTranslation } from 'react-i18next';
import NumberChips from '../ui/NumberChips.jsx';
import { intervalText } from './intervalText.js';

const USUAL_DAYS = [30, 90, 180, 0];

// Like FormField, it keeps text in the form: days, '0' for never, or '' to follow `inheritedDays`.
// The organization's own interval has no `inheritedDays`, and for many assets at once it is null.
export default function IntervalField({ inheritedDays, label, ...props }) {
  const { t } = useTranslation('groups');

  const options = [
    inheritedDays !== undefined && {
      value: '',
      label:
        inheritedDays === null
          ? t('interval.inheritEach')
          : t('interval.inherit', { interval: intervalText(t, inheritedDays) }),
    },
    ...USUAL_DAYS.map(days => ({
      value: String(days),
      label: intervalText(t, days),
    })),
  ].filter(Boolean);

  return (
    <NumberChips
      title={label ?? t('interval.title')}
      showsTitle={label !== null}
      options={options}
      otherLabel={t('interval.other')}
      label={t('interval.label')}
      {...props}
    />
  );
}
