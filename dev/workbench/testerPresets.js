import { writeTesterCode } from '../../rules/testerCode.js';

const HEALTHY = {
  testerSerial: 'T0042187',
  nominalV: '12',
  batteryType: 'agm',
  ratedCca: '700',
  measuredCca: '612',
  ocv: '12.68',
  crankV: '10.1',
  chargeV: '14.3',
};
const BATTERY_ONLY = { batteryType: 'flooded', crankV: '', chargeV: '' };

const preset = (name, tone, changes) => ({
  name,
  tone,
  reading: { ...HEALTHY, ...changes },
});

export const TESTER_PRESETS = [
  preset('Strong', 'good'),
  preset('Six-volt', 'good', {
    nominalV: '6',
    batteryType: 'flooded',
    measuredCca: '651',
    ocv: '6.32',
    crankV: '5.1',
    chargeV: '7.1',
  }),
  preset('Drained', 'warn', {
    ...BATTERY_ONLY,
    measuredCca: '530',
    ocv: '12.20',
  }),
  preset('Weak start', 'warn', { crankV: '8.9' }),
  preset('Undervolt', 'warn', { chargeV: '12.7' }),
  preset('Overvolt', 'warn', { chargeV: '15.6' }),
  preset('Worn', 'bad', {
    measuredCca: '385',
    ocv: '12.62',
    crankV: '9.7',
  }),
  preset('Dead', 'bad', { ...BATTERY_ONLY, measuredCca: '95', ocv: '9.42' }),
  { ...preset('Garbled', 'neutral'), garbled: true },
];

// Stamped to the second, so that each change makes a different test.
export function runTester({ name, reading, garbled }) {
  const testedAt = new Date().toISOString();
  const code = writeTesterCode({ ...reading, testedAt });
  return { name, reading, text: garbled ? code.replace('mc=', 'mc=1') : code };
}
