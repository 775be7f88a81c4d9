import { HARBOR_FLEET } from '../../dev/demo/harborFleet.js';
import { recordsOf } from '../../dev/demo/records.js';
import { NORTHSIDE_MARINE, ONE_CAR } from '../../dev/demo/smallFleets.js';
import {
  runTester,
  TESTER_PRESETS,
} from '../../dev/workbench/testerPresets.js';
import { checkRecord } from '../../rules/records/checks.js';
import { LIST_OF_FINDING } from '../../rules/standing/findings.js';
import { intervalDaysOf, standingOf } from '../../rules/standing.js';
import { readTesterCode } from '../../rules/testerCode.js';
import { judge } from '../../rules/verdicts.js';
import { readVin } from '../../rules/vin.js';

function judged(stored) {
  const { reading } = readTesterCode(stored.rawCode);
  return { ...stored, ...reading, ...judge(reading) };
}

test('every demo record is valid, check digits included', () => {
  const { assets, tests } = recordsOf(
    [...HARBOR_FLEET, ...NORTHSIDE_MARINE, ...ONE_CAR],
    'T1',
  );
  const checks = [
    ...assets.map(asset => checkRecord('assets', asset)),
    ...tests.map(each => checkRecord('tests', each)),
  ];

  expect(checks.filter(({ ok }) => !ok)).toEqual([]);
  expect(
    assets.filter(({ vin }) => vin && !readVin(vin).checkDigitValid),
  ).toEqual([]);
});

test('the demo fleet has every kind of finding, and only where it is meant', () => {
  const { groups, assets, tests } = recordsOf(HARBOR_FLEET, 'T1');
  const findings = assets.flatMap(asset =>
    standingOf({
      asset,
      tests: tests.filter(({ assetId }) => assetId === asset.id).map(judged),
      intervalDays: intervalDaysOf(
        asset,
        groups.find(({ id }) => id === asset.groupId),
      ),
      now: Date.now(),
    }).findings.map(finding => ({ ...finding, name: asset.name })),
  );
  const summaries = findings.map(
    ({ name, type, reasons, list }) =>
      `${name}: ${reasons ?? type}${list ? '' : ', on no list'}`,
  );

  expect(new Set(findings.map(({ type }) => type))).toEqual(
    new Set(Object.keys(LIST_OF_FINDING)),
  );
  expect([...new Set(summaries)]).toEqual([
    'Truck 14: replace',
    'Truck 14: charging_high',
    'Truck 14: falling',
    'Yard forklift: bad_cell',
    'Truck 9: overdue',
    'Site pickup: untested',
    'Pilot boat: charge_retest',
    'Service van 1: charging_low',
    'Box truck 5: overdue',
    'Truck 2: overdue, on no list',
    'Server room UPS: replace',
    'Server room UPS: voltage',
    'Server room UPS: falling,weak',
    'Camper: check_setting',
    'Bakery van: replace, on no list',
    'Taxi 27: starting_low',
  ]);
});

test('the simulated tester has a preset for every verdict', () => {
  const outcomes = TESTER_PRESETS.map(preset => {
    const { reading, reason } = readTesterCode(runTester(preset).text);
    const result = reading && judge(reading);
    return `${preset.name}: ${reason ?? [result.batteryVerdict, result.startingVerdict, result.chargingVerdict]}`;
  });

  expect(outcomes).toEqual([
    'Strong: good,ok,ok',
    'Six-volt: good,ok,ok',
    'Drained: charge_retest,not_tested,not_tested',
    'Weak start: good,low,ok',
    'Undervolt: good,ok,low',
    'Overvolt: good,ok,high',
    'Worn: replace,ok,ok',
    'Dead: bad_cell,not_tested,not_tested',
    'Garbled: bad_checksum',
  ]);
});
