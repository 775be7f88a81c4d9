import { advise } from '../../rules/advice.js';
import {
  batteryStatusOf,
  faultsOf,
  systemOf,
} from '../../rules/standing/findings.js';
import { DAY_MS, wasCharged } from '../../rules/standing/history.js';
import { readingText } from '../../rules/words/findingReading.js';
import { STATUS_TONES } from '../look/tokens.js';
import { positionText } from './wording.js';

// `status` is a finding's type, or 'good'.
export const statusWord = (t, status) => t(`standing:status.${status}`);

// "87%", or "35% (provisional)".
export function healthText(test, { t, format }) {
  const percent = format.percent(test.sohPct);
  return wasCharged(test) ? percent : t('standing:provisional', { percent });
}

// A test in a few words, with any fault: "Good, 87%, Charging high". A provisional figure is left out.
export function resultText(test, { t, format }) {
  const status = batteryStatusOf(test);
  return [
    statusWord(t, status),
    ...(wasCharged(test) ? [format.percent(test.sohPct)] : []),
    ...faultsOf(test)
      .filter(type => type !== status)
      .map(type => statusWord(t, type)),
  ].join(', ');
}

export const daysLate = (dueTime, now) =>
  Math.max(1, Math.floor((now - dueTime) / DAY_MS));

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

const partOf = type => systemOf(type) ?? 'battery';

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
