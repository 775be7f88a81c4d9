import { batteryStatusOf } from '../../rules/standing/findings.js';
import { effectiveTime } from '../../rules/standing/history.js';
import { healthText, statusWord } from '../present/findings.js';
import { verdictWord } from '../present/wording.js';

export const VOLTS_OF = { starting: 'crankV', charging: 'chargeV' };

// In the order that they happen.
export const SYSTEMS_SHOWN = Object.keys(VOLTS_OF);

export const dateOf = (test, { format }) => format.date(effectiveTime(test));

// "Replace, 55%"
export const batteryResultText = (test, context) =>
  `${statusWord(context.t, batteryStatusOf(test))}, ${healthText(test, context)}`;

// "OK, 14.10 V". A line never breaks before the unit.
export function systemResultText(system, test, { t, format }) {
  const volts = format.volts(test[VOLTS_OF[system]]).replace(' ', '\u00a0');
  return `${verdictWord(t, test[`${system}Verdict`])}, ${volts}`;
}
