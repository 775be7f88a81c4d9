import {
  ageInMonths,
  batteryIdentity,
  isInWarranty,
} from '../../../rules/batteries/batteryIdentity.js';
import { measured } from '../../../rules/standing/findings.js';
import {
  batteryLives,
  DAY_MS,
  effectiveTime,
  positionOf,
} from '../../../rules/standing/history.js';
import { dotted } from '../../../rules/words/dotted.js';
import { testedByText } from '../issuer.js';
import { spare } from '../pageFlow.js';
import { strip } from '../parts/strip.js';
import { batteryResultText, dateOf, systemResultText } from '../resultText.js';

// A serial or a fitting date that was entered at a later test is true of this one too.
function identityOf({ test, life, testsOfAsset = [] }) {
  const inItsPlace = testsOfAsset.filter(
    each => positionOf(each) === positionOf(test),
  );
  const whole = batteryLives(inItsPlace).find(
    ({ tests }) => tests[0].id === life[0].id,
  );
  const identity = batteryIdentity(whole?.tests ?? life);
  const fittedLater = identity.fittedTime > effectiveTime(test) + DAY_MS;
  return fittedLater ? batteryIdentity(life) : identity;
}

function identityEntries(identity, time, { t, format }) {
  const { serial, fittedTime, warrantyMonths, warrantyEndTime } = identity;
  const months = count => t('report:record.months', { count });
  const age = ageInMonths(identity, time);
  const cover = isInWarranty(identity, time)
    ? 'warrantyUntil'
    : 'warrantyEnded';
  return [
    serial && { label: t('report:serial'), text: serial },
    fittedTime !== null && {
      label: t('report:record.fitted'),
      text: format.date(fittedTime),
      note:
        age > 0
          ? t('report:record.age', { age: months(age) })
          : t('report:record.underAMonth'),
    },
    warrantyEndTime === null
      ? warrantyMonths && {
          label: t('report:record.warranty'),
          text: months(warrantyMonths),
        }
      : {
          label: t(`report:record.${cover}`),
          text: format.date(warrantyEndTime),
          note: months(warrantyMonths),
        },
  ].filter(Boolean);
}

// What a warranty claim asks for, as far as it is known. Nothing, where the rest of the page says it all.
export function batteryRecord(subject, context) {
  const { test, life, standing, issuer } = subject;
  const { t } = context;
  const known = identityEntries(
    identityOf(subject),
    effectiveTime(test),
    context,
  );
  const charging =
    standing?.systems.charging ?? (measured('charging', test) ? test : null);
  const isAnother = other => other && other.id !== test.id;
  if (known.length === 0 && ![life[0], charging].some(isAnother)) {
    return null;
  }
  const noteOn = other =>
    dotted([dateOf(other, context), testedByText(t, other, issuer)]);
  const results = [
    (known.length > 0 || isAnother(life[0])) && {
      label: t('report:record.firstTest'),
      text: batteryResultText(life[0], context),
      note: noteOn(life[0]),
    },
    charging && {
      label: t('battery:chargingSystem'),
      text: systemResultText('charging', charging, context),
      note: noteOn(charging),
    },
  ];
  const block = strip(
    {
      heading: t('report:record.heading'),
      caption: known.length > 0 && t('report:record.notApproval'),
      entries: [...known, ...results.filter(Boolean)],
    },
    context,
  );
  return known.length > 0 ? block : spare(block);
}
