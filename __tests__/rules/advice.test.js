import { advise } from '../../rules/advice.js';
import { judge } from '../../rules/verdicts.js';

const SAVED = '2026-06-15T12:00:00.000Z';

function adviceFor(changes, assetKind, standing) {
  const reading = {
    id: 'this',
    testerSerial: 'T1',
    testedAt: SAVED,
    createdAt: SAVED,
    nominalV: 12,
    batteryType: 'flooded',
    ratedCca: 1000,
    measuredCca: 900,
    ocv: 12.7,
    ...changes,
  };
  return advise({ ...reading, ...judge(reading) }, assetKind, standing);
}

test.each([
  [{ measuredCca: 800 }, ['good']],
  [{ measuredCca: 790 }, ['good', 'ageing']],
  [{ ocv: 12.59 }, ['good']],
  [{ batteryType: 'agm', ocv: 12.6 }, ['good']],
  [{ batteryType: 'agm', ocv: 12.59 }, ['good', 'topUp']],
  [{ batteryType: 'agm', nominalV: 6, ocv: 6.3 }, ['good']],
  [{ batteryType: 'agm', nominalV: 6, ocv: 6.29 }, ['good', 'topUp']],
  [{ ocv: 10.81 }, ['tooFlat', 'chargeRetest']],
  [{ ocv: 10.8 }, ['tooFlat', 'chargeRetest', 'shortedCell']],
  [{ nominalV: 6, ocv: 5.41 }, ['tooFlat', 'chargeRetest']],
  [{ nominalV: 6, ocv: 5.4 }, ['tooFlat', 'chargeRetest', 'shortedCell']],
  [{ measuredCca: 500 }, ['weak', 'confirmAndReplace']],
  [{ ocv: 9 }, ['badCell', 'healthMisleads', 'doNotCharge']],
])('battery advice for %j is %j', (changes, expected) => {
  expect(adviceFor(changes).battery).toEqual(expected);
});

test('a failed battery with surface charge gets one order of steps', () => {
  expect(adviceFor({ measuredCca: 500, ocv: 13.1 }, 'car')).toMatchObject({
    battery: ['weak', 'retestAndReplace'],
    cautions: [],
  });
});

test('a flat battery among peers on float is not sent to look for a drain', () => {
  const standing = { batteries: [{ peers: { onFloat: true } }] };
  expect(adviceFor({ ocv: 11.9 }, 'ups', standing).battery).toEqual([
    'tooFlat',
    'notHoldingCharge',
  ]);
});

test('only the test behind a Watch loses its all-clear', () => {
  const watching = id => ({
    batteries: [{ status: 'watch', test: { id }, peers: {} }],
  });
  expect(adviceFor({}, 'car', watching('this')).battery).toEqual(['watch']);
  expect(adviceFor({}, 'car', watching('later')).battery).toEqual(['good']);
});

test('the charging faults are halved for 6 V', () => {
  const at = chargeV => adviceFor({ nominalV: 6, ocv: 6.3, chargeV }).charging;
  expect([5.99, 6, 7.99, 8].map(at)).toEqual([
    'notCharging',
    'outOfRange',
    'outOfRange',
    'overcharging',
  ]);
});

test('low cranking blames the starter only when every battery is good', () => {
  expect(adviceFor({ crankV: 9 }).starting).toBe('checkStarter');
  expect(adviceFor({ crankV: 9, ocv: 12.1 }).starting).toBe('fixBatteryFirst');
  const batteries = ['good', 'replace'].map((batteryVerdict, index) => ({
    position: index + 1,
    test: { batteryVerdict },
    peers: {},
  }));
  expect(adviceFor({ crankV: 9 }, 'heavy_duty', { batteries }).starting).toBe(
    'fixBatteryFirst',
  );
});

test.each([
  [11.99, 'notCharging'],
  [12, 'outOfRange'],
  [14, 'ok'],
  [15.99, 'outOfRange'],
  [16, 'overcharging'],
  [null, 'not_tested'],
])('charging advice at %s V is %s', (chargeV, expected) => {
  expect(adviceFor({ chargeV }).charging).toBe(expected);
});

test.each([
  [{ nominalV: 6, ocv: 8.01 }, ['voltageSetting']],
  [{ nominalV: 6, ocv: 8 }, ['surfaceCharge']],
  [{ ocv: 5.49 }, []],
  [{ ocv: 5.5 }, ['voltageSetting']],
  [{ ocv: 7 }, ['voltageSetting']],
  [{ ocv: 7.01 }, []],
  [{ ocv: 12.9 }, []],
  [{ ocv: 12.91 }, ['surfaceCharge']],
  [{ nominalV: 6, ocv: 6.45 }, []],
  [{ nominalV: 6, ocv: 6.46 }, ['surfaceCharge']],
  [{ batteryType: 'agm', ocv: 13.2 }, []],
  [{ batteryType: 'agm', ocv: 13.21 }, ['surfaceCharge']],
  [{ batteryType: 'agm', nominalV: 6, ocv: 6.6 }, []],
  [{ batteryType: 'agm', nominalV: 6, ocv: 6.61 }, ['surfaceCharge']],
  [{ testedAt: '2026-06-16T12:00:00.000Z' }, []],
  [{ testedAt: '2026-06-16T12:01:00.000Z' }, ['testerClock']],
  [{ testedAt: '2026-05-16T12:00:00.000Z' }, []],
  [{ testedAt: '2026-05-16T11:59:00.000Z' }, ['testerClock']],
  [{ testedAt: '2026-04-01T12:00:00.000Z', datedBy: 'tester' }, []],
  [{ testedAt: '2020-01-01T00:00:00.000Z', testerSerial: 'SAMPLE01' }, []],
])('cautions for %j are %j', (changes, expected) => {
  expect(adviceFor(changes).cautions).toEqual(expected);
});

test.each(['ups', 'telecom'])(
  'a high voltage on a %s asset is float charge, a fact and no caution',
  kind => {
    expect(adviceFor({ ocv: 13.5 }, kind)).toMatchObject({
      cautions: [],
      onFloat: true,
    });
  },
);

test.each([
  [{ ocv: 12.6 }, 100],
  [{ ocv: 12.4 }, 75],
  [{ ocv: 12.2 }, 50],
  [{ ocv: 12 }, 25],
  [{ ocv: 11.6 }, 0],
  [{ ocv: 10 }, 0],
  [{ batteryType: 'agm', ocv: 12.58 }, 75],
  [{ batteryType: 'agm', ocv: 12.3 }, 50],
  [{ nominalV: 6, ocv: 6.2 }, 75],
  [{ ocv: 13 }, null],
  [{ ocv: 6.3 }, null],
])('state of charge for %j is %s', (changes, expected) => {
  expect(adviceFor(changes).chargePct).toBe(expected);
});
