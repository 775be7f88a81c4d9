import { useTranslation } from 'react-i18next';
import NumberChips from '../ui/NumberChips.jsx';

const USUAL_DAYS = [30, 90, 180, 0];

// Like FormField, it keeps text in the form: days, '0' for never, or '' to follow `inheritedDays`.
// The organization's own interval has no `inheritedDays`, and for many assets at once it is null.
export default function IntervalField({ inheritedDays, label, ...props }) {
  const { t } = useTranslation('groups');
  const wordFor = count =>
    count ? t('interval.days', { count }) : t('interval.never');
  const options = [
    inheritedDays !== undefined && {
      value: '',
      label:
        inheritedDays === null
          ? t('interval.inheritEach')
          : t('interval.inherit', { interval: wordFor(inheritedDays) }),
    },
    ...USUAL_DAYS.map(days => ({ value: String(days), label: wordFor(days) })),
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
