import { readTesterCode } from '../testerCode.js';
import { judge } from '../verdicts.js';

const VOLTS = '(\\d+(?:\\.\\d\\d?)?)';
const USUAL_SPELLING = new RegExp(
  '^BT\\|v1\\|sn=([^|]+)\\|t=(.{16})(:\\d\\d)?Z\\|nv=(6|12)\\|ty=(agm|flooded)' +
    `\\|rc=(\\d+)\\|mc=(\\d+)\\|ocv=${VOLTS}(?:\\|cr=${VOLTS})?(?:\\|ch=${VOLTS})?\\|ck=`,
);

// The reading in a saved test's code, or undefined if only a newer release can read it.
// The code passed every check when it was saved, and skipping them is several times as quick.
export function readAcceptedCode(code) {
  const values = USUAL_SPELLING.exec(code);
  if (!values) {
    return readTesterCode(code).reading;
  }
  return {
    testerSerial: values[1],
    testedAt: `${values[2]}${values[3] ?? ':00'}.000Z`,
    nominalV: +values[4],
    batteryType: values[5],
    ratedCca: +values[6],
    measuredCca: +values[7],
    ocv: +values[8],
    crankV: values[9] ? +values[9] : null,
    chargeV: values[10] ? +values[10] : null,
  };
}

// A saved test with its readings, its verdicts and any `more` parts, or undefined as above.
export function withReadings(record, more) {
  const reading = readAcceptedCode(record.rawCode);
  return reading && Object.assign({}, record, reading, judge(reading), more);
}
