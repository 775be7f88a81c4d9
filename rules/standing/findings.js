import { settingInDoubt } from '../verdicts.js';

export const WORK_LISTS = ['replace', 'retest', 'check', 'due'];

// Worst first.
export const LIST_OF_FINDING = {
  bad_cell: 'replace',
  replace: 'replace',
  check_setting: 'retest',
  charge_retest: 'retest',
  charging_high: 'check',
  charging_low: 'check',
  starting_low: 'check',
  watch: 'check',
  untested: 'due',
  overdue: 'due',
};

export const STATUSES = [...Object.keys(LIST_OF_FINDING), 'good'];
export const SYSTEMS = ['charging', 'starting'];

// 'charging' or 'starting', or undefined for a finding about a battery.
export const systemOf = type => SYSTEMS.find(system => type.startsWith(system));

export const isFailure = status => LIST_OF_FINDING[status] === 'replace';

export const isDue = ({ type }) => LIST_OF_FINDING[type] === 'due';

// A standing has one finding for each key.
export const keyOfFinding = ({ type, position }) => `${type} ${position}`;

// 0 for the worst.
export const rankOfStatus = status => STATUSES.indexOf(status);

export const worstFirst = (first, second) =>
  rankOfStatus(first.type) - rankOfStatus(second.type) ||
  (first.position ?? 0) - (second.position ?? 0);

// A wrong 6/12 V setting stands in for all of a test's verdicts.
export const batteryStatusOf = test =>
  settingInDoubt(test) ? 'check_setting' : test.batteryVerdict;

export const hasFailed = test => isFailure(batteryStatusOf(test));

const VERDICT_OF = { charging: 'chargingVerdict', starting: 'startingVerdict' };

export const measured = (system, test) =>
  test[VERDICT_OF[system]] !== 'not_tested' && !settingInDoubt(test);

// Such as 'charging_high', or null.
export function systemFaultOf(system, test) {
  const verdict = test[VERDICT_OF[system]];
  return verdict !== 'ok' && measured(system, test)
    ? `${system}_${verdict}`
    : null;
}

// The types of finding that one test shows by itself, worst first.
export const faultsOf = test =>
  [
    batteryStatusOf(test),
    ...SYSTEMS.map(system => systemFaultOf(system, test)),
  ].filter(type => type && type !== 'good');
