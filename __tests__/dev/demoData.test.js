import { HARBOR_FLEET, NORTHSIDE_MARINE } from '../../dev/demo/fleets.js';
import { recordsOf } from '../../dev/demo/records.js';
import {
  runTester,
  TESTER_PRESETS,
} from '../../dev/workbench/testerPresets.js';
import { assetStanding, workNeeded } from '../../rules/history.js';
import { checkRecord } from '../../rules/records/checks.js';
import { readTesterCode } from '../../rules/testerCode.js';
import { judge } from '../../rules/verdicts.js';
import { readVin } from '../../rules/vin.js';

function judged(stored) {
  const { reading } = readTesterCode(stored.rawCode);
  return { ...stored, ...reading, ...judge(reading) };
}

test('every demo record is valid, check digits included', () => {
  const { assets, tests } = recordsOf(
    [...HARBOR_FLEET, ...NORTHSIDE_MARINE],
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

test('the demo fleet fills each work list, and has one replaced battery', () => {
  const { assets, tests } = recordsOf(HARBOR_FLEET, 'T1');
  const needing = list =>
    assets
      .filter(asset => {
        const own = tests.filter(({ assetId }) => assetId === asset.id);
        const standing = assetStanding(asset, own.map(judged));
        return workNeeded(standing, 90, Date.now())[list];
      })
      .map(({ name }) => name);

  expect(needing('replace')).toEqual([
    'Truck 14',
    'Yard forklift',
    'Server room UPS',
  ]);
  expect(needing('retest')).toEqual(['Pilot boat', 'Service van 1']);
  expect(needing('due')).toEqual(['Truck 9', 'Box truck 5', 'Site pickup']);
  expect(tests.filter(({ newBattery }) => newBattery)).toHaveLength(1);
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
