import { advise } from '../../rules/advice.js';
import { isStandby } from '../../rules/assetKinds.js';
import { positionOf } from '../../rules/standing/history.js';
import { scaleVolts, voltageLimits } from '../../rules/verdicts.js';
import { dotted } from '../../rules/words/dotted.js';
import { VERDICT_TONES } from '../look/tokens.js';

const SMART_ALTERNATOR_VOLTS = { from: 12.5, to: 15.5 };
const DAYS_IN_MONTH = 30.4;
const SAY_MONTHS_FROM_DAYS = 60;
const MOST_POSITIONS_NAMED = 4;

export function verdictWord(t, verdict) {
  return t(`battery:verdicts.${verdict}`);
}

// "12 V AGM"
export function batteryKindText(t, { nominalV, batteryType }) {
  return `${nominalV} V ${t(`battery:types.${batteryType}`)}`;
}

// "12 V AGM, rated 700 CCA"
export function batteryRatingText(t, test) {
  return t('battery:rating', {
    kind: batteryKindText(t, test),
    cca: test.ratedCca,
  });
}

// "2020 Peterbilt 579", or an empty string.
export function vehicleText({ year, make, model }) {
  return [year, make, model].filter(Boolean).join(' ');
}

// "Battery 2" or "Battery 2 (Starter)", or null where the asset has only one.
export function positionText(t, test, asset) {
  const position = positionOf(test);
  if (!asset || !(asset.batteryCount > 1 || position > 1)) {
    return null;
  }
  const numbered = t('battery:position', { position });
  const label = asset.batteryLabels?.[position - 1];
  return label ? `${numbered} (${label})` : numbered;
}

// The same, but plain "Battery" for an only one.
export const batteryName = (t, test, asset) =>
  positionText(t, test, asset) ?? t('battery:battery');

// "Batteries 3, 7", or null where there are too many to name.
export function positionsText(t, positions) {
  return positions.length <= MOST_POSITIONS_NAMED
    ? t('battery:positions', {
        count: positions.length,
        positions: positions.join(', '),
      })
    : null;
}

// "Truck 14 · Battery 2". A line never breaks before the number.
export function assetAndBatteryText(t, test, asset) {
  const position = positionText(t, test, asset)?.replace(' ', '\u00a0');
  return dotted([asset?.name ?? t('battery:noAsset'), position]);
}

function intervalText(t, days) {
  return days < SAY_MONTHS_FROM_DAYS
    ? t('battery:interval.days', { count: days })
    : t('battery:interval.months', { count: Math.round(days / DAYS_IN_MONTH) });
}

// On float, the charger sets the voltage, which then says nothing of the charge.
function chargeText({ onFloat, chargePct }, { t, format }) {
  if (onFloat) {
    return t('battery:onFloat');
  }
  return chargePct === null
    ? null
    : t('battery:about', { percent: format.percent(chargePct) });
}

// The three verdicts in words, with advice and cautions, for the screens and the report alike.
// Leave out `testIntervalDays` for another organization's test. `standing` is that of the test's visit.
export function describeTest(
  test,
  { t, format, testIntervalDays, assetKind, standing },
) {
  const advice = advise(test, assetKind, standing);
  const scaled = volts => format.limit(scaleVolts(volts, test.nominalV));
  const replace = {
    measured: test.measuredCca,
    rated: test.ratedCca,
    nominal: test.nominalV,
    volts: format.volts(test.ocv),
    badCellLimit: format.limit(voltageLimits(test.nominalV).badCellBelow),
    smartFrom: scaled(SMART_ALTERNATOR_VOLTS.from),
    smartTo: scaled(SMART_ALTERNATOR_VOLTS.to),
    interval: testIntervalDays
      ? intervalText(t, testIntervalDays)
      : t('battery:interval.unknown'),
  };
  const context = isStandby(assetKind) ? 'standby' : undefined;
  const say = key => t(`battery:${key}`, { replace, context });
  const verdictPart = (verdict, sentences) => ({
    verdict,
    tone: VERDICT_TONES[verdict],
    word: verdictWord(t, verdict),
    sentences,
    advice: sentences.join(' '),
  });

  return {
    battery: verdictPart(
      test.batteryVerdict,
      advice.battery.map(key => say(`advice.battery.${key}`)),
    ),
    starting: verdictPart(test.startingVerdict, [
      say(`advice.starting.${advice.starting}`),
    ]),
    charging: verdictPart(test.chargingVerdict, [
      say(`advice.charging.${advice.charging}`),
    ]),
    cautions: advice.cautions.map(key => ({
      key,
      title: say(`cautions.${key}.title`),
      body: say(`cautions.${key}.body`),
      prominent: key === 'voltageSetting',
    })),
    charge: chargeText(advice, { t, format }),
  };
}
