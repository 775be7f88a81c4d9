import { writeTesterCode } from './testerCode.js';

const SERIAL_PREFIX = 'SAMPLE';

export function isSample({ testerSerial }) {
  return testerSerial.startsWith(SERIAL_PREFIX);
}

const HEALTHY = {
  testedAt: '2026-06-01T09:00Z',
  nominalV: 12,
  batteryType: 'agm',
  ratedCca: 700,
  measuredCca: 612,
  ocv: 12.68,
  crankV: 10.1,
  chargeV: 14.3,
};
const BATTERY_ONLY = { batteryType: 'flooded', crankV: null, chargeV: null };

function sample(name, number, changes) {
  const testerSerial = `${SERIAL_PREFIX}0${number}`;
  const code = writeTesterCode({ ...HEALTHY, testerSerial, ...changes });
  return { name, code };
}

function damaged({ name, code }) {
  return { name, code: code.slice(0, -1) + (code.endsWith('0') ? '1' : '0') };
}

export const SAMPLE_CODES = [
  sample('good', 1),
  sample('chargeRetest', 2, { ...BATTERY_ONLY, measuredCca: 530, ocv: 12.2 }),
  sample('replace', 3, { measuredCca: 385, ocv: 12.62, crankV: 9.7 }),
  sample('badCell', 4, { ...BATTERY_ONLY, measuredCca: 95, ocv: 9.42 }),
  sample('startingLow', 5, { crankV: 8.9 }),
  sample('chargingLow', 6, { chargeV: 12.7 }),
  sample('chargingHigh', 7, { chargeV: 15.6 }),
  sample('sixVolt', 8, {
    nominalV: 6,
    batteryType: 'flooded',
    measuredCca: 651,
    ocv: 6.32,
    crankV: 5.1,
    chargeV: 7.1,
  }),
  damaged(sample('badChecksum', 9)),
];
