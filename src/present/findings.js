import { advise } from '../../rules/advice.js';
import { SYSTEMS } from '../../rules/findings.js';
import { DAY_MS, effectiveTime, wasCharged } from '../../rules/history.js';
import { STATUS_TONES } from '../look/tokens.js';
import { positionText } from './wording.js';

// `status` is a finding's type, or 'good'.
export const statusWord = (t, status) => t(`standing:status.${status}`);

// "87%", or "35% (provisional)".
export function healthText(test, { t, format }) {
  const percent = format.percent(test.sohPct);
  return wasCharged(test) ? percent : t('standing:provisional', { percent });
}

export const daysLate = (dueTime, now) =>
  Math.max(1, Math.floor((now - dueTime) / DAY_MS));

function watchReading({ test, reasons }, battery, { t, format }) {
  const { previous, change, peers } = battery;
  const values = {
    falling: () => ({
      count: -change,
      date: format.date(effectiveTime(previous)),
    }),
    weak: () => ({ median: format.percent(peers.medianPct) }),
    voltage: () => ({
      median: format.volts(peers.medianV),
      context: peers.onFloat ? 'float' : undefined,
    }),
  };
  // A fall explains why it is weaker than the others.
  return reasons
    .filter(reason => reason !== 'weak' || !reasons.includes('falling'))
    .map(reason =>
      t(`standing:reading.${reason}`, {
        percent: format.percent(test.sohPct),
        volts: format.volts(test.ocv),
        ...values[reason](),
      }),
    )
    .join(' · ');
}

function readingText(finding, standing, { t, format }) {
  const { type, position, test } = finding;
  if (type === 'watch') {
    return watchReading(finding, standing.batteries[position - 1], {
      t,
      format,
    });
  }
  return t(
    `standing:reading.${type}`,
    test && {
      percent: format.percent(test.sohPct),
      measured: format.integer(test.measuredCca),
      rated: format.integer(test.ratedCca),
      nominal: test.nominalV,
      volts: format.volts(test.ocv),
      cranking: format.volts(test.crankV),
      charging: format.volts(test.chargeV),
      date: format.date(effectiveTime(test)),
    },
  );
}

// One finding of a standing, in words. `battery` is null for a system, and for an asset's only battery.
export function describeFinding(finding, { asset, standing }, { t, format }) {
  const word = statusWord(t, finding.type);
  const battery = finding.position ? positionText(t, finding, asset) : null;
  return {
    tone: STATUS_TONES[finding.type],
    word,
    battery,
    title: battery ? t('standing:ofBattery', { battery, word }) : word,
    reading: readingText(finding, standing, { t, format }),
  };
}

const partOf = type =>
  SYSTEMS.find(system => type.startsWith(system)) ?? 'battery';

// A few words on what to do about a tested finding, or null where its name says it all.
export function nextStepText({ type, test }, { asset, standing }, { t }) {
  const keys = [advise(test, asset.kind, standing)[partOf(type)]].flat();
  return (
    (type !== 'check_setting' &&
      t(
        keys.map(key => `history:steps.${key}`),
        { defaultValue: '' },
      )) ||
    null
  );
}
