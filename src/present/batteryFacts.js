import {
  ageInMonths,
  batteryIdentity,
  isInWarranty,
} from '../../rules/batteryIdentity.js';

const SAY_YEARS_FROM_MONTHS = 36;

// "14 months", or null for a battery with no fitting date. `life` is its tests, oldest first.
export function ageText(life, now, { t }) {
  const months = ageInMonths(batteryIdentity(life), now);
  if (!months) {
    return months === 0 ? t('history:age.new') : null;
  }
  return months < SAY_YEARS_FROM_MONTHS
    ? t('history:age.months', { count: months })
    : t('history:age.years', { count: Math.floor(months / 12) });
}

// "In warranty until 3 Nov 2027", or null when it isn't.
export function warrantyText(life, now, { t, format }) {
  const identity = batteryIdentity(life);
  return isInWarranty(identity, now)
    ? t('history:warranty.until', {
        date: format.date(identity.warrantyEndTime),
      })
    : null;
}
