import { DAY_MS } from '../../rules/standing/history.js';
import { assetReport } from '../../src/report/assetReport.js';
import { testReport } from '../../src/report/testReport.js';
import { setUpPrinter, wordsOf } from './printing.js';
import {
  historyOf,
  quarterly,
  settingsFor,
  TRUCK,
  visitOn,
  wornTruck,
} from './subjects.js';

const CAR = { ...TRUCK, batteryCount: 1 };
const print = setUpPrinter();
const reportOf = (asset, ...visits) =>
  assetReport(historyOf(asset, visits.flat()), settingsFor());

test('a truck’s printed report has its findings, trend and batteries on one page', async () => {
  const { text, pages } = await print(assetReport(wornTruck(), settingsFor()));

  expect(pages).toHaveLength(1);
  expect(text).toContain('Replace battery 2, and check the starting system');
  expect(text).toContain('Starting Low 9.20 V 9.6 V or more');
  expect(text).toContain('1 Good 84% 88% −4 798 / 950 12.52 V Jan 7, 2027');
  expect(text).toContain('2 Replace 58% 69% −11 551 / 950 12.52 V Jan 7, 2027');
  expect(text.replace(/ /g, '')).toContain('HEALTHOVERTIMEBattery1Battery2');
});

test('an untested asset is reported as untested', () => {
  const words = wordsOf(reportOf(TRUCK));

  expect(words).toContain('1, 2 Not tested No test yet');
  expect(words).not.toContain('Good');
});

test('every result that is older than the last visit is marked', () => {
  const words = wordsOf(
    reportOf(
      TRUCK,
      visitOn(30, [95, { chargeV: 14.2 }]),
      visitOn(0, [95, null]),
    ),
  );

  expect(words).toContain('It left out 1 battery. 1 Good');
  expect(words).toContain('Charging OK 14.20 V Older result, from Dec 8, 2026');
  expect(words).toContain(
    '2 Good 95% 665 / 700 12.68 V Dec 8, 2026 Older result',
  );
});

describe('an asset with one battery', () => {
  test('gets the report of its latest test', () => {
    const records = historyOf(CAR, quarterly([95, 90, 85]));

    expect(assetReport(records, settingsFor())).toEqual(
      testReport(records, settingsFor()),
    );
  });

  test.each([
    [
      'Check the charging system',
      [visitOn(9, [{ chargeV: 16.4 }]), visitOn(0, [95])],
    ],
    ['Test the battery', [visitOn(400, [95])]],
    [
      'Before: Replace, 50%',
      [visitOn(0.1, [50]), visitOn(0, [{ fields: { newBattery: true } }])],
    ],
  ])('says “%s” though its latest test does not', (phrase, visits) => {
    expect(reportOf(CAR, ...visits).mail.body).toContain(phrase);
  });
});

test('the e-mail keeps the 6/12 V warning, and does not condemn that battery', () => {
  const { name, mail } = reportOf(TRUCK, visitOn(0, [95, { ocv: 6.3 }]));

  expect(name).toBe('Battery health report - Truck 14 - Jan 7, 2027.pdf');
  expect(mail.body).toContain('Battery 2: Check 6/12 V');
  expect(mail.body).toContain('check the tester’s 6/12 V setting');
  expect(mail.body).not.toMatch(/Bad cell|replace/i);
});

test('a declined finding stays, marked, and a battery’s label names it', () => {
  const tests = visitOn(0, [95, 50]);
  const asset = {
    ...TRUCK,
    batteryLabels: ['', 'Starter'],
    declinedTestIds: [tests[1].id],
  };

  expect(reportOf(asset, tests).text.body).toContain(
    'Battery 2 (Starter): Replace (350 of 700 CCA, 50% · Declined)',
  );
});

test('samples, and positions that are gone, do not count', () => {
  const words = wordsOf(
    reportOf(
      TRUCK,
      visitOn(0, [95, { testerSerial: 'SAMPLE04', ocv: 9 }, { ocv: 9 }]),
    ),
  );

  expect(words).toContain('Test battery 2');
  expect(words).not.toContain('Bad cell');
});

test('a connection’s asset is not said to have no tests', () => {
  const words = wordsOf(
    reportOf({ ...TRUCK, sharedBy: 'provider' }, visitOn(0, [95])),
  );

  expect(words).toContain('No test was shared');
  expect(words).not.toContain('No test yet');
});

test('a connection that counts the batteries differently adds its finding, and the report says so', () => {
  const fields = { sharedBy: 'provider', addsOnly: true };
  const words = wordsOf(
    reportOf(
      CAR,
      visitOn(9, [95]),
      visitOn(0, [null, null, { ocv: 9.4, fields }]),
    ),
  );

  expect(words).toContain(
    '3 Bad cell 9.40 V at rest Tested by Quayside Batteries',
  );
  expect(words).toContain('counts its batteries differently');
});

describe.each([
  ['an asset', TRUCK, quarterly([82, 82, 82], { position: 2 })],
  ['a test', CAR, []],
])('the estimate in the report of %s', (_, asset, others) => {
  const fading = reading => [
    ...others,
    ...quarterly([90, 84, 78], { position: 1, reading }),
  ];
  const wordsAfter = (days, tests) =>
    wordsOf(
      assetReport(
        { ...historyOf(asset, tests), intervalDays: 0 },
        settingsFor('en-US', { now: settingsFor().now + days * DAY_MS }),
      ),
    );

  test('names a month, but never a past one', () => {
    expect(wordsAfter(0, fading())).toContain('reach 70% around May 2027');
    expect(wordsAfter(200, fading())).toContain('may be near 70% by now');
  });

  test('yields to a finding', () => {
    expect(wordsAfter(0, fading({ chargeV: 16.4 }))).not.toContain('estimate');
  });
});
