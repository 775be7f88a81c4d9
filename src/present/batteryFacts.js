import {
  ageInMonths,
  batteryIdentity,
  isInWarranty,
} from '../../rules/batteries/batteryIdentity.js';
import { isFailure } from '../../rules/standing/findings.js';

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

// The same for a finding, if it is the failure of a battery that is still fitted.
export function failureWarrantyText(
  { type, position, test },
  { batteries },
  now,
  words,
) {
  const battery = batteries[position - 1];
  return isFailure(type) && battery?.test === test
    ? warrantyText(battery.life, now, words)
    : null;
}

function warrantyFact(identity, now, { t, format }) {
  const { warrantyMonths: count, warrantyEndTime } = identity;
  const end =
    warrantyEndTime !== null &&
    t(`history:warranty.${isInWarranty(identity, now) ? 'until' : 'ended'}`, {
      date: format.date(warrantyEndTime),
    });
  return (
    count &&
    [t('history:age.months', { count }), end].filter(Boolean).join('\n')
  );
}

// What is known of a battery, for <Facts>.
export function identityFacts(life, now, { t, format }) {
  const identity = batteryIdentity(life);
  const { fittedTime, serial, batteryCode } = identity;
  return [
    {
      label: t('history:battery.fitted'),
      value:
        fittedTime &&
        `${format.date(fittedTime)} · ${ageText(life, now, { t })}`,
    },
    {
      label: t('history:battery.warranty'),
      value: warrantyFact(identity, now, { t, format }),
    },
    { label: t('history:battery.serial'), value: serial, copy: true },
    { label: t('battery:batteryCode'), value: batteryCode, copy: true },
  ];
}

// A standing's batteries, each with the test behind its status, which a connection may have added.
export function batteriesAsFound({ batteries, findings }) {
  const added = findings.filter(({ test }) => test?.addsOnly);
  return batteries.map(battery => {
    const finding = added.find(
      ({ position, type }) =>
        position === battery.position && type === battery.status,
    );
    return finding
      ? { ...battery, test: finding.test, previous: null, change: null }
      : battery;
  });
}
