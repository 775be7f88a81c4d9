import { judge } from '../../rules/verdicts.js';

const READING = { nominalV: 12, ratedCca: 1000, measuredCca: 900, ocv: 12.7 };

test.each([
  [12, 'ocv', 'batteryVerdict', 9.99, 'bad_cell', 10, 'charge_retest'],
  [12, 'ocv', 'batteryVerdict', 12.39, 'charge_retest', 12.4, 'good'],
  [12, 'crankV', 'startingVerdict', 9.59, 'low', 9.6, 'ok'],
  [12, 'chargeV', 'chargingVerdict', 13.19, 'low', 13.2, 'ok'],
  [12, 'chargeV', 'chargingVerdict', 14.8, 'ok', 14.81, 'high'],
  [12, 'measuredCca', 'batteryVerdict', 694, 'replace', 695, 'good'],
  [6, 'ocv', 'batteryVerdict', 4.99, 'bad_cell', 5, 'charge_retest'],
  [6, 'ocv', 'batteryVerdict', 6.19, 'charge_retest', 6.2, 'good'],
  [6, 'crankV', 'startingVerdict', 4.79, 'low', 4.8, 'ok'],
  [6, 'chargeV', 'chargingVerdict', 6.59, 'low', 6.6, 'ok'],
  [6, 'chargeV', 'chargingVerdict', 7.4, 'ok', 7.41, 'high'],
  [6, 'measuredCca', 'batteryVerdict', 694, 'replace', 695, 'good'],
])(
  'at %d V, %s sets %s: %d is %s and %d is %s',
  (nominalV, field, verdict, below, belowVerdict, above, aboveVerdict) => {
    const at = value =>
      judge({ ...READING, nominalV, [field]: value })[verdict];
    expect([at(below), at(above)]).toEqual([belowVerdict, aboveVerdict]);
  },
);

test('a system with no reading is not tested, and zero is a reading', () => {
  expect(judge({ ...READING, crankV: null })).toMatchObject({
    startingVerdict: 'not_tested',
    chargingVerdict: 'not_tested',
  });
  expect(judge({ ...READING, crankV: 0, chargeV: 0 })).toMatchObject({
    startingVerdict: 'low',
    chargingVerdict: 'low',
  });
});

test('a flat battery is never condemned on its health figure', () => {
  expect(
    judge({ ...READING, ocv: 12.2, measuredCca: 100 }).batteryVerdict,
  ).toBe('charge_retest');
});

test('state of health is the nearest percent, halves up, and stops at 100', () => {
  const wrong = [];
  for (let ratedCca = 100; ratedCca <= 3000; ratedCca += 20) {
    for (let measuredCca = 0; measuredCca <= ratedCca; measuredCca += 1) {
      const { sohPct } = judge({ ...READING, ratedCca, measuredCca });
      const twiceTheError = 2 * (sohPct * ratedCca - 100 * measuredCca);
      if (twiceTheError > ratedCca || twiceTheError <= -ratedCca) {
        wrong.push([measuredCca, ratedCca]);
      }
    }
  }
  expect(wrong).toEqual([]);
  expect(judge({ ...READING, measuredCca: 1200 }).sohPct).toBe(100);
});
