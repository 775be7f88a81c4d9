import { WORDS } from '../../src/locales/index.js';
import { testReport } from '../../src/report/testReport.js';
import { wordsOf } from './printing.js';
import { historyOf, ISSUER, settingsFor, TRUCK, visitOn } from './subjects.js';

const VAN = { ...TRUCK, batteryCount: 1 };
const reportOf = (...visits) =>
  testReport(historyOf(VAN, visits.flat()), settingsFor());

describe('a test’s headline', () => {
  test('is its charging and starting faults when the battery is good', () => {
    const report = reportOf(visitOn(0, [{ chargeV: 16.4, crankV: 8.4 }]));

    expect(wordsOf(report)).toContain(
      'Battery: Good Charging high · Starting low',
    );
    expect(report.html).not.toMatch(/class="card good"/);
    for (const { body } of [report.mail, report.text]) {
      expect(body).toMatch(
        /Charging high: 16\.40 V.*Starting low.*Battery: Good/s,
      );
    }
  });

  test('says to watch a battery that is falling fast', () => {
    const report = reportOf(visitOn(80, [99]), visitOn(0, [72]));

    expect(wordsOf(report)).toContain('Good, but watch 72%, down 27 points');
    expect(report.text.body).toContain('Battery: Good, but watch');
  });

  test('gives no verdict from the wrong 6/12 V setting', () => {
    const report = reportOf(
      visitOn(0, [{ ocv: 6.3, crankV: 5.1, chargeV: 7.1 }]),
    );

    for (const words of [wordsOf(report), report.mail.body, report.text.body]) {
      expect(words).toContain('Check 6/12 V');
      expect(words).not.toMatch(/Bad cell|\bLow\b|failed cell/);
    }
  });
});

test('a retest’s change is from the visit before, not from minutes ago', () => {
  const report = reportOf(
    visitOn(80, [90]),
    visitOn(0.01, [75]),
    visitOn(0, [80]),
  );

  expect(wordsOf(report)).toContain('Down 10 points since Oct 19, 2026');
});

describe('the battery’s record', () => {
  const fitted = warrantyMonths => ({
    pct: 100,
    fields: { newBattery: true, batterySerial: 'SN-44', warrantyMonths },
  });

  test('has what a warranty claim asks for, and claims no approval', () => {
    const words = wordsOf(
      reportOf(
        visitOn(420, [fitted(24)]),
        visitOn(95, [{ chargeV: 14.1 }]),
        visitOn(0, [55]),
      ),
    );

    for (const expected of [
      'Serial SN-44',
      'Fitted Nov 13, 2025 Age 13 months',
      'In warranty until Nov 13, 2027',
      'First test Good, 100% Nov 13, 2025',
      'Charging system OK, 14.10 V Oct 4, 2026',
      'not a maker’s approval',
    ]) {
      expect(words).toContain(expected);
    }
  });

  test('says when the warranty had ended', () => {
    const words = wordsOf(
      reportOf(visitOn(420, [fitted(12)]), visitOn(0, [55])),
    );

    expect(words).toContain('Warranty ended Nov 13, 2026');
  });

  test('takes a serial from a later test of the same battery, but not from its successor', () => {
    const [test] = visitOn(30, [55]);
    const wordsAfter = fields =>
      wordsOf(
        testReport(
          { ...historyOf(VAN, [test, ...visitOn(0, [{ fields }])]), test },
          settingsFor(),
        ),
      );

    expect(wordsAfter({ batterySerial: 'SN-44' })).toContain('SN-44');
    expect(wordsAfter(fitted(24).fields)).not.toMatch(/SN-44|battery’s record/);
  });

  test.each(['en-US', 'es-MX', 'fr-CA'])(
    'leaves room for the trend beside a logo, a customer and a caution, in %s',
    locale => {
      const asset = {
        ...VAN,
        customerName: 'Northside Haulage',
        plate: '7ABC 123',
      };
      const fields = { jobNumber: 'RO-5521', notes: 'Terminals cleaned.' };
      const tests = [
        ...visitOn(420, [fitted(24)]),
        ...visitOn(0, [{ ocv: 13.3, crankV: 10.2, chargeV: 14.2, fields }]),
      ];
      const issuer = { ...ISSUER, logo: 'data:image/png;base64,' };
      const settings = settingsFor(locale);

      expect(
        wordsOf(testReport({ ...historyOf(asset, tests), issuer }, settings)),
      ).toContain(settings.t('report:trend.ofBattery'));
    },
  );
});

test('a report names the customer, site, plate and job, and never a member’s address', () => {
  const asset = {
    ...VAN,
    customerName: 'Northside Haulage',
    plate: '7ABC 123',
    customerPhone: '555-0100',
  };
  const members = [{ id: ISSUER.members[0].id, email: 'bay2@example.com' }];
  const report = testReport(
    {
      ...historyOf(asset, visitOn(0, [{ fields: { jobNumber: 'RO-5521' } }])),
      group: { name: 'North depot' },
      issuer: { ...ISSUER, members },
    },
    settingsFor(),
  );

  expect(wordsOf(report)).toMatch(
    /Northside Haulage Site North depot.*Plate 7ABC 123.*Job RO-5521/,
  );
  expect(JSON.stringify(report)).not.toContain('bay2@');
  expect(report.html).not.toContain('555-0100');
  expect(report.text.to).toBe('555-0100');
});

test('currents follow the locale', () => {
  const records = historyOf(
    VAN,
    visitOn(0, [{ ratedCca: 1400, measuredCca: 1250 }]),
  );
  const words = wordsOf(testReport(records, settingsFor('de-DE')));

  expect(words).toContain('1.250 CCA');
  expect(words).not.toMatch(/\b(1400|1250)\b/);
});

describe('a customer’s advice', () => {
  const { battery, customer } = WORDS.en;

  // Advice for a watched battery depends on the reason, so it has a group of its own.
  test.each(['battery', 'starting', 'charging'])(
    'has each sentence on the %s that a technician gets',
    part => {
      const keys = Object.keys(battery.advice[part]).filter(
        key => key !== 'watch' && !key.endsWith('_standby'),
      );

      expect(Object.keys(customer[part])).toEqual(expect.arrayContaining(keys));
    },
  );

  test('gives no instruction for the workshop', () => {
    expect(JSON.stringify(customer)).not.toMatch(/posts|headlamps|grounds/);
  });

  test('speaks of no vehicle for a standby battery', () => {
    const records = historyOf(
      { ...VAN, kind: 'ups' },
      visitOn(0, [{ pct: 40, ocv: 13.5, chargeV: 15.2 }]),
    );
    const words = wordsOf(testReport(records, settingsFor()));

    expect(words).toContain('Have the charger checked');
    expect(words).toContain('On float');
    expect(words).not.toMatch(/vehicle|Surface charge/);
  });
});
